import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {replacePackDirectory} from '../../../tools/pack/outputDirectory';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';

const createPackFiles = dataVersion => ({
  'manifest.json': JSON.stringify({
    formatVersion: 0,
    dataVersion,
    files: [{path: 'tiles.mbtiles'}],
  }),
  'tiles.mbtiles': dataVersion,
});
const OLD_PACK = createPackFiles('old');
const NEW_PACK = createPackFiles('new');

const resolvePath = setUpTemporaryDirectory();
let packDirectory;

beforeEach(() => {
  packDirectory = path.join(mkdtempSync(resolvePath('parent-')), 'pack');
});

function writeFiles(directory, files) {
  mkdirSync(directory, {recursive: true});
  Object.entries(files).forEach(([name, content]) =>
    writeFileSync(path.join(directory, name), content),
  );
}

function readFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory).map(name => [name, readFileSync(path.join(directory, name), 'utf8')]),
  );
}

const buildNewPack = async ({outputDirectory}) => writeFiles(outputDirectory, NEW_PACK);

async function failAfterWriting(directories) {
  await buildNewPack(directories);
  throw new Error('stage failed');
}

it('replaces a pack of another format version', async () => {
  writeFiles(packDirectory, OLD_PACK);

  await replacePackDirectory(packDirectory, buildNewPack);

  expect(readFiles(packDirectory)).toEqual(NEW_PACK);
});

it('replaces the target of a symbolic link', async () => {
  writeFiles(`${packDirectory}-target`, OLD_PACK);
  symlinkSync(`${packDirectory}-target`, packDirectory, 'junction');

  await replacePackDirectory(packDirectory, buildNewPack);

  expect(readFiles(`${packDirectory}-target`)).toEqual(NEW_PACK);
});

it('keeps the previous pack when the build fails', async () => {
  writeFiles(packDirectory, OLD_PACK);

  await expect(replacePackDirectory(packDirectory, failAfterWriting)).rejects.toThrow(
    'stage failed',
  );

  expect(readFiles(packDirectory)).toEqual(OLD_PACK);
});

it('leaves no temporary file when the build fails', async () => {
  await expect(replacePackDirectory(packDirectory, failAfterWriting)).rejects.toThrow(
    'stage failed',
  );

  expect(readdirSync(path.dirname(packDirectory))).toEqual([]);
});

it.each([
  ['other files', {'notes.txt': 'mine'}, 'is neither empty nor a map pack'],
  [
    'another kind of manifest',
    {'manifest.json': '{"name":"app"}'},
    'is neither empty nor a map pack',
  ],
  ['a pack and another file', {...OLD_PACK, 'input.osm.pbf': 'mine'}, 'holds input.osm.pbf'],
])('does not touch a directory with %s', async (_description, files, expectedMessage) => {
  writeFiles(packDirectory, files);

  await expect(replacePackDirectory(packDirectory, buildNewPack)).rejects.toThrow(expectedMessage);

  expect(readFiles(packDirectory)).toEqual(files);
});
