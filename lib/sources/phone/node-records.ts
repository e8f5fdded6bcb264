import { createRecord, type ObservedRecord } from '@/lib/model/record';
import { CLUSTER } from '@/lib/sources/matter/attribute-ids';
import { decodeNode } from '@/lib/sources/matter/decode-node';

import type { NodePlan } from './plan-node-reads';
import type { NodeReading } from './read-node';
import { isFailedRead } from './read-outcome';

export interface NodeResult {
  plan: NodePlan;
  reading: NodeReading;
}

/** Null when every read was refused, or none was sent. */
function getReachability({ attributes, outcomesByClusterId }: NodeReading): boolean | null {
  if (Object.keys(attributes).length > 0) return true;
  return outcomesByClusterId.get(CLUSTER.basicInformation) === 'timeout' ? false : null;
}

/** A bridged device that could not be read must not be taken for a removed one. */
function listUnreadBridgedRecords(
  { plan, reading }: NodeResult,
  decodedRecords: ObservedRecord[],
): ObservedRecord[] {
  const outcome = reading.outcomesByClusterId.get(CLUSTER.bridgedBasicInformation);
  if (outcome && !isFailedRead(outcome)) return [];
  const decodedIds = new Set(decodedRecords.map((record) => record.id));
  const reachable = getReachability(reading) === false ? false : null;
  return plan.knownBridgedRecords
    .filter(({ id }) => !decodedIds.has(id))
    .map(({ id, bridgeRecordId }) => ({
      ...createRecord('matter', 'bridged', id, { reachable, bridgeRecordId }),
      id,
    }));
}

/** The node's record, followed by one per bridged device. */
export function buildNodeRecords(homeId: string, result: NodeResult): ObservedRecord[] {
  const { plan, reading } = result;
  const records = decodeNode(
    {
      nodeId: plan.nodeId,
      fabricScope: homeId,
      reachable: getReachability(reading),
      isBridge: reading.isBridge,
      rounded: false,
      attributes: reading.attributes,
    },
    'matter',
  );
  const outcomes = [...reading.outcomesByClusterId.values()];
  if (outcomes.length > 0 && !outcomes.some(isFailedRead)) return records;
  return [...records, ...listUnreadBridgedRecords(result, records)].map((record) => ({
    ...record,
    incomplete: true,
  }));
}
