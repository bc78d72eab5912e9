import Database from 'better-sqlite3';

import {ImageTable} from './imageTable';
import type {RenderedBatch, RenderedTile} from './renderBuckets';
import {getTileKey, MAX_ZOOM} from './tileMath';
import {FIELDS_BY_LAYER} from './tileSchema';

/** A page ends in a gap of about half a tile, so a larger page wastes a smaller share. */
const PAGE_SIZE_BYTES = 65536;

// MBTiles allows `tiles` to be a view. Most tiles are open land, so a column's consecutive equal
// tiles are stored as one run, which the view expands by joining a table of all row numbers.
const SCHEMA_SQL = `
  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE images (image_id INTEGER PRIMARY KEY, tile_data BLOB);
  CREATE TABLE tile_runs (
    zoom_level INTEGER, tile_column INTEGER, first_row INTEGER, last_row INTEGER, image_id INTEGER,
    PRIMARY KEY (zoom_level, tile_column, first_row)
  ) WITHOUT ROWID;
  CREATE TABLE tile_rows (tile_row INTEGER PRIMARY KEY);
  WITH RECURSIVE numbers (value) AS (
    SELECT 0 UNION ALL SELECT value + 1 FROM numbers LIMIT ${1 << MAX_ZOOM}
  ) INSERT INTO tile_rows SELECT value FROM numbers;
  CREATE VIEW tiles AS
    SELECT zoom_level, tile_column, tile_row, tile_data
    FROM tile_runs
    CROSS JOIN tile_rows ON tile_row BETWEEN first_row AND last_row
    CROSS JOIN images USING (image_id);
`;

const METADATA = {
  name: 'Baqueano',
  format: 'pbf',
  type: 'baselayer',
  minzoom: '0',
  maxzoom: String(MAX_ZOOM),
  attribution: '© OpenStreetMap contributors',
  json: JSON.stringify({
    vector_layers: Object.entries(FIELDS_BY_LAYER).map(([id, fields]) => ({id, fields})),
  }),
};

interface TileRun {
  zoom: number;
  x: number;
  minY: number;
  maxY: number;
  imageId: number;
}

export class MbtilesWriter {
  private readonly database: Database.Database;
  private readonly imageTable: ImageTable;
  private readonly runStatement: Database.Statement<number[]>;
  /** The last run of each column, which the next tile of that column may extend. */
  private readonly openRuns = new Map<number, TileRun>();

  constructor(filePath: string) {
    this.database = new Database(filePath);
    this.database.pragma(`page_size = ${PAGE_SIZE_BYTES}`);
    this.database.exec(`BEGIN; ${SCHEMA_SQL}`);
    const metadataStatement = this.database.prepare('INSERT INTO metadata VALUES (?, ?)');
    Object.entries(METADATA).forEach(entry => metadataStatement.run(entry));
    const imageStatement = this.database.prepare('INSERT INTO images (tile_data) VALUES (?)');
    this.imageTable = new ImageTable(data => Number(imageStatement.run(data).lastInsertRowid));
    this.runStatement = this.database.prepare('INSERT INTO tile_runs VALUES (?, ?, ?, ?, ?)');
  }

  addBatch({images, tiles}: RenderedBatch): void {
    const imageIds = images.map(image => this.imageTable.addImage(image));
    tiles.forEach(tile => this.addTile(tile, imageIds[tile.imageIndex]));
  }

  commit(): void {
    this.openRuns.forEach(run => this.insertRun(run));
    this.database.exec('COMMIT');
  }

  close(): void {
    this.database.close();
  }

  private addTile({tile, minZoom, maxZoom}: RenderedTile, imageId: number): void {
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
      const size = 1 << (zoom - tile.zoom);
      for (let x = tile.x * size; x < (tile.x + 1) * size; x++) {
        this.addRun({zoom, x, minY: tile.y * size, maxY: (tile.y + 1) * size - 1, imageId});
      }
    }
  }

  private addRun(run: TileRun): void {
    const columnKey = getTileKey({zoom: run.zoom, x: run.x, y: 0});
    const openRun = this.openRuns.get(columnKey);
    if (openRun?.imageId === run.imageId && openRun.maxY + 1 === run.minY) {
      openRun.maxY = run.maxY;
      return;
    }
    if (openRun) {
      this.insertRun(openRun);
    }
    this.openRuns.set(columnKey, run);
  }

  private insertRun({zoom, x, minY, maxY, imageId}: TileRun): void {
    // MBTiles counts rows from the south.
    const lastRow = (1 << zoom) - 1;
    this.runStatement.run(zoom, x, lastRow - maxY, lastRow - minY, imageId);
  }
}
