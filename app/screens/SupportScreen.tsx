import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { SupportForm } from '@/src/features/support/SupportForm';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import type { ScreenProps } from '@/src/navigation/routes';

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactNode {
  const canUseSupport = useCanUseFeature('priority_support');
  return (
    <Screen bannerHidden>
      {canUseSupport ? (
        <SupportForm />
      ) : (
        <EmptyState
          icon="life-buoy"
          title="Priority support comes with Premium"
          message="Write to us from the app, with an anonymized report of your mesh attached. Exporting a report to ask a forum is always free."
        >
          <Button label="See Premium" onPress={() => navigation.navigate('Paywall')} />
          <Button
            label="Export a report"
            weight="secondary"
            onPress={() => navigation.navigate('Export')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
