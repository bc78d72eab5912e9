import {useContainer} from '@hooks/useContainer';
import {useForegroundStore} from '@hooks/useForegroundStore';

/** The navigation store's state. It causes no render while the screen is locked. */
export function useGuidanceState() {
  return useForegroundStore(useContainer().navigationStore, state => state);
}
