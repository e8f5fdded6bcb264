import type { Page } from '@playwright/test';

import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';

import { LAMP } from './support/default-home';
import { expect, test } from './support/fixtures';

/** Calls a method of one of the preview's IndexedDB stores. */
function callStore(page: Page, databaseName: string, method: string, ...args: unknown[]) {
  return page.evaluate(
    async (call) => {
      const awaitRequest = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await awaitRequest(indexedDB.open(call.databaseName));
      return awaitRequest(
        database
          .transaction('items', 'readwrite')
          .objectStore('items')
          [call.method](...call.args),
      );
    },
    { databaseName, method, args },
  );
}

async function testConnection(app, address: string, token: string) {
  await app.pressButton('Connect Home Assistant');
  await app.getField('Address').fill(address);
  await app.getField('Token').fill(token);
  await app.pressButton('Test');
}

test('Test accepts an address and token as people paste them', async ({ app, homeAssistant }) => {
  await app.launchApp();
  await testConnection(app, ` ${new URL(homeAssistant.url).host}/lovelace/0 `, ` ${TEST_TOKEN} `);
  await expect(app.getByTestId('connection-test')).toContainText('Everything works');
});

test('Test shows "Token rejected" after one attempt', async ({ app, homeAssistant }) => {
  await app.launchApp();
  await testConnection(app, homeAssistant.url, 'wrong-token');
  await expect(app.getByTestId('connection-test')).toContainText('Token rejected');
  expect(homeAssistant.state.failedLoginCount).toBe(1);
});

test('Test is refused in Local-only mode', async ({ app, homeAssistant }) => {
  await app.launchApp();
  await app.getSwitch('Local-only mode').click();
  await testConnection(app, homeAssistant.url, TEST_TOKEN);
  await expect(app.getByTestId('connection-test')).toContainText('Local-only mode is on');
  expect(homeAssistant.state.requestedPaths).toEqual([]);
});

test('the stored token is not sent to a changed address', async ({ app, homeAssistant }) => {
  await app.launchApp();
  await app.connectHomeAssistant(homeAssistant.url);
  await app.pressButton('Home Assistant is connected');
  await app.getField('Address').fill(homeAssistant.url.replace('127.0.0.1', 'localhost'));
  await app.pressButton('Test');
  await expect(app.getText('enter the token again')).toBeVisible();
  expect(homeAssistant.state.requestedPaths).toEqual([]);
});

test('leaving the form with unsaved text asks first', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Connect Home Assistant');
  await app.getField('Address').fill('homeassistant.local');
  await app.goBack();
  await app.pressButton('Keep editing');
  await expect(app.getField('Address')).toHaveValue('homeassistant.local');
});

test('a silent Home Assistant makes the scan partial while other sources go on', async ({
  app,
  homeAssistant,
}) => {
  homeAssistant.state.mode = 'hang';
  await app.launchAndScan({}, homeAssistant.url);
  await expect(app.getByTestId('scan-summary')).toContainText(
    /Partial scan.*did not answer within 8 seconds/,
  );
  await expect(app.getButton('Devices: 40')).toBeVisible();
});

test('turning Local-only mode on marks stored Home Assistant records stale', async ({
  app,
  homeAssistant,
}) => {
  await app.launchAndScan({}, homeAssistant.url);
  await app.getSwitch('Local-only mode').click();
  await app.openDevice(LAMP.name);
  await expect(app.getByTestId('source-record').filter({ hasText: 'Stale' })).toHaveText([
    /^Home Assistant/,
  ]);
});

test('"Re-read link tables" asks the server to refresh', async ({ app, homeAssistant }) => {
  await app.launchApp();
  await app.connectHomeAssistant(homeAssistant.url);
  await app.pressButton('Home Assistant is connected');
  await app.pressButton('Re-read link tables');
  await expect(app.getButton('Scan now')).toBeVisible();
  expect(homeAssistant.state.commands).toMatchObject([
    { type: 'matter/network_topology', refresh: true },
  ]);
});

test('Delete all data removes every scan and the token', async ({ app, page, homeAssistant }) => {
  await app.launchAndScan({}, homeAssistant.url);
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(app.getButton('Connect Home Assistant')).toBeVisible();
  expect(await callStore(page, 'hopsight-data', 'getAllKeys')).toEqual([]);
  expect(await callStore(page, 'hopsight-secrets', 'getAllKeys')).toEqual([]);
});

test('Delete all data during an automatic scan leaves nothing behind', async ({ app, page }) => {
  await app.launchAndScan();
  await app.setControls('home', { clockOffsetMs: 86_400_000, latencyMs: 1500 });
  await page.reload();
  await expect(app.getByTestId('scan-summary')).toContainText('Scanning');
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');

  await app.setControls('home', { latencyMs: 0 });
  await app.pressButton('Start first scan');
  await app.waitForHome();
  await app.openDevice(LAMP.name);
  await expect(app.getText('Reachable in 1 of 1 scan')).toBeVisible();
});

test('a first launch after reinstalling removes the old token', async ({
  app,
  page,
  homeAssistant,
}) => {
  await app.launchApp();
  await app.connectHomeAssistant(homeAssistant.url);
  await callStore(page, 'hopsight-data', 'clear');
  await page.reload();
  await expect(app.getButton('Connect Home Assistant')).toBeVisible();
  expect(await callStore(page, 'hopsight-secrets', 'getAllKeys')).toEqual([]);
});

test('data from a newer version is reported and left untouched', async ({ app, page }) => {
  const newerSettings = '{"formatVersion":99}';
  await app.launchApp();
  await callStore(page, 'hopsight-data', 'put', newerSettings, 'hopsight:settings');
  await page.reload();
  await expect(app.getText('from a newer version of Hopsight')).toBeVisible();
  expect(await callStore(page, 'hopsight-data', 'getAll')).toEqual([newerSettings]);
});
