import type {ThemeColor} from './theme';

/** Pairs of a soft fill and a content colour with a contrast of at least 4.5. */
export const tones = {
  neutral: {fill: 'surfaceMuted', content: 'textSecondary'},
  primary: {fill: 'primaryContainer', content: 'primary'},
  success: {fill: 'successContainer', content: 'success'},
  accent: {fill: 'accentContainer', content: 'accentText'},
  danger: {fill: 'dangerContainer', content: 'danger'},
} satisfies Record<string, {fill: ThemeColor; content: ThemeColor}>;

export type Tone = keyof typeof tones;
