import type {LatLon, Route} from '@types';
import {getAngleDifferenceDeg, getDistanceM, projectOntoSegment} from '@utils/geo';
import {findSegmentIndex} from '@utils/polyline';

import {getLegRange, locateOnRoute} from './indexedRoute';
import type {IndexedRoute, Motion, NavSession} from './navigationTypes';

const OFF_ROUTE_DISTANCE_M = 40;
/** A ferry does not keep to its mapped line. */
const OFF_FERRY_DISTANCE_M = 2000;
/**
 * Cost of a metre of progress, relative to a metre of distance from the line. A walker spends many
 * fixes at a hairpin, so an outlier on its far side is likely and needs more resistance.
 */
const ADVANCE_COSTS = {car: 0.35, walk: 0.7};
const MAX_DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_M = 50;
const MAX_COURSE_DIFFERENCE_DEG = 45;

interface Projection {
  offsetM: number;
  distanceM: number;
}

interface ProjectionRange {
  startM: number;
  endM: number;
  maxDistanceM: number;
}

/** The longest stretch of route that plausibly joins two points `straightDistanceM` apart. */
export function getMaxAdvanceM(straightDistanceM: number): number {
  return MAX_DETOUR_FACTOR * straightDistanceM + DETOUR_ALLOWANCE_M;
}

/**
 * Projects `position` onto each segment of the range that is within `maxDistanceM`. After a point
 * at distance d, the next d - maxDistanceM metres of line cannot be in reach and are skipped, so
 * a route of thousands of kilometres takes a few dozen iterations.
 */
function findProjections(
  indexedRoute: IndexedRoute,
  position: LatLon,
  {startM, endM, maxDistanceM}: ProjectionRange,
): Projection[] {
  const {route, pointOffsetsM} = indexedRoute;
  const first = locateOnRoute(indexedRoute, startM);
  const projections: Projection[] = [];
  let index = first.segmentIndex;
  let nextOffsetM = startM;
  while (nextOffsetM < endM) {
    const start = index === first.segmentIndex ? first.position : route.polyline[index];
    const end = route.polyline[index + 1];
    const segmentStartM = Math.max(startM, pointOffsetsM[index]);
    const segmentEndM = pointOffsetsM[index + 1];
    const {fraction, distanceM} = projectOntoSegment(position, start, end);
    if (distanceM <= maxDistanceM) {
      const offsetM = segmentStartM + fraction * (segmentEndM - segmentStartM);
      projections.push({offsetM, distanceM});
    }
    nextOffsetM = segmentEndM + Math.max(0, getDistanceM(position, end) - maxDistanceM);
    index = findSegmentIndex(pointOffsetsM, nextOffsetM);
  }
  return projections;
}

function getProjectionRange(session: NavSession): ProjectionRange {
  const {indexedRoute, currentStep, legIndex, offsetM} = session;
  const isOnFerry = indexedRoute.route.steps[currentStep].ferry;
  return {
    startM: offsetM,
    endM: getLegRange(indexedRoute, legIndex).endM,
    maxDistanceM: isOnFerry ? OFF_FERRY_DISTANCE_M : OFF_ROUTE_DISTANCE_M,
  };
}

/**
 * Returns the user's offset on the part of the current leg that is still ahead, or null when they
 * are not on it. Where the route passes a place twice, the earlier pass wins. A later one matches
 * only when the user has left the earlier one and travels in the later one's direction.
 */
export function matchRouteOffsetM(session: NavSession, {fix, courseDeg}: Motion): number | null {
  const {indexedRoute} = session;
  const getCost = ({offsetM, distanceM}: Projection) =>
    distanceM + ADVANCE_COSTS[indexedRoute.route.mode] * offsetM;
  const projections = findProjections(indexedRoute, fix, getProjectionRange(session)).sort(
    (first, second) => getCost(first) - getCost(second),
  );
  const progressPosition = locateOnRoute(indexedRoute, session.offsetM).position;
  const maxOffsetM = session.offsetM + getMaxAdvanceM(getDistanceM(progressPosition, fix));

  function isAlongCourse({offsetM}: Projection): boolean {
    const {bearingDeg} = locateOnRoute(indexedRoute, offsetM);
    return (
      courseDeg !== null &&
      Math.abs(getAngleDifferenceDeg(courseDeg, bearingDeg)) <= MAX_COURSE_DIFFERENCE_DEG
    );
  }

  const match =
    projections.find(({offsetM}) => offsetM <= maxOffsetM) ?? projections.find(isAlongCourse);
  return match?.offsetM ?? null;
}

/** Whether the route was requested from a point that is on no mapped road. */
export function startsOffRoad({gaps}: Route): boolean {
  return gaps[0].distanceM > OFF_ROUTE_DISTANCE_M;
}

/** Whether the user is between the pin where the leg starts, such as a car park, and the road. */
export function isInDepartureGap(session: NavSession, position: LatLon): boolean {
  const {indexedRoute, legIndex, offsetM} = session;
  const {pin, road} = indexedRoute.route.gaps[legIndex];
  return (
    offsetM <= getLegRange(indexedRoute, legIndex).startM + OFF_ROUTE_DISTANCE_M &&
    projectOntoSegment(position, pin, road).distanceM <= OFF_ROUTE_DISTANCE_M
  );
}
