import type {LatLon} from '@types';
import {getBearingDeg, offsetPosition} from '@utils/geo';
import {clampNumber} from '@utils/number';
import {KMH_PER_MPS} from '@utils/speed';

import type {CenterTarget} from '../MapStyle/camera';
import {locateOnRoute} from './indexedRoute';
import type {IndexedRoute, NavSession} from './navigationTypes';

const FIX_INTERVAL_S = 1;

const PITCH_DEG = {car: 50, walk: 30};
const REST_ZOOM = 17.3;
const TOP_SPEED_ZOOM = 14.8;
const TOP_SPEED_MPS = 120 / KMH_PER_MPS;
/** The bearing is that of a chord this long, so that the view turns gradually at a corner. */
const BEARING_CHORD_M = 24;

export interface Pose {
  position: LatLon;
  bearingDeg: number;
}

/** The point `offsetM` along the route, facing along the `chordM` of line around it. */
export function getRoutePose(indexedRoute: IndexedRoute, offsetM: number, chordM: number): Pose {
  const clampedOffsetM = Math.min(offsetM, indexedRoute.lengthM);
  const getPosition = (shiftM: number) =>
    locateOnRoute(indexedRoute, clampedOffsetM + shiftM).position;
  return {
    position: getPosition(0),
    bearingDeg: getBearingDeg(getPosition(-chordM / 2), getPosition(chordM / 2)),
  };
}

/** Where the user is expected `leadS` after the last fix: on the line whenever they follow it. */
export function predictPose(session: NavSession, leadS: number): Pose {
  const {indexedRoute, offsetM, isOnRoute, motion} = session;
  const leadM = (motion?.speedMps ?? 0) * leadS;
  const routePose = getRoutePose(indexedRoute, offsetM + leadM, BEARING_CHORD_M);
  if (isOnRoute || motion === null) {
    return routePose;
  }
  const bearingDeg = motion.courseDeg ?? routePose.bearingDeg;
  return {position: offsetPosition(motion.fix, bearingDeg, leadM), bearingDeg};
}

/** Progress halfway to the next fix. A driven line that ends there stays under the moving puck. */
export function getMidwayOffsetM({offsetM, isOnRoute, motion}: NavSession): number {
  return isOnRoute ? offsetM + ((motion?.speedMps ?? 0) * FIX_INTERVAL_S) / 2 : offsetM;
}

/** Moves linearly to where the next fix is expected, so that the view neither stalls nor lags. */
export function getFollowCamera(session: NavSession): CenterTarget {
  const {position, bearingDeg} = predictPose(session, FIX_INTERVAL_S);
  const speedFraction = clampNumber((session.motion?.speedMps ?? 0) / TOP_SPEED_MPS, 0, 1);
  return {
    center: position,
    bearingDeg,
    zoom: REST_ZOOM + (TOP_SPEED_ZOOM - REST_ZOOM) * speedFraction,
    pitchDeg: PITCH_DEG[session.indexedRoute.route.mode],
    durationMs: FIX_INTERVAL_S * 1000,
    easing: 'linear',
  };
}
