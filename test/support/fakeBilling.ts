import type {Billing} from '@services';

/** With `cancelled`, a purchase is cancelled and a restore finds nothing. */
export type BillingOutcome = 'purchased' | 'cancelled' | 'unavailable';

const PURCHASE = {status: 'purchased', token: 'fake-purchase-token'} as const;

export function createFakeBilling(getOutcome: () => BillingOutcome = () => 'purchased'): Billing {
  const restore: Billing['restore'] = async () => {
    const outcome = getOutcome();
    return outcome === 'purchased'
      ? PURCHASE
      : {status: outcome === 'cancelled' ? 'not_found' : outcome};
  };

  return {
    async purchase() {
      const outcome = getOutcome();
      return outcome === 'purchased' ? PURCHASE : {status: outcome};
    },
    restore,
    getToken: restore,
  };
}
