import type { ReactNode } from 'react';

import type { FeedEntry } from '@/lib/history/feed-entries';
import type { ScanReport } from '@/lib/model/scan';
import { capitalizeFirst, formatAge } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { useNow } from '@/src/hooks/use-now';

import { FeedEntryRow } from './FeedEntryRow';

interface LatestEntriesProps {
  report: ScanReport;
  entries: readonly FeedEntry[];
  emptyText: string;
}

export function LatestEntries({ report, entries, emptyText }: LatestEntriesProps): ReactNode {
  const now = useNow();
  if (entries.length === 0) return <AppText>{emptyText}</AppText>;
  return entries.map((entry) => (
    <FeedEntryRow
      key={entry.id}
      report={report}
      entry={entry}
      timeText={capitalizeFirst(formatAge(entry.updatedAt, now))}
    />
  ));
}
