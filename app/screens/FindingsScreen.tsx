import type { ReactNode } from 'react';

import { FindingCard } from '@/src/components/mesh/FindingCard';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { useReport } from '@/src/store/home-store';

export function FindingsScreen(): ReactNode {
  const report = useReport();
  if (!report) {
    return (
      <Screen>
        <NoScanState message="A scan names each problem, its cause and the next step." />
      </Screen>
    );
  }
  const findings = [...report.findings].sort(
    (first, second) => Number(first.dismissed) - Number(second.dismissed),
  );
  return (
    <ScreenFrame>
      <VirtualList
        data={findings}
        keyExtractor={(finding) => finding.id}
        renderItem={({ item }) => <FindingCard report={report} finding={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="check-circle"
            title="No findings"
            message="This scan shows nothing that needs your attention."
          />
        }
      />
    </ScreenFrame>
  );
}
