import {appendFileSync} from 'node:fs';

import {readFileRange} from '../readFileRange';
import {decodeGeometry, encodeGeometry} from './geometryCodec';
import {splitGeometry} from './splitGeometry';
import {
  type FeatureDescriptor,
  isInZoomRange,
  type TileFeature,
  type TileGeometry,
} from './tileFeature';
import {getTileKey, type TileId} from './tileMath';
import {type BucketGrid, ZOOM_BANDS} from './zoomBands';

const MAX_BUFFERED_LENGTH = 16_000_000;

interface BucketId {
  bandIndex: number;
  tile: TileId;
}

/** A part of a file. Each line is a descriptor and a geometry, in JSON, separated by a tab. */
export interface BucketChunk extends BucketId {
  filePath: string;
  offset: number;
  sizeBytes: number;
}

/** The features that one zoom band shows in one tile. */
export interface Bucket extends BucketId {
  chunks: BucketChunk[];
}

export interface FeatureGroup {
  descriptor: FeatureDescriptor;
  geometries: TileGeometry[];
}

function getBucketKey({bandIndex, tile}: BucketId): number {
  return getTileKey(tile) * ZOOM_BANDS.length + bandIndex;
}

class ChunkWriter {
  readonly chunks: BucketChunk[] = [];
  private readonly filePath: string;
  private readonly buffers = new Map<number, {bucketId: BucketId; lines: string[]}>();
  private bufferedLength = 0;
  private offset = 0;

  constructor(filePath: string) {
    this.filePath = filePath;
  }

  addLine(bucketId: BucketId, line: string): void {
    const key = getBucketKey(bucketId);
    const buffer = this.buffers.get(key) ?? {bucketId, lines: []};
    this.buffers.set(key, buffer);
    buffer.lines.push(line);
    this.bufferedLength += line.length;
    if (this.bufferedLength > MAX_BUFFERED_LENGTH) {
      this.flushBuffers();
    }
  }

  flushBuffers(): void {
    const {filePath} = this;
    const contents: Buffer[] = [];
    for (const {bucketId, lines} of this.buffers.values()) {
      const content = Buffer.from(lines.join('\n'));
      contents.push(content);
      this.chunks.push({...bucketId, filePath, offset: this.offset, sizeBytes: content.length});
      this.offset += content.length;
    }
    appendFileSync(filePath, Buffer.concat(contents));
    this.buffers.clear();
    this.bufferedLength = 0;
  }
}

/** Writes each feature to its buckets, all in the new file `filePath`. */
export function writeBucketChunks(
  features: Iterable<TileFeature>,
  filePath: string,
  grids: readonly BucketGrid[],
): BucketChunk[] {
  const writer = new ChunkWriter(filePath);
  for (const feature of features) {
    const descriptorJson = JSON.stringify(feature.descriptor);
    ZOOM_BANDS.forEach((band, bandIndex) => {
      if (isInZoomRange(feature.descriptor, band.minZoom, band.maxZoom)) {
        for (const {tile, geometry} of splitGeometry(feature.geometry, grids[bandIndex])) {
          writer.addLine({bandIndex, tile}, `${descriptorJson}\t${encodeGeometry(geometry)}`);
        }
      }
    });
  }
  writer.flushBuffers();
  return writer.chunks;
}

/** Returns the buckets in order of tile key. */
export function groupChunks(chunks: readonly BucketChunk[]): Bucket[] {
  const buckets = new Map<number, Bucket>();
  for (const chunk of chunks) {
    const key = getBucketKey(chunk);
    const bucket = buckets.get(key) ?? {bandIndex: chunk.bandIndex, tile: chunk.tile, chunks: []};
    buckets.set(key, bucket);
    bucket.chunks.push(chunk);
  }
  return [...buckets.values()].sort((first, second) => getBucketKey(first) - getBucketKey(second));
}

function readChunkLines({filePath, offset, sizeBytes}: BucketChunk): string[] {
  return readFileRange(filePath, offset, sizeBytes).toString().split('\n');
}

/** Reads a bucket's features, grouped by equal descriptor. */
export function readBucket(bucket: Bucket): FeatureGroup[] {
  const groups = new Map<string, FeatureGroup>();
  for (const line of bucket.chunks.flatMap(readChunkLines)) {
    const [descriptorJson, geometryJson] = line.split('\t');
    let group = groups.get(descriptorJson);
    if (!group) {
      group = {descriptor: JSON.parse(descriptorJson), geometries: []};
      groups.set(descriptorJson, group);
    }
    group.geometries.push(decodeGeometry(geometryJson));
  }
  return [...groups.values()];
}
