import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { colors } from '@/src/design-system/colors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="alert-octagon"
        color={colors.error}
        title="This screen hit a problem"
        message="Your data is safe, and the rest of Hopsight still works."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** A navigator's `screenLayout`, which keeps one broken screen from taking the app down. */
export function renderWithErrorBoundary({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
