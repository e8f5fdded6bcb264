import type { MatchDecision } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import { groupBy } from '@/lib/util/collections';
import { normalizeText } from '@/lib/util/text';

import type { RecordMatch } from './match-by-keys';
import { areKeptApart } from './match-decisions';

const MAX_CANDIDATE_COUNT = 5;

export interface MatchedRecord {
  record: SourceRecord;
  match: RecordMatch;
}

function haveSameModel(first: SourceRecord, second: SourceRecord): boolean {
  return (
    first.productName !== null &&
    second.productName !== null &&
    normalizeText(first.productName) === normalizeText(second.productName)
  );
}

/** Replaces each entry's match with one that lists its candidates. `namesakes` all have one name. */
export function assignNameCandidates(
  sameNameEntries: MatchedRecord[],
  decisions: readonly MatchDecision[],
): void {
  // Bucketing by scope keeps the cost linear when a source has many devices of one name.
  const buckets = [
    ...groupBy(sameNameEntries, ({ match }) => (match.leftover ? null : match.groupScopeMask)),
  ];
  for (const [scopeMask, entries] of buckets) {
    const others = buckets.flatMap(([otherMask, otherEntries]) =>
      otherMask & scopeMask ? [] : otherEntries,
    );
    entries.forEach((entry) => {
      if (others.length === 0 && entry.match.nameCandidateIds.length === 0) return;
      const { record } = entry;
      const candidates = others
        .map((other) => other.record)
        .filter(
          (other) =>
            other.source !== record.source && !areKeptApart(decisions, record.id, other.id),
        );
      const sameModel = candidates.filter((other) => haveSameModel(record, other));
      const bestCandidates = sameModel.length > 0 ? sameModel : candidates;
      entry.match = {
        ...entry.match,
        nameCandidateIds: bestCandidates.slice(0, MAX_CANDIDATE_COUNT).map((other) => other.id),
        candidateHasSameModel: sameModel.length > 0,
      };
    });
  }
}
