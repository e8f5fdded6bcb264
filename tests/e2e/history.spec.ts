import type { AppDriver } from '@/dev/browser/app-driver';

import { expect, test } from './support/fixtures';
import { createPastScan, listOfflineNames } from './support/history';
import { listSeriousViolations } from './support/layout-checks';

// A zone without clock changes, so that scans 24 hours apart fall on successive days.
test.use({ timezoneId: 'UTC' });

const SNAPSHOT_NAME = 'Before the move';
const [OFFLINE_NAME] = listOfflineNames('device_offline');

/** A snapshot of the healthy home two days ago, and a device that is offline today. */
function launchWithSnapshot(app: AppDriver) {
  const scans = [
    { ...createPastScan(2), snapshotName: SNAPSHOT_NAME },
    createPastScan(0, 'device_offline'),
  ];
  return app.launchApp({ history: { scans }, subscription: { entitlement: 'premium' } });
}

async function chooseSnapshotAction(app: AppDriver, action: string) {
  await app.getByTestId('snapshot-row').click();
  await app.pressButton(action);
}

test('a free user sees the paywall in place of History and Digest', async ({ app }) => {
  await app.launchAndScan();
  for (const screenName of [/^History/, /^Digest/]) {
    await app.pressButton(screenName);
    await expect(app.getButton('Subscribe')).toBeVisible();
    await expect(app.getButton(/^(Save snapshot|Earlier week)$/)).toHaveCount(0);
    await app.goBack();
  }
});

test('the preview starts with 90 days of scans', async ({ app }) => {
  await app.launchApp({ history: { dayCount: 90 }, subscription: { entitlement: 'premium' } });
  await app.pressButton(/^History/);
  await app.page.getByRole('radio', { name: '90 days' }).click();
  await expect(app.getText(/[78]\d of 90 days measured/)).toBeVisible();
});

test('a device has a trend of its own', async ({ app }) => {
  await launchWithSnapshot(app);
  await app.openDevice(OFFLINE_NAME!);
  // One drop costs 4.5 points, and one miss in two scans costs 20.
  await expect(app.getByTestId('device-trend')).toContainText(/Down 2[45] points/);
});

test.describe('History', () => {
  test.beforeEach(async ({ app }) => {
    await launchWithSnapshot(app);
    await app.pressButton(/^History/);
  });

  test('charts only the scanned days of each range', async ({ app }) => {
    for (const dayCount of [7, 30, 90]) {
      await app.page.getByRole('radio', { name: `${dayCount} days` }).click();
      await expect(app.getText(`2 of ${dayCount} days measured`)).toBeVisible();
      await expect(app.getByTestId('trend-chart').locator('circle')).toHaveCount(2);
    }
    expect(await listSeriousViolations(app.page)).toEqual([]);
  });

  test('reads a touched gap as "Not measured"', async ({ app }) => {
    await app.getByTestId('trend-chart').click();
    await expect(app.getByTestId('trend-readout')).toContainText('Not measured');
  });

  test('keeps a saved snapshot through a relaunch', async ({ app }) => {
    await app.pressButton('Save snapshot');
    await app.getField('Name').fill('居間のルーター');
    await app.pressButton('Save');
    await expect(app.getByTestId('snapshot-row')).toHaveCount(2);
    await app.page.reload();
    await app.pressButton(/^History/);
    await expect(app.getByTestId('snapshot-row')).toContainText(['居間のルーター', SNAPSHOT_NAME]);
  });

  test('refuses a blank snapshot name', async ({ app }) => {
    await app.pressButton('Save snapshot');
    await app.getField('Name').fill('  ');
    await expect(app.page.getByRole('alert')).toHaveText(/Give the snapshot a name/);
    await expect(app.getButton('Save')).toBeDisabled();
  });

  test('keeps the typed name when the disk is full', async ({ app }) => {
    await app.setControls('home', { diskFull: true });
    await app.pressButton('Save snapshot');
    await app.getField('Name').fill('Second');
    await app.pressButton('Save');
    await expect(app.page.getByRole('alert')).toContainText('storage is full');

    await app.setControls('home', { diskFull: false });
    await app.pressButton('Save');
    await expect(app.getByTestId('snapshot-row')).toContainText(['Second', SNAPSHOT_NAME]);
  });

  test('renames a snapshot', async ({ app }) => {
    await chooseSnapshotAction(app, 'Rename');
    await app.getField('Name').fill('Winter');
    await app.pressButton('Save');
    await expect(app.getByTestId('snapshot-row')).toContainText('Winter');
  });

  test('deletes a snapshot after asking', async ({ app }) => {
    await chooseSnapshotAction(app, 'Delete');
    await app.pressButton('Delete snapshot');
    await expect(app.getText('Save the latest scan before')).toBeVisible();
    await expect(app.getByTestId('snapshot-row')).toHaveCount(0);
  });

  test('opens a snapshot with only its own changes', async ({ app }) => {
    await chooseSnapshotAction(app, 'Open');
    await expect(app.getText(`Snapshot, read-only: ${SNAPSHOT_NAME}`)).toBeVisible();
    await expect(app.getByTestId('what-changed')).toContainText('This scan recorded no changes');
  });

  test('closes an open snapshot when the reminder is tapped', async ({ app }) => {
    await chooseSnapshotAction(app, 'Open');
    await app.openDevice(OFFLINE_NAME!);
    await app.setControls('subscription', { hasUndeliveredTap: true });
    await expect(app.getText('This week so far')).toBeVisible();
    await app.goBack();
    await expect(app.getButton('Scan')).toBeVisible();
  });

  test('compares a snapshot with now', async ({ app }) => {
    await chooseSnapshotAction(app, 'Compare with now');
    await expect(app.getText(`${OFFLINE_NAME} went offline`)).toBeVisible();
    await expect(app.getByTestId('grade-comparison')).toContainText('Devices offline0 → 1');
    expect(await listSeriousViolations(app.page)).toEqual([]);
  });

  test('leaves snapshots read-only beside the paywall after a lapse', async ({ app }) => {
    await app.setControls('subscription', { entitlement: 'free' });
    await expect(app.getButton('Subscribe')).toBeVisible();
    await app.getByTestId('snapshot-row').click();

    await expect(app.getButton('Export')).toBeVisible();
    await expect(app.getButton(/^(Save snapshot|Rename|Delete)$/)).toHaveCount(0);
    await app.pressButton('Open');
    await expect(app.getText(`Snapshot, read-only: ${SNAPSHOT_NAME}`)).toBeVisible();
  });
});
