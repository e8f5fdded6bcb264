import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';
import { describeEvidence } from '@/lib/wording/finding-evidence';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { colors } from '@/src/design-system/colors';

const MAX_LINE_COUNT = 12;

interface EvidenceCardProps {
  title: string;
  report: ScanReport;
  finding: Finding | null;
  children?: ReactNode;
}

export function EvidenceCard({ title, report, finding, children }: EvidenceCardProps): ReactNode {
  const evidence = finding?.evidence ?? [];
  const lines = evidence.slice(0, MAX_LINE_COUNT).map((fact) => describeEvidence(report, fact));
  return (
    <Card title={title}>
      {lines.map(({ text, basis }, index) => (
        <View key={index}>
          <AppText
            variant="caption"
            color={basis === 'measured' ? colors.accent : colors.information}
          >
            {basis === 'measured' ? 'Measured' : 'Inferred'}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
      {evidence.length > lines.length && (
        <AppText variant="detail">And {evidence.length - lines.length} more like these.</AppText>
      )}
      {children}
    </Card>
  );
}
