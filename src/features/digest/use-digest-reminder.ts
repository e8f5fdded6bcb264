import { useEffect } from 'react';

import { listReminderTimes } from '@/lib/history/weeks';
import type { Services } from '@/lib/model/services';
import { DIGEST_REMINDER_TEXT } from '@/lib/wording/digest';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import { navigationRef } from '@/src/navigation/routes';
import { getDialogStore } from '@/src/store/dialog-store';
import { getHomeStore } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';
import { useSetting } from '@/src/store/settings-store';

import { useIsForeground } from '../history/use-is-foreground';

const SCHEDULING_FAILURE = {
  title: 'The Sunday reminder is not set',
  message: 'This phone could not schedule it. Hopsight tries again each time it opens.',
  choices: [],
};

function openCurrentDigest(services: Services): void {
  const { viewedScan, setViewedScan } = getHomeStore(services).getState();
  if (viewedScan) {
    // The digest's device ids are those of the latest scan.
    navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
    setViewedScan(null);
  }
  navigationRef.navigate('Digest', { currentWeek: true });
}

/** Keeps the scheduled reminders in step with the setting and the tier, and handles a tap on one. */
export function useDigestReminder(): void {
  const services = useServices();
  const [digestReminder] = useSetting('digestReminder');
  const isEnabled = useCanUseFeature('digest') && digestReminder;
  const isForeground = useIsForeground();

  // Each return to the foreground extends the schedule, and picks up a change of time zone.
  useEffect(() => {
    if (isEnabled && !isForeground) return;
    const times = isEnabled ? listReminderTimes(services.clock.now()) : [];
    services.reminders
      .replaceSchedule(times.map((at) => ({ at, ...DIGEST_REMINDER_TEXT })))
      .catch(() => isEnabled && getDialogStore(services).getState().showDialog(SCHEDULING_FAILURE));
  }, [services, isEnabled, isForeground]);
  useEffect(
    () => services.reminders.subscribeToOpen(() => openCurrentDigest(services)),
    [services],
  );
}
