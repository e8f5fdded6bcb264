import { buildInstanceData } from '@/dev/home-assistant/instance-data';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

import { expect, test } from './support/fixtures';
import {
  doubleTextSize,
  listOverflowingText,
  listSeriousViolations,
} from './support/layout-checks';
import { visitDetailScreens, visitMainScreens } from './support/screen-tour';

const EDGE_CASE_NAMES = [
  'The very long name of the reading lamp behind the sofa upstairs',
  'Wohnzimmerfensterbankbeleuchtungssteckdose',
  'リビングルームの温度センサー',
  'مصباح غرفة المعيشة',
  'Датчик движения',
];

const SUBSCRIBER = { subscription: { entitlement: 'premium' } };

test.describe.configure({ timeout: 360_000 });

/** With SCREENSHOT_DIR set, also saves a picture of each screen. */
function createInspector(page, label: string, listFaults) {
  return async (screenName: string) => {
    if (process.env.SCREENSHOT_DIR) {
      await page.waitForTimeout(700);
      await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${label}/${screenName}.png` });
    }
    expect.soft(await listFaults(page), screenName).toEqual([]);
  };
}

test('every empty screen passes axe', async ({ app, page }) => {
  const inspectScreen = createInspector(page, 'empty', listSeriousViolations);
  await app.launchApp();
  await inspectScreen('Onboarding');
  await app.pressButton('Skip for now');
  await visitMainScreens(app, inspectScreen);
});

test('every full screen passes axe', async ({ app, page, homeAssistant }) => {
  const inspectScreen = createInspector(page, 'full', listSeriousViolations);
  await app.launchAndScan(SUBSCRIBER, homeAssistant.url);
  await visitMainScreens(app, inspectScreen);
  await visitDetailScreens(app, inspectScreen);
});

for (const { width, height, hasLargeText } of [
  { width: 320, height: 568, hasLargeText: false },
  { width: 390, height: 844, hasLargeText: true },
  { width: 820, height: 1180, hasLargeText: false },
]) {
  test(`long and non-Latin names fit at width ${width}${hasLargeText ? ' with 200% text' : ''}`, async ({
    app,
    page,
    homeAssistant,
  }) => {
    const home = buildScenarioHome(DEFAULT_SCENARIO);
    home.devices.forEach(
      (device, index) =>
        (device.name = `${EDGE_CASE_NAMES[index % EDGE_CASE_NAMES.length]} ${index}`),
    );
    homeAssistant.state.data = buildInstanceData(home);
    await page.setViewportSize({ width, height });
    await app.launchAndScan({ ...SUBSCRIBER, home: { phoneData: 'none' } }, homeAssistant.url);
    if (hasLargeText) await doubleTextSize(page);

    const inspectScreen = createInspector(page, String(width), listOverflowingText);
    await visitMainScreens(app, inspectScreen);
    await visitDetailScreens(app, inspectScreen);
  });
}
