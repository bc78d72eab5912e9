import {closeSync, openSync, readSync} from 'node:fs';

/** Bytes beyond the end of the file are zero. */
export function readFileRange(filePath: string, offset: number, sizeBytes: number): Buffer {
  const content = Buffer.alloc(sizeBytes);
  const fileDescriptor = openSync(filePath, 'r');
  try {
    readSync(fileDescriptor, content, {position: offset});
  } finally {
    closeSync(fileDescriptor);
  }
  return content;
}
