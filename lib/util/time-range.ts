import type { TimeRange, Timestamp } from '@/lib/model/time';

export const ALL_TIME: TimeRange = { start: -Infinity, end: Infinity };

export function isInRange(at: Timestamp, { start, end }: TimeRange): boolean {
  return start <= at && at < end;
}
