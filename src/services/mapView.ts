import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {Feature, FeatureCollection} from 'geojson';
import type {ComponentType} from 'react';

import type {LatLon} from '@types';

/** Distances from the edges of the map view, in density-independent pixels. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A camera movement. An omitted `zoom`, `bearingDeg` or `pitchDeg` keeps its current value. */
export interface MapCamera {
  /** Drawn at the centre of the area that `padding` leaves. */
  center: LatLon;
  zoom?: number;
  bearingDeg?: number;
  pitchDeg?: number;
  padding: MapInsets;
  durationMs: number;
  easing: 'ease' | 'linear' | 'fly';
}

export interface MapViewport {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

export type MapOverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export interface MapOverlay {
  id: string;
  /** Sent to the renderer only when its identity changes. */
  data: FeatureCollection;
  /** The layer IDs of an overlay stay the same for as long as it is shown. */
  layers: MapOverlayLayer[];
  /** The style layer that is drawn directly above the overlay. */
  beforeLayerId: string;
}

export interface MapPress {
  position: LatLon;
  /** The features of `pressableLayerIds` drawn within `pressRadius`, topmost first. */
  features: Feature[];
}

export interface MapViewProps {
  accessibilityLabel: string;
  mapStyle: StyleSpecification;
  /** Applied when its identity changes. The first value is applied without animation. */
  camera: MapCamera;
  minZoom: number;
  maxZoom: number;
  overlays: MapOverlay[];
  pressableLayerIds: string[];
  pressRadius: number;
  onPress?(press: MapPress): void;
  onLongPress?(position: LatLon): void;
  /** The user started to pan, zoom, rotate or tilt. */
  onUserGesture?(): void;
  /** Called for every frame of a movement. */
  onViewportChange?(viewport: MapViewport): void;
  /** Called when a movement ends. */
  onViewportIdle?(viewport: MapViewport): void;
}

export interface MapRenderer {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** URL template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
  /** URL without the pixel ratio suffix and the file extension. */
  spriteUrl: string;
  getTileSource(tilesPath: string): VectorSourceSpecification;
}
