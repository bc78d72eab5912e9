import {isSameRoad, NodeKind, type Road, RoadFlag, RoadRank} from '@infra/routing/road';
import {CAR_PROFILE_COUNT} from '@infra/routing/routingFormat';
import {AVOID_OPTIONS, type AvoidOption, type TravelMode} from '@types';

// A delay is time that the trip takes. A penalty only steers the search. A cost is their sum.
// All three are whole deciseconds, so that the builder and the app compute identical costs.
export const SECOND = 10;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DECIMETERS_PER_KILOMETER = 10_000;

export const MAX_CAR_SPEED_KMH = 112;
const WALK_SPEED_KMH = 5;

const TOLL_ROAD_FACTOR = 8;
const TOLL_BOOTH_PENALTY = 2 * HOUR;
const UNPAVED_FACTOR = 10;
const UNMAPPED_ROUTE_FACTOR = 2;
/** A rural road below secondary is nearly always dirt. */
const UNMAPPED_MINOR_ROAD_FACTOR = 9;
const FORD_PENALTY = 10 * MINUTE;
const FERRY_FACTOR = 20;

const MIN_TURN_ANGLE_DEG = 60;
const MIN_U_TURN_ANGLE_DEG = 155;
const MIN_CARRIAGEWAY_U_TURN_ANGLE_DEG = 120;
const RIGHT_TURN_DELAY = 4 * SECOND;
const LEFT_TURN_DELAY = 6 * SECOND;
const AVENUE_LEFT_TURN_DELAY = 20 * SECOND;
/** Longer than driving around a block, because a U-turn is illegal in towns. */
export const U_TURN_DELAY = 90 * SECOND;
const AVENUE_U_TURN_PENALTY = 4 * MINUTE;
/** Of the many equally long walks across a street grid, this selects one with few turns. */
const WALK_TURN_PENALTY = 6 * SECOND;

/** Every set of avoid options. Bit `n` of the index stands for `AVOID_OPTIONS[n]`. */
export const AVOID_COMBINATIONS = Array.from({length: CAR_PROFILE_COUNT}, (_, index) =>
  AVOID_OPTIONS.filter((_option, bit) => index & (1 << bit)),
);

export interface Profile {
  mode: TravelMode;
  /** Index in `AVOID_COMBINATIONS`. */
  index: number;
  accessFlag: RoadFlag;
  restrictedFlag: RoadFlag;
  connectedFlag: RoadFlag;
  reachableFlag: RoadFlag;
  /** No road costs less than this for a kilometre. */
  minPace: number;
  nodeDelays: Record<NodeKind, number>;
  /** Infinity where the mode cannot pass. */
  nodeCosts: Record<NodeKind, number>;
  /** For going back along the same edge. Infinity where that is never useful. */
  getUTurnCost(road: Road): number;
  /** At a junction of three or more roads. `angleDeg` is positive to the right. */
  getTurnCost(from: Road, to: Road, angleDeg: number): number;
  getTravelDelay(road: Road, lengthDm: number): number;
  getTravelCost(road: Road, lengthDm: number): number;
}

export function convertSpeedToPace(speedKmh: number): number {
  return Math.round(HOUR / speedKmh);
}

function getAvoidFactor(avoidedFlags: number, rank: RoadRank): number {
  const unmappedFactor =
    rank <= RoadRank.Secondary ? UNMAPPED_ROUTE_FACTOR : UNMAPPED_MINOR_ROAD_FACTOR;
  return (
    1 +
    (avoidedFlags & RoadFlag.Toll ? TOLL_ROAD_FACTOR - 1 : 0) +
    (avoidedFlags & RoadFlag.Unpaved ? UNPAVED_FACTOR - 1 : 0) +
    (avoidedFlags & RoadFlag.UnmappedSurface ? unmappedFactor - 1 : 0) +
    (avoidedFlags & RoadFlag.Ferry ? FERRY_FACTOR - 1 : 0)
  );
}

/** Whether a turn leads from one carriageway of a divided road back onto the other. */
export function isCarriagewayUTurn(from: Road, to: Road, angleDeg: number): boolean {
  return (
    Math.abs(angleDeg) >= MIN_CARRIAGEWAY_U_TURN_ANGLE_DEG &&
    from.rank <= RoadRank.Tertiary &&
    !((from.flags | to.flags) & (RoadFlag.TwoWayAvenue | RoadFlag.Roundabout)) &&
    isSameRoad(from, to)
  );
}

function getCarTurnDelay(from: Road, to: Road, angleDeg: number): number {
  if (angleDeg < MIN_TURN_ANGLE_DEG && angleDeg > -MIN_TURN_ANGLE_DEG) {
    return 0;
  }
  if (Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG || isCarriagewayUTurn(from, to, angleDeg)) {
    return U_TURN_DELAY;
  }
  if ((from.flags | to.flags) & RoadFlag.Roundabout || isSameRoad(from, to)) {
    return 0;
  }
  if (angleDeg > 0) {
    return RIGHT_TURN_DELAY;
  }
  return from.flags & RoadFlag.TwoWayAvenue ? AVENUE_LEFT_TURN_DELAY : LEFT_TURN_DELAY;
}

