import type {LatLon} from './geo';

export type TravelMode = 'car' | 'walk';

export const AVOID_OPTIONS = ['toll', 'unpaved', 'ferry'] as const;
export type AvoidOption = (typeof AVOID_OPTIONS)[number];

export type Maneuver =
  | 'straight'
  | 'left'
  | 'right'
  | 'slight_left'
  | 'slight_right'
  | 'u_turn'
  | 'roundabout'
  | 'arrive';

export type Side = 'left' | 'right';

export type LaneDirection = Exclude<Maneuver, 'roundabout' | 'arrive'>;

export interface Lane {
  directions: LaneDirection[];
  /** Whether the lane leads into the step's manoeuvre. */
  isActive: boolean;
}

/** A road's name ("Avenida Corrientes") and route number ("RN 3"). Either may be unmapped. */
export interface RoadLabel {
  streetName?: string;
  routeRef?: string;
}

/** A manoeuvre and the road that follows it. The first step departs and the last one arrives. */
export interface Step extends RoadLabel {
  index: number;
  /** One sentence in the language of the request. */
  instruction: string;
  maneuver: Maneuver;
  /** Distance from this manoeuvre to the next one. */
  distanceM: number;
  /** Time from this manoeuvre to the next one. */
  durationS: number;
  at: LatLon;
  /** Index of `at` in the route's polyline. */
  polylineIndex: number;
  /** Set on the first step of each leg. */
  departBearingDeg?: number;
  /** `on` joins a motorway or trunk road by a ramp; `off` leaves one. */
  ramp?: 'on' | 'off';
  /** The branch to keep to where the road splits. */
  fork?: Side;
  /** The exit of a roundabout, counted from 1. Absent when the leg ends inside the roundabout. */
  exitNumber?: number;
  /** What the signs of a ramp or fork point to. */
  toward?: string;
  /** The manoeuvre is needed to remain on the same road. */
  staysOnRoad?: true;
  ferry?: true;
  border?: true;
  /** The step has a toll road or a toll booth. */
  toll?: true;
  /** On an `arrive` step that is not the last: the index of the stop in the route's `via`. */
  viaIndex?: number;
  /** On an `arrive` step whose pin is beside the road. */
  arrivalSide?: Side;
  /** Lanes before the manoeuvre, from left to right. */
  lanes?: Lane[];
}

/** The stretch between a pin and the point of the road where a leg starts or ends. */
export interface RouteGap {
  pin: LatLon;
  road: LatLon;
  distanceM: number;
}

/** The part of a route between two consecutive stops. Index ranges are inclusive. */
export interface RouteLeg {
  distanceM: number;
  durationS: number;
  firstStepIndex: number;
  lastStepIndex: number;
}

/** Applies from `polylineIndex` until the next entry. */
export interface SpeedLimit {
  polylineIndex: number;
  /** Null where no limit is mapped. */
  limitKmh: number | null;
}

/** A toll, ferry or border crossing, with its road. */
export interface RouteFeature extends RoadLabel {
  at: LatLon;
  /** Distance from the start of the route. */
  offsetM: number;
  /** Zero for a point, such as a border or a lone toll booth. */
  distanceM: number;
}

export interface RouteFacts {
  /** Every road is mapped as paved. Only then is the route known to have no gravel. */
  isFullyPaved: boolean;
  unpavedM: number;
  /** Rural roads below trunk whose surface is not mapped. */
  unmappedSurfaceM: number;
  tolls: RouteFeature[];
  ferries: RouteFeature[];
  borders: RouteFeature[];
  /** The longest stretch with no mapped fuel station. Null when it is 150 km or less. */
  fuelGap: {offsetM: number; distanceM: number} | null;
}

export interface Route {
  id: string;
  mode: TravelMode;
  from: LatLon;
  to: LatLon;
  via: LatLon[];
  avoid: AvoidOption[];
  /** Length of `polyline`, which excludes the gaps. */
  distanceM: number;
  durationS: number;
  /** At least two points. */
  polyline: LatLon[];
  steps: Step[];
  legs: RouteLeg[];
  /** One for each pin, in the order `from`, `via`, `to`. */
  gaps: RouteGap[];
  speedLimits: SpeedLimit[];
  facts: RouteFacts;
  /** ISO 8601. */
  createdAt: string;
}
