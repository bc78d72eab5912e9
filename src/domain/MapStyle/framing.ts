import type {MapViewport} from '@services';
import type {Bounds, Category, LatLon} from '@types';
import {getDistanceM} from '@utils/geo';
import {clampNumber} from '@utils/number';

import {getMetersPerPixel} from './camera';

/** With the camera's centre inside these bounds, the edge of the tiles is never in view. */
const COVERAGE: Bounds = {south: -56, west: -74, north: -21, east: -53};

const MOVE_DURATION_MS = 450;
const MAX_ANIMATED_DISTANCE_PX = 1500;

const DEFAULT_PLACE_ZOOM = 16.3;
const ZOOM_BY_CATEGORY: Partial<Record<Category, number>> = {
  province: 5,
  national_park: 8,
  island: 9,
  lake: 9.5,
  river: 9.5,
  road: 9.5,
  glacier: 10,
  peak: 10.5,
  city: 11,
  nature_reserve: 12,
  town: 12,
  aerodrome: 12.5,
  village: 13,
  hamlet: 13,
  milestone: 13,
  neighbourhood: 13.5,
  avenue: 14.5,
  street: 15,
  park: 15,
};

export function getPlaceZoom(category: Category): number {
  return ZOOM_BY_CATEGORY[category] ?? DEFAULT_PLACE_ZOOM;
}

export function clampToCoverage({lat, lon}: LatLon): LatLon {
  return {
    lat: clampNumber(lat, COVERAGE.south, COVERAGE.north),
    lon: clampNumber(lon, COVERAGE.west, COVERAGE.east),
  };
}

export function isInCoverage(position: LatLon): boolean {
  const {lat, lon} = clampToCoverage(position);
  return lat === position.lat && lon === position.lon;
}

/** A long move is a jump: animating it would load every tile on the way. */
export function getMoveDurationMs({center, zoom}: MapViewport, destination: LatLon): number {
  const distancePx = getDistanceM(center, destination) / getMetersPerPixel(center.lat, zoom);
  return distancePx <= MAX_ANIMATED_DISTANCE_PX ? MOVE_DURATION_MS : 0;
}
