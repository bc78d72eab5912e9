import {skipToken, useQuery} from '@tanstack/react-query';

import {usePack} from '@hooks/usePack';

import type {RouteRequest} from '../../Routing/routingTypes';
import {createIndexedRoute} from '../indexedRoute';

/** A new or null `request` cancels the calculation in progress. */
export function usePlannedRoute(request: RouteRequest | null) {
  const {manifest, routingService} = usePack();

  return useQuery({
    queryKey: ['route', manifest.dataVersion, request],
    queryFn:
      request === null
        ? skipToken
        : async ({signal}) => createIndexedRoute(await routingService.findRoute(request, {signal})),
    // A long route takes megabytes, and is quick to calculate again.
    gcTime: 0,
  });
}
