import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findOutdatedFindingDate } from '@/lib/analysis/scoring/scan-coverage';
import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';
import { formatShortDate } from '@/lib/wording/calendar';
import { describeFinding } from '@/lib/wording/findings';
import { SEVERITY_LABELS } from '@/lib/wording/labels';
import { SEVERITY_COLORS } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';

interface FindingCardProps {
  report: ScanReport;
  finding: Finding;
  /** On the finding's own screen, the card opens nothing. */
  pressable?: boolean;
}

export function FindingCard({ report, finding, pressable = true }: FindingCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, action } = describeFinding(report, finding);
  const { severity, dismissed } = finding;
  const outdatedAt = findOutdatedFindingDate(report, finding);
  return (
    <Card
      testID="finding-card"
      tone={severity === 'note' || dismissed ? 'neutral' : 'warning'}
      onPress={
        pressable ? () => navigation.push('FindingDetail', { findingId: finding.id }) : undefined
      }
    >
      <View style={layout.row}>
        <View style={[layout.wrappingRow, layout.fill]}>
          <Pill label={SEVERITY_LABELS[severity]} color={SEVERITY_COLORS[severity]} />
          {outdatedAt !== null && <Pill label={`As of ${formatShortDate(outdatedAt)}`} />}
          {dismissed && <Pill label="Dismissed" />}
        </View>
        {pressable && <Icon name="chevron-right" />}
      </View>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText>
        <AppText variant="strong">Next step: </AppText>
        {action}
      </AppText>
    </Card>
  );
}
