// The script that `ensureSamplePack` runs.
import {mkdirSync, mkdtempSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';

import {REPOSITORY_ROOT} from '../../tools/common/repositoryRoot';
import {writeOsmPbf} from '../../tools/common/writeOsmPbf';
import {buildPack} from '../../tools/pack/buildPack';
import {SAMPLE_PACK_DIRECTORY} from './ensureSamplePack';
import {generateExtract} from './generator/generateExtract';
import {generateLand} from './generator/land';
import {isPackCurrent, writeSourceStamp} from './sourceStamp';

const SOURCES = [
  {name: 'Baqueano sample map', license: 'Model-written approximation'},
  {name: 'GeoNames', license: 'CC BY 4.0'},
  {name: 'Natural Earth', license: 'Public domain'},
];

/** Inputs that are read as files or loaded only by worker threads. */
const DATA_PATHS = ['content', 'dev/sample/tables', 'package-lock.json', 'tools/pack'];

function listSourcePaths(): string[] {
  const modulePaths = Object.keys(require.cache)
    .map(modulePath => path.relative(REPOSITORY_ROOT, modulePath))
    .filter(modulePath => !modulePath.includes('node_modules'));
  return [...DATA_PATHS, ...modulePaths];
}

async function buildSamplePack(): Promise<void> {
  mkdirSync(path.dirname(SAMPLE_PACK_DIRECTORY), {recursive: true});
  const workDirectory = mkdtempSync(`${SAMPLE_PACK_DIRECTORY}-`);
  try {
    const osmPath = path.join(workDirectory, 'sample.osm.pbf');
    const outputDirectory = path.join(workDirectory, 'pack');
    await writeOsmPbf(osmPath, generateExtract().getElements());
    await buildPack({
      osmFiles: [osmPath],
      land: generateLand(),
      outputDirectory,
      channel: 'sample',
      sources: SOURCES,
    });
    writeSourceStamp(outputDirectory, REPOSITORY_ROOT, listSourcePaths());
    // A concurrent build may have finished first, and its pack may be in use.
    if (!isPackCurrent(SAMPLE_PACK_DIRECTORY, REPOSITORY_ROOT)) {
      rmSync(SAMPLE_PACK_DIRECTORY, {recursive: true, force: true});
      renameSync(outputDirectory, SAMPLE_PACK_DIRECTORY);
    }
  } finally {
    rmSync(workDirectory, {recursive: true, force: true});
  }
}

buildSamplePack();
