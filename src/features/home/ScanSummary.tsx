import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Scan } from '@/lib/model/scan';
import { formatAge } from '@/lib/wording/format';
import { describeSourceIssues } from '@/lib/wording/sources';
import { AppText } from '@/src/components/ui/AppText';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useNow } from '@/src/hooks/use-now';
import { useAppNavigation } from '@/src/navigation/routes';
import { useScanStore } from '@/src/store/scan-store';

import { OpenSettingsButton } from '../scan/OpenSettingsButton';
import { isFailedOutcome } from '../scan/ScanFailure';

/** The scan's age, and what its sources could not read. */
export function ScanSummary({ scan }: { scan: Scan }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const isRunning = useScanStore((state) => state.isRunning);
  const hasLastAttemptFailed = useScanStore((state) => isFailedOutcome(state.outcome));
  return (
    <View testID="scan-summary" style={layout.stack}>
      <View style={layout.wrappingRow}>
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
      {hasLastAttemptFailed && (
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
