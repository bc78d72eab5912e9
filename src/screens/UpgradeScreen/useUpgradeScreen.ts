import {useBillingRequest} from '@domain/Entitlement/useCases/useBillingRequest';
import {useIsAdvanced} from '@domain/Entitlement/useCases/useIsAdvanced';

import type {StackScreenProps} from '../screenParams';

export function useUpgradeScreen({navigation}: StackScreenProps<'Upgrade'>) {
  const {data: status, variables: request, isPending, mutate: sendRequest} = useBillingRequest();

  return {
    isAdvanced: useIsAdvanced(),
    pendingRequest: isPending ? request : null,
    failureStatus: status === 'not_found' || status === 'unavailable' ? status : null,
    purchaseUpgrade: () => sendRequest('purchase'),
    restorePurchase: () => sendRequest('restore'),
    closeScreen: () => navigation.goBack(),
  };
}
