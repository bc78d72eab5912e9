import {randomLcg, randomNormal} from 'd3-random';

import type {Fix, LatLon} from '@types';
import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

import {offsetEastNorth} from './positions';

const NOISE_DEVIATION_M = 3;
const NOISE_AUTOCORRELATION = 0.9;
const SPEED_NOISE_DEVIATION_MPS = 0.2;
const OVAL_STRAIGHT_M = 84.39;
const OVAL_RADIUS_M = (200 - OVAL_STRAIGHT_M) / Math.PI;

export const SIMULATION_START_MS = Date.UTC(2026, 2, 14, 12);

/** Maps the distance travelled to a position. */
export type Course = (distanceM: number) => LatLon;

interface ActivityOptions {
  speedMps: number;
  durationS: number;
  course?: Course;
  startOffsetM?: number;
  startMs?: number;
  intervalS?: number;
  hasReportedSpeed?: boolean;
  /** Adds autocorrelated GPS noise. Without it the fixes are exact. */
  noiseSeed?: number;
}

const locateOnStraightLine: Course = distanceM => offsetPosition(CAPITAL_POSITION, 0, distanceM);

/** A 400 m running track. */
export const locateOnOval: Course = distanceM => {
  const side = distanceM % 400 < 200 ? 1 : -1;
  const halfLapM = distanceM % 200;
  const angle = Math.max(0, halfLapM - OVAL_STRAIGHT_M) / OVAL_RADIUS_M;
  const straightM = Math.min(halfLapM, OVAL_STRAIGHT_M) - OVAL_STRAIGHT_M / 2;
  return offsetEastNorth(
    CAPITAL_POSITION,
    side * (straightM + OVAL_RADIUS_M * Math.sin(angle)),
    side * OVAL_RADIUS_M * Math.cos(angle),
  );
};

function addNoise(fixes: Fix[], seed: number): Fix[] {
  const drawNormal = randomNormal.source(randomLcg(seed))();
  const innovationM = NOISE_DEVIATION_M * Math.sqrt(1 - NOISE_AUTOCORRELATION ** 2);
  let eastM = NOISE_DEVIATION_M * drawNormal();
  let northM = NOISE_DEVIATION_M * drawNormal();
  return fixes.map(fix => {
    eastM = NOISE_AUTOCORRELATION * eastM + innovationM * drawNormal();
    northM = NOISE_AUTOCORRELATION * northM + innovationM * drawNormal();
    const speedErrorMps = SPEED_NOISE_DEVIATION_MPS * drawNormal();
    return {
      ...fix,
      ...offsetEastNorth(fix, eastM, northM),
      speedMps: fix.speedMps === null ? null : Math.abs(fix.speedMps + speedErrorMps),
    };
  });
}

/** Generates the fixes of travelling along a course at a constant speed. */
export function simulateActivity({
  speedMps,
  durationS,
  course = locateOnStraightLine,
  startOffsetM = 0,
  startMs = SIMULATION_START_MS,
  intervalS = 1,
  hasReportedSpeed = true,
  noiseSeed,
}: ActivityOptions): Fix[] {
  const fixes = Array.from({length: Math.ceil(durationS / intervalS) + 1}, (_, index) => ({
    ...course(startOffsetM + speedMps * Math.min(index * intervalS, durationS)),
    timestampMs: startMs + index * intervalS * 1000,
    accuracyM: 5,
    speedMps: hasReportedSpeed ? speedMps : null,
    courseDeg: null,
  }));
  return noiseSeed === undefined ? fixes : addNoise(fixes, noiseSeed);
}
