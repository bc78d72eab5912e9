import type {LatLon} from './geo';

export const ACTIVITIES = ['walk', 'run', 'cycle', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** A measurement is null when its source, such as an imported file, does not have it. */
export interface TrackPoint extends LatLon {
  timestampMs: number | null;
  speedMps: number | null;
  accuracyM: number | null;
  /** No distance or time is counted between this point and the previous one. */
  isSegmentStart: boolean;
}

/** The summary of a finished track. Its points are stored apart, in `chunkCount` chunks. */
export interface Track {
  id: string;
  name: string;
  activity: Activity;
  /** When the track was saved or imported. */
  createdAtMs: number;
  /** Null when no point has a timestamp. */
  startedAtMs: number | null;
  endedAtMs: number | null;
  startPosition: LatLon;
  distanceM: number;
  movingTimeS: number;
  pointCount: number;
  chunkCount: number;
  /** The simplified line, as SVG path data. */
  outlinePath: string;
}
