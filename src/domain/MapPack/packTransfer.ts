import {getPackSizeBytes, type PackFile, type PackManifest} from '@infra/packManifest';
import type {PackFileService} from '@services';
import {CodedError} from '@utils/CodedError';

import type {InstalledPack, ProgressListener} from './mapPackTypes';
import {hasExpectedContent} from './packVerification';

const COPY_POLL_INTERVAL_MS = 250;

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

async function verifyFile(files: PackFileService, path: string, file: PackFile): Promise<void> {
  if (!(await hasExpectedContent(files, path, file))) {
    throw new CodedError(
      'damaged_file',
      `${path} does not have sizeBytes ${file.sizeBytes} and sha256 ${file.sha256}`,
    );
  }
}

interface PackTransfer {
  manifest: PackManifest;
  /** The files to transfer. The manifest's other files are in the directory, verified. */
  pendingFiles: PackFile[];
  origin: InstalledPack['origin'];
  onProgress: ProgressListener;
  /** Omitted when the files are already in the directory and only need verifying. */
  transferFile?(
    file: PackFile,
    destinationPath: string,
    onProgress: (byteCount: number) => void,
  ): Promise<void>;
}

/** Transfers each pending file into `directory` and verifies it. A failed file is removed. */
export async function transferPack(
  files: PackFileService,
  directory: string,
  {manifest, pendingFiles, origin, onProgress, transferFile}: PackTransfer,
): Promise<void> {
  const totalBytes = getPackSizeBytes(manifest);
  let verifiedBytes = totalBytes - getPackSizeBytes({files: pendingFiles});

  for (const [index, file] of pendingFiles.entries()) {
    const path = `${directory}/${file.path}`;
    const pendingPaths = pendingFiles.slice(index).map(pendingFile => pendingFile.path);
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
      try {
        await transferFile(file, path, reportProgress);
        await verifyFile(files, path, file);
      } catch (error) {
        await files.removePath(path);
        throw error;
      }
    } else {
      await verifyFile(files, path, file);
    }
    verifiedBytes += file.sizeBytes;
  }
}
