import type {TrackPoint} from '@types';
import {getDistanceM} from '@utils/geo';

export const MIN_MOVING_SPEED_MPS = 0.5;
const MAX_SLOW_GAP_S = 10;

export interface TrackTotals {
  pointCount: number;
  distanceM: number;
  movingTimeS: number;
  lastPoint: TrackPoint | null;
}

export const EMPTY_TOTALS: TrackTotals = {
  pointCount: 0,
  distanceM: 0,
  movingTimeS: 0,
  lastPoint: null,
};

/** A gap that is slower than 0.5 m/s and longer than 10 s is not moving time. */
export function isRestGap(distanceM: number, durationS: number): boolean {
  return durationS > MAX_SLOW_GAP_S && distanceM / durationS < MIN_MOVING_SPEED_MPS;
}

function getGapDurationS(from: TrackPoint, to: TrackPoint): number {
  return from.timestampMs === null || to.timestampMs === null
    ? 0
    : Math.max(0, to.timestampMs - from.timestampMs) / 1000;
}

export function addPointToTotals(totals: TrackTotals, point: TrackPoint): TrackTotals {
  const previous = point.isSegmentStart ? null : totals.lastPoint;
  const distanceM = previous ? getDistanceM(previous, point) : 0;
  const durationS = previous ? getGapDurationS(previous, point) : 0;
  return {
    pointCount: totals.pointCount + 1,
    distanceM: totals.distanceM + distanceM,
    movingTimeS: totals.movingTimeS + (isRestGap(distanceM, durationS) ? 0 : durationS),
    lastPoint: point,
  };
}

/** Returns null without moving time, as in a track that has no timestamps. */
export function getAverageSpeedMps({
  distanceM,
  movingTimeS,
}: Pick<TrackTotals, 'distanceM' | 'movingTimeS'>): number | null {
  return movingTimeS > 0 ? distanceM / movingTimeS : null;
}
