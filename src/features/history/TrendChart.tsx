import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { gradeScore } from '@/lib/analysis/scoring/grade-scale';
import type { TrendPoint, TrendSummary } from '@/lib/history/trend';
import { formatShortDate } from '@/lib/wording/calendar';
import { describeTrendChart } from '@/lib/wording/trend';
import { AppText } from '@/src/components/ui/AppText';
import { applyOpacity, colors, getGradeColor } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import { typography } from '@/src/design-system/typography';

const MAX_SCORE = 100;
const SECTION_COUNT = 4;
const SECTION_STEPS = [2, 5, 10, 15, 20];
const CHART_HEIGHT = 168;
const AXIS_LABEL_WIDTH = 30;

/** The smallest round span below `MAX_SCORE` that keeps `lowestScore` off the axis. */
function getAxisSpan(lowestScore: number): number {
  const spans = SECTION_STEPS.map((step) => step * SECTION_COUNT);
  return spans.find((span) => MAX_SCORE - span < lowestScore) ?? MAX_SCORE;
}

interface TrendChartProps {
  points: readonly TrendPoint[];
  summary: TrendSummary;
}

export function TrendChart({ points, summary }: TrendChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const labelWidth = AXIS_LABEL_WIDTH * useWindowDimensions().fontScale;
  const plotWidth = width - labelWidth;
  const pointSpacing = (plotWidth - 2 * spacing.sm) / (points.length - 1);
  const axisSpan = getAxisSpan(summary.lowest.score);
  const labelledPoints = [points[0], points[Math.floor(points.length / 2)], points.at(-1)];
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrendChart(summary)}
      testID="trend-chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.plot}>
        {width > 0 && (
          <LineChart
            // The chart keeps its paths in state, and would draw the old ones for a frame.
            key={`${points.length}/${width}`}
            data={points.map(({ score }) =>
              score === null
                ? {}
                : { value: score, dataPointColor: getGradeColor(gradeScore(score)) },
            )}
            interpolateMissingValues={false}
            disableScroll
            width={plotWidth}
            height={CHART_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={spacing.sm}
            endSpacing={0}
            yAxisOffset={MAX_SCORE - axisSpan}
            maxValue={axisSpan}
            noOfSections={SECTION_COUNT}
            showFractionalValues={false}
            color={applyOpacity(colors.accent, 0.6)}
            thickness={2}
            dataPointsRadius={Math.max(2, Math.min(5, pointSpacing / 3))}
            rulesType="solid"
            rulesColor={colors.divider}
            xAxisColor={colors.track}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={labelWidth}
            yAxisTextStyle={typography.caption}
          />
        )}
      </View>
      <View style={[layout.row, layout.spread, { paddingLeft: labelWidth }]}>
        {labelledPoints.map(
          (point) =>
            point && (
              <AppText key={point.day} variant="caption">
                {formatShortDate(point.day)}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + spacing.xl, pointerEvents: 'none' },
});
