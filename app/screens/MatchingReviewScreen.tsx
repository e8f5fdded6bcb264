import type { ReactNode } from 'react';

import { listReviewItems } from '@/lib/analysis/matching/review-items';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { AppText } from '@/src/components/ui/AppText';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { DecisionCard } from '@/src/features/matching/DecisionCard';
import { ReviewCard } from '@/src/features/matching/ReviewCard';
import { useHomeStore, useIsReadOnly, useReport } from '@/src/store/home-store';

export function MatchingReviewScreen(): ReactNode {
  const report = useReport();
  const isReadOnly = useIsReadOnly();
  const decisions = useHomeStore((state) => state.decisions.matches);
  if (!report) {
    return (
      <Screen>
        <NoScanState message="Records that cannot be matched with confidence appear here after a scan." />
      </Screen>
    );
  }

  const reviewItems = listReviewItems(report.sourceRecords);
  return (
    <ScreenFrame>
      <VirtualList
        data={[...reviewItems, ...(isReadOnly ? [] : [...decisions].reverse())]}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('reason' in item ? 'review' : 'decision')}
        renderItem={({ item }) =>
          'reason' in item ? (
            <ReviewCard report={report} item={item} />
          ) : (
            <DecisionCard report={report} decision={item} />
          )
        }
        ListHeaderComponent={
          reviewItems.length > 0 ? (
            <AppText>
              Hopsight never guesses that two records are one device. Your choices last through
              rescans, and you can undo them.
            </AppText>
          ) : (
            <EmptyState
              icon="check-circle"
              title="Nothing to review"
              message="No record is in doubt."
            />
          )
        }
      />
    </ScreenFrame>
  );
}
