import { DAY_MS, HOUR_MS } from '@/lib/model/time';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, homeAssistant }) => {
  await app.launchAndScan({ home: { platform: 'android' } }, homeAssistant.url);
});

test('an automatic scan does not send a rejected token again', async ({
  app,
  page,
  homeAssistant,
}) => {
  homeAssistant.state.mode = 'unauthorized';
  await app.rescanHome();
  await app.setControls('home', { clockOffsetMs: 7 * HOUR_MS });
  await page.reload();
  await expect(app.getByTestId('scan-summary')).toContainText('Scanned just now');
  await expect(app.getButton('Enter a new token')).toBeVisible();
  expect(homeAssistant.state.failedLoginCount).toBe(1);
});

test('a manual scan tries a rejected token again', async ({ app, homeAssistant }) => {
  homeAssistant.state.mode = 'unauthorized';
  await app.rescanHome();
  await expect(app.getText('Token rejected')).toBeVisible();
  homeAssistant.state.mode = 'admin';
  await app.rescanHome();
  await expect(app.getText('Token rejected')).toHaveCount(0);
});

test('a finding from old readings shows their date, and goes when they are forgotten', async ({
  app,
  homeAssistant,
}) => {
  homeAssistant.state.mode = 'unauthorized';
  await app.setControls('home', { clockOffsetMs: 2 * DAY_MS });
  await app.rescanHome();
  await expect(app.getByTestId('outdated-readings')).toContainText('have not been read since');
  await expect(app.getByTestId('finding-card')).toContainText(/As of \d+ \w+.*is offline/);

  await app.pressButton('Forget old readings');
  await app.pressButton('Forget them');
  await expect(app.getByTestId('outdated-readings')).toHaveCount(0);
  await expect(app.getField('Need attention: 0')).toBeVisible();
});

test('removing Home Assistant can forget its devices', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Home Assistant/);
  await app.pressButton(/^Remove/);
  await app.pressButton('Remove it and forget its devices');
  await app.openTab('Home');
  await expect(app.getByTestId('unchecked-devices')).toBeVisible();
  await expect(app.getByTestId('mesh-grade')).toContainText('Mesh grade not measured');
});
