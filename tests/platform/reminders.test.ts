import notifee, { EventType } from '@notifee/react-native';
import { beforeEach, expect, it, vi } from 'vitest';

import { DAY_MS } from '@/lib/model/time';
import { createReminders } from '@/src/platform/reminders';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@notifee/react-native', () => ({
  default: {},
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
}));

let scheduledTitles;

beforeEach(() => {
  scheduledTitles = [];
  Object.assign(notifee, {
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
    getInitialNotification: vi.fn().mockResolvedValue(null),
    createChannel: vi.fn(),
    cancelTriggerNotifications: async () => scheduledTitles.splice(0),
    createTriggerNotification: async ({ title }) => scheduledTitles.push(title),
  });
});

const createReminder = (title, daysAhead) => ({
  title,
  body: '',
  at: Date.now() + daysAhead * DAY_MS,
});

it('skips a reminder whose time has passed', async () => {
  await createReminders().replaceSchedule([createReminder('past', -1), createReminder('next', 6)]);
  expect(scheduledTitles).toEqual(['next']);
});

it('applies overlapping replacements in call order', async () => {
  const { replaceSchedule } = createReminders();
  await Promise.all([replaceSchedule([createReminder('next', 6)]), replaceSchedule([])]);
  expect(scheduledTitles).toEqual([]);
});

it('delivers the press that launched the app once, to the first subscriber', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: {} });
  const reminders = createReminders();
  await new Promise(setImmediate);
  const [firstListener, secondListener] = [vi.fn(), vi.fn()];
  reminders.subscribeToOpen(firstListener);
  reminders.subscribeToOpen(secondListener);
  expect(firstListener).toHaveBeenCalledOnce();
  expect(secondListener).not.toHaveBeenCalled();
});

it.each([
  ['PRESS', 1],
  ['DISMISSED', 0],
])('calls the listener for a background %s event %i times', async (typeName, expectedCallCount) => {
  const listener = vi.fn();
  createReminders().subscribeToOpen(listener);
  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await emitEvent({ type: EventType[typeName] });
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
