import {availableParallelism} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';

import {PACK_FILE_NAMES} from '@infra/packManifest';

import type {StageContext} from '../stage';
import {formatPercentage} from '../tasks/task';
import {extractFeaturesTask, EXTRACTOR_NAMES, type TileSources} from './extractFeatures';
import {type Bucket, groupChunks} from './featureBuckets';
import {MbtilesWriter} from './MbtilesWriter';
import {renderBucketsTask} from './renderBuckets';
import {ZOOM_BANDS} from './zoomBands';

/** A batch takes about a second, so that the tasks of other stages never wait long for a worker. */
const BATCH_SIZE_BYTES = 6_000_000;
/** The fixed cost of rendering a tile, as an equivalent size of features. */
const TILE_OVERHEAD_BYTES = 4000;

/** Assumes that even the sparsest bucket has a line across its whole width. */
function estimateCostBytes({bandIndex, tile, chunks}: Bucket): number {
  const widthInTiles = 1 << (ZOOM_BANDS[bandIndex].maxZoom - tile.zoom);
  return chunks.reduce((sum, chunk) => sum + chunk.sizeBytes, widthInTiles * TILE_OVERHEAD_BYTES);
}

function batchBuckets(buckets: readonly Bucket[]): Bucket[][] {
  const batches: Bucket[][] = [];
  let sizeBytes = Infinity;
  for (const bucket of buckets) {
    if (sizeBytes >= BATCH_SIZE_BYTES) {
      batches.push([]);
      sizeBytes = 0;
    }
    batches[batches.length - 1].push(bucket);
    sizeBytes += estimateCostBytes(bucket);
  }
  return batches;
}

export async function buildTiles(
  {osm, outputDirectory, workDirectory, runTask, reportProgress}: StageContext,
  otherSources: Omit<TileSources, 'osm'>,
): Promise<void> {
  reportProgress('extracting features');
  const sources = {osm, ...otherSources};
  const chunkLists = await Promise.all(
    EXTRACTOR_NAMES.map(extractorName => {
      const filePath = path.join(workDirectory, `${extractorName}.features`);
      return runTask(extractFeaturesTask, {sources, extractorName, filePath});
    }),
  );

  const batches = batchBuckets(groupChunks(chunkLists.flat()));
  // `map` preserves the order of the batches, so that equal inputs give an identical file.
  const renderedBatches = Readable.from(batches).map(batch => runTask(renderBucketsTask, batch), {
    concurrency: 2 * availableParallelism(),
  });
  const writer = new MbtilesWriter(path.join(outputDirectory, PACK_FILE_NAMES.tiles));
  try {
    let batchCount = 0;
    for await (const batch of renderedBatches) {
      writer.addBatch(batch);
      reportProgress(`rendering ${formatPercentage(++batchCount / batches.length)}`);
    }
    writer.commit();
  } finally {
    writer.close();
  }
}
