/**
 * A page is a set of columns of unsigned integers, each in the narrowest type that holds it.
 * The header gives, for each column, its bytes per value and its length as two 32-bit words.
 * A column of zeros has 0 bytes per value.
 */
export type Column = Uint8Array | Uint16Array | Uint32Array;
export type ColumnPage<Names extends readonly string[]> = Record<Names[number], Column>;

const WORD_BYTES = 4;

function getColumnType(valueBytes: number) {
  if (valueBytes <= 1) {
    return Uint8Array;
  }
  return valueBytes === 2 ? Uint16Array : Uint32Array;
}

function alignToWord(byteCount: number): number {
  return Math.ceil(byteCount / WORD_BYTES) * WORD_BYTES;
}

function createColumn(values: readonly number[]): Column {
  const maximum = values.reduce((first, second) => Math.max(first, second), 0);
  const ColumnType = getColumnType(Math.ceil((32 - Math.clz32(maximum)) / 8));
  return new ColumnType(maximum === 0 ? [] : values);
}

export function encodeColumnPage<Name extends string>(
  names: readonly Name[],
  valuesByName: Record<Name, readonly number[]>,
): Uint8Array {
  const columns = names.map(name => createColumn(valuesByName[name]));
  const header = columns.flatMap((column, index) => [
    column.length === 0 ? 0 : column.BYTES_PER_ELEMENT,
    valuesByName[names[index]].length,
  ]);
  const parts = [new Uint32Array(header), ...columns];
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + alignToWord(part.byteLength), 0));
  let byteOffset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer), byteOffset);
    byteOffset += alignToWord(part.byteLength);
  }
  return bytes;
}

/** Returns views of `buffer`; no value is copied. */
export function decodeColumnPage<Name extends string>(
  names: readonly Name[],
  buffer: ArrayBuffer,
): Record<Name, Column> {
  const header = new Uint32Array(buffer, 0, names.length * 2);
  let byteOffset = header.byteLength;
  const columns = {} as Record<Name, Column>;
  for (let index = 0; index < names.length; index++) {
    const valueBytes = header[index * 2];
    const length = header[index * 2 + 1];
    const ColumnType = getColumnType(valueBytes);
    columns[names[index]] =
      valueBytes === 0 ? new ColumnType(length) : new ColumnType(buffer, byteOffset, length);
    byteOffset += alignToWord(valueBytes * length);
  }
  return columns;
}
