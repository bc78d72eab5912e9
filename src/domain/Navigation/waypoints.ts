import type {LatLon, Place} from '@types';

import type {RouteRequest} from '../Routing/routingTypes';

export type Waypoint = Place | 'current_location';

/** Returns null when `waypoint` is the current location and `userPosition` is unknown. */
export function getWaypointPosition(
  waypoint: Waypoint,
  userPosition: LatLon | null,
): LatLon | null {
  const position = waypoint === 'current_location' ? userPosition : waypoint;
  return position && {lat: position.lat, lon: position.lon};
}

/** Replaces the waypoint at `index`. An index past the end adds a stop before the destination. */
export function setWaypoint(waypoints: Waypoint[], index: number, waypoint: Waypoint): Waypoint[] {
  return index < waypoints.length
    ? waypoints.toSpliced(index, 1, waypoint)
    : waypoints.toSpliced(-1, 0, waypoint);
}

/** Returns null while the position of a waypoint is unknown. */
export function getRoutePositions(
  waypoints: Waypoint[],
  userPosition: LatLon | null,
): Pick<RouteRequest, 'from' | 'via' | 'to'> | null {
  const positions = waypoints
    .map(waypoint => getWaypointPosition(waypoint, userPosition))
    .filter(position => position !== null);
  return positions.length < waypoints.length
    ? null
    : {from: positions[0], via: positions.slice(1, -1), to: positions[positions.length - 1]};
}
