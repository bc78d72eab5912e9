/** Only tiles as simple as open land, a lake or a park occur more than once. */
const MAX_REPEATED_IMAGE_BYTES = 160;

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
