import type {Fix, TrackPoint} from '@types';
import {getDistanceM} from '@utils/geo';

import {isFixAccurate} from '../Navigation/fixSpeed';
import {
  endSegment,
  getIntervalS,
  sampleFix,
  type SegmentSampler,
  startSegment,
} from './segmentSampler';

const JUMP_MARGIN_M = 15;
const JUMP_MARGIN_MPS = 5;
const TIME_JUMP_S = 10;
/** A fix this much older than the last one is not late: the clock was set back. */
const CLOCK_RESET_S = 600;
/** Nothing on land is faster, so such a displacement is never counted as distance. */
const MAX_TRAVEL_SPEED_MPS = 100;

/** Rejects bad fixes and passes the others to the sampler of the current segment. */
export interface FixFilter {
  sampler: SegmentSampler | null;
  /** A jump in position or time, held back until the next fix confirms or contradicts it. */
  unconfirmedFix: Fix | null;
}

interface FilterResult {
  filter: FixFilter;
  points: TrackPoint[];
}

export const EMPTY_FILTER: FixFilter = {sampler: null, unconfirmedFix: null};

function isOutOfOrder(lastFix: Fix, fix: Fix): boolean {
  const intervalS = getIntervalS(lastFix, fix);
  return intervalS <= 0 && intervalS >= -CLOCK_RESET_S;
}

function isPositionJump({lastFix, smoothedFix}: SegmentSampler, fix: Fix): boolean {
  const plausibleSpeedMps = 2 * (smoothedFix.speedMps ?? 0) + JUMP_MARGIN_MPS;
  return (
    getDistanceM(lastFix, fix) > plausibleSpeedMps * getIntervalS(lastFix, fix) + JUMP_MARGIN_M
  );
}

function isReachable(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) < MAX_TRAVEL_SPEED_MPS * getIntervalS(from, to);
}

function isJumpConfirmed(sampler: SegmentSampler, jump: Fix, nextFix: Fix): boolean {
  if (!isPositionJump(sampler, jump)) {
    return nextFix.timestampMs > jump.timestampMs;
  }
  const {lastFix} = sampler;
  const isNearerToJump = getDistanceM(jump, nextFix) <= getDistanceM(lastFix, nextFix);
  return isReachable(jump, nextFix) && (isNearerToJump || !isReachable(lastFix, nextFix));
}

function acceptJump(sampler: SegmentSampler, jump: Fix) {
  return isReachable(sampler.lastFix, jump)
    ? sampleFix(sampler, jump)
    : {sampler: startSegment(jump), points: endSegment(sampler)};
}

export function filterFix(filter: FixFilter, fix: Fix): FilterResult {
  const {sampler, unconfirmedFix} = filter;
  if (!isFixAccurate(fix) || fix.timestampMs === unconfirmedFix?.timestampMs) {
    return {filter, points: []};
  }
  if (sampler === null) {
    return {filter: {sampler: startSegment(fix), unconfirmedFix: null}, points: []};
  }
  if (isOutOfOrder(sampler.lastFix, fix)) {
    return {filter, points: []};
  }
  if (unconfirmedFix && isJumpConfirmed(sampler, unconfirmedFix, fix)) {
    const accepted = acceptJump(sampler, unconfirmedFix);
    const next = filterFix({sampler: accepted.sampler, unconfirmedFix: null}, fix);
    return {filter: next.filter, points: [...accepted.points, ...next.points]};
  }
  if (isPositionJump(sampler, fix) || getIntervalS(sampler.lastFix, fix) > TIME_JUMP_S) {
    return {filter: {sampler, unconfirmedFix: fix}, points: []};
  }
  const sampled = sampleFix(sampler, fix);
  return {filter: {sampler: sampled.sampler, unconfirmedFix: null}, points: sampled.points};
}

/** Returns the points that are still pending when no further fix will arrive. */
export function flushFilter({sampler, unconfirmedFix}: FixFilter): TrackPoint[] {
  if (sampler === null) {
    return [];
  }
  const last = unconfirmedFix ? acceptJump(sampler, unconfirmedFix) : {sampler, points: []};
  return [...last.points, ...endSegment(last.sampler)];
}
