import type { ReactNode } from 'react';

import { canSimulateUnplug, simulateUnplug } from '@/lib/analysis/compare/what-if';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { MissingDeviceScreen } from '@/src/features/device-detail/MissingDeviceScreen';
import { GradeMoveCard } from '@/src/features/what-if/GradeMoveCard';
import { OutcomeLists } from '@/src/features/what-if/OutcomeLists';
import { VerdictCard } from '@/src/features/what-if/VerdictCard';
import { WhatIfMap } from '@/src/features/what-if/WhatIfMap';
import { useDevice } from '@/src/hooks/use-device';
import type { ScreenProps } from '@/src/navigation/routes';

export function WhatIfScreen({ route }: ScreenProps<'WhatIf'>): ReactNode {
  const subject = useDevice(route.params.deviceId);
  if (!subject) return <MissingDeviceScreen />;

  const { report, device } = subject;
  if (!canSimulateUnplug(device)) {
    return (
      <Screen>
        <EmptyState
          icon="power"
          title="Nothing would change"
          message={`${device.displayName} passes on no messages in this scan. Go back and choose a router that is online.`}
        />
      </Screen>
    );
  }

  const result = simulateUnplug(report, device);
  return (
    <Screen>
      <VerdictCard report={report} result={result} />
      {result.isPredictable && (
        <>
          <GradeMoveCard report={report} result={result} />
          <WhatIfMap report={report} result={result} />
          <OutcomeLists report={report} result={result} />
        </>
      )}
    </Screen>
  );
}
