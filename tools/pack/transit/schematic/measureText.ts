import {LABEL_FONT_SIZE} from '@infra/transit/schematicMetrics';

/** Advance widths of Poppins Medium, in steps of 0.04 em. */
const CHARACTER_WIDTHS_EM: [characters: string, widthEm: number][] = [
  [' .,', 0.24],
  ['ijlI', 0.28],
  ['f', 0.32],
  ['t1', 0.36],
  ['r', 0.4],
  ['L', 0.44],
  ['xz', 0.48],
  ['sEF', 0.52],
  ['kvJTZ27', 0.56],
  ['ceyPSY3', 0.6],
  ['hnouBKRX045689', 0.64],
  ['abdgpqAUV', 0.68],
  ['DHN', 0.72],
  ['CG', 0.76],
  ['OQ', 0.8],
  ['w', 0.84],
  ['M', 0.88],
  ['W', 1.0],
  ['m', 1.04],
];
const DEFAULT_WIDTH_EM = 0.8;
const SEMI_BOLD_RATIO = 1.02;

function getCharacterWidthEm(character: string): number {
  const [baseLetter] = character.normalize('NFD');
  const entry = CHARACTER_WIDTHS_EM.find(([characters]) => characters.includes(baseLetter));
  return entry?.[1] ?? DEFAULT_WIDTH_EM;
}

/** Returns the width of one row of a label. */
export function measureText(text: string, isBold: boolean): number {
  const widthEm = [...text].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
  return Math.ceil(widthEm * LABEL_FONT_SIZE * (isBold ? SEMI_BOLD_RATIO : 1));
}
