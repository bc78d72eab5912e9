import Flatbush from 'flatbush';

import type {LatLon} from '@types';
import {getConsecutivePairs} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';
import {
  getBounds,
  getDistanceM,
  interpolatePosition,
  METERS_PER_DEGREE,
  toLonLat,
} from '@utils/geo';

import type {Ring} from '../../../tools/pack/osm/types';

export type Segment = [start: LatLon, end: LatLon];

/** Length of a curve's end tangents, as a fraction of the distance between its ends. */
const TANGENT_RATIO = 0.25;

export function toRing(outline: LatLon[]): Ring {
  return [...outline, outline[0]].map(toLonLat);
}

export function findNearest<Item extends LatLon>(items: Item[], target: LatLon): Item {
  return findMinimum(items, item => getDistanceM(item, target))!;
}

/** Returns a function that finds the items whose bounds are within `marginM` of those of `area`. */
export function createSpatialIndex<Item>(items: Item[], getPositions: (item: Item) => LatLon[]) {
  const index = new Flatbush(items.length);
  for (const item of items) {
    const {west, south, east, north} = getBounds(getPositions(item));
    index.add(west, south, east, north);
  }
  index.finish();
  return (area: LatLon[], marginM = 0): Item[] => {
    const {west, south, east, north} = getBounds(area);
    const marginDeg = marginM / METERS_PER_DEGREE;
    return index
      .search(west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg)
      .map(itemIndex => items[itemIndex]);
  };
}

/** Intersects the infinite lines through two segments. Returns undefined if they are parallel. */
export function intersectLines([a, b]: Segment, [c, d]: Segment): LatLon | undefined {
  const determinant = (b.lon - a.lon) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lon - c.lon);
  const numerator = (c.lon - a.lon) * (d.lat - c.lat) - (c.lat - a.lat) * (d.lon - c.lon);
  return determinant === 0 ? undefined : interpolatePosition(a, b, numerator / determinant);
}

/**
 * Returns the part from `points[index]` to `points[index + 1]`, both included, of a smooth curve
 * through `points`: a cubic Bézier curve in `stepCount` segments.
 */
export function traceCurveSpan(points: LatLon[], index: number, stepCount: number): LatLon[] {
  const [start, end] = [points[index], points[index + 1]];
  const tangentM = getDistanceM(start, end) * TANGENT_RATIO;
  const controlPoints = [
    start,
    moveParallel(start, [points[index - 1] ?? start, end], tangentM),
    moveParallel(end, [points[index + 2] ?? end, start], tangentM),
    end,
  ];
  return Array.from({length: stepCount + 1}, (_, step) =>
    evaluateBezier(controlPoints, step / stepCount),
  );
}

function moveParallel(origin: LatLon, [from, to]: Segment, distanceM: number): LatLon {
  const scale = distanceM / getDistanceM(from, to);
  return {
    lat: origin.lat + (to.lat - from.lat) * scale,
    lon: origin.lon + (to.lon - from.lon) * scale,
  };
}

/** De Casteljau's algorithm. */
function evaluateBezier(controlPoints: LatLon[], fraction: number): LatLon {
  const reduced = getConsecutivePairs(controlPoints).map(([from, to]) =>
    interpolatePosition(from, to, fraction),
  );
  return reduced.length === 1 ? reduced[0] : evaluateBezier(reduced, fraction);
}
