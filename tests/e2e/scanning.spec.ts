import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

import { listRealDumpPaths, SHARED_DIR } from '../support/shared-data';
import { createScenarioControls, LAMP, LEADER } from './support/default-home';
import { expect, test } from './support/fixtures';

function createFile(text: string) {
  return { name: 'matter.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

test('one lamp is matched across the home service, Matter and Home Assistant', async ({
  app,
  homeAssistant,
}) => {
  await app.launchAndScan({}, homeAssistant.url);
  await app.openDevice(LAMP.name);
  await expect(app.getByTestId('source-record')).toHaveText([
    /^Apple Home100%/,
    /^Home Assistant100%/,
    /^Local network100%/,
    /^Matter100%/,
  ]);
});

test('a HomePod mini is shown as the leader', async ({ app }) => {
  await app.launchAndScan();
  await app.openDevice(LEADER.name);
  await expect(app.getText('HomePod mini')).toBeVisible();
  await expect(app.getByTestId('protocol-path')).toContainText('Border router · Leader');
});

test('an Android phone alone shows unmeasured grades as such', async ({ app }) => {
  await app.launchAndScan({ home: { platform: 'android' } });
  await expect(app.getByTestId('mesh-grade')).toContainText('Mesh grade not measured');
  await expect(app.getText(/· Not measured$/)).toHaveText([/^Coverage/, /^Depth/, /^Link quality/]);
});

test('an Android phone alone gives no all-clear for devices that it cannot check', async ({
  app,
}) => {
  await app.launchAndScan({ home: { platform: 'android' } });
  await expect(app.getByTestId('unchecked-devices')).toContainText(
    /Only 2 of \d+ devices could be checked/,
  );
  await expect(app.getText('No problems found')).toHaveCount(0);
});

test('Home returns to its top after a scan', async ({ app }) => {
  await app.launchAndScan();
  await app.getByTestId('what-changed').scrollIntoViewIfNeeded();
  await app.pressButton('Scan');
  await app.waitForHome();
  await expect(app.getByTestId('scan-summary')).toBeInViewport();
});

test("a second home gets none of the first home's devices", async ({ app, homeAssistant }) => {
  await app.launchAndScan({}, homeAssistant.url);
  await app.setControls('home', { hasSecondHome: true });
  await app.openTab('Settings');
  await app.pressButton(/^Apple Home/);
  await app.pressButton('Lake Cabin');
  await expect(app.getText('Connected for another home')).toBeVisible();
  await app.openTab('Home');
  await app.pressButton(/^Scan/);
  await app.pressButton('No, I am away');
  await expect(app.getButton('Devices: 7')).toBeVisible();
  await expect(app.getByTestId('scan-summary')).toContainText('Lake Cabin');
});

test('a scan is still there after a relaunch', async ({ app, page }) => {
  await app.launchAndScan();
  await page.reload();
  await expect(app.getButton('Devices: 40')).toBeVisible();
});

test('a cancelled scan saves nothing', async ({ app }) => {
  await app.launchApp({ home: { latencyMs: 1000 } });
  await app.pressButton('Start first scan');
  await expect(app.getByTestId('source-matter')).toContainText('Reading');
  await app.pressButton('Cancel');
  await app.pressButton('Skip for now');
  await expect(app.getText('No scan yet')).toBeVisible();
});

test('a double tap on Scan makes one scan', async ({ app }) => {
  await app.launchApp();
  await app.getButton('Start first scan').evaluate((button) => [button.click(), button.click()]);
  await app.waitForHome();
  await app.openDevice(LAMP.name);
  await expect(app.getText('Reachable in 1 of 1 scan')).toBeVisible();
});

test('the user picks one of several homes', async ({ app, page }) => {
  await app.launchApp({ home: { hasSecondHome: true } });
  await app.pressButton('Start first scan');
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await expect(app.getButton('Devices: 40')).toBeVisible();
});

test('a denied local network permission gets its own explanation', async ({ app }) => {
  await app.launchAndScan({ home: { localNetworkPermission: false } });
  await expect(app.getByTestId('scan-summary')).toContainText('not allowed on the local network');
});

test("a scan on someone else's network asks first and changes nothing", async ({ app }) => {
  await app.launchAndScan({ home: createScenarioControls([]) });
  await app.setControls('home', { atHome: false });
  await app.pressButton('Scan');
  await app.pressButton('No, I am away');
  await expect(app.getText('You are away from home')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getField('Need attention: 0')).toBeVisible();
});

test("forgetting Home Assistant's devices keeps those of a file", async ({
  app,
  homeAssistant,
}) => {
  await app.launchApp({ home: { phoneData: 'none' } });
  await app.connectHomeAssistant(homeAssistant.url);
  await app.openFiles(createFile(buildDiagnosticsText(buildScenarioHome(DEFAULT_SCENARIO))));
  await app.pressButton('My home');
  await app.openTab('Settings');
  await app.pressButton(/^Home Assistant/);
  await app.pressButton('Remove');
  await app.pressButton('Remove it and forget its devices');
  await app.openTab('Home');
  await expect(app.getButton('Devices: 38')).toBeVisible();
});

test('a cut-off file is refused by name', async ({ app }) => {
  await app.launchApp();
  await app.openFiles(
    createFile(buildDiagnosticsText(buildScenarioHome(DEFAULT_SCENARIO)).slice(0, 5000)),
  );
  await expect(app.getText('“matter.json” is cut off')).toBeVisible();
});

test('real dumps show their devices, paths and weak links (needs SHARED_DIR)', async ({ app }) => {
  test.skip(!SHARED_DIR);
  await app.launchApp({ home: { phoneData: 'none' } });
  await app.openFiles(listRealDumpPaths());
  await app.pressButton('My home');
  await expect(app.getButton('Devices: 18')).toBeVisible();
  await expect(app.getButton(/^Weak Links/)).toContainText('31 of 60 links');
  await app.openDevice('BILRESA dual button');
  await expect(app.getByTestId('protocol-path')).toContainText('Eve Shutter Switch');
});

test('search and filters narrow the device list', async ({ app, page }) => {
  await app.launchAndScan();
  await app.openTab('Devices');
  await app.pressButton('Role');
  await page.getByRole('radio', { name: 'Border router' }).click();
  await expect(app.getByTestId('device-row')).toHaveCount(2);
  await app.getField(/^Search by name/).fill('homepod');
  await expect(app.getByTestId('device-row')).toHaveText([new RegExp(LEADER.name)]);
});

test('the device list of a large home mounts a bounded number of rows', async ({ app }) => {
  await app.launchAndScan({ home: createScenarioControls([], { deviceCount: 500 }) });
  await app.openTab('Devices');
  await app.getByTestId('device-row').first().waitFor();
  expect(await app.getByTestId('device-row').count()).toBeLessThan(40);
});
