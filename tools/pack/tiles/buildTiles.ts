import path from 'node:path';
import {Readable} from 'node:stream';

import {PACK_FILE_NAMES} from '@infra/packManifest';

import {formatPercentage} from '../../common/format';
import type {StageContext} from '../stage';
import {WORKER_COUNT} from '../tasks/workerPool';
import {extractFeaturesTask, EXTRACTOR_NAMES, type TileSources} from './extractFeatures';
import {type Bucket, groupChunks} from './featureBuckets';
import {MbtilesWriter} from './MbtilesWriter';
import {renderBucketsTask} from './renderBuckets';
import {ZOOM_BANDS} from './zoomBands';

/** A batch takes about a second, so that the tasks of other stages never wait long for a worker. */
const BATCH_SIZE_BYTES = 3_000_000;
/** The fixed cost of rendering a tile, as an equivalent size of features. */
const TILE_OVERHEAD_BYTES = 2000;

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

async function extractBuckets(
  {workDirectory, runTask, reportProgress}: StageContext,
  sources: TileSources,
): Promise<Bucket[]> {
  let finishedCount = 0;
  const chunkLists = await Promise.all(
    EXTRACTOR_NAMES.map(async extractorName => {
      const filePath = path.join(workDirectory, `${extractorName}.features`);
      const chunks = await runTask(extractFeaturesTask, {sources, extractorName, filePath});
      reportProgress(`extracted ${++finishedCount} of ${EXTRACTOR_NAMES.length} layers`);
      return chunks;
    }),
  );
  return groupChunks(chunkLists.flat());
}

export async function buildTiles(
  context: StageContext,
  otherSources: Omit<TileSources, 'osm'>,
): Promise<void> {
  const {osm, outputDirectory, runTask, reportProgress} = context;
  const batches = batchBuckets(await extractBuckets(context, {osm, ...otherSources}));
  // `map` preserves the order of the batches, so that equal inputs give an identical file.
  const renderedBatches = Readable.from(batches).map(batch => runTask(renderBucketsTask, batch), {
    concurrency: 2 * WORKER_COUNT,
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
