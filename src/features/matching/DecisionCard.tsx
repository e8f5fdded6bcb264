import type { ReactNode } from 'react';

import type { MatchDecision } from '@/lib/model/decisions';
import { indexRecords } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { findFirstValue, listUnique } from '@/lib/util/collections';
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
  const names = [decision.leftRecordIds, decision.rightRecordIds].flatMap((recordIds) => {
    const records = recordIds.flatMap((id) => indexRecords(report.sourceRecords).get(id) ?? []);
    return (
      findFirstValue(records, (record) => record.userName) ??
      findFirstValue(records, (record) => record.sourceName || null) ??
      []
    );
  });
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
