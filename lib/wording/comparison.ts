import type { RouteChange } from '@/lib/analysis/compare/compare-scans';
import type { Change } from '@/lib/model/change';
import type { Finding } from '@/lib/model/finding';
import type { Scan, ScanReport } from '@/lib/model/scan';

import { describeChange } from './changes';
import { getDeviceName, type NameSource } from './device-names';
import { describeFinding } from './findings';

export interface DeviceSentence {
  text: string;
  detail?: string;
  /** The device that it is about, if any. */
  deviceId: string | null;
}

export function describeChanges(names: NameSource, changes: readonly Change[]): DeviceSentence[] {
  return changes.map((change) => ({
    text: describeChange(names, change),
    deviceId: change.deviceId,
  }));
}

export function describeFindings(
  report: ScanReport,
  findings: readonly Finding[],
): DeviceSentence[] {
  return findings.map((finding) => ({
    text: describeFinding(report, finding).title,
    deviceId: finding.culpritDeviceIds[0] ?? null,
  }));
}

export function describeReroute(
  names: NameSource,
  { deviceId, after }: RouteChange,
): DeviceSentence {
  const name = getDeviceName(names, deviceId);
  const text =
    after.nextHopDeviceId === null
      ? `${name} no longer has a known route`
      : `${name} now connects through ${getDeviceName(names, after.nextHopDeviceId)}`;
  return { text, deviceId };
}

/** Null when the same sources answered both scans in full. */
export function describeSourceDifference(before: Scan, after: Scan): string | null {
  return before.sourcesOk.join() === after.sourcesOk.join()
    ? null
    : 'Different sources answered these two scans, so some differences may not be changes in your home.';
}
