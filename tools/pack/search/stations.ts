import {getTextKey} from '@infra/search/tokenizer';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';

import type {TransitMapData, TransitMapStation} from '../transit/transitMapData';
import {mergeDuplicate} from './pois';
import type {RegionLocator} from './RegionLocator';
import type {Entry} from './types';

const SERVED_STATION_IMPORTANCE = 27;
const SAME_NAME_DISTANCE_M = 400;
const ANY_NAME_DISTANCE_M = 60;

function createStation(
  {name, mode, lineRefs, lat, lon}: TransitMapStation,
  transit: TransitMapData,
  locator: RegionLocator,
): Entry {
  const lines = lineRefs.flatMap(ref => {
    const line = transit.lines.find(candidate => candidate.ref === ref);
    return line ? {ref, name: line.name, color: line.color, mode: line.mode} : [];
  });
  return {
    id: 0,
    name,
    altNames: [],
    category: 'station',
    importance: SERVED_STATION_IMPORTANCE,
    position: {lat, lon},
    radiusM: 0,
    region: locator.locatePosition({lat, lon}),
    facets: [mode],
    details: {lines},
  };
}

function findServedStation(stations: readonly Entry[], poi: Entry): Entry | undefined {
  const poiKey = getTextKey(poi.name);
  const getDistanceToPoiM = (station: Entry) => getDistanceM(station.position, poi.position);
  const nearbyStations = stations.filter(
    station => getDistanceToPoiM(station) < SAME_NAME_DISTANCE_M,
  );
  // A station's own name may add a qualifier, as in "Callao (B)".
  const sameNameCandidates = nearbyStations.filter(({name}) => poiKey.includes(getTextKey(name)));
  return (
    findMinimum(sameNameCandidates, getDistanceToPoiM) ??
    findMinimum(nearbyStations, getDistanceToPoiM, ANY_NAME_DISTANCE_M)
  );
}

/** Adds the stations of the transit planner, with their lines, in place of the same POIs. */
export function mergeServedStations(
  pois: readonly Entry[],
  transit: TransitMapData,
  locator: RegionLocator,
): Entry[] {
  const stations = transit.stations.map(station => createStation(station, transit, locator));
  const otherPois = [];
  for (const poi of pois) {
    const station = poi.category === 'station' && findServedStation(stations, poi);
    if (station) {
      mergeDuplicate(station, poi);
    } else {
      otherPois.push(poi);
    }
  }
  return [...stations, ...otherPois];
}
