import {writeFileSync} from 'node:fs';

import {zipSync} from 'fflate';

import {DETAILED_REGION} from '../../../tools/pack/coverage';
import {surroundWithWorldLand} from '../../../tools/pack/land/prepareLand';
import {readLandFile} from '../../../tools/pack/land/readLandFile';
import {isInsideRing} from '../../../tools/pack/osm/polygons';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';
import {createSquare} from './fixtures';
import {createZippedShapefile} from './shapefile';

const RING = createSquare(-60, -40, 4);
const POLYGON = {type: 'Polygon', coordinates: [RING]};

const resolvePath = setUpTemporaryDirectory();
const encodeRing = ring => JSON.stringify({type: 'Polygon', coordinates: [ring]});

function readContent(fileName, content) {
  writeFileSync(resolvePath(fileName), content);
  return readLandFile(resolvePath(fileName), DETAILED_REGION);
}

it.each([
  POLYGON,
  {type: 'MultiPolygon', coordinates: [[RING], [createSquare(10, 50, 1)]]},
  {
    type: 'FeatureCollection',
    features: [POLYGON, null].map(geometry => ({type: 'Feature', geometry})),
  },
])('reads the polygons of the region from a $type', async geoJson => {
  expect(await readContent('land.geojson', JSON.stringify(geoJson))).toEqual([[RING]]);
});

it('reads GeoJSON with a byte order mark', async () => {
  expect(await readContent('land.geojson', `\uFEFF${encodeRing(RING)}`)).toEqual([[RING]]);
});

it('reads a zipped shapefile', async () => {
  expect(await readContent('land.zip', createZippedShapefile(RING))).toEqual([[RING.toReversed()]]);
});

it.each([
  ['truncated JSON', encodeRing(RING).slice(0, -5), 'cannot be read as GeoJSON'],
  ['projected coordinates', encodeRing(createSquare(-7e6, -4e6, 1e5)), 'is not a WGS 84'],
  ['a line', JSON.stringify({type: 'LineString', coordinates: RING}), 'is not a polygon'],
  ['an open ring', encodeRing(RING.slice(0, 4)), 'is not closed'],
  ['land elsewhere', encodeRing(createSquare(10, 50, 1)), 'has no polygon within'],
])('rejects %s', async (_description, content, expectedMessage) => {
  await expect(readContent('land.geojson', content)).rejects.toThrow(expectedMessage);
});

it('rejects an archive with no shapefile', async () => {
  const archive = zipSync({'notes.txt': new Uint8Array()});

  await expect(readContent('land.zip', archive)).rejects.toThrow('has no .shp entry');
});

it.each([
  ['Santiago, beyond the given land, is land', {lat: -33.45, lon: -70.67}, true],
  ['Madrid is land', {lat: 40.4, lon: -3.7}, true],
  ['the interior of Antarctica is land', {lat: -82, lon: 20}, true],
  ['the mid-Atlantic is sea', {lat: -30, lon: -20}, false],
  ['a gap between the given polygons is sea', {lat: -39, lon: -64}, false],
])('adds the rest of the world, so that %s', (_description, position, expected) => {
  const land = surroundWithWorldLand([[RING], [createSquare(-68, -40, 2)]]);

  expect(land.some(([ring]) => isInsideRing(ring, position))).toBe(expected);
});
