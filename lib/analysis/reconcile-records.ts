import { createUnmatchedRecord, type SourceRecord } from '@/lib/model/match';
import {
  type ObservedRecord,
  type RecordKind,
  SOURCE_BY_CHANNEL,
  type SourceKind,
} from '@/lib/model/record';
import { indexRecords } from '@/lib/model/report-index';
import type { SourceOutcome } from '@/lib/model/source';
import type { Timestamp } from '@/lib/model/time';
import { compareText, findFirstValue, listUnique } from '@/lib/util/collections';

import { isUsableHexKey } from './matching/match-keys';
import { THRESHOLDS } from './thresholds';

export interface ReconciledRecords {
  /** New objects sorted by id. Matching fills in their match fields. */
  records: SourceRecord[];
  /** The stored record that each one continues, by the new record's id. */
  previousById: Map<string, SourceRecord>;
}

export function formatListingScope(source: SourceKind, kind: RecordKind): string {
  return `${source}:${kind}`;
}

export function listListedScopes(outcomes: readonly SourceOutcome[]): string[] {
  return outcomes.flatMap(({ status, result }) =>
    (result?.listedKinds ?? []).map((kind) =>
      formatListingScope(SOURCE_BY_CHANNEL[status.channel], kind),
    ),
  );
}

function fillNullFields<Fields extends object>(fields: Fields, fallback: Fields): Fields {
  const filled = { ...fields };
  for (const key in filled) filled[key] ??= fallback[key];
  return filled;
}

function completeFromStored(record: ObservedRecord, stored: SourceRecord): ObservedRecord {
  if (!record.incomplete) {
    // A file holds no registry, so it must not erase the owner's names and rooms.
    return record.channel === 'file'
      ? { ...record, userName: stored.userName, room: stored.room }
      : record;
  }
  return {
    ...fillNullFields<ObservedRecord>(record, stored),
    reachable: record.reachable,
    cached: record.cached || (!record.thread?.neighbors && Boolean(stored.thread?.neighbors)),
    rawKeys: {
      ...fillNullFields(record.rawKeys, stored.rawKeys),
      matterNodeKeys: listUnique([
        ...stored.rawKeys.matterNodeKeys,
        ...record.rawKeys.matterNodeKeys,
      ]),
    },
    thread: stored.thread
      ? {
          ...fillNullFields(record.thread ?? stored.thread, stored.thread),
          // An old id beside other devices' current ones would look like a split.
          partitionId: record.thread?.partitionId ?? null,
        }
      : record.thread,
  };
}

/** Chooses between two records with one id, as from two files, regardless of their order. */
function pickDuplicate(first: ObservedRecord, second: ObservedRecord): ObservedRecord {
  if (first.incomplete !== second.incomplete) return first.incomplete ? second : first;
  return JSON.stringify(first) >= JSON.stringify(second) ? first : second;
}

/** The keys by which a record is recognised when it arrives under another record id. */
function listContinuityKeys({ source, kind, rawKeys, nodeLabel }: ObservedRecord): string[] {
  const keys =
    kind === 'border_router'
      ? [isUsableHexKey(rawKeys.borderAgentId) ? rawKeys.borderAgentId : nodeLabel]
      : rawKeys.matterNodeKeys;
  return keys.map((key) => `${formatListingScope(source, kind)}:${key}`);
}

function indexByContinuityKey(records: readonly SourceRecord[]): Map<string, SourceRecord> {
  return new Map(
    records.flatMap((record) => listContinuityKeys(record).map((key) => [key, record] as const)),
  );
}

/** What becomes of a stored record that no source reported. Null removes it. */
function retainUnreportedRecord(
  record: SourceRecord,
  listedScopes: string[],
  now: Timestamp,
): SourceRecord | null {
  if (!listedScopes.includes(formatListingScope(record.source, record.kind))) {
    return { ...record, stale: true };
  }
  const absentMs = now - record.listedAt;
  if (record.kind === 'border_router') {
    const isExpired = record.reachable === false && absentMs > THRESHOLDS.borderRouterRetentionMs;
    return isExpired ? null : { ...record, reachable: false, stale: false };
  }
  // One short browse can miss an announcement.
  if (record.kind === 'announcement' && absentMs <= THRESHOLDS.announcementRetentionMs) {
    return { ...record, stale: true };
  }
  return null;
}

/** Combines what the sources reported with the stored records. Only a full listing removes one. */
export function reconcileRecords(
  storedRecords: readonly SourceRecord[],
  outcomes: readonly SourceOutcome[],
  now: Timestamp,
): ReconciledRecords {
  const observedById = new Map<string, ObservedRecord>();
  for (const { result } of outcomes) {
    result?.records.forEach((record) => {
      const duplicate = observedById.get(record.id);
      observedById.set(record.id, duplicate ? pickDuplicate(duplicate, record) : record);
    });
  }

  const storedById = indexRecords(storedRecords);
  const absentRecords = new Set(storedRecords.filter((record) => !observedById.has(record.id)));
  const absentByKey = indexByContinuityKey([...absentRecords]);
  const previousById = new Map<string, SourceRecord>();
  const records: SourceRecord[] = [];
  observedById.forEach((observed) => {
    let stored = storedById.get(observed.id) ?? null;
    if (!stored && absentByKey.size > 0) {
      stored = findFirstValue(listContinuityKeys(observed), (key) => absentByKey.get(key));
      if (stored) absentRecords.delete(stored);
    }
    if (stored) previousById.set(observed.id, stored);
    records.push(
      createUnmatchedRecord(stored ? completeFromStored(observed, stored) : observed, now),
    );
  });

  const listedScopes = listListedScopes(outcomes);
  absentRecords.forEach((stored) => {
    const record = retainUnreportedRecord(stored, listedScopes, now);
    if (!record) return;
    previousById.set(record.id, stored);
    records.push(record);
  });
  return {
    records: records.sort((first, second) => compareText(first.id, second.id)),
    previousById,
  };
}
