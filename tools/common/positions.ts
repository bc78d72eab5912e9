import type {LatLon} from '@types';
import {offsetPosition} from '@utils/geo';

export function offsetEastNorth(origin: LatLon, eastM: number, northM: number): LatLon {
  return offsetPosition(offsetPosition(origin, 90, eastM), 0, northM);
}
