import {PACK_FILE_NAMES, parsePackManifest} from '@infra/packManifest';

export interface FileContent {
  sizeBytes: number;
  sha256: string;
  /** Omitted for the tiles, which no stand-in reads. */
  bytes?: Uint8Array<ArrayBuffer>;
}

/** The files of a pack, by their path in it. */
export type PackContents = Map<string, FileContent>;

export async function createFileContent(bytes: Uint8Array<ArrayBuffer>): Promise<FileContent> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  const sha256 = Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
  return {sizeBytes: bytes.length, sha256, bytes};
}

export async function loadPackContents(
  readFile: (path: string) => Promise<Uint8Array<ArrayBuffer>>,
): Promise<PackContents> {
  const manifestBytes = await readFile(PACK_FILE_NAMES.manifest);
  const contents: PackContents = new Map([
    [PACK_FILE_NAMES.manifest, await createFileContent(manifestBytes)],
  ]);

  for (const {path, sizeBytes, sha256} of parsePackManifest(new TextDecoder().decode(manifestBytes))
    .files) {
    const bytes = path === PACK_FILE_NAMES.tiles ? undefined : await readFile(path);
    contents.set(path, {sizeBytes, sha256, bytes});
  }
  return contents;
}
