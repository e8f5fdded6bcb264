import { beforeAll, describe, expect, it } from 'vitest';

import { saveLongHistory } from '@/dev/history/long-history';
import { countLaunchBytes, countStoredBytes } from '@/dev/history/measure-storage';
import { archiveEndedWeeks } from '@/lib/history/digest-archive';
import { loadLoggedScans } from '@/lib/storage/scan-log';
import { ALL_TIME } from '@/lib/util/time-range';

import { openDocuments, type StoredItems } from './storage-fixtures';

async function createHistory(dayCount: number) {
  const items: StoredItems = new Map();
  const documents = openDocuments(items);
  const { report } = await saveLongHistory(documents, { seed: 11, deviceCount: 250 }, dayCount);
  await archiveEndedWeeks(documents, report.scan.finishedAt);
  return { items, now: report.scan.finishedAt };
}

describe('a year of four scans a day at 250 devices', () => {
  let year: Awaited<ReturnType<typeof createHistory>>;
  beforeAll(async () => {
    year = await createHistory(365);
  });

  it('keeps a row for every scan', async () => {
    expect(await loadLoggedScans(openDocuments(year.items), ALL_TIME)).toHaveLength(1460);
  });

  it('stays under 25 MB', () => {
    expect(countStoredBytes(year.items)).toBeLessThan(25_000_000);
  });

  it('holds no value over 1 MB', () => {
    const byteLengths = [...year.items.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteLengths)).toBeLessThan(1_000_000);
  });

  it('launches on at most twice the bytes read after one day', async () => {
    const day = await createHistory(1);
    const dayByteCount = await countLaunchBytes(day.items, day.now);
    expect(await countLaunchBytes(year.items, year.now)).toBeLessThanOrEqual(2 * dayByteCount);
  });
});
