import type { Entitlement } from '@/lib/model/settings';
import { canUseFeature, FREE_FEED_DAY_COUNT } from '@/lib/model/tier';
import { DAY_MS, type Timestamp } from '@/lib/model/time';
import { hasChangesBefore, loadChangeRows } from '@/lib/storage/change-log';
import { listDayDocuments } from '@/lib/storage/day-documents';
import type { HomeReader } from '@/lib/storage/schema';

import { buildFeedEntries, type FeedEntry } from './feed-entries';

/** Counted in stored days with changes. The free window overlaps at most this many. */
const DEFAULT_MAX_DAY_COUNT = FREE_FEED_DAY_COUNT + 1;

export interface ChangeFeed {
  /** Newest first. */
  entries: FeedEntry[];
  /** A larger `maxDayCount` would give more entries. */
  hasNextPage: boolean;
  /** Changes exist from before the tier's window. */
  hasHiddenChanges: boolean;
}

export async function loadChangeFeed(
  reader: HomeReader,
  entitlement: Entitlement,
  now: Timestamp,
  maxDayCount = DEFAULT_MAX_DAY_COUNT,
): Promise<ChangeFeed> {
  const windowStart = canUseFeature(entitlement, 'full_change_feed')
    ? -Infinity
    : now - FREE_FEED_DAY_COUNT * DAY_MS;
  // The window has no end, so that a clock that was set back hides nothing.
  const days = await listDayDocuments(reader, 'changes/', { start: windowStart, end: Infinity });
  const pageStart = Math.max(windowStart, days.at(-maxDayCount)?.start ?? -Infinity);
  return {
    entries: buildFeedEntries(await loadChangeRows(reader, { start: pageStart, end: Infinity })),
    hasNextPage: days.length > maxDayCount,
    hasHiddenChanges: await hasChangesBefore(reader, windowStart),
  };
}
