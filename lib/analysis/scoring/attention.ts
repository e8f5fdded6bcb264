import type { Device } from '@/lib/model/device';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Timestamp } from '@/lib/model/time';
import { memoizeByReference } from '@/lib/util/collections';

import { THRESHOLDS } from '../thresholds';

/** Unmuted devices that are unreachable, graded D or F, or the culprit of a problem. Culprits first. */
export const listDevicesNeedingAttention = memoizeByReference((report: ScanReport): Device[] => {
  const scoresById = indexScores(report.deviceScores);
  const culpritIds = new Set(
    report.findings
      .filter((finding) => finding.severity === 'problem' && !finding.dismissed)
      .flatMap((finding) => finding.culpritDeviceIds),
  );
  return report.devices
    .filter((device) => {
      if (device.unidentified || device.muted) return false;
      const grade = scoresById.get(device.id)?.grade;
      return (
        device.reachable === false || grade === 'D' || grade === 'F' || culpritIds.has(device.id)
      );
    })
    .sort((first, second) => Number(culpritIds.has(second.id)) - Number(culpritIds.has(first.id)));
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
