import {useMemo} from 'react';

import {MapCanvas, type MapCanvasProps} from '@components';
import type {CameraTarget} from '@domain/MapStyle/camera';
import {getMoveDurationMs, isInCoverage} from '@domain/MapStyle/framing';
import {createMarkerOverlay} from '@domain/MapStyle/overlays/markerOverlay';
import {createBookmarkOverlay, createPinOverlay} from '@domain/MapStyle/overlays/placeOverlays';
import {useLiveFix} from '@hooks/useLocation';
import {useLocationOverlay} from '@hooks/useLocationOverlay';
import type {Bookmark, Fix, Place} from '@types';

import type {CameraMode, ViewportStore} from './useCameraControl';

/** The camera ignores smaller moves, so that GPS noise does not keep the map rendering. */
const FOLLOW_STEP_M = 5;

interface HomeMapProps extends Omit<MapCanvasProps, 'camera' | 'overlays'> {
  cameraMode: CameraMode;
  viewportStore: ViewportStore;
  bookmarks: Bookmark[] | undefined;
  pinnedPlaces: Place[];
  selectedPlace: Place | null;
}

function getCameraTarget(
  mode: CameraMode,
  fix: Fix | null,
  viewportStore: ViewportStore,
): CameraTarget | undefined {
  if (mode.type === 'follow' && fix && isInCoverage(fix)) {
    const durationMs = getMoveDurationMs(viewportStore.getState(), fix);
    return {center: fix, zoom: mode.zoom, bearingDeg: 0, durationMs};
  }
  return mode.type === 'target' ? mode.target : undefined;
}

/** Subscribes to the fix and the heading here, so that they do not re-render the sheets. */
export function HomeMap({
  cameraMode,
  viewportStore,
  bookmarks,
  pinnedPlaces,
  selectedPlace: place,
  ...canvasProps
}: HomeMapProps) {
  const followedFix = useLiveFix(FOLLOW_STEP_M);
  const locationOverlay = useLocationOverlay();

  const camera = useMemo(
    () => getCameraTarget(cameraMode, followedFix, viewportStore),
    [cameraMode, followedFix, viewportStore],
  );
  const bookmarkOverlay = useMemo(() => createBookmarkOverlay(bookmarks ?? []), [bookmarks]);
  const pinOverlay = useMemo(() => createPinOverlay(pinnedPlaces), [pinnedPlaces]);
  const placeOverlay = useMemo(
    () =>
      place &&
      createMarkerOverlay([
        {kind: 'place', category: place.category, position: place, label: place.name},
      ]),
    [place],
  );

  return (
    <MapCanvas
      {...canvasProps}
      camera={camera}
      overlays={[bookmarkOverlay, pinOverlay, placeOverlay, locationOverlay]}
    />
  );
}
