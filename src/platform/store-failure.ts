import type { BillingErrorCode } from '@/lib/model/billing';

export type StoreFailure = BillingErrorCode | 'cancelled' | 'already_owned';

const FAILURES_BY_NATIVE_CODE = new Map<unknown, StoreFailure>([
  ['STOREKIT_CANCELLED', 'cancelled'],
  ['STOREKIT_NETWORK', 'store_unreachable'],
  ['STOREKIT_PRODUCT_UNAVAILABLE', 'product_unavailable'],
  ['STOREKIT_REFUSED', 'store_refused'],
  ['PLAY_-1', 'store_unreachable'], // SERVICE_DISCONNECTED
  ['PLAY_1', 'cancelled'], // USER_CANCELED
  ['PLAY_2', 'store_unreachable'], // SERVICE_UNAVAILABLE
  ['PLAY_4', 'product_unavailable'], // ITEM_UNAVAILABLE
  ['PLAY_7', 'already_owned'], // ITEM_ALREADY_OWNED
  ['PLAY_12', 'store_unreachable'], // NETWORK_ERROR
]);

/** Classifies a rejection of the billing module. */
export function getStoreFailure(error: unknown): StoreFailure {
  const nativeCode = error instanceof Error && 'code' in error ? error.code : null;
  return FAILURES_BY_NATIVE_CODE.get(nativeCode) ?? 'store_refused';
}
