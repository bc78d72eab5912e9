import {MAX_CAR_SPEED_KMH} from '@domain/Routing/profile';
import {RoadFlag} from '@infra/routing/road';

import type {RoadClass} from '../classification/roads';

/** Speeds that traffic really keeps, with its stops at lights and corners. */
const SPEEDS_KMH: Partial<Record<RoadClass, {urban: number; rural: number}>> = {
  motorway: {urban: 90, rural: MAX_CAR_SPEED_KMH},
  trunk: {urban: 50, rural: 92},
  primary: {urban: 36, rural: 85},
  secondary: {urban: 32, rural: 75},
  tertiary: {urban: 28, rural: 60},
  unclassified: {urban: 24, rural: 48},
  residential: {urban: 22, rural: 22},
  service: {urban: 12, rural: 18},
  track: {urban: 15, rural: 25},
};
const WALKWAY_SPEED_KMH = 10;
const SEMI_MOTORWAY_SPEED_KMH = 102;
const MAX_LINK_SPEED_KMH = 45;
const MAX_ROUNDABOUT_SPEED_KMH = 30;
const MAX_ROUGH_SPEED_KMH = 12;
/** A road with a higher limit than any avenue flows freely, also through a town. */
const MIN_FREE_FLOW_LIMIT_KMH = 80;
const LIMIT_FACTOR = 0.9;
const UNPAVED_FACTOR = 0.6;
const UNMAPPED_SURFACE_FACTOR = 0.75;

const FERRY_SPEED_KMH = 12;
const FERRY_WAIT_H = 1 / 3;

const MIN_LIMIT_KMH = 5;
const MAX_LIMIT_KMH = 130;
const IMPLICIT_LIMITS_KMH = new Map([
  ['AR:urban', 40],
  ['AR:urban:primary', 60],
  ['AR:urban:secondary', 60],
  ['AR:rural', 110],
  ['AR:trunk', 120],
  ['AR:motorway', 130],
]);

interface SpeedFactors {
  roadClass: RoadClass;
  flags: number;
  limitKmh: number;
  isUrban: boolean;
  isOneway: boolean;
  isRough: boolean;
}

/** Returns 0 for a `maxspeed` that is missing or implausible. */
export function parseLimitKmh(maxspeed = ''): number {
  const limitKmh = IMPLICIT_LIMITS_KMH.get(maxspeed) ?? parseInt(maxspeed, 10);
  return limitKmh >= MIN_LIMIT_KMH && limitKmh <= MAX_LIMIT_KMH ? limitKmh : 0;
}

function getClassSpeedKmh({roadClass, limitKmh, isUrban, isOneway}: SpeedFactors): number {
  const speedsKmh = SPEEDS_KMH[roadClass];
  if (!speedsKmh) {
    return WALKWAY_SPEED_KMH;
  }
  if (isUrban && limitKmh < MIN_FREE_FLOW_LIMIT_KMH) {
    return speedsKmh.urban;
  }
  return roadClass === 'trunk' && isOneway ? SEMI_MOTORWAY_SPEED_KMH : speedsKmh.rural;
}

export function getCarSpeedKmh(factors: SpeedFactors): number {
  const {flags, limitKmh, isRough} = factors;
  return Math.min(
    getClassSpeedKmh(factors) *
      (flags & RoadFlag.Unpaved ? UNPAVED_FACTOR : 1) *
      (flags & RoadFlag.UnmappedSurface ? UNMAPPED_SURFACE_FACTOR : 1),
    flags & RoadFlag.Link ? MAX_LINK_SPEED_KMH : Infinity,
    flags & RoadFlag.Roundabout ? MAX_ROUNDABOUT_SPEED_KMH : Infinity,
    isRough ? MAX_ROUGH_SPEED_KMH : Infinity,
    limitKmh * LIMIT_FACTOR || Infinity,
  );
}

/** Reads "mm", "hh:mm" and "hh:mm:ss". Returns 0 for anything else. */
function parseDurationH(duration = ''): number {
  const [, hours = 0, minutes = 0] = /^(?:(\d{1,2}):)?(\d{1,3})(?::\d\d)?$/.exec(duration) ?? [];
  return Number(hours) + Number(minutes) / 60;
}

/** The mean speed over a whole crossing, including the wait to board. */
export function getFerrySpeedKmh(lengthM: number, duration: string | undefined): number {
  const lengthKm = Math.max(lengthM, 1) / 1000;
  return lengthKm / (FERRY_WAIT_H + (parseDurationH(duration) || lengthKm / FERRY_SPEED_KMH));
}
