import { HOUR_MS } from '@/lib/model/time';

import { expect, test } from './support/fixtures';
import { createPastScan, returnToForeground } from './support/history';

test('a launch scans when the last scan is a day old', async ({ app }) => {
  await app.launchApp({ history: { scans: [createPastScan(1)] } });
  await expect(app.getText('Scanned just now')).toBeVisible();
  await expect(app.getByTestId('what-changed')).toContainText('went offline');
});

test('a return to the foreground scans after 6 hours', async ({ app }) => {
  await app.launchApp({ history: { scans: [createPastScan(0)] } });
  await app.setControls('home', { clockOffsetMs: 7 * HOUR_MS });
  await returnToForeground(app.page);
  await expect(app.getByTestId('what-changed')).toContainText('went offline');
});

test('the switch in Settings turns the scan off', async ({ app }) => {
  await app.launchApp({ history: { scans: [createPastScan(0)] } });
  await app.openTab('Settings');
  await app.getSwitch('Scan on opening').click();
  await app.openTab('Home');
  await app.setControls('home', { clockOffsetMs: 7 * HOUR_MS });
  await app.page.reload();
  await expect(app.getByTestId('what-changed')).toContainText('No device has joined');
  await app.waitForHome();
  await expect(app.getText('Scanned 7 hours ago')).toBeVisible();
});

test('away from home, the scan asks nothing and saves nothing', async ({ app }) => {
  await app.launchApp({ history: { scans: [createPastScan(1)] }, home: { atHome: false } });
  await expect(app.getText('The last attempt saved nothing')).toBeVisible();
  await expect(app.getText('Scanned 1 day ago')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});
