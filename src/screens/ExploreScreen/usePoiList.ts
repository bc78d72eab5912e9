import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useNearbyPlacePages} from '@domain/Search/useCases/useNearbyPlacePages';
import {type LatLon, type Place, POI_CATEGORIES_BY_GROUP, type PoiGroup} from '@types';
import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

/** The list keeps its order and loaded pages until the user has moved this far. */
const REFRESH_DISTANCE_M = 500;

function useAnchoredPosition(position: LatLon | null): LatLon | null {
  const [anchor, setAnchor] = useState(position);
  if (position && (!anchor || getDistanceM(anchor, position) > REFRESH_DISTANCE_M)) {
    setAnchor(position);
  }
  return position && anchor;
}

export function usePoiList(userPosition: LatLon | null) {
  const {t} = useTranslation();
  const [group, setGroup] = useState<PoiGroup>('sights');
  const [city, setCity] = useState<Place | null>(null);
  const [isPickingCity, setIsPickingCity] = useState(false);

  const anchoredPosition = useAnchoredPosition(userPosition);
  const origin = city ?? anchoredPosition ?? CAPITAL_POSITION;
  const query = useNearbyPlacePages({position: origin, categories: POI_CATEGORIES_BY_GROUP[group]});

  return {
    group,
    origin,
    anchoredPosition,
    originName: city?.name ?? t(userPosition ? 'explore.pois.nearMe' : 'explore.pois.capital'),
    places: query.data?.pages.flat() ?? [],
    status: query.status,
    isPickingCity,
    setGroup,
    setIsPickingCity,
    /** Null selects the user's position. */
    selectCity(nextCity: Place | null) {
      setCity(nextCity);
      setIsPickingCity(false);
    },
    reloadPlaces: query.refetch,
    loadNextPage: () => query.hasNextPage && query.fetchNextPage({cancelRefetch: false}),
  };
}
