import GeoJSONVT, {type LegacyFeature} from 'geojson-vt';

import {coversTile, getDescriptor} from './encodeTile';
import {type Bucket, type FeatureGroup, readBucket} from './featureBuckets';
import {mergeLines} from './mergeLines';
import {getGeometryBox, isInZoomRange, type TileGeometry} from './tileFeature';
import {
  countTiles,
  getParentTile,
  getTileKey,
  getTileRange,
  listTiles,
  TILE_BUFFER,
  TILE_EXTENT,
  type TileId,
} from './tileMath';
import {ZOOM_BANDS, type ZoomBand} from './zoomBands';

/** A feature smaller than a tile touches at most this many. */
const MAX_SMALL_FEATURE_TILE_COUNT = 4;

export interface BucketIndex {
  band: ZoomBand;
  slicer: GeoJSONVT;
  /** The slicer leaves a tiny feature out of a tile even though its descendants have it. */
  smallFeatureTileKeys: Set<number>;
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

function getSmallFeatureTileKeys(geometries: TileGeometry[], maxZoom: number): Set<number> {
  const keys = new Set<number>();
  for (const geometry of geometries) {
    const range = getTileRange(getGeometryBox(geometry), maxZoom);
    for (let tile of countTiles(range) <= MAX_SMALL_FEATURE_TILE_COUNT ? listTiles(range) : []) {
      while (tile.zoom >= 0 && !keys.has(getTileKey(tile))) {
        keys.add(getTileKey(tile));
        tile = getParentTile(tile);
      }
    }
  }
  return keys;
}

export function indexBucket(bucket: Bucket): BucketIndex {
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
  const geometries = features.map(({geometry}) => geometry);
  return {band, slicer, smallFeatureTileKeys: getSmallFeatureTileKeys(geometries, band.maxZoom)};
}

/** Tells whether the tile's descendants in the band are all equal, like open land or sea. */
export function isUniform(
  index: BucketIndex,
  tile: TileId,
  features: readonly LegacyFeature[],
): boolean {
  const zooms = [Math.max(tile.zoom, index.band.minZoom), index.band.maxZoom];
  const isCovered = features.every(
    feature =>
      coversTile(feature) && zooms.every(zoom => isInZoomRange(getDescriptor(feature), zoom, zoom)),
  );
  return isCovered && !index.smallFeatureTileKeys.has(getTileKey(tile));
}
