import { afterEach, beforeAll, expect, it, vi } from 'vitest';

import { createUngroundedReply, createGroundedReply } from '@/dev/stand-ins/canned-replies';
import { answerQuestion, REPLY_TIMEOUT_MS } from '@/lib/assistant/answer-question';
import { CancelledError } from '@/lib/util/cancellation';

import { scanFaultyHome } from './faulty-home';

let home;
beforeAll(async () => {
  home = await scanFaultyHome(40);
});
afterEach(() => vi.useRealTimers());

const createEngine = (createReply) => ({
  generateReply: vi.fn(async ({ prompt }) => createReply(prompt)),
});
const createHangingEngine = () => createEngine(() => new Promise(() => {}));

async function askEngine(
  engine,
  question,
  { report = home.report, signal = new AbortController().signal } = {},
) {
  return (await answerQuestion(engine, { report, question, previous: null }, signal)).content;
}

it('says "Run a scan first" without a scan', async () => {
  const content = await askEngine(createHangingEngine(), 'What is offline?', { report: null });
  expect(content).toEqual({ text: 'Run a scan first', usesHomeData: false, citedDeviceIds: [] });
});

it('refuses an off-topic question without asking the model', async () => {
  expect(await askEngine(createHangingEngine(), "What's the best smart bulb?")).toEqual({
    text: 'I can only answer from your latest scan',
    usesHomeData: false,
    citedDeviceIds: [],
  });
});

it("shows the model's own refusal as the exact text, without the badge", async () => {
  const reply = { text: 'I can only answer from your latest scan. Sorry!', citedDeviceIds: [] };
  expect(
    await askEngine(
      createEngine(() => reply),
      'What is offline?',
    ),
  ).toMatchObject({
    text: 'I can only answer from your latest scan',
    usesHomeData: false,
  });
});

it('says that a device does not exist without asking the model', async () => {
  const { text } = await askEngine(createHangingEngine(), 'Why is the garden camera offline?');
  expect(text).toMatch(/^Nothing in your latest scan matches “garden camera”/);
});

it('shows a true reply with its devices', async () => {
  const content = await askEngine(createEngine(createGroundedReply), 'What is offline?');
  expect(content.fallbackReason).toBeUndefined();
  expect(content.citedDeviceIds).toContain(home.devices.offline.id);
});

it('shows the plain facts in place of a false reply', async () => {
  const { factsText } = await askEngine(createEngine(createGroundedReply), 'What is offline?');
  expect(await askEngine(createEngine(createUngroundedReply), 'What is offline?')).toMatchObject({
    text: factsText,
    fallbackReason: 'rejected',
  });
});

it.each([
  ['rejects', () => Promise.reject(new Error('guardrailViolation'))],
  ['returns a malformed reply', () => ({ text: null })],
])('shows the plain facts when the engine %s', async (_title, createReply) => {
  expect(await askEngine(createEngine(createReply), 'What is offline?')).toMatchObject({
    text: expect.stringContaining('3 of your 40 devices are offline'),
    fallbackReason: 'failed',
  });
});

it('stops an engine that exceeds the timeout', async () => {
  vi.useFakeTimers();
  const engine = createHangingEngine();
  const pendingContent = askEngine(engine, 'What is offline?');
  await vi.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);
  expect((await pendingContent).fallbackReason).toBe('timeout');
  expect(engine.generateReply.mock.calls[0][1].aborted).toBe(true);
});

it('stops the engine on cancel', async () => {
  const engine = createHangingEngine();
  const controller = new AbortController();
  const pendingContent = askEngine(engine, 'What is offline?', { signal: controller.signal });
  controller.abort();
  await expect(pendingContent).rejects.toBeInstanceOf(CancelledError);
  expect(engine.generateReply.mock.calls[0][1].aborted).toBe(true);
});
