import type {AddLayerObject, GeoJSONSource, Map as MapLibreMap} from 'maplibre-gl';

import type {MapOverlay} from '@services';

function addLayers(map: MapLibreMap, overlay: MapOverlay): void {
  for (const layer of overlay.layers) {
    map.addLayer({...layer, source: overlay.id} as AddLayerObject, overlay.beforeLayerId);
  }
}

function removeLayers(map: MapLibreMap, overlay: MapOverlay): void {
  overlay.layers.forEach(layer => map.removeLayer(layer.id));
}

function updateOverlay(map: MapLibreMap, previous: MapOverlay, next: MapOverlay): void {
  if (previous.data !== next.data) {
    map.getSource<GeoJSONSource>(next.id)?.setData(next.data);
  }
  // maplibre-gl ignores a value that equals the current one.
  for (const {id, filter, layout = {}, paint = {}} of next.layers) {
    map.setFilter(id, filter);
    for (const [name, value] of Object.entries(layout)) {
      map.setLayoutProperty(...([id, name, value] as Parameters<MapLibreMap['setLayoutProperty']>));
    }
    for (const [name, value] of Object.entries(paint)) {
      map.setPaintProperty(...([id, name, value] as Parameters<MapLibreMap['setPaintProperty']>));
    }
  }
}

/** Changes the map's overlays from `previousOverlays` to `nextOverlays`. */
export function syncOverlays(
  map: MapLibreMap,
  previousOverlays: MapOverlay[],
  nextOverlays: MapOverlay[],
): void {
  for (const previous of previousOverlays) {
    if (!nextOverlays.some(({id}) => id === previous.id)) {
      removeLayers(map, previous);
      map.removeSource(previous.id);
    }
  }
  for (const next of nextOverlays) {
    const previous = previousOverlays.find(({id}) => id === next.id);
    if (!previous) {
      map.addSource(next.id, {type: 'geojson', data: next.data});
      addLayers(map, next);
    } else if (previous !== next) {
      updateOverlay(map, previous, next);
    }
  }
}
