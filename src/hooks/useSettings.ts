import {useStore} from 'zustand';

import {useContainer} from './useContainer';

/** Returns `settings` and `updateSettings`. */
export function useSettings() {
  return useStore(useContainer().settingsStore);
}
