import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {Feature, FeatureCollection, GeoJsonProperties} from 'geojson';

import type {MapOverlay, MapOverlayLayer} from '@services';
import type {LatLon} from '@types';
import {toLonLat} from '@utils/geo';

import {MAP_FONTS, type MapFlavor} from '../flavor';

/**
 * The style has one invisible layer per slot, and an overlay is inserted below that of its slot.
 * The drawing order therefore does not depend on the order in which overlays appear.
 */
export const SLOTS_BELOW_LABELS = ['area', 'line', 'progress'] as const;
export const SLOTS_ABOVE_LABELS = ['arrow', 'bookmark', 'pin', 'marker', 'position'] as const;

export type OverlaySlot = (typeof SLOTS_BELOW_LABELS | typeof SLOTS_ABOVE_LABELS)[number];

/** The native bridge reads an array that starts with a string as an expression, hence `literal`. */
export const OVERLAY_FONT: ExpressionSpecification = ['literal', [MAP_FONTS.bold]];

/** Something drawn over the base map. Memoize it: new `data` is sent to the renderer again. */
export interface Overlay {
  id: string;
  slot: OverlaySlot;
  data: FeatureCollection;
  isPressable?: boolean;
  createLayers(flavor: MapFlavor): MapOverlayLayer[];
}

export function getSlotLayerId(slot: OverlaySlot): string {
  return `slot_${slot}`;
}

/** Returns a function that colours an overlay, and returns the same result for the same overlay. */
export function createOverlayResolver(flavor: MapFlavor): (overlay: Overlay) => MapOverlay {
  const resolvedOverlays = new WeakMap<Overlay, MapOverlay>();
  return overlay => {
    const {id, data, slot, createLayers} = overlay;
    const resolved = resolvedOverlays.get(overlay) ?? {
      id,
      data,
      layers: createLayers(flavor).map(layer => ({...layer, id: `${id}-${layer.id}`})),
      beforeLayerId: getSlotLayerId(slot),
    };
    resolvedOverlays.set(overlay, resolved);
    return resolved;
  };
}

export function createCollection(features: Feature[]): FeatureCollection {
  return {type: 'FeatureCollection', features};
}

export function createPoint(position: LatLon, properties: GeoJsonProperties = {}): Feature {
  return {type: 'Feature', properties, geometry: {type: 'Point', coordinates: toLonLat(position)}};
}

/** Returns no feature for fewer than two positions: MapLibre Native rejects such a LineString. */
export function createLines(
  positions: readonly LatLon[],
  properties: GeoJsonProperties = {},
): Feature[] {
  const geometry = {type: 'LineString' as const, coordinates: positions.map(toLonLat)};
  return positions.length < 2 ? [] : [{type: 'Feature', properties, geometry}];
}
