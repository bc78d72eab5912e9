import {gzipSync} from 'node:zlib';

import GeoJSONVT, {type LegacyFeature} from 'geojson-vt';

import {type BoundingBox, intersectsBox} from '../boundingBox';
import {defineTask} from '../tasks/task';
import {encodeTile, getDescriptor, getSignedArea} from './encodeTile';
import {type Bucket, type FeatureGroup, readBucket} from './featureBuckets';
import {ImageTable} from './imageTable';
import {mergeLines} from './mergeLines';
import {getGeometryBox, isInZoomRange, type TileGeometry} from './tileFeature';
import {getChildTiles, getTileBox, TILE_EXTENT, type TileId} from './tileMath';
import {ZOOM_BANDS, type ZoomBand} from './zoomBands';

/** In tile units: how far geometry extends beyond its tile, so that wide lines join. */
const TILE_BUFFER = 64;
const BUFFERED_TILE_AREA = (TILE_EXTENT + 2 * TILE_BUFFER) ** 2;

export interface RenderedTile extends TileId {
  imageIndex: number;
  /** The image applies to the tile's whole area at each zoom from `minZoom` to `maxZoom`. */
  minZoom: number;
  maxZoom: number;
}

export interface RenderedBatch {
  /** Gzipped vector tiles. */
  images: Uint8Array[];
  /** Tiles of the same zoom and `x` are in ascending order of `y`. */
  tiles: RenderedTile[];
}

interface BucketIndex {
  band: ZoomBand;
  slicer: GeoJSONVT;
  /** The slicer leaves a tiny feature out of a tile even though its descendants have it. */
  smallFeatureBoxes: BoundingBox[];
}

function mergeGeometries({descriptor, geometries}: FeatureGroup): TileGeometry[] {
  const lines = geometries.flatMap(({type, coordinates}) =>
    type === 'LineString' ? [coordinates] : [],
  );
  return [
    ...geometries.filter(({type}) => type !== 'LineString'),
    ...mergeLines(lines, 'oneway' in descriptor.properties).map(
      (coordinates): TileGeometry => ({type: 'LineString', coordinates}),
    ),
  ];
}

function indexBucket(bucket: Bucket): BucketIndex {
  const band = ZOOM_BANDS[bucket.bandIndex];
  const features = readBucket(bucket)
    .sort((first, second) => (first.descriptor.drawOrder ?? 0) - (second.descriptor.drawOrder ?? 0))
    .flatMap(group =>
      mergeGeometries(group).map(geometry => ({
        type: 'Feature' as const,
        properties: group.descriptor,
        geometry,
      })),
    );
  const slicer = new GeoJSONVT(
    {type: 'FeatureCollection', features},
    {
      // The slicer does not simplify its own last zoom, and rounds coordinates to that zoom's grid.
      maxZoom: band.maxZoom + 3,
      indexMaxZoom: 0,
      tolerance: band.tolerance,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
    },
  );
  const smallestTileDeg = 360 / (1 << band.maxZoom);
  const smallFeatureBoxes = features
    .map(({geometry}) => getGeometryBox(geometry))
    .filter(([west, south, east, north]) => Math.max(east - west, north - south) < smallestTileDeg);
  return {band, slicer, smallFeatureBoxes};
}

function sliceTile(slicer: GeoJSONVT, {zoom, x, y}: TileId): LegacyFeature[] {
  return slicer.getTile(zoom, x, y)?.features ?? [];
}

function coversTile(feature: LegacyFeature): boolean {
  return (
    feature.type === 3 && feature.geometry.every(ring => getSignedArea(ring) === BUFFERED_TILE_AREA)
  );
}

/** Tells whether the tile's descendants in the band are all equal, like open land or sea. */
function isUniform({band, slicer, smallFeatureBoxes}: BucketIndex, tile: TileId): boolean {
  const minZoom = Math.max(tile.zoom, band.minZoom);
  const tileBox = getTileBox(tile);
  return (
    !smallFeatureBoxes.some(box => intersectsBox(box, tileBox)) &&
    sliceTile(slicer, tile).every(
      feature =>
        coversTile(feature) &&
        isInZoomRange(getDescriptor(feature), minZoom, minZoom) &&
        isInZoomRange(getDescriptor(feature), band.maxZoom, band.maxZoom),
    )
  );
}

function renderBuckets(buckets: readonly Bucket[]): RenderedBatch {
  const batch: RenderedBatch = {images: [], tiles: []};
  // The copy detaches the image from zlib's larger buffer, which would be cloned along with it.
  const imageTable = new ImageTable(data => batch.images.push(new Uint8Array(gzipSync(data))) - 1);

  function renderSubtree(index: BucketIndex, tile: TileId): void {
    const {band, slicer} = index;
    const isLeaf = tile.zoom === band.maxZoom || isUniform(index, tile);
    const minZoom = Math.max(tile.zoom, band.minZoom);
    const maxZoom = isLeaf ? band.maxZoom : tile.zoom;
    const data = minZoom <= maxZoom && encodeTile(sliceTile(slicer, tile), minZoom);
    if (data) {
      batch.tiles.push({...tile, minZoom, maxZoom, imageIndex: imageTable.addImage(data)});
    }
    if (!isLeaf) {
      getChildTiles(tile).forEach(child => renderSubtree(index, child));
    }
  }

  buckets.forEach(bucket => renderSubtree(indexBucket(bucket), bucket.tile));
  return batch;
}

export const renderBucketsTask = defineTask(__filename, renderBuckets);
