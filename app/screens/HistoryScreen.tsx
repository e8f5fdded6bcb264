import type { ReactNode } from 'react';

import { LOCAL_HISTORY_TEXT } from '@/lib/wording/subscription';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { ScoreTrend } from '@/src/features/history/ScoreTrend';
import { SnapshotsCard } from '@/src/features/history/SnapshotsCard';
import { Paywall } from '@/src/features/subscription/Paywall';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import type { ScreenProps } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const canSeeTrends = useCanUseFeature('trends');
  const hasScan = useHomeStore((state) => state.latestReport !== null);
  if (!canSeeTrends) {
    // The key resets the scroll position when a purchase replaces the paywall.
    return (
      <Screen key="paywall">
        <SnapshotsCard />
        <Paywall headline="Your home over time" />
      </Screen>
    );
  }
  if (!hasScan) {
    return (
      <Screen>
        <NoScanState message="History starts with your first scan, and grows with each one." />
      </Screen>
    );
  }
  return (
    <Screen>
      <Card title="Home score">
        <ScoreTrend deviceId={null} />
      </Card>
      <SnapshotsCard />
      <Card>
        <ListRow
          icon="list"
          title="What changed"
          detail="Every change, day by day"
          onPress={() => navigation.navigate('Changes')}
        />
      </Card>
      <InlineMessage text={LOCAL_HISTORY_TEXT} />
    </Screen>
  );
}
