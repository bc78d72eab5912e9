import path from 'node:path';

import Database from 'better-sqlite3';

import {PACK_FILE_NAMES} from '@infra/packManifest';

import {OsmReader} from '../osm/OsmReader';
import type {OsmData} from '../osm/types';
import type {StageContext} from '../stage';
import {defineTask, type ReportProgress} from '../tasks/task';
import type {TransitMapData} from '../transit/transitMapData';
import {writeSearchIndex} from './writeSearchIndex';

function writeSearchDatabase(
  {osm, transit, filePath}: {osm: OsmData; transit: TransitMapData; filePath: string},
  reportProgress: ReportProgress,
): void {
  const database = new Database(filePath);
  try {
    writeSearchIndex(database, {reader: new OsmReader(osm), transit}, reportProgress);
  } finally {
    database.close();
  }
}

export const writeSearchDatabaseTask = defineTask(__filename, writeSearchDatabase);

export async function buildSearch(
  {osm, outputDirectory, runTask}: StageContext,
  transit: TransitMapData,
): Promise<void> {
  const filePath = path.join(outputDirectory, PACK_FILE_NAMES.search);
  await runTask(writeSearchDatabaseTask, {osm, transit, filePath});
}
