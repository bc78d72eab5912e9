import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {darkColors, lightColors} from '@theme/colors';
import type {ThemeColor} from '@theme/theme';
import {tones} from '@theme/tones';

extend([a11yPlugin]);

type ColorPair = [content: ThemeColor, fill: ThemeColor];

const SURFACES: ThemeColor[] = ['background', 'surface', 'surfaceFloating', 'surfaceMuted'];
const TEXT_COLORS: ThemeColor[] = ['text', 'textSecondary', 'primary', 'accentText', 'danger'];

const TEXT_PAIRS: ColorPair[] = [
  ...SURFACES.flatMap(fill => TEXT_COLORS.map((content): ColorPair => [content, fill])),
  ...Object.values(tones).flatMap(({content, fill}): ColorPair[] => [
    [content, fill],
    ['text', fill],
    ['textSecondary', fill],
  ]),
  ['success', 'background'],
  ['success', 'surface'],
  ['success', 'surfaceFloating'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
  ['onGuidance', 'guidance'],
  ['onGuidance', 'guidanceVariant'],
  ['onGuidanceSecondary', 'guidance'],
  ['onGuidanceSecondary', 'guidanceVariant'],
  ['onGuidanceSecondary', 'sky'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 4.5', (content, fill) => {
    expect(colord(colors[content]).contrast(colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives the outline of a field a contrast of at least 3', () => {
    expect(colord(colors.outline).contrast(colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
