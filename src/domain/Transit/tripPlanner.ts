import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {TransitLine, TransitRoute} from '@types';

import type {TransitTrip, TripPlan, TripSegment} from './transitTypes';

const MINUTES_PER_STOP = 2;
export const MINUTES_PER_TRANSFER = 4;

/** The best known way to reach a station. The origin has no ride. */
interface Arrival {
  stopCount: number;
  ride?: Ride;
}

interface Ride {
  line: TransitLine;
  route: TransitRoute;
  boardingIndex: number;
  alightingIndex: number;
  previous: Arrival;
}

type ArrivalsByStationId = Map<string, Arrival>;

/** Returns the ride of fewest total stops to each station that `route` reaches from `origins`. */
function findRouteRides(line: TransitLine, route: TransitRoute, origins: ArrivalsByStationId) {
  const rides: Ride[] = [];
  let previous: Arrival | undefined;
  let boardingIndex = 0;
  route.stationIds.forEach((stationId, stopIndex) => {
    const ride = previous && {line, route, previous, boardingIndex, alightingIndex: stopIndex};
    const origin = origins.get(stationId);
    if (ride) {
      rides.push(ride);
    }
    if (origin && (!ride || origin.stopCount < getTotalStopCount(ride))) {
      previous = origin;
      boardingIndex = stopIndex;
    }
  });
  return rides;
}

function getTotalStopCount({previous, boardingIndex, alightingIndex}: Ride): number {
  return previous.stopCount + alightingIndex - boardingIndex;
}

/** Takes one more train from each of `origins`, to the stations that are not in `reachedIds`. */
function findNextArrivals(
  index: TransitIndex,
  origins: ArrivalsByStationId,
  reachedIds: Set<string>,
): ArrivalsByStationId {
  const arrivals: ArrivalsByStationId = new Map();
  const rides = index.lines.flatMap(line =>
    line.routes.flatMap(route => findRouteRides(line, route, origins)),
  );
  for (const ride of rides) {
    const stopCount = getTotalStopCount(ride);
    for (const stationId of index.getInterchangeIds(ride.route.stationIds[ride.alightingIndex])) {
      const bestStopCount = arrivals.get(stationId)?.stopCount ?? Infinity;
      if (!reachedIds.has(stationId) && stopCount < bestStopCount) {
        arrivals.set(stationId, {stopCount, ride});
      }
    }
  }
  return arrivals;
}

function includesSequence({stationIds}: TransitRoute, sequence: string[]): boolean {
  return stationIds.some((_, start) =>
    sequence.every((stationId, offset) => stationIds[start + offset] === stationId),
  );
}

function createSegment(index: TransitIndex, ride: Ride): TripSegment {
  const {line, route, boardingIndex, alightingIndex} = ride;
  const stationIds = route.stationIds.slice(boardingIndex, alightingIndex + 1);
  const stations = stationIds.map(stationId => index.getStation(stationId));
  const routes = line.routes.filter(candidate => includesSequence(candidate, stationIds));
  const stopCount = alightingIndex - boardingIndex;
  return {
    line,
    headsigns: [...new Set(routes.map(({headsign}) => headsign))],
    from: stations[0],
    intermediateStations: stations.slice(1, -1),
    to: stations[stopCount],
    stopCount,
    durationMinutes: stopCount * MINUTES_PER_STOP,
  };
}

function createTrip(index: TransitIndex, arrival: Arrival): TransitTrip {
  const segments = [];
  for (let {ride} = arrival; ride; ride = ride.previous.ride) {
    segments.unshift(createSegment(index, ride));
  }
  const {stopCount} = arrival;
  const transferCount = segments.length - 1;
  const durationMinutes = stopCount * MINUTES_PER_STOP + transferCount * MINUTES_PER_TRANSFER;
  return {segments, transferCount, stopCount, durationMinutes};
}

/**
 * Finds the trip with the fewest transfers, then the fewest stops, by a breadth-first search whose
 * every level is one ride. Each change of train is a transfer, also within one line.
 */
export function planTrip(index: TransitIndex, fromId: string, toId: string): TripPlan {
  const originIds = index.getInterchangeIds(fromId);
  if (originIds.includes(toId)) {
    return {status: fromId === toId ? 'same_station' : 'same_interchange'};
  }
  const reachedIds = new Set<string>();
  let arrivals: ArrivalsByStationId = new Map(originIds.map(id => [id, {stopCount: 0}]));
  while (arrivals.size > 0) {
    const destinationArrival = arrivals.get(toId);
    if (destinationArrival) {
      return {status: 'found', trip: createTrip(index, destinationArrival)};
    }
    arrivals.forEach((_, stationId) => reachedIds.add(stationId));
    arrivals = findNextArrivals(index, arrivals, reachedIds);
  }
  return {status: 'no_connection'};
}
