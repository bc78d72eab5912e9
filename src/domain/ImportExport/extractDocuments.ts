import {Unzip, type UnzipFile, UnzipInflate} from 'fflate';

import type {Computation} from '@utils/computation';

import {ImportError, MAX_IMPORT_BYTES} from './importErrors';

const CHUNK_BYTES = 65_536;
/** Deflate expands by up to 1,032 times, so this bounds the output between two size checks. */
const ARCHIVE_CHUNK_BYTES = 8192;
const ZIP_SIGNATURE = [0x50, 0x4b];

/** The bytes of one XML document, in chunks that are not empty. */
export type DocumentChunks = Uint8Array[];

function splitBytes(bytes: Uint8Array, chunkBytes: number): Uint8Array[] {
  return Array.from({length: Math.ceil(bytes.length / chunkBytes)}, (_, index) =>
    bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
}

/** macOS adds a metadata file named "._name" for each file that it zips. */
function isDocumentPath(path: string): boolean {
  return /\.(kml|gpx)$/i.test(path) && !/(^|\/)\._/.test(path);
}

/** Counts the bytes as they are inflated, because the sizes that an archive declares may be false. */
function* unzipDocuments(archive: Uint8Array): Computation<DocumentChunks[]> {
  const documents: DocumentChunks[] = [];
  let unzippedBytes = 0;

  function readEntry(entry: UnzipFile): void {
    const chunks: DocumentChunks = [];
    documents.push(chunks);
    entry.ondata = (error, data) => {
      if (error) {
        throw error;
      }
      unzippedBytes += data.length;
      if (Math.max(unzippedBytes, entry.originalSize ?? 0) > MAX_IMPORT_BYTES) {
        throw new ImportError(
          'unzipped_too_large',
          `The unzipped size exceeds the limit of ${MAX_IMPORT_BYTES} bytes at entry "${entry.name}"`,
        );
      }
      chunks.push(...splitBytes(data, CHUNK_BYTES));
    };
    entry.start();
  }

  const unzip = new Unzip(entry => isDocumentPath(entry.name) && readEntry(entry));
  unzip.register(UnzipInflate);
  const archiveChunks = splitBytes(archive, ARCHIVE_CHUNK_BYTES);
  try {
    for (const chunk of archiveChunks) {
      unzip.push(chunk, chunk === archiveChunks.at(-1));
      yield;
    }
  } catch (cause) {
    throw cause instanceof ImportError
      ? cause
      : new ImportError('malformed_archive', `The ZIP archive is malformed: ${cause}`, {cause});
  }
  return documents;
}

/** Returns the file itself or, for a ZIP archive such as a KMZ, its KML and GPX entries. */
export function* extractDocuments(bytes: Uint8Array): Computation<DocumentChunks[]> {
  if (bytes.length === 0) {
    throw new ImportError('empty_file', 'The file is empty');
  }
  if (ZIP_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    return [splitBytes(bytes, CHUNK_BYTES)];
  }
  const documents = yield* unzipDocuments(bytes);
  if (documents.length === 0) {
    throw new ImportError('missing_document', 'The ZIP archive has no .kml or .gpx entry');
  }
  return documents;
}
