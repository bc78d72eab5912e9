import type {PackFile, PackManifest} from '@infra/packManifest';
import type {PackFileService} from '@services';

async function hasExpectedSize(
  files: PackFileService,
  path: string,
  file: PackFile,
): Promise<boolean> {
  return (await files.getFileSize(path)) === file.sizeBytes;
}

export async function hasExpectedContent(
  files: PackFileService,
  path: string,
  file: PackFile,
): Promise<boolean> {
  return (await hasExpectedSize(files, path, file)) && (await files.hashFile(path)) === file.sha256;
}

/** Compares file sizes only, so the cost does not grow with the pack's size. */
export async function listMissingFiles(
  files: PackFileService,
  directory: string,
  manifest: PackManifest,
): Promise<PackFile[]> {
  const sizeMatches = await Promise.all(
    manifest.files.map(file => hasExpectedSize(files, `${directory}/${file.path}`, file)),
  );
  return manifest.files.filter((_, index) => !sizeMatches[index]);
}

export async function removeDamagedFiles(
  files: PackFileService,
  directory: string,
  manifest: PackManifest,
): Promise<void> {
  for (const file of manifest.files) {
    const path = `${directory}/${file.path}`;
    if (!(await hasExpectedContent(files, path, file))) {
      await files.removePath(path);
    }
  }
}
