import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

export interface Incident {
  deviceId: string;
  kind: 'reboot' | 'drop';
}

/** Reboots and drops between two scans, also those that only counters or history show. */
export function listIncidents(before: ScanReport, after: ScanReport): Incident[] {
  return after.deviceScores.flatMap(({ deviceId, evidence }): Incident[] => {
    const earlier = indexScores(before.deviceScores).get(deviceId)?.evidence;
    if (!earlier) return [];
    if (evidence.rebootCount > earlier.rebootCount) return [{ deviceId, kind: 'reboot' }];
    const hasDropped =
      (evidence.dropTimes.at(-1) ?? 0) > (earlier.dropTimes.at(-1) ?? 0) ||
      evidence.detachCount > earlier.detachCount;
    return hasDropped ? [{ deviceId, kind: 'drop' }] : [];
  });
}
