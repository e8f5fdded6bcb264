import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { normalizeText } from '@/lib/util/text';

import { formatList } from './format';

export type NameSource = Pick<ScanReport, 'devices' | 'formerDeviceNames'>;

export function getDeviceName(report: NameSource, deviceId: string): string {
  return (
    indexDevices(report.devices).get(deviceId)?.displayName ??
    report.formerDeviceNames[deviceId] ??
    'A removed device'
  );
}

/** Adds the room, unless the name already holds it. */
export function getDeviceNameWithRoom(report: NameSource, deviceId: string): string {
  const name = getDeviceName(report, deviceId);
  const room = indexDevices(report.devices).get(deviceId)?.room;
  return room && !normalizeText(name).includes(normalizeText(room)) ? `${name} (${room})` : name;
}

export function formatDeviceNames(
  report: NameSource,
  deviceIds: readonly string[],
  maxNameCount?: number,
): string {
  return formatList(
    deviceIds.map((id) => getDeviceName(report, id)),
    maxNameCount,
  );
}
