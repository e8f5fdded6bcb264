import type { ReactNode } from 'react';

import { listWeakLinks } from '@/lib/analysis/topology/weak-links';
import { NO_LINKS_TEXT } from '@/lib/wording/links';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { colors } from '@/src/design-system/colors';
import { WeakLinkCard } from '@/src/features/weak-links/WeakLinkCard';
import { WeakLinkSummary } from '@/src/features/weak-links/WeakLinkSummary';
import { useReport } from '@/src/store/home-store';

export function WeakLinksScreen(): ReactNode {
  const report = useReport();
  if (!report) {
    return (
      <Screen>
        <NoScanState message="A scan shows which device loses frames to which neighbour." />
      </Screen>
    );
  }
  const weakLinks = listWeakLinks(report);
  return (
    <ScreenFrame>
      <VirtualList
        data={weakLinks}
        renderItem={({ item }) => <WeakLinkCard report={report} weakLink={item} />}
        ListHeaderComponent={
          weakLinks.length > 0 ? <WeakLinkSummary weakLinks={weakLinks} /> : null
        }
        ListEmptyComponent={
          report.links.length > 0 ? (
            <EmptyState
              icon="check-circle"
              title="No weak links"
              message="Every link that your devices report is healthy."
            />
          ) : (
            <EmptyState
              icon="bar-chart"
              color={colors.unknownText}
              title="Links not measured"
              message={NO_LINKS_TEXT}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
