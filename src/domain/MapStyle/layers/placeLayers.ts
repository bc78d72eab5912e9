import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {Language} from '@types';

import {
  createTextPaint,
  hasGeometry,
  hasKind,
  hasValue,
  interpolateByZoom,
  IS_PAST_MIN_ZOOM,
  type ZoomStops,
} from '../expressions';
import {MAP_FONTS, type MapFlavor} from '../flavor';
import {selectTileLayer} from './tileLayer';

const PLACE_SYMBOL = {type: 'symbol', ...selectTileLayer('places')} as const;
const POPULATION: ExpressionSpecification = ['number', ['get', 'population'], 0];
const IS_METROPOLIS: ExpressionSpecification = ['>=', POPULATION, 900_000];
const IS_CITY: ExpressionSpecification = [
  'any',
  ['has', 'capital'],
  hasValue('kind_detail', 'city'),
];
const IS_TOWN = hasValue('kind_detail', 'town');
/** From this zoom a town's streets show where it is, so its label needs no dot. */
const DOT_MAX_ZOOM = 10;

interface LocalityRank {
  id: string;
  filter: ExpressionSpecification;
  font: string;
  sizes: ZoomStops;
  maxzoom: number;
}

/** From the lowest placement priority to the highest. */
const LOCALITY_RANKS: LocalityRank[] = [
  {
    id: 'places_village',
    filter: ['!', ['any', IS_METROPOLIS, IS_CITY, IS_TOWN]],
    font: MAP_FONTS.regular,
    sizes: {7: 10.5, 14: 14},
    maxzoom: 16,
  },
  {
    id: 'places_town',
    filter: ['all', IS_TOWN, ['!', ['any', IS_METROPOLIS, IS_CITY]]],
    font: MAP_FONTS.regular,
    sizes: {5: 10.5, 9: 12.5, 13: 16},
    maxzoom: 15,
  },
  {
    id: 'places_city',
    filter: ['all', IS_CITY, ['!', IS_METROPOLIS]],
    font: MAP_FONTS.bold,
    sizes: {3: 10, 7: 12.5, 12: 17},
    maxzoom: 13.5,
  },
  {
    id: 'places_metropolis',
    filter: IS_METROPOLIS,
    font: MAP_FONTS.bold,
    sizes: {3: 11.5, 7: 15.5, 12: 21},
    maxzoom: 12,
  },
];

export const PLACE_LAYER_IDS = ['places_neighbourhood', ...LOCALITY_RANKS.map(({id}) => id)];

/** Only countries and seas are translated. Every other label follows Argentine usage. */
function getTranslatedName(language: Language): ExpressionSpecification {
  return ['coalesce', ['get', `name:${language}`], ['get', 'name']];
}

function createLocalityLayer(rank: LocalityRank, flavor: MapFlavor): SymbolLayerSpecification {
  const {colorScheme} = flavor;
  const dot: ExpressionSpecification = [
    'case',
    ['has', 'capital'],
    `capital-${colorScheme}`,
    `town-${colorScheme}`,
  ];
  return {
    ...PLACE_SYMBOL,
    id: rank.id,
    maxzoom: rank.maxzoom,
    filter: ['all', hasKind('locality'), IS_PAST_MIN_ZOOM, rank.filter],
    layout: {
      'symbol-sort-key': ['-', POPULATION],
      'icon-image': ['step', ['zoom'], dot, DOT_MAX_ZOOM, ''],
      'text-field': ['get', 'name'],
      'text-font': [rank.font],
      'text-size': interpolateByZoom(rank.sizes),
      'text-max-width': 7,
      'text-line-height': 1.1,
      'text-padding': 5,
      'text-justify': 'auto',
      'text-radial-offset': 0.5,
      'text-variable-anchor': [
        'step',
        ['zoom'],
        ['literal', ['bottom', 'left', 'right', 'top']],
        DOT_MAX_ZOOM,
        ['literal', ['center']],
      ],
    },
    paint: createTextPaint(flavor.city_label, flavor.city_label_halo),
  };
}

