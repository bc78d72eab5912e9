import type {PlaceCategory} from '@types';

import type {OsmTags} from '../osm/types';

const PLACE_CATEGORY_BY_VALUE = new Map<string | undefined, PlaceCategory>([
  ['state', 'province'],
  ['province', 'province'],
  ['city', 'city'],
  ['town', 'town'],
  ['village', 'village'],
  ['hamlet', 'hamlet'],
  ['locality', 'hamlet'],
  ['isolated_dwelling', 'hamlet'],
  ['borough', 'neighbourhood'],
  ['suburb', 'neighbourhood'],
  ['quarter', 'neighbourhood'],
  ['neighbourhood', 'neighbourhood'],
  ['archipelago', 'island'],
  ['island', 'island'],
  ['islet', 'island'],
]);

export const COUNTRY_ADMIN_LEVEL = 2;
export const PROVINCE_ADMIN_LEVEL = 4;

/** Returns undefined for anything but an administrative boundary. */
export function getAdminLevel(tags: OsmTags): number | undefined {
  return (tags.boundary === 'administrative' && Number(tags.admin_level)) || undefined;
}

/** Returns the admin level that a place is the capital of. A bare `capital=yes` names none. */
export function getCapitalLevel({capital, admin_level: adminLevel}: OsmTags): number | undefined {
  return Number(capital === 'yes' ? adminLevel : capital) || undefined;
}

/** Classifies by the `place` tag. A province's boundary is a province with or without it. */
export function classifyPlace(tags: OsmTags): PlaceCategory | undefined {
  return getAdminLevel(tags) === PROVINCE_ADMIN_LEVEL
    ? 'province'
    : PLACE_CATEGORY_BY_VALUE.get(tags.place);
}

/** Accepts thousands separators ("12.500"). Returns 0 when the population is not mapped. */
export function getPopulation({population = ''}: OsmTags): number {
  return Math.max(0, parseInt(population.replace(/[., ](?=\d{3}\b)/g, ''), 10) || 0);
}

/** Prefers the Spanish name, which is the Argentine one where they differ ("Islas Malvinas"). */
export function getDisplayName(tags: OsmTags): string | undefined {
  return tags['name:es-AR'] ?? tags['name:es'] ?? tags.name;
}
