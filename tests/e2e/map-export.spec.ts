import type { AppDriver } from '@/dev/browser/app-driver';

import { LAMP } from './support/default-home';
import { chooseOption, shareExport } from './support/export-screen';
import { expect, test } from './support/fixtures';
import { openMap, readMap } from './support/map-screen';

/** Collects every text that Skia lays out from now on. */
const RECORD_DRAWN_TEXTS = `{
  globalThis.drawnTexts = [];
  const { prototype } = CanvasKit.ParagraphBuilder;
  const { addText } = prototype;
  prototype.addText = function (text) {
    drawnTexts.push(text);
    addText.call(this, text);
  };
  undefined;
}`;

async function openNetworkExport(app: AppDriver, entitlement = 'premium') {
  await app.launchAndScan({ subscription: { entitlement } });
  await openMap(app);
  await app.pressButton('Export');
}

async function findPrivateTexts(app: AppDriver, exportedText: string) {
  const { devices, networks, fabrics } = (await readMap(app)).report;
  return [
    ...devices.flatMap(({ displayName, room }) => [displayName, room]),
    ...networks.flatMap(({ id, name }) => [id, name]),
    ...fabrics.flatMap(({ id, label }) => [id, label]),
  ].filter((text) => text && exportedText.includes(text));
}

test('Export leads a free user to the paywall', async ({ app, page }) => {
  await openNetworkExport(app, 'free');
  await expect(page.getByRole('heading', { name: 'Hopsight Premium' })).toBeVisible();
});

test('the map exports as a large PNG', async ({ app }) => {
  await openNetworkExport(app);
  const { name, bytes } = await app.captureShare('Share');
  expect(name).toMatch(/^hopsight-map-\d{4}-\d\d-\d\d\.png$/);
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  const [width, height] = [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
  expect(Math.min(width, height)).toBeGreaterThan(1500);
});

test('an anonymized image has its legend, date and aliases, and no name', async ({ app, page }) => {
  await openNetworkExport(app);
  await page.evaluate(RECORD_DRAWN_TEXTS);
  await app.captureShare('Share');
  const texts = await page.evaluate<string[]>('drawnTexts');
  expect(texts).toEqual(
    expect.arrayContaining(['Device-001', 'Border router', expect.stringMatching(/^Scanned \d/)]),
  );
  expect(await findPrivateTexts(app, texts.join('\n'))).toEqual([]);
});

for (const option of ['Tree report', 'Fabrics report']) {
  test(`the ${option} holds names only with Anonymize off`, async ({ app }) => {
    await openNetworkExport(app);
    await chooseOption(app, option);
    const { text } = await shareExport(app);
    expect(text).toContain('Device-0');
    expect(await findPrivateTexts(app, text)).toEqual([]);

    await app.getSwitch('Anonymize').click();
    expect((await shareExport(app)).text).toContain(`**${LAMP!.name}**`);
  });
}
