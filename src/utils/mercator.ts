import {RADIANS_PER_DEGREE} from './geo';

/** Web Mercator northing, in world widths from the equator. */
export function toMercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh(y * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
