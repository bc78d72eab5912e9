import type {SchematicBox, SchematicPoint as Point} from '@types';
import {clampNumber} from '@utils/number';

export function addPoints(first: Point, second: Point): Point {
  return {x: first.x + second.x, y: first.y + second.y};
}

export function scalePoint({x, y}: Point, factor: number): Point {
  return {x: x * factor, y: y * factor};
}

export function getVector(from: Point, to: Point): Point {
  return {x: to.x - from.x, y: to.y - from.y};
}

/** Returns the direction from `from` to `to` in radians. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns a value in [0, π]. */
export function getAbsoluteAngleDifferenceRad(first: number, second: number): number {
  const difference = Math.abs(first - second);
  return Math.min(difference, 2 * Math.PI - difference);
}

export function getDistanceToPolyline({x, y}: Point, polyline: readonly Point[]): number {
  let minSquaredDistance = Infinity;
  for (let index = 1; index < polyline.length; index++) {
    const start = polyline[index - 1];
    const deltaX = polyline[index].x - start.x;
    const deltaY = polyline[index].y - start.y;
    const dotProduct = (x - start.x) * deltaX + (y - start.y) * deltaY;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
    const gapX = start.x + deltaX * fraction - x;
    const gapY = start.y + deltaY * fraction - y;
    minSquaredDistance = Math.min(minSquaredDistance, gapX * gapX + gapY * gapY);
  }
  return Math.sqrt(minSquaredDistance);
}

/** Positive when `point` is to the right of the line from `start` to `end`, and 0 on it. */
function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Polylines that only touch do not cross. */
export function countCrossings(first: readonly Point[], second: readonly Point[]): number {
  let count = 0;
  for (let index = 1; index < first.length; index++) {
    const start = first[index - 1];
    const end = first[index];
    for (let otherIndex = 1; otherIndex < second.length; otherIndex++) {
      const otherStart = second[otherIndex - 1];
      const otherEnd = second[otherIndex];
      const isCrossing =
        getCrossProduct(start, end, otherStart) * getCrossProduct(start, end, otherEnd) < 0 &&
        getCrossProduct(otherStart, otherEnd, start) * getCrossProduct(otherStart, otherEnd, end) <
          0;
      count += isCrossing ? 1 : 0;
    }
  }
  return count;
}

/** Returns the parallel of `polyline` at `distance` to its right, with mitred corners. */
export function offsetPolyline(polyline: readonly Point[], distance: number): Point[] {
  const getNormal = (segmentIndex: number) => {
    const index = clampNumber(segmentIndex, 0, polyline.length - 2);
    const angle = getAngle(polyline[index], polyline[index + 1]);
    return {x: -Math.sin(angle), y: Math.cos(angle)};
  };
  return polyline.map((point, index) => {
    const before = getNormal(index - 1);
    const after = getNormal(index);
    const miterFactor = distance / (1 + before.x * after.x + before.y * after.y);
    return addPoints(point, scalePoint(addPoints(before, after), miterFactor));
  });
}

export function createSquare({x, y}: Point, radius: number): SchematicBox {
  return {x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius};
}

export function getPolylineBox(points: readonly Point[]): SchematicBox {
  let {x: left, y: top} = points[0];
  let {x: right, y: bottom} = points[0];
  for (const {x, y} of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {x: left, y: top, width: right - left, height: bottom - top};
}

export function getBoundingBox(boxes: readonly SchematicBox[]): SchematicBox {
  return getPolylineBox(
    boxes.flatMap(({x, y, width, height}) => [
      {x, y},
      {x: x + width, y: y + height},
    ]),
  );
}
