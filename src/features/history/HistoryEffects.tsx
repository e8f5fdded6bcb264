import { useEffect } from 'react';

import { useHomeStore } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';

import { runForegroundTasks } from './run-foreground-tasks';
import { useIsForeground } from './use-is-foreground';
import { useDigestReminder } from '../digest/use-digest-reminder';
import { useSubscriptionStore } from '../subscription/subscription-store';

/** What the app does on its own at launch, on each return to the foreground and on each transaction. */
export function HistoryEffects(): null {
  const services = useServices();
  const runner = useHomeStore((state) => state.runner);
  const syncEntitlement = useSubscriptionStore((state) => state.syncEntitlement);
  const isForeground = useIsForeground();

  useEffect(
    () => services.billing.subscribeToTransactions(() => void syncEntitlement()),
    [services, syncEntitlement],
  );
  useEffect(() => {
    // Failed maintenance loses nothing, and the next opening repeats it.
    if (runner && isForeground) runForegroundTasks(services).catch(() => undefined);
  }, [services, runner, isForeground]);
  useDigestReminder();
  return null;
}
