import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Scan } from '@/lib/model/scan';
import { isFurtherHomeSelected } from '@/lib/model/settings';
import { hasCredentialIssue } from '@/lib/model/source';
import { formatAge } from '@/lib/wording/format';
import { describeSourceIssues } from '@/lib/wording/sources';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useNow } from '@/src/hooks/use-now';
import { useAppNavigation } from '@/src/navigation/routes';
import { useIsReadOnly } from '@/src/store/home-store';
import { useScanStore } from '@/src/store/scan-store';
import { useSettingsStore } from '@/src/store/settings-store';

import { OpenSettingsButton } from '../scan/OpenSettingsButton';
import { isFailedOutcome } from '../scan/ScanFailure';

/** The scan's age, and what its sources could not read. */
export function ScanSummary({ scan }: { scan: Scan }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const isReadOnly = useIsReadOnly();
  const furtherHomeName = useSettingsStore(({ settings }) =>
    isFurtherHomeSelected(settings) ? settings.selectedHomeName : null,
  );
  const isRunning = useScanStore((state) => state.isRunning);
  const hasLastAttemptFailed = useScanStore((state) => isFailedOutcome(state.outcome));
  return (
    <View testID="scan-summary" style={layout.stack}>
      <View style={layout.wrappingRow}>
        {!isReadOnly && furtherHomeName !== null && <Pill label={furtherHomeName} />}
        <AppText variant="detail">Scanned {formatAge(scan.finishedAt, now)}</AppText>
        {scan.status === 'partial' && <Pill label="Partial scan" color={colors.caution} />}
        {isRunning && <Pill label="Scanning" color={colors.information} />}
      </View>
      {describeSourceIssues(scan.sourceStatuses).map((text) => (
        <InlineMessage
          key={text}
          text={text}
          tone={scan.status === 'partial' ? 'caution' : 'information'}
        />
      ))}
      {scan.sourceStatuses.some((status) => status.state === 'not_allowed') && (
        <OpenSettingsButton weight="secondary" />
      )}
      {!isReadOnly && hasCredentialIssue(scan.sourceStatuses) && (
        <Button
          label="Enter a new token"
          weight="secondary"
          onPress={() => navigation.navigate('Sources')}
        />
      )}
      {!isReadOnly && hasLastAttemptFailed && (
        <ListRow
          icon="alert-triangle"
          iconColor={colors.caution}
          title="The last attempt saved nothing"
          detail="See why"
          onPress={() => navigation.navigate('ScanProgress')}
        />
      )}
    </View>
  );
}
