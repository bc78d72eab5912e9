import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {selectFramedPlaces} from '@domain/Place/selectMapPlaces';
import {useNearbyPlaces} from '@domain/Search/useCases/useNearbyPlaces';
import {type LatLon, type Place, POI_CATEGORIES_BY_GROUP, type PoiGroup} from '@types';

import type {PlaceList} from '../screenParams';
import type {CameraActions} from './useCameraControl';

const RESULT_LIMIT = 30;
/** Long enough to reach the next fuel station on any Patagonian route. */
const SEARCH_RADIUS_M = 400_000;
const NO_PLACES: Place[] = [];

interface CategorySearch {
  group: PoiGroup;
  position: LatLon;
}

export type PinnedPlaces = ReturnType<typeof usePinnedPlaces>;

/** The places pinned on the map: the results of a category chip, or a list from another screen. */
export function usePinnedPlaces({fitPositions, getCenter}: CameraActions) {
  const {t} = useTranslation();
  const [source, setSource] = useState<PlaceList | CategorySearch | null>(null);
  const search = source && 'group' in source ? source : null;
  const list = source && 'places' in source ? source : null;
  const query = useNearbyPlaces(
    search && {
      position: search.position,
      categories: POI_CATEGORIES_BY_GROUP[search.group],
      limit: RESULT_LIMIT,
      maxDistanceM: SEARCH_RADIUS_M,
    },
  );
  const places = (search ? query.data : list?.places) ?? NO_PLACES;

  useEffect(() => {
    if (search && places.length > 0) {
      fitPositions([search.position, ...selectFramedPlaces(places, search.position)]);
    }
  }, [fitPositions, places, search]);

  return {
    isActive: source !== null,
    title: search ? t(`category.groups.${search.group}`) : list?.title ?? '',
    group: search?.group,
    places,
    isLoading: query.isLoading,
    isError: query.isError,
    retry: query.refetch,
    searchGroup: (group: PoiGroup) => setSource({group, position: getCenter()}),
    showList: useCallback((nextList: PlaceList | null) => setSource(nextList), []),
  };
}
