import {useMutation} from '@tanstack/react-query';

import {useContainer} from '@hooks/useContainer';

export function useBillingRequest() {
  const {purchaseUpgrade, restorePurchase} = useContainer().entitlementStore.getState();

  return useMutation({
    mutationFn: (request: 'purchase' | 'restore') =>
      request === 'purchase' ? purchaseUpgrade() : restorePurchase(),
  });
}
