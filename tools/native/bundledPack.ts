import {
  constants,
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import {PACK_FILE_NAMES, type PackManifest, parsePackManifest} from '@infra/packManifest';

interface CopyOptions {
  packDirectory: string;
  outputDirectory: string;
  isRelease: boolean;
}

function readManifestText(directory: string): string | null {
  const manifestPath = path.join(directory, PACK_FILE_NAMES.manifest);
  return existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : null;
}

function validatePack(manifest: PackManifest, {packDirectory, isRelease}: CopyOptions): void {
  if (isRelease && manifest.channel !== 'release') {
    throw new Error(
      `A release build needs channel "release", but the pack in ${packDirectory} has channel ` +
        `"${manifest.channel}". Run: npm run pack:build -- --release`,
    );
  }
  for (const file of manifest.files) {
    const filePath = path.join(packDirectory, file.path);
    const {size} = statSync(filePath);
    if (size !== file.sizeBytes) {
      throw new Error(`${filePath} has ${size} bytes; its manifest expects ${file.sizeBytes}`);
    }
  }
}

/** Replaces `outputDirectory` with the pack's files, unless it already holds that pack. */
export function copyBundledPack(options: CopyOptions): PackManifest {
  const {packDirectory, outputDirectory} = options;
  const manifestText = readManifestText(packDirectory);
  if (manifestText === null) {
    throw new Error(`${packDirectory} holds no map pack. Run: npm run pack:build -- --release`);
  }
  const manifest = parsePackManifest(manifestText);
  validatePack(manifest, options);

  if (readManifestText(outputDirectory) !== manifestText) {
    rmSync(outputDirectory, {recursive: true, force: true});
    // The manifest goes last, so an interrupted copy is repeated.
    for (const filePath of [...manifest.files.map(file => file.path), PACK_FILE_NAMES.manifest]) {
      const outputPath = path.join(outputDirectory, filePath);
      mkdirSync(path.dirname(outputPath), {recursive: true});
      copyFileSync(path.join(packDirectory, filePath), outputPath, constants.COPYFILE_FICLONE);
    }
  }
  return manifest;
}