function createCarProfile(avoid: readonly AvoidOption[]): Profile {
  const avoidedFlags =
    (avoid.includes('toll') ? RoadFlag.Toll : 0) |
    (avoid.includes('unpaved') ? RoadFlag.Unpaved | RoadFlag.UnmappedSurface : 0) |
    (avoid.includes('ferry') ? RoadFlag.Ferry : 0);
  const restrictedPenalty = 24 * HOUR;
  const nodeDelays = {
    [NodeKind.Plain]: 0,
    [NodeKind.TollBooth]: 30 * SECOND,
    [NodeKind.Border]: 30 * MINUTE,
    [NodeKind.Gate]: 30 * SECOND,
    [NodeKind.PrivateGate]: 30 * SECOND,
    [NodeKind.Ford]: 30 * SECOND,
    [NodeKind.CarBarrier]: Infinity,
    [NodeKind.Barrier]: Infinity,
  };
  const nodeCosts = {...nodeDelays};
  nodeCosts[NodeKind.TollBooth] += avoid.includes('toll') ? TOLL_BOOTH_PENALTY : 0;
  nodeCosts[NodeKind.PrivateGate] += restrictedPenalty;
  nodeCosts[NodeKind.Ford] += FORD_PENALTY;

  return {
    mode: 'car',
    index: avoid.reduce((bits, option) => bits | (1 << AVOID_OPTIONS.indexOf(option)), 0),
    accessFlag: RoadFlag.Car,
    restrictedFlag: RoadFlag.CarRestricted,
    connectedFlag: RoadFlag.CarConnected,
    reachableFlag: RoadFlag.CarReachable,
    minPace: convertSpeedToPace(MAX_CAR_SPEED_KMH),
    nodeDelays,
    nodeCosts,
    getUTurnCost: ({flags}) =>
      U_TURN_DELAY + (flags & RoadFlag.TwoWayAvenue ? AVENUE_U_TURN_PENALTY : 0),
    getTurnCost: getCarTurnDelay,
    getTravelDelay: (road, lengthDm) => (lengthDm * road.pace) / DECIMETERS_PER_KILOMETER,
    getTravelCost({flags, pace, rank}, lengthDm) {
      const factor = flags & avoidedFlags ? getAvoidFactor(flags & avoidedFlags, rank) : 1;
      const penalty = flags & RoadFlag.CarRestricted ? restrictedPenalty : 0;
      return Math.ceil((lengthDm * pace * factor) / DECIMETERS_PER_KILOMETER) + penalty;
    },
  };
}

function createWalkProfile(avoid: readonly AvoidOption[]): Profile {
  const walkPace = convertSpeedToPace(WALK_SPEED_KMH);
  const ferryFactor = avoid.includes('ferry') ? FERRY_FACTOR : 1;
  const restrictedPenalty = 15 * MINUTE;
  const nodeDelays = {
    [NodeKind.Plain]: 0,
    [NodeKind.TollBooth]: 0,
    [NodeKind.Border]: 15 * MINUTE,
    [NodeKind.Gate]: 0,
    [NodeKind.PrivateGate]: 0,
    [NodeKind.Ford]: 0,
    [NodeKind.CarBarrier]: 0,
    [NodeKind.Barrier]: Infinity,
  };

  return {
    mode: 'walk',
    index: 0,
    accessFlag: RoadFlag.Walk,
    restrictedFlag: RoadFlag.WalkRestricted,
    connectedFlag: RoadFlag.WalkConnected,
    reachableFlag: RoadFlag.WalkConnected,
    minPace: walkPace,
    nodeDelays,
    nodeCosts: {...nodeDelays, [NodeKind.PrivateGate]: restrictedPenalty},
    getUTurnCost: () => Infinity,
    getTurnCost: (_from, _to, angleDeg) =>
      angleDeg < MIN_TURN_ANGLE_DEG && angleDeg > -MIN_TURN_ANGLE_DEG ? 0 : WALK_TURN_PENALTY,
    getTravelDelay: ({flags, pace}, lengthDm) =>
      (lengthDm * (flags & RoadFlag.Ferry ? pace : walkPace)) / DECIMETERS_PER_KILOMETER,
    getTravelCost({flags, pace}, lengthDm) {
      // A ferry costs at least as much as walking its length, which keeps `minPace` true.
      const costPace = flags & RoadFlag.Ferry ? Math.max(pace, walkPace) * ferryFactor : walkPace;
      const penalty = flags & RoadFlag.WalkRestricted ? restrictedPenalty : 0;
      return Math.ceil((lengthDm * costPace) / DECIMETERS_PER_KILOMETER) + penalty;
    },
  };
}

export function createProfile(mode: TravelMode, avoid: readonly AvoidOption[] = []): Profile {
  return mode === 'car' ? createCarProfile(avoid) : createWalkProfile(avoid);
}
