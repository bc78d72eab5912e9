import {v4 as createUuid} from 'uuid';

import {PACK_FILE_NAMES, type PackManifest, parsePackManifest} from '@infra/packManifest';
import {createRecordCollection} from '@infra/recordCollection';
import type {KeyValueStorage, PackFileService} from '@services';
import {CodedError} from '@utils/CodedError';

import {type InstalledPack, installedPackSchema, type ProgressListener} from './mapPackTypes';
import {
  assertFreeSpace,
  copyBundledFile,
  downloadPackFile,
  hasExpectedSize,
  type PackTransfer,
  transferPack,
} from './packTransfer';

const RECORD_ID = 'installed';
const MANIFEST_TIMEOUT_MS = 15_000;

export function isNewerPack(candidate: PackManifest, current: PackManifest): boolean {
  return candidate.dataVersion !== current.dataVersion && candidate.builtAt > current.builtAt;
}

/**
 * Installs each pack into a new directory. One storage record names the current directory, so the
 * switch is a single atomic write and an interrupted install leaves the previous pack in use.
 */
export function createMapPackService(files: PackFileService, storage: KeyValueStorage) {
  const records = createRecordCollection(storage, {name: 'mapPack', schema: installedPackSchema});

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

  /** Compares file sizes only, so the cost does not grow with the pack's size. */
  async function isPackIntact({
    manifest,
    directoryName,
    isCorrupt,
  }: InstalledPack): Promise<boolean> {
    const directory = getPackDirectory(directoryName);
    const sizeChecks = await Promise.all(
      manifest.files.map(file => hasExpectedSize(files, `${directory}/${file.path}`, file)),
    );
    return !isCorrupt && sizeChecks.every(Boolean);
  }

  async function commitPack(
    directoryName: string | null,
    transfer: PackTransfer,
  ): Promise<InstalledPack> {
    await transferPack(files, getPackDirectory(directoryName), transfer);
    const {manifest, origin} = transfer;
    const pack = {
      manifest,
      origin,
      directoryName,
      installedAt: new Date().toISOString(),
      isCorrupt: false,
    };
    records.saveRecord(RECORD_ID, pack);
    return pack;
  }

  async function installInNewDirectory(transfer: PackTransfer): Promise<InstalledPack> {
    await assertFreeSpace(files, transfer.manifest);
    const directoryName = createUuid();
    try {
      return await commitPack(directoryName, transfer);
    } catch (error) {
      await files.removePath(getPackDirectory(directoryName));
      throw error;
    }
  }

  function installBundledPack(
    manifest: PackManifest,
    onProgress: ProgressListener,
  ): Promise<InstalledPack> {
    const transfer: PackTransfer = {manifest, origin: 'bundle', onProgress};
    if (files.bundledPack.isReadableInPlace) {
      return commitPack(null, transfer);
    }
    return installInNewDirectory({
      ...transfer,
      transferFile: (file, destinationPath, onFileProgress) =>
        copyBundledFile(files, file, destinationPath, onFileProgress),
    });
  }

  async function fetchRemoteManifest(): Promise<PackManifest> {
    const url = `${files.baseUrl}/${PACK_FILE_NAMES.manifest}`;
    const destinationPath = `${files.packsDirectory}/${createUuid()}.json`;
    const controller = new AbortController();
    const {signal} = controller;
    const timeout = setTimeout(() => controller.abort(), MANIFEST_TIMEOUT_MS);
    try {
      await files.createDirectory(files.packsDirectory);
      await downloadPackFile(files, {url, destinationPath, signal, onProgress: () => {}});
      return parsePackManifest(await files.readTextFile(destinationPath));
    } finally {
      clearTimeout(timeout);
      await files.removePath(destinationPath);
    }
  }

  function installRemotePack(
    manifest: PackManifest,
    signal: AbortSignal,
    onProgress: ProgressListener,
  ): Promise<InstalledPack> {
    return installInNewDirectory({
      manifest,
      origin: 'download',
      onProgress,
      transferFile: (file, destinationPath, onFileProgress) =>
        downloadPackFile(files, {
          url: `${files.baseUrl}/${file.path}`,
          destinationPath,
          signal,
          onProgress: onFileProgress,
        }),
    });
  }

  /** Removes replaced packs and the remains of interrupted installs. */
  async function removeOtherPacks(keptPack: InstalledPack | null): Promise<void> {
    await files.createDirectory(files.packsDirectory);
    const names = await files.listDirectory(files.packsDirectory);
    const unusedNames = names.filter(name => name !== keptPack?.directoryName);
    await Promise.all(unusedNames.map(name => files.removePath(getPackDirectory(name))));
  }

  return {
    fetchRemoteManifest,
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
