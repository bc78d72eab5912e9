import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Overrides the theme's status bar while this screen is focused. */
export function ScreenStatusBar({barStyle}: {barStyle: 'light-content' | 'dark-content'}) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
