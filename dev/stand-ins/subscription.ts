import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type PurchaseOutcome,
} from '@/lib/model/billing';
import type { Reminder, Reminders, Services } from '@/lib/model/services';
import type { Entitlement } from '@/lib/model/settings';

import { createControlStore } from '../controls/create-control-store';

interface SubscriptionControls {
  /** What the store has on record. A change is announced as a transaction. */
  entitlement: Entitlement;
  storeStatus: 'available' | BillingErrorCode;
  purchaseOutcome: PurchaseOutcome;
  /** A subscription bought on another phone, which only Restore finds. */
  hasRestorablePurchase: boolean;
  notificationPermission: boolean;
  scheduledReminders: readonly Reminder[];
  /** Setting it taps a reminder. Set before launch, it is the tap that launched the app. */
  hasUndeliveredTap: boolean;
}

export const subscriptionControls = createControlStore<SubscriptionControls>('subscription', {
  entitlement: 'free',
  storeStatus: 'available',
  purchaseOutcome: 'purchased',
  hasRestorablePurchase: false,
  notificationPermission: true,
  scheduledReminders: [],
  hasUndeliveredTap: false,
});

function requestStore<Result>(
  createResponse: (controls: SubscriptionControls) => Result,
): Promise<Result> {
  const controls = subscriptionControls.getState();
  return controls.storeStatus === 'available'
    ? Promise.resolve(createResponse(controls))
    : Promise.reject(new BillingError(controls.storeStatus));
}

const billing: Billing = {
  getOffer: () =>
    requestStore(() => ({ displayPrice: '$2.99', periodUnit: 'month', periodCount: 1 })),
  getEntitlement: () => requestStore(({ entitlement }) => entitlement),
  purchase: () =>
    requestStore(({ purchaseOutcome }) => {
      if (purchaseOutcome === 'purchased')
        subscriptionControls.setState({ entitlement: 'premium' });
      return purchaseOutcome;
    }),
  restore: () =>
    requestStore(({ hasRestorablePurchase }) => {
      if (hasRestorablePurchase) subscriptionControls.setState({ entitlement: 'premium' });
      return subscriptionControls.getState().entitlement;
    }),
  openManagement: () => requestStore(() => alert('A phone opens the store’s subscriptions here.')),
  subscribeToTransactions: (listener) =>
    subscriptionControls.subscribe((controls, previous) => {
      if (controls.entitlement !== previous.entitlement) listener();
    }),
};

const reminders: Reminders = {
  requestPermission: () => Promise.resolve(subscriptionControls.getState().notificationPermission),
  replaceSchedule: (scheduledReminders) =>
    Promise.resolve(subscriptionControls.setState({ scheduledReminders })),
  subscribeToOpen: (listener) => {
    const deliverTap = (): void => {
      if (!subscriptionControls.getState().hasUndeliveredTap) return;
      subscriptionControls.setState({ hasUndeliveredTap: false });
      listener();
    };
    deliverTap();
    return subscriptionControls.subscribe(deliverTap);
  },
};

export function createSubscriptionStandIns(): Pick<Services, 'billing' | 'reminders'> {
  return { billing, reminders };
}
