import type { ReactNode } from 'react';

import type { FeedEntry, TimedChange } from '@/lib/history/feed-entries';
import type { ScanReport } from '@/lib/model/scan';
import { describeChange } from '@/lib/wording/changes';
import { describeFeedEntry } from '@/lib/wording/feed-entries';
import { formatDateTime } from '@/lib/wording/format';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { Sheet } from '@/src/components/ui/Sheet';

import { CHANGE_APPEARANCE } from './change-appearance';
import { SentenceRow } from '../history/SentenceRow';
import { useDeviceLink } from '../history/use-device-link';

interface FeedEntrySheetProps {
  report: ScanReport;
  entry: FeedEntry;
  onClose: () => void;
}

/** Every change behind one entry of the feed. */
export function FeedEntrySheet({ report, entry, onClose }: FeedEntrySheetProps): ReactNode {
  const getDeviceLink = useDeviceLink();
  const renderChange = (change: TimedChange, index: number): ReactNode => {
    const openDevice = getDeviceLink(change.deviceId);
    const handlePress = (): void => {
      onClose();
      openDevice?.();
    };
    return (
      <SentenceRow
        key={index}
        text={describeChange(report, change)}
        detail={formatDateTime(change.at)}
        appearance={CHANGE_APPEARANCE[change.kind]}
        onPress={openDevice && handlePress}
      />
    );
  };
  return (
    <Sheet title={describeFeedEntry(report, entry).title} onClose={onClose}>
      <PagedRows items={entry.changes} renderRow={renderChange} />
    </Sheet>
  );
}
