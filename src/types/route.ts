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

export interface Step {
  index: number;
  instruction: string;
  maneuver: Maneuver;
  /** Distance from this manoeuvre to the next one. */
  distanceM: number;
  at: LatLon;
}

export interface Route {
  id: string;
  mode: TravelMode;
  from: LatLon;
  to: LatLon;
  distanceM: number;
  durationS: number;
  polyline: LatLon[];
  steps: Step[];
  /** ISO 8601. */
  createdAt: string;
}
