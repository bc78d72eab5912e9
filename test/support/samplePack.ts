import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {createActivePack} from '@store/activePack';

import {SAMPLE_PACK_DIRECTORY} from '../../dev/sample/ensureSamplePack';
import {loadPackContents} from '../../dev/standIns/packContents';
import {openPackDirectory} from '../../tools/common/openPackDirectory';

export function openSamplePack() {
  return createActivePack(openPackDirectory(SAMPLE_PACK_DIRECTORY));
}

export function loadSampleContents() {
  return loadPackContents(
    async filePath => new Uint8Array(await readFile(path.join(SAMPLE_PACK_DIRECTORY, filePath))),
  );
}
