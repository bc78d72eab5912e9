import {createStore, type StoreApi} from 'zustand/vanilla';

import {createEntitlementService} from '@domain/Entitlement/entitlementService';
import type {PurchaseResult, RestoreResult, Services} from '@services';

export type BillingStatus = PurchaseResult['status'] | RestoreResult['status'];

interface EntitlementState {
  isAdvanced: boolean;
  /** Reads the stored entitlement, then checks it with the store when that is reachable. */
  loadEntitlement(): Promise<void>;
  purchaseUpgrade(): Promise<BillingStatus>;
  restorePurchase(): Promise<BillingStatus>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  {billing, secureStorage}: Pick<Services, 'billing' | 'secureStorage'>,
  onWriteError: (error: unknown) => void,
): EntitlementStore {
  const service = createEntitlementService(secureStorage);

  return createStore<EntitlementState>(set => {
    async function applyBillingResult(
      request: Promise<PurchaseResult | RestoreResult>,
    ): Promise<BillingStatus> {
      const result = await request.catch(() => ({status: 'unavailable'} as const));
      if (result.status === 'purchased') {
        // A paid purchase unlocks this run even when the keychain write fails.
        set({isAdvanced: true});
        await service.saveEntitlement(result.token).catch(onWriteError);
      }
      return result.status;
    }

    return {
      isAdvanced: false,
      async loadEntitlement() {
        if ((await service.readEntitlement()) === null) {
          return;
        }
        set({isAdvanced: true});
        if ((await applyBillingResult(billing.getToken())) === 'not_found') {
          set({isAdvanced: false});
          await service.removeEntitlement();
        }
      },
      purchaseUpgrade: () => applyBillingResult(billing.purchase()),
      restorePurchase: () => applyBillingResult(billing.restore()),
    };
  });
}
