import {useStore} from 'zustand';

import {useContainer} from '@hooks/useContainer';

export function useIsAdvanced(): boolean {
  return useStore(useContainer().entitlementStore, state => state.isAdvanced);
}
