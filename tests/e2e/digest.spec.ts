import type { AppDriver } from '@/dev/browser/app-driver';
import type { PastScan } from '@/dev/history/past-scans';
import type { FaultKind } from '@/dev/simulator/faults';
import type { Reminder } from '@/lib/model/services';

import { expect, test } from './support/fixtures';
import { listOfflineNames } from './support/history';
import { listSeriousViolations } from './support/layout-checks';

test.use({ timezoneId: 'Europe/Berlin' });

/** Clocks go forward on the Sunday after it. */
const MONDAY = Date.parse('2027-03-22T00:05+01:00');
const [FLAPPING_NAME] = listOfflineNames('device_offline');
const [RECOVERED_NAME] = listOfflineNames('router_down');

function createMarchScan(day: number, ...faults: FaultKind[]): PastScan {
  return { at: Date.parse(`2027-03-${day}T22:00+01:00`), faults };
}

/** A baseline in the week before, then three scans last week. */
const SCANS = [
  createMarchScan(14, 'router_down'),
  createMarchScan(16, 'device_offline'),
  createMarchScan(18),
  createMarchScan(21, 'device_offline', 'split_network'),
];

function launchOnMonday(app: AppDriver, subscription = {}) {
  return app.launchApp({
    home: { clockOffsetMs: MONDAY - Date.now() },
    history: { scans: SCANS },
    subscription: { entitlement: 'premium', ...subscription },
  });
}

async function openDigestOnMonday(app: AppDriver, subscription = {}) {
  await launchOnMonday(app, subscription);
  await app.pressButton(/^Digest/);
}

async function listReminderTimes({ page }: AppDriver) {
  const reminders: Reminder[] = await page.evaluate(
    () => JSON.parse(localStorage['hopsight-controls:subscription']).state.scheduledReminders,
  );
  return reminders.map(({ at }) => new Date(at).toISOString());
}

test('acceptance 11: Monday’s digest of 3 scans has worse, flapping and improved, and shares as text', async ({
  app,
}) => {
  const expectedTexts = {
    worse: 'The mesh grade fell from A to D',
    flapping: `${FLAPPING_NAME} dropped twice`,
    improved: `${RECOVERED_NAME} is back online`,
  };
  await openDigestOnMonday(app);
  const sharedText = (await app.captureShare('Share as text')).bytes.toString();

  expect(sharedText).toMatch(/^Hopsight digest, 15 Mar – 21 Mar 2027\n\n.*over 3 scans/);
  for (const [section, text] of Object.entries(expectedTexts)) {
    await expect(app.getByTestId(`digest-${section}`)).toContainText(text);
    expect(sharedText).toContain(text);
  }
  expect(await listSeriousViolations(app.page)).toEqual([]);
});

test('an archived week with one scan reads "Not enough scans"', async ({ app }) => {
  await openDigestOnMonday(app);
  await app.pressButton(/Show all weeks$/);
  await app.pressButton(/^8 Mar – 14 Mar 2027/);

  await expect(app.page.getByRole('heading', { name: 'Not enough scans' })).toBeVisible();
  await expect(app.getText('2 weeks ago')).toBeVisible();
  await expect(app.getButton('Share as text')).toHaveCount(0);
});

test('a muted device leaves the digest', async ({ app }) => {
  await openDigestOnMonday(app);
  await app.pressButton(`${FLAPPING_NAME} dropped twice`);
  await app.getSwitch('Mute').click();
  await app.goBack();

  await expect(app.getText('No device kept dropping.')).toBeVisible();
  await expect(app.getText(FLAPPING_NAME!)).toHaveCount(0);
});

test.describe('the Sunday reminder', () => {
  test('is scheduled for 18:00 summer time', async ({ app }) => {
    await openDigestOnMonday(app);
    await app.getSwitch('Sunday reminder').click();
    await expect
      .poll(async () => (await listReminderTimes(app))[0])
      .toBe('2027-03-28T16:00:00.000Z');
  });

  test('stops on a lapse', async ({ app }) => {
    await openDigestOnMonday(app);
    await app.getSwitch('Sunday reminder').click();
    await expect.poll(() => listReminderTimes(app)).not.toEqual([]);
    await app.setControls('subscription', { entitlement: 'free' });
    await expect.poll(() => listReminderTimes(app)).toEqual([]);
  });

  test('stays off when permission is refused', async ({ app }) => {
    await openDigestOnMonday(app, { notificationPermission: false });
    await app.getSwitch('Sunday reminder').click();
    await expect(app.getText('Notifications are turned off')).toBeVisible();
    await expect(app.getSwitch('Sunday reminder')).not.toBeChecked();
  });

  test('launches the app into this week so far', async ({ app }) => {
    await launchOnMonday(app);
    await app.page.addInitScript(() => {
      const state = { entitlement: 'premium', hasUndeliveredTap: true };
      localStorage['hopsight-controls:subscription'] = JSON.stringify({ state, version: 0 });
    });
    await app.page.reload();
    await expect(app.getText('This week so far')).toBeVisible();
  });

  test('turns an open digest to this week so far', async ({ app }) => {
    await openDigestOnMonday(app);
    await app.pressButton('Earlier week');
    await app.setControls('subscription', { hasUndeliveredTap: true });
    await expect(app.getText('This week so far')).toBeVisible();
  });
});
