import { BillingError, type SubscriptionOffer } from '@/lib/model/billing';
import type { AppInfo } from '@/lib/model/services';

import { describeError } from './errors';
import { capitalizeFirst, formatCount } from './format';

type Platform = AppInfo['platform'];

export const STORE_NAMES: Record<Platform, string> = {
  ios: 'the App Store',
  android: 'Google Play',
};

export const LOCAL_HISTORY_TEXT =
  'History lives on this phone only. Hopsight keeps no copy elsewhere, so deleting the app deletes it.';

export const PURCHASE_PENDING_TEXT =
  'Your purchase is waiting for approval or payment. Premium starts by itself once it goes through.';

/** "per month", "every 3 months". */
export function describeBillingPeriod({ periodCount, periodUnit }: SubscriptionOffer): string {
  return periodCount === 1 ? `per ${periodUnit}` : `every ${formatCount(periodCount, periodUnit)}`;
}

export function describeRenewalTerms(offer: SubscriptionOffer, platform: Platform): string {
  const deadline = platform === 'ios' ? 'at least 24 hours before' : 'before';
  return `Renews automatically at ${offer.displayPrice} ${describeBillingPeriod(offer)}, charged by ${STORE_NAMES[platform]}, unless you cancel there ${deadline} the period ends.`;
}

export function describeNothingToRestore(platform: Platform): string {
  return `${capitalizeFirst(STORE_NAMES[platform])} has no active subscription for the account on this phone.`;
}

export function describeBillingError(error: unknown, platform: Platform): string {
  if (!(error instanceof BillingError)) return describeError(error);
  const store = capitalizeFirst(STORE_NAMES[platform]);
  switch (error.code) {
    case 'store_unreachable':
      return `${store} could not be reached. Check your connection and try again.`;
    case 'store_refused':
      return `${store} refused the request. Check your account and payment method there, then try again.`;
    case 'product_unavailable':
      return `${store} is not offering Premium on this phone right now. Try again later.`;
  }
}
