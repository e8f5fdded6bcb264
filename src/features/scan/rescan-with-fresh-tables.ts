import type { ScanReport } from '@/lib/model/scan';
import type { Services } from '@/lib/model/services';
import { assertNotAborted } from '@/lib/util/cancellation';
import { getScanStore } from '@/src/store/scan-store';

/** Scans now, with Home Assistant's link tables re-read where it can. Null when nothing was scanned. */
export async function rescanWithFreshTables(
  services: Services,
  signal: AbortSignal,
): Promise<ScanReport | null> {
  const { startScan, cancelScan } = getScanStore(services).getState();
  // A scan already under way may have read the devices before the user's change.
  await cancelScan();
  assertNotAborted(signal);
  const outcome = await startScan('recheck', signal);
  if (outcome.type === 'failed') throw outcome.error;
  return outcome.type === 'saved' ? outcome.report : null;
}
