import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';

import {parsePackManifest} from '@infra/packManifest';

import {writeOsmPbf} from '../../../tools/common/writeOsmPbf';
import {runPackCommand} from '../../../tools/pack/cli/runPackCommand';
import {InputError} from '../../../tools/pack/inputError';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';
import {createSquare} from './fixtures';
import {createZippedShapefile} from './shapefile';
import {setUpSourceServer} from './sourceServer';

const resolvePath = setUpTemporaryDirectory();
const server = setUpSourceServer();
const printedLines = [];

function runCommand(args, signal?) {
  return runPackCommand([...args, '--output', resolvePath('pack')], {
    sourceUrls: {
      argentina: server.getUrl('argentina.pbf'),
      malvinas: server.getUrl('malvinas.pbf'),
      chile: server.getUrl('chile.pbf'),
      land: server.getUrl('land.zip'),
    },
    cacheDirectory: resolvePath('cache'),
    printLine: line => printedLines.push(line),
    signal,
  });
}

async function writeRoadExtract(fileName, firstId, positions) {
  const nodes = positions.map(([lon, lat], index) => ({
    type: 'node',
    id: firstId + index,
    lon,
    lat,
  }));
  const way = {type: 'way', id: firstId, refs: nodes.map(({id}) => id), tags: {highway: 'trunk'}};
  await writeOsmPbf(resolvePath(fileName), [...nodes, way]);
  return readFileSync(resolvePath(fileName));
}

const readManifest = () =>
  parsePackManifest(readFileSync(resolvePath('pack/manifest.json'), 'utf8'));

beforeAll(async () => {
  const argentina = await writeRoadExtract('argentina.pbf', 1, [
    [-69.2, -51.6],
    [-69.52, -52.14],
  ]);
  const chile = await writeRoadExtract('chile.pbf', 2, [
    [-69.52, -52.14],
    [-69.7, -52.3],
  ]);
  const malvinas = await writeRoadExtract('malvinas.pbf', 10, [
    [-57.85, -51.7],
    [-58.45, -51.82],
  ]);
  server.files.set('malvinas.pbf', {content: malvinas});
  server.files.set('argentina.pbf', {content: argentina, modifiedAt: '2026-03-05'});
  server.files.set('chile.pbf', {content: chile});
  server.files.set('land.zip', {content: createZippedShapefile(createSquare(-90, -65, 50))});
  await writeRoadExtract('spain.pbf', 1, [
    [-3.7, 40.4],
    [-3.6, 40.4],
  ]);
  writeFileSync(resolvePath('truncated.pbf'), argentina.subarray(0, -10));
  await runCommand([]);
});

describe('with no --osm', () => {
  it('builds a release pack with the date of the downloaded extract', () => {
    expect(readManifest()).toMatchObject({
      channel: 'release',
      dataDate: '2026-03-05T00:00:00.000Z',
    });
  });

  it('covers the mainland, the Malvinas and the corridor through Chile', () => {
    expect(readManifest().bounds).toEqual({south: -52.3, west: -69.7, north: -51.6, east: -57.85});
  });

  it('lists the size and the digest of every file', () => {
    const expectedFiles = ['tiles.mbtiles', 'search.sqlite', 'routing.sqlite'].map(path => {
      const content = readFileSync(resolvePath('pack', path));
      const sha256 = createHash('sha256').update(content).digest('hex');
      return {path, sizeBytes: content.length, sha256};
    });

    expect(readManifest().files).toEqual(expectedFiles);
  });

  it('reports the sizes, the times and the peak memory', () => {
    expect(printedLines).toContainEqual(
      expect.stringMatching(/^Built .*\(tiles\.mbtiles .*wall time .*CPU time .*peak memory/),
    );
  });
});

describe('on failure', () => {
  it.each([
    ['--osm missing.pbf', 'does not exist'],
    ['--osm argentina.pbf --osm truncated.pbf', 'is truncated'],
    ['--osm spain.pbf', 'is in Argentina'],
    ['--osm argentina.pbf --land chile.pbf', 'cannot be read as GeoJSON'],
    ['--land chile.pbf', "'--land' requires '--osm'"],
    ['--zoom 15', "Unknown option '--zoom'"],
  ])('explains %s and keeps the previous pack', async (commandLine, expectedMessage) => {
    const previousManifest = readManifest();
    const args = commandLine.split(' ').map(arg => (arg.endsWith('.pbf') ? resolvePath(arg) : arg));

    const command = runCommand(args);

    await expect(command).rejects.toThrow(InputError);
    await expect(command).rejects.toThrow(expectedMessage);
    expect(readManifest()).toEqual(previousManifest);
  });

  it('stops when it is interrupted', async () => {
    const command = runCommand(['--osm', resolvePath('argentina.pbf')], AbortSignal.abort());

    await expect(command).rejects.toThrow('The build was interrupted');
  });
});
