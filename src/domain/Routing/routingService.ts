import type {OpenPack} from '@infra/openPack';
import type {Route} from '@types';
import {CodedError} from '@utils/CodedError';

import type {RouteRequest} from './routingTypes';

export interface RoutingService {
  /** Rejects with a `CodedError` whose code is a `RoutingErrorCode`. */
  findRoute(request: RouteRequest, options?: {signal?: AbortSignal}): Promise<Route>;
}

// PLACEHOLDER
export function createRoutingService(_pack: Pick<OpenPack, 'routingDatabase'>): RoutingService {
  return {findRoute: () => Promise.reject(new CodedError('no_route', 'the graph is empty'))};
}
