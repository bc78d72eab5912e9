import {useQuery} from '@tanstack/react-query';

import {usePack} from '@hooks/usePack';

import {useTransitService} from './useTransitService';

export function useCityQueryKey(cityId: string) {
  return ['transit', usePack().manifest.dataVersion, cityId];
}

export function useCityTransit(cityId: string) {
  const service = useTransitService();
  return useQuery({
    queryKey: useCityQueryKey(cityId),
    queryFn: () => service.loadCity(cityId),
    // Only a city that failed to download is stale, so only it is loaded again.
    refetchOnReconnect: true,
  });
}
