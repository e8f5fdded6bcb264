import type { ReactNode } from 'react';

import { KeepAwake } from '@/src/components/ui/KeepAwake';
import { useScanStore } from '@/src/store/scan-store';

export function ScanKeepAwake(): ReactNode {
  return useScanStore((state) => state.isRunning) ? <KeepAwake /> : null;
}
