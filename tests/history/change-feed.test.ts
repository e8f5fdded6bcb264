import { beforeEach, describe, expect, it } from 'vitest';

import { loadChangeFeed } from '@/lib/history/change-feed';
import { loadDigests } from '@/lib/history/digest-archive';
import { maintainHistory } from '@/lib/history/maintain-history';
import { DAY_MS } from '@/lib/model/time';
import type { HomeDocuments } from '@/lib/storage/home-repository';

import { createDrop, saveScanAt } from './history-fixtures';
import { openDocuments } from '../storage/storage-fixtures';

const NOW = Date.parse('2027-06-16T12:00Z');

let documents: HomeDocuments;
beforeEach(() => {
  documents = openDocuments();
});

function saveDrop(deviceId: string, ageMs: number) {
  return saveScanAt(documents, new Date(NOW - ageMs).toISOString(), {
    changes: [createDrop(deviceId)],
  });
}

describe('the free feed', () => {
  it.each([
    ['exactly 7 days old', 7 * DAY_MS],
    ['dated in the future by a clock that was set back', -3 * DAY_MS],
  ])('shows a change %s, with no upgrade prompt', async (_description, ageMs) => {
    await saveDrop('d1', ageMs);
    expect(await loadChangeFeed(documents, 'free', NOW)).toMatchObject({
      entries: [{ deviceIds: ['d1'] }],
      hasHiddenChanges: false,
    });
  });

  it.each([7 * DAY_MS + 1, 10 * DAY_MS])(
    'hides a change of ageMs=%i, and says so',
    async (ageMs) => {
      await saveDrop('d1', ageMs);
      expect(await loadChangeFeed(documents, 'free', NOW)).toEqual({
        entries: [],
        hasNextPage: false,
        hasHiddenChanges: true,
      });
    },
  );

  it('has no upgrade prompt for old scans that changed nothing', async () => {
    await saveScanAt(documents, '2027-05-01T12:00Z');
    expect((await loadChangeFeed(documents, 'free', NOW)).hasHiddenChanges).toBe(false);
  });
});

describe('the premium feed', () => {
  beforeEach(async () => {
    await saveDrop('d1', 400 * DAY_MS);
    await saveDrop('d2', 10 * DAY_MS);
  });

  it('has no age limit', async () => {
    expect(await loadChangeFeed(documents, 'premium', NOW)).toMatchObject({
      entries: [{ deviceIds: ['d2'] }, { deviceIds: ['d1'] }],
      hasNextPage: false,
      hasHiddenChanges: false,
    });
  });

  it('loads the newest days first', async () => {
    expect(await loadChangeFeed(documents, 'premium', NOW, 1)).toMatchObject({
      entries: [{ deviceIds: ['d2'] }],
      hasNextPage: true,
    });
  });
});

describe('retention', () => {
  beforeEach(async () => {
    await saveDrop('d1', 91 * DAY_MS);
    await saveDrop('d2', 90 * DAY_MS);
  });

  it.each([
    [false, ['d2']],
    [true, ['d2', 'd1']],
  ])(
    'with hasEverSubscribed=%s keeps the changes of %j',
    async (hasEverSubscribed, expectedIds) => {
      await maintainHistory(documents, { hasEverSubscribed }, NOW);
      const { entries } = await loadChangeFeed(documents, 'premium', NOW);
      expect(entries.flatMap((entry) => entry.deviceIds)).toEqual(expectedIds);
    },
  );

  it('keeps pruned changes in their week’s digest', async () => {
    await maintainHistory(documents, { hasEverSubscribed: false }, NOW);
    expect((await loadDigests(documents, NOW)).at(-1)?.worse).toEqual([
      createDrop('d1'),
      createDrop('d2'),
    ]);
  });
});
