import { DAY_MS } from '@/lib/model/time';

import { createScenarioControls, OFFLINE_ROUTER, LAMP } from './support/default-home';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install shows "No scan yet" and zero devices', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Skip for now');
  await expect(app.getText('No scan yet')).toBeVisible();
  await expect(app.getButton('Devices: 0')).toBeVisible();
});

test('acceptance 2: denied permission shows the explanation and saves no scan', async ({
  app,
  page,
}) => {
  await app.launchApp({ home: { homePermission: false } });
  await app.pressButton('Start first scan');
  await expect(app.getText('Hopsight cannot see your home')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();

  await page.reload();
  await app.pressButton('Skip for now');
  await expect(app.getText('No scan yet')).toBeVisible();
});

test('acceptance 3: records that share an address are one device at full confidence', async ({
  app,
}) => {
  await app.launchAndScan({ home: { phoneData: 'shared_address' } });
  await expect(app.getButton('Devices: 1')).toBeVisible();
  await app.openDevice('Desk Lamp');
  await expect(app.getByTestId('source-record')).toHaveText([
    /Apple Home100% match/,
    /Home Assistant100% match/,
  ]);
});

test('acceptance 4: records that share only a name are two devices, both in Matching Review', async ({
  app,
}) => {
  await app.launchAndScan({ home: { phoneData: 'same_name' } });
  await expect(app.getButton('Devices: 2')).toBeVisible();
  await app.pressButton(/^Matching Review/);
  await expect(app.getByTestId('review-record')).toHaveText([
    /Apple HomeDesk Lamp/,
    /Home AssistantDesk Lamp/,
  ]);
});

test('acceptance 5: a neighbour at -90 dBm is in Weak Links with its RSSI', async ({ app }) => {
  await app.launchAndScan({ home: { phoneData: 'weak_neighbor' } });
  await app.pressButton(/^Weak Links/);
  await expect(app.getByTestId('weak-link')).toContainText('Desk Lamp → Hall Plug−90 dBm');
});

test('acceptance 6: two partition ids give partition F and a mesh grade below B', async ({
  app,
}) => {
  await app.launchAndScan({ home: { phoneData: 'two_partitions' } });
  await expect(app.getByTestId('sub-grade-partition').getByLabel('Grade F')).toBeVisible();
  await expect(app.getByTestId('mesh-grade').getByLabel('Grade D')).toBeVisible();
});

test('acceptance 10: a scan in Local-only mode makes no Home Assistant request', async ({
  app,
  page,
  homeAssistant,
}) => {
  const networkLog: string[] = [];
  page.on('request', (request) => networkLog.push(request.url()));
  page.on('websocket', (socket) => networkLog.push(socket.url()));
  const takeHomeAssistantUrls = () =>
    networkLog.splice(0).filter((url) => url.includes(new URL(homeAssistant.url).host));

  await app.launchAndScan({}, homeAssistant.url);
  expect(takeHomeAssistantUrls()).toEqual(
    expect.arrayContaining([expect.stringMatching(/^http:/), expect.stringMatching(/^ws:/)]),
  );

  await app.getSwitch('Local-only mode').click();
  await app.rescanHome();
  await expect(app.getByTestId('scan-summary')).toContainText('Local-only mode is on');
  expect(takeHomeAssistantUrls()).toEqual([]);
});

test('acceptance 12: a device seen in the latest scan is absent from "Not seen recently"', async ({
  app,
}) => {
  await app.launchAndScan({ home: createScenarioControls([]) });
  await app.setControls('home', {
    ...createScenarioControls(['router_down']),
    clockOffsetMs: 4 * DAY_MS,
  });
  await app.rescanHome();
  await expect(app.getByTestId('not-seen-recently')).toContainText(OFFLINE_ROUTER.name);
  await expect(app.getByTestId('not-seen-recently')).not.toContainText(LAMP.name);

  await app.setControls('home', createScenarioControls([]));
  await app.rescanHome();
  await expect(app.getByTestId('not-seen-recently')).toHaveCount(0);
});
