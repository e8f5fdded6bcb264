import type { MatchDecision } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import { useHomeStore } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';

export interface MatchDecisionActions {
  addDecision: (
    kind: MatchDecision['kind'],
    left: readonly SourceRecord[],
    right: readonly SourceRecord[],
  ) => Promise<boolean>;
  undoDecision: (decisionId: string) => Promise<boolean>;
}

export function useMatchDecisions(): MatchDecisionActions {
  const { clock } = useServices();
  const updateDecisions = useHomeStore((state) => state.updateDecisions);
  return {
    addDecision: (kind, left, right) => {
      const leftRecordIds = left.map((record) => record.id);
      const rightRecordIds = right.map((record) => record.id);
      // The id derives from the content, so a double tap stores one decision.
      const id = JSON.stringify([kind, leftRecordIds, rightRecordIds]);
      const decision = { id, kind, leftRecordIds, rightRecordIds, decidedAt: clock.now() };
      return updateDecisions(({ matches }) => ({
        matches: [...matches.filter((other) => other.id !== id), decision],
      }));
    },
    undoDecision: (decisionId) =>
      updateDecisions(({ matches }) => ({
        matches: matches.filter(({ id }) => id !== decisionId),
      })),
  };
}
