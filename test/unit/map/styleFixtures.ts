import {createMapStyle, MAP_FLAVORS, type MapStyleOptions} from '@domain/MapStyle/mapStyle';
import {createMarkerOverlay} from '@domain/MapStyle/overlays/markerOverlay';
import {createOverlayResolver} from '@domain/MapStyle/overlays/overlay';
import {
  createTrackMarkerOverlay,
  createTrackOverlay,
  createTransitLegOverlay,
} from '@domain/MapStyle/overlays/pathOverlays';
import {createBookmarkOverlay, createPinOverlay} from '@domain/MapStyle/overlays/placeOverlays';
import {createLocationOverlay, createPuckOverlay} from '@domain/MapStyle/overlays/positionOverlays';
import {createGapOverlay, createRouteLine} from '@domain/MapStyle/overlays/routeOverlays';
import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

export function createTestStyle(options: Partial<MapStyleOptions> = {}) {
  return createMapStyle({
    colorScheme: 'light',
    language: 'es',
    units: 'metric',
    visibility: {streets: true, transit: true, pois: true},
    isGuidance: false,
    tileSource: {type: 'vector', url: 'mbtiles:///pack/tiles.mbtiles'},
    glyphsUrl: 'asset://map/glyphs/{fontstack}/{range}.pbf',
    spriteUrl: 'asset://map/sprite',
    ...options,
  });
}

/** One overlay of every kind. */
export function createAllOverlays(colorScheme = 'light') {
  const position = CAPITAL_POSITION;
  const line = [position, offsetPosition(position, 90, 500)];
  const routeLine = createRouteLine(line);
  return [
    routeLine.overlay,
    ...routeLine.getDrivenOverlays(100),
    routeLine.getManeuverOverlay(250),
    createGapOverlay([line]),
    createLocationOverlay({...position, accuracyM: 20}, 90),
    createPuckOverlay(position, 90),
    createMarkerOverlay([
      {kind: 'ring', position, label: 'Aeroparque'},
      {kind: 'stop', position, number: 1},
      {kind: 'destination', position},
      {kind: 'place', position, category: 'theatre'},
      {kind: 'primaryBubble', position, label: '12 min'},
    ]),
    createTrackOverlay([line]),
    createTrackMarkerOverlay({start: line[0], finish: line[1], splits: [position]}),
    createTransitLegOverlay([{color: '#00835F', positions: line}]),
    createPinOverlay([{...position, name: 'Tortoni', kind: 'poi', category: 'cafe'}]),
    createBookmarkOverlay([{...position, id: 'b1', name: 'Hotel base'}]),
  ].map(createOverlayResolver(MAP_FLAVORS[colorScheme]));
}

/** The style as a renderer holds it once every overlay is added. */
export function createStyleWithOverlays(options: Partial<MapStyleOptions> = {}) {
  const style = createTestStyle(options);
  for (const {id, data, layers} of createAllOverlays(options.colorScheme)) {
    style.sources[id] = {type: 'geojson', data};
    style.layers.push(...layers.map(layer => ({...layer, source: id})));
  }
  return style;
}
