import {type BoundingBox, padBox} from '../boundingBox';
import {getTileKey, getTileRange, listTiles, MAX_ZOOM} from './tileMath';

/** Zoom levels that are sliced together, from the same merged features. */
export interface ZoomBand {
  minZoom: number;
  maxZoom: number;
  /** Features go to disk in buckets, tiles of at most this zoom. A worker loads one at a time. */
  maxBucketZoom: number;
  /** Simplification tolerance in tile units, of which a screen pixel has 4 to 8. */
  tolerance: number;
  /** How far the band's tiles extend beyond the detailed area: at least half a screen. */
  marginDeg: number;
}

export const ZOOM_BANDS: readonly ZoomBand[] = [
  {minZoom: 0, maxZoom: 2, maxBucketZoom: 0, tolerance: 3, marginDeg: 360},
  {minZoom: 3, maxZoom: 6, maxBucketZoom: 3, tolerance: 3, marginDeg: 45},
  {minZoom: 7, maxZoom: 10, maxBucketZoom: 7, tolerance: 4, marginDeg: 2},
  {minZoom: 11, maxZoom: 13, maxBucketZoom: 9, tolerance: 4, marginDeg: 0},
  // These tiles are magnified up to street level, so they keep nearly every vertex.
  {minZoom: MAX_ZOOM, maxZoom: MAX_ZOOM, maxBucketZoom: 10, tolerance: 1, marginDeg: 0},
];

/** Every bucket has a fixed cost, so small inputs get buckets as large as this zoom's tiles. */
const MIN_BUCKET_ZOOM = 7;
/** An extract of this size fits in memory with the largest buckets. Each zoom allows 4 times more. */
const MAX_NODE_COUNT_AT_MIN_ZOOM = 1_000_000;

/** The buckets of one zoom band. */
export interface BucketGrid {
  bucketZoom: number;
  /** The bucket tiles that exist, and their ancestors. */
  coveredTileKeys: ReadonlySet<number>;
}

/** Returns one grid for each of `ZOOM_BANDS`. */
export function createBucketGrids(
  detailedBoxes: readonly BoundingBox[],
  nodeCount: number,
): BucketGrid[] {
  const extraZoom = Math.max(0, Math.ceil(Math.log2(nodeCount / MAX_NODE_COUNT_AT_MIN_ZOOM) / 2));
  return ZOOM_BANDS.map(({maxBucketZoom, marginDeg}) => {
    const bucketZoom = Math.min(maxBucketZoom, MIN_BUCKET_ZOOM + extraZoom);
    const coveredTileKeys = new Set<number>();
    for (const box of detailedBoxes) {
      for (let zoom = 0; zoom <= bucketZoom; zoom++) {
        const range = getTileRange(padBox(box, marginDeg), zoom);
        listTiles(range).forEach(tile => coveredTileKeys.add(getTileKey(tile)));
      }
    }
    return {bucketZoom, coveredTileKeys};
  });
}
