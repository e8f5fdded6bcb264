import type { ReactNode } from 'react';

import { listDecidedRecordIds } from '@/lib/analysis/matching/match-decisions';
import type { MatchDecision } from '@/lib/model/decisions';
import { indexRecords } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { listUnique } from '@/lib/util/collections';
import { formatDateTime, formatList } from '@/lib/wording/format';
import { DECISION_LABELS } from '@/lib/wording/matching';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';

import { useMatchDecisions } from './use-match-decisions';

export function DecisionCard({
  report,
  decision,
}: {
  report: ScanReport;
  decision: MatchDecision;
}): ReactNode {
  const { undoDecision } = useMatchDecisions();
  const names = listDecidedRecordIds(decision).flatMap(
    (id) => indexRecords(report.sourceRecords).get(id)?.sourceName || [],
  );
  return (
    <Card tone="neutral">
      <ListRow
        title={`${DECISION_LABELS[decision.kind]}: ${formatList(listUnique(names)) || 'unnamed records'}`}
        detail={formatDateTime(decision.decidedAt)}
        trailing={
          <Button label="Undo" weight="plain" onPress={() => void undoDecision(decision.id)} />
        }
      />
    </Card>
  );
}
