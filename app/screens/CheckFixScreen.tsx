import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { ScanReport } from '@/lib/model/scan';
import { describeError } from '@/lib/wording/errors';
import { describeFinding } from '@/lib/wording/findings';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { Screen } from '@/src/components/ui/Screen';
import { colors } from '@/src/design-system/colors';
import { FixResult } from '@/src/features/findings/FixResult';
import { rescanWithFreshTables } from '@/src/features/scan/rescan-with-fresh-tables';
import { useTask } from '@/src/hooks/use-task';
import type { ScreenProps } from '@/src/navigation/routes';
import { useReport } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';

export function CheckFixScreen({ navigation, route }: ScreenProps<'CheckFix'>): ReactNode {
  const services = useServices();
  // Every check compares with the scan in which the user saw the finding.
  const [before] = useState(useReport());
  const finding = before?.findings.find(({ id }) => id === route.params.findingId);
  const { state, runTask } = useTask<ScanReport | null>();

  const startCheck = (): void => runTask((signal) => rescanWithFreshTables(services, signal));
  const startFirstCheck = useEffectEvent(startCheck);
  useEffect(() => {
    if (finding) startFirstCheck();
  }, [finding]);

  if (!before || !finding) {
    return (
      <Screen>
        <EmptyState
          icon="check-circle"
          title="Nothing to check"
          message="The latest scan no longer shows this finding."
        />
      </Screen>
    );
  }
  const isFinished = state.status === 'succeeded' || state.status === 'failed';
  return (
    <Screen>
      <AppText variant="detail" centered>
        {describeFinding(before, finding).title}
      </AppText>
      {!isFinished && (
        <LoadingState message="Reading your devices again. This can take half a minute." />
      )}
      {state.status === 'failed' && (
        <InlineMessage tone="error" text={describeError(state.error)} />
      )}
      {state.status === 'succeeded' &&
        (state.result ? (
          <FixResult finding={finding} before={before} after={state.result} />
        ) : (
          <EmptyState
            icon="wifi-off"
            color={colors.unknownText}
            title="Could not tell"
            message="No source answered. Check that you are at home and that Hopsight is allowed to see it."
          />
        ))}
      {isFinished && (
        <Button label="Check again" icon="refresh-cw" weight="secondary" onPress={startCheck} />
      )}
      <Button
        label={isFinished ? 'Done' : 'Cancel'}
        weight={isFinished ? 'primary' : 'secondary'}
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}
