import {getPackSizeBytes, type PackFile} from '@infra/packManifest';
import type {PackFileService} from '@services';
import {CodedError} from '@utils/CodedError';

/** Left free after an install, so that bookmarks and tracks can still be saved. */
const RESERVED_BYTES = 50_000_000;

export function getRequiredBytes(packFiles: PackFile[]): number {
  return getPackSizeBytes({files: packFiles}) + RESERVED_BYTES;
}

export async function hasFreeSpace(
  files: PackFileService,
  packFiles: PackFile[],
): Promise<boolean> {
  return (await files.getFreeBytes()) >= getRequiredBytes(packFiles);
}

export async function assertFreeSpace(
  files: PackFileService,
  packFiles: PackFile[],
): Promise<void> {
  if (!(await hasFreeSpace(files, packFiles))) {
    throw new CodedError(
      'insufficient_space',
      `The free space is below requiredBytes ${getRequiredBytes(packFiles)}`,
    );
  }
}
