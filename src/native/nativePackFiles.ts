import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type {BundledPackLocation, PackFileService} from '@services';

import {downloadFile} from './downloadFile';
import {createDirectory, getNoBackupDirectory, removePath} from './fileSystem';

const {fs} = BlobUtil;

function getBundledPack(): BundledPackLocation {
  return Platform.OS === 'ios'
    ? {directory: `${fs.dirs.MainBundleDir}/pack`, isReadableInPlace: true}
    : {directory: fs.asset('pack'), isReadableInPlace: false};
}

async function getFileSize(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  // iOS refuses to overwrite a file.
  await removePath(destinationPath);
  await fs.cp(sourcePath, destinationPath);
}

async function getFreeBytes(): Promise<number> {
  const usage = await fs.df();
  return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free);
}

export function createNativePackFiles(baseUrl: string | null): PackFileService {
  return {
    bundledPack: getBundledPack(),
    packsDirectory: `${getNoBackupDirectory()}/packs`,
    baseUrl,
    readTextFile: path => fs.readFile(path, 'utf8'),
    getFileSize,
    hashFile: path => fs.hash(path, 'sha256'),
    copyFile,
    downloadFile,
    createDirectory,
    listDirectory: path => fs.ls(path),
    removePath,
    getFreeBytes,
  };
}
