import type { ReactNode } from 'react';

import { NO_SCAN_TEXT } from '@/lib/wording/assistant';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';

import { useScanLauncher } from '../scan/use-scan-launcher';

export function ScanFirstState(): ReactNode {
  const { launchScan } = useScanLauncher();
  return (
    <EmptyState
      icon="radio"
      title={NO_SCAN_TEXT}
      message="Every answer comes from your latest scan, and there is none yet."
    >
      <Button label="Scan" icon="refresh-cw" onPress={launchScan} />
    </EmptyState>
  );
}
