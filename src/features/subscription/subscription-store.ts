import type { Entitlement } from '@/lib/model/settings';
import { defineStore } from '@/src/store/define-store';
import { getHomeStore } from '@/src/store/home-store';
import { getSettingsStore } from '@/src/store/settings-store';

/** When the app store fails, every action leaves the entitlement as last known. */
interface SubscriptionState {
  /** A purchase awaits approval or payment. */
  isPurchasePending: boolean;
  /** Never rejects, since the user did not ask for it. */
  syncEntitlement: () => Promise<void>;
  purchaseSubscription: () => Promise<void>;
  restoreSubscription: () => Promise<Entitlement>;
}

export const [getSubscriptionStore, useSubscriptionStore] = defineStore<SubscriptionState>(
  (services) => (set) => {
    // Lets a slow reply be dropped once a later query, purchase or restore has been applied.
    let lastRequestId = 0;
    let appliedRequestId = 0;

    const applyEntitlement = async (entitlement: Entitlement, requestId: number): Promise<void> => {
      // Without a runner, all data is being deleted, and a write would bring the settings back.
      if (requestId < appliedRequestId || !getHomeStore(services).getState().runner) return;
      appliedRequestId = requestId;
      const { settings, updateSettings } = getSettingsStore(services).getState();
      if (entitlement === settings.entitlement) return;
      set({ isPurchasePending: false });
      // Either the old or the new entitlement is premium.
      await updateSettings({ entitlement, hasEverSubscribed: true });
    };

    return {
      isPurchasePending: false,
      syncEntitlement: async () => {
        const requestId = ++lastRequestId;
        await services.billing
          .getEntitlement()
          .then((entitlement) => applyEntitlement(entitlement, requestId))
          .catch(() => undefined);
      },
      purchaseSubscription: async () => {
        const outcome = await services.billing.purchase();
        if (outcome === 'pending') set({ isPurchasePending: true });
        if (outcome === 'purchased') await applyEntitlement('premium', ++lastRequestId);
      },
      restoreSubscription: async () => {
        const entitlement = await services.billing.restore();
        await applyEntitlement(entitlement, ++lastRequestId);
        return entitlement;
      },
    };
  },
);
