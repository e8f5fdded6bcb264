import type { SourceRecord } from '@/lib/model/match';
import { groupBy, indexBy } from '@/lib/util/collections';

import { matchByKeys, type MatchContext, type RecordMatch } from './match-by-keys';
import { listDecidedRecordIds } from './match-decisions';
import { listMatchKeys } from './match-keys';
import { assignNameCandidates, type MatchedRecord } from './name-candidates';

/** Compares every field that matching reads. */
function hasSameIdentity(record: SourceRecord, previous: SourceRecord | undefined): boolean {
  if (previous?.id !== record.id) return false;
  const keys = record.rawKeys;
  const previousKeys = previous.rawKeys;
  return (
    record.sourceName === previous.sourceName &&
    record.productName === previous.productName &&
    record.reachable === previous.reachable &&
    record.stale === previous.stale &&
    keys.extAddress === previousKeys.extAddress &&
    keys.serialNumber === previousKeys.serialNumber &&
    keys.vendorId === previousKeys.vendorId &&
    keys.borderAgentId === previousKeys.borderAgentId &&
    keys.matterNodeKeys.length === previousKeys.matterNodeKeys.length &&
    keys.matterNodeKeys.every((key, index) => key === previousKeys.matterNodeKeys[index])
  );
}

/** The previous matches whose cluster no added, changed or removed record touches. */
function findReusableMatches(
  records: readonly SourceRecord[],
  previousMatches: readonly RecordMatch[],
  context: MatchContext,
): RecordMatch[] {
  if (previousMatches.length === 0) return [];
  const unchangedIds = new Set<string>();
  const changedIds = new Set<string>();
  const changedKeys = new Set<string>();
  records.forEach((record) => {
    if (hasSameIdentity(record, context.previousById.get(record.id))) {
      unchangedIds.add(record.id);
    } else {
      changedIds.add(record.id);
      listMatchKeys(record).forEach((key) => changedKeys.add(key));
    }
  });
  for (const recordIds of context.decisions.map(listDecidedRecordIds)) {
    if (recordIds.some((id) => changedIds.has(id)))
      recordIds.forEach((id) => unchangedIds.delete(id));
  }
  const isChangedKey = (key: string): boolean => changedKeys.has(key);
  const changedClusterIds = new Set<string>();
  previousMatches.forEach((match) => {
    if (!unchangedIds.has(match.recordId) || match.keys.some(isChangedKey)) {
      changedClusterIds.add(match.clusterId);
    }
  });
  return previousMatches.filter((match) => !changedClusterIds.has(match.clusterId));
}

export interface MatchResult {
  /** In the order of the input records. */
  matchedRecords: MatchedRecord[];
  rematchedRecordCount: number;
}

/**
 * Matches `records`, which must be sorted by id. `previousMatches` must have been made under the
 * same decisions; an empty list matches everything anew, with the same result.
 */
export function matchRecords(
  records: readonly SourceRecord[],
  previousMatches: readonly RecordMatch[],
  context: MatchContext,
): MatchResult {
  const matchesById = indexBy(
    findReusableMatches(records, previousMatches, context),
    (match) => match.recordId,
  );
  const discardedMatches = previousMatches.filter((match) => !matchesById.has(match.recordId));
  const newMatches = matchByKeys(
    records.filter((record) => !matchesById.has(record.id)),
    context,
  );
  newMatches.forEach((match) => matchesById.set(match.recordId, match));
  const matchedRecords = records.map((record) => ({
    record,
    match: matchesById.get(record.id) as RecordMatch,
  }));

  const changedNames = new Set(newMatches.concat(discardedMatches).map((match) => match.nameKey));
  changedNames.delete('');
  groupBy(matchedRecords, ({ match }) =>
    changedNames.has(match.nameKey) ? match.nameKey : null,
  ).forEach((sameNameEntries) => {
    const groupId = sameNameEntries[0]?.match.groupId;
    if (
      sameNameEntries.some(
        ({ match }) => match.groupId !== groupId || match.nameCandidateIds.length > 0,
      )
    ) {
      assignNameCandidates(sameNameEntries, context.decisions);
    }
  });
  return { matchedRecords, rematchedRecordCount: newMatches.length };
}
