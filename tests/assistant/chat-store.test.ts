import { beforeAll, expect, it } from 'vitest';

import { createGroundedReply } from '@/dev/stand-ins/canned-replies';
import { getChatStore, MAX_MESSAGE_COUNT } from '@/src/features/assistant/chat-store';
import { getHomeStore } from '@/src/store/home-store';

import { scanFaultyHome } from './faulty-home';

let home;
beforeAll(async () => {
  home = await scanFaultyHome(40);
});

function createChat() {
  const services = {
    assistant: { generateReply: async ({ prompt }) => createGroundedReply(prompt) },
  };
  const homeStore = getHomeStore(services);
  homeStore.setState({ runner: {}, latestReport: home.report });
  const chatStore = getChatStore(services);
  const listTexts = () => chatStore.getState().messages.map((message) => message.text);
  return { ...chatStore.getState(), chatStore, homeStore, listTexts };
}

it('ignores a second question while a reply is pending', async () => {
  const { askQuestion, listTexts } = createChat();
  await Promise.all([askQuestion('What is offline?'), askQuestion('What is offline?')]);
  expect(listTexts()).toHaveLength(2);
});

it('ignores a blank question', async () => {
  const { askQuestion, listTexts } = createChat();
  await askQuestion('  ');
  expect(listTexts()).toEqual([]);
});

it('answers "why?" with the evidence for the previous answer', async () => {
  const { askQuestion, listTexts } = createChat();
  await askQuestion(`Is ${home.devices.offline.displayName} online?`);
  await askQuestion('why?');
  expect(listTexts().at(-1)).toContain('Its last battery reading was 3%');
});

it('shows no reply after a cancel', async () => {
  const { askQuestion, cancelReply, listTexts } = createChat();
  const pendingAnswer = askQuestion('What is offline?');
  cancelReply();
  await pendingAnswer;
  expect(listTexts()).toEqual(['What is offline?', 'Cancelled']);
});

it('attributes a reply to the scan that it was asked of', async () => {
  const { askQuestion, chatStore, homeStore } = createChat();
  const pendingAnswer = askQuestion('What is offline?');
  homeStore.setState({ latestReport: home.firstReport });
  await pendingAnswer;
  expect(chatStore.getState().messages[1].scanId).toBe(home.report.scan.id);
});

it('drops the chat and a pending reply when the runner is replaced', async () => {
  const { askQuestion, chatStore, homeStore } = createChat();
  const pendingAnswer = askQuestion('What is offline?');
  homeStore.setState({ runner: null });
  await pendingAnswer;
  expect(chatStore.getState()).toMatchObject({ messages: [], isPending: false });
});

it('keeps a bounded number of messages', async () => {
  const { askQuestion, listTexts } = createChat();
  for (let index = 0; index < MAX_MESSAGE_COUNT; index++) await askQuestion('hello');
  expect(listTexts()).toHaveLength(MAX_MESSAGE_COUNT);
});
