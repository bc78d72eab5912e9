import {v4 as createUuid} from 'uuid';

import type {Language, LatLon, Route, RouteLeg, Step} from '@types';
import {CodedError} from '@utils/CodedError';
import type {Computation} from '@utils/computation';
import {getCumulativeDistancesM} from '@utils/polyline';

import type {GraphReader} from './graph/GraphReader';
import {createProfile, type Profile} from './profile';
import {collectFacts, collectSpeedLimits} from './routeFacts';
import {MAX_VIA_COUNT, MAX_WALK_DISTANCE_M, type RouteRequest} from './routingTypes';
import {findLegs} from './search/legSearch';
import {type RouteTrace, sumDistancesM, sumDurationsS, traceRoute} from './segments';
import {createLegSteps} from './steps/legSteps';
import {describeStep} from './stepText';

const MIN_ROUTE_DISTANCE_M = 2;
/** Pins further apart than this are different places, even if one point of a road serves both. */
const MAX_SAME_POINT_DISTANCE_M = 100;

function getStraightDistanceM(pins: LatLon[]): number {
  return Math.round(getCumulativeDistancesM(pins)[pins.length - 1]);
}

function validateRequest({mode, via = []}: RouteRequest, straightDistanceM: number): void {
  if (via.length > MAX_VIA_COUNT) {
    throw new CodedError(
      'too_many_stops',
      `via has ${via.length} points; the maximum is ${MAX_VIA_COUNT}`,
    );
  }
  if (mode === 'walk' && straightDistanceM > MAX_WALK_DISTANCE_M) {
    throw new CodedError(
      'walk_too_long',
      `the straight distance is ${straightDistanceM} m; the maximum is ${MAX_WALK_DISTANCE_M} m`,
    );
  }
}

function* createSteps(
  graph: GraphReader,
  profile: Profile,
  trace: RouteTrace,
  language: Language,
): Computation<Pick<Route, 'steps' | 'legs'>> {
  const steps: Step[] = [];
  const legs: RouteLeg[] = [];
  for (const [legIndex, leg] of trace.legs.entries()) {
    const drafts = yield* createLegSteps(graph, profile, trace, leg);
    if (legIndex < trace.legs.length - 1) {
      drafts[drafts.length - 1].viaIndex = legIndex;
    }
    legs.push({
      distanceM: sumDistancesM(drafts),
      durationS: sumDurationsS(drafts),
      firstStepIndex: steps.length,
      lastStepIndex: steps.length + drafts.length - 1,
    });
    for (const draft of drafts) {
      const instruction = describeStep(draft, language).sentence;
      steps.push({index: steps.length, instruction, ...draft});
      yield;
    }
  }
  return {steps, legs};
}

export function* planRoute(graph: GraphReader, request: RouteRequest): Computation<Route> {
  const {mode, from, to, via = [], avoid = [], language = 'en'} = request;
  const pins = [from, ...via, to];
  const straightDistanceM = getStraightDistanceM(pins);
  validateRequest(request, straightDistanceM);

  const profile = createProfile(mode, avoid);
  const headingDeg = mode === 'car' ? request.headingDeg ?? null : null;
  const foundLegs = yield* findLegs(graph, {pins, headingDeg, profile});
  const trace = yield* traceRoute(graph, profile, foundLegs);
  const {steps, legs} = yield* createSteps(graph, profile, trace, language);
  const distanceM = sumDistancesM(legs);
  if (distanceM < MIN_ROUTE_DISTANCE_M) {
    throw new CodedError(
      straightDistanceM <= MAX_SAME_POINT_DISTANCE_M ? 'same_point' : 'no_route',
      `from and to are ${straightDistanceM} m apart and nearest to the same point of a road`,
    );
  }
  const snaps = [foundLegs[0].source, ...foundLegs.map(leg => leg.target)];
  return {
    id: createUuid(),
    mode,
    from,
    to,
    via,
    avoid,
    distanceM,
    durationS: sumDurationsS(legs),
    polyline: trace.polyline,
    steps,
    legs,
    gaps: snaps.map(snap => ({pin: snap.pin, road: snap.position, distanceM: snap.distanceM})),
    speedLimits: mode === 'car' ? collectSpeedLimits(trace.segments) : [],
    facts: yield* collectFacts(graph, trace, mode),
    createdAt: new Date().toISOString(),
  };
}
