import { describe, expect, it, vi } from 'vitest';

import { type Billing, BillingError } from '@/lib/model/billing';
import type { Services } from '@/lib/model/services';
import { DEFAULT_SETTINGS, ENTITLEMENTS, type Entitlement } from '@/lib/model/settings';
import { loadSettings, saveSettings } from '@/lib/storage/settings-repository';
import { createMemoryStore } from '@/scripts/node-services/memory-store';
import { getSubscriptionStore } from '@/src/features/subscription/subscription-store';
import { getHomeStore } from '@/src/store/home-store';

async function launchWithEntitlement(entitlement: Entitlement) {
  const keyValueStore = createMemoryStore();
  const billing = {
    getEntitlement: vi.fn<Billing['getEntitlement']>(),
    purchase: vi.fn<Billing['purchase']>(),
    restore: vi.fn<Billing['restore']>(),
  };
  const services = { keyValueStore, billing } as unknown as Services;
  await saveSettings(keyValueStore, {
    ...DEFAULT_SETTINGS,
    entitlement,
    hasEverSubscribed: entitlement === 'premium',
  });
  await getHomeStore(services).getState().openHome();
  return {
    services,
    billing,
    getState: getSubscriptionStore(services).getState,
    readSettings: () => loadSettings(keyValueStore),
  };
}

it.each([
  ['purchased', { entitlement: 'premium', hasEverSubscribed: true }],
  ['pending', { entitlement: 'free', hasEverSubscribed: false }],
  ['cancelled', { entitlement: 'free', hasEverSubscribed: false }],
] as const)('stores the outcome %s as %j', async (outcome, expectedSettings) => {
  const { billing, getState, readSettings } = await launchWithEntitlement('free');
  billing.purchase.mockResolvedValue(outcome);
  await getState().purchaseSubscription();
  expect(await readSettings()).toMatchObject(expectedSettings);
});

it('keeps a purchase pending until the store confirms it', async () => {
  const { billing, getState } = await launchWithEntitlement('free');
  billing.purchase.mockResolvedValue('pending');
  billing.getEntitlement.mockResolvedValueOnce('free').mockResolvedValueOnce('premium');
  await getState().purchaseSubscription();

  await getState().syncEntitlement();
  expect(getState().isPurchasePending).toBe(true);
  await getState().syncEntitlement();
  expect(getState().isPurchasePending).toBe(false);
});

it('remembers after a lapse that the user once subscribed', async () => {
  const { billing, getState, readSettings } = await launchWithEntitlement('premium');
  billing.getEntitlement.mockResolvedValue('free');
  await getState().syncEntitlement();
  expect(await readSettings()).toMatchObject({ entitlement: 'free', hasEverSubscribed: true });
});

describe.each(ENTITLEMENTS)('the last known entitlement %s', (entitlement) => {
  const error = new BillingError('store_unreachable');

  it('survives a failed check', async () => {
    const { billing, getState, readSettings } = await launchWithEntitlement(entitlement);
    billing.getEntitlement.mockRejectedValue(error);
    await getState().syncEntitlement();
    expect(await readSettings()).toMatchObject({ entitlement });
  });

  it('survives a failed restore, which rejects', async () => {
    const { billing, getState, readSettings } = await launchWithEntitlement(entitlement);
    billing.restore.mockRejectedValue(error);
    await expect(getState().restoreSubscription()).rejects.toBe(error);
    expect(await readSettings()).toMatchObject({ entitlement });
  });
});

it('ignores a slow check that began before a purchase', async () => {
  const { billing, getState, readSettings } = await launchWithEntitlement('free');
  let resolveCheck!: (entitlement: Entitlement) => void;
  billing.getEntitlement.mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
  billing.purchase.mockResolvedValue('purchased');

  const pendingSync = getState().syncEntitlement();
  await getState().purchaseSubscription();
  resolveCheck('free');
  await pendingSync;

  expect(await readSettings()).toMatchObject({ entitlement: 'premium' });
});

it('writes nothing while all data is being deleted', async () => {
  const { services, billing, getState, readSettings } = await launchWithEntitlement('free');
  billing.getEntitlement.mockResolvedValue('premium');
  getHomeStore(services).setState({ runner: null });
  await getState().syncEntitlement();
  expect(await readSettings()).toMatchObject({ entitlement: 'free' });
});
