import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {MAX_QUERY_LENGTH, MIN_QUERY_LENGTH} from '@domain/Search/parseQuery';
import {useRecentSearches} from '@domain/Search/useCases/useRecentSearches';
import {useUserPosition} from '@hooks/useLocation';
import {getPlaceTitle} from '@i18n/placeText';
import type {Place} from '@types';
import {CAPITAL_POSITION} from '@utils/geo';

import type {PlaceList, StackScreenProps} from '../screenParams';

export function useSearchScreen({navigation, route: {params}}: StackScreenProps<'Search'>) {
  const {t} = useTranslation();
  const {recentSearches, addRecentSearch, clearRecentSearches} = useRecentSearches();
  const userPosition = useUserPosition();
  const waypointIndex = params?.waypointIndex;

  const [text, setText] = useState(params?.query ?? '');
  // A link can bring a new query while the screen is open.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setText(params?.query ?? '');
  }

  // The bias stays at the first fix, so that results do not reorder under a moving user's finger.
  const [firstPosition, setFirstPosition] = useState(userPosition);
  if (userPosition && !firstPosition) {
    setFirstPosition(userPosition);
  }

  const openPlace = useCallback(
    (result: Place, pins?: PlaceList) => {
      const place = {...result, name: getPlaceTitle(result, t)};
      // A copy of a bookmark would outlive its renaming or deletion.
      if (place.kind !== 'bookmark') {
        addRecentSearch({type: 'place', place: result});
      }
      Keyboard.dismiss();
      if (waypointIndex === undefined) {
        navigation.popTo('Tabs', {screen: 'Map', params: {place, pins}});
      } else {
        navigation.popTo('RoutePlanner', {pickedWaypoint: {waypointIndex, place}}, {merge: true});
      }
    },
    [addRecentSearch, navigation, t, waypointIndex],
  );

  const showOnMap = useCallback(
    (pins: PlaceList) => {
      Keyboard.dismiss();
      navigation.popTo('Tabs', {screen: 'Map', params: {pins}});
    },
    [navigation],
  );

  function applySuggestion(suggestion: string): void {
    setText(suggestion);
    Keyboard.dismiss();
  }

  function submitText(): void {
    const submittedQuery = text.trim();
    if (submittedQuery.length >= MIN_QUERY_LENGTH && submittedQuery.length <= MAX_QUERY_LENGTH) {
      addRecentSearch({type: 'query', query: submittedQuery});
    }
  }

  const waypointActions = waypointIndex !== undefined && {
    onPickCurrentLocation: () =>
      navigation.popTo(
        'RoutePlanner',
        {pickedWaypoint: {waypointIndex, place: 'current_location'}},
        {merge: true},
      ),
    onPickOnMap: () =>
      navigation.navigate('PinPicker', {waypointIndex, initialPosition: params?.waypointPosition}),
  };

  return {
    text,
    setText,
    submitText,
    applySuggestion,
    hasQuery: text.trim().length >= MIN_QUERY_LENGTH,
    biasPosition: params?.biasPosition ?? firstPosition ?? CAPITAL_POSITION,
    userPosition,
    recentSearches,
    clearRecentSearches,
    waypointActions,
    openPlace,
    showOnMap,
    goBack: navigation.goBack,
  };
}
