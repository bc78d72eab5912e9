import type {JaggedArray} from './types';

type NumberArray =
  | Uint8Array
  | Int16Array
  | Uint16Array
  | Int32Array
  | Uint32Array
  | Float32Array
  | Float64Array;

interface NumberArrayConstructor<Values extends NumberArray> {
  new (length: number): Values;
  new (buffer: SharedArrayBuffer): Values;
  BYTES_PER_ELEMENT: number;
}

const CHUNK_LENGTH = 1 << 16;

/** Creates a zero-filled typed array that workers share without copying. */
export function createSharedArray<Values extends NumberArray>(
  ArrayType: NumberArrayConstructor<Values>,
  length: number,
): Values {
  return new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
}

/** An append-only list of numbers. It grows by chunks, so that growing copies nothing. */
export class NumberList<Values extends NumberArray> {
  length = 0;
  private readonly ArrayType: NumberArrayConstructor<Values>;
  private chunks: Values[] = [];

  constructor(ArrayType: NumberArrayConstructor<Values>) {
    this.ArrayType = ArrayType;
  }

  push(value: number): void {
    const offset = this.length % CHUNK_LENGTH;
    if (offset === 0) {
      this.chunks.push(new this.ArrayType(CHUNK_LENGTH));
    }
    this.chunks[this.chunks.length - 1][offset] = value;
    this.length++;
  }

  /** Moves the values to one shared array and leaves the list empty. */
  moveToSharedArray(): Values {
    const values = createSharedArray(this.ArrayType, this.length);
    this.chunks.forEach((chunk, chunkIndex) => {
      const offset = chunkIndex * CHUNK_LENGTH;
      values.set(chunk.subarray(0, this.length - offset), offset);
    });
    this.chunks = [];
    this.length = 0;
    return values;
  }
}

export class JaggedArrayBuilder<Values extends NumberArray> {
  readonly values: NumberList<Values>;
  private readonly offsets = new NumberList<Uint32Array>(Uint32Array);

  constructor(ArrayType: NumberArrayConstructor<Values>) {
    this.values = new NumberList(ArrayType);
    this.offsets.push(0);
  }

  /** Makes a row of the values pushed since the previous call. */
  endRow(): void {
    this.offsets.push(this.values.length);
  }

  build(): JaggedArray<Values> {
    return {offsets: this.offsets.moveToSharedArray(), values: this.values.moveToSharedArray()};
  }
}

export function getRow<Values extends NumberArray>(
  {offsets, values}: JaggedArray<Values>,
  rowIndex: number,
): Values {
  return values.subarray(offsets[rowIndex], offsets[rowIndex + 1]) as Values;
}

/** Returns the index of `id` in `sortedIds`, or -1. `guessedIndex` is tried before searching. */
export function findIdIndex(sortedIds: Float64Array, id: number, guessedIndex = 0): number {
  if (guessedIndex < sortedIds.length && sortedIds[guessedIndex] === id) {
    return guessedIndex;
  }
  let low = 0;
  let high = sortedIds.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedIds[low] === id ? low : -1;
}

export function isStrictlyAscending(ids: Float64Array): boolean {
  for (let index = 1; index < ids.length; index++) {
    if (ids[index] <= ids[index - 1]) {
      return false;
    }
  }
  return true;
}

/** Sorts and deduplicates `inputIds`. `rowIndexes` locates the first occurrence of each ID. */
export function sortIds(inputIds: Float64Array): {ids: Float64Array; rowIndexes: Uint32Array} {
  const sortedIds = createSharedArray<Float64Array>(Float64Array, inputIds.length);
  sortedIds.set(inputIds);
  sortedIds.sort();
  let uniqueCount = 0;
  for (let index = 0; index < sortedIds.length; index++) {
    if (index === 0 || sortedIds[index] !== sortedIds[uniqueCount - 1]) {
      sortedIds[uniqueCount++] = sortedIds[index];
    }
  }

  const ids = sortedIds.subarray(0, uniqueCount);
  const rowIndexes = createSharedArray<Uint32Array>(Uint32Array, uniqueCount).fill(inputIds.length);
  let idIndex = -1;
  for (let rowIndex = 0; rowIndex < inputIds.length; rowIndex++) {
    idIndex = findIdIndex(ids, inputIds[rowIndex], idIndex + 1);
    rowIndexes[idIndex] = Math.min(rowIndexes[idIndex], rowIndex);
  }
  return {ids, rowIndexes};
}
