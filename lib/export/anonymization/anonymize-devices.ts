import type { Device } from '@/lib/model/device';
import type { SourceRecord } from '@/lib/model/match';
import type { FabricEntry, HardwareKeys } from '@/lib/model/record';
import type { NeighborRow, ThreadDiagnostics } from '@/lib/model/thread';

import type { ProductTextFilter } from './private-product-texts';
import type { Pseudonyms } from './pseudonyms';

const VERSION_NUMBER = /^\d{1,2}(\.\d{1,2}){0,2}$/;

/** A border router announces its Thread version as free text. */
function filterThreadVersion(version: string | null): string | null {
  return version !== null && VERSION_NUMBER.test(version) ? version : null;
}

function anonymizeHardwareKeys(keys: HardwareKeys, { hashKey }: Pseudonyms): HardwareKeys {
  return {
    extAddress: hashKey(keys.extAddress),
    serialNumber: hashKey(keys.serialNumber),
    vendorId: keys.vendorId,
    productId: keys.productId,
    uniqueId: hashKey(keys.uniqueId),
  };
}

function anonymizeNeighborRow(row: NeighborRow, { hashKey }: Pseudonyms): NeighborRow {
  return {
    extAddress: hashKey(row.extAddress),
    rloc16: row.rloc16,
    role: row.role,
    isChild: row.isChild,
    ageSeconds: row.ageSeconds,
    avgRssi: row.avgRssi,
    lastRssi: row.lastRssi,
    lqi: row.lqi,
    lqiOut: row.lqiOut,
    frameErrorRate: row.frameErrorRate,
    messageErrorRate: row.messageErrorRate,
  };
}

function anonymizeThread(thread: ThreadDiagnostics, pseudonyms: Pseudonyms): ThreadDiagnostics {
  return {
    role: thread.role,
    extPanId: pseudonyms.getNetworkId(thread.extPanId),
    networkName: pseudonyms.getNetworkName(thread.networkName),
    channel: thread.channel,
    partitionId: pseudonyms.hashPartitionId(thread.partitionId),
    leaderRouterId: thread.leaderRouterId,
    rloc16: thread.rloc16,
    threadVersion: filterThreadVersion(thread.threadVersion),
    neighbors: thread.neighbors?.map((row) => anonymizeNeighborRow(row, pseudonyms)) ?? null,
    counters: thread.counters,
    rounded: thread.rounded,
  };
}

export function anonymizeFabricEntry(entry: FabricEntry, { hashKey }: Pseudonyms): FabricEntry {
  return {
    id: hashKey(entry.id),
    fabricIndex: entry.fabricIndex,
    vendorId: entry.vendorId,
    label: null,
  };
}

export function anonymizeRecord(
  record: SourceRecord,
  pseudonyms: Pseudonyms,
  filterProductText: ProductTextFilter,
): SourceRecord {
  const { rawKeys, thread, fabricTable } = record;
  const alias = pseudonyms.getDeviceName(record.deviceId);
  return {
    id: pseudonyms.getRecordId(record.id),
    deviceId: pseudonyms.getDeviceId(record.deviceId),
    source: record.source,
    sourceName: alias,
    channel: record.channel,
    kind: record.kind,
    cached: record.cached,
    incomplete: record.incomplete,
    reachable: record.reachable,
    userName: record.userName === null ? null : alias,
    nodeLabel: record.nodeLabel === null ? null : alias,
    productName: filterProductText(record.productName),
    vendorName: filterProductText(record.vendorName),
    room: null,
    firmwareVersion: filterProductText(record.firmwareVersion),
    category: record.category,
    rawKeys: {
      ...anonymizeHardwareKeys(rawKeys, pseudonyms),
      matterNodeKeys: rawKeys.matterNodeKeys.map((key) => pseudonyms.hashKey(key)),
      borderAgentId: pseudonyms.hashLongKey(rawKeys.borderAgentId),
    },
    bridgeRecordId: pseudonyms.getRecordId(record.bridgeRecordId),
    transport: record.transport,
    thread: thread && anonymizeThread(thread, pseudonyms),
    rebootCount: record.rebootCount,
    bootReason: record.bootReason,
    battery: record.battery,
    wifiRssi: record.wifiRssi,
    fabricTable: fabricTable && {
      entries: fabricTable.entries.map((entry) => anonymizeFabricEntry(entry, pseudonyms)),
      usedSlotCount: fabricTable.usedSlotCount,
      supportedSlotCount: fabricTable.supportedSlotCount,
    },
    matchConfidence: record.matchConfidence,
    matchState: record.matchState,
    unmatchedReason: record.unmatchedReason,
    candidateRecordIds: record.candidateRecordIds.map((id) => pseudonyms.getRecordId(id)),
    leftover: record.leftover,
    stale: record.stale,
    listedAt: record.listedAt,
  };
}

export function anonymizeDevice(
  device: Device,
  pseudonyms: Pseudonyms,
  filterProductText: ProductTextFilter,
): Device {
  return {
    id: pseudonyms.getDeviceId(device.id),
    displayName: pseudonyms.getDeviceName(device.id),
    room: null,
    vendorName: filterProductText(device.vendorName),
    modelName: filterProductText(device.modelName),
    firmwareVersion: filterProductText(device.firmwareVersion),
    category: device.category,
    hardwareKeys: anonymizeHardwareKeys(device.hardwareKeys, pseudonyms),
    transport: device.transport,
    threadRole: device.threadRole,
    roleInferred: device.roleInferred,
    isBorderRouter: device.isBorderRouter,
    isMatterNode: device.isMatterNode,
    certified: device.certified,
    lastSeenAt: device.lastSeenAt,
    createdAt: device.createdAt,
    reachable: device.reachable,
    observed: device.observed,
    cached: device.cached,
    unidentified: device.unidentified,
    possibleBorderRouter: device.possibleBorderRouter,
    unmatched: device.unmatched,
    muted: device.muted,
    bridgeDeviceId: pseudonyms.getDeviceId(device.bridgeDeviceId),
    networkId: pseudonyms.getNetworkId(device.networkId),
    partitionId: pseudonyms.hashPartitionId(device.partitionId),
    rloc16: device.rloc16,
    threadVersion: filterThreadVersion(device.threadVersion),
    battery: device.battery,
    wifiRssi: device.wifiRssi,
    bootReason: device.bootReason,
    fabricSlots: device.fabricSlots,
  };
}
