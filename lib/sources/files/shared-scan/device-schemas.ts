import { z } from 'zod';

import { CERTIFIED_VALUES } from '@/lib/model/certification';
import type { Device, Fabric } from '@/lib/model/device';
import { MATCH_STATES, type SourceRecord, UNMATCHED_REASONS } from '@/lib/model/match';
import {
  BOOT_REASONS,
  DEVICE_CATEGORIES,
  RECORD_KINDS,
  SOURCE_CHANNELS,
  SOURCE_KINDS,
  TRANSPORTS,
} from '@/lib/model/record';
import { THREAD_ROLES } from '@/lib/model/thread';

import {
  count,
  deviceId,
  deviceIds,
  flag,
  linkMetricsShape,
  nullableCount,
  nullableText,
  rate,
  rssi,
  timestamp,
  uint64Hex,
} from './value-schemas';

const routingRole = z.enum(THREAD_ROLES).exclude(['border_router', 'none']).nullable();

const hardwareKeysSchema = z.object({
  extAddress: uint64Hex.nullable(),
  serialNumber: nullableText,
  vendorId: nullableCount,
  productId: nullableCount,
  uniqueId: nullableText,
});

const fabricEntrySchema = z.object({
  id: z.string(),
  fabricIndex: nullableCount,
  vendorId: nullableCount,
  label: nullableText,
});

const neighborRowSchema = z.object({
  ...linkMetricsShape,
  extAddress: uint64Hex.nullable(),
  rloc16: nullableCount,
  role: routingRole,
  isChild: flag,
  ageSeconds: nullableCount,
});

const threadSchema = z.object({
  role: routingRole,
  extPanId: uint64Hex.nullable(),
  networkName: nullableText,
  channel: nullableCount,
  partitionId: nullableCount,
  leaderRouterId: nullableCount,
  rloc16: nullableCount,
  threadVersion: nullableText,
  neighbors: z.array(neighborRowSchema).nullable(),
  counters: z
    .object({
      detachCount: nullableCount,
      parentChangeCount: nullableCount,
      txTotalCount: nullableCount,
      txBusyChannelCount: nullableCount,
      txCcaCount: nullableCount,
    })
    .nullable(),
  rounded: flag,
});

/** The fields that a device takes over from its records. */
const commonShape = {
  room: nullableText,
  vendorName: nullableText,
  firmwareVersion: nullableText,
  category: z.enum(DEVICE_CATEGORIES).nullable(),
  reachable: flag.nullable(),
  cached: flag,
  battery: z.object({ percent: z.number().min(0).max(100).nullable(), isLow: flag }).nullable(),
  wifiRssi: rssi,
  bootReason: z.enum(BOOT_REASONS).nullable(),
};

export const deviceSchema: z.ZodType<Device> = z.object({
  id: deviceId,
  displayName: z.string(),
  modelName: nullableText,
  ...commonShape,
  hardwareKeys: hardwareKeysSchema,
  transport: z.enum(TRANSPORTS),
  threadRole: z.enum(THREAD_ROLES),
  roleInferred: flag,
  isBorderRouter: flag,
  isMatterNode: flag,
  certified: z.enum(CERTIFIED_VALUES),
  lastSeenAt: timestamp.nullable(),
  createdAt: timestamp,
  observed: flag,
  unidentified: flag,
  possibleBorderRouter: flag,
  unmatched: flag,
  muted: flag,
  bridgeDeviceId: deviceId.nullable(),
  networkId: nullableText,
  partitionId: nullableCount,
  rloc16: nullableCount,
  threadVersion: nullableText,
  fabricSlots: z
    .object({ usedCount: nullableCount, supportedCount: nullableCount, visibleCount: count })
    .nullable(),
});

export const sourceRecordSchema: z.ZodType<SourceRecord> = z.object({
  id: z.string(),
  deviceId,
  source: z.enum(SOURCE_KINDS),
  sourceName: z.string(),
  channel: z.enum(SOURCE_CHANNELS),
  kind: z.enum(RECORD_KINDS),
  incomplete: flag,
  userName: nullableText,
  nodeLabel: nullableText,
  productName: nullableText,
  ...commonShape,
  rawKeys: hardwareKeysSchema.extend({
    matterNodeKeys: z.array(z.string()),
    borderAgentId: nullableText,
  }),
  bridgeRecordId: nullableText,
  transport: z.enum(TRANSPORTS).nullable(),
  thread: threadSchema.nullable(),
  rebootCount: nullableCount,
  fabricTable: z
    .object({
      entries: z.array(fabricEntrySchema),
      usedSlotCount: nullableCount,
      supportedSlotCount: nullableCount,
    })
    .nullable(),
  matchConfidence: rate,
  matchState: z.enum(MATCH_STATES),
  unmatchedReason: z.enum(UNMATCHED_REASONS).nullable(),
  candidateRecordIds: z.array(z.string()),
  leftover: flag,
  stale: flag,
  listedAt: timestamp,
});

export const fabricSchema: z.ZodType<Fabric> = fabricEntrySchema.extend({ deviceIds });
