import {v4 as createUuid} from 'uuid';

import {PACK_FILE_NAMES, type PackManifest, parsePackManifest} from '@infra/packManifest';
import {createRecordCollection} from '@infra/recordCollection';
import type {KeyValueStorage, PackFileService} from '@services';
import {CodedError} from '@utils/CodedError';

import {type InstalledPack, installedPackSchema, type ProgressListener} from './mapPackTypes';
import {createPackDownloader} from './packDownloader';
import {assertFreeSpace, hasFreeSpace} from './packSpace';
import {copyBundledFile, transferPack} from './packTransfer';
import {listMissingFiles} from './packVerification';

const RECORD_ID = 'installed';

export function isNewerPack(candidate: PackManifest, current: PackManifest): boolean {
  return candidate.dataVersion !== current.dataVersion && candidate.builtAt > current.builtAt;
}

/**
 * Installs each pack into a new directory. One storage record names the current directory, so the
 * switch is a single atomic write and an interrupted install leaves the previous pack in use.
 */
export function createMapPackService(files: PackFileService, storage: KeyValueStorage) {
  const records = createRecordCollection(storage, {name: 'mapPack', schema: installedPackSchema});
  const downloader = createPackDownloader(files, storage);

  function getPackDirectory(directoryName: string | null): string {
    return directoryName === null
      ? files.bundledPack.directory
      : `${files.packsDirectory}/${directoryName}`;
  }

  async function readBundledManifest(): Promise<PackManifest> {
    const path = `${files.bundledPack.directory}/${PACK_FILE_NAMES.manifest}`;
    const text = await files.readTextFile(path).catch(cause => {
      throw new CodedError('invalid_manifest', `${path} cannot be read`, {cause});
    });
    return parsePackManifest(text);
  }

  async function isPackIntact({
    manifest,
    directoryName,
    isCorrupt,
  }: InstalledPack): Promise<boolean> {
    const missingFiles = await listMissingFiles(files, getPackDirectory(directoryName), manifest);
    return !isCorrupt && missingFiles.length === 0;
  }

  async function commitPack(
    location: Pick<InstalledPack, 'manifest' | 'origin' | 'directoryName'>,
  ): Promise<InstalledPack> {
    const pack = {...location, installedAt: new Date().toISOString(), isCorrupt: false};
    try {
      records.saveRecord(RECORD_ID, pack);
    } catch (error) {
      if (pack.directoryName !== null) {
        await files.removePath(getPackDirectory(pack.directoryName));
      }
      throw error;
    }
    return pack;
  }

  async function installBundledPack(
    manifest: PackManifest,
    onProgress: ProgressListener,
  ): Promise<InstalledPack> {
    const transfer = {
      manifest,
      pendingFiles: manifest.files,
      origin: 'bundle',
      onProgress,
    } as const;
    if (files.bundledPack.isReadableInPlace) {
      await transferPack(files, files.bundledPack.directory, transfer);
      return commitPack({manifest, origin: 'bundle', directoryName: null});
    }

    if (!(await hasFreeSpace(files, manifest.files))) {
      await downloader.discardPartialDownload();
    }
    await assertFreeSpace(files, manifest.files);
    const directoryName = createUuid();
    try {
      await transferPack(files, getPackDirectory(directoryName), {
        ...transfer,
        transferFile: (file, destinationPath, onFileProgress) =>
          copyBundledFile(files, file, destinationPath, onFileProgress),
      });
    } catch (error) {
      await files.removePath(getPackDirectory(directoryName));
      throw error;
    }
    return commitPack({manifest, origin: 'bundle', directoryName});
  }

  async function installRemotePack(
    manifest: PackManifest,
    signal: AbortSignal,
    onProgress: ProgressListener,
  ): Promise<InstalledPack> {
    const directoryName = await downloader.downloadPack(manifest, signal, onProgress);
    return commitPack({manifest, origin: 'download', directoryName});
  }

  /** Removes replaced packs and the remains of interrupted installs, except a resumable download. */
  async function removeOtherPacks(keptPack: InstalledPack | null): Promise<void> {
    await downloader.discardStaleDownload(keptPack);
    await files.createDirectory(files.packsDirectory);
    const keptNames = [keptPack?.directoryName, downloader.getPartialDirectoryName()];
    const names = await files.listDirectory(files.packsDirectory);
    const unusedNames = names.filter(name => !keptNames.includes(name));
    await Promise.all(unusedNames.map(name => files.removePath(getPackDirectory(name))));
  }

  return {
    fetchRemoteManifest: downloader.fetchManifest,
    getInstalledPack: () => records.getRecord(RECORD_ID),
    getPackDirectory,
    installBundledPack,
    installRemotePack,
    isPackIntact,
    markPackCorrupt: (pack: InstalledPack) =>
      records.saveRecord(RECORD_ID, {...pack, isCorrupt: true}),
    readBundledManifest,
    removeOtherPacks,
  };
}
