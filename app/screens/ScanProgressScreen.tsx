import { type ReactNode, useEffect } from 'react';

import { SOURCE_CHANNELS } from '@/lib/model/record';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { isFailedOutcome, ScanFailure } from '@/src/features/scan/ScanFailure';
import { ScanPulse } from '@/src/features/scan/ScanPulse';
import { SourceProgressCard } from '@/src/features/scan/SourceProgressCard';
import type { ScreenProps } from '@/src/navigation/routes';
import { useScanStore } from '@/src/store/scan-store';

export function ScanProgressScreen({ navigation }: ScreenProps<'ScanProgress'>): ReactNode {
  const { channels, outcome, cancelScan } = useScanStore((state) => state);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void cancelScan()),
    [navigation, cancelScan],
  );
  useEffect(() => {
    // The user can also cancel by closing a question that the scan asked.
    if (outcome?.type === 'cancelled' && navigation.isFocused()) navigation.goBack();
  }, [navigation, outcome]);

  const hasFailed = isFailedOutcome(outcome);
  // Sources overlap, so the largest count is the best one before matching.
  const deviceCount = Math.max(
    0,
    ...Object.values(channels).map(
      ({ status, progress }) => status?.recordCount ?? progress?.completedCount ?? 0,
    ),
  );
  return (
    <Screen
      bannerHidden
      title={hasFailed ? 'Scan' : 'Scanning'}
      action={
        hasFailed && <Button label="Close" weight="secondary" onPress={() => navigation.goBack()} />
      }
    >
      {hasFailed ? (
        <ScanFailure outcome={outcome} />
      ) : (
        <>
          <ScanPulse deviceCount={deviceCount} />
          {/* Not beside the title, where a double tap on Scan would hit it. */}
          <Button label="Cancel" weight="secondary" onPress={() => navigation.goBack()} />
          {SOURCE_CHANNELS.map(
            (channel) =>
              channels[channel] && (
                <SourceProgressCard key={channel} channel={channel} {...channels[channel]} />
              ),
          )}
        </>
      )}
    </Screen>
  );
}
