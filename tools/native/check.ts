// The checks of the phone app that need neither the Android SDK nor Xcode.
import {rmSync} from 'node:fs';
import path from 'node:path';

import {formatMegabytes} from '../common/format';
import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {runCommand} from '../common/runCommand';
import {buildBundle} from './buildBundle';
import {checkAutolinking, checkCodegen, findNativePackages} from './nativeModules';
import {type Platform, PLATFORMS} from './reactNativeCli';
import {findForbiddenModules} from './releaseModules';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/native');

function checkReleaseBundle(platform: Platform): void {
  const bundle = buildBundle(platform, 'index.js', path.join(OUTPUT_DIRECTORY, platform));
  if (!bundle.modulePaths.includes('App.tsx')) {
    throw new Error(`The source map of the ${platform} release bundle does not list App.tsx`);
  }
  const forbiddenModules = findForbiddenModules(bundle.modulePaths);
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains:\n${forbiddenModules.join('\n')}`);
  }
  console.log(
    `Release bundle for ${platform}: ${bundle.modulePaths.length} modules, ` +
      `${formatMegabytes(bundle.sourceBytes, 2)} of JavaScript, ` +
      `${formatMegabytes(bundle.bytecodeBytes, 2)} of Hermes bytecode, no development code`,
  );
}

runCommand(async () => {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

  const packageNames = findNativePackages();
  checkAutolinking(packageNames);
  console.log(`Autolinking: ${packageNames.length} packages on both platforms`);

  const libraryCount = checkCodegen(packageNames, path.join(OUTPUT_DIRECTORY, 'codegen'));
  console.log(`Codegen: ${libraryCount} libraries on both platforms`);

  PLATFORMS.forEach(checkReleaseBundle);
});
