import type { AppDriver } from '@/dev/browser/app-driver';
import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { REPLY_TIMEOUT_MS } from '@/lib/assistant/answer-question';
import { DAY_MS } from '@/lib/model/time';

import { createScenarioControls, OFFLINE_ROUTER } from './support/default-home';
import { expect, test } from './support/fixtures';
import { returnToForeground } from './support/history';
import { listSeriousViolations } from './support/layout-checks';

const BADGE = 'Uses your home data';

async function openAssistant(app: AppDriver, assistant = {}, home = {}) {
  await app.launchAndScan({ assistant: { latencyMs: 0, ...assistant }, home });
  await app.openTab('Assistant');
}

async function askQuestion(app: AppDriver, question: string) {
  await app.getField('Question').fill(question);
  await app.pressButton('Send');
}

function getLastReply(app: AppDriver) {
  return app.getByTestId('reply').last();
}

function readVoiceSummary(app: AppDriver) {
  return app.page.evaluate(() => globalThis.hopsightControls.assistant.getState().voiceSummary);
}

async function openGuestHome(app: AppDriver) {
  const text = buildDiagnosticsText(buildScenarioHome({ ...DEFAULT_SCENARIO, seed: 99 }));
  await app.openTab('Settings');
  await app.openFiles({
    name: 'guest.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await app.waitForHome();
}

async function deleteAllData(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(app.getButton('Start first scan')).toBeVisible();
}

test('acceptance 7: the assistant refuses a general question and cites devices for one about the scan', async ({
  app,
}) => {
  await openAssistant(app);

  await askQuestion(app, "What's the best smart bulb?");
  await expect(getLastReply(app)).toHaveText('I can only answer from your latest scan');

  await askQuestion(app, 'Which devices are weak?');
  await expect(getLastReply(app)).toContainText(BADGE);
  await expect(app.getByTestId('device-chips').getByRole('button').first()).toBeVisible();
});

test('a device chip opens Device Detail', async ({ app, page }) => {
  await openAssistant(app);
  await askQuestion(app, 'whats ofline');
  await app.pressButton(OFFLINE_ROUTER.name);

  await expect(page.getByRole('heading', { name: OFFLINE_ROUTER.name, exact: true })).toBeVisible();
});

test("a suggested question gets the model's reply, with its facts one tap away", async ({
  app,
  page,
}) => {
  await openAssistant(app);
  await app.pressButton('What should I fix first?');
  await app.pressButton('See the facts');

  await expect(page.getByRole('dialog')).toContainText(
    `Problem: ${OFFLINE_ROUTER.name} is offline`,
  );
});

test('without a scan, a question gets "Run a scan first"', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Skip for now');
  await app.openTab('Assistant');
  await askQuestion(app, 'Which devices are weak?');

  await expect(getLastReply(app)).toHaveText('Run a scan first');
});

test("an ungrounded engine's reply is replaced by the plain facts", async ({ app }) => {
  await openAssistant(app, { behavior: 'lying' });
  await askQuestion(app, 'What is offline?');

  await expect(getLastReply(app)).toContainText(`${OFFLINE_ROUTER.name} is offline`);
  await expect(app.getText(/Aquarium|123 dBm/)).toHaveCount(0);
});

test('a failing engine gives the plain facts', async ({ app }) => {
  await openAssistant(app, { behavior: 'failing' });
  await askQuestion(app, 'What is offline?');

  await expect(getLastReply(app)).toContainText('The model could not answer');
  await expect(getLastReply(app)).toContainText(`${OFFLINE_ROUTER.name} is offline`);
});

test('a hanging engine can be cancelled', async ({ app }) => {
  await openAssistant(app, { behavior: 'hanging' });
  await askQuestion(app, 'What is offline?');
  await app.pressButton('Cancel');

  await expect(getLastReply(app)).toHaveText('Cancelled');
});

test('a hanging engine times out with the plain facts', async ({ app, page }) => {
  await page.clock.install();
  await openAssistant(app, { behavior: 'hanging' });
  await askQuestion(app, 'What is offline?');
  await page.clock.fastForward(REPLY_TIMEOUT_MS);

  await expect(getLastReply(app)).toContainText('The model took too long');
});

test('a new scan adds a divider, and the next answer comes from it', async ({ app }) => {
  await openAssistant(app);
  await askQuestion(app, 'What is offline?');
  await app.setControls('home', createScenarioControls([]));
  await app.rescanHome();
  await app.openTab('Assistant');
  await expect(app.getText(/^New scan/)).toBeInViewport();

  await askQuestion(app, 'What is offline?');
  await expect(getLastReply(app)).toContainText('None of your 40 devices is offline');
});

test("the chat shows the scan's age", async ({ app }) => {
  await app.launchAndScan();
  await app.setControls('home', { clockOffsetMs: 4 * DAY_MS });
  await app.openTab('Assistant');

  await expect(app.getText('Latest scan: 4 days ago')).toBeVisible();
});

test('a guest home replaces the chat until it is closed', async ({ app }) => {
  await app.launchAndScan();
  await openGuestHome(app);
  await app.openTab('Assistant');
  await expect(app.getText('A guest home is open')).toBeVisible();
  await expect(app.getField('Question')).toHaveCount(0);

  await app.pressButton('Close it and chat');
  await expect(app.getField('Question')).toBeVisible();
});

test('Delete all data removes the chat', async ({ app }) => {
  await openAssistant(app);
  await askQuestion(app, 'What is offline?');
  await deleteAllData(app);
  await app.pressButton('Start first scan');
  await app.waitForHome();
  await app.openTab('Assistant');

  await expect(app.getText('Ask about your home')).toBeVisible();
  await expect(app.getByTestId('question')).toHaveCount(0);
});

test('Delete all data removes the voice summary', async ({ app }) => {
  await app.launchAndScan();
  expect((await readVoiceSummary(app)).devices).toHaveLength(40);

  await deleteAllData(app);
  expect(await readVoiceSummary(app)).toBeNull();
});

test('muting a device takes it out of the voice summary', async ({ app }) => {
  const readAnswer = async () => (await readVoiceSummary(app)).answers.attention;
  await app.launchAndScan();
  expect(await readAnswer()).toContain(OFFLINE_ROUTER.name);

  await app.openDevice(OFFLINE_ROUTER.name);
  await app.getSwitch('Mute this device').click();
  await expect.poll(readAnswer).not.toContain(OFFLINE_ROUTER.name);
});

test('each reason for a missing model is explained in place of the chat', async ({ app }) => {
  await app.launchAndScan();
  for (const [availability, expectedTitle] of [
    ['device_not_eligible', 'Chat needs Apple Intelligence'],
    ['system_too_old', 'Chat needs iOS 26'],
    ['not_enabled', 'Apple Intelligence is off'],
    ['model_not_ready', 'The model is not ready yet'],
  ]) {
    await app.setControls('assistant', { availability });
    await app.openTab('Assistant');
    await expect(app.getText(expectedTitle)).toBeVisible();
    await expect(app.getField('Question')).toHaveCount(0);
    await app.openTab('Home');
  }
});

test('the chat appears on return from turning the model on', async ({ app, page }) => {
  await openAssistant(app, { availability: 'not_enabled' });
  await expect(app.getText('Apple Intelligence is off')).toBeVisible();
  await app.setControls('assistant', { availability: 'available' });
  await returnToForeground(page);

  await expect(app.getField('Question')).toBeVisible();
});

test('Android explains that it has no chat and links to the answers', async ({ app }) => {
  await openAssistant(app, {}, { platform: 'android' });
  await expect(app.getText('Chat is not available on Android')).toBeVisible();

  await app.pressButton('Home health score');
  await expect(app.getByTestId('answer')).toContainText('Your home health score');
});

test('the Answer screen shows what Siri speaks', async ({ app, page }) => {
  await openAssistant(app, { availability: 'not_enabled' });
  const { answers } = await readVoiceSummary(app);
  await app.pressButton('Home health score');

  for (const [topic, expectedText] of Object.entries(answers)) {
    await page.getByRole('radio', { name: topic }).click();
    await expect(app.getByTestId('answer')).toContainText(expectedText);
  }
});

test('axe finds nothing serious in the chat', async ({ app, page }) => {
  await openAssistant(app);
  await app.pressButton('Which devices are weak?');
  await expect(getLastReply(app)).toContainText(BADGE);

  expect(await listSeriousViolations(page)).toEqual([]);
});

test('axe finds nothing serious in the explanation or an answer', async ({ app, page }) => {
  await openAssistant(app, { availability: 'not_enabled' });
  expect(await listSeriousViolations(page)).toEqual([]);

  await app.pressButton('Devices needing attention');
  expect(await listSeriousViolations(page)).toEqual([]);
});
