import { isAutomaticScanDue } from '@/lib/history/automatic-scan';
import { maintainHistory } from '@/lib/history/maintain-history';
import type { Services } from '@/lib/model/services';
import { getHomeStore } from '@/src/store/home-store';
import { getScanStore } from '@/src/store/scan-store';
import { getSettingsStore } from '@/src/store/settings-store';

import { getSubscriptionStore } from '../subscription/subscription-store';

/** Checks the entitlement, scans if a scan is due, and then archives and prunes history. */
export async function runForegroundTasks(services: Services): Promise<void> {
  const settingsStore = getSettingsStore(services);
  const { runner, latestReport } = getHomeStore(services).getState();
  if (!runner) return;

  const pendingSync = getSubscriptionStore(services).getState().syncEntitlement();
  if (isAutomaticScanDue(settingsStore.getState().settings, latestReport, services.clock.now())) {
    await getScanStore(services).getState().startScan('automatic');
  }
  // A subscription bought on another phone must be known before anything is pruned.
  await pendingSync;
  await maintainHistory(runner.documents, settingsStore.getState().settings, services.clock.now());
}
