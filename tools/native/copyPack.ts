// Run by the Gradle and Xcode builds: copies the map pack to "pack" in the --assets directory.
import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {runCommand} from '../common/runCommand';
import {copyBundledPack} from './bundledPack';

/** Uses a child process, so that a release build does not depend on dev/. */
function buildSamplePack(): string {
  execFileSync(process.execPath, ['--import', 'tsx', 'dev/sample/main.ts'], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  return path.join(REPOSITORY_ROOT, '.cache/sample-pack');
}

runCommand(async () => {
  const {values} = parseArgs({
    options: {assets: {type: 'string'}, release: {type: 'boolean', default: false}},
  });
  if (!values.assets) {
    throw new Error('Usage: copyPack.ts --assets DIR [--release]');
  }

  const countryPackDirectory = path.join(REPOSITORY_ROOT, 'pack');
  const {dataVersion, channel} = copyBundledPack({
    packDirectory:
      values.release || existsSync(countryPackDirectory) ? countryPackDirectory : buildSamplePack(),
    outputDirectory: path.join(values.assets, 'pack'),
    isRelease: values.release,
  });
  console.log(`Bundling map pack ${dataVersion} (channel "${channel}")`);
});
