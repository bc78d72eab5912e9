import {NATIONAL_ROUTE_PREFIX} from '@infra/search/searchFormat';
import type {PoiCategory} from '@types';
import {clampNumber} from '@utils/number';

import type {RoadClass} from '../classification/roads';
import {estimatePopulation, isCapital, isInhabited} from './areas';
import type {Area, Feature} from './types';

// Importance is in ranking points. Doubling the distance to a result costs 5 of them.

const DEFAULT_POI_IMPORTANCE = 8;
const POI_IMPORTANCE: Partial<Record<PoiCategory, number>> = {
  national_park: 34,
  station: 20,
  aerodrome: 18,
  bus_station: 20,
  ferry_terminal: 18,
  border_control: 22,
  glacier: 22,
  waterfall: 22,
  peak: 14,
  lake: 14,
  river: 14,
  nature_reserve: 16,
  beach: 14,
  attraction: 16,
  museum: 15,
  zoo: 15,
  stadium: 15,
  mall: 15,
  hospital: 14,
  university: 13,
  theatre: 13,
  park: 12,
  cemetery: 11,
};

const NATIONAL_ROUTE_IMPORTANCE = 44;
const DEFAULT_STREET_IMPORTANCE = 10;
const STREET_IMPORTANCE: Partial<Record<RoadClass, number>> = {
  motorway: 24,
  trunk: 24,
  primary: 22,
  secondary: 20,
  tertiary: 17,
  pedestrian: 17,
  unclassified: 15,
  residential: 15,
  living_street: 15,
};

/** High enough that a provincial capital outranks a street of its name at any distance. */
const MIN_CAPITAL_IMPORTANCE = 70;

export function getAreaImportance(area: Area): number {
  const notabilityBonus = area.tags.wikidata ? 4 : 0;
  switch (area.category) {
    case 'province':
      return 55;
    case 'department':
      return 25;
    case 'island':
      return (area.tags.place === 'archipelago' ? 60 : 15) + notabilityBonus + getSizeBonus(area);
    case 'neighbourhood':
      return (area.tags.place === 'suburb' ? 28 : 16) + notabilityBonus;
    default: {
      const magnitude = Math.log10(Math.max(1, estimatePopulation(area) / 100));
      if (isCapital(area.tags)) {
        return MIN_CAPITAL_IMPORTANCE + 3 * magnitude;
      }
      return (isInhabited(area) ? 24 + 9 * magnitude : 10) + notabilityBonus;
    }
  }
}

function getSizeBonus({radiusM}: Feature): number {
  return clampNumber(2 * Math.log2(radiusM / 50), 0, 16);
}

export function getPoiImportance(category: PoiCategory, feature: Feature): number {
  const {wikidata, wikipedia, iata, tourism, ele} = feature.tags;
  const elevationM = category === 'peak' ? parseFloat(ele ?? '') || 0 : 0;
  return (
    (POI_IMPORTANCE[category] ?? DEFAULT_POI_IMPORTANCE) +
    (wikidata || wikipedia ? 10 : 0) +
    (tourism === 'attraction' && category !== 'attraction' ? 8 : 0) +
    (iata ? 22 : 0) +
    clampNumber(elevationM / 300, 0, 24) +
    getSizeBonus(feature)
  );
}

export function getStreetImportance(name: string, roadClass: RoadClass, lengthM: number): number {
  if (name.startsWith(NATIONAL_ROUTE_PREFIX)) {
    return NATIONAL_ROUTE_IMPORTANCE;
  }

  const lengthBonus = clampNumber(2 * Math.log2(lengthM / 1000), -2, 8);
  return (STREET_IMPORTANCE[roadClass] ?? DEFAULT_STREET_IMPORTANCE) + lengthBonus;
}
