import type { ReactNode } from 'react';

import { NoScanState } from '@/src/components/mesh/NoScanState';
import { Screen } from '@/src/components/ui/Screen';
import { DigestBrowser } from '@/src/features/digest/DigestBrowser';
import { ReminderCard } from '@/src/features/digest/ReminderCard';
import { Paywall } from '@/src/features/subscription/Paywall';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import type { ScreenProps } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

export function DigestScreen({ navigation, route }: ScreenProps<'Digest'>): ReactNode {
  const canSeeDigest = useCanUseFeature('digest');
  const report = useHomeStore((state) => state.latestReport);
  if (!canSeeDigest) {
    return (
      <Screen key="paywall">
        <Paywall headline="Your week in brief" />
      </Screen>
    );
  }
  return (
    <Screen>
      {report ? (
        <DigestBrowser
          report={report}
          isCurrentWeekRequested={route.params?.currentWeek === true}
          onWeekChange={() => navigation.setParams({ currentWeek: false })}
        />
      ) : (
        <NoScanState message="A digest sums up each week’s scans: what got worse, what kept dropping and what improved." />
      )}
      <ReminderCard />
    </Screen>
  );
}
