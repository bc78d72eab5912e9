import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

import {range} from 'fontnik';

import {MAP_FONTS} from '@domain/MapStyle/flavor';

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

const FONT_FILES = {
  [MAP_FONTS.regular]: '400Regular/NotoSans_400Regular.ttf',
  [MAP_FONTS.bold]: '600SemiBold/NotoSans_600SemiBold.ttf',
  [MAP_FONTS.italic]: '400Regular_Italic/NotoSans_400Regular_Italic.ttf',
};

/** Latin with the letters of Guaraní, Mapudungun and Welsh names, punctuation and "№". */
const RENDERED_RANGE_STARTS = [0, 256, 512, 768, 7680, 8192, 8448];

/** Noto Sans has no glyph in the Private Use Area, so this range renders as a valid empty file. */
const EMPTY_RANGE_START = 0xe000;

function renderRange(font: Buffer, start: number): Promise<Buffer> {
  return promisify(range)({font, start, end: start + RANGE_SIZE - 1});
}

/** Writes every range of every font: MapLibre Native blanks a tile that needs a missing file. */
export async function writeGlyphs(outputDirectory: string): Promise<void> {
  for (const [fontStack, fontFile] of Object.entries(FONT_FILES)) {
    const font = await readFile(require.resolve(`@expo-google-fonts/noto-sans/${fontFile}`));
    const emptyRange = await renderRange(font, EMPTY_RANGE_START);
    await mkdir(path.join(outputDirectory, fontStack), {recursive: true});
    for (let start = 0; start < RANGE_SIZE * RANGE_COUNT; start += RANGE_SIZE) {
      await writeFile(
        path.join(outputDirectory, fontStack, `${start}-${start + RANGE_SIZE - 1}.pbf`),
        RENDERED_RANGE_STARTS.includes(start) ? await renderRange(font, start) : emptyRange,
      );
    }
  }
}
