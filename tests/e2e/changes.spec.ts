import { expect, test } from './support/fixtures';
import { createPastScan, listOfflineNames } from './support/history';
import { listSeriousViolations } from './support/layout-checks';

const [OLD_DEVICE_NAME] = listOfflineNames('device_offline');
const OLD_CHANGE_TEXT = `${OLD_DEVICE_NAME} went offline`;

/** One device went offline 10 days ago, and a router with its children today. */
function createHistory() {
  return {
    scans: [
      createPastScan(11),
      createPastScan(10, 'device_offline'),
      createPastScan(0, 'device_offline', 'router_down'),
    ],
  };
}

test('acceptance 8: a free user’s feed hides a change 10 days old, with an upgrade prompt', async ({
  app,
}) => {
  await app.launchApp({ history: createHistory() });
  await app.pressButton('See all changes');

  await expect(app.getButton(/^Upgrade to see older changes/)).toBeVisible();
  await expect(app.page.getByText(OLD_CHANGE_TEXT)).toHaveCount(0);
});

test('acceptance 8: subscribing from the prompt reveals the hidden change', async ({ app }) => {
  await app.launchApp({ history: createHistory() });
  await app.pressButton('See all changes');
  await app.pressButton(/^Upgrade to see older changes/);
  await app.pressButton('Subscribe');
  await app.pressButton('Continue');

  await expect(app.getText(OLD_CHANGE_TEXT)).toBeVisible();
  await expect(app.getButton(/^Upgrade/)).toHaveCount(0);
});

test('a lapse hides older changes again', async ({ app }) => {
  await app.launchApp({ history: createHistory(), subscription: { entitlement: 'premium' } });
  await expect(app.getText(OLD_CHANGE_TEXT)).toBeVisible();
  await app.setControls('subscription', { entitlement: 'free' });

  await expect(app.getButton(/^Upgrade to see older changes/)).toBeVisible();
  await expect(app.getText(OLD_CHANGE_TEXT)).toHaveCount(0);
});

test('a first scan gives an empty feed with no upgrade prompt', async ({ app }) => {
  await app.launchAndScan();
  await expect(app.getByTestId('what-changed')).toContainText('No device has joined');
  await expect(app.getButton(/^Upgrade/)).toHaveCount(0);
});

test('an outage is one entry, which opens to all of its devices', async ({ app }) => {
  await app.launchApp({ history: { scans: [createPastScan(0)] } });
  await app.rescanHome();
  await app.pressButton('See all changes');
  await expect(app.page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(app.getByTestId('feed-entry')).toHaveCount(1);
  expect(await listSeriousViolations(app.page)).toEqual([]);

  await app.getByTestId('feed-entry').click();
  for (const name of listOfflineNames('router_down')) {
    await expect(app.page.getByRole('dialog')).toContainText(`${name} went offline`);
  }
});
