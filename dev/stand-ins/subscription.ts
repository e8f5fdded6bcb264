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
  /** Raising it taps a reminder. */
  reminderTapCount: number;
}

export const subscriptionControls = createControlStore<SubscriptionControls>('subscription', {
  entitlement: 'free',
  storeStatus: 'available',
  purchaseOutcome: 'purchased',
  hasRestorablePurchase: false,
  notificationPermission: true,
  scheduledReminders: [],
  reminderTapCount: 0,
});

function requestStore<Result>(
  createResponse: (controls: SubscriptionControls) => Result,
): Promise<Result> {
  const controls = subscriptionControls.getState();
  return controls.storeStatus === 'available'
    ? Promise.resolve(createResponse(controls))
    : Promise.reject(new BillingError(controls.storeStatus));
}

function subscribeToControl(key: keyof SubscriptionControls, listener: () => void): () => void {
  return subscriptionControls.subscribe((controls, previous) => {
    if (controls[key] !== previous[key]) listener();
  });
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
  subscribeToTransactions: (listener) => subscribeToControl('entitlement', listener),
};

const reminders: Reminders = {
  requestPermission: () => Promise.resolve(subscriptionControls.getState().notificationPermission),
  replaceSchedule: (scheduledReminders) =>
    Promise.resolve(subscriptionControls.setState({ scheduledReminders })),
  subscribeToOpen: (listener) => subscribeToControl('reminderTapCount', listener),
};

export function createSubscriptionStandIns(): Pick<Services, 'billing' | 'reminders'> {
  return { billing, reminders };
}
