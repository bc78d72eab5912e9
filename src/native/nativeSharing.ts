import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {PickedFile, SharedFile, SharingService} from '@services';

import {createDirectory, removePath} from './fileSystem';

const {fs} = BlobUtil;

/** On iOS, `fs.slice` rounds a length up to a multiple of 10,240 bytes. */
const SLICE_BYTES = 300 * 10_240;

/** A picked `uri` may belong to a cloud provider, so it is read through a temporary local copy. */
async function readLocalCopy<Result>(
  uri: string,
  readPath: (path: string) => Promise<Result>,
): Promise<Result> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy uri "${uri}": ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await readPath(path);
  } finally {
    await removePath(path);
  }
}

/** Reads in slices, because a large file as one base64 string exceeds Android's Java heap. */
async function readFileBytes(path: string): Promise<Uint8Array> {
  const {size} = await fs.stat(path);
  const bytes = new Uint8Array(size);
  const slicePath = `${path}.slice`;
  try {
    for (let offset = 0; offset < size; offset += SLICE_BYTES) {
      await fs.slice(path, slicePath, offset, Math.min(offset + SLICE_BYTES, size));
      bytes.set(fromBase64(await fs.readFile(slicePath, 'base64')), offset);
    }
  } finally {
    await removePath(slicePath);
  }
  return bytes;
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: providers label GPX and KML files inconsistently.
    const [{uri, name, size}] = await pick();
    return {
      name: name ?? '',
      sizeBytes: size ?? (await readLocalCopy(uri, fs.stat)).size,
      readBytes: () => readLocalCopy(uri, readFileBytes),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function shareFile({name, mimeType, textChunks}: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next export removes it.
  const directory = `${fs.dirs.CacheDir}/export`;
  await removePath(directory);
  await createDirectory(directory);

  const fileName = name.replaceAll('/', '-');
  for (const chunk of textChunks) {
    await fs.appendFile(`${directory}/${fileName}`, chunk, 'utf8');
  }
  await Share.open({
    url: `file://${directory}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

async function shareText(text: string): Promise<void> {
  await Share.open({message: text, failOnCancel: false});
}

export const nativeSharing: SharingService = {pickFile, shareFile, shareText};
