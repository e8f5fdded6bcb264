import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { getWeekRange } from '@/lib/history/weeks';
import type { Timestamp } from '@/lib/model/time';

/** "Today", "Yesterday", "Monday 4 January", with the year when it is not that of `now`. */
export function formatDayHeading(at: Timestamp, now: Timestamp): string {
  const ageInDays = differenceInCalendarDays(now, at);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return format(at, isSameYear(at, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function formatShortDate(at: Timestamp): string {
  return format(at, 'd MMM');
}

export function formatTimeOfDay(at: Timestamp): string {
  return format(at, 'HH:mm');
}

/** "28 Dec – 3 Jan 2027". */
export function formatWeek(weekStart: string): string {
  const { start, end } = getWeekRange(weekStart);
  return `${formatShortDate(start)} – ${format(end - 1, 'd MMM yyyy')}`;
}
