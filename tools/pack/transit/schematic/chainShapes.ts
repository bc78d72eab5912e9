import {getPointDistance, interpolatePoint} from '@infra/transit/schematicMetrics';
import type {SchematicPoint as Point} from '@types';

import type {Chain} from './chains';
import {addPoints, getVector, scalePoint} from './geometry';

/** The length that one stop takes. Labels are horizontal, so a horizontal run needs most. */
export const SLOT_LENGTHS = {horizontal: 56, vertical: 32, diagonal: 42};
export const SHAPE_COUNT = 4;
const MIN_STOPS_FOR_BADGE = 3;

/** Joins two points in 45° steps. Shapes 0 and 1 have at most one bend, and 2 and 3 at most two. */
export function createShape(start: Point, end: Point, shapeIndex: number): Point[] {
  const {x, y} = getVector(start, end);
  const diagonalExtent = Math.min(Math.abs(x), Math.abs(y));
  const diagonal = {x: Math.sign(x) * diagonalExtent, y: Math.sign(y) * diagonalExtent};
  const straight = getVector(diagonal, {x, y});
  if (diagonalExtent === 0 || Math.abs(x) === Math.abs(y)) {
    return [start, end];
  }
  const [first, second] = shapeIndex % 2 === 0 ? [diagonal, straight] : [straight, diagonal];
  if (shapeIndex < 2) {
    return [start, addPoints(start, first), end];
  }
  const firstBend = addPoints(start, scalePoint(first, 0.5));
  return [start, firstBend, addPoints(firstBend, second), end];
}

function getSegmentCapacity(from: Point, to: Point): number {
  const axisSlotLength = from.y === to.y ? SLOT_LENGTHS.horizontal : SLOT_LENGTHS.vertical;
  const isDiagonal = from.x !== to.x && from.y !== to.y;
  return getPointDistance(from, to) / (isDiagonal ? SLOT_LENGTHS.diagonal : axisSlotLength);
}

/** Returns the length of `polyline` in slots. */
export function getCapacity(polyline: readonly Point[]): number {
  let capacity = 0;
  for (let index = 1; index < polyline.length; index++) {
    capacity += getSegmentCapacity(polyline[index - 1], polyline[index]);
  }
  return capacity;
}

function locateSlot(polyline: readonly Point[], slotOffset: number): Point {
  let remainder = slotOffset;
  for (let index = 1; index < polyline.length; index++) {
    const capacity = getSegmentCapacity(polyline[index - 1], polyline[index]);
    if (remainder < capacity) {
      return interpolatePoint(polyline[index - 1], polyline[index], remainder / capacity);
    }
    remainder -= capacity;
  }
  return polyline[polyline.length - 1];
}

/** Returns `pointCount` points that divide `polyline` into parts of equal capacity. */
export function distributePoints(polyline: readonly Point[], pointCount: number): Point[] {
  const step = getCapacity(polyline) / (pointCount + 1);
  const points = [];
  for (let index = 1; index <= pointCount; index++) {
    points.push(locateSlot(polyline, index * step));
  }
  return points;
}

/** Returns the lines whose badge takes a slot of `chain`. */
export function getBadgeLineIds({innerNodes, lineIds}: Chain): string[] {
  return innerNodes.length >= MIN_STOPS_FOR_BADGE ? lineIds : [];
}
