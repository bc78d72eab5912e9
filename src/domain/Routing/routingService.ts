import type {OpenPack} from '@infra/openPack';
import type {Route} from '@types';
import {runInSlices} from '@utils/computation';

import {GraphReader} from './graph/GraphReader';
import {planRoute} from './planRoute';
import type {RouteRequest} from './routingTypes';

export interface RoutingService {
  /** Rejects with a `CodedError` whose code is a `RoutingErrorCode`. */
  findRoute(request: RouteRequest, options?: {signal?: AbortSignal}): Promise<Route>;
}

export function createRoutingService(pack: Pick<OpenPack, 'routingDatabase'>): RoutingService {
  return {
    findRoute: (request, {signal} = {}) =>
      runInSlices(planRoute(new GraphReader(pack.routingDatabase), request), signal),
  };
}
