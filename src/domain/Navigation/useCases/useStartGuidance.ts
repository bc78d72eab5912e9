import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {useContainer} from '@hooks/useContainer';
import {usePack} from '@hooks/usePack';
import type {Route} from '@types';
import {getDistanceM} from '@utils/geo';

import type {Waypoint} from '../waypoints';

const MAX_ORIGIN_DRIFT_M = 40;

/** Starts guidance. A route from the current location is refreshed if the user has since moved. */
export function useStartGuidance() {
  const {locationStore, navigationStore} = useContainer();
  const {routingService, searchService} = usePack();

  const refreshController = useRef<AbortController>(null);
  // Leaving the planner during the refresh must not start guidance.
  useEffect(() => () => refreshController.current?.abort(), []);

  async function refreshRoute(route: Route): Promise<Route> {
    refreshController.current = new AbortController();
    const {signal} = refreshController.current;
    const {fix} = locationStore.getState();
    const {mode, from, via, to, avoid} = route;
    return fix && getDistanceM(fix, from) > MAX_ORIGIN_DRIFT_M
      ? routingService.findRoute(
          {mode, from: fix, via, to, avoid, headingDeg: fix.courseDeg},
          {signal},
        )
      : route;
  }

  return useMutation({
    async mutationFn({route, waypoints}: {route: Route; waypoints: Waypoint[]}) {
      const [origin, ...targets] = waypoints;
      const targetPositions = [...route.via, route.to];
      const places = targets.map((target, index) =>
        target === 'current_location'
          ? searchService.reverseGeocode(targetPositions[index])
          : target,
      );
      const currentRoute = origin === 'current_location' ? await refreshRoute(route) : route;
      navigationStore.getState().startGuidance(currentRoute, {
        stops: places.slice(0, -1),
        destination: places[places.length - 1],
      });
    },
  });
}
