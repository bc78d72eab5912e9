import {getTimes} from 'suncalc';

import type {ColorScheme, LatLon, Settings} from '@types';
import {KMH_PER_MPS} from '@utils/speed';

import type {NavSession} from './navigationTypes';

export const MIN_REROUTING_NOTICE_MS = 1500;

/** Above this speed a car's GPS course is steadier than a compass inside its steel body. */
const MIN_DRIVING_SPEED_MPS = 2;
/** Keeps the warning from flickering at a steady speed on the limit. */
const SPEED_LIMIT_TOLERANCE_KMH = 3;

/** The compass at rest and on foot; the GPS course while driving, or when there is no compass. */
export function selectHeadingDeg(session: NavSession, compassDeg: number | null): number | null {
  const {indexedRoute, motion} = session;
  const courseDeg = motion?.courseDeg ?? null;
  const isDriving =
    indexedRoute.route.mode === 'car' && (motion?.speedMps ?? 0) >= MIN_DRIVING_SPEED_MPS;
  return isDriving ? courseDeg ?? compassDeg : compassDeg ?? courseDeg;
}

export function isOverSpeedLimit(speedMps: number, limitKmh: number): boolean {
  return speedMps * KMH_PER_MPS > limitKmh + SPEED_LIMIT_TOLERANCE_KMH;
}

interface ColorSchemeInput {
  themeSetting: Settings['theme'];
  appColorScheme: ColorScheme;
  position: LatLon;
  date: Date;
}

/** The app's scheme. With the system theme, it is also dark from sunset to sunrise. */
export function getGuidanceColorScheme({
  themeSetting,
  appColorScheme,
  position,
  date,
}: ColorSchemeInput): ColorScheme {
  if (themeSetting !== 'system') {
    return appColorScheme;
  }
  const {sunrise, sunset, alwaysDown} = getTimes(date, position.lat, position.lon);
  const isNight = sunrise && sunset ? date < sunrise || date > sunset : alwaysDown;
  return isNight ? 'dark' : appColorScheme;
}
