import type { MatchDecision } from '@/lib/model/decisions';
import type { UnmatchedReason } from '@/lib/model/match';

import { THRESHOLDS } from '../thresholds';
import type { RecordMatch } from './match-by-keys';
import { listDecidedRecordIds } from './match-decisions';
import type { MatchedRecord } from './name-candidates';

export const CONFIDENCE_BY_REASON: Record<UnmatchedReason, number> = {
  name_and_model: THRESHOLDS.nameAndModelConfidence,
  name_only: THRESHOLDS.nameOnlyConfidence,
  shared_key: 0,
  no_key: 0,
};

function findUnmatchedReason(
  match: RecordMatch,
  isDecided: boolean,
  hasOtherSource: boolean,
): UnmatchedReason | null {
  if (match.nameCandidateIds.length > 0)
    return match.candidateHasSameModel ? 'name_and_model' : 'name_only';
  if (isDecided) return null;
  if (match.sharedKeyRecordId !== null) return 'shared_key';
  return match.keys.length === 0 && hasOtherSource ? 'no_key' : null;
}

/** Writes device id, confidence and review state into the records of each device. */
export function applyMatches(
  groupsByDeviceId: ReadonlyMap<string, MatchedRecord[]>,
  decisions: readonly MatchDecision[],
  hasSeveralSources: boolean,
): void {
  const latestDecisionKinds = new Map(
    decisions.flatMap((decision) =>
      listDecidedRecordIds(decision).map((id) => [id, decision.kind] as const),
    ),
  );
  groupsByDeviceId.forEach((group, deviceId) => {
    const isAlone = group.length === 1;
    group.forEach(({ record, match }) => {
      const decisionKind = latestDecisionKinds.get(record.id);
      const reason = findUnmatchedReason(match, decisionKind !== undefined, hasSeveralSources);
      record.deviceId = deviceId;
      record.leftover = match.leftover;
      record.unmatchedReason = reason;
      record.candidateRecordIds =
        reason === 'shared_key' && match.sharedKeyRecordId
          ? [match.sharedKeyRecordId]
          : match.nameCandidateIds;
      record.matchConfidence = reason && isAlone ? CONFIDENCE_BY_REASON[reason] : 1;
      if (isAlone) record.matchState = reason || decisionKind ? 'separate' : 'auto';
      else record.matchState = decisionKind === 'merge' ? 'manual' : 'auto';
    });
  });
}
