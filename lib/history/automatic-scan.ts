import type { ScanReport } from '@/lib/model/scan';
import type { Settings } from '@/lib/model/settings';
import { HOUR_MS, type Timestamp } from '@/lib/model/time';

const MAX_SCAN_AGE_MS = 6 * HOUR_MS;

/** File-only use has not triggered the system's permission prompts yet. */
function hasReadLiveSource({ scan, sourceRecords }: ScanReport): boolean {
  return [...scan.sourceStatuses, ...sourceRecords].some(({ channel }) => channel !== 'file');
}

export function isAutomaticScanDue(
  { autoScan, onboardingComplete }: Settings,
  latestReport: ScanReport | null,
  now: Timestamp,
): boolean {
  if (!autoScan || !onboardingComplete || !latestReport) return false;
  // After the clock is set back, a scan dated in the future must not suspend scanning until then.
  const scanAgeMs = Math.abs(now - latestReport.scan.finishedAt);
  return scanAgeMs > MAX_SCAN_AGE_MS && hasReadLiveSource(latestReport);
}
