import type {Fix, TrackPoint} from '@types';
import {getDistanceM, interpolatePosition} from '@utils/geo';
import {clampNumber} from '@utils/number';

import {getFixSpeedMps} from '../Navigation/fixSpeed';
import {roundPoint} from './pointChunk';
import {isRestGap, MIN_MOVING_SPEED_MPS} from './trackTotals';

/** GPS drift at rest rarely exceeds this distance, so covering it is real movement. */
const MIN_POINT_SPACING_M = 18;
const POINT_SPACING_PER_ACCURACY = 1.25;
/** From this speed on, smoothing loses more distance at corners than noise adds. */
const UNSMOOTHED_SPEED_MPS = 7;
/** A position that lengthens the line between two points by this much is a corner, not noise. */
const MIN_CORNER_DETOUR_M = 2.5;
const MAX_CORNER_CANDIDATES = 30;
/** Drift can look like movement for a few seconds. */
const MIN_FINAL_MOVEMENT_S = 4;

/** Smooths the fixes of one segment and selects those that become points. */
export interface SegmentSampler {
  lastFix: Fix;
  smoothedFix: Fix;
  /** The last recorded position or, while `hasMoved` is false, the segment's first fix. */
  anchor: Fix;
  hasMoved: boolean;
  /** The latest smoothed fixes since `anchor`. */
  cornerCandidates: Fix[];
  /** The first and last smoothed fixes since `anchor` that were below the moving speed. */
  slowInterval: {start: Fix; end: Fix} | null;
}

export function getIntervalS(from: Fix, to: Fix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

function extendSlowInterval(interval: SegmentSampler['slowInterval'], fix: Fix) {
  const isSlow = (fix.speedMps ?? 0) < MIN_MOVING_SPEED_MPS;
  return isSlow ? {start: interval?.start ?? fix, end: fix} : interval;
}

export function startSegment(fix: Fix): SegmentSampler {
  return {
    lastFix: fix,
    smoothedFix: fix,
    anchor: fix,
    hasMoved: false,
    cornerCandidates: [],
    slowInterval: extendSlowInterval(null, fix),
  };
}

/**
 * An exponential filter whose gain grows with the displacement: jitter is damped, fast or sparse
 * fixes pass unchanged, and the lag never exceeds a quarter of `spacingM`.
 */
function smoothFix(previous: Fix, fix: Fix, spacingM: number): Fix {
  const minimumGain = ((previous.speedMps ?? 0) / UNSMOOTHED_SPEED_MPS) ** 2;
  const gain = clampNumber(getDistanceM(previous, fix) / spacingM, minimumGain, 1);
  const smoothed = {...fix, ...interpolatePosition(previous, fix, gain)};
  return {...smoothed, speedMps: getFixSpeedMps(smoothed, previous)};
}

/** Returns the arrival and departure of a rest, at one position, or nothing if there was none. */
function findRest({slowInterval}: SegmentSampler): Fix[] {
  if (slowInterval === null) {
    return [];
  }
  const {start, end} = slowInterval;
  return isRestGap(getDistanceM(start, end), getIntervalS(start, end))
    ? [start, {...start, timestampMs: end.timestampMs}]
    : [];
}

/** Returns the corner that a straight line from the anchor to `end` would cut, if any. */
function findCorner({anchor, cornerCandidates}: SegmentSampler, end: Fix): Fix[] {
  const lengthsM = cornerCandidates.map(fix => getDistanceM(anchor, fix) + getDistanceM(fix, end));
  const longestM = Math.max(...lengthsM);
  return longestM - getDistanceM(anchor, end) >= MIN_CORNER_DETOUR_M
    ? [cornerCandidates[lengthsM.indexOf(longestM)]]
    : [];
}

function convertToPoint(fix: Fix, isSegmentStart: boolean): TrackPoint {
  return roundPoint({...fix, isSegmentStart});
}

/** Returns the points after the anchor, up to and including `end`. */
function selectPoints(sampler: SegmentSampler, end: Fix): TrackPoint[] {
  const rest = findRest(sampler);
  const intermediateFixes = (rest.length > 0 ? rest : findCorner(sampler, end)).filter(
    ({timestampMs}) => timestampMs > sampler.anchor.timestampMs && timestampMs < end.timestampMs,
  );
  return [...intermediateFixes, end].map(fix => convertToPoint(fix, false));
}

export function sampleFix(
  previous: SegmentSampler,
  fix: Fix,
): {sampler: SegmentSampler; points: TrackPoint[]} {
  const spacingM = Math.max(MIN_POINT_SPACING_M, fix.accuracyM * POINT_SPACING_PER_ACCURACY);
  const smoothedFix = smoothFix(previous.smoothedFix, fix, spacingM);

  if (getDistanceM(previous.anchor, smoothedFix) < spacingM) {
    const cornerCandidates = [...previous.cornerCandidates, smoothedFix].slice(
      -MAX_CORNER_CANDIDATES,
    );
    const slowInterval = extendSlowInterval(previous.slowInterval, smoothedFix);
    return {
      sampler: {...previous, lastFix: fix, smoothedFix, cornerCandidates, slowInterval},
      points: [],
    };
  }
  const points = selectPoints(previous, smoothedFix);
  return {
    sampler: {...startSegment(smoothedFix), lastFix: fix, hasMoved: true},
    points: previous.hasMoved ? points : [convertToPoint(previous.anchor, true), ...points],
  };
}

/** Returns the points that cover the movement since the last recorded one. */
export function endSegment(sampler: SegmentSampler): TrackPoint[] {
  const departure = findRest(sampler).at(-1);
  const isResting = departure && getIntervalS(departure, sampler.lastFix) < MIN_FINAL_MOVEMENT_S;
  // The smoothed position lags, so a segment that ends in motion ends at the unsmoothed fix.
  const end = isResting ? departure : sampler.lastFix;
  return sampler.hasMoved && end.timestampMs > sampler.anchor.timestampMs
    ? selectPoints(sampler, end)
    : [];
}
