import {constants} from 'node:buffer';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

import type {GeoJSON} from 'geojson';
import {openShp} from 'shapefile';
import {openPromise as openZipFile} from 'yauzl';

import {type BoundingBox, getBoundingBox, intersectsBox} from '../boundingBox';
import {checkInputFile, formatErrorChain, InputError} from '../inputError';
import type {Polygon, Ring} from '../osm/types';

function listPolygons(object: GeoJSON | null): Polygon[] {
  if (object === null) {
    return [];
  }
  switch (object.type) {
    case 'FeatureCollection':
      return object.features.flatMap(listPolygons);
    case 'Feature':
      return listPolygons(object.geometry);
    case 'GeometryCollection':
      return object.geometries.flatMap(listPolygons);
    case 'MultiPolygon':
      return object.coordinates;
    case 'Polygon':
      return [object.coordinates];
    default:
      throw new Error(
        `type ${JSON.stringify(object.type)} is not a polygon or a collection of them`,
      );
  }
}

async function* readGeoJsonPolygons(filePath: string, sizeBytes: number): AsyncGenerator<Polygon> {
  if (sizeBytes > constants.MAX_STRING_LENGTH) {
    throw new Error(`its ${sizeBytes} bytes exceed the limit of ${constants.MAX_STRING_LENGTH}`);
  }
  yield* listPolygons(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
}

async function* readShapefilePolygons(filePath: string): AsyncGenerator<Polygon> {
  const zipFile = await openZipFile(filePath);
  for await (const entry of zipFile.eachEntry()) {
    // macOS adds a metadata entry, "._name.shp", for each file that it compresses.
    if (/^[^.].*\.shp$/i.test(path.posix.basename(entry.fileName))) {
      const shapes = await openShp(await zipFile.openReadStreamPromise(entry));
      for (let shape = await shapes.read(); !shape.done; shape = await shapes.read()) {
        yield* listPolygons(shape.value);
      }
      return;
    }
  }
  throw new Error('the archive has no .shp entry');
}

function isLonLat(position: unknown): boolean {
  const [lon, lat] = Array.isArray(position) ? position : [];
  return [lon, lat].every(Number.isFinite) && Math.abs(lon) <= 360 && Math.abs(lat) <= 90.1;
}

function checkRing(ring: Ring): void {
  const invalidPosition = ring.find(position => !isLonLat(position));
  if (invalidPosition !== undefined) {
    throw new Error(
      `position ${JSON.stringify(invalidPosition)} is not a WGS 84 longitude and latitude`,
    );
  }
  if (ring.length < 4 || String(ring[0]) !== String(ring.at(-1))) {
    throw new Error(`the ring that starts at [${ring[0]}] is not closed`);
  }
}

/** Reads the polygons that reach `region`, from GeoJSON or from a zipped shapefile (".zip"). */
export async function readLandFile(filePath: string, region: BoundingBox): Promise<Polygon[]> {
  const sizeBytes = checkInputFile('Land file', filePath);
  const isZip = path.extname(filePath).toLowerCase() === '.zip';
  const polygons: Polygon[] = [];
  try {
    const source = isZip
      ? readShapefilePolygons(filePath)
      : readGeoJsonPolygons(filePath, sizeBytes);
    for await (const polygon of source) {
      polygon.forEach(checkRing);
      if (polygon.length > 0 && intersectsBox(getBoundingBox(polygon[0]), region)) {
        polygons.push(polygon);
      }
    }
  } catch (error) {
    const format = isZip ? 'a zipped shapefile' : 'GeoJSON in UTF-8';
    throw new InputError(
      `Land file ${filePath} cannot be read as ${format}: ${formatErrorChain(error)}`,
    );
  }
  if (polygons.length === 0) {
    throw new InputError(`Land file ${filePath} has no polygon within [${region.join(', ')}]`);
  }
  return polygons;
}
