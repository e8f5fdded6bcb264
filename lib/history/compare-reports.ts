import {
  compareRoutes,
  compareScans,
  type RouteChange,
} from '@/lib/analysis/compare/compare-scans';
import type { Change } from '@/lib/model/change';
import type { Finding } from '@/lib/model/finding';
import { groupRecordsByDevice, indexDevices, indexRecords } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { splitByDirection } from './change-direction';

export interface ReportComparison {
  worse: Change[];
  improved: Change[];
  /** Devices added or removed, and changed roles. */
  neutral: Change[];
  /** Reachable devices that have another next hop. */
  reroutes: RouteChange[];
  newFindings: Finding[];
  /** Findings of the earlier report, which words them. */
  resolvedFindings: Finding[];
}

/** True for a device of `report` that a merge or split has regrouped in `otherReport`. */
function isRegrouped(deviceId: string, report: ScanReport, otherReport: ScanReport): boolean {
  const records = groupRecordsByDevice(report.sourceRecords).get(deviceId) ?? [];
  return records.some((record) => indexRecords(otherReport.sourceRecords).has(record.id));
}

function listExclusiveFindings(report: ScanReport, otherReport: ScanReport): Finding[] {
  const otherIds = new Set(otherReport.findings.map((finding) => finding.id));
  return report.findings.filter((finding) => !finding.dismissed && !otherIds.has(finding.id));
}

/** How two scans of one home differ, however far apart they are. */
export function compareReports(before: ScanReport, after: ScanReport): ReportComparison {
  const changes = compareScans(before, after);
  return {
    ...splitByDirection(changes),
    neutral: changes.filter(
      ({ kind, deviceId }) =>
        kind === 'role_changed' ||
        (kind === 'added' && !isRegrouped(deviceId, after, before)) ||
        (kind === 'removed' && !isRegrouped(deviceId, before, after)),
    ),
    reroutes: compareRoutes(before.routes, after.routes).filter(
      (change) =>
        change.before.nextHopDeviceId !== change.after.nextHopDeviceId &&
        indexDevices(after.devices).get(change.deviceId)?.reachable,
    ),
    newFindings: listExclusiveFindings(after, before),
    resolvedFindings: listExclusiveFindings(before, after),
  };
}
