import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import type { Finding } from '@/lib/model/finding';
import type { SourceRecord } from '@/lib/model/match';
import { groupRecordsByDevice, indexDevices } from '@/lib/model/report-index';
import type { Scan, ScanReport } from '@/lib/model/scan';
import type { Timestamp } from '@/lib/model/time';
import { memoizeByReference } from '@/lib/util/collections';

import { listConcernedIds } from '../findings/dismissals';
import { THRESHOLDS } from '../thresholds';

export interface ScanCoverage {
  deviceCount: number;
  /** Devices whose reachability a scan has tested. */
  checkedCount: number;
  isMostlyUnchecked: boolean;
  /** Devices whose state comes from a source that has since stopped reporting. */
  outdatedCount: number;
  /** The newest reading among them. */
  outdatedReadAt: Timestamp | null;
}

export function isOutdatedRecord(scan: Scan, record: SourceRecord): boolean {
  return (
    record.stale &&
    record.kind !== 'announcement' &&
    scan.finishedAt - record.listedAt > THRESHOLDS.outdatedAfterMs
  );
}

function findLatest(times: readonly Timestamp[]): Timestamp | null {
  return times.length > 0 ? times.reduce((latest, time) => Math.max(latest, time)) : null;
}

/** Null when the device's state is current, or was never read. */
function findOutdatedReadAt(report: ScanReport, device: Device | undefined): Timestamp | null {
  if (!device || device.observed || device.reachable === null) return null;
  const records = groupRecordsByDevice(report.sourceRecords).get(device.id) ?? [];
  const observingRecords = records.filter((record) => record.reachable !== null);
  return observingRecords.every((record) => isOutdatedRecord(report.scan, record))
    ? findLatest(observingRecords.map((record) => record.listedAt))
    : null;
}

export const measureScanCoverage = memoizeByReference((report: ScanReport): ScanCoverage => {
  const devices = listIdentifiedDevices(report.devices);
  const checkedCount = devices.filter((device) => device.reachable !== null).length;
  const readTimes = devices.flatMap((device) => findOutdatedReadAt(report, device) ?? []);
  return {
    deviceCount: devices.length,
    checkedCount,
    isMostlyUnchecked: checkedCount < devices.length / 2,
    outdatedCount: readTimes.length,
    outdatedReadAt: findLatest(readTimes),
  };
});

/** The date of a finding that rests on outdated readings alone, else null. */
export function findOutdatedFindingDate(report: ScanReport, finding: Finding): Timestamp | null {
  const readTimes = listConcernedIds(finding).map((deviceId) =>
    findOutdatedReadAt(report, indexDevices(report.devices).get(deviceId)),
  );
  return readTimes.every((time) => time !== null) ? findLatest(readTimes) : null;
}
