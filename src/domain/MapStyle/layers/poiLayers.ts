import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {METERS_PER_FOOT} from '@i18n/formatter';
import {poiColors} from '@theme/poiColors';
import {POI_CATEGORIES_BY_GROUP, type Units} from '@types';
import {POI_GROUPS} from '@utils/category';

import {createTextPaint, hasKind, interpolateByZoom, IS_PAST_MIN_ZOOM} from '../expressions';
import {MAP_FONTS, type MapFlavor} from '../flavor';
import {selectTileLayer} from './tileLayer';

export const POI_LAYER_IDS = ['pois_minor', 'pois_major', 'pois_peaks'];

const LANDMARK_MAX_MIN_ZOOM = 14;

const IS_MAJOR: ExpressionSpecification = ['>=', ['zoom'], ['+', ['get', 'min_zoom'], 1]];

/** A label of three or more lines would cover whole blocks, so it waits for zoom 16. */
const IS_LONG_URBAN_NAME: ExpressionSpecification = [
  'all',
  ['<', ['zoom'], 16],
  ['>=', ['get', 'min_zoom'], 13],
  ['>', ['length', ['to-string', ['get', 'name']]], 36],
];

/** What a driver needs or steers by. */
const IS_GUIDANCE_POI: ExpressionSpecification = [
  'any',
  hasKind(...POI_CATEGORIES_BY_GROUP.fuel, 'toll_booth', 'border_control'),
  [
    'all',
    hasKind(...POI_CATEGORIES_BY_GROUP.sights, ...POI_CATEGORIES_BY_GROUP.nature),
    ['<=', ['get', 'min_zoom'], LANDMARK_MAX_MIN_ZOOM],
  ],
];

function getLabelColor(flavor: MapFlavor): ExpressionSpecification {
  const branches = POI_GROUPS.flatMap(group => [
    POI_CATEGORIES_BY_GROUP[group],
    poiColors[group][flavor.colorScheme === 'dark' ? 'night' : 'day'],
  ]);
  const expression: unknown[] = ['match', ['get', 'kind'], ...branches, flavor.city_label];
  return expression as ExpressionSpecification;
}

interface PoiLayerOptions {
  isGuidance: boolean;
  /** The transit layers then draw their own stations. */
  hasTransit: boolean;
}

/** `minor` holds the POIs in their first zoom level, which give way to street names. */
export function createPoiLayers(
  flavor: MapFlavor,
  {isGuidance, hasTransit}: PoiLayerOptions,
): Record<'minor' | 'major', SymbolLayerSpecification> {
  const createLayer = (
    id: string,
    rankFilter: ExpressionSpecification,
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    ...selectTileLayer('pois'),
    filter: [
      'all',
      IS_PAST_MIN_ZOOM,
      rankFilter,
      ['!', hasKind('peak')],
      ['!', IS_LONG_URBAN_NAME],
      isGuidance ? IS_GUIDANCE_POI : true,
      hasTransit ? ['!', ['has', 'is_transit']] : true,
    ],
    layout: {
      'symbol-sort-key': ['get', 'min_zoom'],
      'icon-image': ['concat', 'poi-', ['get', 'kind']],
      'icon-size': interpolateByZoom({8: 0.75, 15: 0.88, 17: 1}),
      'icon-padding': interpolateByZoom({13: 12, 16: 7, 18: 2}),
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.bold],
      'text-size': interpolateByZoom({8: 10, 15: 10.5, 18: 12}),
      'text-anchor': 'top',
      'text-offset': [0, 1.1],
      'text-line-height': 1.1,
      'text-max-width': 8,
      'text-padding': 4,
    },
    paint: createTextPaint(getLabelColor(flavor), flavor.city_label_halo),
  });
  return {
    minor: createLayer('pois_minor', ['!', IS_MAJOR]),
    major: createLayer('pois_major', IS_MAJOR),
  };
}

export function createPeakLayer(flavor: MapFlavor, units: Units): SymbolLayerSpecification {
  const [unitM, unit] = units === 'metric' ? [1, 'm'] : [METERS_PER_FOOT, 'ft'];
  const elevation: ExpressionSpecification = ['round', ['/', ['get', 'elevation'], unitM]];
  return {
    id: 'pois_peaks',
    type: 'symbol',
    ...selectTileLayer('pois'),
    filter: ['all', hasKind('peak'), IS_PAST_MIN_ZOOM],
    layout: {
      'symbol-sort-key': ['-', ['number', ['get', 'elevation'], 0]],
      'icon-image': `peak-${flavor.colorScheme}`,
      'icon-size': 0.85,
      'text-field': [
        'concat',
        ['get', 'name'],
        ['case', ['has', 'elevation'], ['concat', '\n', elevation, ` ${unit}`], ''],
      ],
      'text-font': [MAP_FONTS.italic],
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 0.7],
      'text-line-height': 1.1,
    },
    paint: createTextPaint(flavor.extras.peak, flavor.city_label_halo),
  };
}
