import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import type { Grade } from '@/lib/model/grade';
import type { Transport } from '@/lib/model/record';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { ThreadRole } from '@/lib/model/thread';
import { compareText, memoizeByReference } from '@/lib/util/collections';
import { normalizeText } from '@/lib/util/text';

import { listDevicesNeedingAttention } from '../scoring/attention';

export interface DeviceFilter {
  query: string;
  transport: Transport | null;
  role: ThreadRole | null;
  grade: Grade | null;
  unmatchedOnly: boolean;
}

export const EMPTY_FILTER: DeviceFilter = {
  query: '',
  transport: null,
  role: null,
  grade: null,
  unmatchedOnly: false,
};

/** Devices that need attention first, then by name, with "Lamp 2" before "Lamp 10". */
const buildSearchEntries = memoizeByReference((report: ScanReport) => {
  const needingAttention = new Set(listDevicesNeedingAttention(report));
  return listIdentifiedDevices(report.devices)
    .map((device) => {
      const { displayName, room, vendorName, modelName } = device;
      const sortName = normalizeText(displayName).replace(/\d+/g, (digits) =>
        digits.padStart(6, '0'),
      );
      return {
        device,
        sortKey: (needingAttention.has(device) ? '0' : '1') + sortName,
        searchText: normalizeText([displayName, room, vendorName, modelName].join(' ')),
      };
    })
    .sort((first, second) => compareText(first.sortKey, second.sortKey));
});

function hasRole(device: Device, role: ThreadRole): boolean {
  return role === 'border_router' ? device.isBorderRouter : device.threadRole === role;
}

/** The identified devices whose name, room, maker or model holds every word of the query. */
export function filterDevices(report: ScanReport, filter: DeviceFilter): Device[] {
  const { transport, role, grade, unmatchedOnly } = filter;
  const words = normalizeText(filter.query).split(/\s+/);
  const scoresById = indexScores(report.deviceScores);
  return buildSearchEntries(report)
    .filter(
      ({ device, searchText }) =>
        words.every((word) => searchText.includes(word)) &&
        (transport === null || device.transport === transport) &&
        (role === null || hasRole(device, role)) &&
        (grade === null || scoresById.get(device.id)?.grade === grade) &&
        (!unmatchedOnly || device.unmatched),
    )
    .map(({ device }) => device);
}
