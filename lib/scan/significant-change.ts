import { compareRoutes } from '@/lib/analysis/compare/compare-scans';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

function listFindingStates({ findings }: ScanReport): string {
  return findings.map(({ id, severity }) => `${id}/${severity}`).join();
}

function hasNewIncident(before: ScanReport, after: ScanReport): boolean {
  return after.deviceScores.some(({ deviceId, evidence }) => {
    const earlier = indexScores(before.deviceScores).get(deviceId)?.evidence;
    return (
      !earlier ||
      (evidence.dropTimes.at(-1) ?? 0) > (earlier.dropTimes.at(-1) ?? 0) ||
      evidence.rebootCount > earlier.rebootCount ||
      evidence.detachCount > earlier.detachCount
    );
  });
}

/** Whether a scan shows an event, a drop, a new route or other findings. Signal noise is none of these. */
export function hasSignificantChange(before: ScanReport, after: ScanReport): boolean {
  return (
    after.changeEvents.length > 0 ||
    listFindingStates(before) !== listFindingStates(after) ||
    hasNewIncident(before, after) ||
    compareRoutes(before.routes, after.routes).length > 0
  );
}
