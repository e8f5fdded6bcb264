import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUB_GRADE_KEYS, type SubGradeKey } from '@/lib/model/grade';
import type { Scan, ScanReport } from '@/lib/model/scan';
import { joinDetails, NOT_MEASURED } from '@/lib/wording/format';
import { SUB_GRADE_LABELS } from '@/lib/wording/labels';
import {
  describeGradeExclusion,
  describeMeshHeadline,
  describeMeshWeakness,
  describeSubGrade,
  getCertaintyLabel,
} from '@/lib/wording/mesh';
import { GradeBadge } from '@/src/components/mesh/GradeBadge';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { useExplainTerm } from '@/src/components/ui/TermButtons';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

function SubGradeRow({ scan, gradeKey }: { scan: Scan; gradeKey: SubGradeKey }): ReactNode {
  const explainTerm = useExplainTerm();
  const grade = scan.subGrades[gradeKey];
  return (
    <Touchable
      testID={`sub-grade-${gradeKey}`}
      onPress={() => explainTerm(gradeKey)}
      style={layout.row}
    >
      <GradeBadge grade={grade} size={34} />
      <View style={layout.fill}>
        <AppText variant="label">
          {joinDetails([
            SUB_GRADE_LABELS[gradeKey],
            grade ? getCertaintyLabel(scan, gradeKey) : NOT_MEASURED,
          ])}
        </AppText>
        <AppText variant="detail">{describeSubGrade(scan, gradeKey)}</AppText>
      </View>
      <Icon name="help-circle" size={16} />
    </Touchable>
  );
}

export function MeshGradeCard({ report }: { report: ScanReport }): ReactNode {
  const { scan } = report;
  const exclusion = describeGradeExclusion(report);
  return (
    <Card>
      <View testID="mesh-grade" style={styles.summary}>
        <GradeBadge grade={scan.meshGrade} size={76} />
        <View style={styles.sentence}>
          <AppText variant="cardTitle" role="heading">
            {describeMeshHeadline(scan)}
          </AppText>
          <AppText variant="detail" color={colors.text}>
            {describeMeshWeakness(scan)}
          </AppText>
          {exclusion !== null && (
            <AppText variant="detail" color={colors.caution}>
              {exclusion}
            </AppText>
          )}
        </View>
      </View>
      {SUB_GRADE_KEYS.map((gradeKey) => (
        <SubGradeRow key={gradeKey} scan={scan} gradeKey={gradeKey} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  sentence: { flexGrow: 1, flexBasis: 180, gap: spacing.xs },
});
