import type {Bounds, LatLon} from '@types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

// Without a JIT, each `Math.sin` is two lookups.
const {asin, cos, min, sin, sqrt} = Math;

/** The Obelisco: the map's centre when the user's position is unknown. */
export const CAPITAL_POSITION: LatLon = {lat: -34.6037, lon: -58.3816};

/** Great-circle distance on plain numbers, for loops that must not allocate. */
export function getHaversineM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const sinHalfLat = sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = cos(lat1 * RADIANS_PER_DEGREE) * cos(lat2 * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return getHaversineM(from.lat, from.lon, to.lat, to.lon);
}

/** Maps any angle to [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Signed rotation from `fromDeg` to `toDeg` in [-180, 180); positive is clockwise. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Initial great-circle bearing in [0, 360), clockwise from true north. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Planar approximation, for a `distanceM` of up to tens of kilometres. */
export function offsetPosition(origin: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  return {
    lat: origin.lat + distanceDeg * Math.cos(bearing),
    lon: origin.lon + (distanceDeg * Math.sin(bearing)) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

export interface SegmentProjection {
  /** Location of the nearest point on the segment: 0 at `start`, 1 at `end`. */
  fraction: number;
  distanceM: number;
}

/** Finds the point of a segment nearest to `point`, in a plane tangent at `point`. */
export function projectOntoSegment(point: LatLon, start: LatLon, end: LatLon): SegmentProjection {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startX = (start.lon - point.lon) * lonScale;
  const startY = start.lat - point.lat;
  const deltaX = (end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const unclamped = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, unclamped));
  const x = startX + deltaX * fraction;
  const y = startY + deltaY * fraction;
  return {fraction, distanceM: Math.sqrt(x * x + y * y) * METERS_PER_DEGREE};
}

export function getBounds(positions: readonly LatLon[]): Bounds {
  const bounds = {south: Infinity, west: Infinity, north: -Infinity, east: -Infinity};
  for (const {lat, lon} of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Converts to GeoJSON axis order. */
export function toLonLat({lat, lon}: LatLon): [number, number] {
  return [lon, lat];
}

/** "-34.60370, -58.38160": the form that other map apps accept, in every language. */
export function formatCoordinates({lat, lon}: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
