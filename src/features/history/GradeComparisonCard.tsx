import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Grade, SUB_GRADE_KEYS } from '@/lib/model/grade';
import type { ScanReport } from '@/lib/model/scan';
import { listUnique } from '@/lib/util/collections';
import { formatDateTime, NOT_MEASURED } from '@/lib/wording/format';
import { SUB_GRADE_LABELS } from '@/lib/wording/labels';
import { GradeBadge } from '@/src/components/mesh/GradeBadge';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { DetailRow } from '@/src/components/ui/DetailRow';
import { Icon } from '@/src/components/ui/Icon';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

interface Metric {
  label: string;
  /** Null was not measured. */
  getValue: (report: ScanReport) => Grade | number | null;
}

const METRICS: Metric[] = [
  { label: 'Home score', getValue: ({ scan }) => scan.homeScore },
  {
    label: 'Devices offline',
    getValue: ({ deviceScores }) =>
      deviceScores.filter((score) => score.reachable === false).length,
  },
  {
    label: 'Weak links',
    getValue: ({ links }) => (links.length > 0 ? links.filter((link) => link.weak).length : null),
  },
  ...SUB_GRADE_KEYS.map((key): Metric => ({
    label: SUB_GRADE_LABELS[key],
    getValue: ({ scan }) => scan.subGrades[key],
  })),
];

function ScanColumn({ label, report: { scan } }: { label: string; report: ScanReport }): ReactNode {
  return (
    <View style={styles.column}>
      <GradeBadge grade={scan.meshGrade} size={64} />
      <AppText variant="strong">{label}</AppText>
      <AppText variant="caption" centered>
        {formatDateTime(scan.finishedAt)}
      </AppText>
    </View>
  );
}

interface GradeComparisonCardProps {
  title: string;
  before: ScanReport;
  after: ScanReport;
}

export function GradeComparisonCard({ title, before, after }: GradeComparisonCardProps): ReactNode {
  return (
    <Card title={title} testID="grade-comparison">
      <View style={[layout.row, styles.grades]}>
        <ScanColumn label="Snapshot" report={before} />
        <Icon name="arrow-right" />
        <ScanColumn label="Latest scan" report={after} />
      </View>
      {METRICS.map(({ label, getValue }) => {
        const values = [before, after].map((report) => getValue(report) ?? NOT_MEASURED);
        return <DetailRow key={label} label={label} value={listUnique(values).join(' → ')} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grades: { paddingVertical: spacing.sm },
  column: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
});
