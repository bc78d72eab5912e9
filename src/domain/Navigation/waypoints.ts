import type {LatLon, Place} from '@types';

import type {RouteRequest} from '../Routing/routingTypes';

export type Waypoint = Place | 'current_location';

/** Replaces the waypoint at `index`. An index past the end adds a stop before the destination. */
export function setWaypoint(waypoints: Waypoint[], index: number, waypoint: Waypoint): Waypoint[] {
  return index < waypoints.length
    ? waypoints.toSpliced(index, 1, waypoint)
    : waypoints.toSpliced(-1, 0, waypoint);
}

/** Returns null when a waypoint is the current location and `userPosition` is unknown. */
export function getRoutePositions(
  waypoints: Waypoint[],
  userPosition: LatLon | null,
): Pick<RouteRequest, 'from' | 'via' | 'to'> | null {
  const positions = waypoints
    .map(waypoint => (waypoint === 'current_location' ? userPosition : waypoint))
    .filter(position => position !== null)
    .map(({lat, lon}) => ({lat, lon}));
  return positions.length < waypoints.length
    ? null
    : {from: positions[0], via: positions.slice(1, -1), to: positions[positions.length - 1]};
}
