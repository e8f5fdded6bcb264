import { type ReactNode, useState } from 'react';

import { omitMutedDevices } from '@/lib/history/build-digest';
import { loadDigests } from '@/lib/history/digest-archive';
import { hasEnoughScans } from '@/lib/model/digest';
import type { ScanReport } from '@/lib/model/scan';
import { Button } from '@/src/components/ui/Button';
import { useHomeStore } from '@/src/store/home-store';

import { DigestCards } from './DigestCards';
import { WeekPicker } from './WeekPicker';
import { QueryResult } from '../history/QueryResult';
import { useHistoryQuery } from '../history/use-history-query';
import { useScanLauncher } from '../scan/use-scan-launcher';

interface DigestBrowserProps {
  report: ScanReport;
  /** Overrides the selected week until `onWeekChange`, as a tap on the reminder does. */
  isCurrentWeekRequested: boolean;
  onWeekChange: () => void;
}

/** Opens on last week when that has a digest, and otherwise on this week so far. */
export function DigestBrowser({
  report,
  isCurrentWeekRequested,
  onWeekChange,
}: DigestBrowserProps): ReactNode {
  const mutedDeviceIds = useHomeStore((state) => state.decisions.mutedDeviceIds);
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null);
  const { launchScan } = useScanLauncher();
  const query = useHistoryQuery('digests', loadDigests);
  if (query.status !== 'loaded') return <QueryResult query={query} />;

  const digests = query.value.map((digest) => omitMutedDevices(digest, mutedDeviceIds));
  const [thisWeek, lastWeek] = digests;
  const defaultDigest = lastWeek && hasEnoughScans(lastWeek) ? lastWeek : thisWeek;
  const selectedDigest = digests.find(({ weekStart }) => weekStart === selectedWeekStart);
  const digest = isCurrentWeekRequested ? thisWeek : (selectedDigest ?? defaultDigest);
  if (!digest) return null;

  const selectWeek = (weekStart: string): void => {
    setSelectedWeekStart(weekStart);
    onWeekChange();
  };
  return (
    <>
      <WeekPicker digests={digests} weekStart={digest.weekStart} onSelect={selectWeek} />
      <DigestCards report={report} digest={digest} />
      {digest === thisWeek && !hasEnoughScans(digest) && (
        <Button label="Scan now" icon="refresh-cw" onPress={launchScan} />
      )}
    </>
  );
}
