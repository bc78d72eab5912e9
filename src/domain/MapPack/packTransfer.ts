import {getPackSizeBytes, type PackFile, type PackManifest} from '@infra/packManifest';
import type {FileDownload, PackFileService} from '@services';
import {CodedError} from '@utils/CodedError';

import type {InstalledPack, ProgressListener} from './mapPackTypes';

/** Left free after an install, so that bookmarks and tracks can still be saved. */
const RESERVED_BYTES = 50_000_000;
const COPY_POLL_INTERVAL_MS = 250;

export function getRequiredBytes(manifest: PackManifest): number {
  return getPackSizeBytes(manifest) + RESERVED_BYTES;
}

export async function assertFreeSpace(
  files: PackFileService,
  manifest: PackManifest,
): Promise<void> {
  const requiredBytes = getRequiredBytes(manifest);
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new CodedError(
      'insufficient_space',
      `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
    );
  }
}

export async function downloadPackFile(
  files: PackFileService,
  download: FileDownload,
): Promise<void> {
  const status = await files.downloadFile(download).catch(cause => {
    throw new CodedError('download_failed', `GET ${download.url} failed`, {cause});
  });
  if (status !== 200) {
    throw new CodedError('server_error', `GET ${download.url} returned status ${status}`);
  }
}

/** The native copy reports no progress, so the destination's size is polled. */
export async function copyBundledFile(
  files: PackFileService,
  file: PackFile,
  destinationPath: string,
  onProgress: (copiedBytes: number) => void,
): Promise<void> {
  const sourcePath = `${files.bundledPack.directory}/${file.path}`;
  let isCopying = true;
  const timer = setInterval(async () => {
    const copiedBytes = await files.getFileSize(destinationPath);
    if (isCopying) {
      onProgress(copiedBytes ?? 0);
    }
  }, COPY_POLL_INTERVAL_MS);
  try {
    await files.copyFile(sourcePath, destinationPath);
  } finally {
    isCopying = false;
    clearInterval(timer);
  }
}

export async function hasExpectedSize(
  files: PackFileService,
  path: string,
  file: PackFile,
): Promise<boolean> {
  return (await files.getFileSize(path)) === file.sizeBytes;
}

async function verifyFile(files: PackFileService, path: string, file: PackFile): Promise<void> {
  if (!(await hasExpectedSize(files, path, file)) || (await files.hashFile(path)) !== file.sha256) {
    throw new CodedError(
      'damaged_file',
      `${path} does not have sizeBytes ${file.sizeBytes} and sha256 ${file.sha256}`,
    );
  }
}

export interface PackTransfer {
  manifest: PackManifest;
  origin: InstalledPack['origin'];
  onProgress: ProgressListener;
  /** Omitted when the files are already in the directory and only need verifying. */
  transferFile?(
    file: PackFile,
    destinationPath: string,
    onProgress: (byteCount: number) => void,
  ): Promise<void>;
}

/** Transfers each file of a pack into `directory` and verifies it against the manifest. */
export async function transferPack(
  files: PackFileService,
  directory: string,
  {manifest, origin, onProgress, transferFile}: PackTransfer,
): Promise<void> {
  const totalBytes = getPackSizeBytes(manifest);
  let verifiedBytes = 0;

  for (const [index, file] of manifest.files.entries()) {
    const path = `${directory}/${file.path}`;
    const pendingPaths = manifest.files.slice(index).map(pendingFile => pendingFile.path);
    const reportProgress = (byteCount: number) =>
      onProgress({
        origin,
        totalBytes,
        pendingPaths,
        completedBytes: verifiedBytes + Math.min(byteCount, file.sizeBytes),
      });

    reportProgress(0);
    if (transferFile) {
      await files.createDirectory(path.slice(0, path.lastIndexOf('/')));
      await transferFile(file, path, reportProgress);
    }
    await verifyFile(files, path, file);
    verifiedBytes += file.sizeBytes;
  }
}
