import type {LatLon} from '@types';

import {getBearingDeg, getDistanceM, interpolatePosition} from './geo';
import {clampNumber} from './number';

/** Distance from the first point to each point of `polyline`. */
export function getCumulativeDistancesM(polyline: readonly LatLon[]): Float64Array {
  const distancesM = new Float64Array(polyline.length);
  for (let index = 1; index < polyline.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(polyline[index - 1], polyline[index]);
  }
  return distancesM;
}

/** Index of the segment that contains `offsetM`, clamped to the first and last segments. */
export function findSegmentIndex(cumulativeDistancesM: ArrayLike<number>, offsetM: number): number {
  let low = 0;
  let high = cumulativeDistancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (cumulativeDistancesM[middle] <= offsetM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export interface PolylineLocation {
  position: LatLon;
  bearingDeg: number;
  segmentIndex: number;
}

/** Locates the point `offsetM` along a polyline of two or more points, clamped to its ends. */
export function locateAlongPolyline(
  polyline: readonly LatLon[],
  cumulativeDistancesM: ArrayLike<number>,
  offsetM: number,
): PolylineLocation {
  const segmentIndex = findSegmentIndex(cumulativeDistancesM, offsetM);
  const start = polyline[segmentIndex];
  const end = polyline[segmentIndex + 1];
  const startM = cumulativeDistancesM[segmentIndex];
  const lengthM = cumulativeDistancesM[segmentIndex + 1] - startM;
  const fraction = lengthM === 0 ? 0 : clampNumber((offsetM - startM) / lengthM, 0, 1);
  return {
    position: interpolatePosition(start, end, fraction),
    bearingDeg: getBearingDeg(start, end),
    segmentIndex,
  };
}
