import { type ReactNode, useState } from 'react';

import type { FeedEntry } from '@/lib/history/feed-entries';
import type { ScanReport } from '@/lib/model/scan';
import { describeFeedEntry } from '@/lib/wording/feed-entries';
import { joinDetails } from '@/lib/wording/format';

import { getEntryAppearance } from './change-appearance';
import { FeedEntrySheet } from './FeedEntrySheet';
import { SentenceRow } from '../history/SentenceRow';
import { useDeviceLink } from '../history/use-device-link';

interface FeedEntryRowProps {
  report: ScanReport;
  entry: FeedEntry;
  timeText: string;
}

/** An entry of several changes opens a sheet of them. A single change opens its device. */
export function FeedEntryRow({ report, entry, timeText }: FeedEntryRowProps): ReactNode {
  const getDeviceLink = useDeviceLink();
  // Holds the entry and not a flag, because the list may recycle this row for another one.
  const [expandedEntry, setExpandedEntry] = useState<FeedEntry | null>(null);
  const { title, detail } = describeFeedEntry(report, entry);
  return (
    <>
      <SentenceRow
        testID="feed-entry"
        text={title}
        detail={joinDetails([timeText, detail])}
        appearance={getEntryAppearance(entry)}
        onPress={
          entry.changes.length > 1
            ? () => setExpandedEntry(entry)
            : getDeviceLink(entry.changes[0].deviceId)
        }
      />
      {expandedEntry && (
        <FeedEntrySheet
          report={report}
          entry={expandedEntry}
          onClose={() => setExpandedEntry(null)}
        />
      )}
    </>
  );
}
