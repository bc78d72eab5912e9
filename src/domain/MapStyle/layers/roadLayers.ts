import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {hasKind, hasValue, interpolateByZoom, mapStops, ROUND_LINE} from '../expressions';
import type {MapFlavor} from '../flavor';
import {getRoadClasses, hasRoadClass, type RoadClass} from './roadClasses';
import {selectTileLayer} from './tileLayer';

const WIDTH_BASE = 1.5;
const ROAD_LINE = {type: 'line', ...selectTileLayer('roads')} as const;
const IS_TUNNEL: ExpressionSpecification = ['has', 'is_tunnel'];
const IS_UNPAVED = hasValue('surface', 'unpaved');
const IS_TRACK = hasValue('kind_detail', 'track');
/** Below this zoom an unpaved road is one dashed line; above it, a sandy band with dashed edges. */
const UNPAVED_FILL_MIN_ZOOM = 13;

function getCasingWidth({widths, casingMinZoom}: RoadClass): ExpressionSpecification {
  const getBorderWidth = (zoom: number) => (zoom < 14 ? 1.2 : 1.8);
  const casingWidths = mapStops(widths, (width, zoom) =>
    zoom > casingMinZoom ? width + getBorderWidth(zoom) : width,
  );
  return interpolateByZoom(casingWidths, WIDTH_BASE);
}

function selectPaved({name}: RoadClass): ExpressionSpecification {
  return ['all', ['!', IS_UNPAVED], ['!', IS_TUNNEL], hasRoadClass(name)];
}

function createCasingLayer(roadClass: RoadClass): LineLayerSpecification {
  return {
    ...ROAD_LINE,
    id: `roads_${roadClass.name}_casing`,
    minzoom: roadClass.casingMinZoom,
    filter: selectPaved(roadClass),
    layout: {'line-join': 'round'},
    paint: {'line-color': roadClass.casingColor, 'line-width': getCasingWidth(roadClass)},
  };
}

function createFillLayer(roadClass: RoadClass): LineLayerSpecification {
  return {
    ...ROAD_LINE,
    id: `roads_${roadClass.name}`,
    filter: selectPaved(roadClass),
    layout: ROUND_LINE,
    paint: {
      'line-color': roadClass.color,
      'line-width': interpolateByZoom(roadClass.widths, WIDTH_BASE),
    },
  };
}

function createUnpavedLayers(roadClass: RoadClass, {extras}: MapFlavor): LineLayerSpecification[] {
  const filter: ExpressionSpecification = ['all', IS_UNPAVED, hasRoadClass(roadClass.name)];
  return [
    {
      ...ROAD_LINE,
      id: `roads_${roadClass.name}_unpaved_casing`,
      filter,
      paint: {
        'line-color': extras.unpavedCasing,
        'line-width': getCasingWidth(roadClass),
        'line-dasharray': ['step', ['zoom'], ['literal', [2.5, 1.5]], 15, ['literal', [1, 0.6]]],
        'line-opacity': roadClass.name === 'street' || roadClass.name === 'service' ? 0.55 : 1,
      },
    },
    {
      ...ROAD_LINE,
      id: `roads_${roadClass.name}_unpaved`,
      minzoom: UNPAVED_FILL_MIN_ZOOM,
      filter,
      layout: ROUND_LINE,
      paint: {
        'line-color': extras.unpaved,
        'line-width': interpolateByZoom(roadClass.widths, WIDTH_BASE),
      },
    },
  ];
}

function createPathLayers(flavor: MapFlavor): LineLayerSpecification[] {
  const isPedestrianStreet = hasValue('kind_detail', 'pedestrian');
  return [
    {
      ...ROAD_LINE,
      id: 'roads_tunnel',
      filter: ['all', IS_TUNNEL, hasKind('highway', 'major_road', 'minor_road')],
      paint: {
        'line-color': flavor.tunnel_major_casing,
        'line-width': 1.2,
        'line-gap-width': interpolateByZoom({11: 0, 14: 2.5, 16: 8, 19: 36}, WIDTH_BASE),
        'line-dasharray': [3, 2],
      },
    },
    {
      ...ROAD_LINE,
      id: 'roads_ferry',
      filter: hasKind('ferry'),
      paint: {
        'line-color': flavor.ocean_label,
        'line-width': interpolateByZoom({6: 0.8, 14: 1.5}),
        'line-dasharray': [4, 3],
        'line-opacity': 0.55,
      },
    },
    {
      ...ROAD_LINE,
      id: 'roads_path',
      minzoom: 13,
      filter: ['all', hasKind('path'), ['!', ['any', IS_TUNNEL, IS_TRACK, isPedestrianStreet]]],
      paint: {
        'line-color': flavor.extras.path,
        'line-width': interpolateByZoom({13: 0.5, 16: 1, 19: 2.5}),
        'line-dasharray': [2, 1.5],
        'line-opacity': 0.7,
      },
    },
    {
      ...ROAD_LINE,
      id: 'roads_track',
      filter: IS_TRACK,
      paint: {
        'line-color': flavor.extras.unpavedCasing,
        'line-width': interpolateByZoom({11: 0.6, 15: 1.4, 19: 3.5}),
        'line-dasharray': [4, 2],
      },
    },
    {
      ...ROAD_LINE,
      id: 'roads_pedestrian',
      filter: ['all', hasKind('path'), isPedestrianStreet],
      layout: ROUND_LINE,
      paint: {
        'line-color': flavor.other,
        'line-width': interpolateByZoom({13: 0.6, 15: 3, 16: 5.5, 19: 26}, WIDTH_BASE),
      },
    },
  ];
}

function createRailLayers(flavor: MapFlavor): LineLayerSpecification[] {
  const isSubway = hasValue('kind_detail', 'subway');
  const filter: ExpressionSpecification = [
    'all',
    hasKind('rail'),
    ['!', IS_TUNNEL],
    ['!', isSubway],
    ['any', ['!', ['has', 'service']], ['>=', ['zoom'], 15]],
  ];
  return [
    {
      ...ROAD_LINE,
      id: 'roads_rail',
      minzoom: 8,
      filter,
      paint: {
        'line-color': flavor.railway,
        'line-width': interpolateByZoom({8: 0.5, 13: 1.2, 15: 2.4, 19: 5}),
      },
    },
    {
      ...ROAD_LINE,
      id: 'roads_rail_dashes',
      minzoom: 14,
      filter,
      paint: {
        'line-color': flavor.earth,
        'line-width': interpolateByZoom({14: 0.6, 15: 1.2, 19: 3}),
        'line-dasharray': [6, 6],
      },
    },
  ];
}

export function createRoadLayers(flavor: MapFlavor): LayerSpecification[] {
  const roadClasses = getRoadClasses(flavor);
  const atGrade = roadClasses.filter(({name}) => name !== 'motorway');
  // A motorway crosses other roads on bridges, so its casing is drawn over their fill.
  const elevated = roadClasses.filter(({name}) => name === 'motorway');
  return [
    ...createPathLayers(flavor),
    ...roadClasses.flatMap(roadClass => createUnpavedLayers(roadClass, flavor)),
    ...atGrade.map(createCasingLayer),
    ...atGrade.map(createFillLayer),
    ...createRailLayers(flavor),
    ...elevated.map(createCasingLayer),
    ...elevated.map(createFillLayer),
  ];
}
