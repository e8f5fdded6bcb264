import type { TimeRange, Timestamp } from '@/lib/model/time';

export const ALL_TIME: TimeRange = { start: -Infinity, end: Infinity };

export function isInRange(at: Timestamp, { start, end }: TimeRange): boolean {
  return start <= at && at < end;
}

export function isInAnyRange(at: Timestamp, ranges: readonly TimeRange[]): boolean {
  return ranges.some((range) => isInRange(at, range));
}
