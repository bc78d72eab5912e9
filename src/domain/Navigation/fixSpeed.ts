import type {Fix} from '@types';
import {getDistanceM} from '@utils/geo';

const MAX_ACCURACY_M = 50;
/** Android reports a missing speed as 0. Position noise alone stays below this speed. */
const MIN_CLEAR_MOVEMENT_MPS = 5;

/** A fix that fails this check is ignored for speed, guidance and tracks. */
export function isFixAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/**
 * Returns the GPS speed or, when it is missing, distance over time since `previousFix`.
 * Returns null when neither exists. Both fixes must pass `isFixAccurate`.
 */
export function getFixSpeedMps(fix: Fix, previousFix: Fix | null): number | null {
  if (fix.speedMps !== null && fix.speedMps > 0) {
    return fix.speedMps;
  }
  if (previousFix === null || fix.timestampMs <= previousFix.timestampMs) {
    return fix.speedMps;
  }
  const distanceM = getDistanceM(previousFix, fix);
  const derivedSpeedMps = (distanceM * 1000) / (fix.timestampMs - previousFix.timestampMs);
  const hasClearlyMoved =
    derivedSpeedMps > MIN_CLEAR_MOVEMENT_MPS && distanceM > fix.accuracyM + previousFix.accuracyM;
  return fix.speedMps === null || hasClearlyMoved ? derivedSpeedMps : 0;
}
