import type {Bounds, Route} from '@types';
import {getBounds} from '@utils/geo';
import {clampNumber} from '@utils/number';
import {
  findSegmentIndex,
  getCumulativeDistancesM,
  locateAlongPolyline,
  type PolylineLocation,
} from '@utils/polyline';

import type {IndexedRoute} from './navigationTypes';

export function createIndexedRoute(route: Route): IndexedRoute {
  const pointOffsetsM = getCumulativeDistancesM(route.polyline);
  const remainingDurationsS = route.steps.map(step => step.durationS);
  for (let index = remainingDurationsS.length - 2; index >= 0; index--) {
    remainingDurationsS[index] += remainingDurationsS[index + 1];
  }
  const lengthM = pointOffsetsM[pointOffsetsM.length - 1];
  return {
    route,
    pointOffsetsM,
    stepOffsetsM: route.steps.map(step => pointOffsetsM[step.polylineIndex]),
    speedLimitOffsetsM: [
      ...route.speedLimits.map(limit => pointOffsetsM[limit.polylineIndex]),
      lengthM,
    ],
    remainingDurationsS,
    lengthM,
  };
}

export function locateOnRoute(indexedRoute: IndexedRoute, offsetM: number): PolylineLocation {
  return locateAlongPolyline(indexedRoute.route.polyline, indexedRoute.pointOffsetsM, offsetM);
}

/** Offsets of a leg's departure and arrival. */
export function getLegRange({route, stepOffsetsM}: IndexedRoute, legIndex: number) {
  const {firstStepIndex, lastStepIndex} = route.legs[legIndex];
  return {startM: stepOffsetsM[firstStepIndex], endM: stepOffsetsM[lastStepIndex]};
}

export function getRemainingBounds({route}: IndexedRoute, stepIndex: number): Bounds {
  return getBounds(route.polyline.slice(route.steps[stepIndex].polylineIndex).concat(route.to));
}

export function getRemainingDurationS(indexedRoute: IndexedRoute, offsetM: number): number {
  const {route, stepOffsetsM, remainingDurationsS} = indexedRoute;
  const stepIndex = findSegmentIndex(stepOffsetsM, offsetM);
  const {distanceM, durationS} = route.steps[stepIndex];
  const fraction = distanceM === 0 ? 1 : (offsetM - stepOffsetsM[stepIndex]) / distanceM;
  return remainingDurationsS[stepIndex] - durationS * clampNumber(fraction, 0, 1);
}

/** Returns null where no limit is mapped. */
export function getSpeedLimitKmh(indexedRoute: IndexedRoute, offsetM: number): number | null {
  const {route, speedLimitOffsetsM} = indexedRoute;
  if (route.speedLimits.length === 0 || offsetM < speedLimitOffsetsM[0]) {
    return null;
  }
  return route.speedLimits[findSegmentIndex(speedLimitOffsetsM, offsetM)].limitKmh;
}
