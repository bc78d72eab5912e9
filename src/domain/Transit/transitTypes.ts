import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Station, TransitLine, TransitNetwork} from '@types';

export interface CityTransit {
  network: TransitNetwork;
  index: TransitIndex;
  /** ISO 8601: the time of the download, or the data date of the pack that seeded the cache. */
  fetchedAt: string;
}

/** One ride on one train. */
export interface TripSegment {
  line: TransitLine;
  /** The termini of the trains that make this ride. */
  headsigns: string[];
  from: Station;
  intermediateStations: Station[];
  to: Station;
  stopCount: number;
  durationMinutes: number;
}

export interface TransitTrip {
  /** The first and last rides may use another station of the origin's or destination's interchange. */
  segments: TripSegment[];
  transferCount: number;
  stopCount: number;
  durationMinutes: number;
}

export type TripFailure = 'same_station' | 'same_interchange' | 'no_connection';

export type TripPlan = {status: 'found'; trip: TransitTrip} | {status: TripFailure};
