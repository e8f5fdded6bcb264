import type { ReactNode } from 'react';

import { describeError } from '@/lib/wording/errors';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { colors } from '@/src/design-system/colors';
import { DeleteDataButton } from '@/src/features/settings/DeleteDataButton';
import { useHomeStore } from '@/src/store/home-store';

export function StorageErrorScreen(): ReactNode {
  const { openError, openHome } = useHomeStore((state) => state);
  return (
    <Screen bannerHidden title="Hopsight">
      <EmptyState
        icon="database"
        color={colors.caution}
        title="Your saved data did not open"
        message={describeError(openError)}
      >
        <Button label="Try again" onPress={() => void openHome()} />
        <DeleteDataButton />
      </EmptyState>
    </Screen>
  );
}
