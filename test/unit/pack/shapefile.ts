import {zipSync} from 'fflate';

const HEADER_BYTES = 100;
const POLYGON_SHAPE_TYPE = 5;

/** Encodes one counterclockwise ring as a zipped shapefile. Unread fields stay zero. */
export function createZippedShapefile(ring) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeInt32LE(POLYGON_SHAPE_TYPE, 32);

  const points = Buffer.from(new Float64Array(ring.toReversed().flat()).buffer);
  const record = Buffer.alloc(56);
  record.writeInt32BE(1, 0);
  record.writeInt32BE((record.length - 8 + points.length) / 2, 4);
  record.writeInt32LE(POLYGON_SHAPE_TYPE, 8);
  record.writeInt32LE(1, 44);
  record.writeInt32LE(ring.length, 48);

  const shapefile = new Uint8Array(Buffer.concat([header, record, points]));
  return zipSync({'land/README.txt': new Uint8Array(), 'land/land_polygons.shp': shapefile});
}
