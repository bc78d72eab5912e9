import type {ExpressionSpecification, LayerSpecification} from '@maplibre/maplibre-gl-style-spec';

import {lightColors} from '@theme/colors';

import {createTextPaint, hasGeometry, hasKind, interpolateByZoom, ROUND_LINE} from '../expressions';
import {MAP_FONTS, type MapFlavor} from '../flavor';
import {selectTileLayer} from './tileLayer';

export const STATION_LAYER_IDS = ['transit_stations', 'transit_station_labels'];

const LINE_COLOR: ExpressionSpecification = ['to-color', ['get', 'color'], lightColors.outline];
/** Green dominates luminance, so that channel alone separates light line colours from dark. */
const IS_LIGHT_LINE: ExpressionSpecification = ['>', ['at', 1, ['to-rgba', LINE_COLOR]], 133];

function selectByMode(subwayValue: number, railValue: number): ExpressionSpecification {
  return ['case', hasKind('subway'), subwayValue, railValue];
}

export function createTransitLineLayers(flavor: MapFlavor): LayerSpecification[] {
  const line = {
    type: 'line',
    ...selectTileLayer('transit'),
    filter: hasGeometry('LineString'),
    layout: {...ROUND_LINE, 'line-sort-key': selectByMode(1, 0)},
  } as const;
  const getWidth = (border: number) =>
    interpolateByZoom({
      8: 1 + border / 2,
      12: selectByMode(3 + border, 2 + border),
      17: selectByMode(5 + border, 3.5 + border),
    });
  return [
    {
      ...line,
      id: 'transit_casing',
      paint: {'line-color': flavor.city_label_halo, 'line-width': getWidth(2)},
    },
    {...line, id: 'transit_lines', paint: {'line-color': LINE_COLOR, 'line-width': getWidth(0)}},
    {
      id: 'transit_stations',
      type: 'circle',
      ...selectTileLayer('transit'),
      minzoom: 10.5,
      filter: hasGeometry('Point'),
      paint: {
        'circle-radius': interpolateByZoom({10.5: 1.2, 12: 2.3, 17: 5.5}),
        'circle-color': lightColors.white,
        'circle-stroke-color': lightColors.text,
        'circle-stroke-width': interpolateByZoom({10.5: 0.7, 12: 1.2, 17: 2}),
      },
    },
  ];
}

export function createTransitLabelLayers(flavor: MapFlavor): LayerSpecification[] {
  const symbol = {type: 'symbol', ...selectTileLayer('transit')} as const;
  const isLetterRef: ExpressionSpecification = ['==', ['length', ['to-string', ['get', 'ref']]], 1];
  return [
    {
      ...symbol,
      id: 'transit_line_names',
      minzoom: 11,
      filter: ['all', hasGeometry('LineString'), ['!', isLetterRef]],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-field': ['coalesce', ['get', 'name'], ['get', 'ref']],
        'text-font': [MAP_FONTS.italic],
        'text-size': 10.5,
        'text-offset': [0, 0.9],
      },
      paint: createTextPaint(flavor.subplace_label, flavor.subplace_label_halo),
    },
    {
      ...symbol,
      id: 'transit_line_badges',
      minzoom: 11,
      filter: ['all', hasGeometry('LineString'), isLetterRef],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': interpolateByZoom({12: 110, 16: 300}),
        'icon-image': 'line-badge',
        'icon-padding': 6,
        'icon-rotation-alignment': 'viewport',
        'text-field': ['get', 'ref'],
        'text-font': [MAP_FONTS.bold],
        'text-size': 11,
        'text-max-angle': 180,
        'text-rotation-alignment': 'viewport',
      },
      paint: {
        'icon-color': LINE_COLOR,
        'icon-halo-color': lightColors.white,
        'icon-halo-width': 1.5,
        'text-color': ['case', IS_LIGHT_LINE, lightColors.text, lightColors.white],
      },
    },
    {
      ...symbol,
      id: 'transit_station_labels',
      minzoom: 13,
      filter: hasGeometry('Point'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.bold],
        'text-size': interpolateByZoom({13: 10.5, 17: 13}),
        'text-max-width': 7,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 0.7,
        'text-justify': 'auto',
      },
      paint: createTextPaint(flavor.city_label, flavor.city_label_halo),
    },
  ];
}
