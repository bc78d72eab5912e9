import {PACK_FILE_NAMES} from '@infra/packManifest';
import type {KeyValueStorage, PackFileService} from '@services';

import {createFileContent, type FileContent, type PackContents} from './packContents';
import type {SimulatedDevice} from './simulatedDevice';

const BUNDLE_DIRECTORY = '/bundle';
const PACKS_DIRECTORY = '/packs';
const FREE_BYTES = 8e9;
const PAUSE_POLL_INTERVAL_MS = 20;

interface VirtualPackFilesOptions {
  device: SimulatedDevice;
  /** Holds each written file's size and digest under its path, so installs survive a restart. */
  storage: KeyValueStorage;
  bundledContents: PackContents;
  baseUrl: string | null;
}

/** A file system like Android's, where the bundled pack must be copied. Bytes stay in memory. */
export function createVirtualPackFiles({
  device: {conditions},
  storage,
  bundledContents,
  baseUrl,
}: VirtualPackFilesOptions) {
  const bytesByDigest = new Map(
    [...bundledContents.values()].map(({sha256, bytes}) => [sha256, bytes]),
  );

  function findFile(path: string): FileContent | undefined {
    if (!path.startsWith(BUNDLE_DIRECTORY)) {
      const entry = storage.getString(path);
      return entry === undefined ? undefined : JSON.parse(entry);
    }
    const packPath = path.slice(BUNDLE_DIRECTORY.length + 1);
    const isTruncated =
      conditions.getState().isBundledPackCorrupt && packPath === PACK_FILE_NAMES.routing;
    return isTruncated ? {sizeBytes: 0, sha256: ''} : bundledContents.get(packPath);
  }

  function getFile(path: string): FileContent {
    const file = findFile(path);
    if (!file) {
      throw new Error(`ENOENT: path ${path} does not exist`);
    }
    return file;
  }

  function readBytes(path: string): Uint8Array<ArrayBuffer> {
    const {sha256, sizeBytes, bytes} = getFile(path);
    // Bytes that are not in the bundle are lost on a reload, and then read as a damaged file.
    return bytes ?? bytesByDigest.get(sha256) ?? new Uint8Array(sizeBytes);
  }

  function writeFile(path: string, {sizeBytes, sha256, bytes}: FileContent): void {
    if (conditions.getState().isDiskFull) {
      throw new Error(`ENOSPC: no space left to write path ${path}`);
    }
    bytesByDigest.set(sha256, bytes);
    storage.setString(path, JSON.stringify({sizeBytes, sha256}));
  }

  function listPaths(path: string): string[] {
    return storage.getAllKeys().filter(key => key === path || key.startsWith(`${path}/`));
  }

  async function waitWhilePaused(signal?: AbortSignal): Promise<void> {
    while (conditions.getState().isPackTransferPaused) {
      await new Promise(resolve => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
      signal?.throwIfAborted();
    }
  }

  const service: PackFileService = {
    bundledPack: {directory: BUNDLE_DIRECTORY, isReadableInPlace: false},
    packsDirectory: PACKS_DIRECTORY,
    baseUrl,
    readTextFile: async path => new TextDecoder().decode(readBytes(path)),
    getFileSize: async path => findFile(path)?.sizeBytes ?? null,
    hashFile: async path => getFile(path).sha256,
    async copyFile(sourcePath, destinationPath) {
      writeFile(destinationPath, getFile(sourcePath));
      await waitWhilePaused();
    },
    async downloadFile({url, destinationPath, signal, onProgress}) {
      if (!conditions.getState().isOnline) {
        throw new Error(`GET ${url} failed because isOnline is false`);
      }
      const response = await fetch(url, {signal});
      const file = await createFileContent(new Uint8Array(await response.arrayBuffer()));
      writeFile(destinationPath, file);
      onProgress(file.sizeBytes);
      if (!url.endsWith(PACK_FILE_NAMES.manifest)) {
        await waitWhilePaused(signal);
      }
      return response.status;
    },
    createDirectory: async () => {},
    listDirectory: async path => [
      ...new Set(listPaths(path).map(key => key.slice(path.length + 1).split('/')[0])),
    ],
    removePath: async path => listPaths(path).forEach(key => storage.removeKey(key)),
    getFreeBytes: async () => (conditions.getState().isDiskFull ? 0 : FREE_BYTES),
  };

  /** Overwrites the installed databases with zeros, which only a query can detect. */
  function corruptInstalledPack(): void {
    for (const path of listPaths(PACKS_DIRECTORY).filter(key => key.endsWith('.sqlite'))) {
      writeFile(path, {sizeBytes: getFile(path).sizeBytes, sha256: ''});
    }
  }

  return {service, readBytes, corruptInstalledPack};
}
