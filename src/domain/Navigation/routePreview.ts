import {clampNumber} from '@utils/number';

import {type CenterTarget, getMetersPerPixel} from '../MapStyle/camera';
import {getRoutePose, type Pose} from './followCamera';
import {locateOnRoute} from './indexedRoute';
import type {IndexedRoute} from './navigationTypes';

const ONE_KILOMETER_DURATION_S = 14;
const DURATION_EXPONENT = 0.2;
const MARKER_SPEED_PX_PER_S = 45;
const MARKER_CHORD_S = 0.3;
const CAMERA_STRIDE_S = 0.5;
const SEEK_DURATION_MS = 200;
const MIN_ZOOM = 4;
const MAX_ZOOM = 16.5;

/** The marker's speed at ×1. A 1 km route plays in 14 s and a 3,000 km route in about 70 s. */
export function getPreviewSpeedMps(lengthM: number): number {
  return lengthM / (ONE_KILOMETER_DURATION_S * (lengthM / 1000) ** DURATION_EXPONENT);
}

export function getPreviewPose(indexedRoute: IndexedRoute, offsetM: number): Pose {
  return getRoutePose(
    indexedRoute,
    offsetM,
    getPreviewSpeedMps(indexedRoute.lengthM) * MARKER_CHORD_S,
  );
}

/** While playing, the camera aims ahead of the marker and gets a new target only twice a second. */
export function getPreviewCameraOffsetM(
  lengthM: number,
  {offsetM, rate, isPlaying}: {offsetM: number; rate: number; isPlaying: boolean},
): number {
  const strideM = getPreviewSpeedMps(lengthM) * rate * CAMERA_STRIDE_S;
  return isPlaying ? Math.ceil(offsetM / strideM) * strideM : offsetM;
}

/** Centres on `offsetM`, at the zoom that gives the marker the same screen speed on any route. */
export function getPreviewCamera(
  indexedRoute: IndexedRoute,
  offsetM: number,
  isPlaying: boolean,
): CenterTarget {
  const center = locateOnRoute(indexedRoute, offsetM).position;
  const metersPerPixel = getPreviewSpeedMps(indexedRoute.lengthM) / MARKER_SPEED_PX_PER_S;
  const zoom = Math.log2(getMetersPerPixel(center.lat, 0) / metersPerPixel);
  return {
    center,
    zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM),
    bearingDeg: 0,
    pitchDeg: 0,
    durationMs: isPlaying ? CAMERA_STRIDE_S * 1000 : SEEK_DURATION_MS,
    easing: 'linear',
  };
}
