import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useIsLargeText} from './useIsLargeText';

const MAX_SHORT_HEIGHT = 700;

/** Whether a short window or large text leaves little room for a map beside its panels. */
export function useIsCompactLayout(): boolean {
  const {height} = useSafeAreaFrame();
  return useIsLargeText() || height < MAX_SHORT_HEIGHT;
}
