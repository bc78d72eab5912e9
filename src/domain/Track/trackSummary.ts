import type {Track, TrackPoint} from '@types';

import {createLineDecimator} from './lineDecimator';
import {createOutlinePath} from './trackOutline';
import {addPointToTotals, EMPTY_TOTALS} from './trackTotals';

const MAX_OUTLINE_POINT_COUNT = 256;

/** The fields of a track that follow from its points alone. */
export type TrackSummary = Omit<Track, 'id' | 'name' | 'activity' | 'createdAtMs' | 'chunkCount'>;

export function createSummaryBuilder() {
  const outline = createLineDecimator(MAX_OUTLINE_POINT_COUNT);
  let totals = EMPTY_TOTALS;
  let startedAtMs: number | null = null;
  let endedAtMs: number | null = null;

  return {
    addPoint(point: TrackPoint): void {
      outline.addPoint(point);
      totals = addPointToTotals(totals, point);
      startedAtMs ??= point.timestampMs;
      endedAtMs = point.timestampMs ?? endedAtMs;
    },
    /** Requires at least one point. */
    buildSummary(): TrackSummary {
      const {distanceM, movingTimeS, pointCount} = totals;
      const segments = outline.getSegments();
      const {lat, lon} = segments[0][0];
      return {
        startedAtMs,
        endedAtMs,
        startPosition: {lat, lon},
        distanceM,
        movingTimeS,
        pointCount,
        outlinePath: createOutlinePath(segments),
      };
    },
  };
}
