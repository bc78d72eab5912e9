import path from 'node:path';
import {inflateSync} from 'node:zlib';

import {parse} from 'osm-pbf-parser-node';
import {PbfReader} from 'pbf';

import {formatPercentage} from '../../common/format';
import {checkInputFile, formatErrorChain, InputError} from '../inputError';
import {readFileRange} from '../readFileRange';
import {type ReportProgress} from '../tasks/task';
import type {OsmElement} from './types';

const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
/** The first field of every PBF file, after the length prefix. */
const SIGNATURE = '\n\tOSMHeader';

// Field numbers of fileformat.proto and osmformat.proto.
const BLOB_HEADER_DATA_SIZE = 3;
const BLOB_RAW_DATA = 1;
const BLOB_ZLIB_DATA = 3;
const HEADER_REPLICATION_TIMESTAMP = 32;

interface BlobLocation {
  offset: number;
  sizeBytes: number;
}

export interface PbfFile {
  filePath: string;
  /** When the extract was taken, if its header says. */
  timestampMs: number | undefined;
  dataBlobs: BlobLocation[];
}

function readField<Value>(
  message: Uint8Array,
  fieldNumber: number,
  readValue: (reader: PbfReader) => Value,
): Value | undefined {
  const values = new PbfReader(message).readFields<Value[]>((number, result, reader) => {
    if (number === fieldNumber) {
      result.push(readValue(reader));
    }
  }, []);
  return values[0];
}

/** Runs `decode`, and reports its failure as damage at `offset`. */
function decodeAt<Value>(filePath: string, offset: number, decode: () => Value): Value {
  try {
    return decode();
  } catch (error) {
    throw new InputError(
      `OSM file ${filePath} cannot be read at byte ${offset}: ${formatErrorChain(error)}`,
    );
  }
}

/** The result lies beyond `fileSizeBytes` when the file ends inside the blob or its header. */
function locateBlob(filePath: string, prefixOffset: number, fileSizeBytes: number): BlobLocation {
  const headerOffset = prefixOffset + LENGTH_PREFIX_BYTES;
  const headerSizeBytes = readFileRange(filePath, prefixOffset, LENGTH_PREFIX_BYTES).readUInt32BE();
  if (headerSizeBytes > MAX_BLOB_HEADER_BYTES) {
    throw new Error(`blob header size ${headerSizeBytes} exceeds ${MAX_BLOB_HEADER_BYTES}`);
  }
  const offset = headerOffset + headerSizeBytes;
  if (offset > fileSizeBytes) {
    return {offset, sizeBytes: 0};
  }
  const header = readFileRange(filePath, headerOffset, headerSizeBytes);
  const sizeBytes = readField(header, BLOB_HEADER_DATA_SIZE, reader => reader.readVarint());
  if (!sizeBytes) {
    throw new Error('blob header has no data size');
  }
  return {offset, sizeBytes};
}

function listBlobs(filePath: string, fileSizeBytes: number): BlobLocation[] {
  const blobs: BlobLocation[] = [];
  let offset = 0;
  while (offset < fileSizeBytes) {
    const blob = decodeAt(filePath, offset, () => locateBlob(filePath, offset, fileSizeBytes));
    blobs.push(blob);
    offset = blob.offset + blob.sizeBytes;
  }
  if (offset > fileSizeBytes) {
    throw new InputError(
      `OSM file ${filePath} is truncated: it has ${fileSizeBytes} bytes, but its last block ends at byte ${offset}`,
    );
  }
  return blobs;
}

function readBlob(filePath: string, {offset, sizeBytes}: BlobLocation): Buffer {
  const blob = readFileRange(filePath, offset, sizeBytes);
  const zlibData = readField(blob, BLOB_ZLIB_DATA, reader => reader.readBytes());
  if (zlibData) {
    return inflateSync(zlibData);
  }
  const rawData = readField(blob, BLOB_RAW_DATA, reader => reader.readBytes());
  if (!rawData) {
    throw new Error('block compression is not zlib; convert the file with "osmium cat"');
  }
  return Buffer.from(rawData);
}

/** Checks the file's framing without decoding its elements, so that a bad file fails at once. */
export function openPbfFile(filePath: string): PbfFile {
  const fileSizeBytes = checkInputFile('OSM file', filePath);
  if (readFileRange(filePath, LENGTH_PREFIX_BYTES, SIGNATURE.length).toString() !== SIGNATURE) {
    throw new InputError(`OSM file ${filePath} is not in the OSM PBF format`);
  }
  const [headerBlob, ...dataBlobs] = listBlobs(filePath, fileSizeBytes);
  const timestampS = decodeAt(filePath, headerBlob.offset, () =>
    readField(readBlob(filePath, headerBlob), HEADER_REPLICATION_TIMESTAMP, reader =>
      reader.readVarint(),
    ),
  );
  return {filePath, timestampMs: timestampS ? timestampS * 1000 : undefined, dataBlobs};
}

/** Yields the elements of one block at a time. */
export function* readPbfBlocks(
  {filePath, dataBlobs}: PbfFile,
  reportProgress: ReportProgress,
): Generator<OsmElement[]> {
  for (const [index, blob] of dataBlobs.entries()) {
    reportProgress(`${path.basename(filePath)} ${formatPercentage(index / dataBlobs.length)}`);
    yield decodeAt(
      filePath,
      blob.offset,
      () => parse(readBlob(filePath, blob), {}) as OsmElement[],
    );
  }
}
