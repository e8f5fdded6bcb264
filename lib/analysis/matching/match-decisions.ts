import type { MatchDecision } from '@/lib/model/decisions';

function isAcross(decision: MatchDecision, firstRecordId: string, secondRecordId: string): boolean {
  const { leftRecordIds, rightRecordIds } = decision;
  return (
    (leftRecordIds.includes(firstRecordId) && rightRecordIds.includes(secondRecordId)) ||
    (leftRecordIds.includes(secondRecordId) && rightRecordIds.includes(firstRecordId))
  );
}

export function listDecidedRecordIds(decision: MatchDecision): string[] {
  return [...decision.leftRecordIds, ...decision.rightRecordIds];
}

/** The latest decision about a pair holds, so undoing it restores the one before. */
export function areKeptApart(
  decisions: readonly MatchDecision[],
  firstRecordId: string,
  secondRecordId: string,
): boolean {
  const latest = decisions.findLast((decision) =>
    isAcross(decision, firstRecordId, secondRecordId),
  );
  return latest !== undefined && latest.kind !== 'merge';
}
