import type { ReactNode } from 'react';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';

export function MissingDeviceScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="help-circle"
        title="Not in this scan"
        message="This device was removed, or is now part of another. Go back to see the current ones."
      />
    </Screen>
  );
}
