import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

import {isPackCurrent} from './sourceStamp';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
export const SAMPLE_PACK_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', 'sample-pack');

/** Builds the sample pack if it is missing or stale, and returns its directory. */
export async function ensureSamplePack(): Promise<string> {
  if (!isPackCurrent(SAMPLE_PACK_DIRECTORY, ROOT_DIRECTORY)) {
    // In a child process, the module cache lists exactly the modules that shape the pack.
    const scriptPath = path.join(__dirname, 'buildSamplePack.ts');
    await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', scriptPath], {
      cwd: ROOT_DIRECTORY,
    });
  }
  return SAMPLE_PACK_DIRECTORY;
}
