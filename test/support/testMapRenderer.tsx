import {act, screen} from '@testing-library/react-native';
import type {Feature} from 'geojson';
import {createElement} from 'react';

import type {MapRenderer, MapViewport, MapViewProps} from '@services';
import type {LatLon} from '@types';
import {toLonLat} from '@utils/geo';

export const testMapRenderer: MapRenderer = {
  MapView: mapProps => createElement('MapView', {testID: 'map-view', mapProps}),
  glyphsUrl: 'asset://map/glyphs/{fontstack}/{range}.pbf',
  spriteUrl: 'asset://map/sprite',
  getTileSource: tilesPath => ({type: 'vector', url: `mbtiles://${tilesPath}`}),
};

/** The props of the map on the focused screen. */
export function getMapProps(): MapViewProps {
  return screen.getAllByTestId('map-view').at(-1)!.props.mapProps;
}

/** The features of an overlay, or none when the map does not show it. */
export function getOverlayFeatures(overlayId: string): Feature[] {
  return getMapProps().overlays.find(({id}) => id === overlayId)?.data.features ?? [];
}

/** Presses the map. `properties` are those of the point feature under the finger, if any. */
export async function pressMap(position: LatLon, properties?: Feature['properties']) {
  const geometry = {type: 'Point' as const, coordinates: toLonLat(position)};
  const features: Feature[] = properties ? [{type: 'Feature', geometry, properties}] : [];
  await act(async () => getMapProps().onPress?.({position, features}));
}

export async function longPressMap(position: LatLon) {
  await act(async () => getMapProps().onLongPress?.(position));
}

/** Moves the map as a user's gesture does. */
export async function dragMap(change: Partial<MapViewport>) {
  const {center, zoom = 15, bearingDeg = 0, pitchDeg = 0} = getMapProps().camera;
  const viewport = {center, zoom, bearingDeg, pitchDeg, ...change};
  await act(async () => getMapProps().onUserGesture?.());
  await act(async () => {
    getMapProps().onViewportChange?.(viewport);
    getMapProps().onViewportIdle?.(viewport);
  });
}
