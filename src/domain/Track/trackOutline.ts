import simplify from 'simplify-js';

import type {LatLon} from '@types';
import {getBounds, RADIANS_PER_DEGREE} from '@utils/geo';

/** The side of the square that an outline fills. Stored outlines depend on it. */
export const OUTLINE_SIZE = 100;
const SIMPLIFY_TOLERANCE = 1.5;
const MAX_SEGMENT_COUNT = 50;

function createProjection(positions: LatLon[]) {
  const {south, west, north, east} = getBounds(positions);
  const center = {lat: (south + north) / 2, lon: (west + east) / 2};
  const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const spanDeg = Math.max(north - south, (east - west) * lonScale);
  const scale = spanDeg > 0 ? OUTLINE_SIZE / spanDeg : 0;
  return ({lat, lon}: LatLon) => ({
    x: OUTLINE_SIZE / 2 + (lon - center.lon) * lonScale * scale,
    y: OUTLINE_SIZE / 2 - (lat - center.lat) * scale,
  });
}

/** Returns SVG path data of the line, north up and centred in a square of `OUTLINE_SIZE`. */
export function createOutlinePath(segments: LatLon[][]): string {
  const drawnSegments = segments.slice(0, MAX_SEGMENT_COUNT);
  const projectPosition = createProjection(drawnSegments.flat());
  return drawnSegments
    .map(segment => simplify(segment.map(projectPosition), SIMPLIFY_TOLERANCE))
    .map(points => `M${points.map(({x, y}) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`)
    .join('');
}
