import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LayerProps,
  Map as MapLibreMap,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';

import {getPressBox, toCameraOptions} from '@domain/MapStyle/camera';
import type {MapCamera, MapOverlay, MapRenderer, MapViewport, MapViewProps} from '@services';

function toViewport({center: [lon, lat], zoom, bearing, pitch}: ViewState): MapViewport {
  return {center: {lat, lon}, zoom, bearingDeg: bearing, pitchDeg: pitch};
}

const OverlaySource = memo(({overlay}: {overlay: MapOverlay}) => {
  // GeoJSONSource serializes an object on every render, but passes a string through.
  const json = useMemo(() => JSON.stringify(overlay.data), [overlay.data]);
  return (
    <GeoJSONSource id={overlay.id} data={json}>
      {overlay.layers.map(layer => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={overlay.beforeLayerId} />
      ))}
    </GeoJSONSource>
  );
});

function moveCamera(nativeCamera: CameraRef, previous: MapCamera, next: MapCamera): void {
  // iOS converts a zoom to an altitude at the pitch from before the stop, so the pitch goes first.
  if (Platform.OS === 'ios' && next.pitchDeg !== undefined && next.pitchDeg !== previous.pitchDeg) {
    nativeCamera.setStop({pitch: next.pitchDeg, padding: previous.padding});
  }
  nativeCamera.setStop({...toCameraOptions(next), duration: next.durationMs, easing: next.easing});
}

interface NativeCameraProps {
  camera: MapCamera;
  minZoom: number;
  maxZoom: number;
  isMapLoaded: boolean;
}

/** Moves through the ref: the declarative props ignore a movement that equals the previous one. */
function NativeCamera({camera, minZoom, maxZoom, isMapLoaded}: NativeCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  // iOS gives a pitched first camera the zoom of a flat one, so it must be applied again.
  const isZoomWrong = Platform.OS === 'ios' && Boolean(camera.pitchDeg);
  const appliedCameraRef = useRef(isZoomWrong ? {...camera, pitchDeg: 0} : camera);
  const [initialViewState] = useState(() => toCameraOptions(camera));

  useEffect(() => {
    // Both platforms drop a stop that arrives before the camera is attached to the map.
    if (isMapLoaded && cameraRef.current && camera !== appliedCameraRef.current) {
      moveCamera(cameraRef.current, appliedCameraRef.current, camera);
      appliedCameraRef.current = camera;
    }
  }, [camera, isMapLoaded]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={initialViewState}
      minZoom={minZoom}
      maxZoom={maxZoom}
    />
  );
}

function NativeMapView(props: MapViewProps) {
  const {onPress, onLongPress, onUserGesture, onViewportChange, onViewportIdle} = props;
  const mapRef = useRef<MapRef>(null);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const styleJson = useMemo(() => JSON.stringify(props.mapStyle), [props.mapStyle]);

  async function reportPress({lngLat: [lon, lat], point}: PressEvent) {
    if (onPress && mapRef.current) {
      const box = getPressBox(point, props.pressRadius);
      const layers = props.pressableLayerIds;
      const features = await mapRef.current.queryRenderedFeatures(box, {layers});
      onPress({position: {lat, lon}, features});
    }
  }

  return (
    <MapLibreMap
      ref={mapRef}
      accessibilityLabel={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}
      mapStyle={styleJson}
      // A SurfaceView ignores the opacity and clipping of screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      onDidFinishLoadingStyle={() => setIsMapLoaded(true)}
      onPress={({nativeEvent}) => reportPress(nativeEvent)}
      onLongPress={({nativeEvent: {lngLat}}) => onLongPress?.({lat: lngLat[1], lon: lngLat[0]})}
      onRegionWillChange={({nativeEvent}) => nativeEvent.userInteraction && onUserGesture?.()}
      onRegionIsChanging={({nativeEvent}) => onViewportChange?.(toViewport(nativeEvent))}
      onRegionDidChange={({nativeEvent}) => onViewportIdle?.(toViewport(nativeEvent))}>
      <NativeCamera
        camera={props.camera}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
        isMapLoaded={isMapLoaded}
      />
      {props.overlays.map(overlay => (
        <OverlaySource key={overlay.id} overlay={overlay} />
      ))}
    </MapLibreMap>
  );
}

export const nativeMapRenderer: MapRenderer = {
  MapView: NativeMapView,
  glyphsUrl: 'asset://map/glyphs/{fontstack}/{range}.pbf',
  spriteUrl: 'asset://map/sprite',
  getTileSource: tilesPath => ({type: 'vector', url: `mbtiles://${encodeURI(tilesPath)}`}),
};
