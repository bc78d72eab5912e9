import {useMemo} from 'react';

import {MapCanvas, type MapCanvasProps} from '@components';
import {findBookmarkAt} from '@domain/Bookmark/bookmarkService';
import {createMarkerOverlay} from '@domain/MapStyle/overlays/markerOverlay';
import {
  createBookmarkOverlay,
  createPinOverlay,
  hideBookmark,
} from '@domain/MapStyle/overlays/placeOverlays';
import {useLocationOverlay} from '@hooks/useLocationOverlay';
import type {Bookmark, Place} from '@types';

import type {CameraMode, ViewportStore} from './useCameraControl';
import {useCameraTarget} from './useCameraTarget';

interface HomeMapProps extends Omit<MapCanvasProps, 'camera' | 'overlays'> {
  cameraMode: CameraMode;
  viewportStore: ViewportStore;
  bookmarks: Bookmark[] | undefined;
  pinnedPlaces: Place[];
  selectedPlace: Place | null;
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
  const camera = useCameraTarget(cameraMode, viewportStore);
  const locationOverlay = useLocationOverlay();
  const selectedBookmarkId = useMemo(
    () => (place && bookmarks ? findBookmarkAt(bookmarks, place)?.id : undefined),
    [bookmarks, place],
  );
  const allBookmarksOverlay = useMemo(() => createBookmarkOverlay(bookmarks ?? []), [bookmarks]);
  const bookmarkOverlay = useMemo(
    () => hideBookmark(allBookmarksOverlay, selectedBookmarkId),
    [allBookmarksOverlay, selectedBookmarkId],
  );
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
      hasCornerButton
      camera={camera}
      overlays={[bookmarkOverlay, pinOverlay, placeOverlay, locationOverlay]}
    />
  );
}
