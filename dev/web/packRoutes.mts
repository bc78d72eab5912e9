import {readFileSync} from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import sirv from 'sirv';
import type {Connect, Plugin} from 'vite';

import {PACK_FILE_NAMES, parsePackManifest} from '@infra/packManifest';

const MAP_ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../src/assets/map');

function createTileHandler(packDirectory: string): Connect.SimpleHandleFunction {
  const selectTile = new Database(path.join(packDirectory, PACK_FILE_NAMES.tiles), {readonly: true})
    .prepare(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    )
    .pluck();

  return (request, response) => {
    const [zoom, x, y] = (request.url?.match(/\d+/g) ?? []).map(Number);
    // MBTiles counts rows from the south.
    const tile = selectTile.get(zoom, x, 2 ** zoom - 1 - y);
    if (tile) {
      response.writeHead(200, {'Content-Encoding': 'gzip'}).end(tile);
    } else {
      response.writeHead(204).end();
    }
  };
}

/** Publishes the same files under a later version, so that an update can be tried. */
function createUpdateManifestHandler(packDirectory: string): Connect.SimpleHandleFunction {
  const manifest = parsePackManifest(
    readFileSync(path.join(packDirectory, PACK_FILE_NAMES.manifest), 'utf8'),
  );
  const builtAt = new Date(Date.parse(manifest.builtAt) + 1).toISOString();
  const update = {...manifest, dataVersion: `${manifest.dataVersion}-2`, builtAt};
  return (_request, response) => response.end(JSON.stringify(update));
}

/** Serves a pack as the app's bundle, as `PACK_BASE_URL` and as tiles, with glyphs and sprites. */
export function createPackRoutes(packDirectory: string): Plugin {
  function addRoutes({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use(
      `/published-pack/${PACK_FILE_NAMES.manifest}`,
      createUpdateManifestHandler(packDirectory),
    );
    middlewares.use('/published-pack', sirv(packDirectory, {dev: true}));
    middlewares.use('/bundled-pack', sirv(packDirectory, {dev: true}));
    middlewares.use('/map-assets', sirv(MAP_ASSETS_DIRECTORY, {dev: true}));
    middlewares.use('/tiles', createTileHandler(packDirectory));
  }

  return {name: 'pack-routes', configureServer: addRoutes, configurePreviewServer: addRoutes};
}
