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

const MAX_BUFFERED_LENGTH = 8_000_000;

interface BucketId {
  bandIndex: number;
  tile: TileId;
}

/** A part of a file. Each line is a descriptor and its geometries, in JSON, separated by tabs. */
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

interface ChunkBuffer {
  bucketId: BucketId;
  /** The fields of each line, by the first of them. */
  fieldsByDescriptor: Map<string, string[]>;
}

function getBucketKey({bandIndex, tile}: BucketId): number {
  return getTileKey(tile) * ZOOM_BANDS.length + bandIndex;
}

class ChunkWriter {
  readonly chunks: BucketChunk[] = [];
  private readonly filePath: string;
  private readonly buffers = new Map<number, ChunkBuffer>();
  private bufferedLength = 0;
  private offset = 0;

  constructor(filePath: string) {
    this.filePath = filePath;
  }

  addFeature(bucketId: BucketId, descriptorJson: string, geometryJson: string): void {
    const key = getBucketKey(bucketId);
    const buffer = this.buffers.get(key) ?? {
      bucketId,
      fieldsByDescriptor: new Map<string, string[]>(),
    };
    this.buffers.set(key, buffer);
    const fields = buffer.fieldsByDescriptor.get(descriptorJson) ?? [descriptorJson];
    buffer.fieldsByDescriptor.set(descriptorJson, fields);
    fields.push(geometryJson);
    this.bufferedLength += geometryJson.length;
    if (this.bufferedLength > MAX_BUFFERED_LENGTH) {
      this.flushBuffers();
    }
  }

  flushBuffers(): void {
    const {filePath} = this;
    const contents: Buffer[] = [];
    for (const {bucketId, fieldsByDescriptor} of this.buffers.values()) {
      const lines = [...fieldsByDescriptor.values()].map(fields => fields.join('\t'));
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
          writer.addFeature({bandIndex, tile}, descriptorJson, encodeGeometry(geometry));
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
    const [descriptorJson, ...geometryJsons] = line.split('\t');
    let group = groups.get(descriptorJson);
    if (!group) {
      group = {descriptor: JSON.parse(descriptorJson), geometries: []};
      groups.set(descriptorJson, group);
    }
    for (const geometryJson of geometryJsons) {
      group.geometries.push(decodeGeometry(geometryJson));
    }
  }
  return [...groups.values()];
}
