import {type BoundingBox, padBox} from '../boundingBox';
import {getTileKey, getTileRange, listTiles, MAX_ZOOM} from './tileMath';

/** Zoom levels that are sliced together, from the same merged features. */
export interface ZoomBand {
  minZoom: number;
  maxZoom: number;
  /** Features are grouped on disk by their tile at this zoom. One group is in memory at a time. */
  bucketZoom: number;
  /** Simplification tolerance in tile units, of which a screen pixel has 4 to 8. */
  tolerance: number;
  /** How far the band's tiles extend beyond the detailed area: at least half a screen. */
  marginDeg: number;
}

export const ZOOM_BANDS: readonly ZoomBand[] = [
  {minZoom: 0, maxZoom: 2, bucketZoom: 0, tolerance: 3, marginDeg: 360},
  {minZoom: 3, maxZoom: 6, bucketZoom: 3, tolerance: 3, marginDeg: 45},
  {minZoom: 7, maxZoom: 10, bucketZoom: 7, tolerance: 4, marginDeg: 2},
  {minZoom: 11, maxZoom: 13, bucketZoom: 10, tolerance: 4, marginDeg: 0},
  // These tiles are magnified up to street level, so they keep nearly every vertex.
  {minZoom: MAX_ZOOM, maxZoom: MAX_ZOOM, bucketZoom: 10, tolerance: 1, marginDeg: 0},
];

/** Continental Argentina, the Malvinas and a strip of each neighbour: mapped at every zoom. */
export const DETAILED_REGION: BoundingBox = [-75.9, -56.5, -51.8, -20];

/** Returns the keys of the band's bucket tiles and of all their ancestors. */
export function getCoveredTileKeys(
  band: ZoomBand,
  detailedBoxes: readonly BoundingBox[],
): Set<number> {
  const keys = new Set<number>();
  for (const box of detailedBoxes) {
    for (let zoom = 0; zoom <= band.bucketZoom; zoom++) {
      const range = getTileRange(padBox(box, band.marginDeg), zoom);
      listTiles(range).forEach(tile => keys.add(getTileKey(tile)));
    }
  }
  return keys;
}
