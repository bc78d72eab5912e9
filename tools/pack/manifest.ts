import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {readdir, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

import {
  PACK_FILE_NAMES,
  PACK_FORMAT_VERSION,
  type PackFile,
  type PackManifest,
  packManifestSchema,
} from '@infra/packManifest';

const REGION = 'Argentina';
const VERSION_DIGEST_LENGTH = 8;
/** The app installs the files in the manifest's order. */
const LEADING_FILE_PATHS: string[] = [
  PACK_FILE_NAMES.tiles,
  PACK_FILE_NAMES.search,
  PACK_FILE_NAMES.routing,
];

type ManifestFields = Pick<
  PackManifest,
  'dataDate' | 'channel' | 'bounds' | 'transitCities' | 'sources'
>;

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

function getFileRank(file: PackFile): number {
  const index = LEADING_FILE_PATHS.indexOf(file.path);
  return index === -1 ? LEADING_FILE_PATHS.length : index;
}

async function listPackFiles(packDirectory: string): Promise<PackFile[]> {
  const files: PackFile[] = [];
  for (const relativePath of (await readdir(packDirectory, {recursive: true})).sort()) {
    const filePath = path.join(packDirectory, relativePath);
    const stats = await stat(filePath);
    if (stats.isFile()) {
      files.push({
        path: relativePath.replaceAll(path.sep, '/'),
        sizeBytes: stats.size,
        sha256: await hashFile(filePath),
      });
    }
  }
  return files.sort((first, second) => getFileRank(first) - getFileRank(second));
}

/** Describes every file in `packDirectory`, and writes the manifest beside them. */
export async function writeManifest(
  packDirectory: string,
  fields: ManifestFields,
): Promise<PackManifest> {
  const files = await listPackFiles(packDirectory);
  const digest = createHash('sha256').update(JSON.stringify(files)).digest('hex');
  const [day] = fields.dataDate.split('T');
  const manifest = packManifestSchema.parse({
    ...fields,
    formatVersion: PACK_FORMAT_VERSION,
    region: REGION,
    dataVersion: `${day}-${digest.slice(0, VERSION_DIGEST_LENGTH)}`,
    builtAt: new Date().toISOString(),
    files,
  });
  await writeFile(
    path.join(packDirectory, PACK_FILE_NAMES.manifest),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  return manifest;
}
