import {useInfiniteQuery} from '@tanstack/react-query';

import {usePack} from '@hooks/usePack';

import type {NearbyRequest} from '../searchService';

const NEARBY_PAGE_SIZE = 30;

export function useNearbyPlacePages(request: Pick<NearbyRequest, 'position' | 'categories'>) {
  const {manifest, searchService} = usePack();

  return useInfiniteQuery({
    queryKey: ['search', manifest.dataVersion, 'nearbyPages', request],
    queryFn: ({pageParam: offset}) =>
      searchService.findNearbyPlaces({...request, offset, limit: NEARBY_PAGE_SIZE}),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _, lastOffset) =>
      lastPage.length === NEARBY_PAGE_SIZE ? lastOffset + NEARBY_PAGE_SIZE : undefined,
  });
}
