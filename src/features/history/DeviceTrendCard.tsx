import type { ReactNode } from 'react';

import { Card } from '@/src/components/ui/Card';
import { useCanUseFeature } from '@/src/hooks/use-feature';

import { ScoreTrend } from './ScoreTrend';
import { UpgradeRow } from '../subscription/UpgradeRow';

export function DeviceTrendCard({ deviceId }: { deviceId: string }): ReactNode {
  const canSeeTrends = useCanUseFeature('trends');
  return (
    <Card title="Trend" testID="device-trend">
      {canSeeTrends ? (
        <ScoreTrend deviceId={deviceId} />
      ) : (
        <UpgradeRow
          title="Upgrade to see this device’s trend"
          detail="Premium charts up to 90 days"
        />
      )}
    </Card>
  );
}
