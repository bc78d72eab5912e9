import type {LatLon, Place} from '@types';
import {getDistanceM} from '@utils/geo';

const MAX_FRAMED_COUNT = 8;
const MIN_FRAMED_RADIUS_M = 5_000;
const FRAMED_RADIUS_RATIO = 3;
const MAX_PIN_SPREAD_M = 50_000;

/**
 * Returns the first few of `places`, which are nearest first, without those that are much farther
 * from `origin` than the first. In Patagonia the second result can be a day's drive away.
 */
export function selectFramedPlaces(places: readonly Place[], origin: LatLon): Place[] {
  const nearestM = places.length > 0 ? getDistanceM(origin, places[0]) : 0;
  const radiusM = Math.max(MIN_FRAMED_RADIUS_M, FRAMED_RADIUS_RATIO * nearestM);
  return places.slice(0, MAX_FRAMED_COUNT).filter(place => getDistanceM(origin, place) <= radiusM);
}

/** Returns the POIs or stations of one result group that fit on a map with the best of them. */
export function selectPinnablePlaces(places: readonly Place[]): Place[] {
  const pinnablePlaces = places.filter(
    place =>
      (place.kind === 'poi' || place.kind === 'station') &&
      getDistanceM(places[0], place) <= MAX_PIN_SPREAD_M,
  );
  return pinnablePlaces.length > 1 ? pinnablePlaces : [];
}
