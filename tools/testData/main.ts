import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {runCommand} from '../common/runCommand';
import {buildPack} from '../pack/buildPack';

const PACK_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/data-pack');

runCommand(async () => {
  const [dataDirectory, ...jestArguments] = process.argv.slice(2);
  if (!dataDirectory) {
    throw new Error('Usage: npm run test:data -- DATA_DIRECTORY [JEST_ARGUMENTS]');
  }

  console.log(`Building a pack from ${dataDirectory}`);
  await buildPack({
    osmFiles: [path.join(dataDirectory, 'argentina-composite.osm.pbf')],
    land: path.join(dataDirectory, 'land.geojson'),
    outputDirectory: PACK_DIRECTORY,
    channel: 'test',
  });

  const jest = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments, '--selectProjects', 'data'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        TEST_DATA_DIRECTORY: path.resolve(dataDirectory),
        TEST_PACK_DIRECTORY: PACK_DIRECTORY,
      },
    },
  );
  process.exitCode = jest.status ?? 1;
});
