import type { ReactNode } from 'react';

import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';
import { describeFinding } from '@/lib/wording/findings';
import { SEVERITY_LABELS } from '@/lib/wording/labels';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { SEVERITY_COLORS } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';

interface FindingRowProps {
  report: ScanReport;
  finding: Finding;
  onPress: () => void;
}

export function FindingRow({ report, finding, onPress }: FindingRowProps): ReactNode {
  const color = SEVERITY_COLORS[finding.severity];
  return (
    <Touchable testID="map-finding" onPress={onPress} style={layout.row}>
      <Icon name="alert-circle" color={color} />
      <AppText variant="label" style={layout.fill}>
        <AppText variant="label" color={color}>
          {SEVERITY_LABELS[finding.severity]}:{' '}
        </AppText>
        {describeFinding(report, finding).title}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
