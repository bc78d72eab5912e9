import type {Fix} from '@types';
import {getBearingDeg, getDistanceM} from '@utils/geo';

import {getFixSpeedMps, isFixAccurate} from './fixSpeed';
import type {Motion} from './navigationTypes';

/** A fix older than this no longer says where the user is. */
export const FIX_TIMEOUT_MS = 10_000;

/** Over a shorter baseline, the bearing between two fixes is mostly noise. */
const MIN_COURSE_BASELINE_M = 15;
const MIN_MOVING_SPEED_MPS = 0.5;

const MIN_JUMP_M = 30;
const JUMP_SPEED_FACTOR = 1.5;
const MAX_ACCELERATION_MPS2 = 4;

export function isMoving(speedMps: number): boolean {
  return speedMps >= MIN_MOVING_SPEED_MPS;
}

/** Whether `fix` is recent and accurate enough to start a route from. */
export function isFixCurrent(fix: Fix | null, nowMs: number): fix is Fix {
  return fix !== null && isFixAccurate(fix) && nowMs - fix.timestampMs < FIX_TIMEOUT_MS;
}

/** Whether `fix` is out of order, or further from the last fix than the user can have moved. */
export function isPositionJump(motion: Motion, fix: Fix): boolean {
  const elapsedS = (fix.timestampMs - motion.fix.timestampMs) / 1000;
  const speedMps = Math.max(fix.speedMps ?? 0, motion.speedMps ?? 0, motion.displacementSpeedMps);
  const reachableM =
    JUMP_SPEED_FACTOR * speedMps * elapsedS + (MAX_ACCELERATION_MPS2 * elapsedS ** 2) / 2;
  const noiseM = Math.max(MIN_JUMP_M, fix.accuracyM + motion.fix.accuracyM);
  return elapsedS < 0 || getDistanceM(motion.fix, fix) > reachableM + noiseM;
}

export function updateMotion(previous: Motion | null, fix: Fix): Motion {
  const previousFix = previous?.fix ?? null;
  const speedMps = getFixSpeedMps(fix, previousFix);
  const displacementSpeedMps = getFixSpeedMps({...fix, speedMps: null}, previousFix) ?? 0;
  const motion = {fix, speedMps, displacementSpeedMps, courseDeg: null, courseOrigin: fix};

  // At rest, the course that a receiver reports is arbitrary.
  if (fix.courseDeg !== null && isMoving(speedMps ?? 0)) {
    return {...motion, courseDeg: fix.courseDeg};
  }
  if (previous === null) {
    return motion;
  }
  if (getDistanceM(previous.courseOrigin, fix) >= MIN_COURSE_BASELINE_M) {
    return {...motion, courseDeg: getBearingDeg(previous.courseOrigin, fix)};
  }
  return {...motion, courseDeg: previous.courseDeg, courseOrigin: previous.courseOrigin};
}
