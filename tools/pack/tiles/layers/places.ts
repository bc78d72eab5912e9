import {clampNumber} from '@utils/number';

import {
  classifyPlace,
  COUNTRY_ADMIN_LEVEL,
  getCapitalLevel,
  getPopulation,
  PROVINCE_ADMIN_LEVEL,
} from '../../classification/places';
import type {OsmReader} from '../../osm/OsmReader';
import type {OsmTags} from '../../osm/types';
import {createPointFeature, type TileFeature} from '../tileFeature';
import {getZoomForLength} from '../tileMath';
import {collectLabelPoints, getNeighbourDistancesM, type LabelPoint} from './labelPoints';
import {COUNTRY_LABELS, createOverviewFeatures} from './overviewLabels';

/** A locality appears once it is this far from every more important one, within its `zooms`. */
const LOCALITY_SPACING_PX = 44;

const RULE_BY_CATEGORY = {
  city: {zooms: [3, 10], defaultPopulation: 50_000},
  town: {zooms: [4, 11], defaultPopulation: 5_000},
  village: {zooms: [6, 12], defaultPopulation: 500},
  hamlet: {zooms: [8, 13], defaultPopulation: 20},
} as const;

/** `place=locality` and `place=isolated_dwelling` name a spot with few or no inhabitants. */
const UNINHABITED_ZOOMS = [11, 14] as const;
const NATIONAL_CAPITAL_ZOOMS = [2, 2] as const;
const PROVINCIAL_CAPITAL_ZOOMS = [3, 4] as const;
const METROPOLIS_ZOOMS = [3, 3] as const;
const MIN_METROPOLIS_POPULATION = 800_000;
const CAPITAL_IMPORTANCE_FACTOR = 3;

const PROVINCE_MIN_ZOOM = 4;
/** The capital district is smaller than this, and its city label names it. */
const MIN_PROVINCE_AREA_M2 = 1e9;
const DISTRICT_MIN_ZOOM = 11;
const NEIGHBOURHOOD_MIN_ZOOM = 13;

/** `population_rank` is the number of these that the population reaches. */
const POPULATION_RANK_THRESHOLDS = [
  1, 200, 1e3, 2e3, 5e3, 1e4, 2e4, 5e4, 1e5, 2e5, 5e5, 1e6, 5e6, 1e7,
];

type LocalityCategory = keyof typeof RULE_BY_CATEGORY;
type Locality = LabelPoint<LocalityCategory>;

function collectPlaces<Category extends string>(
  reader: OsmReader,
  categories: readonly Category[],
): LabelPoint<Category>[] {
  return collectLabelPoints(reader, ['place', 'admin_level'], tags =>
    tags.name ? categories.find(category => category === classifyPlace(tags)) : undefined,
  );
}

/** Returns "yes" for the national capital and "4" for that of a province. */
function getCapital(tags: OsmTags): 'yes' | '4' | undefined {
  const level = getCapitalLevel(tags);
  if (level === COUNTRY_ADMIN_LEVEL) {
    return 'yes';
  }
  return level === PROVINCE_ADMIN_LEVEL ? '4' : undefined;
}

function getImportance({category, tags}: Locality): number {
  const population = getPopulation(tags) || RULE_BY_CATEGORY[category].defaultPopulation;
  return getCapital(tags) ? population * CAPITAL_IMPORTANCE_FACTOR : population;
}

function getZoomLimits({category, tags}: Locality): readonly [number, number] {
  const capital = getCapital(tags);
  if (capital === 'yes') {
    return NATIONAL_CAPITAL_ZOOMS;
  }
  if (getPopulation(tags) >= MIN_METROPOLIS_POPULATION) {
    return METROPOLIS_ZOOMS;
  }
  if (capital) {
    return PROVINCIAL_CAPITAL_ZOOMS;
  }
  return tags.place === category ? RULE_BY_CATEGORY[category].zooms : UNINHABITED_ZOOMS;
}

/** Ranks by isolation, so that a Patagonian village appears before a larger suburb of the capital. */
function extractLocalities(reader: OsmReader): TileFeature[] {
  const categories = Object.keys(RULE_BY_CATEGORY) as LocalityCategory[];
  const localities = collectPlaces(reader, categories).sort(
    (first, second) => getImportance(second) - getImportance(first),
  );
  const distancesM = getNeighbourDistancesM(localities, 1, (rank, otherRank) => otherRank < rank);

  return localities.map((locality, rank) => {
    const {name, tags, category} = locality;
    const isolationZoom = getZoomForLength(distancesM[rank], LOCALITY_SPACING_PX);
    const minZoom = clampNumber(isolationZoom, ...getZoomLimits(locality));
    const population = getPopulation(tags) || undefined;
    const rankedPopulation = population ?? RULE_BY_CATEGORY[category].defaultPopulation;
    const properties = {
      kind: 'locality',
      kind_detail: tags.place,
      name,
      min_zoom: minZoom,
      sort_key: rank,
      capital: getCapital(tags),
      population,
      population_rank: POPULATION_RANK_THRESHOLDS.filter(value => rankedPopulation >= value).length,
    };
    return createPointFeature({layer: 'places', minZoom, drawOrder: rank, properties}, locality);
  });
}

function extractProvinces(reader: OsmReader): TileFeature[] {
  return collectPlaces(reader, ['province'])
    .filter(({areaM2}) => areaM2 === 0 || areaM2 >= MIN_PROVINCE_AREA_M2)
    .map(province => {
      // "Tierra del Fuego, Antártida e Islas del Atlántico Sur" does not fit its island.
      const name = province.name?.split(',')[0];
      const minZoom = PROVINCE_MIN_ZOOM;
      const properties = {kind: 'region', kind_detail: 'state', name, min_zoom: minZoom};
      return createPointFeature({layer: 'places', minZoom, properties}, province);
    });
}

function extractNeighbourhoods(reader: OsmReader): TileFeature[] {
  return collectPlaces(reader, ['neighbourhood']).map(neighbourhood => {
    const {name, tags} = neighbourhood;
    const isDistrict = tags.place === 'suburb' || tags.place === 'borough';
    const minZoom = isDistrict ? DISTRICT_MIN_ZOOM : NEIGHBOURHOOD_MIN_ZOOM;
    const properties = {kind: 'neighbourhood', kind_detail: tags.place, name, min_zoom: minZoom};
    return createPointFeature({layer: 'places', minZoom, properties}, neighbourhood);
  });
}

export function extractPlaces(reader: OsmReader): TileFeature[] {
  return [
    ...createOverviewFeatures('places', COUNTRY_LABELS),
    ...extractProvinces(reader),
    ...extractLocalities(reader),
    ...extractNeighbourhoods(reader),
  ];
}
