import type {Facet} from '@infra/search/indexTags';
import type {EntryDetails} from '@infra/search/searchFormat';
import {getTextKey} from '@infra/search/tokenizer';
import type {Category, PoiCategory} from '@types';
import {getPoiGroup} from '@utils/category';
import {getOrCreate} from '@utils/collections';
import {getDistanceM} from '@utils/geo';

import {getDisplayName} from '../classification/places';
import {classifyPoi, POI_KEYS} from '../classification/pois';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmTags} from '../osm/types';
import {readAltNames, selectAltNames} from './altNames';
import {iterateFeatures} from './features';
import {getPoiImportance} from './importance';
import type {RegionLocator} from './RegionLocator';
import type {Entry, Feature} from './types';

/** The categories that are worth finding even without a name. */
const UNNAMED_CATEGORIES = new Set<Category | undefined>([
  'atm',
  'bank',
  'border_control',
  'bus_station',
  'camp_site',
  'car_repair',
  'charging_station',
  'clinic',
  'drinking_water',
  'fire_station',
  'fuel',
  'hospital',
  'parking',
  'pharmacy',
  'police',
  'post_office',
  'supermarket',
  'toilets',
  'toll_booth',
  'tyres',
  'viewpoint',
]);

/** POIs of one name and group are the same place within this distance. */
const DUPLICATE_DISTANCE_M = 150;
/** Branches of a chain, like unnamed POIs, can face each other across a street. */
const BRANCH_DUPLICATE_DISTANCE_M = 25;
const DUPLICATE_DISTANCES_M: Partial<Record<Category, number>> = {
  river: 100_000,
  national_park: 100_000,
  nature_reserve: 20_000,
  glacier: 10_000,
  aerodrome: 3_000,
  lake: 3_000,
  peak: 1_000,
  border_control: 1_000,
  toll_booth: 500,
  hospital: 400,
  museum: 400,
  park: 400,
};

function getPoiName(tags: OsmTags): string {
  return getDisplayName(tags) ?? tags.brand ?? (tags.amenity === 'atm' ? tags.operator : '') ?? '';
}

function isSearchable(tags: OsmTags): boolean {
  const category = classifyPoi(tags);
  return getPoiName(tags)
    ? category !== undefined
    : UNNAMED_CATEGORIES.has(category) && tags.access !== 'private';
}

function readDetails(tags: OsmTags): EntryDetails | undefined {
  const street = tags['addr:street'];
  const details = {
    address: street && `${street} ${tags['addr:housenumber'] ?? ''}`.trim(),
    openingHours: tags.opening_hours,
    phone: (tags.phone ?? tags['contact:phone'])?.split(';')[0].trim(),
    website: (tags.website ?? tags['contact:website'])?.split(';')[0].trim(),
  };
  return Object.values(details).some(Boolean) ? details : undefined;
}

function readFacets(tags: OsmTags): Facet[] {
  const facets: Facet[] = [];
  if (tags['fuel:cng'] === 'yes' || (tags.amenity === 'fuel' && /\bGNC\b/i.test(tags.name ?? ''))) {
    facets.push('cng');
  }
  // Nearly every branch of an Argentine bank has a cash machine, and few are tagged with it.
  if (tags.atm === 'yes' || (tags.amenity === 'bank' && tags.atm !== 'no')) {
    facets.push('atm');
  }
  return facets;
}

function createPoi(category: PoiCategory, feature: Feature, locator: RegionLocator): Entry {
  const {tags, position, radiusM} = feature;
  const name = getPoiName(tags);
  return {
    id: 0,
    name,
    altNames: selectAltNames(name, readAltNames(tags)),
    category,
    importance: getPoiImportance(category, feature),
    position,
    radiusM,
    region: locator.locatePosition(position, tags),
    facets: readFacets(tags),
    details: readDetails(tags),
    brand: tags.brand,
  };
}

function isDuplicate(first: Entry, second: Entry): boolean {
  const isBranch = !first.name || first.category === 'fuel' || (first.brand && second.brand);
  const maxDistanceM = isBranch
    ? BRANCH_DUPLICATE_DISTANCE_M
    : (first.category === second.category && DUPLICATE_DISTANCES_M[first.category]) ||
      DUPLICATE_DISTANCE_M;
  return (
    getDistanceM(first.position, second.position) <
    maxDistanceM + Math.max(first.radiusM, second.radiusM)
  );
}

export function mergeDuplicate(entry: Entry, duplicate: Entry): void {
  entry.altNames = selectAltNames(entry.name, [
    ...entry.altNames,
    duplicate.name,
    ...duplicate.altNames,
  ]);
  entry.facets = [...(entry.facets ?? []), ...(duplicate.facets ?? [])];
  if (duplicate.details) {
    const mappedDetails = Object.entries(entry.details ?? {}).filter(([, value]) => value);
    entry.details = {...duplicate.details, ...Object.fromEntries(mappedDetails)};
  }
}

/** Keeps the most important of each set of duplicates, such as a node and its building. */
function deduplicatePois(pois: Entry[]): Entry[] {
  const poisByKey = new Map<string, Entry[]>();
  for (const poi of pois.sort((first, second) => second.importance - first.importance)) {
    const localityId = poi.category in DUPLICATE_DISTANCES_M ? '' : poi.region.locality?.id;
    const name = getTextKey(poi.name) || poi.name || poi.category;
    const sameNameCandidates = getOrCreate(
      poisByKey,
      `${getPoiGroup(poi.category)}/${localityId}/${name}`,
      () => [],
    );
    const original = sameNameCandidates.find(candidate => isDuplicate(candidate, poi));
    if (original) {
      mergeDuplicate(original, poi);
    } else {
      sameNameCandidates.push(poi);
    }
  }
  return [...poisByKey.values()].flat();
}

export function collectPois(reader: OsmReader, locator: RegionLocator): Entry[] {
  const pois = [];
  for (const feature of iterateFeatures(reader, POI_KEYS, isSearchable)) {
    const category = classifyPoi(feature.tags);
    if (category) {
      pois.push(createPoi(category, feature, locator));
    }
  }
  return deduplicatePois(pois);
}
