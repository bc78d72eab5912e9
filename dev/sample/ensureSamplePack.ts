import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

import {REPOSITORY_ROOT} from '../../tools/common/repositoryRoot';
import {isPackCurrent} from './sourceStamp';

export const SAMPLE_PACK_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache', 'sample-pack');

/** Builds the sample pack if it is missing or stale, and returns its directory. */
export async function ensureSamplePack(): Promise<string> {
  if (!isPackCurrent(SAMPLE_PACK_DIRECTORY, REPOSITORY_ROOT)) {
    // In a child process, the module cache lists exactly the modules that shape the pack.
    const scriptPath = path.join(__dirname, 'buildSamplePack.ts');
    await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', scriptPath], {
      cwd: REPOSITORY_ROOT,
    });
  }
  return SAMPLE_PACK_DIRECTORY;
}
