import type {TransitTopology} from '@types';

import type {OsmReader} from '../osm/OsmReader';
import {type CityRoutes, groupRoutesByCity} from './cities';
import {findInterchanges} from './interchanges';
import {createLineRoutes} from './lineRoutes';
import {groupRoutesByLine, type OsmLine} from './lines';
import {readOsmRoutes} from './osmRoutes';
import {groupStopsByStation} from './stations';
import {traceTracks} from './tracks';

export interface DerivedCity {
  id: string;
  name: string;
  topology: TransitTopology;
  osmLines: OsmLine[];
}

/** False for a line whose mapped stops all belong to one station. */
function hasSeveralStations(line: OsmLine): boolean {
  return line.osmRoutes.some(
    route => groupStopsByStation([{...line, osmRoutes: [route]}]).length > 1,
  );
}

function deriveCity(reader: OsmReader, city: CityRoutes): DerivedCity {
  const osmLines = groupRoutesByLine(city).filter(hasSeveralStations);
  const osmStations = groupStopsByStation(osmLines);
  const stationsByStop = new Map(
    osmStations.flatMap(({station, stops}) => stops.map(stop => [stop, station] as const)),
  );
  const lines = osmLines.map(({osmRoutes, ...line}) => ({
    ...line,
    routes: createLineRoutes(osmRoutes, stationsByStop),
  }));
  const osmRoutes = osmLines.flatMap(line => line.osmRoutes);
  const topology = {
    lines,
    stations: osmStations.map(({station}) => station),
    interchanges: findInterchanges(osmStations, lines),
    tracks: traceTracks(reader, osmRoutes, stationsByStop),
  };
  return {id: city.id, name: city.name, topology, osmLines};
}

/** Derives the network of every city from the route relations. The largest comes first. */
export function deriveCities(reader: OsmReader): DerivedCity[] {
  return groupRoutesByCity(reader, readOsmRoutes(reader))
    .map(city => deriveCity(reader, city))
    .filter(({osmLines}) => osmLines.length > 0);
}
