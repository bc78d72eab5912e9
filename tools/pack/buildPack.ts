import {mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import type {PackManifest} from '@infra/packManifest';

import {buildArticles} from './articles/buildArticles';
import {writeManifest} from './manifest';
import {OsmDataBuilder} from './osm/osmData';
import {readPbfFile} from './osm/readPbfFile';
import type {OsmElement, Polygon} from './osm/types';
import {buildRouting} from './routing/buildRouting';
import {buildSearch} from './search/buildSearch';
import type {StageContext} from './stage';
import {formatPercentage} from './tasks/task';
import {WorkerPool} from './tasks/workerPool';
import {buildTiles} from './tiles/buildTiles';
import {buildTransit} from './transit/buildTransit';

export interface BuildPackOptions {
  /** Paths of OSM PBF files, which may overlap. */
  osmFiles?: readonly string[];
  /** Further elements, in any order. */
  osmElements?: Iterable<OsmElement>;
  /** Land polygons, or the path of a GeoJSON file or zipped shapefile. Default: Natural Earth. */
  land?: string | Polygon[];
  outputDirectory: string;
  channel: PackManifest['channel'];
  /** Default: OpenStreetMap, Natural Earth and the land file. */
  sources?: PackManifest['sources'];
  /** ISO 8601. Default: the date of the first of `osmFiles`, or the current time. */
  dataDate?: string;
  onProgress?: (stageName: string, status: string) => void;
}

export async function buildPack(options: BuildPackOptions): Promise<PackManifest> {
  const {outputDirectory, channel, sources = [], dataDate = new Date().toISOString()} = options;
  if (
    existsSync(outputDirectory) &&
    readdirSync(outputDirectory).length > 0 &&
    !existsSync(path.join(outputDirectory, 'tiles.mbtiles'))
  ) {
    throw new Error(`outputDirectory ${outputDirectory} is not a pack`);
  }
  const builder = new OsmDataBuilder();
  for (const filePath of options.osmFiles ?? []) {
    await readPbfFile(
      filePath,
      element => builder.addElement(element),
      fraction => options.onProgress?.('read', formatPercentage(fraction)),
    );
  }
  for (const element of options.osmElements ?? []) {
    builder.addElement(element);
  }
  const osm = builder.build();
  await mkdir(path.dirname(path.resolve(outputDirectory)), {recursive: true});
  const workDirectory = await mkdtemp(`${path.resolve(outputDirectory)}.build-`);
  const stagingDirectory = path.join(workDirectory, 'pack');
  await mkdir(stagingDirectory);
  const pool = new WorkerPool();
  const createContext = (stageName: string): StageContext => {
    const reportProgress = (status: string) => options.onProgress?.(stageName, status);
    return {
      osm,
      dataDate,
      outputDirectory: stagingDirectory,
      workDirectory,
      reportProgress,
      runTask: (task, input) => pool.runTask(task, input, reportProgress),
    };
  };
  try {
    const [{transitCities}] = await Promise.all([
      buildTransit(createContext('transit')),
      buildRouting(createContext('routing')),
      buildSearch(createContext('search')).then(() => buildArticles(createContext('articles'))),
      buildTiles(createContext('tiles')),
    ]);
    const bounds = {south: -56, west: -74, north: -21, east: -53};
    const manifest = await writeManifest(stagingDirectory, {
      dataDate,
      channel,
      sources,
      transitCities,
      bounds,
    });
    await rm(outputDirectory, {recursive: true, force: true});
    await rename(stagingDirectory, outputDirectory);
    return manifest;
  } finally {
    await pool.destroy();
    await rm(workDirectory, {recursive: true, force: true});
  }
}
