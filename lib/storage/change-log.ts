import type { ScanReport } from '@/lib/model/scan';
import type { TimeRange, Timestamp } from '@/lib/model/time';
import { isInRange } from '@/lib/util/time-range';

import { getDayName, listDayDocuments } from './day-documents';
import type { HomeDocuments } from './home-repository';
import { type ChangeRow, createWrite, type HomeReader, type HomeSchema } from './schema';

export function buildChangeRow({ scan, changeEvents }: ScanReport): ChangeRow {
  return {
    scanId: scan.id,
    at: scan.finishedAt,
    changes: changeEvents.map(({ id: _id, scanId: _scanId, at: _at, ...change }) => change),
  };
}

/** The documents that append the events of `report` to the log. */
export async function buildChangeLogUpdate(
  reader: HomeReader,
  report: ScanReport,
): Promise<Partial<HomeSchema>> {
  if (report.changeEvents.length === 0) return {};
  const dayName = getDayName('changes/', report.scan.finishedAt);
  const earlierRows = (await reader.readDocument(dayName)) ?? [];
  return createWrite(dayName, [...earlierRows, buildChangeRow(report)]);
}

/** Oldest first. */
export async function loadChangeRows(reader: HomeReader, range: TimeRange): Promise<ChangeRow[]> {
  const rows: ChangeRow[] = [];
  for (const day of await listDayDocuments(reader, 'changes/', range)) {
    rows.push(...((await reader.readDocument(day.name)) ?? []));
  }
  return rows
    .filter(({ at }) => isInRange(at, range))
    .sort((first, second) => first.at - second.at);
}

/** Reads at most one document. */
export async function hasChangesBefore(reader: HomeReader, cutoff: Timestamp): Promise<boolean> {
  const [oldestDay] = await listDayDocuments(reader, 'changes/');
  if (!oldestDay) return false;
  if (oldestDay.end <= cutoff) return true;
  return (await loadChangeRows(reader, { start: oldestDay.start, end: cutoff })).length > 0;
}

/** Removes the days that ended by `cutoff`. */
export function removeChangesBefore(documents: HomeDocuments, cutoff: Timestamp): Promise<void> {
  return documents.runTransaction(async (reader) => {
    const days = await listDayDocuments(reader, 'changes/');
    const remove = days.filter((day) => day.end <= cutoff).map((day) => day.name);
    return remove.length > 0 ? { remove } : null;
  });
}
