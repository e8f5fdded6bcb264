import type { ReactNode } from 'react';

import { hasCredentialIssue } from '@/lib/model/source';
import { describeError } from '@/lib/wording/errors';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { colors } from '@/src/design-system/colors';
import { useAppNavigation } from '@/src/navigation/routes';
import { type ScanOutcome, useScanStore } from '@/src/store/scan-store';

import { OpenSettingsButton } from './OpenSettingsButton';
import { SourceProgressCard } from './SourceProgressCard';
import { useScanLauncher } from './use-scan-launcher';

export type FailedOutcome = Extract<
  ScanOutcome,
  { type: 'permission_denied' | 'failed' | 'no_answer' }
>;

export function isFailedOutcome(outcome: ScanOutcome | null): outcome is FailedOutcome {
  return (
    outcome?.type === 'permission_denied' ||
    outcome?.type === 'failed' ||
    outcome?.type === 'no_answer'
  );
}

/** Why a scan saved nothing, and what to do about it. */
export function ScanFailure({ outcome }: { outcome: FailedOutcome }): ReactNode {
  const navigation = useAppNavigation();
  const { launchScan, launchFileImport } = useScanLauncher();
  const isFileImport = useScanStore((state) => 'file' in state.channels);
  if (outcome.type === 'permission_denied') {
    return (
      <EmptyState
        icon="lock"
        color={colors.caution}
        title="Hopsight cannot see your home"
        message="Access to your home data is turned off, so nothing was scanned. Turn on Home Data for Hopsight in the system settings. It only reads, and nothing leaves this phone."
      >
        <OpenSettingsButton />
        <Button label="Try again" weight="secondary" onPress={launchScan} />
      </EmptyState>
    );
  }
  if (outcome.type === 'failed') {
    return (
      <EmptyState
        icon="alert-octagon"
        color={colors.error}
        title="The scan was not saved"
        message={describeError(outcome.error)}
      >
        <Button label="Try again" onPress={isFileImport ? launchFileImport : launchScan} />
      </EmptyState>
    );
  }

  const { statuses } = outcome;
  const issues = statuses.flatMap((status) => status.issues);
  if (issues.length > 0 && issues.every(({ code }) => code === 'away_from_home')) {
    return (
      <EmptyState
        icon="map-pin"
        color={colors.information}
        title="You are away from home"
        message="Scan again on your home Wi-Fi. What Hopsight has already saved is unchanged."
      >
        <Button label="Try again" weight="secondary" onPress={launchScan} />
      </EmptyState>
    );
  }
  const needsToken = hasCredentialIssue(statuses);
  return (
    <>
      <EmptyState
        icon={isFileImport ? 'file-text' : 'wifi-off'}
        color={colors.caution}
        title={isFileImport ? 'Nothing could be opened' : 'No source answered'}
        message="What Hopsight has already saved is unchanged."
      />
      {statuses.map((status) => (
        <SourceProgressCard key={status.channel} channel={status.channel} status={status} />
      ))}
      {isFileImport ? (
        <Button label="Choose another file" onPress={launchFileImport} />
      ) : (
        <>
          {needsToken && (
            <Button label="Enter a new token" onPress={() => navigation.navigate('Sources')} />
          )}
          <Button
            label="Try again"
            weight={needsToken ? 'secondary' : 'primary'}
            onPress={launchScan}
          />
          <Button label="Open a diagnostics file" weight="plain" onPress={launchFileImport} />
        </>
      )}
      {statuses.some((status) => status.state === 'not_allowed') && (
        <OpenSettingsButton weight="secondary" />
      )}
    </>
  );
}
