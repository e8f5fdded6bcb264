import type { MatchDecision } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import { appendToGroup, groupBy, indexBy } from '@/lib/util/collections';
import { DisjointSets } from '@/lib/util/disjoint-sets';
import { normalizeText } from '@/lib/util/text';

import { areKeptApart, listDecidedRecordIds } from './match-decisions';
import { getScopeBit, listMatchKeys, SERIAL_KEY_PREFIX } from './match-keys';
import { RecordGroups } from './record-groups';

export interface RecordMatch {
  recordId: string;
  keys: string[];
  nameKey: string;
  /** Records linked by any key or decision. Nothing outside a cluster affects its groups. */
  clusterId: string;
  /** Records that are one device. */
  groupId: string;
  groupScopeMask: number;
  leftover: boolean;
  /** Another device's record, from the same source, that reports one of these keys. */
  sharedKeyRecordId: string | null;
  nameCandidateIds: string[];
  candidateHasSameModel: boolean;
}

export interface MatchContext {
  decisions: readonly MatchDecision[];
  previousById: ReadonlyMap<string, SourceRecord>;
  /** See `HomeMemory.concurrentKeys`. Matching adds to it. */
  concurrentKeys: Set<string>;
}

/** Of nodes in one source with one serial, the one that stands for the device if the rest are its unreachable duplicates. */
function findActiveDuplicate(
  nodes: SourceRecord[],
  key: string,
  context: MatchContext,
): SourceRecord | null {
  const liveNodes = nodes.filter((node) => node.reachable !== false);
  if (liveNodes.filter((node) => node.reachable && !node.stale).length > 1)
    context.concurrentKeys.add(key);
  if (context.concurrentKeys.has(key) || nodes.some((node) => node.kind !== 'node')) return null;
  // Twins stay one device when the live one goes offline as well.
  const activeNodes =
    liveNodes.length > 0
      ? liveNodes
      : nodes.filter((node) => !context.previousById.get(node.id)?.leftover);
  return activeNodes.length === 1 ? (activeNodes[0] ?? null) : null;
}

function listSameScopeRecords(members: SourceRecord[]): SourceRecord[][] {
  return [...groupBy(members, getScopeBit).values()].filter((sameScope) => sameScope.length > 1);
}

/** Groups `records`, which must be sorted by id and consist of whole clusters. */
export function matchByKeys(
  records: readonly SourceRecord[],
  context: MatchContext,
): RecordMatch[] {
  const { decisions } = context;
  const keyLists = records.map(listMatchKeys);
  const recordsByKey = new Map<string, SourceRecord[]>();
  records.forEach((record, index) => {
    keyLists[index]?.forEach((key) => appendToGroup(recordsByKey, key, record));
  });
  const repeatedKeys: [string, SourceRecord[]][] = [];
  recordsByKey.forEach((members, key) => {
    if (members.length > 1) repeatedKeys.push([key, members]);
  });

  const clusters = new DisjointSets();
  const groups = new RecordGroups(decisions);
  const recordsById = indexBy(records, (record) => record.id);
  for (const decision of decisions.filter(({ kind }) => kind === 'merge')) {
    const merged = listDecidedRecordIds(decision).flatMap((id) => recordsById.get(id) ?? []);
    clusters.joinMembers(merged.map((record) => record.id));
    merged.forEach((record) => groups.joinRecords(merged[0] ?? record, record));
  }

  const leftovers = new Set<SourceRecord>();
  for (const [key, members] of repeatedKeys) {
    clusters.joinMembers(members.map((record) => record.id));
    if (!key.startsWith(SERIAL_KEY_PREFIX)) continue;
    for (const nodes of listSameScopeRecords(members)) {
      const activeNode = findActiveDuplicate(nodes, `${nodes[0]?.source}:${key}`, context);
      for (const node of nodes) {
        if (!activeNode || node === activeNode || areKeptApart(decisions, node.id, activeNode.id))
          continue;
        leftovers.add(node);
        groups.joinRecords(activeNode, node);
      }
    }
  }

  const conflictsByRecord = new Map<SourceRecord, SourceRecord | undefined>();
  for (const [, keyRecords] of repeatedKeys) {
    const members = keyRecords.filter((record) => !leftovers.has(record));
    const conflicts = listSameScopeRecords(members);
    for (const conflict of conflicts) {
      conflict.forEach((record, index) =>
        conflictsByRecord.set(record, conflict[index === 0 ? 1 : 0]),
      );
    }
    if (conflicts.length > 0) continue;
    // Every pair is tried, since the user may have split any one holder off.
    members.forEach((record, index) => {
      members.slice(0, index).forEach((earlier) => groups.joinAcrossScopes(earlier, record));
    });
  }

  return records.map((record, index) => {
    const group = groups.getGroup(record);
    return {
      recordId: record.id,
      keys: keyLists[index] ?? [],
      nameKey: normalizeText(record.sourceName),
      clusterId: clusters.findRepresentative(record.id),
      groupId: group.id,
      groupScopeMask: group.scopeMask,
      leftover: leftovers.has(record),
      sharedKeyRecordId: conflictsByRecord.get(record)?.id ?? null,
      nameCandidateIds: [],
      candidateHasSameModel: false,
    };
  });
}
