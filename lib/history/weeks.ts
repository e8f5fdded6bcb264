import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { lastDayOfISOWeek } from 'date-fns/lastDayOfISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { TimeRange, Timestamp } from '@/lib/model/time';

const REMINDER_HOUR = 18;

/** Also bounds how long reminders outlast a lapse that the closed app cannot see. */
const SCHEDULED_WEEK_COUNT = 8;

/** The local date of the Monday of the week `weekOffset` weeks from `at`, as `yyyy-MM-dd`. */
export function getWeekStart(at: Timestamp, weekOffset = 0): string {
  return format(addWeeks(startOfISOWeek(at), weekOffset), 'yyyy-MM-dd');
}

/** From Monday 00:00 to the next, in local time, so a clock change alters its length. */
export function getWeekRange(weekStart: string): TimeRange {
  const monday = parseISO(weekStart);
  return { start: monday.getTime(), end: startOfISOWeek(addWeeks(monday, 1)).getTime() };
}

/** The coming Sundays at 18:00 local time. A trigger that repeats weekly would drift at a clock change. */
export function listReminderTimes(now: Timestamp): Timestamp[] {
  const sunday = lastDayOfISOWeek(now);
  return Array.from({ length: SCHEDULED_WEEK_COUNT }, (_, weekOffset) =>
    setHours(addWeeks(sunday, weekOffset), REMINDER_HOUR).getTime(),
  ).filter((at) => at > now);
}
