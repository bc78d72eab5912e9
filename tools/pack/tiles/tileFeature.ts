import type {LatLon} from '@types';
import {toLonLat} from '@utils/geo';

import {type BoundingBox, getBoundingBox} from '../boundingBox';
import type {Polygon} from '../osm/types';
import {MAX_ZOOM} from './tileMath';
import type {LayerName, LayerProperties} from './tileSchema';

/** GeoJSON with a single part. The encoder combines the parts that have equal properties. */
export type TileGeometry =
  | {type: 'Point'; coordinates: number[]}
  | {type: 'LineString'; coordinates: number[][]}
  | {type: 'Polygon'; coordinates: Polygon};

/** Everything about a feature except its geometry. */
export type FeatureDescriptor = {
  [Name in LayerName]: {
    layer: Name;
    /** Undefined values are not written. */
    properties: LayerProperties<Name>;
    /** A value above `MAX_ZOOM` means `MAX_ZOOM`. */
    minZoom: number;
    maxZoom?: number;
    /** Features are written in ascending order. Default: 0. */
    drawOrder?: number;
  };
}[LayerName];

export interface TileFeature {
  descriptor: FeatureDescriptor;
  geometry: TileGeometry;
}

export function createPointFeature(descriptor: FeatureDescriptor, position: LatLon): TileFeature {
  return {descriptor, geometry: {type: 'Point', coordinates: toLonLat(position)}};
}

export function createLineFeature(descriptor: FeatureDescriptor, line: number[][]): TileFeature {
  return {descriptor, geometry: {type: 'LineString', coordinates: line}};
}

export function createPolygonFeature(descriptor: FeatureDescriptor, polygon: Polygon): TileFeature {
  return {descriptor, geometry: {type: 'Polygon', coordinates: polygon}};
}

/** Tells whether the feature belongs in the tiles of any zoom from `minZoom` to `maxZoom`. */
export function isInZoomRange(
  descriptor: FeatureDescriptor,
  minZoom: number,
  maxZoom: number,
): boolean {
  return (
    Math.min(descriptor.minZoom, MAX_ZOOM) <= maxZoom && (descriptor.maxZoom ?? MAX_ZOOM) >= minZoom
  );
}

export function getGeometryBox({type, coordinates}: TileGeometry): BoundingBox {
  if (type === 'Point') {
    return getBoundingBox([coordinates]);
  }
  return getBoundingBox(type === 'Polygon' ? coordinates[0] : coordinates);
}
