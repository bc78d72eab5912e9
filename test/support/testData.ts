import {readFileSync} from 'node:fs';
import path from 'node:path';

import {parse} from 'csv-parse/sync';

import {createActivePack} from '@store/activePack';

import {openPackDirectory} from '../../tools/common/openPackDirectory';

function getEnvironmentVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set; run these tests with "npm run test:data -- DIR"`);
  }
  return value;
}

export function getDataPath(fileName: string): string {
  return path.join(getEnvironmentVariable('TEST_DATA_DIRECTORY'), fileName);
}

export function readDataTable(fileName: string): Record<string, string>[] {
  return parse(readFileSync(getDataPath(fileName)), {columns: true, delimiter: '\t', quote: false});
}

/** The pack built from the data directory's country extract. */
export function openDataPack() {
  return createActivePack(openPackDirectory(getEnvironmentVariable('TEST_PACK_DIRECTORY')));
}
