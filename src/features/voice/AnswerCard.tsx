import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { gradeScore } from '@/lib/analysis/scoring/grade-scale';
import type { ScanReport } from '@/lib/model/scan';
import type { AnswerTopic } from '@/lib/model/voice-summary';
import {
  ANSWER_LABELS,
  describeAnswer,
  isFirstScan,
  listUnmutedChanges,
} from '@/lib/wording/answers';
import { formatAge } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Orb } from '@/src/components/ui/Orb';
import { colors, getGradeColor } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';
import { useNow } from '@/src/hooks/use-now';

export interface AnswerProps {
  report: ScanReport;
  topic: AnswerTopic;
}

const UNMEASURED_FIGURE = { value: null, color: colors.unknownText };

function getFigure({ report, topic }: AnswerProps): { value: number | null; color: string } {
  switch (topic) {
    case 'score': {
      const value = report.scan.homeScore;
      return { value, color: getGradeColor(value === null ? null : gradeScore(value)) };
    }
    case 'attention': {
      if (report.scan.homeScore === null) return UNMEASURED_FIGURE;
      const value = listDevicesNeedingAttention(report).length;
      return { value, color: value > 0 ? colors.caution : colors.accent };
    }
    case 'changes':
      if (isFirstScan(report)) return UNMEASURED_FIGURE;
      return { value: listUnmutedChanges(report).length, color: colors.information };
  }
}

export function AnswerCard({ report, topic }: AnswerProps): ReactNode {
  const now = useNow();
  const { value, color } = getFigure({ report, topic });
  return (
    <Card testID="answer" style={styles.card}>
      <Orb color={color} size={88} glowing>
        <AppText variant="title" color={color}>
          {value ?? '–'}
        </AppText>
      </Orb>
      <AppText variant="cardTitle" role="heading" centered>
        {ANSWER_LABELS[topic].title}
      </AppText>
      <AppText centered>{describeAnswer(report, topic)}</AppText>
      <AppText variant="detail" centered>
        From your scan {formatAge(report.scan.finishedAt, now)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
});
