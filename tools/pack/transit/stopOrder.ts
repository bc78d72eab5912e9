import type {LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';
import {getCumulativeDistancesM} from '@utils/polyline';

/** A member order is not that of travel if another order is shorter than this fraction of it. */
const MAX_LENGTH_RATIO = 0.9;

function getLengthM(positions: LatLon[]): number {
  return getCumulativeDistancesM(positions)[positions.length - 1];
}

/** Starts at the stop farthest from the first one, and always goes on to the nearest. */
function chainNearestStops<Stop extends LatLon>(stops: Stop[]): Stop[] {
  const remainingStops = new Set(stops);
  const chain = [];
  let next = findMinimum(stops, stop => -getDistanceM(stops[0], stop));
  while (next) {
    const current = next;
    chain.push(current);
    remainingStops.delete(current);
    next = findMinimum(remainingStops, stop => getDistanceM(current, stop));
  }
  return chain;
}

/** Orders the stops of a version 1 route relation, whose members may be in any order. */
export function orderLegacyStops<Stop extends LatLon>(stops: Stop[]): Stop[] {
  const chain = chainNearestStops(stops).toReversed();
  return getLengthM(chain) < getLengthM(stops) * MAX_LENGTH_RATIO ? chain : stops;
}
