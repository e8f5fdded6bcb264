import { getLayoutKey } from '@/lib/map/layout/layout-cache';

import { OFFLINE_ROUTER, LAMP, LEADER } from './support/default-home';
import { chooseOption } from './support/export-screen';
import { expect, test } from './support/fixtures';
import { listSeriousViolations } from './support/layout-checks';
import {
  captureStableMap,
  dragMap,
  expectDeviceDetail,
  openMap,
  readMap,
  tapMapPoint,
} from './support/map-screen';

const LIST_STORED_KEYS = `new Promise((resolve) => {
  indexedDB.open('hopsight-data').onsuccess = ({ target }) => {
    const request = target.result.transaction('items').objectStore('items').getAllKeys();
    request.onsuccess = () => resolve(request.result);
  };
})`;

test('a tap on a node opens its device', async ({ app }) => {
  await app.launchAndScan();
  await openMap(app);
  const { graph, layout } = await readMap(app);
  const lamp = graph.nodes.find(({ device }) => device.displayName === LAMP!.name)!;
  await tapMapPoint(app, layout, layout.circles[lamp.index]!);
  await expectDeviceDetail(app, LAMP!.name);
});

test('a tap on a name opens its device', async ({ app }) => {
  await app.launchAndScan();
  await openMap(app);
  const { graph, layout } = await readMap(app);
  const leader = graph.nodes.find(({ device }) => device.displayName === LEADER!.name)!;
  const { x, y } = layout.circles[leader.index]!;
  // Its edges leave room for the name only on its left. This point is too far away to hit the node.
  await tapMapPoint(app, layout, { x: x - 90, y });
  await expectDeviceDetail(app, LEADER!.name);
});

test('a tap on a link shows both directions', async ({ app }) => {
  await app.launchAndScan();
  await openMap(app);
  const { graph, layout } = await readMap(app);
  const lamp = graph.nodes.find(({ device }) => device.displayName === LAMP!.name)!;
  const { toIndex } = graph.edges.find(
    ({ fromIndex, usage }) => fromIndex === lamp.index && usage === 'in_use',
  )!;
  const [from, to] = [layout.circles[lamp.index]!, layout.circles[toIndex]!];
  await tapMapPoint(app, layout, { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  const nextHopName = graph.nodes[toIndex]!.device.displayName;
  await expect(app.getByTestId('link-direction')).toContainText([
    new RegExp(`How ${LAMP!.name} hears ${nextHopName}.*dBm`),
    `How ${nextHopName} hears ${LAMP!.name}`,
  ]);
});

test('"Show on map" centres the device on a map that is already open', async ({ app }) => {
  await app.launchAndScan();
  await openMap(app);
  await app.openDevice(LAMP!.name);
  await app.pressButton('Show on map');
  await expect(app.getByTestId('map-focus')).toContainText(/\d hops?: /);
  await captureStableMap(app);
  await app.getByTestId('map-canvas').click();
  await expectDeviceDetail(app, LAMP!.name);
});

test('a device found by search shows the findings that concern it', async ({ app }) => {
  await app.launchAndScan();
  await openMap(app);
  await app.pressButton('Search the map');
  await app.getField('Name, room or maker').fill(OFFLINE_ROUTER!.name);
  await app.pressButton(new RegExp(`^${OFFLINE_ROUTER!.name},`));
  await app.getByTestId('map-finding').filter({ hasText: OFFLINE_ROUTER!.name }).click();
  await expect(app.getButton('Check my fix')).toBeVisible();
});

test('panning moves the map without a React render', async ({ app, page }) => {
  await page.addInitScript(`
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => commitCount++,
    };`);
  await app.launchAndScan();
  await openMap(app);
  // Leaving the tab button ends its hover and focus states, which are renders.
  await app.getTab('Map').blur();
  await app.getByTestId('map-canvas').hover();
  const imageBefore = await captureStableMap(app);
  const commitCountBefore = await page.evaluate<number>('commitCount');
  await dragMap(app);
  expect(commitCountBefore).toBeGreaterThan(0);
  expect(await page.evaluate('commitCount')).toBe(commitCountBefore);
  expect((await captureStableMap(app)).equals(imageBefore)).toBe(false);
});

test('a pinch zooms in, and Fit returns to the whole map', async ({ app, page }) => {
  await app.launchAndScan();
  await openMap(app);
  const wholeMap = await captureStableMap(app);
  const session = await page.context().newCDPSession(page);
  for (const spread of [20, 40, 60, 80, 100]) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect((await captureStableMap(app)).equals(wholeMap)).toBe(false);

  await app.pressButton('Fit the whole map');
  await captureStableMap(app);
  const { graph, layout } = await readMap(app);
  const cornerNode = graph.islands.at(-1)!.nodes[0]!;
  await tapMapPoint(app, layout, layout.circles[cornerNode.index]!);
  await expectDeviceDetail(app, cornerNode.device.displayName);
});

test('the tree folds a border router and unfolds it', async ({ app }) => {
  await app.launchAndScan();
  await openMap(app);
  await chooseOption(app, 'Tree');
  const children = app.getButton(new RegExp(`through ${LEADER!.name}$`));
  await app.pressButton(`Collapse ${LEADER!.name}`);
  await expect(children).toHaveCount(0);
  await app.pressButton(`Expand ${LEADER!.name}`);
  await expect(children.first()).toContainText('dBm');
});

for (const view of ['Tree', 'Fabrics']) {
  test(`a row of the ${view} view opens its device`, async ({ app }) => {
    await app.launchAndScan();
    await openMap(app);
    await chooseOption(app, view);
    const row = app.getButton(/, .*Grade A/).first();
    const [name] = (await row.getAttribute('aria-label'))!.split(',');
    await row.click();
    await expectDeviceDetail(app, name!);
  });
}

test('a scan without links says what would add them', async ({ app }) => {
  await app.launchAndScan({ home: { platform: 'android' } });
  await openMap(app);
  await expect(app.getText(/No device shared its links/)).toBeVisible();
});

test("positions are stored for the user's home and not for a guest home", async ({ app, page }) => {
  await app.launchAndScan();
  const { report } = await readMap(app);
  await app.setControls('homeStore', { viewedScan: { kind: 'guest', title: 'Guest', report } });
  await openMap(app);
  await captureStableMap(app);
  expect(await page.evaluate(LIST_STORED_KEYS)).not.toContain(getLayoutKey('primary'));

  await app.pressButton('Back to my latest scan');
  await openMap(app);
  await expect.poll(() => page.evaluate(LIST_STORED_KEYS)).toContain(getLayoutKey('primary'));
});

test('no view has a serious accessibility violation', async ({ app, page }) => {
  await app.launchAndScan();
  await openMap(app);
  for (const view of ['2D', '3D', 'Tree', 'Fabrics']) {
    await chooseOption(app, view);
    await expect(page.locator('canvas').first()).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  }
});
