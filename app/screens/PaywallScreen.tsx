import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { Paywall } from '@/src/features/subscription/Paywall';
import { PremiumBenefits } from '@/src/features/subscription/PremiumBenefits';
import type { ScreenProps } from '@/src/navigation/routes';
import { useSetting } from '@/src/store/settings-store';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const [entitlement] = useSetting('entitlement');
  return (
    <Screen bannerHidden>
      {entitlement === 'premium' ? (
        <>
          <EmptyState
            icon="check"
            title="You have Premium"
            message="Manage or cancel it at any time in Settings."
          />
          <PremiumBenefits />
          <Button label="Continue" onPress={() => navigation.goBack()} />
        </>
      ) : (
        <Paywall headline="Know your home better" />
      )}
    </Screen>
  );
}
