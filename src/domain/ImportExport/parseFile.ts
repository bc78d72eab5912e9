import type {Computation} from '@utils/computation';

import {decodeDocument} from './decodeDocument';
import {extractDocuments} from './extractDocuments';
import {createGpxHandler} from './gpxHandler';
import {ImportError} from './importErrors';
import {createKmlHandler} from './kmlHandler';
import type {ParsedFile} from './parsedFile';
import {createXmlReader, type ElementHandler} from './xmlReader';

/** Google Earth also opens a file that lacks the outer `kml` element. */
const KML_ROOT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];

function createHandler(rootName: string, file: ParsedFile): ElementHandler {
  if (rootName === 'gpx') {
    return createGpxHandler(file);
  }
  if (KML_ROOT_NAMES.includes(rootName)) {
    return createKmlHandler(file);
  }
  throw new ImportError(
    'unsupported_format',
    `The root element is <${rootName}>, not <gpx> or <kml>`,
  );
}

/** Parses GPX, KML or KMZ. The content decides the format, not the file's name. */
export function* parseFile(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void,
): Computation<ParsedFile> {
  const file: ParsedFile = {bookmarks: [], tracks: [], skippedCount: 0};
  const documents = yield* extractDocuments(bytes);
  const chunkCount = documents.flat().length;
  let parsedChunkCount = 0;

  for (const chunks of documents) {
    const reader = createXmlReader(rootName => createHandler(rootName, file));
    for (const text of decodeDocument(chunks)) {
      reader.writeText(text);
      parsedChunkCount++;
      onProgress?.(parsedChunkCount / chunkCount);
      yield;
    }
    reader.endDocument();
  }
  return file;
}
