import {
  createExpression,
  featureFilter,
  isExpression,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';

import {createAllOverlays, createStyleWithOverlays, createTestStyle} from './styleFixtures';

const BOOLEANS = [true, false];
const VISIBILITIES = BOOLEANS.flatMap(streets =>
  BOOLEANS.flatMap(transit => BOOLEANS.map(pois => ({streets, transit, pois}))),
);
const VARIANTS = ['light', 'dark'].flatMap(colorScheme => [
  {colorScheme, language: 'en', units: 'imperial'},
  ...BOOLEANS.flatMap(isGuidance =>
    VISIBILITIES.map(visibility => ({colorScheme, isGuidance, visibility})),
  ),
]);
const ALL_HIDDEN = {streets: false, transit: false, pois: false};

const TRUNK_ROAD = {
  layer: 'roads',
  type: 2,
  properties: {kind: 'major_road', kind_detail: 'trunk'},
};
const CAFE = {layer: 'pois', type: 1, properties: {kind: 'cafe', name: 'Tortoni', min_zoom: 16}};
const SUBWAY_LINE = {layer: 'transit', type: 2, properties: {kind: 'subway', ref: 'B'}};

function addProperties(feature, properties) {
  return {...feature, properties: {...feature.properties, ...properties}};
}

function findDrawingLayerIds(feature, options = {}, zoom = 16) {
  return createTestStyle(options)
    .layers.filter(layer => layer['source-layer'] === feature.layer)
    .filter(({minzoom = 0, maxzoom = 24}) => minzoom <= zoom && zoom < maxzoom)
    .filter(layer => featureFilter(layer.filter, 'filter').filter({zoom}, feature))
    .map(({id}) => id);
}

function getLabel(layerId, properties, options = {}) {
  const {layout} = createTestStyle(options).layers.find(({id}) => id === layerId);
  return createExpression(layout['text-field'], 'text-field').value.evaluate(
    {zoom: 16},
    {properties},
  );
}

describe('validity', () => {
  it.each(VARIANTS)('validates with every overlay for %j', options => {
    expect(validateStyleMin(createStyleWithOverlays(options))).toEqual([]);
  });

  it('refers to no remote URL', () => {
    expect(JSON.stringify(createStyleWithOverlays())).not.toMatch(/https?:/);
  });

  it('has the layer that each overlay is inserted below, with every toggle off', () => {
    const layerIds = createTestStyle({visibility: ALL_HIDDEN}).layers.map(({id}) => id);

    expect(layerIds).toEqual(
      expect.arrayContaining(createAllOverlays().map(({beforeLayerId}) => beforeLayerId)),
    );
  });

  it('sets no constant icon-padding on an overlay, which the Android bridge reads as an array', () => {
    const paddings = createAllOverlays()
      .flatMap(({layers}) => layers)
      .map(({layout}) => layout?.['icon-padding']);

    expect(paddings.filter(padding => padding !== undefined && !isExpression(padding))).toEqual([]);
  });
});

describe('roads', () => {
  it.each([5, 9, 12, 16])('draws paved and unpaved roads with different lines at zoom %d', zoom => {
    const findLineIds = feature =>
      findDrawingLayerIds(feature, {}, zoom).filter(id => id.startsWith('roads_trunk'));

    const unpavedIds = findLineIds(addProperties(TRUNK_ROAD, {surface: 'unpaved'}));

    expect(unpavedIds).toContain('roads_trunk_unpaved_casing');
    expect(findLineIds(TRUNK_ROAD).filter(id => unpavedIds.includes(id))).toEqual([]);
  });

  it('puts a shield on a national route', () => {
    const route40 = addProperties(TRUNK_ROAD, {network: 'AR:national', shield_text: '40'});

    expect(findDrawingLayerIds(route40, {}, 7)).toContain('roads_shields_national');
  });

  it('shortens "Avenida" in a street name', () => {
    expect(getLabel('roads_labels_major', {name: 'Avenida Corrientes'})).toBe('Av. Corrientes');
  });
});

describe('layer toggles', () => {
  it.each([
    ['streets', TRUNK_ROAD],
    ['transit', SUBWAY_LINE],
    ['pois', CAFE],
  ])('draws %s only while that layer is on', (name, feature) => {
    expect(findDrawingLayerIds(feature, {visibility: ALL_HIDDEN})).toEqual([]);
    expect(findDrawingLayerIds(feature, {visibility: {...ALL_HIDDEN, [name]: true}})).not.toEqual(
      [],
    );
  });

  it('draws streets during guidance even when that layer is off', () => {
    const options = {visibility: ALL_HIDDEN, isGuidance: true};

    expect(findDrawingLayerIds(TRUNK_ROAD, options)).toContain('roads_trunk');
  });

  it('keeps fuel and hides cafés during guidance', () => {
    const fuel = addProperties(CAFE, {kind: 'fuel'});

    expect(findDrawingLayerIds(fuel, {isGuidance: true})).toEqual(['pois_minor']);
    expect(findDrawingLayerIds(CAFE, {isGuidance: true})).toEqual([]);
  });
});

describe('labels', () => {
  it('hides a POI below its min_zoom', () => {
    expect(findDrawingLayerIds(CAFE, {}, 15)).toEqual([]);
  });

  it('translates the name of a country', () => {
    const brazil = {name: 'Brasil', 'name:en': 'Brazil'};

    expect(getLabel('places_country', brazil, {language: 'en'})).toBe('Brazil');
  });

  it('keeps the Argentine name of an island in English', () => {
    const islands = {name: 'Islas Malvinas', 'name:en': 'Falkland Islands'};

    expect(getLabel('places_island', islands, {language: 'en'})).toBe('Islas Malvinas');
  });

  it('gives the elevation of a peak in the chosen units', () => {
    const peak = {name: 'Aconcagua', elevation: 6961};

    expect(getLabel('pois_peaks', peak, {units: 'imperial'})).toBe('Aconcagua\n22838 ft');
  });
});
