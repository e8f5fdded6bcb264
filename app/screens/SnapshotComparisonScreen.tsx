import type { ReactNode } from 'react';

import { listSnapshots, loadSnapshotReport } from '@/lib/storage/snapshot-repository';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { colors } from '@/src/design-system/colors';
import { DifferenceCards } from '@/src/features/history/DifferenceCards';
import { GradeComparisonCard } from '@/src/features/history/GradeComparisonCard';
import { QueryResult } from '@/src/features/history/QueryResult';
import { useHistoryQuery } from '@/src/features/history/use-history-query';
import type { ScreenProps } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

export function SnapshotComparisonScreen({ route }: ScreenProps<'SnapshotComparison'>): ReactNode {
  const { snapshotId } = route.params;
  const latestReport = useHomeStore((state) => state.latestReport);
  const query = useHistoryQuery(snapshotId, async (documents) => {
    const snapshot = (await listSnapshots(documents)).find(({ id }) => id === snapshotId);
    return (
      snapshot && { name: snapshot.name, report: await loadSnapshotReport(documents, snapshotId) }
    );
  });
  return (
    <Screen>
      <QueryResult query={query}>
        {(snapshot) =>
          snapshot && latestReport ? (
            <>
              <GradeComparisonCard
                title={snapshot.name}
                before={snapshot.report}
                after={latestReport}
              />
              <DifferenceCards before={snapshot.report} after={latestReport} />
            </>
          ) : (
            <EmptyState
              icon="bookmark"
              color={colors.unknownText}
              title="Snapshot not found"
              message="It is no longer saved. Choose another in History."
            />
          )
        }
      </QueryResult>
    </Screen>
  );
}
