import {z} from 'zod';

import type {SecureStorage} from '@services';
import {parseJson} from '@utils/json';

const SECRET_KEY = 'entitlement';

const entitlementSchema = z.object({purchaseToken: z.string(), verifiedAt: z.string()});

/** Proof of the purchase. A user with an entitlement has the advanced features. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export function createEntitlementService(secureStorage: SecureStorage) {
  return {
    async readEntitlement(): Promise<Entitlement | null> {
      const secret = await secureStorage.getSecret(SECRET_KEY);
      return secret === null ? null : entitlementSchema.safeParse(parseJson(secret)).data ?? null;
    },
    saveEntitlement(purchaseToken: string): Promise<void> {
      const entitlement: Entitlement = {purchaseToken, verifiedAt: new Date().toISOString()};
      return secureStorage.setSecret(SECRET_KEY, JSON.stringify(entitlement));
    },
    removeEntitlement: () => secureStorage.removeSecret(SECRET_KEY),
  };
}
