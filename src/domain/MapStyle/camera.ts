import type {MapCamera, MapInsets, MapViewport} from '@services';
import type {Bounds, LatLon} from '@types';
import {
  CAPITAL_POSITION,
  EARTH_RADIUS_M,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
  toLonLat,
} from '@utils/geo';
import {fromMercatorY, toMercatorY} from '@utils/mercator';
import {clampNumber} from '@utils/number';

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 19;

/** What a map shows until it has a camera target. */
export const CAPITAL_VIEWPORT: MapViewport = {
  center: CAPITAL_POSITION,
  zoom: 12,
  bearingDeg: 0,
  pitchDeg: 0,
};

const DEFAULT_MAX_FIT_ZOOM = 16.5;
/** MapLibre's world is this wide at zoom 0. */
const WORLD_SIZE_PX = 512;
/** Room around fitted bounds for the pins and labels at their edges. */
const FIT_MARGINS: MapInsets = {top: 56, right: 48, bottom: 40, left: 48};
const MIN_FIT_SIZE_PX = 48;

interface CameraMovement {
  /** Defaults to the insets of the map. */
  padding?: Partial<MapInsets>;
  /** Defaults to 0. */
  durationMs?: number;
  /** Use `linear` with the interval between fixes to follow a position smoothly. */
  easing?: MapCamera['easing'];
}

export interface CenterTarget extends CameraMovement {
  center: LatLon;
  zoom?: number;
  bearingDeg?: number;
  pitchDeg?: number;
}

/** Shows all of `bounds`, north up and not tilted. */
export interface BoundsTarget extends CameraMovement {
  bounds: Bounds;
  maxZoom?: number;
  /** Replaces the default room around the bounds, inside the padding. */
  margins?: Partial<MapInsets>;
}

export type CameraTarget = CenterTarget | BoundsTarget;

export interface ViewSize {
  width: number;
  height: number;
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE_PX * 2 ** zoom);
}

function getFitZoom(spanInWorlds: number, availablePx: number): number {
  return Math.log2(Math.max(MIN_FIT_SIZE_PX, availablePx) / (WORLD_SIZE_PX * spanInWorlds));
}

function fitBounds(target: BoundsTarget, area: ViewSize, creditHeight: number) {
  const {bounds, maxZoom = DEFAULT_MAX_FIT_ZOOM} = target;
  const {top, right, left, ...margins} = {...FIT_MARGINS, ...target.margins};
  const bottom = margins.bottom + creditHeight;
  const northY = toMercatorY(bounds.north);
  const southY = toMercatorY(bounds.south);
  const fitZoom = Math.min(
    getFitZoom((bounds.east - bounds.west) / 360, area.width - left - right),
    getFitZoom(northY - southY, area.height - top - bottom),
  );
  const zoom = clampNumber(fitZoom, MIN_ZOOM, maxZoom);
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const center = {
    lat: fromMercatorY((northY + southY + (top - bottom) / worldSizePx) / 2),
    lon: (bounds.west + bounds.east + (360 * (right - left)) / worldSizePx) / 2,
  };
  return {center, zoom, bearingDeg: 0, pitchDeg: 0};
}

/**
 * Bounds are fitted here, not by the renderer, so that every platform frames them alike. They stay
 * above the `creditHeight` at the bottom of the padded area.
 */
export function resolveCamera(
  target: CameraTarget,
  size: ViewSize,
  insets: MapInsets,
  creditHeight = 0,
): MapCamera {
  const padding = {...insets, ...target.padding};
  const area = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  const movement = {padding, durationMs: target.durationMs ?? 0, easing: target.easing ?? 'ease'};
  return {...('bounds' in target ? fitBounds(target, area, creditHeight) : target), ...movement};
}

/** Converts to MapLibre's option names. Both renderers test for a key, so none is undefined. */
export function toCameraOptions({center, zoom, bearingDeg, pitchDeg, padding}: MapCamera) {
  return {
    center: toLonLat(center),
    padding,
    ...(zoom !== undefined && {zoom}),
    ...(bearingDeg !== undefined && {bearing: normalizeDegrees(bearingDeg)}),
    ...(pitchDeg !== undefined && {pitch: pitchDeg}),
  };
}

type PixelPoint = [x: number, y: number];

/** The top-left and bottom-right corners of the square around a press. */
export function getPressBox([x, y]: PixelPoint, radius: number): [PixelPoint, PixelPoint] {
  return [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ];
}
