import { listConcernedIds } from '@/lib/analysis/findings/dismissals';
import { listDeviceIdEntries } from '@/lib/export/evidence-device-ids';
import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';

/** The findings that the map can point at: not dismissed, and about at least one device. */
export function listOpenFindings(report: ScanReport): Finding[] {
  return report.findings.filter(
    (finding) => !finding.dismissed && listConcernedIds(finding).length > 0,
  );
}

/** The devices that a finding concerns, and those in its evidence, such as a weak link's other end. */
export function listInvolvedIds(finding: Finding): string[] {
  const evidenceIds = finding.evidence.flatMap(listDeviceIdEntries).map(([, deviceId]) => deviceId);
  return [...listConcernedIds(finding), ...evidenceIds];
}

export function listDeviceFindings(report: ScanReport, deviceId: string): Finding[] {
  return listOpenFindings(report).filter((finding) => listConcernedIds(finding).includes(deviceId));
}
