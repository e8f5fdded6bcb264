import type { ReactNode } from 'react';

import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { gradeScore } from '@/lib/analysis/scoring/grade-scale';
import { listIdentifiedDevices } from '@/lib/model/device';
import type { ScanReport } from '@/lib/model/scan';
import { Card } from '@/src/components/ui/Card';
import { FigureRow } from '@/src/components/ui/FigureRow';
import { useExplainTerm } from '@/src/components/ui/TermButtons';
import { colors, getGradeColor } from '@/src/design-system/colors';
import { useAppNavigation } from '@/src/navigation/routes';

export function HomeFigures({ report }: { report: ScanReport | null }): ReactNode {
  const navigation = useAppNavigation();
  const explainTerm = useExplainTerm();
  const homeScore = report?.scan.homeScore ?? null;
  const attentionCount = report ? listDevicesNeedingAttention(report).length : null;
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: 'Home score',
            value: homeScore,
            color: homeScore === null ? undefined : getGradeColor(gradeScore(homeScore)),
            onPress: () => explainTerm('score'),
          },
          {
            label: 'Devices',
            value: listIdentifiedDevices(report?.devices ?? []).length,
            onPress: () => navigation.navigate('Tabs', { screen: 'Devices' }),
          },
          {
            label: 'Need attention',
            value: attentionCount,
            color: attentionCount ? colors.caution : undefined,
          },
        ]}
      />
    </Card>
  );
}
