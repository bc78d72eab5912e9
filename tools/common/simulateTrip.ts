import {randomLcg, randomNormal} from 'd3-random';

import {createIndexedRoute, locateOnRoute} from '@domain/Navigation/indexedRoute';
import type {Fix, Route} from '@types';
import {offsetPosition} from '@utils/geo';
import {findSegmentIndex} from '@utils/polyline';

const TURN_SPEED_MPS = 6;
const ACCELERATION_MPS2 = 1.5;
const MIN_SPEED_MPS = 1;

interface TripOptions {
  /** Standard deviation of the position error on each axis, independent between fixes. */
  noiseM: number;
  seed: number;
}

interface SimulatedFix extends Fix {
  /** The true distance along the route. */
  offsetM: number;
}

/** One fix a second along `route`, at each step's average speed and slowing for manoeuvres. */
export function simulateTrip(route: Route, {noiseM, seed}: TripOptions): SimulatedFix[] {
  const indexedRoute = createIndexedRoute(route);
  const {stepOffsetsM, lengthM} = indexedRoute;
  const getNoiseM = randomNormal.source(randomLcg(seed))(0, noiseM);

  function getTypicalSpeedMps(offsetM: number): number {
    const stepIndex = findSegmentIndex(stepOffsetsM, offsetM);
    const {distanceM, durationS} = route.steps[stepIndex];
    const maneuverDistanceM = Math.min(
      offsetM - stepOffsetsM[stepIndex],
      stepOffsetsM[stepIndex + 1] - offsetM,
    );
    const maxSpeedMps = Math.sqrt(TURN_SPEED_MPS ** 2 + 2 * ACCELERATION_MPS2 * maneuverDistanceM);
    return Math.max(MIN_SPEED_MPS, Math.min(distanceM / Math.max(1, durationS), maxSpeedMps));
  }

  const fixes: SimulatedFix[] = [];
  let offsetM = 0;
  while (fixes.at(-1)?.offsetM !== lengthM) {
    const {position, bearingDeg} = locateOnRoute(indexedRoute, offsetM);
    const speedMps = getTypicalSpeedMps(offsetM);
    fixes.push({
      ...offsetPosition(offsetPosition(position, 0, getNoiseM()), 90, getNoiseM()),
      timestampMs: fixes.length * 1000,
      accuracyM: noiseM,
      speedMps,
      courseDeg: bearingDeg,
      offsetM,
    });
    offsetM = Math.min(lengthM, offsetM + speedMps);
  }
  return fixes;
}
