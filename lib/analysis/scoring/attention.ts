import type { Device } from '@/lib/model/device';
import type { Finding, FindingKind } from '@/lib/model/finding';
import { indexDevices, indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Timestamp } from '@/lib/model/time';
import { listUnique, memoizeByReference } from '@/lib/util/collections';

import { THRESHOLDS } from '../thresholds';

/** The kind of each device's first undismissed problem, for the devices that cause one. */
export const indexProblemKinds = memoizeByReference(
  (findings: readonly Finding[]): ReadonlyMap<string, FindingKind> => {
    const kindsByDeviceId = new Map<string, FindingKind>();
    findings
      .filter((finding) => finding.severity === 'problem' && !finding.dismissed)
      .forEach(({ kind, culpritDeviceIds }) =>
        culpritDeviceIds.forEach((id) => kindsByDeviceId.set(id, kindsByDeviceId.get(id) ?? kind)),
      );
    return kindsByDeviceId;
  },
);

/** Unmuted devices that are unreachable, graded D or F, or the culprit of a problem. Culprits first. */
export const listDevicesNeedingAttention = memoizeByReference((report: ScanReport): Device[] => {
  const scoresById = indexScores(report.deviceScores);
  const culprits = [...indexProblemKinds(report.findings).keys()].flatMap(
    (id) => indexDevices(report.devices).get(id) ?? [],
  );
  const failingDevices = report.devices.filter((device) => {
    const grade = scoresById.get(device.id)?.grade;
    return device.reachable === false || grade === 'D' || grade === 'F';
  });
  return listUnique([...culprits, ...failingDevices]).filter(
    (device) => !device.unidentified && !device.muted,
  );
});

/** Devices that their source last failed to reach, and that have not answered for 3 days. */
export function listNotSeenRecently(report: ScanReport, now: Timestamp): Device[] {
  return report.devices.filter(
    (device) =>
      !device.unidentified &&
      device.reachable === false &&
      now - (device.lastSeenAt ?? device.createdAt) > THRESHOLDS.notSeenAfterMs,
  );
}
