import { hasInconsistentRssi, type SignalLevel } from '@/lib/analysis/topology/link-quality';
import { buildProtocolPath, type HopMedium } from '@/lib/analysis/topology/protocol-path';
import {
  listCurrentDependentIds,
  type WeakLink,
  type WeakLinkGroup,
} from '@/lib/analysis/topology/weak-links';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { LinkMetrics } from '@/lib/model/thread';

import { formatDeviceNames, getDeviceName } from './device-names';
import { describeReachability } from './devices';
import { formatPercent, formatRssi, joinDetails, NOT_MEASURED } from './format';

export const NO_LINKS_TEXT =
  'No device shared its links in this scan. Home Assistant or a diagnostics file adds them.';

export const CACHED_READINGS_TEXT = 'These readings are cached or from a file, and may be old.';

export const SIGNAL_LABELS: Record<SignalLevel, string> = {
  strong: 'Strong',
  good: 'Good',
  fair: 'Fair',
  weak: 'Weak',
  unknown: 'Unknown',
};

export const WEAK_LINK_GROUP_LABELS: Record<WeakLinkGroup, string> = {
  harmful_in_use: 'Harmful and in use',
  in_use: 'In use',
  spare: 'Spare',
  last_known: 'Last known',
};

export const HOP_MEDIUM_LABELS: Record<HopMedium, string> = {
  thread: 'Thread, signal not measured',
  bridge: 'Bridged',
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  backbone: 'Wi-Fi or Ethernet',
  unknown: 'The rest of the path is not known',
};

export function describeRssi(metrics: Pick<LinkMetrics, 'avgRssi' | 'lastRssi'>): string {
  const rssi = metrics.avgRssi ?? metrics.lastRssi;
  return rssi === null ? NOT_MEASURED : formatRssi(rssi);
}

/** LQI and error rates, with both RSSI readings where the average is doubtful. */
export function describeLinkMetrics(metrics: LinkMetrics): string {
  const { lqi, lastRssi, frameErrorRate, messageErrorRate } = metrics;
  return joinDetails([
    lqi !== null && `LQI ${lqi}`,
    frameErrorRate !== null && `${formatPercent(frameErrorRate)} frame errors`,
    messageErrorRate !== null && `${formatPercent(messageErrorRate)} messages lost`,
    lastRssi !== null &&
      hasInconsistentRssi(metrics) &&
      `doubtful average, last reading ${formatRssi(lastRssi)}`,
  ]);
}

export function describeWeakLinkSuggestion(
  report: ScanReport,
  { link, group, cause, fartherDeviceId }: WeakLink,
): string {
  const reporter = getDeviceName(report, link.fromDeviceId);
  if (group === 'last_known') return `${reporter} is offline; this was its last reading.`;
  if (cause === 'retries_only') return 'Retries only; nothing to do.';
  if (cause === 'interference') {
    return `The signal is fine but messages are lost, which suggests interference. Look for a Wi-Fi router or USB 3 gear close to ${reporter}.`;
  }
  if (fartherDeviceId === null) return 'No route uses this link, so there is nothing to do.';
  const nearerId = fartherDeviceId === link.fromDeviceId ? link.toDeviceId : link.fromDeviceId;
  const knownIds = [fartherDeviceId, nearerId].filter(
    (id) => !indexDevices(report.devices).get(id)?.unidentified,
  );
  if (knownIds.length === 1)
    return `Add a mains-powered Thread device near ${formatDeviceNames(report, knownIds)}.`;
  return `Add a mains-powered Thread device between ${getDeviceName(report, fartherDeviceId)} and ${getDeviceName(report, nearerId)}, or move them closer.`;
}

/** "Hall Sensor: online, through Hall Plug at −71 dBm." */
export function describeConnection(report: ScanReport, deviceId: string): string {
  const device = indexDevices(report.devices).get(deviceId);
  if (!device) return `${getDeviceName(report, deviceId)}: no longer in the home.`;
  const status = `${device.displayName}: ${describeReachability(device).toLowerCase()}`;
  const [firstHop, secondHop] = buildProtocolPath(report, device);
  if (device.reachable === false || !secondHop) return `${status}.`;
  const signal = firstHop?.signal?.avgRssi ? ` at ${describeRssi(firstHop.signal)}` : '';
  return `${status}, through ${secondHop.device.displayName}${signal}.`;
}

export function describeLinkDependents(report: ScanReport, { fartherDeviceId }: WeakLink): string {
  if (fartherDeviceId === null) return 'No device depends on it.';
  const deviceIds = [fartherDeviceId, ...listCurrentDependentIds(report, fartherDeviceId)];
  return `${formatDeviceNames(report, deviceIds, 2)} ${deviceIds.length === 1 ? 'depends' : 'depend'} on it.`;
}
