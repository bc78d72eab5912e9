import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {getGuidanceColorScheme} from '@domain/Navigation/guidanceDisplay';
import {isSessionActive} from '@domain/Navigation/navSession';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {useBackButton} from '@hooks/useBackButton';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import {CAPITAL_POSITION} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';
import {useGuidanceState} from './useGuidanceState';

export type CameraMode = 'follow' | 'overview' | 'free';

export function useNavigationScreen({navigation}: StackScreenProps<'Navigation'>) {
  const {keepAwake} = useServices();
  const {session, itinerary, hasFixTimedOut, skipStop, endGuidance, closeSession} =
    useGuidanceState();
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [isEndRequested, setIsEndRequested] = useState(false);
  const isActive = session !== null && isSessionActive(session);
  const colorScheme = getGuidanceColorScheme({
    themeSetting: useSettings().settings.theme,
    appColorScheme: useAppColorScheme(),
    position: session?.motion?.fix ?? session?.indexedRoute.route.from ?? CAPITAL_POSITION,
    date: new Date(),
  });

  const requestEnd = useCallback(() => setIsEndRequested(true), []);
  const returnToMap = () => navigation.popTo('Tabs', {screen: 'Map'});
  useBackButton(isActive ? requestEnd : returnToMap);
  useEffect(() => navigation.addListener('beforeRemove', closeSession), [navigation, closeSession]);
  useFocusEffect(
    useCallback(() => {
      keepAwake.setKeepAwake(isActive);
      return () => keepAwake.setKeepAwake(false);
    }, [keepAwake, isActive]),
  );

  return {
    session,
    itinerary,
    isActive,
    hasFixTimedOut,
    colorScheme,
    cameraMode,
    isConfirmingEnd: isActive && isEndRequested,
    setCameraMode,
    skipStop,
    endGuidance,
    cancelEnd: () => setIsEndRequested(false),
    returnToMap,
  };
}
