import 'maplibre-gl/dist/maplibre-gl.css';

import {Map as MapLibreMap, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {type CSSProperties, useEffect, useRef, useState} from 'react';

import {toCameraOptions} from '@domain/MapStyle/camera';
import type {MapCamera, MapOverlay, MapRenderer, MapViewProps} from '@services';

import {syncOverlays} from './syncOverlays';
import {watchMapEvents} from './watchMapEvents';

setWorkerUrl(workerUrl);

const TILE_MAX_ZOOM = 14;
const CONTAINER_STYLE: CSSProperties = {position: 'absolute', inset: 0, isolation: 'isolate'};

function moveCamera(map: MapLibreMap, camera: MapCamera): void {
  const options = {...toCameraOptions(camera), duration: camera.durationMs};
  if (camera.easing === 'fly') {
    map.flyTo(options);
  } else {
    map.easeTo(camera.easing === 'linear' ? {...options, easing: time => time} : options);
  }
}

/** The first and last "lon,lat" of an overlay's first feature, for browser tests to read. */
function describeOverlay(overlays: MapOverlay[], overlayId: string): string | undefined {
  const geometry = overlays.find(({id}) => id === overlayId)?.data.features.at(0)?.geometry;
  if (geometry?.type === 'LineString') {
    return `${geometry.coordinates.at(0)} ${geometry.coordinates.at(-1)}`;
  }
  return geometry?.type === 'Point' ? String(geometry.coordinates) : undefined;
}

function WebMapView(props: MapViewProps) {
  const {camera, mapStyle, overlays} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const appliedCameraRef = useRef(camera);
  /** Null while a style is loading, because a new style discards every overlay. */
  const appliedOverlaysRef = useRef<MapOverlay[] | null>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const {minZoom, maxZoom} = propsRef.current;
    const container = containerRef.current!;
    const createdMap = new MapLibreMap({container, minZoom, maxZoom, attributionControl: false});
    watchMapEvents(createdMap, () => propsRef.current);
    createdMap.jumpTo(toCameraOptions(appliedCameraRef.current));
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    if (!map) {
      return;
    }
    appliedOverlaysRef.current = null;
    const subscription = map.on('style.load', () => {
      syncOverlays(map, [], propsRef.current.overlays);
      appliedOverlaysRef.current = propsRef.current.overlays;
    });
    map.setStyle(mapStyle, {diff: false});
    return () => subscription.unsubscribe();
  }, [map, mapStyle]);

  useEffect(() => {
    if (map && appliedOverlaysRef.current) {
      syncOverlays(map, appliedOverlaysRef.current, overlays);
      appliedOverlaysRef.current = overlays;
    }
  }, [map, overlays]);

  useEffect(() => {
    if (map && camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera;
      moveCamera(map, camera);
    }
  }, [map, camera]);

  return (
    <div
      ref={containerRef}
      aria-label={props.accessibilityLabel}
      data-testid="map-view"
      data-map-state="busy"
      data-map-overlays={overlays.map(({id}) => id).join(' ')}
      data-map-puck={describeOverlay(overlays, 'puck')}
      data-map-route={describeOverlay(overlays, 'route')}
      style={CONTAINER_STYLE}
    />
  );
}

const {origin} = window.location;

export const webMapRenderer: MapRenderer = {
  MapView: WebMapView,
  glyphsUrl: `${origin}/map-assets/glyphs/{fontstack}/{range}.pbf`,
  spriteUrl: `${origin}/map-assets/sprite`,
  getTileSource: () => ({
    type: 'vector',
    tiles: [`${origin}/tiles/{z}/{x}/{y}.pbf`],
    maxzoom: TILE_MAX_ZOOM,
  }),
};
