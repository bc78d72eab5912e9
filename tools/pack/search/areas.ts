import {getTextKey} from '@infra/search/tokenizer';
import {getOrCreate} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';
import {getBounds, getDistanceM} from '@utils/geo';

import {
  classifyPlace,
  getAdminLevel,
  getCapitalLevel,
  getDisplayName,
  getPopulation,
  PROVINCE_ADMIN_LEVEL,
} from '../classification/places';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmTags} from '../osm/types';
import {ALIASES_BY_PLACE_NAME, FEDERAL_CAPITAL_ALIASES} from './aliases';
import {readAltNames, selectAltNames} from './altNames';
import {iterateFeatures} from './features';
import {PolygonIndex} from './PolygonIndex';
import type {Area, Feature} from './types';

type NamedFeature = Feature & Pick<Area, 'name' | 'category'>;

/** Levels 6 and 7 are left out: a municipio often spans several towns and the land between them. */
const CATEGORY_BY_ADMIN_LEVEL = new Map<number | undefined, Area['category']>([
  [5, 'department'],
  [8, 'town'],
  [9, 'neighbourhood'],
  [10, 'neighbourhood'],
]);

const TYPICAL_POPULATIONS: Partial<Record<Area['category'], number>> = {
  city: 100_000,
  town: 10_000,
  village: 1_000,
  hamlet: 100,
  neighbourhood: 1_500,
};
/** The radius of a town of 10,000 people is 1.5 km. */
const RADIUS_M_PER_ROOT_POPULATION = 15;

export function isSettlement({category}: Pick<Area, 'category'>): boolean {
  return ['city', 'town', 'village', 'hamlet'].includes(category);
}

/** False for a named spot where nobody lives, or only one household. */
export function isInhabited({tags}: Feature): boolean {
  return tags.place !== 'locality' && tags.place !== 'isolated_dwelling';
}

export function estimatePopulation({tags, category}: NamedFeature): number {
  return getPopulation(tags) || (TYPICAL_POPULATIONS[category] ?? 0);
}

/** True for the capital of the country or of a province. */
export function isCapital(tags: OsmTags): boolean {
  if (tags.capital === 'yes' && !tags.admin_level) {
    return tags.place === 'city';
  }
  const level = getCapitalLevel(tags);
  return level !== undefined && level <= PROVINCE_ADMIN_LEVEL;
}

function classifyArea(tags: OsmTags): Area['category'] | undefined {
  return classifyPlace(tags) ?? CATEGORY_BY_ADMIN_LEVEL.get(getAdminLevel(tags));
}

function removeAdminPrefix(name: string): string {
  return name.replace(/^(Provincia|Partido|Departamento|Municipio|Ciudad|Barrio) (del? )?/, '');
}

function readNamedFeatures(reader: OsmReader): NamedFeature[] {
  const features = iterateFeatures(reader, ['place', 'admin_level'], tags =>
    Boolean(classifyArea(tags) && getDisplayName(tags)),
  );
  return [...features].flatMap(feature => {
    const name = getDisplayName(feature.tags);
    const category = classifyArea(feature.tags);
    // The ways of a boundary repeat its tags, and may be named after the river that they follow.
    const isBoundaryLine = !feature.polygons && !feature.tags.place;
    return name && category && !isBoundaryLine ? {...feature, name, category} : [];
  });
}

function isSamePlace(node: NamedFeature, outline: NamedFeature): boolean {
  const isUrban = (feature: NamedFeature) =>
    isSettlement(feature) || feature.category === 'neighbourhood';
  const isPartOfTown =
    outline.category === 'neighbourhood' && ['city', 'town'].includes(node.category);
  return (
    !isPartOfTown &&
    (node.category === outline.category || (isUrban(node) && isUrban(outline))) &&
    getTextKey(removeAdminPrefix(node.name)) === getTextKey(removeAdminPrefix(outline.name))
  );
}

/** A place that is mapped both as a node and as an outline keeps the node's name and position. */
function mergeOutlines(features: NamedFeature[]): NamedFeature[] {
  const outlineIndex = new PolygonIndex(features);
  const unmergedOutlines = new Set(features.filter(({polygons}) => polygons));
  const nodes = features
    .filter(({polygons}) => !polygons)
    // A town claims its outline before a neighbourhood of the same name can.
    .sort((first, second) => Number(isSettlement(second)) - Number(isSettlement(first)))
    .map(node => {
      const outlines = outlineIndex
        .findContainingItems(node.position)
        .filter(outline => isSamePlace(node, outline) && unmergedOutlines.has(outline));
      outlines.forEach(outline => unmergedOutlines.delete(outline));
      const outline = findMinimum(outlines, ({radiusM}) => -radiusM);
      const estimatedRadiusM = RADIUS_M_PER_ROOT_POPULATION * Math.sqrt(estimatePopulation(node));
      return {...node, polygons: outline?.polygons, radiusM: outline?.radiusM ?? estimatedRadiusM};
    });
  return [...nodes, ...unmergedOutlines];
}

/** Creates the provinces that have no boundary in the data but are named by `is_in:state`. */
function inferProvinces(features: NamedFeature[]): NamedFeature[] {
  const membersByName = new Map<string, NamedFeature[]>();
  for (const feature of features) {
    const name = feature.tags['is_in:state'];
    if (name) {
      getOrCreate(membersByName, name, () => []).push(feature);
    }
  }
  const provinces = features.filter(({category}) => category === 'province');
  const provinceIndex = new PolygonIndex(provinces);

  return [...membersByName].flatMap(([name, members]) => {
    const positions = members.map(({position}) => position);
    const isMapped =
      provinces.some(province => province.name === name) ||
      positions.some(position => provinceIndex.findContainingItems(position).length > 0);
    const {south, west, north, east} = getBounds(positions);
    const position = {lat: (south + north) / 2, lon: (west + east) / 2};
    const radiusM = getDistanceM(position, {lat: north, lon: east}) / Math.SQRT2;
    return isMapped ? [] : {name, category: 'province' as const, tags: {}, position, radiusM};
  });
}

function getAliases({name, category, tags}: NamedFeature): string[] {
  if (category === 'neighbourhood' || category === 'hamlet') {
    return [];
  }
  const aliases = ALIASES_BY_PLACE_NAME.get(name) ?? [];
  if (!isCapital(tags)) {
    return aliases;
  }
  return [
    ...aliases,
    ...(name === 'Buenos Aires' ? FEDERAL_CAPITAL_ALIASES : [`${aliases[0] ?? name} Capital`]),
  ];
}

export function collectAreas(reader: OsmReader): Area[] {
  const features = mergeOutlines(readNamedFeatures(reader));
  return [...features, ...inferProvinces(features)].map((feature, id) => ({
    ...feature,
    id,
    altNames: selectAltNames(feature.name, [
      removeAdminPrefix(feature.name),
      ...readAltNames(feature.tags),
      ...getAliases(feature),
    ]),
  }));
}
