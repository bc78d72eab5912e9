import type {LatLon} from '@types';
import {getBounds} from '@utils/geo';

/** Rounds to about a metre. */
export function roundPosition({lat, lon}: LatLon): LatLon {
  return {lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5))};
}

export function getCenterPosition(positions: readonly LatLon[]): LatLon {
  const {south, west, north, east} = getBounds(positions);
  return roundPosition({lat: (south + north) / 2, lon: (west + east) / 2});
}
