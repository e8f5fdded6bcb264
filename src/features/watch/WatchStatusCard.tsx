import type { ReactNode } from 'react';

import { formatTimeOfDay } from '@/lib/wording/calendar';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { FigureRow } from '@/src/components/ui/FigureRow';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { KeepAwake } from '@/src/components/ui/KeepAwake';
import { colors } from '@/src/design-system/colors';
import { useScanStore } from '@/src/store/scan-store';

import type { WatchLog } from './use-watch';

function ActiveStatus(): ReactNode {
  const isScanning = useScanStore((state) => state.isRunning);
  return (
    <EmptyState
      icon="eye"
      title="Watching"
      message={`${isScanning ? 'Checking your devices now.' : 'Next check within a minute.'}\nKeep this screen open.`}
    />
  );
}

interface WatchStatusCardProps {
  log: WatchLog;
  isActive: boolean;
  onToggle: () => void;
}

export function WatchStatusCard({ log, isActive, onToggle }: WatchStatusCardProps): ReactNode {
  const { checkCount, lastRound, roundsWithChanges } = log;
  return (
    <Card>
      {isActive && <KeepAwake />}
      {isActive ? (
        <ActiveStatus />
      ) : (
        <EmptyState
          icon="eye"
          color={colors.information}
          title="Catch a passing fault"
          message="Watch checks your home once a minute while this screen is open. It wakes no battery device, and saves only what changes."
        />
      )}
      {lastRound && (
        <FigureRow
          figures={[
            { label: 'Checks', value: checkCount },
            {
              label: 'With changes',
              value: roundsWithChanges.length,
              color: roundsWithChanges.length > 0 ? colors.caution : undefined,
            },
            { label: 'Last check', value: formatTimeOfDay(lastRound.at) },
          ]}
        />
      )}
      {lastRound?.warnings.map((text) => (
        <InlineMessage key={text} tone="caution" text={text} />
      ))}
      {isActive ? (
        <Button label="Stop watching" icon="square" weight="secondary" onPress={onToggle} />
      ) : (
        <Button label="Start watching" icon="play" onPress={onToggle} />
      )}
    </Card>
  );
}
