import {writeFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

import {VectorTile} from '@mapbox/vector-tile';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import {PbfReader} from 'pbf';

import {createOsmData} from '../../../tools/pack/osm/osmData';
import {buildTiles} from '../../../tools/pack/tiles/buildTiles';
import {getTileRange} from '../../../tools/pack/tiles/tileMath';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';
import {createSquare, Extract} from './fixtures';

const LAND = [[createSquare(-68, -40, 4)], [createSquare(-57, -65, 1)]];
const ROUTE_START = [-66.5, -38];
const HUT_POSITION = [-65.1, -37.1];
const STATION_POSITION = [-67, -39];
const ANTARCTIC_BASE_POSITION = [-56.63, -64.24];

const resolvePath = setUpTemporaryDirectory();
let database;

beforeAll(async () => {
  const extract = new Extract();
  const getRoutePosition = index => [ROUTE_START[0] + index / 1000, ROUTE_START[1]];
  for (let index = 0; index < 500; index++) {
    const tags = {highway: 'trunk', ref: 'RN40', surface: 'gravel', name: `Section ${index % 2}`};
    extract.addWay([getRoutePosition(index), getRoutePosition(index + 1)], tags);
  }
  extract.addWay(createSquare(...HUT_POSITION, 0.00004), {building: 'yes'});
  extract.addNode(STATION_POSITION, {shop: 'clothes', name: 'Tienda'});
  extract.addNode(ANTARCTIC_BASE_POSITION, {place: 'hamlet', name: 'Base Marambio'});
  extract.addWay(
    [
      [-74, -60],
      [-74, -90],
    ],
    {boundary: 'administrative', admin_level: '4'},
  );
  const wayIds = [extract.addWay([STATION_POSITION, [-67.1, -39]])];
  const [lon, lat] = STATION_POSITION;
  const transit = {
    lines: [{ref: 'B', name: 'B', color: '#EE1C25', mode: 'subway', wayIds}],
    stations: [{name: 'Callao', lineRefs: ['B'], color: '#EE1C25', mode: 'subway', lat, lon}],
  };

  writeFileSync(resolvePath('land.json'), JSON.stringify(LAND));
  const context = {
    osm: createOsmData(extract.elements),
    outputDirectory: resolvePath(),
    workDirectory: resolvePath(),
    runTask: async (task, input) => task.run(input),
    reportProgress() {},
  };
  await buildTiles(context, {transit, landFilePath: resolvePath('land.json')});
  database = new Database(resolvePath('tiles.mbtiles'), {readonly: true});
});

afterAll(() => database.close());

/** Runs the query of MapLibre Native's MBTiles reader. */
function selectTileData(position, zoom) {
  const {minX: x, minY: y} = getTileRange([...position, ...position], zoom);
  const condition = `zoom_level = ${zoom} AND tile_column = ${x} AND tile_row = ${
    2 ** zoom - 1 - y
  }`;
  return database.prepare(`SELECT tile_data FROM tiles WHERE ${condition}`).pluck().all();
}

function readFeatures(layerName, position, zoom) {
  const [data] = selectTileData(position, zoom);
  const layer = new VectorTile(new PbfReader(gunzipSync(data))).layers[layerName];
  return Array.from({length: layer?.length ?? 0}, (_, index) => layer.feature(index));
}

it('numbers tiles as Web Mercator does', () => {
  expect(getTileRange([-58.3816, -34.6037, -58.3816, -34.6037], 14)).toMatchObject({
    minX: 5534,
    minY: 9872,
  });
});

it('has exactly one tile, with land, for any position on land at any zoom', () => {
  const offsets = fc.integer({min: 10, max: 3990}).map(value => value / 1000);

  fc.assert(
    fc.property(offsets, offsets, fc.nat(14), (lonOffset, latOffset, zoom) => {
      const position = [-68 + lonOffset, -40 + latOffset];

      expect(selectTileData(position, zoom)).toHaveLength(1);
      expect(readFeatures('earth', position, zoom)).toHaveLength(1);
    }),
    {seed: 1, numRuns: 500},
  );
});

it('has no tile in the open sea', () => {
  expect(selectTileData([-60, -45], 12)).toEqual([]);
});

it('stores open land in a small fraction of the rows that it covers', () => {
  const countRows = table => database.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

  expect(countRows('tile_runs')).toBeLessThan(countRows('tiles') / 10);
});

it('draws a route of many short ways as one line in the view of the country', () => {
  const roads = readFeatures('roads', ROUTE_START, 4);

  expect(roads.map(road => road.loadGeometry().length)).toEqual([1]);
});

it.each([4, 9, 14])('keeps the surface and the shield of a route at zoom %d', zoom => {
  const [road] = readFeatures('roads', ROUTE_START, zoom);

  expect(road.properties).toMatchObject({surface: 'unpaved', shield_text: '40'});
});

it('keeps a small building in the middle of open land', () => {
  expect(readFeatures('buildings', HUT_POSITION, 14)).toHaveLength(1);
});

it('stores a street-level POI in the last zoom only', () => {
  expect([13, 14].map(zoom => readFeatures('pois', STATION_POSITION, zoom).length)).toEqual([0, 1]);
});

it('draws the transit lines and stations', () => {
  const features = readFeatures('transit', STATION_POSITION, 12);

  expect(features.map(feature => feature.properties)).toEqual([
    {kind: 'subway', ref: 'B', name: 'B', color: '#EE1C25'},
    {kind: 'subway', ref: 'B', name: 'Callao', color: '#EE1C25'},
  ]);
});

it('maps the surroundings of a place outside the detailed region', () => {
  const [place] = readFeatures('places', ANTARCTIC_BASE_POSITION, 14);

  expect(place.properties.name).toBe('Base Marambio');
});

it('labels the Islas Malvinas', () => {
  const names = readFeatures('earth', [-59.4, -51.75], 5).map(feature => feature.properties.name);

  expect(names).toContain('Islas Malvinas');
});
