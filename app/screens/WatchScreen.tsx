import { type ReactNode, useState } from 'react';

import { formatTimeOfDay } from '@/lib/wording/calendar';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { Screen } from '@/src/components/ui/Screen';
import { colors } from '@/src/design-system/colors';
import { SentenceCard } from '@/src/features/history/SentenceCard';
import { useWatch } from '@/src/features/watch/use-watch';
import { WatchStatusCard } from '@/src/features/watch/WatchStatusCard';
import { useHomeStore } from '@/src/store/home-store';

export function WatchScreen(): ReactNode {
  const hasScan = useHomeStore((state) => state.latestReport !== null);
  const [isStarted, setIsStarted] = useState(false);
  const { log, isActive } = useWatch(isStarted);
  if (!hasScan) {
    return (
      <Screen>
        <NoScanState message="Watch looks for what changes after a scan, so it needs a first one." />
      </Screen>
    );
  }
  return (
    <Screen>
      <WatchStatusCard log={log} isActive={isActive} onToggle={() => setIsStarted(!isStarted)} />
      <PagedRows
        items={log.roundsWithChanges}
        renderRow={({ at, sentences }) => (
          <SentenceCard
            key={at}
            testID="watch-round"
            title={`Caught at ${formatTimeOfDay(at)}`}
            appearance={{ icon: 'zap', color: colors.caution }}
            sentences={sentences}
          />
        )}
      />
    </Screen>
  );
}
