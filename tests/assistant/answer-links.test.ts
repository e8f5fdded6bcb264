import { beforeEach, expect, it, vi } from 'vitest';

import { parseAnswerLink } from '@/lib/assistant/answer-link';
import { followAnswerLinks } from '@/src/features/voice/follow-answer-links';

const system = vi.hoisted(() => ({}));

vi.mock('expo-linking', () => ({
  getLinkingURL: () => system.launchUrl,
  clearInitialURL: () => (system.launchUrl = null),
  addEventListener: (_type, listener) => {
    system.emitUrl = (url) => listener({ url });
    return { remove: () => {} };
  },
}));
vi.mock('@/src/navigation/routes', () => ({
  navigationRef: {
    isReady: () => system.isReady,
    navigate: (...route) => system.openedRoutes.push(route),
    addListener: (_type, listener) => {
      system.emitReady = listener;
      return () => {};
    },
  },
}));

beforeEach(() => void Object.assign(system, { launchUrl: null, isReady: true, openedRoutes: [] }));

it.each([
  ['hopsight://answer/score', 'score'],
  ['hopsight://answer/attention/', 'attention'],
  ['hopsight://answer/changes?scan=now', 'changes'],
  ['hopsight://answer/delete', null],
  ['hopsight://answer/constructor', null],
  ['hopsight://answer/score/extra', null],
  ['hopsight://settings', null],
  ['https://example.com/answer/score', null],
  ['', null],
])('parses "%s" as %s', (url, expectedTopic) => {
  expect(parseAnswerLink(url)).toBe(expectedTopic);
});

it('opens a link that arrives while the app runs', () => {
  followAnswerLinks();
  system.emitUrl('hopsight://answer/changes');
  expect(system.openedRoutes).toEqual([['Answer', { topic: 'changes' }]]);
});

it('ignores any other link', () => {
  followAnswerLinks();
  system.emitUrl('hopsight://scan');
  expect(system.openedRoutes).toEqual([]);
});

it('opens the launch link once the navigator is ready', () => {
  Object.assign(system, { launchUrl: 'hopsight://answer/score', isReady: false });
  followAnswerLinks();
  expect(system.openedRoutes).toEqual([]);
  system.isReady = true;
  system.emitReady();
  expect(system.openedRoutes).toEqual([['Answer', { topic: 'score' }]]);
});

it('does not open the launch link again when the navigator remounts', () => {
  system.launchUrl = 'hopsight://answer/score';
  followAnswerLinks()();
  followAnswerLinks();
  expect(system.openedRoutes).toHaveLength(1);
});
