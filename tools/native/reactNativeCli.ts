import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNativeScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(REPOSITORY_ROOT, 'node_modules/react-native', scriptPath), ...args],
    {cwd: REPOSITORY_ROOT, encoding: 'utf8', stdio: 'pipe'},
  );
}
