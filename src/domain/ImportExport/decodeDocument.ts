import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';

import type {DocumentChunks} from './extractDocuments';
import {ImportError} from './importErrors';

const MAX_DECLARATION_BYTES = 256;

/** Applies XML's rule: the byte order mark, else the declared encoding, else UTF-8. */
function getEncoding(chunks: DocumentChunks): string {
  const head = chunks.slice(0, 2).flatMap(chunk => [...chunk.subarray(0, MAX_DECLARATION_BYTES)]);
  const headText = String.fromCharCode(...head);
  const markedEncoding = getBOMEncoding(Uint8Array.from(head));
  if (markedEncoding === null && /^\s*[^\s<]/.test(headText)) {
    throw new ImportError('unsupported_format', 'The file is neither XML nor a ZIP archive');
  }
  // A declaration that is readable as ASCII is not UTF-16, although .NET programs write that.
  const declaredEncoding = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([^"']+)/i.exec(headText)?.[1];
  return markedEncoding ?? declaredEncoding ?? 'utf-8';
}

export function* decodeDocument(chunks: DocumentChunks): Generator<string> {
  const encoding = getEncoding(chunks);
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    for (const chunk of chunks) {
      yield decoder.decode(chunk, {stream: true});
    }
  } catch (cause) {
    throw new ImportError('invalid_encoding', `The text cannot be decoded as "${encoding}"`, {
      cause,
    });
  }
}
