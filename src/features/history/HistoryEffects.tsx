import { useEffect } from 'react';

import { getSubscriptionStore } from '@/src/features/subscription/subscription-store';
import { useServices } from '@/src/store/services-context';

export function HistoryEffects(): null {
  const services = useServices();
  useEffect(() => {
    const { syncEntitlement } = getSubscriptionStore(services).getState();
    const syncQuietly = (): void => void syncEntitlement().catch(() => undefined);
    syncQuietly();
    return services.billing.subscribeToTransactions(syncQuietly);
  }, [services]);
  return null;
}
