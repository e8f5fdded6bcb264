import { beforeEach, describe, expect, it, vi } from 'vitest';

import { BillingError } from '@/lib/model/billing';
import { createBilling } from '@/src/platform/billing';

const PURCHASE = {
  productIds: ['premium'],
  token: 'token-1',
  state: 'purchased',
  isAcknowledged: false,
};

const createNativeError = (code) => Object.assign(new Error('Native call failed'), { code });

let bridge;
let billing;

beforeEach(() => {
  bridge = {
    getProduct: vi.fn().mockResolvedValue(null),
    listPurchases: vi.fn().mockResolvedValue([PURCHASE]),
    startPurchase: vi.fn().mockResolvedValue('purchased'),
    acknowledgePurchase: vi.fn().mockResolvedValue(),
    syncPurchases: vi.fn().mockResolvedValue(),
  };
  billing = createBilling(bridge, 'premium');
});

describe('getOffer', () => {
  it.each([
    ['P7D', 'day', 7],
    ['P1W', 'week', 1],
    ['P3M', 'month', 3],
    ['P1Y', 'year', 1],
  ])('parses the period %s', async (period, periodUnit, periodCount) => {
    bridge.getProduct.mockResolvedValue({ displayPrice: '2,99 €', period });
    expect(await billing.getOffer()).toEqual({ displayPrice: '2,99 €', periodUnit, periodCount });
  });

  it('rejects when the store does not offer the product', async () => {
    await expect(billing.getOffer()).rejects.toEqual(new BillingError('product_unavailable'));
  });
});

describe('getEntitlement', () => {
  it.each([
    [{}, 'premium'],
    [{ state: 'pending' }, 'free'],
    [{ state: 'inactive' }, 'free'],
    [{ productIds: ['other'] }, 'free'],
  ])('maps a purchase with %o to %s', async (overrides, expectedEntitlement) => {
    bridge.listPurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);
    expect(await billing.getEntitlement()).toBe(expectedEntitlement);
  });

  it('acknowledges only settled purchases that are still unacknowledged', async () => {
    bridge.listPurchases.mockResolvedValue([
      PURCHASE,
      { ...PURCHASE, token: 'pending', state: 'pending' },
      { ...PURCHASE, token: 'acknowledged', isAcknowledged: true },
      { ...PURCHASE, token: 'expired', state: 'inactive' },
    ]);
    await billing.getEntitlement();
    expect(bridge.acknowledgePurchase.mock.calls).toEqual([['token-1'], ['expired']]);
  });

  it('grants premium when the acknowledgement fails', async () => {
    bridge.acknowledgePurchase.mockRejectedValue(createNativeError('PLAY_12'));
    expect(await billing.getEntitlement()).toBe('premium');
  });

  it.each([
    ['PLAY_-1', 'store_unreachable'],
    ['STOREKIT_NETWORK', 'store_unreachable'],
    ['PLAY_3', 'store_refused'],
    [undefined, 'store_refused'],
  ])('rejects native code %s as %s', async (nativeCode, expectedCode) => {
    bridge.listPurchases.mockRejectedValue(createNativeError(nativeCode));
    await expect(billing.getEntitlement()).rejects.toEqual(new BillingError(expectedCode));
  });
});

describe('purchase', () => {
  it('acknowledges the new purchase', async () => {
    await billing.purchase();
    expect(bridge.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('succeeds when the store becomes unreachable after payment', async () => {
    bridge.listPurchases.mockRejectedValue(createNativeError('PLAY_2'));
    expect(await billing.purchase()).toBe('purchased');
  });

  it.each(['PLAY_1', 'STOREKIT_CANCELLED'])('resolves %s as cancelled', async (nativeCode) => {
    bridge.startPurchase.mockRejectedValue(createNativeError(nativeCode));
    expect(await billing.purchase()).toBe('cancelled');
  });

  it.each(['purchased', 'pending'])('resolves an already owned product as %s', async (state) => {
    bridge.startPurchase.mockRejectedValue(createNativeError('PLAY_7'));
    bridge.listPurchases.mockResolvedValue([{ ...PURCHASE, state }]);
    expect(await billing.purchase()).toBe(state);
  });

  it('rejects when the store refuses', async () => {
    bridge.startPurchase.mockRejectedValue(createNativeError('STOREKIT_REFUSED'));
    await expect(billing.purchase()).rejects.toEqual(new BillingError('store_refused'));
  });
});

describe('restore', () => {
  it('gives the current entitlement when the sign-in sheet is dismissed', async () => {
    bridge.syncPurchases.mockRejectedValue(createNativeError('STOREKIT_CANCELLED'));
    expect(await billing.restore()).toBe('premium');
  });

  it('rejects when the store is unreachable', async () => {
    bridge.syncPurchases.mockRejectedValue(createNativeError('STOREKIT_NETWORK'));
    await expect(billing.restore()).rejects.toEqual(new BillingError('store_unreachable'));
  });
});
