import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {type Platform, PLATFORMS, runReactNativeScript} from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>} | undefined>;
}

interface PackageJson {
  codegenConfig?: {name: string; includesGeneratedCode?: boolean};
}

function getPackageDirectory(packageName: string): string {
  return path.join(REPOSITORY_ROOT, 'node_modules', packageName);
}

export function findNativePackages(): string[] {
  return Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(getPackageDirectory(packageName)).some(name => name.endsWith('.podspec')),
  );
}

export function checkAutolinking(packageNames: string[]): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));
  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        throw new Error(`Package "${packageName}" is not autolinked on platform "${platform}"`);
      }
    }
  }
}

/** Runs codegen and returns the number of libraries that it generated code for. */
export function checkCodegen(packageNames: string[], outputDirectory: string): number {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${REPOSITORY_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const libraryNames = packageNames.flatMap(packageName => {
    const packageJsonPath = path.join(getPackageDirectory(packageName), 'package.json');
    const {codegenConfig}: PackageJson = JSON.parse(readFileSync(packageJsonPath, 'utf8'));
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
  const missingPaths = libraryNames
    .flatMap(name => [
      `android/app/build/generated/source/codegen/jni/${name}.h`,
      `build/generated/ios/ReactCodegen/${name}JSI.h`,
    ])
    .filter(headerPath => !existsSync(path.join(outputDirectory, headerPath)));
  if (missingPaths.length > 0) {
    throw new Error(`Codegen did not write ${missingPaths.join(', ')} in ${outputDirectory}`);
  }
  return libraryNames.length;
}
