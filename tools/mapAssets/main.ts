import {copyFile, rm} from 'node:fs/promises';
import path from 'node:path';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {createCategorySprites} from './categorySprites';
import {createSymbolSprites} from './symbolSprites';
import {writeGlyphs} from './writeGlyphs';
import {writeSprites} from './writeSprites';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'src/assets/map');

async function buildMapAssets(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await writeGlyphs(path.join(OUTPUT_DIRECTORY, 'glyphs'));
  await copyFile(
    require.resolve('@expo-google-fonts/noto-sans/LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'glyphs', 'OFL.txt'),
  );
  await writeSprites([...createCategorySprites(), ...createSymbolSprites()], OUTPUT_DIRECTORY);
  console.log(`Wrote glyphs and sprites to ${OUTPUT_DIRECTORY}`);
}

buildMapAssets();
