import {
  createRecord,
  formatMatterNodeKey,
  type ObservedRecord,
  type RecordKind,
} from '@/lib/model/record';
import type { SourceResult } from '@/lib/model/source';
import { findFirstValue, groupBy } from '@/lib/util/collections';

import {
  buildRegistryFields,
  type EntityStates,
  listIdentifiers,
  type RegistryRow,
} from './registry';

const DEVICE_IDENTIFIER = /^deviceid_([\da-f]{16})-([\da-f]{16})-(\d+|matternodedevice)$/;

/** A record with the registry row whose entities show its availability. */
export interface JoinedRecord {
  record: ObservedRecord;
  row: RegistryRow | null;
}

interface RegisteredNode {
  nodeKey: string;
  isBridged: boolean;
  row: RegistryRow;
  /** Nodes with equal serials collapse into one row. */
  sharesRow: boolean;
  /** Of the nodes in one row, the most recently paired that is not bridged. */
  isPrimary: boolean;
}

function listRegisteredNodes(row: RegistryRow): RegisteredNode[] {
  const nodes = listIdentifiers(row, 'matter')
    .sort()
    .flatMap((identifier) => {
      const [, fabricId, nodeId, suffix = ''] =
        DEVICE_IDENTIFIER.exec(identifier.toLowerCase()) ?? [];
      if (!fabricId || !nodeId) return [];
      const endpoint = /^\d/.test(suffix) ? Number(suffix) : undefined;
      return {
        nodeKey: formatMatterNodeKey(fabricId, nodeId, endpoint),
        isBridged: endpoint !== undefined,
      };
    });
  const primary = nodes.findLast((node) => !node.isBridged) ?? nodes.at(-1);
  return nodes.map((node) => ({
    ...node,
    row,
    sharesRow: nodes.length > 1,
    isPrimary: node === primary,
  }));
}

function createRegistryOnlyRecord(
  { nodeKey, isBridged, row }: RegisteredNode,
  states: EntityStates,
): JoinedRecord {
  const record = createRecord('home_assistant', isBridged ? 'bridged' : 'node', nodeKey, {
    ...buildRegistryFields(row, states),
    incomplete: true,
    rawKeys: {
      serialNumber: isBridged ? null : row.device.serial_number,
      matterNodeKeys: [nodeKey],
    },
  });
  return { record, row };
}

function applyRegistryRow(
  record: ObservedRecord,
  { row, sharesRow, isBridged }: RegisteredNode,
): ObservedRecord {
  const { device, room } = row;
  const named = { ...record, userName: sharesRow && isBridged ? null : device.name_by_user, room };
  // Just after the server starts, a node can have no attributes.
  return record.incomplete
    ? {
        ...named,
        nodeLabel: device.name,
        productName: device.model,
        vendorName: device.manufacturer,
      }
    : named;
}

/** The available entities of a shared row describe its only live node, if it has just one. */
function assignSharedRows(joinedRecords: JoinedRecord[]): void {
  for (const sharers of groupBy(joinedRecords, ({ row }) => row).values()) {
    if (sharers.length === 1) continue;
    const liveNodes = sharers.filter(({ record }) => record.kind === 'node' && record.reachable);
    for (const sharer of sharers) {
      if (liveNodes.length > 1 || sharer !== liveNodes[0]) sharer.row = null;
    }
  }
}

/** Gives dumped nodes the owner's names and rooms. Without a full dump, the registry fills the gaps. */
export function joinMatterRecords(
  dump: SourceResult | null,
  rows: readonly RegistryRow[],
  states: EntityStates,
): { joinedRecords: JoinedRecord[]; listedKinds: RecordKind[] } {
  const unjoinedNodes = new Map(
    rows.flatMap(listRegisteredNodes).map((node) => [node.nodeKey, node]),
  );
  const joinedRecords = (dump?.records ?? []).map((record): JoinedRecord => {
    const node = findFirstValue(record.rawKeys.matterNodeKeys, (key) => unjoinedNodes.get(key));
    if (!node) return { record, row: null };
    unjoinedNodes.delete(node.nodeKey);
    return { record: applyRegistryRow(record, node), row: node.row };
  });
  assignSharedRows(joinedRecords);
  if (dump?.listedKinds.includes('node')) return { joinedRecords, listedKinds: dump.listedKinds };

  const primaryNodes = [...unjoinedNodes.values()].filter((node) => node.isPrimary);
  const isFullListing = dump === null && primaryNodes.length === unjoinedNodes.size;
  return {
    joinedRecords: joinedRecords.concat(
      primaryNodes.map((node) => createRegistryOnlyRecord(node, states)),
    ),
    listedKinds: isFullListing ? ['node', 'bridged'] : [],
  };
}
