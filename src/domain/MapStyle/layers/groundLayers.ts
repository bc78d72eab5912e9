import type {LayerSpecification} from '@maplibre/maplibre-gl-style-spec';
import {layers as createProtomapsLayers} from '@protomaps/basemaps';

import {hasGeometry, hasKind, interpolateByZoom, ROUND_LINE, type ZoomStops} from '../expressions';
import type {MapFlavor} from '../flavor';
import {selectTileLayer, TILE_SOURCE_ID} from './tileLayer';

const PROTECTED_KINDS = ['national_park', 'nature_reserve', 'protected_area'];

function createLanduseLayer(
  name: string,
  kinds: string[],
  color: string,
  opacities?: ZoomStops,
): LayerSpecification {
  return {
    id: `landuse_${name}`,
    type: 'fill',
    ...selectTileLayer('landuse'),
    filter: hasKind(...kinds),
    paint: {'fill-color': color, 'fill-opacity': opacities ? interpolateByZoom(opacities) : 1},
  };
}

function createLandLayers(flavor: MapFlavor): LayerSpecification[] {
  const {extras, landcover} = flavor;
  return [
    createLanduseLayer('foreign', ['foreign'], extras.foreignLand, {5.5: 1, 7: 0}),
    createLanduseLayer('farmland', ['farmland', 'orchard', 'vineyard'], landcover.farmland),
    createLanduseLayer('urban', ['residential'], landcover.urban_area, {10: 1, 13: 0}),
    // A faint tint, so that the coast shows through a reserve that includes sea.
    createLanduseLayer('protected', PROTECTED_KINDS, extras.parkOutline, {10: 0.26, 14: 0.36}),
    createLanduseLayer('scrub', ['scrub', 'grass', 'grassland', 'meadow'], flavor.scrub_a),
    createLanduseLayer(
      'park',
      ['park', 'garden', 'cemetery', 'golf_course', 'playground'],
      flavor.park_a,
    ),
    createLanduseLayer('wood', ['wood', 'forest', 'pitch'], flavor.wood_a),
    createLanduseLayer('wetland', ['wetland'], extras.wetland),
    createLanduseLayer('sand', ['sand', 'bare_rock'], flavor.sand),
    {
      id: 'landuse_glacier',
      type: 'fill',
      ...selectTileLayer('landuse'),
      filter: hasKind('glacier'),
      paint: {'fill-color': flavor.glacier, 'fill-outline-color': extras.glacierOutline},
    },
  ];
}

function createWaterwayLayer(
  kinds: string[],
  color: string,
  widths: ZoomStops,
): LayerSpecification {
  return {
    id: `water_${kinds[0]}`,
    type: 'line',
    ...selectTileLayer('water'),
    filter: ['all', hasGeometry('LineString'), hasKind(...kinds)],
    layout: ROUND_LINE,
    paint: {'line-color': color, 'line-width': interpolateByZoom(widths, 1.3)},
  };
}

/** Land, water and buildings. The layers that need no change are Protomaps' own. */
export function createGroundLayers(flavor: MapFlavor): LayerSpecification[] {
  const protomapsLayers = createProtomapsLayers(TILE_SOURCE_ID, flavor) as LayerSpecification[];
  const pickLayers = (...ids: string[]) => protomapsLayers.filter(({id}) => ids.includes(id));
  const {extras} = flavor;
  return [
    ...pickLayers('background', 'earth'),
    ...createLandLayers(flavor),
    ...pickLayers('landuse_hospital', 'landuse_industrial', 'landuse_school', 'landuse_beach'),
    ...pickLayers('landuse_zoo', 'landuse_aerodrome', 'roads_runway', 'roads_taxiway'),
    createWaterwayLayer(['stream', 'canal'], extras.river, {11: 0.5, 18: 5}),
    createWaterwayLayer(['river'], extras.river, {3: 0.5, 8: 1.3, 12: 2.5, 18: 14}),
    ...pickLayers('water', 'landuse_pedestrian', 'landuse_pier'),
    {
      id: 'landuse_protected_outline',
      type: 'line',
      ...selectTileLayer('landuse'),
      minzoom: 6,
      filter: hasKind(...PROTECTED_KINDS),
      paint: {
        'line-color': extras.parkOutline,
        'line-width': interpolateByZoom({6: 0.4, 12: 1.4}),
        'line-opacity': 0.7,
      },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectTileLayer('buildings'),
      minzoom: 14,
      filter: hasGeometry('Polygon'),
      paint: {
        'fill-color': flavor.buildings,
        'fill-outline-color': extras.buildingOutline,
        'fill-opacity': interpolateByZoom({14: 0, 15.8: 1}),
      },
    },
  ];
}

export function createBoundaryLayers({boundaries: color}: MapFlavor): LayerSpecification[] {
  const line = {type: 'line', ...selectTileLayer('boundaries')} as const;
  return [
    {
      ...line,
      id: 'boundaries_region',
      maxzoom: 11,
      filter: hasKind('region'),
      paint: {
        'line-color': color,
        'line-width': interpolateByZoom({3: 0.5, 10: 1.3}),
        'line-dasharray': [4, 2],
        'line-opacity': 0.75,
      },
    },
    {
      ...line,
      id: 'boundaries_country_band',
      filter: hasKind('country'),
      layout: ROUND_LINE,
      paint: {
        'line-color': color,
        'line-width': interpolateByZoom({3: 2.5, 10: 7}),
        'line-opacity': 0.16,
      },
    },
    {
      ...line,
      id: 'boundaries_country',
      filter: hasKind('country'),
      layout: ROUND_LINE,
      paint: {'line-color': color, 'line-width': interpolateByZoom({3: 0.8, 10: 1.6})},
    },
  ];
}
