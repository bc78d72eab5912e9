import type {LegacyFeature} from 'geojson-vt';
import {fromGeojsonVt} from 'vt-pbf';

import {type FeatureDescriptor, isInZoomRange} from './tileFeature';
import {TILE_BUFFER, TILE_EXTENT} from './tileMath';

type TileRing = [number, number][];

const POINT_TYPE = 1;
export const POLYGON_TYPE = 3;

const [BUFFER_START, BUFFER_END] = [-TILE_BUFFER, TILE_EXTENT + TILE_BUFFER];
const COVERING_RING: TileRing = [
  [BUFFER_START, BUFFER_START],
  [BUFFER_END, BUFFER_START],
  [BUFFER_END, BUFFER_END],
  [BUFFER_START, BUFFER_END],
  [BUFFER_START, BUFFER_START],
];
const COVERING_AREA = (BUFFER_END - BUFFER_START) ** 2;

/** Positive for an outer ring and negative for a hole. */
function getSignedArea(ring: TileRing): number {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    doubleArea += ring[index - 1][0] * ring[index][1] - ring[index][0] * ring[index - 1][1];
  }
  return doubleArea / 2;
}

export function coversTile({type, geometry}: LegacyFeature): boolean {
  return (
    type === POLYGON_TYPE && geometry.length === 1 && getSignedArea(geometry[0]) === COVERING_AREA
  );
}

/** The slicer carries each feature's descriptor as its tags. */
export function getDescriptor(feature: LegacyFeature): FeatureDescriptor {
  return feature.tags as FeatureDescriptor;
}

/** Simplification can collapse or invert a small ring, which would turn a hole into a polygon. */
function getValidRings([outerRing, ...holes]: TileRing[]): TileRing[] {
  return getSignedArea(outerRing) > 0
    ? [outerRing, ...holes.filter(hole => getSignedArea(hole) < 0)]
    : [];
}

function isInsideTile([x, y]: [number, number]): boolean {
  return x >= 0 && y >= 0 && x < TILE_EXTENT && y < TILE_EXTENT;
}

function normalizeFeature(feature: LegacyFeature): LegacyFeature {
  const tags = getDescriptor(feature).properties;
  const {type, geometry} = feature;
  if (type === POINT_TYPE) {
    return {type, tags, geometry: geometry.filter(isInsideTile)};
  }
  if (type === POLYGON_TYPE) {
    // A single form of the covering ring gives equal tiles equal bytes.
    return {type, tags, geometry: coversTile(feature) ? [COVERING_RING] : getValidRings(geometry)};
  }
  return {type, tags, geometry};
}

/**
 * Encodes the features visible at `zoom`, or returns undefined if there are none. Consecutive
 * features with the same descriptor become one multi-part feature.
 */
export function encodeTile(
  features: readonly LegacyFeature[],
  zoom: number,
): Uint8Array | undefined {
  const layers: Record<string, {features: LegacyFeature[]}> = {};
  let previous: LegacyFeature | undefined;
  for (const feature of features) {
    const descriptor = getDescriptor(feature);
    if (!isInZoomRange(descriptor, zoom, zoom)) {
      continue;
    }
    const output = normalizeFeature(feature);
    // The user can tap any point but a house number, so those stay separate features.
    const isSeparate = output.type === POINT_TYPE && descriptor.layer !== 'buildings';
    if (!isSeparate && previous?.type === output.type && previous.tags === output.tags) {
      (previous.geometry as unknown[]).push(...output.geometry);
    } else if (output.geometry.length > 0) {
      layers[descriptor.layer] ??= {features: []};
      layers[descriptor.layer].features.push(output);
      previous = output;
    }
  }
  return previous && fromGeojsonVt(layers, {version: 2, extent: TILE_EXTENT});
}
