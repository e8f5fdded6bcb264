import { listConcernedIds } from '@/lib/analysis/findings/dismissals';
import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';

/** The findings that the map can point at: not dismissed, and about at least one device. */
export function listOpenFindings(report: ScanReport): Finding[] {
  return report.findings.filter(
    (finding) => !finding.dismissed && listConcernedIds(finding).length > 0,
  );
}

export function listDeviceFindings(report: ScanReport, deviceId: string): Finding[] {
  return listOpenFindings(report).filter((finding) => listConcernedIds(finding).includes(deviceId));
}
