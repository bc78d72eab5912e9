import {createTheme} from '@shopify/restyle';

import type {ColorScheme} from '@types';

import {darkColors, lightColors} from './colors';
import {radii, spacing} from './metrics';
import {typography} from './typography';

const lightTheme = createTheme({
  colors: lightColors,
  spacing,
  borderRadii: radii,
  textVariants: {defaults: {...typography.body, color: 'text'}, ...typography},
});

export type Theme = typeof lightTheme;
export type ThemeColor = keyof Theme['colors'];

export const themes: Record<ColorScheme, Theme> = {
  light: lightTheme,
  dark: {...lightTheme, colors: darkColors},
};
