import type { Device } from '@/lib/model/device';
import { indexDevices, indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Timestamp } from '@/lib/model/time';
import { listUnique, memoizeByReference } from '@/lib/util/collections';

import { THRESHOLDS } from '../thresholds';

/** Unmuted devices that are unreachable, graded D or F, or the culprit of a problem. Culprits first. */
export const listDevicesNeedingAttention = memoizeByReference((report: ScanReport): Device[] => {
  const scoresById = indexScores(report.deviceScores);
  const culprits = report.findings
    .filter((finding) => finding.severity === 'problem' && !finding.dismissed)
    .flatMap((finding) => finding.culpritDeviceIds)
    .flatMap((id) => indexDevices(report.devices).get(id) ?? []);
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
