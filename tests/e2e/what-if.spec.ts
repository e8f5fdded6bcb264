import type { AppDriver } from '@/dev/browser/app-driver';
import type { Device } from '@/lib/model/device';
import { getDependentIds } from '@/lib/model/report-index';

import { createScenarioControls, LEADER } from './support/default-home';
import { expect, test } from './support/fixtures';
import { readMap } from './support/map-screen';

async function openWhatIf(app: AppDriver, name: string) {
  await app.openDevice(name);
  await app.pressButton('What if I unplug this?');
}

test('without the only border router, the Thread devices are cut off', async ({ app }) => {
  await app.launchAndScan({ home: createScenarioControls([], { deviceCount: 15 }) });
  const { devices } = (await readMap(app)).report;
  await openWhatIf(app, devices.find(({ isBorderRouter }) => isBorderRouter)!.displayName);
  // Of the 15 devices, one is the border router and two use Wi-Fi.
  await expect(app.getByTestId('what-if-verdict')).toContainText('12 devices would be cut off');
  await expect(app.getByTestId('what-if-cut_off')).toContainText('Cut off (12)');
  await expect(app.getByTestId('what-if-grade')).toContainText('would fall from A');
});

test('without one of two border routers, routers reroute and its children are uncertain', async ({
  app,
}) => {
  await app.launchAndScan();
  await openWhatIf(app, LEADER!.name);
  await expect(app.getByTestId('map-canvas').locator('canvas')).toBeVisible();
  await expect(app.getByTestId('what-if-uncertain')).toContainText('report only their parent');
  await expect(app.getByTestId('what-if-rerouted')).toContainText('Through ');
  await expect(app.getByTestId('what-if-rerouted')).not.toContainText(LEADER!.name);
});

test('a router on which nothing depends is safe to unplug', async ({ app }) => {
  await app.launchAndScan();
  const { devices, routes } = (await readMap(app)).report;
  const isIdleRouter = ({ id, threadRole, reachable }: Device) =>
    threadRole === 'router' && reachable && getDependentIds(routes, id).length === 0;
  await openWhatIf(app, devices.find(isIdleRouter)!.displayName);
  await expect(app.getByTestId('what-if-verdict')).toContainText('Nothing would be cut off');
});

test('without links there is no prediction and no map', async ({ app }) => {
  await app.launchAndScan({ home: { platform: 'android' } });
  await openWhatIf(app, LEADER!.name);
  await expect(app.getByTestId('what-if-verdict')).toContainText('There is no way to tell');
  await expect(app.getByTestId('map-canvas')).toHaveCount(0);
});
