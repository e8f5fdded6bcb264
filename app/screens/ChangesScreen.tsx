import { type ReactNode, useState } from 'react';

import { NoScanState } from '@/src/components/mesh/NoScanState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { FeedList } from '@/src/features/changes/FeedList';
import { useChangeFeed } from '@/src/features/changes/use-change-feed';
import { QueryResult } from '@/src/features/history/QueryResult';
import { useHomeStore } from '@/src/store/home-store';

/** Counted in stored days with changes. */
const PAGE_DAY_COUNT = 30;

export function ChangesScreen(): ReactNode {
  const report = useHomeStore((state) => state.latestReport);
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const query = useChangeFeed(dayCount);
  if (!report || query.status !== 'loaded') {
    return (
      <Screen>
        {report ? (
          <QueryResult query={query} />
        ) : (
          <NoScanState message="Changes appear from your second scan on." />
        )}
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <FeedList
        report={report}
        feed={query.value}
        onLoadNextPage={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
      />
    </ScreenFrame>
  );
}
