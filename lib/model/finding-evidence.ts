import { z } from 'zod';

import { BOOT_REASONS, SOURCE_KINDS } from './record';

const count = z.number();
const measurement = z.number().nullable();
const deviceId = z.string();
const source = z.enum(SOURCE_KINDS);

/**
 * One fact behind a finding. It holds only numbers, enums and device ids, so no name can pass
 * Anonymize through it. Every field that holds a device id is named `deviceId` or `…DeviceId`.
 */
export const findingEvidenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('all_nodes_unreachable'),
    source,
    nodeCount: count,
    ipNodeCount: count,
  }),
  z.object({
    kind: z.literal('thread_nodes_unreachable'),
    source,
    nodeCount: count,
    reachableIpNodeCount: count,
  }),
  z.object({ kind: z.literal('not_announced'), deviceId, remainingBorderRouterCount: count }),
  z.object({ kind: z.literal('unreachable'), deviceId, lastSeenAt: measurement }),
  z.object({ kind: z.literal('dependents_unreachable'), deviceId, dependentCount: count }),
  z.object({ kind: z.literal('last_parent'), parentDeviceId: deviceId, avgRssi: measurement }),
  z.object({ kind: z.literal('battery'), percent: measurement, isLow: z.boolean() }),
  z.object({ kind: z.literal('partitions'), sideSizes: z.array(count) }),
  z.object({ kind: z.literal('partition_ids_may_be_old') }),
  z.object({ kind: z.literal('shared_drops'), deviceId, dropCount: count, dependentCount: count }),
  z.object({ kind: z.literal('drops'), dropCount: count, detachCount: count }),
  z.object({ kind: z.literal('home_wide_drops'), dropCount: count, deviceCount: count }),
  z.object({
    kind: z.literal('reboots'),
    rebootCount: count,
    sharedRebootCount: count,
    bootReason: z.enum(BOOT_REASONS).nullable(),
  }),
  z.object({
    kind: z.literal('lossy_strong_links'),
    deviceId,
    lossyCount: count,
    strongCount: count,
  }),
  z.object({
    kind: z.literal('busy_channel'),
    deviceId,
    busyRate: z.number(),
    ccaRate: measurement,
  }),
  z.object({
    kind: z.literal('link'),
    fromDeviceId: deviceId,
    toDeviceId: deviceId,
    avgRssi: measurement,
    lqi: measurement,
    lqiOut: measurement,
    messageErrorRate: measurement,
  }),
  z.object({ kind: z.literal('route_estimated') }),
  z.object({
    kind: z.literal('source_disagreement'),
    reachingSource: source,
    failingSource: source,
    deviceCount: count,
  }),
  z.object({ kind: z.literal('network'), memberDeviceId: deviceId, deviceCount: count }),
  z.object({ kind: z.literal('fabric_slots'), usedCount: count, supportedCount: count }),
  z.object({ kind: z.literal('unreachable_duplicate'), source }),
  z.object({ kind: z.literal('sole_path'), routerCount: count, isOnlyBorderRouter: z.boolean() }),
]);

export type FindingEvidence = z.infer<typeof findingEvidenceSchema>;
