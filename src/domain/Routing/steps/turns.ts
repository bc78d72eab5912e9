import {hasFlag, isSameRoad, RoadFlag, RoadRank} from '@infra/routing/road';
import type {Computation} from '@utils/computation';

import type {GraphReader} from '../graph/GraphReader';
import type {Profile} from '../profile';
import {findBorderCrossings} from '../routeFacts';
import {type Segment, SEGMENTS_PER_YIELD} from '../segments';
import {
  type Action,
  classifyAngle,
  describeJunction,
  getOtherBranches,
  getTurnAngleDeg,
} from './junctions';

/** Two turns this close are one movement, as across a staggered junction. */
const MAX_JOG_M = 18;
const MAX_MEDIAN_WIDTH_M = 50;
const MAX_SLIP_LANE_M = 120;

/** An action at the start of a segment of a leg. */
export interface Turn {
  action: Action;
  segmentIndex: number;
  /** The first segment after the action: later than `segmentIndex` for a roundabout. */
  exitIndex: number;
}

export function findIndexFrom(
  segments: Segment[],
  startIndex: number,
  isMatch: (segment: Segment) => boolean,
): number {
  let index = startIndex;
  while (index < segments.length && !isMatch(segments[index])) {
    index++;
  }
  return index;
}

function crossRoundabout(
  graph: GraphReader,
  profile: Profile,
  segments: Segment[],
  segmentIndex: number,
): Turn {
  const isExit = ({road}: Pick<Segment, 'road'>) => !hasFlag(road, RoadFlag.Roundabout);
  const exitIndex = findIndexFrom(segments, segmentIndex, isExit);
  if (exitIndex === segments.length) {
    return {action: {maneuver: 'roundabout'}, segmentIndex, exitIndex: exitIndex - 1};
  }
  let exitNumber = 1;
  for (let index = segmentIndex + 1; index < exitIndex; index++) {
    const others = getOtherBranches(graph, profile, segments[index - 1].edge, segments[index].edge);
    exitNumber += others.some(isExit) ? 1 : 0;
  }
  return {action: {maneuver: 'roundabout', exitNumber}, segmentIndex, exitIndex};
}

/** A short link that cuts a corner is told as the turn that it makes. */
function crossSlipLane(segments: Segment[], segmentIndex: number, entry: Action): Turn | null {
  const exitIndex = findIndexFrom(
    segments,
    segmentIndex,
    ({road}) => !hasFlag(road, RoadFlag.Link),
  );
  const exit = segments.at(exitIndex);
  if (!exit || exit.offsetM - segments[segmentIndex].offsetM > MAX_SLIP_LANE_M) {
    return null;
  }
  const maneuver = classifyAngle(getTurnAngleDeg(segments[segmentIndex - 1].edge, exit.edge));
  // A loop that leaves on the right to turn left cuts no corner.
  const keepsSide = maneuver.endsWith('right') === entry.maneuver.endsWith('right');
  return maneuver !== 'straight' && keepsSide
    ? {action: {maneuver}, segmentIndex, exitIndex}
    : null;
}

function findTurn(
  graph: GraphReader,
  profile: Profile,
  segments: Segment[],
  segmentIndex: number,
): Turn | null {
  const from = segments[segmentIndex - 1].edge;
  const to = segments[segmentIndex].edge;
  const gainedFlags = to.road.flags & ~from.road.flags;
  const lostFlags = from.road.flags & ~to.road.flags;
  if (gainedFlags & RoadFlag.Roundabout) {
    return crossRoundabout(graph, profile, segments, segmentIndex);
  }
  let action: Action | null;
  if (gainedFlags & RoadFlag.Ferry) {
    action = {maneuver: 'straight', ferry: true};
  } else if (hasFlag(from.road, RoadFlag.Ferry)) {
    action = lostFlags & RoadFlag.Ferry ? {maneuver: 'straight'} : null;
  } else {
    action = describeJunction(from, to, getOtherBranches(graph, profile, from, to));
  }
  if (!action) {
    return null;
  }
  const entersLink = gainedFlags & RoadFlag.Link && to.road.rank > RoadRank.Motorway;
  const slipLaneTurn = entersLink ? crossSlipLane(segments, segmentIndex, action) : null;
  return slipLaneTurn ?? {action, segmentIndex, exitIndex: segmentIndex};
}

function isPlainTurn({action}: Turn): boolean {
  return !action.ramp && action.maneuver !== 'straight' && action.maneuver !== 'roundabout';
}

/** Returns what to tell for two consecutive turns: both, their combination or nothing. */
function combineTurns(segments: Segment[], first: Turn, second: Turn): Turn[] {
  if (!isPlainTurn(first) || !isPlainTurn(second)) {
    return [first, second];
  }
  const from = segments[first.segmentIndex - 1].edge;
  const to = segments[second.exitIndex].edge;
  const gapM = segments[second.segmentIndex].offsetM - segments[first.segmentIndex].offsetM;
  const maneuver = classifyAngle(getTurnAngleDeg(from, to));
  const isOneMovement =
    maneuver === 'u_turn'
      ? gapM <= MAX_MEDIAN_WIDTH_M && isSameRoad(from.road, to.road)
      : gapM <= MAX_JOG_M;
  if (!isOneMovement) {
    return [first, second];
  }
  const turn = {action: {maneuver}, segmentIndex: first.segmentIndex, exitIndex: second.exitIndex};
  return maneuver === 'straight' ? [] : [turn];
}

/** Finds the actions of a leg, starting with its departure. */
export function* findTurns(
  graph: GraphReader,
  profile: Profile,
  segments: Segment[],
): Computation<Turn[]> {
  const borderCrossings = new Set(findBorderCrossings(segments));
  const turns: Turn[] = [{action: {maneuver: 'straight'}, segmentIndex: 0, exitIndex: 0}];
  let lastExitIndex = 0;
  for (let index = 1; index < segments.length; index++) {
    if (borderCrossings.has(segments[index])) {
      const action = {maneuver: 'straight', border: true} as const;
      turns.push({action, segmentIndex: index, exitIndex: index});
    }
    const turn = index > lastExitIndex && findTurn(graph, profile, segments, index);
    if (turn) {
      turns.push(...combineTurns(segments, turns.pop()!, turn));
      lastExitIndex = turn.exitIndex;
    }
    if (index % SEGMENTS_PER_YIELD === 0) {
      yield;
    }
  }
  return turns;
}
