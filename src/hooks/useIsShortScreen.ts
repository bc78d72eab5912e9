import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MAX_SHORT_HEIGHT = 700;

/** Whether the window is so short that a panel over a map needs its compact layout. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MAX_SHORT_HEIGHT;
}
