import {MutationCache, onlineManager, QueryClient} from '@tanstack/react-query';

import type {ConnectivityService} from '@services';

/** Queries read local data by default: they run offline and stay fresh until invalidated. */
export function createQueryClient(
  connectivity: ConnectivityService,
  onMutationError: (error: Error) => void,
): QueryClient {
  onlineManager.setEventListener(setOnline => connectivity.watchConnectivity(setOnline));

  return new QueryClient({
    mutationCache: new MutationCache({onError: onMutationError}),
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: Infinity, structuralSharing: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
