import type { Device, FabricSlots } from '@/lib/model/device';
import type { SourceRecord } from '@/lib/model/match';
import type { SourceKind } from '@/lib/model/record';
import type { Timestamp } from '@/lib/model/time';
import { findFirstValue } from '@/lib/util/collections';

import type { DeviceProfile } from './device-profile';

const NAME_SOURCES: SourceKind[] = ['home', 'home_assistant', 'matter'];
const FALLBACK_NAME = 'Matter device';

export function createBlankDevice(id: string, displayName: string, createdAt: Timestamp): Device {
  return {
    id,
    displayName,
    room: null,
    vendorName: null,
    modelName: null,
    firmwareVersion: null,
    category: null,
    hardwareKeys: {
      extAddress: null,
      serialNumber: null,
      vendorId: null,
      productId: null,
      uniqueId: null,
    },
    transport: 'other',
    threadRole: 'none',
    roleInferred: false,
    isBorderRouter: false,
    isMatterNode: false,
    certified: 'unknown',
    lastSeenAt: null,
    createdAt,
    reachable: null,
    observed: false,
    cached: false,
    unidentified: false,
    possibleBorderRouter: false,
    unmatched: false,
    muted: false,
    bridgeDeviceId: null,
    networkId: null,
    partitionId: null,
    rloc16: null,
    threadVersion: null,
    battery: null,
    wifiRssi: null,
    bootReason: null,
    fabricSlots: null,
  };
}

/** Lower is more trusted: current before stale, reached before unreached, live before cached. */
function getTrustRank(record: SourceRecord): number {
  return (record.stale ? 4 : 0) + (record.reachable === false ? 2 : 0) + (record.cached ? 1 : 0);
}

function findOwnerText(records: SourceRecord[], field: 'userName' | 'room'): string | null {
  if (records.length === 1) return records[0]?.[field] ?? null;
  return findFirstValue(NAME_SOURCES, (source) =>
    findFirstValue(records, (record) => (record.source === source ? record[field] : null)),
  );
}

function buildFabricSlots(records: SourceRecord[]): FabricSlots | null {
  const slots: FabricSlots = { usedCount: null, supportedCount: null, visibleCount: 0 };
  const visibleIds: string[] = [];
  records.forEach(({ fabricTable }) => {
    slots.usedCount ??= fabricTable?.usedSlotCount ?? null;
    slots.supportedCount ??= fabricTable?.supportedSlotCount ?? null;
    fabricTable?.entries.forEach(({ id }) => {
      if (!visibleIds.includes(id)) visibleIds.push(id);
    });
  });
  slots.visibleCount = visibleIds.length;
  return slots.visibleCount > 0 || slots.usedCount !== null ? slots : null;
}

/** Copies the values of `record` that `device` still lacks. */
function fillFromRecord(device: Device, record: SourceRecord): void {
  const { hardwareKeys } = device;
  const { rawKeys, thread } = record;
  hardwareKeys.extAddress ??= rawKeys.extAddress;
  hardwareKeys.serialNumber ??= rawKeys.serialNumber;
  hardwareKeys.vendorId ??= rawKeys.vendorId;
  hardwareKeys.productId ??= rawKeys.productId;
  hardwareKeys.uniqueId ??= rawKeys.uniqueId;
  device.vendorName ??= record.vendorName;
  device.modelName ??= record.productName;
  device.firmwareVersion ??= record.firmwareVersion;
  device.category ??= record.category;
  device.battery ??= record.battery;
  device.wifiRssi ??= record.wifiRssi;
  device.bootReason ??= record.bootReason;
  device.isBorderRouter ||= record.kind === 'border_router';
  device.isMatterNode ||= record.kind === 'node';
  device.unmatched ||= record.unmatchedReason !== null;
  if (device.transport === 'other') device.transport = record.transport ?? 'other';
  if (!thread) return;
  if (device.threadRole === 'none') device.threadRole = thread.role ?? 'none';
  device.partitionId ??= thread.partitionId;
  device.rloc16 ??= thread.rloc16;
  device.threadVersion ??= thread.threadVersion;
}

/** Merges the records of one device. History and topology fields keep their blank values. */
export function buildDeviceProfile(
  deviceId: string,
  allRecords: SourceRecord[],
  now: Timestamp,
): DeviceProfile {
  const records = allRecords.filter((record) => !record.leftover);
  if (records.length > 1)
    records.sort((first, second) => getTrustRank(first) - getTrustRank(second));
  const name =
    findOwnerText(records, 'userName') ??
    findFirstValue(records, (record) => record.nodeLabel) ??
    findFirstValue(records, (record) => record.productName);
  const device = createBlankDevice(deviceId, name ?? FALLBACK_NAME, now);
  records.forEach((record) => fillFromRecord(device, record));
  device.room = findOwnerText(records, 'room');
  device.fabricSlots = buildFabricSlots(records);
  const readingsRecord = records.find((record) => record.thread?.neighbors) ?? records[0];
  device.cached = readingsRecord !== undefined && (readingsRecord.cached || readingsRecord.stale);
  if (device.isBorderRouter && device.threadRole === 'none') device.threadRole = 'border_router';
  return { device, records, allRecords };
}
