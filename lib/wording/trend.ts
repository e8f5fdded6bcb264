import type { TrendSummary } from '@/lib/history/trend';

import { formatShortDate } from './calendar';
import { formatCount } from './format';

export function describeTrendDirection({ first, last, measuredDayCount }: TrendSummary): string {
  if (measuredDayCount === 1) return 'Scan on another day to see a trend.';
  const difference = last.score - first.score;
  const firstDate = formatShortDate(first.day);
  if (difference === 0) return `The same as on ${firstDate}.`;
  return `${difference > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(difference), 'point')} since ${firstDate}.`;
}

export function describeTrendCoverage(
  { measuredDayCount }: TrendSummary,
  dayCount: number,
): string {
  return `${measuredDayCount} of ${dayCount} days measured.`;
}

/** What a screen reader says in place of the chart. */
export function describeTrendChart({ first, last, lowest }: TrendSummary): string {
  const [firstText, lastText, lowestText] = [first, last, lowest].map(
    ({ score, day }) => `${score} on ${formatShortDate(day)}`,
  );
  return `Score chart: from ${firstText} to ${lastText}. The lowest was ${lowestText}.`;
}
