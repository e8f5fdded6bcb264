import type { Digest } from '@/lib/model/digest';
import type { Timestamp } from '@/lib/model/time';
import { listDayDocuments } from '@/lib/storage/day-documents';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { createWrite, type HomeReader } from '@/lib/storage/schema';
import { listUnique } from '@/lib/util/collections';

import { buildDigest } from './build-digest';
import { getWeekRange, getWeekStart } from './weeks';

/** The ended weeks that overlap a stored day of scans, oldest first. */
async function listEndedWeeks(reader: HomeReader, now: Timestamp): Promise<string[]> {
  const weekStarts: string[] = [];
  let listedUntil = -Infinity;
  for (const day of await listDayDocuments(reader, 'scans/')) {
    // A UTC day can overlap two local weeks.
    for (const at of [day.start, day.end - 1]) {
      if (at < listedUntil) continue;
      const weekStart = getWeekStart(at);
      listedUntil = getWeekRange(weekStart).end;
      if (listedUntil <= now) weekStarts.push(weekStart);
    }
  }
  return weekStarts;
}

/** Builds and stores the digest of every ended week that has none yet. */
export async function archiveEndedWeeks(documents: HomeDocuments, now: Timestamp): Promise<void> {
  const archivedNames = new Set(await documents.listNames('digest/'));
  for (const weekStart of await listEndedWeeks(documents, now)) {
    const name = `digest/${weekStart}` as const;
    if (archivedNames.has(name)) continue;
    await documents.runTransaction(async (reader) => ({
      write: createWrite(name, await buildDigest(reader, weekStart)),
    }));
  }
}

/**
 * This week so far, last week, and then every earlier week with a scan. It writes nothing, so it
 * also works on a full disk.
 */
export async function loadDigests(reader: HomeReader, now: Timestamp): Promise<Digest[]> {
  const recentWeeks = [getWeekStart(now), getWeekStart(now, -1)];
  const endedWeeks = (await listEndedWeeks(reader, now)).reverse();
  const digests: Digest[] = [];
  for (const weekStart of listUnique([...recentWeeks, ...endedWeeks])) {
    const digest =
      (await reader.readDocument(`digest/${weekStart}`)) ?? (await buildDigest(reader, weekStart));
    if (digest.scanCount > 0 || recentWeeks.includes(weekStart)) digests.push(digest);
  }
  return digests;
}
