/** From most to least important. */
export enum RoadRank {
  Motorway,
  Trunk,
  Primary,
  Secondary,
  Tertiary,
  Street,
  Minor,
}

export enum RoadFlag {
  Car = 1 << 0,
  Walk = 1 << 1,
  /** The edge leads from a public road into private or destination-only roads. */
  CarRestricted = 1 << 2,
  WalkRestricted = 1 << 3,
  /** The edge is in the mode's main network: its largest strongly connected component. */
  CarConnected = 1 << 4,
  WalkConnected = 1 << 5,
  /** A car can reach the edge from the main network, whether or not it can return. */
  CarReachable = 1 << 6,
  Toll = 1 << 7,
  Ferry = 1 << 8,
  Paved = 1 << 9,
  Unpaved = 1 << 10,
  /** A rural road below trunk whose surface is not mapped. */
  UnmappedSurface = 1 << 11,
  Link = 1 << 12,
  Roundabout = 1 << 13,
  TwoWayAvenue = 1 << 14,
}

export enum NodeKind {
  Plain,
  TollBooth,
  Border,
  Gate,
  PrivateGate,
  CarBarrier,
  Barrier,
  Ford,
}

/** The attributes of an edge in its direction of travel. A text ID or a limit is 0 if unmapped. */
export interface Road {
  flags: number;
  rank: RoadRank;
  /** Deciseconds per kilometre by car. A ferry's pace includes the wait and applies to walkers. */
  pace: number;
  limitKmh: number;
  nameId: number;
  refId: number;
  destinationId: number;
  /** The text is the value of `turn:lanes`. */
  lanesId: number;
}

/** Joins the route numbers of a road that carries several, and the destinations of a sign. */
export const LIST_SEPARATOR = ' / ';

export function hasFlag(road: Road, flag: number): boolean {
  return (road.flags & flag) !== 0;
}

/** Compares names when both roads have one, and otherwise route numbers. */
export function isSameRoad(first: Road, second: Road): boolean {
  return first.nameId !== 0 && second.nameId !== 0
    ? first.nameId === second.nameId
    : first.refId !== 0 && first.refId === second.refId;
}
