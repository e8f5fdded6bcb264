import { type ChangeFeed, loadChangeFeed } from '@/lib/history/change-feed';
import { useSetting } from '@/src/store/settings-store';

import { type HistoryQuery, useHistoryQuery } from '../history/use-history-query';

export function useChangeFeed(maxDayCount?: number): HistoryQuery<ChangeFeed> {
  const [entitlement] = useSetting('entitlement');
  return useHistoryQuery(`${entitlement}/${maxDayCount}`, (documents, now) =>
    loadChangeFeed(documents, entitlement, now, maxDayCount),
  );
}
