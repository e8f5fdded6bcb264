import { compareRoutes } from '@/lib/analysis/compare/compare-scans';
import { listIncidents } from '@/lib/analysis/compare/incidents';
import type { ScanReport } from '@/lib/model/scan';

function listFindingStates({ findings }: ScanReport): string {
  return findings.map(({ id, severity }) => `${id}/${severity}`).join();
}

/** Whether a scan shows an event, a drop, a new route or other findings. Signal noise is none of these. */
export function hasSignificantChange(before: ScanReport, after: ScanReport): boolean {
  return (
    after.changeEvents.length > 0 ||
    listFindingStates(before) !== listFindingStates(after) ||
    listIncidents(before, after).length > 0 ||
    compareRoutes(before.routes, after.routes).length > 0
  );
}
