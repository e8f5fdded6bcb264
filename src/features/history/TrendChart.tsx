import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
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
  selectedPoint: TrendPoint;
  onSelect: (point: TrendPoint) => void;
}

export function TrendChart({
  points,
  summary,
  selectedPoint,
  onSelect,
}: TrendChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const labelWidth = AXIS_LABEL_WIDTH * useWindowDimensions().fontScale;
  const plotWidth = width - labelWidth;
  const pointSpacing = (plotWidth - 2 * spacing.sm) / (points.length - 1);
  const axisSpan = getAxisSpan(summary.lowest.score);
  const labelledPoints = [points[0], points[Math.floor(points.length / 2)], points.at(-1)];
  const firstPointX = labelWidth + spacing.sm;

  const selectTouchedPoint = ({ nativeEvent }: GestureResponderEvent): void => {
    const point = points[Math.round((nativeEvent.locationX - firstPointX) / pointSpacing)];
    if (point) onSelect(point);
  };
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrendChart(summary)}
      testID="trend-chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      style={styles.chart}
    >
      <View aria-hidden style={styles.plot}>
        <View
          style={[
            styles.cursor,
            { left: firstPointX + points.indexOf(selectedPoint) * pointSpacing },
          ]}
        />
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
            // Otherwise the chart's timers for unused lines run for seconds after it unmounts.
            animateTogether
            disableScroll
            width={plotWidth}
            height={CHART_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={spacing.sm}
            endSpacing={0}
            yAxisOffset={MAX_SCORE - axisSpan}
            maxValue={axisSpan}
            noOfSections={SECTION_COUNT}
            // The chart reads a gap as 0, and would extend the axis down to it.
            noOfSectionsBelowXAxis={0}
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
  // `locationX` is relative to the touched view, so no child may be touched.
  chart: { pointerEvents: 'box-only', userSelect: 'none' },
  plot: { height: CHART_HEIGHT + spacing.xl },
  cursor: {
    position: 'absolute',
    top: spacing.sm,
    width: 1,
    height: CHART_HEIGHT,
    backgroundColor: colors.unknown,
  },
});
