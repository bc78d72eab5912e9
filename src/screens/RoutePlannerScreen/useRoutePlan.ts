import {useEffect, useMemo, useState} from 'react';

import {isFixCurrent} from '@domain/Navigation/motion';
import {usePlannedRoute} from '@domain/Navigation/useCases/usePlannedRoute';
import {getRoutePositions, type Waypoint} from '@domain/Navigation/waypoints';
import type {RoutingErrorCode} from '@domain/Routing/routingTypes';
import {useLiveFix, useLocationStatus} from '@hooks/useLocation';
import {useSettings} from '@hooks/useSettings';
import type {LatLon, TravelMode} from '@types';
import {hasErrorCode} from '@utils/CodedError';

const ORIGIN_STEP_M = 50;
const ERROR_CODES: RoutingErrorCode[] = [
  'no_route',
  'same_point',
  'outside_coverage',
  'walk_too_long',
  'too_many_stops',
  'cancelled',
];

type PlanFailure = RoutingErrorCode | 'unknown';
export type PlanStatus = 'ready' | 'calculating' | 'locating' | 'location_off' | PlanFailure;

export function getPlanFailure(error: Error): PlanFailure {
  return ERROR_CODES.find(code => hasErrorCode(error, code)) ?? 'unknown';
}

/** Follows the user until the first good fix, so that the route does not change as they read it. */
function useSettledPosition(): LatLon | null {
  const [isSettled, setIsSettled] = useState(false);
  const fix = useLiveFix(isSettled ? Infinity : ORIGIN_STEP_M);
  useEffect(() => setIsSettled(isFixCurrent(fix, Date.now())), [fix]);
  return fix;
}

export function useRoutePlan(waypoints: Waypoint[], mode: TravelMode) {
  const {avoid} = useSettings().settings;
  const {status: locationStatus} = useLocationStatus();
  const userPosition = useSettledPosition();
  const request = useMemo(() => {
    const positions = getRoutePositions(waypoints, userPosition);
    return positions && {...positions, mode, avoid: mode === 'car' ? avoid : []};
  }, [waypoints, userPosition, mode, avoid]);
  const [cancelledRequest, setCancelledRequest] = useState<typeof request>();
  const isCancelled = request === cancelledRequest;
  const query = usePlannedRoute(isCancelled ? null : request);

  function getStatus(): PlanStatus {
    if (request === null) {
      return locationStatus === 'granted' || locationStatus === 'approximate'
        ? 'locating'
        : 'location_off';
    }
    if (isCancelled) {
      return 'cancelled';
    }
    if (query.error) {
      return getPlanFailure(query.error);
    }
    return query.data ? 'ready' : 'calculating';
  }

  return {
    status: getStatus(),
    indexedRoute: query.data ?? null,
    userPosition,
    cancelCalculation: () => setCancelledRequest(request),
    retryCalculation: () => (isCancelled ? setCancelledRequest(undefined) : query.refetch()),
  };
}
