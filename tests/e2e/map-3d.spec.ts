import type { AppDriver } from '@/dev/browser/app-driver';

import { LAMP } from './support/default-home';
import { chooseOption } from './support/export-screen';
import { expect, test } from './support/fixtures';
import { captureStableMap, dragMap, expectDeviceDetail, openMap } from './support/map-screen';

/** three announces each renderer to its browser extension, which this script imitates. */
const OBSERVE_RENDERER = `
  globalThis.__THREE_DEVTOOLS__ = new EventTarget();
  __THREE_DEVTOOLS__.addEventListener('observe', ({ detail }) => {
    if (detail.isWebGLRenderer) globalThis.renderer = detail;
  });`;

function getFrameCount({ page }: AppDriver) {
  return page.evaluate<number>('globalThis.renderer?.info.render.frame ?? 0');
}

async function open3D(app: AppDriver) {
  await chooseOption(app, '3D');
  await expect.poll(() => getFrameCount(app)).toBeGreaterThan(0);
  return captureStableMap(app);
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(OBSERVE_RENDERER);
  await app.launchAndScan();
  await openMap(app);
});

test('three is evaluated only when the 3D view is opened', async ({ app, page }) => {
  expect(await page.evaluate('globalThis.__THREE__')).toBeUndefined();
  await open3D(app);
  expect(await page.evaluate('globalThis.__THREE__')).toBeDefined();
});

test('a tap on a node in 3D opens its device', async ({ app }) => {
  await app.openDevice(LAMP!.name);
  await app.pressButton('Show on map');
  await open3D(app);
  await app.getByTestId('map-canvas').click();
  await expectDeviceDetail(app, LAMP!.name);
});

test('dragging orbits the 3D view', async ({ app }) => {
  const imageBefore = await open3D(app);
  await dragMap(app);
  expect((await captureStableMap(app)).equals(imageBefore)).toBe(false);
});

test('the 3D view draws no frames while idle', async ({ app, page }) => {
  await open3D(app);
  const frameCount = await getFrameCount(app);
  for (let frame = 0; frame < 20; frame++)
    await page.evaluate('new Promise(requestAnimationFrame)');
  expect(await getFrameCount(app)).toBe(frameCount);
});

test('without GL the 3D view explains itself', async ({ app, page }) => {
  await page.evaluate('void (HTMLCanvasElement.prototype.getContext = () => null)');
  await chooseOption(app, '3D');
  await expect(app.getText('3D is not available')).toBeVisible();
});
