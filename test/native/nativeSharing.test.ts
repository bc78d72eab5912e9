import fs from 'node:fs';
import {pathToFileURL} from 'node:url';

import {installBlobUtilModule} from './support/blobUtilModule';
import {installNativeModule} from './support/nativeModule';

const {rootDirectory} = installBlobUtilModule();
const localCopyPath = `${rootDirectory}/local copy`;
const FILE_BYTES = Buffer.alloc(4_000_000, '504b00ff010203', 'hex');

const picker = installNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async ({files: [{uri}]}) => {
    fs.writeFileSync(localCopyPath, FILE_BYTES);
    return [{status: 'success', sourceUri: uri, localUri: pathToFileURL(localCopyPath).href}];
  }),
});
const shareSheet = installNativeModule('RNShare', {
  getConstants: () => ({}),
  open: jest.fn().mockResolvedValue({success: true, message: ''}),
});
const {nativeSharing} = require('@native/nativeSharing');

function pickFile(overrides = {}) {
  picker.pick.mockResolvedValueOnce([
    {
      uri: 'content://downloads/7',
      name: 'ruta 40.kmz',
      size: FILE_BYTES.length,
      type: null,
      error: null,
      ...overrides,
    },
  ]);
  return nativeSharing.pickFile();
}

async function shareAndReadFile(name, textChunks) {
  await nativeSharing.shareFile({name, mimeType: 'application/gpx+xml', textChunks});
  return fs.readFileSync(new URL(shareSheet.open.mock.lastCall[0].urls[0]), 'utf8');
}

it('reads a binary file that spans several slices', async () => {
  const file = await pickFile();

  expect(FILE_BYTES.equals(await file.readBytes())).toBe(true);
});

it('leaves no copy of a picked file behind', async () => {
  const file = await pickFile();
  await file.readBytes();

  expect(fs.existsSync(localCopyPath)).toBe(false);
});

it('measures a file whose provider reports no size', async () => {
  expect(await pickFile({size: null})).toMatchObject({sizeBytes: FILE_BYTES.length});
});

it('rejects when a picked file cannot be copied', async () => {
  picker.keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'No space left'}]);
  const file = await pickFile();

  await expect(file.readBytes()).rejects.toThrow('No space left');
});

it('resolves to null when the picker is dismissed', async () => {
  picker.pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED', message: 'user canceled'});

  expect(await nativeSharing.pickFile()).toBeNull();
});

it('shares a file that holds the chunks in order', async () => {
  expect(await shareAndReadFile('track.gpx', ['<gpx>', 'Ñandú', '</gpx>'])).toBe(
    '<gpx>Ñandú</gpx>',
  );
});

it('replaces an earlier export of the same name', async () => {
  await shareAndReadFile('track.gpx', ['first']);

  expect(await shareAndReadFile('track.gpx', ['second'])).toBe('second');
});

it('shares a file whose name has path and URL characters', async () => {
  expect(await shareAndReadFile('9/1 río #2 100%?.gpx', ['<gpx/>'])).toBe('<gpx/>');
});

it('resolves when the share sheet is dismissed', async () => {
  shareSheet.open.mockResolvedValueOnce({success: false, message: 'CANCELED'});

  await expect(nativeSharing.shareText('Obelisco')).resolves.toBeUndefined();
});
