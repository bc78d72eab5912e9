import {z} from 'zod';

import {CodedError} from '@utils/CodedError';
import {parseJson} from '@utils/json';

/** Increment when a file of the pack changes in a way that an older app cannot read. */
export const PACK_FORMAT_VERSION = 1;

export const PACK_FILE_NAMES = {
  manifest: 'manifest.json',
  tiles: 'tiles.mbtiles',
  search: 'search.sqlite',
  routing: 'routing.sqlite',
} as const;

const REQUIRED_FILE_NAMES = [
  PACK_FILE_NAMES.tiles,
  PACK_FILE_NAMES.search,
  PACK_FILE_NAMES.routing,
];

export function getTransitFilePath(cityId: string): string {
  return `transit/${cityId}.json`;
}

// Each segment starts with a letter or digit, which excludes absolute paths and "..".
const relativePathSchema = z.string().regex(/^[a-z0-9][\w.-]*(\/[a-z0-9][\w.-]*)*$/i);

const packFileSchema = z.object({
  path: relativePathSchema,
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const packManifestSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  region: z.string(),
  /** Identifies the content: the data date and a digest of the files, as "2027-01-09-3fa41c07". */
  dataVersion: z.string().regex(/^[a-z0-9][a-z0-9-]*$/),
  /** When the source data was extracted. */
  dataDate: z.iso.datetime(),
  /** When the pack was built. Of two packs, the one built later is the newer. */
  builtAt: z.iso.datetime(),
  channel: z.enum(['sample', 'test', 'release']),
  bounds: z.object({south: z.number(), west: z.number(), north: z.number(), east: z.number()}),
  transitCities: z.array(z.object({id: z.string().regex(/^[a-z0-9-]+$/), name: z.string()})),
  sources: z.array(z.object({name: z.string(), license: z.string()})),
  files: z
    .array(packFileSchema)
    .refine(
      files => REQUIRED_FILE_NAMES.every(name => files.some(({path}) => path === name)),
      `files must include ${REQUIRED_FILE_NAMES.join(', ')}`,
    ),
});

export type PackManifest = z.infer<typeof packManifestSchema>;
export type PackFile = PackManifest['files'][number];

const formatHeaderSchema = z.object({formatVersion: z.number()});

export function parsePackManifest(text: string): PackManifest {
  const json = parseJson(text);
  const header = formatHeaderSchema.safeParse(json);
  if (header.success && header.data.formatVersion !== PACK_FORMAT_VERSION) {
    throw new CodedError(
      'unsupported_format',
      `formatVersion ${header.data.formatVersion} is not supported; expected ${PACK_FORMAT_VERSION}`,
    );
  }
  const manifest = packManifestSchema.safeParse(json);
  if (!manifest.success) {
    throw new CodedError(
      'invalid_manifest',
      `${PACK_FILE_NAMES.manifest} is invalid: ${z.prettifyError(manifest.error)}`,
    );
  }
  return manifest.data;
}

export function getPackSizeBytes({files}: Pick<PackManifest, 'files'>): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}
