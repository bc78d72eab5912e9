import type {Station, TransitLine} from '@types';
import {getConsecutivePairs, groupLinkedItems} from '@utils/collections';
import {getDistanceM} from '@utils/geo';

import {getStationNameKey, type OsmStation} from './stations';

/** The longest passage between differently named Subte stations is about 230 m. */
const ANY_NAME_DISTANCE_M = 240;
/** It spans the terminals of Retiro, and not the two stations named Callao. */
const SAME_NAME_DISTANCE_M = 400;

function isMappedInterchange(first: OsmStation, second: OsmStation): boolean {
  return first.stops.some(({stopAreaId, stopAreaGroupId}) =>
    second.stops.some(
      stop =>
        (stopAreaId !== undefined && stopAreaId === stop.stopAreaId) ||
        (stopAreaGroupId !== undefined && stopAreaGroupId === stop.stopAreaGroupId),
    ),
  );
}

/** Joins stations by their stop areas and stop area groups, and by distance for lack of these. */
export function findInterchanges(osmStations: OsmStation[], lines: TransitLine[]): string[][] {
  const stations = osmStations.map(({station}) => station);
  const hops = lines.flatMap(line =>
    line.routes.flatMap(route => getConsecutivePairs(route.stationIds)),
  );

  function getStationAndNeighbors({id}: Station): Station[] {
    const ids = hops.filter(hop => hop.includes(id)).flat();
    return stations.filter(station => ids.includes(station.id));
  }

  /** Lines connect where they are closest: Avenida de Mayo with Lima, and not with Piedras. */
  function isClosestPair(first: Station, second: Station): boolean {
    const distanceM = getDistanceM(first, second);
    const others = getStationAndNeighbors(second);
    return getStationAndNeighbors(first).every(station =>
      others.every(other => getDistanceM(station, other) >= distanceM),
    );
  }

  function isWithinWalk(first: Station, second: Station): boolean {
    const distanceM = getDistanceM(first, second);
    if (distanceM > SAME_NAME_DISTANCE_M || first.lineIds.some(id => second.lineIds.includes(id))) {
      return false;
    }
    const hasSameName = getStationNameKey(first.name) === getStationNameKey(second.name);
    return hasSameName || (distanceM <= ANY_NAME_DISTANCE_M && isClosestPair(first, second));
  }

  return groupLinkedItems(
    osmStations,
    (first, second) =>
      isMappedInterchange(first, second) || isWithinWalk(first.station, second.station),
  )
    .filter(group => group.length > 1)
    .map(group => group.map(({station}) => station.id));
}
