import {bboxClip} from '@turf/bbox-clip';

import type {Polygon} from './osm/types';

export type BoundingBox = [west: number, south: number, east: number, north: number];

export function getBoundingBox(coordinates: Iterable<number[]>): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const coordinate of coordinates) {
    box[0] = Math.min(box[0], coordinate[0]);
    box[1] = Math.min(box[1], coordinate[1]);
    box[2] = Math.max(box[2], coordinate[0]);
    box[3] = Math.max(box[3], coordinate[1]);
  }
  return box;
}

export function intersectsBox(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] <= second[2] && first[1] <= second[3] && first[2] >= second[0] && first[3] >= second[1]
  );
}

export function containsBox(outer: BoundingBox, inner: BoundingBox): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function padBox([west, south, east, north]: BoundingBox, paddingDeg: number): BoundingBox {
  return [west - paddingDeg, south - paddingDeg, east + paddingDeg, north + paddingDeg];
}

/** Returns the part of `polygon` inside `box`, as a list of zero or one polygon. */
export function clipPolygon(polygon: Polygon, box: BoundingBox): Polygon[] {
  if (!intersectsBox(box, getBoundingBox(polygon[0]))) {
    return [];
  }
  const rings = bboxClip({type: 'Polygon', coordinates: polygon}, box).geometry.coordinates;
  return rings.length > 0 ? [rings as Polygon] : [];
}

/** Returns the parts of `line` inside `box`. */
export function clipLine(line: number[][], box: BoundingBox): number[][][] {
  const {geometry} = bboxClip({type: 'LineString', coordinates: line}, box);
  return geometry.type === 'LineString'
    ? [geometry.coordinates]
    : (geometry.coordinates as number[][][]);
}
