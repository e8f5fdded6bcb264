import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Reminder, Reminders } from '@/lib/model/services';

const CHANNEL = { id: 'weekly-digest', name: 'Weekly digest' };
const ANDROID_OPTIONS = {
  channelId: CHANNEL.id,
  // Added to the project by plugins/with-notification-icon.ts.
  smallIcon: 'notification_icon',
  pressAction: { id: 'default' },
};

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  if (reminders.length === 0) return;
  await notifee.createChannel(CHANNEL);
  for (const { at, title, body } of reminders) {
    // notifee throws on a timestamp in the past.
    if (at <= Date.now()) continue;
    await notifee.createTriggerNotification(
      { id: `reminder-${at}`, title, body, android: ANDROID_OPTIONS },
      { type: TriggerType.TIMESTAMP, timestamp: at },
    );
  }
}

/** Call once, at launch: notifee needs its background handler before any component mounts. */
export function createReminders(): Reminders {
  const runExclusively = pLimit(1);
  const listeners = new Set<() => void>();
  let hasUndeliveredPress = false;

  function deliverPress(): void {
    hasUndeliveredPress = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) deliverPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((notification) => {
      if (notification) deliverPress();
    });
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    replaceSchedule: (reminders) => runExclusively(scheduleReminders, reminders),
    subscribeToOpen(listener) {
      listeners.add(listener);
      if (hasUndeliveredPress) deliverPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
