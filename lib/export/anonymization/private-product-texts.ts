import { isPlaceholder } from '@/lib/analysis/matching/match-keys';
import type { Device } from '@/lib/model/device';
import type { SourceRecord } from '@/lib/model/match';
import { groupRecordsByDevice } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { normalizeText } from '@/lib/util/text';

/** A shorter serial number occurs in version texts by chance. */
const MIN_KEY_LENGTH = 6;

/** Returns the vendor, model or firmware text, or null when it is private. */
export type ProductTextFilter = (text: string | null) => string | null;

function listProductTexts(records: readonly SourceRecord[]): string[] {
  return records
    .flatMap((record) => [record.vendorName, record.productName, record.firmwareVersion])
    .filter((text) => text !== null);
}

function listHardwareKeys(records: readonly SourceRecord[]): string[] {
  return records
    .flatMap(({ rawKeys }) => [rawKeys.serialNumber, rawKeys.uniqueId, rawKeys.extAddress])
    .filter((key): key is string => key !== null && key.length >= MIN_KEY_LENGTH)
    .map(normalizeText);
}

/**
 * Bridges and software devices may copy the owner's name into a product text. A manufactured node
 * or border router cannot: there, a name that equals the model is the factory's default.
 */
function listCopyableNames(device: Device, records: readonly SourceRecord[]): string[] {
  const isManufacturedNode =
    device.isMatterNode && device.hardwareKeys.vendorId !== null && device.certified !== 'no';
  if (isManufacturedNode || device.isBorderRouter) return [];
  return records
    .flatMap(({ userName, nodeLabel, room }) => [
      userName,
      room,
      device.isMatterNode ? null : nodeLabel,
    ])
    .flatMap((name) => (name ? normalizeText(name) : []));
}

/** A product text is private when it repeats a hardware key, or the owner's name for the device. */
export function createProductTextFilter(report: ScanReport): ProductTextFilter {
  const recordsByDevice = groupRecordsByDevice(report.sourceRecords);
  const textsWithKey = new Set<string>();
  // One device that reports a text under another name shows that the text is the maker's.
  const makerTexts = new Set<string>();
  for (const device of report.devices) {
    const records = recordsByDevice.get(device.id) ?? [];
    const keys = listHardwareKeys(records);
    const names = listCopyableNames(device, records);
    for (const text of listProductTexts(records)) {
      const normalizedText = normalizeText(text);
      if (keys.some((key) => normalizedText.includes(key) && !isPlaceholder(key))) {
        textsWithKey.add(text);
      }
      if (!names.some((name) => normalizedText.includes(name))) makerTexts.add(text);
    }
  }
  return (text) => (text !== null && makerTexts.has(text) && !textsWithKey.has(text) ? text : null);
}
