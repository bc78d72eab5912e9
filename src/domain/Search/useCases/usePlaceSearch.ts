import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {usePack} from '@hooks/usePack';
import type {LatLon} from '@types';

import {useBookmarks} from '../../Bookmark/useCases/useBookmarks';

const RESULT_CACHE_TIME_MS = 30_000;

/**
 * Each text has its own query key, so a late reply never replaces a newer one. The previous
 * results stay, with their own `query`, until the next arrive.
 */
export function usePlaceSearch(query: string, biasPosition: LatLon) {
  const {manifest, searchService} = usePack();
  const {data: bookmarks, dataUpdatedAt: bookmarksUpdatedAt} = useBookmarks();

  return useQuery({
    queryKey: ['search', manifest.dataVersion, 'text', query, biasPosition, bookmarksUpdatedAt],
    queryFn: () => ({query, places: searchService.searchPlaces({query, biasPosition, bookmarks})}),
    placeholderData: keepPreviousData,
    gcTime: RESULT_CACHE_TIME_MS,
  });
}
