import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {Fix, LatLon} from '@types';
import {getDistanceM} from '@utils/geo';

import {useContainer} from './useContainer';
import {useIsForeground} from './useIsForeground';

const POSITION_STEP_M = 25;

export function useLocationStatus() {
  const {locationStore} = useContainer();
  const status = useStore(locationStore, state => state.status);
  return {status, enableLocation: locationStore.getState().enableLocation};
}

/**
 * Runs GPS while the screen is focused and returns the latest fix that is at least
 * `minimumDistanceM` from the previous result. A hidden screen does not re-render.
 */
export function useLiveFix(minimumDistanceM = 0): Fix | null {
  const {locationStore} = useContainer();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const [fix, setFix] = useState(locationStore.getState().fix);

  useFocusEffect(useCallback(() => locationStore.getState().acquireLocation(), [locationStore]));

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const updateFix = ({fix: nextFix}: {fix: Fix | null}) => {
      if (!fix || !nextFix || getDistanceM(fix, nextFix) >= minimumDistanceM) {
        setFix(nextFix);
      }
    };
    updateFix(locationStore.getState());
    return locationStore.subscribe(updateFix);
  }, [fix, isVisible, locationStore, minimumDistanceM]);

  return fix;
}

/** The user's position for lists and queries. It is stable until the user moves 25 m. */
export function useUserPosition(): LatLon | null {
  return useLiveFix(POSITION_STEP_M);
}
