import {
  describeBillingError,
  describeNothingToRestore,
  PURCHASE_PENDING_TEXT,
} from '@/lib/wording/subscription';
import { useTask } from '@/src/hooks/use-task';
import { useServices } from '@/src/store/services-context';

import { useSubscriptionStore } from './subscription-store';

interface BillingMessage {
  tone: 'information' | 'success' | 'caution' | 'error';
  text: string;
}

export interface BillingActions {
  isBusy: boolean;
  /** The last action's result message, or null. */
  message: BillingMessage | null;
  startPurchase: () => void;
  startRestore: () => void;
  openManagement: () => void;
}

/** Runs one request to the app store at a time. */
export function useBillingActions(): BillingActions {
  const { billing, appInfo } = useServices();
  const subscription = useSubscriptionStore((state) => state);
  const { state, runTask } = useTask<BillingMessage | void>();

  const restoreSubscription = async (): Promise<BillingMessage> =>
    (await subscription.restoreSubscription()) === 'premium'
      ? { tone: 'success', text: 'Your subscription was restored.' }
      : { tone: 'information', text: describeNothingToRestore(appInfo.platform) };

  const getMessage = (): BillingMessage | null => {
    if (state.status === 'failed') {
      return { tone: 'error', text: describeBillingError(state.error, appInfo.platform) };
    }
    if (subscription.isPurchasePending) return { tone: 'caution', text: PURCHASE_PENDING_TEXT };
    return state.status === 'succeeded' ? (state.result ?? null) : null;
  };
  return {
    isBusy: state.status === 'running',
    message: getMessage(),
    startPurchase: () => runTask(subscription.purchaseSubscription),
    startRestore: () => runTask(restoreSubscription),
    openManagement: () =>
      runTask(() => billing.openManagement().then(subscription.syncEntitlement)),
  };
}
