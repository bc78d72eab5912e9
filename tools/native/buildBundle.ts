import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {type Platform, runReactNativeScript} from './reactNativeCli';

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface Bundle {
  /** Relative to the repository, with "/" as the separator. */
  modulePaths: string[];
  sourceBytes: number;
  bytecodeBytes: number;
}

/** Bundles `entryFile` and compiles it to Hermes bytecode, as the Gradle and Xcode builds do. */
export function buildBundle(
  platform: Platform,
  entryFile: string,
  outputDirectory: string,
): Bundle {
  const sourcePath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = path.join(outputDirectory, 'bundle.js.map');
  const bytecodePath = path.join(outputDirectory, 'bundle.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${sourcePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, sourcePath]);

  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    modulePaths: sources.map(source =>
      path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/'),
    ),
    sourceBytes: statSync(sourcePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
