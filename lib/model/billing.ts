import type { Entitlement } from './settings';

export interface SubscriptionOffer {
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type BillingErrorCode = 'store_unreachable' | 'store_refused' | 'product_unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing failed with code=${code}`);
    this.name = 'BillingError';
  }
}

/** The app store's billing. Every asynchronous function rejects with a `BillingError`. */
export interface Billing {
  getOffer: () => Promise<SubscriptionOffer>;
  /** Also acknowledges any purchase that is still unacknowledged. */
  getEntitlement: () => Promise<Entitlement>;
  purchase: () => Promise<PurchaseOutcome>;
  restore: () => Promise<Entitlement>;
  openManagement: () => Promise<void>;
  /** Fires on a renewal, a refund or a settled pending purchase. Returns the unsubscribe function. */
  subscribeToTransactions: (listener: () => void) => () => void;
}
