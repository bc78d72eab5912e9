import type {LatLon} from '@types';
import {offsetPosition} from '@utils/geo';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

import type {OsmExtract} from './OsmExtract';
import type {Route, RouteLeg} from './routes';

const MILESTONE_INTERVAL_KM = 10;
const FUEL_OFFSET_M = 120;
const ROADSIDE_SETBACK_M = 20;
/** YPF appears most, because it runs about half of the country's stations. */
const FUEL_BRANDS = ['YPF', 'Shell', 'YPF', 'Axion', 'YPF', 'Puma'];
/** Stops with no dependable fuel. Bajo Caracoles leaves Ruta 40 its longest gap in Patagonia. */
const TOWNS_WITHOUT_FUEL = ['Bajo Caracoles', 'Bardas Blancas', 'La Poma', 'Las Cuevas', 'Leleque'];

/** Adds a fuel station at each point where a route enters a town. */
export function addFuelStations(extract: OsmExtract, legs: RouteLeg[]): void {
  const servedEntrances = new Set<string>();
  const departures = legs.flatMap(({stops, path}) => [
    {stop: stops[0], path},
    {stop: stops[1], path: path.toReversed()},
  ]);
  for (const {stop, path} of departures) {
    const entrance = `${path[0].lat.toFixed(5)},${path[0].lon.toFixed(5)}`;
    if (
      'name' in stop &&
      !TOWNS_WITHOUT_FUEL.includes(stop.name) &&
      !servedEntrances.has(entrance)
    ) {
      const brand = FUEL_BRANDS[servedEntrances.size % FUEL_BRANDS.length];
      servedEntrances.add(entrance);
      extract.addNode(locateRoadside(path, FUEL_OFFSET_M), {
        amenity: 'fuel',
        name: brand,
        brand,
        'addr:city': stop.name,
        'is_in:state': stop.province,
      });
    }
  }
}

export function addMilestones(extract: OsmExtract, {legs, startKm}: Route): void {
  if (startKm === undefined) {
    return;
  }
  const path = legs.flatMap(leg => leg.path);
  const endKm = startKm + getCumulativeDistancesM(path)[path.length - 1] / 1000;
  const firstKm = Math.ceil(startKm / MILESTONE_INTERVAL_KM) * MILESTONE_INTERVAL_KM;
  for (let distanceKm = firstKm; distanceKm < endKm; distanceKm += MILESTONE_INTERVAL_KM) {
    extract.addNode(locateRoadside(path, (distanceKm - startKm) * 1000), {
      highway: 'milestone',
      distance: String(distanceKm),
      ref: legs[0].tags.ref,
    });
  }
}

function locateRoadside(path: LatLon[], offsetM: number): LatLon {
  const {position, bearingDeg} = locateAlongPolyline(path, getCumulativeDistancesM(path), offsetM);
  return offsetPosition(position, bearingDeg + 90, ROADSIDE_SETBACK_M);
}
