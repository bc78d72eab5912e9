import {
  existsSync,
  lstatSync,
  readdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  statSync,
} from 'node:fs';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import path from 'node:path';

import {z} from 'zod';

import {PACK_FILE_NAMES} from '@infra/packManifest';
import {parseJson} from '@utils/json';

import {InputError} from './inputError';

const FILE_MANAGER_FILE_NAMES = new Set(['.DS_Store', 'Thumbs.db', 'desktop.ini']);

/** Matches a manifest of any format version, so that an outdated pack can be rebuilt. */
const anyManifestSchema = z.object({
  formatVersion: z.number(),
  dataVersion: z.string(),
  files: z.array(z.object({path: z.string()})),
});

function findUnlistedFile(packDirectory: string, files: {path: string}[]): string | undefined {
  const listedPaths = [PACK_FILE_NAMES.manifest, ...files.map(file => path.normalize(file.path))];
  return readdirSync(packDirectory, {recursive: true, encoding: 'utf8'}).find(
    relativePath =>
      !listedPaths.includes(relativePath) &&
      !FILE_MANAGER_FILE_NAMES.has(path.basename(relativePath)) &&
      !lstatSync(path.join(packDirectory, relativePath)).isDirectory(),
  );
}

/** Throws unless `directory` is missing, is empty, or holds a pack and nothing else. */
export function checkOutputDirectory(directory: string): void {
  if (!existsSync(directory)) {
    return;
  }
  if (!statSync(directory).isDirectory()) {
    throw new InputError(`Output path ${directory} is not a directory`);
  }
  if (readdirSync(directory).every(name => FILE_MANAGER_FILE_NAMES.has(name))) {
    return;
  }
  const manifestPath = path.join(directory, PACK_FILE_NAMES.manifest);
  const {data: manifest} = anyManifestSchema.safeParse(
    existsSync(manifestPath) && parseJson(readFileSync(manifestPath, 'utf8')),
  );
  if (!manifest) {
    throw new InputError(`Output directory ${directory} is neither empty nor a map pack`);
  }
  const unlistedFile = findUnlistedFile(directory, manifest.files);
  if (unlistedFile) {
    throw new InputError(
      `Output directory ${directory} holds ${unlistedFile}, which is not part of its map pack`,
    );
  }
}

/** Synchronous, so that no signal handler runs between the two renames. */
function swapDirectory(directory: string, newDirectory: string, backupDirectory: string): void {
  const hasPrevious = existsSync(directory);
  if (hasPrevious) {
    renameSync(directory, backupDirectory);
  }
  try {
    renameSync(newDirectory, directory);
  } catch (error) {
    if (hasPrevious) {
      renameSync(backupDirectory, directory);
    }
    throw error;
  }
}

export interface BuildDirectories {
  outputDirectory: string;
  workDirectory: string;
}

/** Runs `build` on temporary directories, and replaces `packDirectory` only if it succeeds. */
export async function replacePackDirectory<Result>(
  packDirectory: string,
  build: (directories: BuildDirectories) => Promise<Result>,
): Promise<Result> {
  const directory = existsSync(packDirectory)
    ? realpathSync(packDirectory)
    : path.resolve(packDirectory);
  checkOutputDirectory(directory);
  await mkdir(path.dirname(directory), {recursive: true});
  // A sibling is on the same file system, where a rename is atomic.
  const workDirectory = await mkdtemp(path.join(path.dirname(directory), '.pack-build-'));
  try {
    const outputDirectory = path.join(workDirectory, 'next');
    await mkdir(outputDirectory);
    const result = await build({outputDirectory, workDirectory});
    checkOutputDirectory(directory);
    swapDirectory(directory, outputDirectory, path.join(workDirectory, 'previous'));
    return result;
  } finally {
    await rm(workDirectory, {recursive: true, force: true, maxRetries: 3});
  }
}
