import {normalizeDegrees} from './geo';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/** The nearest of the eight compass points. */
export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length];
}
