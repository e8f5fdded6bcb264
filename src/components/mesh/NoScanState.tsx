import type { ReactNode } from 'react';

import { useScanLauncher } from '@/src/features/scan/use-scan-launcher';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** `message` says what a scan would show on this screen. */
export function NoScanState({ message }: { message: string }): ReactNode {
  const { launchScan } = useScanLauncher();
  return (
    <EmptyState icon="radio" title="No scan yet" message={message}>
      <Button label="Scan" icon="refresh-cw" onPress={launchScan} />
    </EmptyState>
  );
}
