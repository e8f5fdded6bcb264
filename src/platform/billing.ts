import {
  type Billing,
  BillingError,
  type PurchaseOutcome,
  type SubscriptionOffer,
} from '@/lib/model/billing';
import type { Entitlement } from '@/lib/model/settings';
import type { BillingBridge, StoreProduct, StorePurchase } from '@/modules/billing';

import { getStoreFailure } from './store-failure';

const PERIOD_UNITS: Partial<Record<string, SubscriptionOffer['periodUnit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parseOffer(product: StoreProduct | null): SubscriptionOffer {
  const [, count, designator = ''] = /^P(\d+)(\w)$/.exec(product?.period ?? '') ?? [];
  const periodUnit = PERIOD_UNITS[designator];
  if (!product || !periodUnit) throw new BillingError('product_unavailable');
  return { displayPrice: product.displayPrice, periodUnit, periodCount: Number(count) };
}

function throwBillingError(error: unknown): never {
  const failure = getStoreFailure(error);
  const isRefusal = failure === 'cancelled' || failure === 'already_owned';
  throw new BillingError(isRefusal ? 'store_refused' : failure);
}

export function createBilling(bridge: BillingBridge, productId: string): Billing {
  /** Acknowledges what is outstanding, since Play refunds an unacknowledged purchase in 3 days. */
  async function refreshPurchaseStates(): Promise<StorePurchase['state'][]> {
    const allPurchases = await bridge.listPurchases();
    const purchases = allPurchases.filter((purchase) => purchase.productIds.includes(productId));
    // A failed acknowledgement withholds nothing that was paid for. The next refresh retries it.
    await Promise.allSettled(
      purchases
        .filter((purchase) => purchase.state !== 'pending' && !purchase.isAcknowledged)
        .map((purchase) => bridge.acknowledgePurchase(purchase.token)),
    );
    return purchases.map((purchase) => purchase.state);
  }

  async function fetchEntitlement(): Promise<Entitlement> {
    return (await refreshPurchaseStates()).includes('purchased') ? 'premium' : 'free';
  }

  async function purchaseSubscription(): Promise<PurchaseOutcome> {
    try {
      const outcome = await bridge.startPurchase(productId);
      // The user has paid, so a failed refresh must not be reported as a failed purchase.
      await Promise.allSettled([refreshPurchaseStates()]);
      return outcome;
    } catch (error) {
      const failure = getStoreFailure(error);
      if (failure === 'cancelled') return 'cancelled';
      const ownedStates = failure === 'already_owned' ? await refreshPurchaseStates() : [];
      if (ownedStates.includes('purchased')) return 'purchased';
      if (ownedStates.includes('pending')) return 'pending';
      throw error;
    }
  }

  async function restorePurchases(): Promise<Entitlement> {
    await bridge.syncPurchases().catch((error: unknown) => {
      // Dismissing the App Store's sign-in sheet is no failure.
      if (getStoreFailure(error) !== 'cancelled') throw error;
    });
    return fetchEntitlement();
  }

  return {
    getOffer: () => bridge.getProduct(productId).then(parseOffer, throwBillingError),
    getEntitlement: () => fetchEntitlement().catch(throwBillingError),
    purchase: () => purchaseSubscription().catch(throwBillingError),
    restore: () => restorePurchases().catch(throwBillingError),
    openManagement: () => bridge.openManagement(productId).catch(throwBillingError),
    subscribeToTransactions(listener) {
      const subscription = bridge.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}
