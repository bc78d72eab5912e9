import path from 'node:path';

import Database from 'better-sqlite3';

import {createProfile} from '@domain/Routing/profile';
import {PACK_FILE_NAMES} from '@infra/packManifest';
import {CellSetId} from '@infra/routing/cellSet';
import {type BlobTable, ROUTING_SCHEMA} from '@infra/routing/routingFormat';
import type {Bounds} from '@types';

import {OsmReader} from '../osm/OsmReader';
import type {OsmData} from '../osm/types';
import type {StageContext} from '../stage';
import {defineTask, type ReportProgress} from '../tasks/task';
import {createCoverageCells, createFuelCells} from './cellSets';
import {markMainNetwork, markRestrictedEntries} from './connectivity';
import {encodeGraphPages, encodeShapePages, iterateBlocks} from './graphPages';
import {contractGraph} from './hierarchy/contraction';
import {encodeHierarchyPages} from './hierarchy/hierarchyPages';
import {findForbiddenPaths} from './restrictions';
import {createRoadGraph, type RoadGraph} from './roadGraph';

function insertPages(database: Database.Database, table: BlobTable, pages: Iterable<Uint8Array>) {
  const statement = database.prepare(`INSERT INTO ${table} VALUES (?, ?)`);
  let pageIndex = 0;
  for (const page of pages) {
    statement.run(pageIndex++, page);
  }
}

function insertTexts(database: Database.Database, {texts}: RoadGraph): void {
  const statement = database.prepare('INSERT INTO texts VALUES (?, ?)');
  // ID 0 stands for no text, and has no row.
  texts.slice(1).forEach((text, index) => statement.run(index + 1, text));
}

function insertSpatialIndexes(database: Database.Database, graph: RoadGraph, reader: OsmReader) {
  const insertBlock = database.prepare(
    'INSERT INTO blocks VALUES (:id, :west, :east, :south, :north)',
  );
  for (const block of iterateBlocks(graph)) {
    insertBlock.run(block);
  }
  const roadBounds = database
    .prepare<[], Bounds>(
      'SELECT min(south) south, min(west) west, max(north) north, max(east) east FROM blocks',
    )
    .get()!;
  const insertCellSet = database.prepare('INSERT INTO cell_sets VALUES (?, ?)');
  insertCellSet.run(CellSetId.Coverage, createCoverageCells(roadBounds));
  insertCellSet.run(CellSetId.NearFuel, createFuelCells(reader));
}

/** Builds the road graph of `osm` into an empty database. */
export function fillRoutingDatabase(
  database: Database.Database,
  osm: OsmData,
  reportProgress: ReportProgress,
): void {
  const reader = new OsmReader(osm);
  reportProgress('splitting roads');
  const graph = createRoadGraph(reader);
  reportProgress('finding the main network');
  const forbiddenPaths = findForbiddenPaths(reader, graph);
  for (const profile of [createProfile('car'), createProfile('walk')]) {
    markRestrictedEntries(graph, profile);
    markMainNetwork(graph, profile, forbiddenPaths);
  }

  database.exec(ROUTING_SCHEMA);
  database.transaction(() => {
    reportProgress('writing pages');
    insertPages(database, 'graph_pages', encodeGraphPages(graph, forbiddenPaths));
    insertPages(database, 'shape_pages', encodeShapePages(graph));
    insertTexts(database, graph);
    insertSpatialIndexes(database, graph, reader);
    const hierarchy = contractGraph(graph, reportProgress);
    insertPages(database, 'hierarchy_pages', encodeHierarchyPages(hierarchy));
  })();
}

function writeRoutingDatabase(
  {osm, filePath}: {osm: OsmData; filePath: string},
  reportProgress: ReportProgress,
): void {
  const database = new Database(filePath);
  try {
    fillRoutingDatabase(database, osm, reportProgress);
  } finally {
    database.close();
  }
}

export const writeRoutingDatabaseTask = defineTask(__filename, writeRoutingDatabase);

export async function buildRouting({osm, outputDirectory, runTask}: StageContext): Promise<void> {
  const filePath = path.join(outputDirectory, PACK_FILE_NAMES.routing);
  await runTask(writeRoutingDatabaseTask, {osm, filePath});
}
