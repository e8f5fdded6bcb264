import { useEffect, useState } from 'react';

import { SECOND_MS, type Timestamp } from '@/lib/model/time';
import { getHomeStore } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';

/** The current time, refreshed every `intervalMs` and with every scan. */
export function useNow(intervalMs = 30 * SECOND_MS): Timestamp {
  const services = useServices();
  const [now, setNow] = useState(services.clock.now);
  useEffect(() => {
    const refreshNow = (): void => setNow(services.clock.now());
    const timer = setInterval(refreshNow, intervalMs);
    const unsubscribe = getHomeStore(services).subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services, intervalMs]);
  return now;
}
