import {differenceInDays} from 'date-fns/differenceInDays';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {
  getPackSizeBytes,
  PACK_FILE_NAMES,
  type PackManifest,
  parsePackManifest,
} from '@infra/packManifest';
import {createRecordCollection} from '@infra/recordCollection';
import type {FileDownload, KeyValueStorage, PackFileService} from '@services';
import {CodedError} from '@utils/CodedError';

import type {InstalledPack, ProgressListener} from './mapPackTypes';
import {assertFreeSpace, hasFreeSpace} from './packSpace';
import {transferPack} from './packTransfer';
import {listMissingFiles, removeDamagedFiles} from './packVerification';

const RECORD_ID = 'partial';
const MANIFEST_TIMEOUT_MS = 15_000;
const PARTIAL_DOWNLOAD_MAX_AGE_DAYS = 7;

const partialDownloadSchema = z.object({
  directoryName: z.string(),
  dataVersion: z.string(),
  builtAt: z.string(),
  attemptedAt: z.string(),
});

/** Downloads the published pack. At most one partial download is kept, for a later attempt. */
export function createPackDownloader(files: PackFileService, storage: KeyValueStorage) {
  const records = createRecordCollection(storage, {
    name: 'mapPackDownload',
    schema: partialDownloadSchema,
  });
  const getPath = (name: string) => `${files.packsDirectory}/${name}`;

  async function downloadFile(download: FileDownload): Promise<void> {
    const status = await files.downloadFile(download).catch(cause => {
      throw new CodedError('download_failed', `GET ${download.url} failed`, {cause});
    });
    if (status !== 200) {
      throw new CodedError('server_error', `GET ${download.url} returned status ${status}`);
    }
  }

  async function fetchManifest(): Promise<PackManifest> {
    const url = `${files.baseUrl}/${PACK_FILE_NAMES.manifest}`;
    const destinationPath = getPath(`${createUuid()}.json`);
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), MANIFEST_TIMEOUT_MS);
    try {
      await files.createDirectory(files.packsDirectory);
      await downloadFile({url, destinationPath, signal: controller.signal, onProgress: () => {}});
      return parsePackManifest(await files.readTextFile(destinationPath));
    } finally {
      clearTimeout(timeout);
      await files.removePath(destinationPath);
    }
  }

  async function discardPartialDownload(): Promise<void> {
    const partialDownload = records.getRecord(RECORD_ID);
    if (partialDownload) {
      await files.removePath(getPath(partialDownload.directoryName));
      records.removeRecord(RECORD_ID);
    }
  }

  /** Discards a partial download that is abandoned or no newer than `currentPack`. */
  async function discardStaleDownload(currentPack: InstalledPack | null): Promise<void> {
    const partialDownload = records.getRecord(RECORD_ID);
    if (!partialDownload) {
      return;
    }
    const ageDays = differenceInDays(new Date(), partialDownload.attemptedAt);
    const isSuperseded = currentPack && currentPack.manifest.builtAt >= partialDownload.builtAt;
    if (ageDays >= PARTIAL_DOWNLOAD_MAX_AGE_DAYS || isSuperseded) {
      await discardPartialDownload();
    }
  }

  /** Resolves to the name of the directory that holds the complete, verified pack. */
  async function downloadPack(
    manifest: PackManifest,
    signal: AbortSignal,
    onProgress: ProgressListener,
  ): Promise<string> {
    const {dataVersion, builtAt} = manifest;
    if (records.getRecord(RECORD_ID)?.dataVersion !== dataVersion) {
      await discardPartialDownload();
    }
    const directoryName = records.getRecord(RECORD_ID)?.directoryName ?? createUuid();
    const directory = getPath(directoryName);

    // Hashing the kept files takes seconds, during which the download shows as started.
    onProgress({
      origin: 'download',
      completedBytes: 0,
      totalBytes: getPackSizeBytes(manifest),
      pendingPaths: manifest.files.map(file => file.path),
    });
    await removeDamagedFiles(files, directory, manifest);
    const pendingFiles = await listMissingFiles(files, directory, manifest);

    try {
      await assertFreeSpace(files, pendingFiles);
      const attemptedAt = new Date().toISOString();
      records.saveRecord(RECORD_ID, {directoryName, dataVersion, builtAt, attemptedAt});
      await transferPack(files, directory, {
        manifest,
        pendingFiles,
        origin: 'download',
        onProgress,
        transferFile: (file, destinationPath, onFileProgress) =>
          downloadFile({
            url: `${files.baseUrl}/${file.path}`,
            destinationPath,
            signal,
            onProgress: onFileProgress,
          }),
      });
    } catch (error) {
      const missingFiles = await listMissingFiles(files, directory, manifest);
      if (signal.aborted || !(await hasFreeSpace(files, missingFiles))) {
        await discardPartialDownload();
      }
      throw error;
    }
    // Removed before the pack is committed, so that no discard can remove the pack in use.
    records.removeRecord(RECORD_ID);
    return directoryName;
  }

  return {
    discardPartialDownload,
    discardStaleDownload,
    downloadPack,
    fetchManifest,
    getPartialDirectoryName: () => records.getRecord(RECORD_ID)?.directoryName,
  };
}
