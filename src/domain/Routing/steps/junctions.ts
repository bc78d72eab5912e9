import {hasFlag, isSameRoad, type Road, RoadFlag, RoadRank} from '@infra/routing/road';
import type {LaneDirection, Side, Step} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getAngleDifferenceDeg} from '@utils/geo';

import type {Edge, EdgeStart, GraphReader} from '../graph/GraphReader';
import {isCarriagewayUTurn, type Profile} from '../profile';

const MAX_STRAIGHT_ANGLE_DEG = 35;
const MAX_SLIGHT_ANGLE_DEG = 55;
const MIN_U_TURN_ANGLE_DEG = 160;
/** A branch that turns this much more than the route is not mistaken for it. */
const DISTINCT_ANGLE_DEG = 25;

/** What a traveller must be told at a junction. */
export type Action = Pick<Step, 'maneuver' | 'ramp' | 'fork' | 'exitNumber' | 'ferry' | 'border'>;

/** A way out of a junction. The angle is relative to the arrival and positive to the right. */
interface Branch {
  road: Road;
  angleDeg: number;
}

export function getTurnAngleDeg(from: Edge, to: EdgeStart): number {
  return getAngleDifferenceDeg(from.endBearingDeg, to.startBearingDeg);
}

export function classifyAngle(angleDeg: number): LaneDirection {
  const side = angleDeg < 0 ? 'left' : 'right';
  const sizeDeg = Math.abs(angleDeg);
  if (sizeDeg <= MAX_STRAIGHT_ANGLE_DEG) {
    return 'straight';
  }
  if (sizeDeg <= MAX_SLIGHT_ANGLE_DEG) {
    return `slight_${side}`;
  }
  return sizeDeg < MIN_U_TURN_ANGLE_DEG ? side : 'u_turn';
}

/** Returns the public ways on from the end of `from`, other than `to`. */
export function getOtherBranches(
  graph: GraphReader,
  {accessFlag, restrictedFlag}: Profile,
  from: Edge,
  to: Edge,
): Branch[] {
  const branches = [];
  for (const edgeId of graph.getEdgeIds(from.head)) {
    if (edgeId !== from.twinId && edgeId !== to.id) {
      const edge = graph.getEdgeStart(edgeId);
      if ((edge.road.flags & (accessFlag | restrictedFlag)) === accessFlag) {
        branches.push({road: edge.road, angleDeg: getTurnAngleDeg(from, edge)});
      }
    }
  }
  return branches;
}

export function hasLabel({nameId, refId}: Road): boolean {
  return nameId !== 0 || refId !== 0;
}

/** Whether a traveller on `from` who is told nothing might follow `other` instead of `taken`. */
function isAmbiguousBranch(from: Road, taken: Branch, other: Branch): boolean {
  const extraAngleDeg = Math.abs(other.angleDeg) - Math.abs(taken.angleDeg);
  const staysOnRoad = isSameRoad(from, taken.road);
  const otherStaysOnRoad = isSameRoad(from, other.road);
  if (otherStaysOnRoad && !staysOnRoad) {
    return Math.abs(other.angleDeg) <= MAX_SLIGHT_ANGLE_DEG || extraAngleDeg < DISTINCT_ANGLE_DEG;
  }
  const isSideRoad =
    other.road.rank > Math.max(from.rank, taken.road.rank) + (staysOnRoad ? 0 : 1) ||
    (hasFlag(other.road, RoadFlag.Link) && !hasFlag(taken.road, RoadFlag.Link));
  if (isSideRoad) {
    return extraAngleDeg < -MAX_SLIGHT_ANGLE_DEG;
  }
  // Two undivided branches of one road soon rejoin, so only a clear turn between them is told.
  const isSameTwoWayRoad = otherStaysOnRoad && hasFlag(other.road, RoadFlag.TwoWayAvenue);
  const isParallel = isSameTwoWayRoad && Math.abs(taken.angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  return extraAngleDeg < (isParallel ? -DISTINCT_ANGLE_DEG : DISTINCT_ANGLE_DEG);
}

/** The side of the straightest of `others` that `taken` lies on. */
function getSide(taken: Branch, others: Branch[]): Side {
  const straightest = findMinimum(others, ({angleDeg}) => Math.abs(angleDeg))!;
  return taken.angleDeg < straightest.angleDeg ? 'left' : 'right';
}

function describeRamp(from: Road, taken: Branch, others: Branch[]): Action {
  const ramp = from.rank <= taken.road.rank ? 'off' : 'on';
  const maneuver = classifyAngle(taken.angleDeg);
  const parallels = others.filter(({angleDeg}) => classifyAngle(angleDeg) === 'straight');
  return maneuver === 'straight' && parallels.length > 0
    ? {ramp, maneuver: `slight_${getSide(taken, parallels)}`}
    : {ramp, maneuver};
}

/** Returns null where the road only bends, crosses another or merges into one. */
export function describeJunction(from: Edge, to: Edge, others: Branch[]): Action | null {
  const taken = {road: to.road, angleDeg: getTurnAngleDeg(from, to)};
  if (to.id === from.twinId || isCarriagewayUTurn(from.road, to.road, taken.angleDeg)) {
    return {maneuver: 'u_turn'};
  }
  const maneuver = classifyAngle(taken.angleDeg);
  const entersLink = hasFlag(to.road, RoadFlag.Link) && !hasFlag(from.road, RoadFlag.Link);
  if (entersLink && to.road.rank <= RoadRank.Trunk && others.length > 0) {
    return describeRamp(from.road, taken, others);
  }
  const ambiguousBranches = others.filter(other => isAmbiguousBranch(from.road, taken, other));
  if (maneuver === 'straight') {
    const fork = ambiguousBranches.length > 0 && getSide(taken, ambiguousBranches);
    return fork ? {fork, maneuver: `slight_${fork}`} : null;
  }
  const changesRoad =
    !isSameRoad(from.road, to.road) &&
    (hasLabel(to.road) || (others.length > 0 && hasLabel(from.road)));
  return changesRoad || ambiguousBranches.length > 0 ? {maneuver} : null;
}
