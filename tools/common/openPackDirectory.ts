import {readFileSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

import type {OpenPack} from '@infra/openPack';
import {PACK_FILE_NAMES, parsePackManifest} from '@infra/packManifest';

import {openNodeDatabase} from './openNodeDatabase';

/** Opens a built pack in Node, for the query command, benchmarks and tests. */
export function openPackDirectory(packDirectory: string): OpenPack {
  const resolvePath = (filePath: string) => path.resolve(packDirectory, filePath);

  return {
    manifest: parsePackManifest(readFileSync(resolvePath(PACK_FILE_NAMES.manifest), 'utf8')),
    tilesPath: resolvePath(PACK_FILE_NAMES.tiles),
    searchDatabase: openNodeDatabase(resolvePath(PACK_FILE_NAMES.search)),
    routingDatabase: openNodeDatabase(resolvePath(PACK_FILE_NAMES.routing)),
    readTextFile: filePath => readFile(resolvePath(filePath), 'utf8'),
  };
}
