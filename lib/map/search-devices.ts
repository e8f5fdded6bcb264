import { EMPTY_FILTER, filterDevices } from '@/lib/analysis/devices/filter-devices';
import type { Device } from '@/lib/model/device';
import type { ScanReport } from '@/lib/model/scan';
import { normalizeText } from '@/lib/util/text';

/** The Devices tab's search, followed by the unidentified nodes, which only the map shows. */
export function searchMapDevices(report: ScanReport, query: string): Device[] {
  const unidentified = report.devices.filter(
    (device) =>
      device.unidentified && normalizeText(device.displayName).includes(normalizeText(query)),
  );
  return [...filterDevices(report, { ...EMPTY_FILTER, query }), ...unidentified];
}
