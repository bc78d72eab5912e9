import GeoJSONVT, {type LegacyFeature} from 'geojson-vt';

import {type BoundingBox, intersectsBox} from '../boundingBox';
import {defineTask} from '../tasks/task';
import {coversTile, encodeTile, getDescriptor, POLYGON_TYPE} from './encodeTile';
import {type Bucket, type FeatureGroup, readBucket} from './featureBuckets';
import {compressImage, ImageTable} from './imageTable';
import {mergeLines} from './mergeLines';
import {getGeometryBox, isInZoomRange, type TileGeometry} from './tileFeature';
import {getChildTiles, getTileBox, TILE_BUFFER, TILE_EXTENT, type TileId} from './tileMath';
import {ZOOM_BANDS, type ZoomBand} from './zoomBands';

export interface RenderedTile {
  tile: TileId;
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

/** Tells whether the tile's descendants in the band are all equal, like open land or sea. */
function isUniform(index: BucketIndex, tile: TileId, features: readonly LegacyFeature[]): boolean {
  const zooms = [Math.max(tile.zoom, index.band.minZoom), index.band.maxZoom];
  const isCovered = features.every(
    feature =>
      coversTile(feature) && zooms.every(zoom => isInZoomRange(getDescriptor(feature), zoom, zoom)),
  );
  if (!isCovered) {
    return false;
  }
  const tileBox = getTileBox(tile);
  return !index.smallFeatureBoxes.some(box => intersectsBox(box, tileBox));
}

function isOpenLand(features: readonly LegacyFeature[]): boolean {
  return (
    features.every(
      feature => feature.type === POLYGON_TYPE && getDescriptor(feature).layer === 'earth',
    ) && features.some(coversTile)
  );
}

function renderBuckets(buckets: readonly Bucket[]): RenderedBatch {
  const batch: RenderedBatch = {images: [], tiles: []};
  const imageTable = new ImageTable(data => batch.images.push(compressImage(data)) - 1);
  let openLandImageIndex: number | undefined;

  function addImage(features: readonly LegacyFeature[], zoom: number): number | undefined {
    const data = encodeTile(features, zoom);
    return data && imageTable.addImage(data);
  }

  function getImageIndex(features: readonly LegacyFeature[], zoom: number): number | undefined {
    if (!isOpenLand(features)) {
      return addImage(features, zoom);
    }
    openLandImageIndex ??= addImage(features.filter(coversTile).slice(0, 1), zoom);
    return openLandImageIndex;
  }

  function renderSubtree(index: BucketIndex, tile: TileId): void {
    const {band, slicer} = index;
    const features = slicer.getTile(tile.zoom, tile.x, tile.y)?.features ?? [];
    const isLeaf = tile.zoom === band.maxZoom || isUniform(index, tile, features);
    const minZoom = Math.max(tile.zoom, band.minZoom);
    const maxZoom = isLeaf ? band.maxZoom : tile.zoom;
    const imageIndex = minZoom <= maxZoom ? getImageIndex(features, minZoom) : undefined;
    if (imageIndex !== undefined) {
      batch.tiles.push({tile, minZoom, maxZoom, imageIndex});
    }
    if (!isLeaf) {
      getChildTiles(tile).forEach(child => renderSubtree(index, child));
    }
  }

  buckets.forEach(bucket => renderSubtree(indexBucket(bucket), bucket.tile));
  return batch;
}

export const renderBucketsTask = defineTask(__filename, renderBuckets);
