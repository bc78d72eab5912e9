export type PurchaseResult =
  | {status: 'purchased'; token: string}
  | {status: 'cancelled'}
  | {status: 'unavailable'};

export type RestoreResult =
  | {status: 'purchased'; token: string}
  | {status: 'not_found'}
  | {status: 'unavailable'};

/** The app store's billing, for the single "Baqueano Advanced" product. */
export interface Billing {
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Reads the account's purchase token without user interaction. */
  getToken(): Promise<RestoreResult>;
}
