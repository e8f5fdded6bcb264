import type { ReactNode } from 'react';

import { Screen } from '@/src/components/ui/Screen';
import { Paywall } from '@/src/features/subscription/Paywall';
import { SupportForm } from '@/src/features/support/SupportForm';
import { useCanUseFeature } from '@/src/hooks/use-feature';

export function SupportScreen(): ReactNode {
  const canUseSupport = useCanUseFeature('priority_support');
  // The key resets the scroll position when a purchase replaces the paywall.
  return (
    <Screen key={canUseSupport ? 'form' : 'paywall'} bannerHidden>
      {canUseSupport ? <SupportForm /> : <Paywall headline="Get help with your mesh" />}
    </Screen>
  );
}
