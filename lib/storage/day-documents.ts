import { DAY_MS, type TimeRange, type Timestamp } from '@/lib/model/time';
import { ALL_TIME } from '@/lib/util/time-range';

import type { HomeReader } from './schema';

type DayPrefix = 'scans/' | 'changes/';

export interface DayDocument<Prefix extends DayPrefix> extends TimeRange {
  name: `${Prefix}${string}`;
}

/** Days are in UTC, so a change of time zone moves no row. */
export function getDayName<Prefix extends DayPrefix>(
  prefix: Prefix,
  at: Timestamp,
): `${Prefix}${string}` {
  return `${prefix}${new Date(at).toISOString().slice(0, 10)}`;
}

/** The days that overlap `range`, oldest first. It reads the manifest and no document. */
export async function listDayDocuments<Prefix extends DayPrefix>(
  reader: HomeReader,
  prefix: Prefix,
  range = ALL_TIME,
): Promise<DayDocument<Prefix>[]> {
  return (await reader.listNames(prefix))
    .sort()
    .map((name) => {
      const start = Date.parse(name.slice(prefix.length));
      return { name, start, end: start + DAY_MS };
    })
    .filter((day) => day.start < range.end && range.start < day.end);
}
