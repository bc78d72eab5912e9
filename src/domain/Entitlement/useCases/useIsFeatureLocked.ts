import {useStore} from 'zustand';

import {useContainer} from '@hooks/useContainer';

import {isFeatureLocked, type PaidFeature} from '../featureLocks';

export function useIsFeatureLocked(feature: PaidFeature): boolean {
  const {entitlementStore} = useContainer();
  return useStore(entitlementStore, state => isFeatureLocked(feature, state.isAdvanced));
}
