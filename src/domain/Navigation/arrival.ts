import type {Fix, LatLon, Route} from '@types';
import {getBearingDeg, getDistanceM, projectOntoSegment} from '@utils/geo';

import {getLegRange} from './indexedRoute';
import type {ArrivalAnnouncement, NavSession} from './navigationTypes';
import {getMaxAdvanceM} from './routeMatching';

const ARRIVAL_RADIUS_M = 25;
/** With the pin further than this from the route's end, arrival is reported as the road's end. */
const MAX_ARRIVAL_GAP_M = 100;

/** Whether the move from `previousPosition` to `fix`, already applied to `session`, ends the leg. */
export function hasReachedLegEnd(session: NavSession, previousPosition: LatLon, fix: Fix): boolean {
  const {indexedRoute, legIndex, offsetM, isOnRoute, offRouteSinceMs} = session;
  const remainingM = getLegRange(indexedRoute, legIndex).endM - offsetM;
  const unmatchedDistanceM = isOnRoute ? 0 : getDistanceM(previousPosition, fix);
  const hasLeftRoute = offRouteSinceMs !== null && offRouteSinceMs < fix.timestampMs;
  const isOnEarlierPart = !hasLeftRoute && remainingM > getMaxAdvanceM(unmatchedDistanceM);
  if (isOnEarlierPart) {
    return false;
  }
  const {pin, road} = indexedRoute.route.gaps[legIndex + 1];
  return [pin, road].some(
    target => projectOntoSegment(target, previousPosition, fix).distanceM <= ARRIVAL_RADIUS_M,
  );
}

export function getArrivalAnnouncement({gaps, steps}: Route): ArrivalAnnouncement {
  const {pin, road, distanceM} = gaps[gaps.length - 1];
  return distanceM > MAX_ARRIVAL_GAP_M
    ? {type: 'road_ends', distanceM, bearingDeg: getBearingDeg(road, pin)}
    : {type: 'arrived', side: steps[steps.length - 1].arrivalSide};
}
