import type { SourceRecord, UnmatchedReason } from '@/lib/model/match';
import { indexRecords } from '@/lib/model/report-index';
import { groupBy } from '@/lib/util/collections';
import { DisjointSets } from '@/lib/util/disjoint-sets';

/** One question for Matching Review, with one record for each device that it concerns. */
export interface ReviewItem {
  id: string;
  reason: UnmatchedReason;
  records: SourceRecord[];
}

function createReviewItem(reason: UnmatchedReason, records: SourceRecord[]): ReviewItem {
  return {
    id: records
      .map((record) => record.deviceId)
      .sort()
      .join('+'),
    reason,
    records,
  };
}

/** Likely pairs first, then devices that share a key, then records with no key. */
export function listReviewItems(records: readonly SourceRecord[]): ReviewItem[] {
  const recordsById = indexRecords(records);
  const recordsByReason = groupBy(records, (record) => record.unmatchedReason);

  const pairs = (['name_and_model', 'name_only'] as const).flatMap((reason) =>
    (recordsByReason.get(reason) ?? []).flatMap((record) =>
      record.candidateRecordIds
        .flatMap((id) => recordsById.get(id) ?? [])
        .map((candidate) => createReviewItem(reason, [record, candidate])),
    ),
  );

  const sharedKeyRecords = recordsByReason.get('shared_key') ?? [];
  const conflicts = new DisjointSets();
  sharedKeyRecords.forEach((record) =>
    conflicts.joinMembers([record.id, ...record.candidateRecordIds]),
  );
  const sharedKeyItems = [
    ...groupBy(sharedKeyRecords, ({ id }) => conflicts.findRepresentative(id)).values(),
  ].map((holders) => createReviewItem('shared_key', holders));

  const keylessItems = (recordsByReason.get('no_key') ?? []).map((record) =>
    createReviewItem('no_key', [record]),
  );
  const itemsById = groupBy([...pairs, ...sharedKeyItems, ...keylessItems], (item) => item.id);
  return [...itemsById.values()].flatMap((items) => items.slice(0, 1));
}
