import { formatMatterNodeKey, formatRecordId, type ObservedRecord } from '@/lib/model/record';
import { isRouterRole } from '@/lib/model/thread';
import { groupBy, indexBy } from '@/lib/util/collections';

import { getMatterNodeId } from './accessory-record';
import { isSleepyDevice } from './is-sleepy-device';
import type { LoadedHome } from './load-home';

export interface NodePlan {
  /** 16 lower-case hex digits. */
  nodeId: string;
  isSleepy: boolean;
  isReachableInHomeKit: boolean;
  hasBridgedAccessories: boolean;
  knownRecord: ObservedRecord | undefined;
  knownBridgedRecords: ObservedRecord[];
}

/** Routers hold most of the links, so they go first. Sleepy devices are slow, so they go last. */
function getReadPriority(plan: NodePlan): number {
  if (isRouterRole(plan.knownRecord?.thread?.role ?? null)) return 0;
  return plan.isSleepy ? 2 : 1;
}

/** One plan per Matter node, in read order. A bridge and its accessories are one node. */
export function planNodeReads(
  { homeId, accessories }: LoadedHome,
  knownRecords: readonly ObservedRecord[],
): NodePlan[] {
  const knownRecordsById = indexBy(knownRecords, (record) => record.id);
  const knownRecordsByBridgeId = groupBy(knownRecords, (record) => record.bridgeRecordId);
  return [...groupBy(accessories, getMatterNodeId)]
    .map(([nodeId, nodeAccessories]): NodePlan => {
      const recordId = formatRecordId('matter', 'node', formatMatterNodeKey(homeId, nodeId));
      const knownRecord = knownRecordsById.get(recordId);
      return {
        nodeId,
        isSleepy: nodeAccessories.some(
          (accessory) => !accessory.isBridged && isSleepyDevice(accessory, knownRecord),
        ),
        isReachableInHomeKit: nodeAccessories.some((accessory) => accessory.isReachable),
        hasBridgedAccessories: nodeAccessories.some((accessory) => accessory.isBridged),
        knownRecord,
        knownBridgedRecords: knownRecordsByBridgeId.get(recordId) ?? [],
      };
    })
    .sort((first, second) => getReadPriority(first) - getReadPriority(second));
}
