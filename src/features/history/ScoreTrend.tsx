import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { gradeScore } from '@/lib/analysis/scoring/grade-scale';
import { loadTrend, summarizeTrend, TREND_DAY_COUNTS, type TrendPoint } from '@/lib/history/trend';
import type { Timestamp } from '@/lib/model/time';
import { formatDayHeading } from '@/lib/wording/calendar';
import { NOT_MEASURED } from '@/lib/wording/format';
import { describeTrendCoverage, describeTrendDirection } from '@/lib/wording/trend';
import { AppText } from '@/src/components/ui/AppText';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { type Figure, FigureRow } from '@/src/components/ui/FigureRow';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { colors, getGradeColor } from '@/src/design-system/colors';
import { useNow } from '@/src/hooks/use-now';

import { QueryResult } from './QueryResult';
import { TrendChart } from './TrendChart';
import { useHistoryQuery } from './use-history-query';

const RANGE_OPTIONS = TREND_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

function createScoreFigure(label: string, score: number): Figure {
  return { label, value: score, color: getGradeColor(gradeScore(score)) };
}

function TrendDetails({ points }: { points: TrendPoint[] }): ReactNode {
  const now = useNow();
  const [selectedDay, setSelectedDay] = useState<Timestamp | null>(null);
  const summary = summarizeTrend(points);
  if (!summary) {
    return (
      <EmptyState
        icon="trending-up"
        color={colors.unknownText}
        title={NOT_MEASURED}
        message={`No scan gave a score in the last ${points.length} days. Scan from Home to add a point.`}
      />
    );
  }
  const selectedPoint = points.find(({ day }) => day === selectedDay) ?? summary.last;
  return (
    <>
      <View testID="trend-readout">
        <AppText variant="caption">{formatDayHeading(selectedPoint.day, now)}</AppText>
        <AppText variant="figure">
          {selectedPoint.score ?? NOT_MEASURED}
          {selectedPoint.score !== null && <AppText variant="detail"> on average</AppText>}
        </AppText>
      </View>
      <TrendChart
        points={points}
        summary={summary}
        selectedPoint={selectedPoint}
        onSelect={({ day }) => setSelectedDay(day)}
      />
      <FigureRow
        figures={[
          createScoreFigure('Worst day', summary.lowest.score),
          createScoreFigure('Average', summary.meanScore),
          createScoreFigure('Best day', summary.highestScore),
        ]}
      />
      <AppText variant="detail">
        {`${describeTrendDirection(summary)}\n${describeTrendCoverage(summary, points.length)}`}
      </AppText>
    </>
  );
}

/** The trend of one device's score, or of the home score for a null `deviceId`. */
export function ScoreTrend({ deviceId }: { deviceId: string | null }): ReactNode {
  const [dayCount, setDayCount] = useState(30);
  const query = useHistoryQuery(`${deviceId}/${dayCount}`, (documents, now) =>
    loadTrend(documents, deviceId, dayCount, now),
  );
  return (
    <>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryResult query={query}>{(points) => <TrendDetails points={points} />}</QueryResult>
    </>
  );
}
