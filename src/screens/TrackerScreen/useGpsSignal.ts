import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useContainer} from '@hooks/useContainer';
import {useIsForeground} from '@hooks/useIsForeground';
import {useLocationStatus} from '@hooks/useLocation';
import type {Fix} from '@types';

const SIGNAL_TIMEOUT_MS = 15_000;
const MAX_READY_ACCURACY_M = 25;

export type GpsSignal = 'off' | 'searching' | 'weak' | 'ready';

/** Runs GPS while the screen is visible and `isEnabled`. `fix` keeps its value when GPS stops. */
export function useGpsSignal(isEnabled: boolean): {fix: Fix | null; signal: GpsSignal} {
  const {locationStore} = useContainer();
  const {status} = useLocationStatus();
  const isActive = useIsForeground() && isEnabled;
  const [fix, setFix] = useState<Fix | null>(null);
  const [signal, setSignal] = useState<GpsSignal>('searching');

  useFocusEffect(
    useCallback(() => {
      if (!isActive) {
        return;
      }
      let timer: ReturnType<typeof setTimeout> | undefined;

      function handleFix(nextFix: Fix): void {
        setFix(nextFix);
        setSignal(nextFix.accuracyM <= MAX_READY_ACCURACY_M ? 'ready' : 'weak');
        clearTimeout(timer);
        timer = setTimeout(() => setSignal('searching'), SIGNAL_TIMEOUT_MS);
      }

      const {fix: latestFix, acquireLocation} = locationStore.getState();
      if (latestFix && Date.now() - latestFix.timestampMs < SIGNAL_TIMEOUT_MS) {
        handleFix(latestFix);
      } else {
        setSignal('searching');
      }
      const releaseLocation = acquireLocation({onFix: handleFix});
      return () => {
        clearTimeout(timer);
        releaseLocation();
      };
    }, [isActive, locationStore]),
  );

  return status === 'granted' ? {fix, signal} : {fix: null, signal: 'off'};
}
