import type { ReactNode } from 'react';

import type { FeedEntry } from '@/lib/history/feed-entries';
import type { ScanReport } from '@/lib/model/scan';
import { describeFeedEntry } from '@/lib/wording/feed-entries';
import { joinDetails } from '@/lib/wording/format';

import { SentenceRow } from '../history/SentenceRow';
import { useDeviceLink } from '../history/use-device-link';
import { getEntryAppearance } from './change-appearance';

interface FeedEntryRowProps {
  report: ScanReport;
  entry: FeedEntry;
  timeText: string;
  /** Called for an entry of several changes. A single change opens its device. */
  onExpand: (entry: FeedEntry) => void;
}

export function FeedEntryRow({ report, entry, timeText, onExpand }: FeedEntryRowProps): ReactNode {
  const getDeviceLink = useDeviceLink();
  const { title, detail } = describeFeedEntry(report, entry);
  return (
    <SentenceRow
      testID="feed-entry"
      text={title}
      detail={joinDetails([timeText, detail])}
      appearance={getEntryAppearance(entry)}
      onPress={
        entry.changes.length > 1 ? () => onExpand(entry) : getDeviceLink(entry.changes[0].deviceId)
      }
    />
  );
}
