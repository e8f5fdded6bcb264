import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

import { chooseOption, openExport, shareExport } from './support/export-screen';
import { expect, test } from './support/fixtures';

const BANNER = /^Guest home, read-only/;

const createUpload = (name, text) => ({
  name,
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});
const createDiagnosticsUpload = (scenario) =>
  createUpload('matter.json', buildDiagnosticsText(buildScenarioHome(scenario)));

/** Exports the scan on screen as JSON, and returns to Settings. */
async function exportScan(app) {
  await openExport(app);
  await chooseOption(app, 'JSON');
  const file = await shareExport(app);
  await app.goBack();
  return file;
}

async function openAsGuest(app, { name, text }) {
  await app.openFiles(createUpload(name, text));
  await app.waitForHome();
  await expect(app.getText(BANNER)).toBeVisible();
}

test('an anonymized export opens with the same grades, findings and routes', async ({ app }) => {
  await app.launchAndScan();
  const file = await exportScan(app);
  const { scan, findings, routes, links } = JSON.parse(file.text);
  await openAsGuest(app, file);

  await expect(app.getText(findings[0].title)).toBeVisible();
  expect(JSON.parse((await exportScan(app)).text)).toMatchObject({ scan, findings, routes, links });
});

test("a guest leaves the user's own scan as it was", async ({ app }) => {
  await app.launchAndScan();
  const file = await exportScan(app);
  await app.openFiles(createDiagnosticsUpload(DEFAULT_SCENARIO));
  await app.pressButton("Someone else's");
  await app.waitForHome();
  await app.pressButton('Back to my latest scan');

  expect(JSON.parse((await exportScan(app)).text).scan).toEqual(JSON.parse(file.text).scan);
});

test("someone else's diagnostics file is gone after a restart", async ({ app, page }) => {
  await app.launchApp({ home: { phoneData: 'none' } });
  await app.openFiles(createDiagnosticsUpload(DEFAULT_SCENARIO));
  await app.pressButton("Someone else's");
  await expect(app.getText(BANNER)).toBeVisible();

  await page.goto('/');
  await openExport(app);
  await expect(app.getText('No scan yet')).toBeVisible();
});

test("the user's own diagnostics file is kept after a restart", async ({ app, page }) => {
  await app.launchApp({ home: { phoneData: 'none' } });
  await app.openFiles(createDiagnosticsUpload(DEFAULT_SCENARIO));
  await app.pressButton('My home');
  await app.waitForHome();

  await page.goto('/');
  await app.waitForHome();
  await expect(app.getText(BANNER)).toHaveCount(0);
});

test('closing the question cancels the import', async ({ app }) => {
  await app.launchApp();
  await app.openFiles(createDiagnosticsUpload(DEFAULT_SCENARIO));
  await app.pressButton('Close');

  await expect(app.getButton('Start first scan')).toBeVisible();
});

test('a file that shares no device with the home is a guest without a question', async ({
  app,
}) => {
  await app.launchAndScan();
  await app.openTab('Settings');
  await app.openFiles(createDiagnosticsUpload({ ...DEFAULT_SCENARIO, seed: 99 }));

  await expect(app.getText(BANNER)).toBeVisible();
});

test('an export of a newer format asks for an update', async ({ app }) => {
  await app.launchApp();
  await app.openFiles(createUpload('scan.json', '{ "formatVersion": 2, "generator": "Hopsight" }'));

  await expect(app.getText(/exported by a newer version of Hopsight/)).toBeVisible();
});
