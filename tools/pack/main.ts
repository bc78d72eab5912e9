import path from 'node:path';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {runPackCommand} from './cli/runPackCommand';
import {InputError} from './inputError';

const abortController = new AbortController();
process.on('SIGINT', () => abortController.abort());
process.on('SIGTERM', () => abortController.abort());

runPackCommand(process.argv.slice(2), {
  sourceUrls: {
    argentina: 'https://download.geofabrik.de/south-america/argentina-latest.osm.pbf',
    malvinas: 'https://download.geofabrik.de/europe/united-kingdom/falklands-latest.osm.pbf',
    chile: 'https://download.geofabrik.de/south-america/chile-latest.osm.pbf',
    land: 'https://osmdata.openstreetmap.de/download/land-polygons-split-4326.zip',
  },
  cacheDirectory: path.join(REPOSITORY_ROOT, '.cache/pack-sources'),
  printLine: console.log,
  signal: abortController.signal,
}).catch(error => {
  // The message of a system error, such as a full disk, names its cause and its path.
  const isExpected = error instanceof InputError || error.syscall !== undefined;
  console.error(isExpected ? `Error: ${error.message}` : error);
  process.exitCode = 1;
});