function createAreaLayout(sizes: ZoomStops): SymbolLayerSpecification['layout'] {
  return {
    'text-field': ['get', 'name'],
    'text-font': [MAP_FONTS.bold],
    'text-size': interpolateByZoom(sizes),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.1,
    'text-max-width': 7,
    'text-padding': 6,
  };
}

export function createWaterLabelLayers(
  flavor: MapFlavor,
  language: Language,
): SymbolLayerSpecification[] {
  const symbol = {type: 'symbol', ...selectTileLayer('water')} as const;
  const isSea = hasKind('ocean', 'sea');
  return [
    {
      ...symbol,
      id: 'water_line_labels',
      minzoom: 7,
      filter: hasGeometry('LineString'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.italic],
        'text-size': interpolateByZoom({7: 10.5, 16: 13}),
        'text-letter-spacing': 0.06,
      },
      paint: createTextPaint(flavor.ocean_label, flavor.earth),
    },
    {
      ...symbol,
      id: 'water_labels',
      filter: ['all', hasGeometry('Point'), IS_PAST_MIN_ZOOM],
      layout: {
        'symbol-sort-key': ['get', 'min_zoom'],
        'text-field': ['case', isSea, getTranslatedName(language), ['get', 'name']],
        'text-font': [MAP_FONTS.italic],
        'text-size': interpolateByZoom({4: ['case', isSea, 13, 10.5], 14: 13.5}),
        'text-letter-spacing': ['case', isSea, 0.2, 0.04],
        'text-max-width': 6,
      },
      paint: {
        ...createTextPaint(flavor.ocean_label, flavor.earth),
        'text-halo-width': ['case', hasKind('lake'), 1, 0],
      },
    },
  ];
}

export function createPlaceLayers(
  flavor: MapFlavor,
  language: Language,
): SymbolLayerSpecification[] {
  const localityLayers = LOCALITY_RANKS.map(rank => createLocalityLayer(rank, flavor));
  const areaPaint = createTextPaint(flavor.subplace_label, flavor.subplace_label_halo);
  return [
    {
      ...PLACE_SYMBOL,
      id: 'places_neighbourhood',
      maxzoom: 15.5,
      filter: ['all', hasKind('neighbourhood'), IS_PAST_MIN_ZOOM],
      layout: {...createAreaLayout({11: 9.5, 15: 12.5}), 'text-padding': 14},
      paint: areaPaint,
    },
    {
      id: 'places_island',
      type: 'symbol',
      ...selectTileLayer('earth'),
      filter: ['all', hasGeometry('Point'), IS_PAST_MIN_ZOOM],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.italic],
        'text-size': 11.5,
        'text-max-width': 6,
      },
      paint: areaPaint,
    },
    {
      ...PLACE_SYMBOL,
      id: 'places_region',
      minzoom: 4,
      maxzoom: 7.5,
      filter: hasKind('region'),
      layout: createAreaLayout({4: 9, 7: 13}),
      paint: createTextPaint(flavor.state_label, flavor.earth),
    },
    ...localityLayers.slice(0, -1),
    {
      ...PLACE_SYMBOL,
      id: 'places_country',
      maxzoom: 7,
      // From zoom 4 the provinces replace the country's own name.
      filter: [
        'all',
        hasKind('country'),
        ['any', ['<', ['zoom'], 4], ['!', hasValue('name', 'Argentina')]],
      ],
      layout: {...createAreaLayout({2: 10, 6: 15}), 'text-field': getTranslatedName(language)},
      paint: createTextPaint(flavor.country_label, flavor.earth),
    },
    // The largest cities outrank countries, or "Uruguay" would displace Buenos Aires.
    ...localityLayers.slice(-1),
  ];
}
