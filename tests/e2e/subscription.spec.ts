import type { AppDriver } from '@/dev/browser/app-driver';

import { expect, test } from './support/fixtures';
import { createPastScan, returnToForeground } from './support/history';
import { listSeriousViolations } from './support/layout-checks';

async function openSettings(app: AppDriver, subscription = {}) {
  await app.launchApp({ history: { scans: [createPastScan(0)] }, subscription });
  await app.openTab('Settings');
}

async function openPaywall(app: AppDriver, subscription = {}) {
  await openSettings(app, subscription);
  await app.pressButton(/^Upgrade to Premium/);
}

function getTierLabel(app: AppDriver) {
  return app.getByTestId('subscription').getByText(/^(Free|Premium)$/);
}

test('the paywall shows the store’s price, the renewal terms and where history lives', async ({
  app,
}) => {
  await openPaywall(app);
  await expect(app.getText('Renews automatically at $2.99 per month')).toBeVisible();
  await expect(app.getText('History lives on this phone only')).toBeVisible();
  expect(await listSeriousViolations(app.page)).toEqual([]);
});

test('the paywall opens the terms and the privacy policy', async ({ app }) => {
  await openPaywall(app);
  await app.pressButton('Terms of use');
  await expect(app.getButton('Apple’s standard licence agreement')).toBeVisible();
  await app.pressButton('Close');
  await app.pressButton('Privacy policy');
  await expect(app.getText('collects nothing about you or your home')).toBeVisible();
});

test('a purchase lasts through a relaunch with the store unreachable', async ({ app }) => {
  await openPaywall(app);
  await app.pressButton('Subscribe');
  await app.pressButton('Continue');
  await app.setControls('subscription', { storeStatus: 'store_unreachable' });
  await app.page.reload();
  await app.openTab('Settings');
  await expect(getTierLabel(app)).toHaveText('Premium');
});

test('a cancelled purchase shows no error and grants nothing', async ({ app }) => {
  await openPaywall(app, { purchaseOutcome: 'cancelled' });
  await app.pressButton('Subscribe');
  await expect(app.getButton('Subscribe')).toBeEnabled();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await app.goBack();
  await expect(getTierLabel(app)).toHaveText('Free');
});

test('a pending purchase grants Premium once it settles', async ({ app }) => {
  await openPaywall(app, { purchaseOutcome: 'pending' });
  await app.pressButton('Subscribe');
  await expect(app.getText('waiting for approval or payment')).toBeVisible();
  await app.setControls('subscription', { entitlement: 'premium' });
  await expect(app.getText('You have Premium')).toBeVisible();
});

test('the paywall shows a refused purchase', async ({ app }) => {
  await openPaywall(app);
  await expect(app.getButton('Subscribe')).toBeVisible();
  await app.setControls('subscription', { storeStatus: 'store_refused' });
  await app.pressButton('Subscribe');
  await expect(app.page.getByRole('alert')).toContainText('The App Store refused the request');
});

test('the paywall sells nothing until an unreachable store answers', async ({ app }) => {
  await openPaywall(app, { storeStatus: 'store_unreachable' });
  await expect(app.page.getByRole('alert')).toContainText('could not be reached');
  await expect(app.getButton('Subscribe')).toHaveCount(0);
  await app.setControls('subscription', { storeStatus: 'available' });
  await app.pressButton('Try again');
  await expect(app.getButton('Subscribe')).toBeVisible();
});

test('Restore finds a subscription bought on another phone', async ({ app }) => {
  await openPaywall(app, { hasRestorablePurchase: true });
  await app.pressButton('Restore purchases');
  await expect(app.getText('You have Premium')).toBeVisible();
});

test('Restore in Settings says when there is nothing to restore', async ({ app }) => {
  await openSettings(app);
  await app.pressButton(/^Restore purchases/);
  await expect(app.getText('has no active subscription')).toBeVisible();
});

test('Manage opens the store', async ({ app }) => {
  await openSettings(app, { entitlement: 'premium' });
  const pendingMessage = app.page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await app.pressButton(/^Manage subscription/);
  expect(await pendingMessage).toContain('subscriptions');
});

test('a return to the foreground finds a lapse that was missed', async ({ app }) => {
  await openSettings(app, { entitlement: 'premium' });
  await app.setControls('subscription', { entitlement: 'free', storeStatus: 'store_unreachable' });
  await app.setControls('subscription', { storeStatus: 'available' });
  await expect(getTierLabel(app)).toHaveText('Premium');
  await returnToForeground(app.page);
  await expect(getTierLabel(app)).toHaveText('Free');
});

test('Premium returns after Delete all data', async ({ app }) => {
  await openSettings(app, { entitlement: 'premium' });
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.pressButton('Start first scan');
  await app.openTab('Settings');
  await expect(getTierLabel(app)).toHaveText('Premium');
});
