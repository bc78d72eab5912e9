import type {AvoidOption, Language, LatLon, TravelMode} from '@types';

export const MAX_VIA_COUNT = 5;
/** Measured in straight lines through the stops. */
export const MAX_WALK_DISTANCE_M = 150_000;

export interface RouteRequest {
  mode: TravelMode;
  from: LatLon;
  to: LatLon;
  via?: LatLon[];
  /** Direction of travel at `from`. Leaving the other way costs a U-turn. */
  headingDeg?: number | null;
  avoid?: AvoidOption[];
  /** Language of each step's `instruction`. Defaults to English. */
  language?: Language;
}

export type RoutingErrorCode =
  | 'no_route'
  | 'same_point'
  | 'outside_coverage'
  | 'walk_too_long'
  | 'too_many_stops'
  | 'cancelled';
