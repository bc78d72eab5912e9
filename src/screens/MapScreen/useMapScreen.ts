import {useCallback, useEffect, useLayoutEffect, useState} from 'react';

import {convertBookmarkToPlace, findBookmarkAt} from '@domain/Bookmark/bookmarkService';
import {useBookmarks} from '@domain/Bookmark/useCases/useBookmarks';
import {getPlaceZoom} from '@domain/MapStyle/framing';
import {findPressTarget, type PressTarget} from '@domain/MapStyle/pressTarget';
import {useCompletePlace} from '@domain/Place/useCases/useCompletePlace';
import {useBackButton} from '@hooks/useBackButton';
import type {MapPress} from '@services';
import type {Bookmark, LatLon, Place} from '@types';
import {formatCoordinates} from '@utils/geo';

import type {TabScreenProps} from '../screenParams';
import {useCameraControl} from './useCameraControl';
import {usePinnedPlaces} from './usePinnedPlaces';

/** The sheet in front. The list of pinned places shows when there is none. */
type FrontSheet = {type: 'layers'} | {type: 'place'; place: Place};

function findTargetPlace(target: PressTarget, pins: Place[], bookmarks: Bookmark[] = []) {
  switch (target.type) {
    case 'label':
      return target.place;
    case 'pin':
      return pins.at(target.pinIndex);
    case 'bookmark': {
      const bookmark = bookmarks.find(({id}) => id === target.bookmarkId);
      return bookmark && convertBookmarkToPlace(bookmark);
    }
  }
}

/** A bookmark can be renamed while its sheet is open. */
function refreshBookmarkName(place: Place, bookmarks: Bookmark[] = []): Place {
  const bookmark = place.kind === 'bookmark' && findBookmarkAt(bookmarks, place);
  return bookmark ? {...place, name: bookmark.name} : place;
}

export function useMapScreen({navigation, route: {params}}: TabScreenProps<'Map'>) {
  const camera = useCameraControl();
  const {fitPositions, getCenter, releaseTarget, showPosition} = camera.actions;
  const pinned = usePinnedPlaces(camera.actions);
  const {showList} = pinned;
  const {data: bookmarks} = useBookmarks();
  const [frontSheet, setFrontSheet] = useState<FrontSheet | null>(null);
  const selectedPlace = useCompletePlace(
    frontSheet?.type === 'place' ? refreshBookmarkName(frontSheet.place, bookmarks) : null,
  );
  const sheet = frontSheet?.type ?? (pinned.isActive ? 'results' : null);

  const selectPlace = useCallback(
    (place: Place, zoom?: number) => {
      setFrontSheet({type: 'place', place});
      showPosition(place, zoom);
    },
    [showPosition],
  );

  function closeSheet() {
    releaseTarget();
    setFrontSheet(null);
    if (!frontSheet) {
      showList(null);
    }
  }

  function handleMapPress(press: MapPress) {
    const target = findPressTarget(press);
    const place = target && findTargetPlace(target, pinned.places, bookmarks);
    if (place) {
      selectPlace(place);
    } else if (frontSheet) {
      closeSheet();
    }
  }

  useEffect(() => {
    const {place, pins} = params ?? {};
    if (place || pins) {
      showList(pins ?? null);
      setFrontSheet(null);
      if (place) {
        selectPlace(place, getPlaceZoom(place.category));
      } else if (pins?.places.length) {
        fitPositions(pins.places);
      }
      navigation.setParams({place: undefined, pins: undefined});
    }
  }, [fitPositions, navigation, params, selectPlace, showList]);

  useLayoutEffect(() => {
    navigation.setOptions({tabBarStyle: {display: sheet ? 'none' : 'flex'}});
  }, [navigation, sheet]);

  useBackButton(sheet ? closeSheet : null);

  return {
    camera,
    pinned,
    bookmarks,
    selectedPlace,
    /** Unlike `selectedPlace`, it does not change when the details arrive. */
    selectionKey: frontSheet?.type === 'place' ? formatCoordinates(frontSheet.place) : undefined,
    sheet,
    closeSheet,
    handleMapPress,
    selectResult: (place: Place) => selectPlace(place, getPlaceZoom(place.category)),
    dropPin: (position: LatLon) =>
      selectPlace({...position, name: '', kind: 'address', category: 'coordinates'}),
    openLayers: () => setFrontSheet({type: 'layers'}),
    openSearch: () => navigation.navigate('Search', {biasPosition: getCenter()}),
    openSettings: () => navigation.navigate('Settings'),
  };
}
