import type {Station, TransitRoute} from '@types';
import {getShortStationName} from '@utils/transitNames';

import type {OsmRoute} from './osmRoutes';
import type {Stop} from './StopReader';

interface StopSequence {
  stations: Station[];
  via?: string;
}

function toTransitRoute({stations, via}: StopSequence): TransitRoute {
  const terminus = getShortStationName(stations[stations.length - 1].name);
  return {
    headsign: via ? `${terminus} (vía ${via.split(';')[0]})` : terminus,
    stationIds: stations.map(station => station.id),
  };
}

/** True when some sequence leads from the terminus of `stations` back to another of them. */
function hasReverseSequence({stations}: StopSequence, sequences: StopSequence[]): boolean {
  const terminus = stations[stations.length - 1];
  return sequences.some(other => {
    const index = other.stations.indexOf(terminus);
    return index !== -1 && other.stations.slice(index + 1).some(next => stations.includes(next));
  });
}

/** A branch that is mapped in one direction only is taken to run in both. */
export function createLineRoutes(
  osmRoutes: OsmRoute[],
  stationsByStop: Map<Stop, Station>,
): TransitRoute[] {
  const sequences = osmRoutes
    .map(({stops, tags}) => ({
      via: tags.via,
      stations: stops
        .flatMap(stop => stationsByStop.get(stop) ?? [])
        .filter((station, index, stations) => station !== stations[index - 1]),
    }))
    .filter(({stations}) => stations.length >= 2);
  const returnSequences = sequences
    .filter(sequence => !hasReverseSequence(sequence, sequences))
    .map(({stations, via}) => ({stations: stations.toReversed(), via}));
  const routes = [...sequences, ...returnSequences].map(toTransitRoute);
  return [...new Map(routes.map(route => [route.stationIds.join(), route])).values()];
}
