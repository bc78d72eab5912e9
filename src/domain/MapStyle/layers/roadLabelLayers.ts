import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {createTextPaint, hasKind, hasValue, interpolateByZoom} from '../expressions';
import {MAP_FONTS, type MapFlavor} from '../flavor';
import {AVENUE_PREFIX, hasRoadClass, IS_NAMED_AVENUE} from './roadClasses';
import {selectTileLayer} from './tileLayer';

const ROAD_SYMBOL = {type: 'symbol', ...selectTileLayer('roads')} as const;

/** Wide enough to form a solid plate, which keeps a name legible on the route line. */
const GUIDANCE_HALO_WIDTH = 2.3;

const SHORT_NAME: ExpressionSpecification = [
  'case',
  IS_NAMED_AVENUE,
  ['concat', 'Av. ', ['slice', ['to-string', ['get', 'name']], AVENUE_PREFIX.length]],
  ['to-string', ['get', 'name']],
];

const NAME_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': interpolateByZoom({13: 200, 17: 300}),
  'text-field': SHORT_NAME,
  'text-max-angle': 30,
  'text-pitch-alignment': 'viewport',
};

export function createOnewayLayer({colorScheme}: MapFlavor): SymbolLayerSpecification {
  return {
    ...ROAD_SYMBOL,
    id: 'roads_oneway',
    minzoom: 15.5,
    filter: ['all', hasValue('oneway', 'yes'), hasKind('highway', 'major_road', 'minor_road')],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 130,
      'icon-image': `oneway-${colorScheme}`,
      'icon-size': interpolateByZoom({15.5: 0.75, 18: 1.1}),
    },
  };
}

export function createHouseNumberLayer(flavor: MapFlavor): SymbolLayerSpecification {
  return {
    id: 'house_numbers',
    type: 'symbol',
    ...selectTileLayer('buildings'),
    minzoom: 17.5,
    filter: hasKind('address'),
    layout: {
      'text-field': ['get', 'addr_housenumber'],
      'text-font': [MAP_FONTS.regular],
      'text-size': 10,
      'text-padding': 5,
    },
    paint: {'text-color': flavor.address_label},
  };
}

export function createRoadNameLayers(
  flavor: MapFlavor,
  isGuidance: boolean,
): Record<'minor' | 'major', SymbolLayerSpecification> {
  const createPaint = (color: string, haloColor: string) =>
    isGuidance
      ? {...createTextPaint(flavor.city_label, haloColor), 'text-halo-width': GUIDANCE_HALO_WIDTH}
      : createTextPaint(color, haloColor);
  return {
    minor: {
      ...ROAD_SYMBOL,
      id: 'roads_labels_minor',
      minzoom: 14,
      filter: ['any', hasKind('path', 'ferry'), hasRoadClass('street', 'secondary')],
      layout: {
        ...NAME_LAYOUT,
        'text-font': [isGuidance ? MAP_FONTS.bold : MAP_FONTS.regular],
        'text-size': interpolateByZoom({14: 10, 16: 11.5, 18: 13.5}),
        'text-padding': interpolateByZoom({14: 8, 15: 2}),
      },
      paint: createPaint(flavor.roads_label_minor, flavor.roads_label_minor_halo),
    },
    major: {
      ...ROAD_SYMBOL,
      id: 'roads_labels_major',
      minzoom: 12,
      filter: hasRoadClass('avenue', 'trunk', 'motorway'),
      layout: {
        ...NAME_LAYOUT,
        'text-font': [MAP_FONTS.bold],
        'text-size': interpolateByZoom({12: 10, 15: 11.5, 18: 14}),
        'text-padding': 5,
      },
      paint: createPaint(flavor.roads_label_major, flavor.roads_label_major_halo),
    },
  };
}

function createShieldLayer(
  network: 'national' | 'provincial',
  minzoom: number,
  {colorScheme, extras}: MapFlavor,
): SymbolLayerSpecification {
  const getSpriteName = (size: string) => `shield-${network}-${size}-${colorScheme}`;
  return {
    ...ROAD_SYMBOL,
    id: `roads_shields_${network}`,
    minzoom,
    filter: ['all', hasValue('network', `AR:${network}`), ['!', hasRoadClass('link')]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': interpolateByZoom({5: 160, 10: 260, 14: 500}),
      'icon-image': [
        'step',
        ['length', ['to-string', ['get', 'shield_text']]],
        getSpriteName('narrow'),
        3,
        getSpriteName('medium'),
        4,
        getSpriteName('wide'),
      ],
      'icon-padding': 14,
      'icon-rotation-alignment': 'viewport',
      'text-field': ['get', 'shield_text'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 10,
      // A shield stays upright, so it may sit on a bend of any angle.
      'text-max-angle': 180,
      'text-rotation-alignment': 'viewport',
    },
    paint: {'text-color': extras.shieldText},
  };
}

export function createShieldLayers(flavor: MapFlavor): SymbolLayerSpecification[] {
  return [createShieldLayer('provincial', 8, flavor), createShieldLayer('national', 5, flavor)];
}
