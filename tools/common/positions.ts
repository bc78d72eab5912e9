import type {LatLon} from '@types';
import {offsetPosition} from '@utils/geo';

export const PALERMO: LatLon = {lat: -34.5887, lon: -58.4298};
export const RIO_GALLEGOS: LatLon = {lat: -51.6226, lon: -69.2181};
export const USHUAIA: LatLon = {lat: -54.8019, lon: -68.303};

export function offsetEastNorth(origin: LatLon, eastM: number, northM: number): LatLon {
  return offsetPosition(offsetPosition(origin, 90, eastM), 0, northM);
}
