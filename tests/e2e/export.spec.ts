import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

import { findLeaks, listPrivateValues } from '../export/private-values';
import { chooseOption, openExport, shareExport } from './support/export-screen';
import { expect, test } from './support/fixtures';
import { listSeriousViolations } from './support/layout-checks';

const home = buildScenarioHome(DEFAULT_SCENARIO);
const router = home.devices.find(
  (device) => device.role === 'router' && device.product && device.online,
);

test('acceptance 9: an anonymized CSV export holds no original name or hardware key', async ({
  app,
}) => {
  await app.launchAndScan();
  await openExport(app);
  await chooseOption(app, 'CSV');
  await expect(app.getSwitch('Anonymize')).toBeChecked();

  for (const table of ['Devices table', 'Links table']) {
    await chooseOption(app, table);
    const { name, text } = await shareExport(app);
    expect(name).toMatch(/^hopsight-(devices|links)-[\d-]+-anonymized\.csv$/);
    expect(text.match(/Device-\d{3}/g).length).toBeGreaterThanOrEqual(DEFAULT_SCENARIO.deviceCount);
    expect(findLeaks(text, listPrivateValues(home))).toEqual([]);
  }
});

test('exports names and keys with Anonymize off', async ({ app }) => {
  await app.launchAndScan();
  await openExport(app);
  await chooseOption(app, 'CSV');
  await app.getSwitch('Anonymize').click();
  await expect(app.getText(/Send it only to someone you trust/)).toBeVisible();

  expect(findLeaks((await shareExport(app)).text, listPrivateValues(home))).toEqual(
    expect.arrayContaining([router.name, router.extAddress]),
  );
});

test('remembers Anonymize after a restart', async ({ app, page }) => {
  await app.launchAndScan();
  await openExport(app);
  await app.getSwitch('Anonymize').click();
  await shareExport(app);

  await page.goto('/');
  await openExport(app);
  await expect(app.getSwitch('Anonymize')).not.toBeChecked();
});

test('previews exactly the file that is shared, hashes included', async ({ app }) => {
  await app.launchAndScan({ home: { scenario: { seed: 1, deviceCount: 8, faults: [] } } });
  await openExport(app);
  await chooseOption(app, 'CSV');
  await expect(app.getByTestId('preview-line').first()).toHaveText(/^id,displayName/);
  const previewLines = await app.getByTestId('preview-line').allTextContents();

  expect((await shareExport(app)).text).toBe(`\ufeff${previewLines.join('\r\n')}\r\n`);
});

test('hashes each shared file with a new key', async ({ app }) => {
  await app.launchAndScan();
  await openExport(app);
  await chooseOption(app, 'JSON');
  const shareNetworkId = async () => JSON.parse((await shareExport(app)).text).networks[0].id;

  expect(await shareNetworkId()).not.toBe(await shareNetworkId());
});

test('mounts a bounded part of a long preview', async ({ app }) => {
  await app.launchAndScan();
  await openExport(app);
  await chooseOption(app, 'JSON');
  await expect(app.getText('"formatVersion": 1')).toBeVisible();

  expect(await app.getByTestId('preview-line').count()).toBeLessThan(150);
});

test('exports a snapshot after the subscription has lapsed', async ({ app }) => {
  await app.launchAndScan({ subscription: { entitlement: 'premium' } });
  await app.pressButton(/^History/);
  await app.pressButton('Save snapshot');
  await app.getField('Name').fill('Before the move');
  await app.pressButton('Save');
  await app.goBack();
  await app.rescanHome();
  await app.setControls('subscription', { entitlement: 'free' });

  await openExport(app);
  await chooseOption(app, 'JSON');
  await app.pressButton(/^Latest scan/);
  await app.pressButton(/^Before the move/);
  const { name, text } = await shareExport(app);

  expect(JSON.parse(text).scan.id).toBe('s1');
  expect(name + text).not.toMatch(/before.the.move/i);
});

test('says when the file could not be shared', async ({ app, page }) => {
  await app.launchAndScan();
  await openExport(app);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated write failure');
    };
  });
  await app.pressButton('Share');

  await expect(page.getByRole('alert')).toContainText('could not be shared');
});

test('has no serious accessibility violation', async ({ app, page }) => {
  await app.launchAndScan();
  await openExport(app);
  await chooseOption(app, 'CSV');

  expect(await listSeriousViolations(page)).toEqual([]);
});
