import type {LegacyFeature} from 'geojson-vt';

import {defineTask} from '../tasks/task';
import {type BucketIndex, indexBucket, isUniform} from './bucketIndex';
import {coversTile, encodeTile, getDescriptor, POLYGON_TYPE} from './encodeTile';
import type {Bucket} from './featureBuckets';
import {compressImage, ImageTable} from './imageTable';
import {getChildTiles, type TileId} from './tileMath';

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
