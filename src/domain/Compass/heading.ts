import geomagnetism from 'geomagnetism';

import type {Fix, LatLon} from '@types';
import {getAngleDifferenceDeg, normalizeDegrees} from '@utils/geo';
import {clampNumber} from '@utils/number';

// The World Magnetic Model 2025 throws outside these dates. Declination in Argentina drifts about
// 0.2° a year, so the value at the nearest valid date stays within the sensor's own error.
const MODEL_START_MS = Date.UTC(2025, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 10, 1);

/** A change this large is a turn of the phone, not noise, and is followed at once. */
const TURN_THRESHOLD_DEG = 25;
const MIN_READING_WEIGHT = 0.15;
const MIN_COURSE_SPEED_MPS = 0.7;

/** The angle from true north to magnetic north; positive is east. */
export function getDeclinationDeg({lat, lon}: LatLon, timestampMs: number): number {
  const date = new Date(clampNumber(timestampMs, MODEL_START_MS, MODEL_END_MS));
  return geomagnetism.model(date).point([lat, lon]).decl;
}

/** A low-pass filter whose weight grows with the change, so it damps jitter without lagging. */
export function smoothHeadingDeg(previousDeg: number, readingDeg: number): number {
  const changeDeg = getAngleDifferenceDeg(previousDeg, readingDeg);
  const weight = clampNumber(Math.abs(changeDeg) / TURN_THRESHOLD_DEG, MIN_READING_WEIGHT, 1);
  return normalizeDegrees(previousDeg + changeDeg * weight);
}

/** Returns null at rest, where the GPS course is noise. */
export function getMovingCourseDeg(fix: Fix | null): number | null {
  return fix && (fix.speedMps ?? 0) >= MIN_COURSE_SPEED_MPS ? fix.courseDeg : null;
}
