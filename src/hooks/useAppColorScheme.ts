import {useColorScheme} from 'react-native';

import type {ColorScheme} from '@types';

import {useSettings} from './useSettings';

/** Resolves the theme setting against the system's colour scheme. */
export function useAppColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {theme} = useSettings().settings;
  return theme === 'system' ? systemScheme : theme;
}
