import {hasFlag, isSameRoad, RoadFlag} from '@infra/routing/road';
import type {Side, Step} from '@types';
import type {Computation} from '@utils/computation';
import {getAngleDifferenceDeg, getBearingDeg} from '@utils/geo';

import type {GraphReader} from '../graph/GraphReader';
import {type Profile, U_TURN_DELAY} from '../profile';
import {hasToll} from '../routeFacts';
import {
  getRoadLabel,
  type RouteTrace,
  sumDistancesM,
  sumDurationsS,
  type TracedLeg,
} from '../segments';
import {formatRoadLabel} from '../stepText';
import {getLanes} from './lanes';
import {addRenamings, labelStretch} from './roadLabels';
import {findTurns, type Turn} from './turns';

/** A pin nearer than this to the centre line is on the road itself. */
const MIN_ROADSIDE_GAP_M = 4;
const MIN_ROADSIDE_ANGLE_DEG = 30;

type StepDraft = Omit<Step, 'index' | 'instruction'>;

function getArrivalSide({target, path}: TracedLeg): Side | undefined {
  const pinBearingDeg = getBearingDeg(target.position, target.pin);
  const angleDeg = getAngleDifferenceDeg(path.end.bearingDeg, pinBearingDeg);
  const isBeside = Math.abs(Math.abs(angleDeg) - 90) <= 90 - MIN_ROADSIDE_ANGLE_DEG;
  if (target.distanceM < MIN_ROADSIDE_GAP_M || !isBeside) {
    return undefined;
  }
  return angleDeg < 0 ? 'left' : 'right';
}

function createArrivalStep({polyline, texts}: RouteTrace, leg: TracedLeg): StepDraft {
  return {
    ...getRoadLabel(leg.segments[leg.segments.length - 1].road, texts),
    maneuver: 'arrive',
    distanceM: 0,
    durationS: 0,
    at: polyline[leg.lastPolylineIndex],
    polylineIndex: leg.lastPolylineIndex,
    arrivalSide: getArrivalSide(leg),
  };
}

function createTurnStep(
  {polyline, texts}: RouteTrace,
  {segments}: TracedLeg,
  {action, segmentIndex, exitIndex}: Turn,
  endIndex: number | undefined,
  isCar: boolean,
): StepDraft {
  const stepSegments = segments.slice(segmentIndex, endIndex);
  const {polylineIndex} = segments[segmentIndex];
  const {streetName, routeRef, toward} = labelStretch(segments.slice(exitIndex, endIndex), texts);
  const turnLanes = segmentIndex > 0 && texts.get(segments[segmentIndex - 1].road.lanesId);
  const isTurn = action.maneuver !== 'straight' && action.maneuver !== 'u_turn' && !action.ramp;
  const staysOnRoad =
    isTurn &&
    isSameRoad(segments[segmentIndex - 1].road, segments[exitIndex].road) &&
    !hasFlag(segments[exitIndex].road, RoadFlag.Link);
  return {
    streetName,
    routeRef,
    staysOnRoad: staysOnRoad || undefined,
    toward: action.ramp || action.fork ? toward : undefined,
    distanceM: sumDistancesM(stepSegments),
    durationS: sumDurationsS(stepSegments),
    at: polyline[polylineIndex],
    polylineIndex,
    toll: (isCar && stepSegments.some(hasToll)) || undefined,
    lanes: isCar && turnLanes ? getLanes(turnLanes, action.maneuver) : undefined,
    ...action,
  };
}

/** Points each unnamed ramp or fork to the road of the step after it. */
function addTowardLabels(steps: StepDraft[]): void {
  for (let index = steps.length - 2; index > 0; index--) {
    const step = steps[index];
    if ((step.ramp || step.fork) && formatRoadLabel(step) === null) {
      step.toward ??= steps[index + 1].toward ?? formatRoadLabel(steps[index + 1]) ?? undefined;
    }
  }
}

/** Returns the steps of a leg, from its departure to its arrival. */
export function* createLegSteps(
  graph: GraphReader,
  profile: Profile,
  trace: RouteTrace,
  leg: TracedLeg,
): Computation<StepDraft[]> {
  const {segments, path} = leg;
  const turns = addRenamings(yield* findTurns(graph, profile, segments), segments, trace.texts);
  const steps = [];
  for (const [index, turn] of turns.entries()) {
    yield;
    const endIndex = turns.at(index + 1)?.segmentIndex;
    steps.push(createTurnStep(trace, leg, turn, endIndex, profile.mode === 'car'));
  }
  addTowardLabels(steps);
  const {edge} = segments[0];
  steps[0].departBearingDeg =
    edge.id === path.start.edge.id ? path.start.bearingDeg : edge.startBearingDeg;
  const firstTurn = path.edges.find(({edgeId}) => edgeId === edge.id);
  steps[0].maneuver = firstTurn && firstTurn.turnCost >= U_TURN_DELAY ? 'u_turn' : 'straight';
  return [...steps, createArrivalStep(trace, leg)];
}
