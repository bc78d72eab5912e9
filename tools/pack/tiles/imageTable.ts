import {constants, gzipSync} from 'node:zlib';

import {gzipSync as gzipInJavaScript} from 'fflate';

/** Only tiles as simple as open land, a lake or a park occur more than once. */
const MAX_REPEATED_IMAGE_BYTES = 160;

/** Deflate gains little below this size, and starting zlib costs more than rendering the tile. */
const MIN_DEFLATED_IMAGE_BYTES = 128;

export function compressImage(data: Uint8Array): Uint8Array {
  if (data.length < MIN_DEFLATED_IMAGE_BYTES) {
    return gzipInJavaScript(data, {level: 0, mtime: 0});
  }
  // The copy detaches the image from zlib's larger buffer, which would be cloned along with it.
  return new Uint8Array(gzipSync(data, {level: constants.Z_BEST_COMPRESSION}));
}

/** Stores each distinct tile image once. */
export class ImageTable {
  private readonly idByContent = new Map<string, number>();
  private readonly storeImage: (data: Uint8Array) => number;

  /** `storeImage` returns the ID of the image that it stored. */
  constructor(storeImage: (data: Uint8Array) => number) {
    this.storeImage = storeImage;
  }

  addImage(data: Uint8Array): number {
    if (data.length > MAX_REPEATED_IMAGE_BYTES) {
      return this.storeImage(data);
    }
    const content = Buffer.from(data).toString('latin1');
    const id = this.idByContent.get(content) ?? this.storeImage(data);
    this.idByContent.set(content, id);
    return id;
  }
}
