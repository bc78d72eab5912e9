import {once} from 'node:events';
import {statSync} from 'node:fs';
import path from 'node:path';

import type {PackManifest} from '@infra/packManifest';

import {buildArticles} from './articles/buildArticles';
import {InputError} from './inputError';
import {prepareLandTask} from './land/prepareLand';
import {writeManifest} from './manifest';
import {loadOsmDataTask} from './osm/loadOsmData';
import {openPbfFile, type PbfFile} from './osm/pbfFile';
import type {OsmElement, Polygon} from './osm/types';
import {type BuildDirectories, replacePackDirectory} from './outputDirectory';
import {buildRouting} from './routing/buildRouting';
import {buildSearch} from './search/buildSearch';
import type {StageContext} from './stage';
import {WorkerPool} from './tasks/workerPool';
import {buildTiles} from './tiles/buildTiles';
import {buildTransit} from './transit/buildTransit';

/** The last status of every stage. */
export const DONE_STATUS = 'done';

export const DEFAULT_SOURCES: PackManifest['sources'] = [
  {name: 'OpenStreetMap contributors', license: 'ODbL 1.0'},
  {name: 'Natural Earth', license: 'Public domain'},
];

export interface BuildPackOptions {
  /** Paths of OSM PBF files. Where they overlap, the earlier file's element is used. */
  osmFiles?: readonly string[];
  /** Further elements, in any order. */
  osmElements?: Iterable<OsmElement>;
  /** Land polygons, or the path of a GeoJSON file or zipped shapefile. Default: Natural Earth. */
  land?: string | Polygon[];
  outputDirectory: string;
  channel: PackManifest['channel'];
  /** Default: `DEFAULT_SOURCES`. */
  sources?: PackManifest['sources'];
  /** ISO 8601. Default: the date of the first of `osmFiles`, or the current time. */
  dataDate?: string;
  onProgress?: (stageName: string, status: string) => void;
  onWarning?: (message: string) => void;
  signal?: AbortSignal;
}

type StageRuntime = Pick<StageContext, 'runTask' | 'reportProgress'>;

function getDataDate(file: PbfFile | undefined): string {
  const timestampMs = file ? file.timestampMs ?? statSync(file.filePath).mtimeMs : Date.now();
  return new Date(timestampMs).toISOString();
}

async function runStages(
  options: BuildPackOptions,
  directories: BuildDirectories,
  pool: WorkerPool,
): Promise<PackManifest> {
  async function runStage<Result>(name: string, stage: (runtime: StageRuntime) => Promise<Result>) {
    const reportProgress = (status: string) => options.onProgress?.(name, status);
    reportProgress('started');
    const result = await stage({
      reportProgress,
      runTask: (task, input) => pool.runTask(task, input, reportProgress),
    });
    reportProgress(DONE_STATUS);
    return result;
  }

  const {osmFiles = [], osmElements = [], land, channel, sources = DEFAULT_SOURCES} = options;
  const files = osmFiles.map(openPbfFile);
  const dataDate = options.dataDate ?? getDataDate(files[0]);
  const landFilePath = path.join(directories.workDirectory, 'land.json');
  const [{osm, bounds, warnings}] = await Promise.all([
    runStage('osm', ({runTask}) => runTask(loadOsmDataTask, {files, elements: [...osmElements]})),
    runStage('land', ({runTask}) => runTask(prepareLandTask, {land, filePath: landFilePath})),
  ]);

  const inputs = {osm, dataDate, ...directories};
  const {transitCities, mapData: transit} = await runStage('transit', runtime =>
    buildTransit({...inputs, ...runtime}),
  );
  const [, articleWarnings] = await Promise.all([
    runStage('routing', runtime => buildRouting({...inputs, ...runtime})),
    runStage('search', runtime => buildSearch({...inputs, ...runtime}, transit)).then(() =>
      runStage('articles', runtime => buildArticles({...inputs, ...runtime})),
    ),
    runStage('tiles', runtime => buildTiles({...inputs, ...runtime}, {transit, landFilePath})),
  ]);
  [...warnings, ...articleWarnings].forEach(message => options.onWarning?.(message));
  const fields = {dataDate, channel, sources, transitCities, bounds};
  return writeManifest(directories.outputDirectory, fields);
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
  throw new InputError('The build was interrupted');
}

/** Builds a pack into `options.outputDirectory`. On any failure that directory is left as it was. */
export function buildPack(options: BuildPackOptions): Promise<PackManifest> {
  const {outputDirectory, signal = new AbortController().signal} = options;
  return replacePackDirectory(outputDirectory, async directories => {
    const pool = new WorkerPool();
    try {
      return await Promise.race([runStages(options, directories, pool), rejectOnAbort(signal)]);
    } finally {
      await pool.destroy();
    }
  });
}
