import type {LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {groupLinkedItems} from '@utils/collections';
import {getDistanceM} from '@utils/geo';

import {
  getCapitalLevel,
  getDisplayName,
  getPopulation,
  PROVINCE_ADMIN_LEVEL,
} from '../classification/places';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmNode} from '../osm/types';
import {createSlug} from './ids';
import type {OsmRoute} from './osmRoutes';

export interface CityRoutes {
  id: string;
  name: string;
  routes: OsmRoute[];
}

/** A route serves the places, and joins the routes, within this distance of one of its stops. */
const SERVICE_RADIUS_M = 5_000;
const SETTLEMENT_VALUES = new Set<string | undefined>(['city', 'town', 'village']);

function isServed(position: LatLon, route: OsmRoute): boolean {
  return route.stops.some(stop => getDistanceM(stop, position) < SERVICE_RADIUS_M);
}

/** True for the capital of the country or of a province, and false for a department's seat. */
function isCapital({tags}: OsmNode): boolean {
  const level = getCapitalLevel(tags);
  return level === undefined ? tags.capital === 'yes' : level <= PROVINCE_ADMIN_LEVEL;
}

/** A capital outranks a larger suburb, as Mendoza does Godoy Cruz. */
function readSettlementsByImportance(reader: OsmReader): OsmNode[] {
  return [...reader.iterateNodes(['place'])]
    .filter(({tags}) => SETTLEMENT_VALUES.has(tags.place) && getDisplayName(tags))
    .sort(
      (first, second) =>
        Number(isCapital(second)) - Number(isCapital(first)) ||
        getPopulation(second.tags) - getPopulation(first.tags),
    );
}

/** Names each cluster of routes after the main settlement that it serves. Largest first. */
export function groupRoutesByCity(reader: OsmReader, osmRoutes: OsmRoute[]): CityRoutes[] {
  const settlements = readSettlementsByImportance(reader);
  const clusters = groupLinkedItems(osmRoutes, (first, second) =>
    first.stops.some(stop => isServed(stop, second)),
  );
  const citiesById = new Map<string, CityRoutes>();
  for (const routes of clusters) {
    const settlement = settlements.find(node => routes.some(route => isServed(node, route)));
    const name = getDisplayName(settlement?.tags ?? {}) ?? routes[0].stops[0].name;
    const id = createSlug(name);
    getOrCreate(citiesById, id, () => ({id, name, routes: []})).routes.push(...routes);
  }
  return [...citiesById.values()].sort(
    (first, second) => second.routes.length - first.routes.length,
  );
}
