import type {Fix, LatLon, Place, RoadLabel, Route, Side, Step} from '@types';

import type {RouteRequest} from '../Routing/routingTypes';

/** A route with the tables that keep the work per fix independent of its length. */
export interface IndexedRoute {
  route: Route;
  /** Distance from the start to each polyline point. */
  pointOffsetsM: Float64Array;
  /** Distance from the start to each step's manoeuvre. */
  stepOffsetsM: number[];
  /** Distance from the start to each speed limit, followed by `lengthM`. */
  speedLimitOffsetsM: number[];
  /** Time from each step's manoeuvre to the destination. */
  remainingDurationsS: number[];
  lengthM: number;
}

/** What the accepted fixes say about the user's movement, regardless of the route. */
export interface Motion {
  fix: Fix;
  speedMps: number | null;
  /** Distance over time since the previous fix, whatever speed the receiver reported. */
  displacementSpeedMps: number;
  courseDeg: number | null;
  /** Where `courseDeg` was last updated. */
  courseOrigin: LatLon;
}

export type NavState = 'guiding' | 'rerouting' | 'arrived' | 'ended';

export interface NavSession {
  indexedRoute: IndexedRoute;
  state: NavState;
  /** Index of the step being travelled. */
  currentStep: number;
  legIndex: number;
  /** Progress along the route. It never decreases. */
  offsetM: number;
  /** Whether the last accepted fix matched the line. */
  isOnRoute: boolean;
  offRouteSinceMs: number | null;
  /** Set between a failed reroute and its retry. */
  rerouteRetryAtMs: number | null;
  rerouteFailureCount: number;
  /** The intermediate stops that are neither reached nor skipped. */
  remainingVia: LatLon[];
  /** Smallest trigger distance announced for the next manoeuvre: 0 at the turn, Infinity at first. */
  announcedTriggerM: number;
  /** Whether "Continue on ..." was announced for the current step. */
  hasAnnouncedRoad: boolean;
  motion: Motion | null;
  /** The previous fix, if it was ignored as a jump. */
  ignoredJump: Fix | null;
  /** Distance covered since guidance started, across reroutes. */
  travelledM: number;
  /** Time between the first and the last fix, across reroutes. */
  elapsedS: number;
}

export interface ManeuverAnnouncement {
  type: 'maneuver';
  step: Step;
  /** Null at the manoeuvre itself. */
  distanceM: number | null;
  /** The manoeuvres that follow too closely for announcements in advance. */
  chainedSteps: Step[];
}

export interface ContinueAnnouncement {
  type: 'continue';
  road: RoadLabel;
  /** Null unless the road is long. */
  distanceM: number | null;
}

export type ArrivalAnnouncement =
  | {type: 'stop_reached' | 'arrived'; side: Side | undefined}
  | {type: 'road_ends'; distanceM: number; bearingDeg: number};

export type Announcement =
  | ManeuverAnnouncement
  | ContinueAnnouncement
  | ArrivalAnnouncement
  | {type: 'rerouted' | 'off_route'};

export type NavEffect =
  /** The announcements form one utterance. */
  {type: 'announce'; announcements: Announcement[]} | {type: 'reroute'; request: RouteRequest};

export interface NavUpdate {
  session: NavSession;
  effects: NavEffect[];
}

/** The places behind a route's `via` and `to`. */
export interface Itinerary {
  stops: Place[];
  destination: Place;
}
