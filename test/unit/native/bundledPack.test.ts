import fs from 'node:fs';
import path from 'node:path';

import {copyBundledPack} from '../../../tools/native/bundledPack';
import {writeManifest} from '../../../tools/pack/manifest';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';

const resolvePath = setUpTemporaryDirectory();
let outputDirectory;

async function createPack(channel, cityId = 'rosario') {
  const packDirectory = fs.mkdtempSync(resolvePath('pack-'));
  fs.mkdirSync(path.join(packDirectory, 'transit'));
  fs.writeFileSync(path.join(packDirectory, 'tiles.mbtiles'), 'tiles');
  fs.writeFileSync(path.join(packDirectory, 'search.sqlite'), 'search');
  fs.writeFileSync(path.join(packDirectory, 'routing.sqlite'), 'routing');
  fs.writeFileSync(path.join(packDirectory, `transit/${cityId}.json`), '{}');
  await writeManifest(packDirectory, {
    channel,
    dataDate: '2027-01-01T00:00:00Z',
    bounds: {south: -56, west: -74, north: -21, east: -53},
    transitCities: [],
    sources: [],
  });
  return packDirectory;
}

const listFiles = directory => fs.readdirSync(directory, {recursive: true}).sort();
const copyPack = (packDirectory, {isRelease = false} = {}) =>
  copyBundledPack({packDirectory, outputDirectory, isRelease});

beforeEach(() => {
  outputDirectory = path.join(fs.mkdtempSync(resolvePath('app-')), 'assets/pack');
});

it('copies a release pack into a release build', async () => {
  const packDirectory = await createPack('release');
  copyPack(packDirectory, {isRelease: true});

  expect(listFiles(outputDirectory)).toEqual(listFiles(packDirectory));
});

it.each(['sample', 'test'])('refuses a %s pack in a release build', async channel => {
  const packDirectory = await createPack(channel);

  expect(() => copyPack(packDirectory, {isRelease: true})).toThrow(`has channel "${channel}"`);
});

it('refuses a test pack in a release build that follows a debug build', async () => {
  const packDirectory = await createPack('test');
  copyPack(packDirectory);

  expect(() => copyPack(packDirectory, {isRelease: true})).toThrow('needs channel "release"');
});

it('names the command to run when there is no pack', () => {
  expect(() => copyPack(resolvePath('missing'))).toThrow('npm run pack:build');
});

it('refuses a pack with a truncated file', async () => {
  const packDirectory = await createPack('test');
  fs.truncateSync(path.join(packDirectory, 'tiles.mbtiles'), 2);

  expect(() => copyPack(packDirectory)).toThrow('has 2 bytes; its manifest expects 5');
});

it('leaves no file of the previous pack', async () => {
  copyPack(await createPack('sample', 'rosario'));
  const packDirectory = await createPack('test', 'mendoza');
  copyPack(packDirectory);

  expect(listFiles(outputDirectory)).toEqual(listFiles(packDirectory));
});

it('does not copy an unchanged pack again', async () => {
  const packDirectory = await createPack('test');
  const copiedPath = path.join(outputDirectory, 'tiles.mbtiles');
  copyPack(packDirectory);
  fs.utimesSync(copiedPath, 0, 0);
  copyPack(packDirectory);

  expect(fs.statSync(copiedPath).mtimeMs).toBe(0);
});
