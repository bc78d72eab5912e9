import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useContainer} from './useContainer';

/**
 * Runs the compass while the screen is focused and `isEnabled`; otherwise `headingDeg` is null.
 * The heading changes several times a second, so call this in a small component.
 */
export function useHeading(isEnabled = true) {
  const {compassStore} = useContainer();
  const isActive = useIsFocused() && isEnabled;
  const headingDeg = useStore(compassStore, state => (isActive ? state.headingDeg : null));
  const hasSensor = useStore(compassStore, state => state.hasSensor);

  useEffect(
    () => (isActive ? compassStore.getState().acquireCompass() : undefined),
    [compassStore, isActive],
  );

  return {headingDeg, hasSensor};
}
