import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradeScore } from '@/lib/analysis/scoring/grade-scale';
import { indexScores } from '@/lib/model/report-index';
import {
  describeCertificationEvidence,
  describeReachabilityEvidence,
  describeStabilityEvidence,
} from '@/lib/wording/devices';
import { NOT_MEASURED } from '@/lib/wording/format';
import { CERTIFIED_LABELS } from '@/lib/wording/labels';
import { GradeBadge } from '@/src/components/mesh/GradeBadge';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { colors, getGradeColor } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import type { DeviceInReport } from '@/src/hooks/use-device';

interface SubScoreProps {
  label: string;
  value: number | null;
  evidence: string[];
  color?: string;
}

function SubScore({ label, value, evidence, color }: SubScoreProps): ReactNode {
  return (
    <View style={styles.subScore}>
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label">{value ?? NOT_MEASURED}</AppText>
      </View>
      {value !== null && (
        <ProgressBar
          label={label}
          fraction={value / 100}
          color={color ?? getGradeColor(gradeScore(value))}
        />
      )}
      {evidence.map((line) => (
        <AppText key={line} variant="detail">
          {line}
        </AppText>
      ))}
    </View>
  );
}

export function ScoreCard({ report, device }: DeviceInReport): ReactNode {
  const score = indexScores(report.deviceScores).get(device.id);
  if (!score) return null;
  const { evidence } = score;
  return (
    <Card>
      <View style={layout.row}>
        <GradeBadge grade={score.grade} size={56} />
        <AppText variant="cardTitle" role="heading">
          {score.score === null ? 'Score not measured' : `Score ${score.score} of 100`}
        </AppText>
      </View>
      <SubScore
        label="Stability"
        value={score.stability}
        evidence={describeStabilityEvidence(evidence)}
      />
      <SubScore
        label="Reachability"
        value={score.reachability}
        evidence={[describeReachabilityEvidence(evidence)]}
      />
      <SubScore
        label={`Certification · ${CERTIFIED_LABELS[device.certified]}`}
        value={score.certification}
        color={device.certified === 'unknown' ? colors.unknown : undefined}
        evidence={[
          describeCertificationEvidence(
            evidence.certificationBasis,
            report.scan.certificationListDate,
          ),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  subScore: { gap: spacing.xs },
});
