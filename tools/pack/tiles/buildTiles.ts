// PLACEHOLDER
import path from 'node:path';

import Database from 'better-sqlite3';

import {PACK_FILE_NAMES} from '@infra/packManifest';

import type {OsmData} from '../osm/types';
import type {StageContext} from '../stage';
import {defineTask, type ReportProgress} from '../tasks/task';

function writeTilesDatabase(
  input: {osm: OsmData; filePath: string},
  reportProgress: ReportProgress,
) {
  reportProgress(`${input.osm.ways.ids.length} ways`);
  new Database(input.filePath).exec('CREATE TABLE metadata (name TEXT, value TEXT)').close();
}

export const writeTilesDatabaseTask = defineTask(__filename, writeTilesDatabase);

export async function buildTiles({osm, outputDirectory, runTask}: StageContext): Promise<void> {
  const filePath = path.join(outputDirectory, PACK_FILE_NAMES.tiles);
  await runTask(writeTilesDatabaseTask, {osm, filePath});
}
