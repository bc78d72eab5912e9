import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {ResumeGuidanceDialog} from '@screens/NavigationScreen/ResumeGuidanceDialog';
import type {StackParams} from '@screens/screenParams';
import {ResumeRecordingDialog} from '@screens/TrackerScreen/ResumeRecordingDialog';
import {themes} from '@theme/theme';
import type {ColorScheme} from '@types';

import {StackNavigator} from './StackNavigator';
import {useIncomingLinks} from './useIncomingLinks';

function createNavigationTheme(colorScheme: ColorScheme) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const {background} = themes[colorScheme].colors;
  return {...baseTheme, colors: {...baseTheme.colors, background}};
}

export function AppNavigator() {
  const colorScheme = useAppColorScheme();
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  useIncomingLinks(isReady ? navigationRef : null);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <StackNavigator />
      {isReady && <ResumeGuidanceDialog />}
      {isReady && <ResumeRecordingDialog />}
    </NavigationContainer>
  );
}
