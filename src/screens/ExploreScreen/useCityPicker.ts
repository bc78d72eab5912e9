import {useState} from 'react';

import {useArticles} from '@domain/Article/useCases/useArticles';
import {MIN_QUERY_LENGTH} from '@domain/Search/parseQuery';
import {usePlaceSearch} from '@domain/Search/useCases/usePlaceSearch';
import type {LatLon, Place} from '@types';
import {getDistanceM} from '@utils/geo';

function isTown({kind, category}: Place): boolean {
  return kind === 'place' && category !== 'province';
}

/** Lists the guide's destinations, nearest first, or the towns that match the typed text. */
export function useCityPicker(origin: LatLon) {
  const [query, setQuery] = useState('');
  const {data: guides = []} = useArticles('guide');
  const {data: results} = usePlaceSearch(query, origin);

  const isSearching = query.trim().length >= MIN_QUERY_LENGTH;
  const destinations = guides
    .flatMap(({destination}) => destination?.place ?? [])
    .sort((first, second) => getDistanceM(origin, first) - getDistanceM(origin, second));

  return {
    query,
    cities: isSearching ? results?.places.filter(isTown) : destinations,
    isSearching,
    isSearchComplete: isSearching && results?.query === query,
    setQuery,
  };
}
