import type {LngLat, Map as MapLibreMap} from 'maplibre-gl';

import {getPressBox} from '@domain/MapStyle/camera';
import type {MapViewport, MapViewProps} from '@services';
import type {LatLon} from '@types';

const LONG_PRESS_MS = 500;

function toLatLon({lat, lng}: LngLat): LatLon {
  return {lat, lon: lng};
}

function getViewport(map: MapLibreMap): MapViewport {
  return {
    center: toLatLon(map.getCenter()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    pitchDeg: map.getPitch(),
  };
}

/** A held button or finger is a long press, and so is a right click. */
function watchPresses(map: MapLibreMap, getProps: () => MapViewProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  const cancelLongPress = () => clearTimeout(longPressTimer);

  function reportLongPress({lngLat}: {lngLat: LngLat}) {
    cancelLongPress();
    wasLongPress = true;
    getProps().onLongPress?.(toLatLon(lngLat));
  }

  function startLongPress(event: {lngLat: LngLat}) {
    cancelLongPress();
    wasLongPress = false;
    longPressTimer = setTimeout(reportLongPress, LONG_PRESS_MS, event);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  map.on('contextmenu', reportLongPress);
  for (const eventName of ['mouseup', 'touchend', 'dragstart', 'zoomstart', 'remove'] as const) {
    map.on(eventName, cancelLongPress);
  }
  map.on('click', ({lngLat, point}) => {
    const {onPress, pressableLayerIds, pressRadius} = getProps();
    if (onPress && !wasLongPress) {
      const box = getPressBox([point.x, point.y], pressRadius);
      const layers = pressableLayerIds.filter(id => map.getLayer(id));
      onPress({position: toLatLon(lngLat), features: map.queryRenderedFeatures(box, {layers})});
    }
  });
}

/** Keeps `data-map-state` at "idle" or "busy", which screenshots and browser tests wait on. */
function watchIdleState(map: MapLibreMap): void {
  const {dataset} = map.getContainer();
  for (const eventName of ['render', 'dataloading', 'movestart'] as const) {
    map.on(eventName, () => (dataset.mapState = 'busy'));
  }
  map.on('idle', () => (dataset.mapState = 'idle'));
}

export function watchMapEvents(map: MapLibreMap, getProps: () => MapViewProps): void {
  watchPresses(map, getProps);
  watchIdleState(map);
  map.on('movestart', ({originalEvent}) => originalEvent && getProps().onUserGesture?.());
  map.on('wheel', () => getProps().onUserGesture?.());
  map.on('move', () => getProps().onViewportChange?.(getViewport(map)));
  map.on('moveend', () => getProps().onViewportIdle?.(getViewport(map)));
}
