import polylabel from 'polylabel';

import type {LatLon} from '@types';
import {METERS_PER_DEGREE, RADIANS_PER_DEGREE} from '@utils/geo';

import type {Polygon, Ring} from './types';

/** The precision of a label position, as a fraction of the square root of the polygon's area. */
const LABEL_PRECISION_RATIO = 0.05;
const MIN_LABEL_PRECISION_M = 1;

/** Shoelace formula in the sinusoidal projection, which preserves areas. */
export function getRingAreaM2(ring: Ring): number {
  const [originLon, originLat] = ring[0];
  let doubleArea = 0;
  let previousX = 0;
  let previousY = 0;
  for (const [lon, lat] of ring) {
    const x = (lon - originLon) * Math.cos(lat * RADIANS_PER_DEGREE);
    const y = lat - originLat;
    doubleArea += previousX * y - x * previousY;
    previousX = x;
    previousY = y;
  }
  return (Math.abs(doubleArea) / 2) * METERS_PER_DEGREE ** 2;
}

export function getAreaM2(polygons: readonly Polygon[]): number {
  let areaM2 = 0;
  for (const [outerRing, ...holes] of polygons) {
    areaM2 += holes.reduce((sum, hole) => sum - getRingAreaM2(hole), getRingAreaM2(outerRing));
  }
  return areaM2;
}

export function isInsideRing(ring: Ring, {lat, lon}: LatLon): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start[1] > lat !== end[1] > lat) {
      const crossingLon = start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
      isInside = lon < crossingLon ? !isInside : isInside;
    }
  }
  return isInside;
}

/** Returns the interior point of the largest polygon that is farthest from its outline. */
export function getLabelPosition(polygons: readonly Polygon[]): LatLon {
  const {polygon, areaM2} = polygons
    .map(rings => ({polygon: rings, areaM2: getRingAreaM2(rings[0])}))
    .reduce((largest, candidate) => (candidate.areaM2 > largest.areaM2 ? candidate : largest));
  const precisionM = Math.max(MIN_LABEL_PRECISION_M, Math.sqrt(areaM2) * LABEL_PRECISION_RATIO);
  const [lon, lat] = polylabel(polygon as [number, number][][], precisionM / METERS_PER_DEGREE);
  return {lat, lon};
}
