import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { computeMeanScore } from '@/lib/analysis/scoring/score-devices';
import type { Timestamp } from '@/lib/model/time';
import { loadLoggedScans } from '@/lib/storage/scan-log';
import type { HomeReader } from '@/lib/storage/schema';
import { groupBy } from '@/lib/util/collections';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;

export interface TrendPoint {
  /** Local midnight. */
  day: Timestamp;
  /** The mean of the day's scans. Null is a gap: nothing was measured. */
  score: number | null;
}

export interface TrendSummary {
  measuredDayCount: number;
  first: MeasuredPoint;
  last: MeasuredPoint;
  lowest: MeasuredPoint;
  highestScore: number;
  meanScore: number;
}

type MeasuredPoint = TrendPoint & { score: number };

/** One point for each of the last `dayCount` local days, today last. A null `deviceId` is the home. */
export async function loadTrend(
  reader: HomeReader,
  deviceId: string | null,
  dayCount: number,
  now: Timestamp,
): Promise<TrendPoint[]> {
  const getDay = (index: number): Timestamp =>
    startOfDay(addDays(now, index + 1 - dayCount)).getTime();
  const scans = await loadLoggedScans(reader, { start: getDay(0), end: getDay(dayCount) });
  const scansByDay = groupBy(scans, (scan) => startOfDay(scan.finishedAt).getTime());
  return Array.from({ length: dayCount }, (_, index) => {
    const day = getDay(index);
    const scores = (scansByDay.get(day) ?? []).flatMap(
      (scan) => (deviceId === null ? scan.homeScore : scan.deviceScores[deviceId]) ?? [],
    );
    return { day, score: scores.length > 0 ? computeMeanScore(scores) : null };
  });
}

/** Null when no day was measured. */
export function summarizeTrend(points: readonly TrendPoint[]): TrendSummary | null {
  const measured = points.filter((point): point is MeasuredPoint => point.score !== null);
  const [first, last] = [measured[0], measured.at(-1)];
  if (!first || !last) return null;
  const scores = measured.map((point) => point.score);
  return {
    measuredDayCount: measured.length,
    first,
    last,
    lowest: measured.reduce((lowest, point) => (point.score <= lowest.score ? point : lowest)),
    highestScore: Math.max(...scores),
    meanScore: computeMeanScore(scores),
  };
}
