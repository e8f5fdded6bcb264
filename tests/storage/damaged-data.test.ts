import { beforeEach, describe, expect, it } from 'vitest';

import { runPastScans } from '@/dev/history/run-past-scans';
import { SAMPLE_END, SAMPLE_HOME, SAMPLE_SCANS } from '@/dev/history/storage-sample';
import { loadHomeState } from '@/lib/storage/home-repository';
import { loadSettings } from '@/lib/storage/settings-repository';
import {
  deleteSnapshot,
  listSnapshots,
  loadSnapshotReport,
  saveSnapshot,
} from '@/lib/storage/snapshot-repository';
import { STORAGE_FORMAT_VERSION } from '@/lib/storage/versioned-value';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

import { findKey, openDocuments, type StoredItems } from './storage-fixtures';

const NEWER_VALUE = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION + 1, value: [] });
const TRUNCATED_VALUE = '{"formatVersion":1,"val';

const items: StoredItems = new Map();
beforeEach(async () => {
  items.clear();
  await runPastScans(openDocuments(items), SAMPLE_HOME, SAMPLE_SCANS);
});

function replaceValue(keyFragment: string, value: string | null) {
  if (value === null) items.delete(findKey(items, keyFragment));
  else items.set(findKey(items, keyFragment), value);
}

it.each([
  [':manifest', NEWER_VALUE, 'newer_version'],
  [':manifest', TRUNCATED_VALUE, 'unreadable'],
  [':manifest', '', 'unreadable'],
  [':manifest', '{"formatVersion":1,"value":{}}', 'unreadable'],
  [':home:', TRUNCATED_VALUE, 'unreadable'],
  [':home:', 'null', 'unreadable'],
  [':home:', '{}', 'unreadable'],
  [':home:', '{"latestScanId":"s4"}', 'unreadable'],
  [':home:', null, 'unreadable'],
  [':report/s4:', '[]', 'unreadable'],
  [':report/s4:', null, 'unreadable'],
])(
  'reports key %s with value %j as %s, and overwrites nothing',
  async (keyFragment, value, code) => {
    replaceValue(keyFragment, value);
    const expectedItems = new Map(items);

    const scan = runPastScans(openDocuments(items), SAMPLE_HOME, [{ at: SAMPLE_END, faults: [] }]);

    await expect(scan).rejects.toMatchObject({ name: 'StorageError', code });
    expect(items).toEqual(expectedItems);
  },
);

it('refuses a commit over a manifest of a newer version', async () => {
  replaceValue(':manifest', NEWER_VALUE);
  const expectedItems = new Map(items);
  await expect(openDocuments(items).commitTransaction({ remove: ['home'] })).rejects.toMatchObject({
    code: 'newer_version',
  });
  expect(items).toEqual(expectedItems);
});

it.each([
  [NEWER_VALUE, 'newer_version'],
  [TRUNCATED_VALUE, 'unreadable'],
  ['{"formatVersion":1,"value":{"entitlement":"gold"}}', 'unreadable'],
])('reports settings of %j as %s', async (value, code) => {
  items.set('hopsight:settings', value);
  await expect(loadSettings(createMemoryStore(items))).rejects.toMatchObject({ code });
});

it('does not replace an unreadable snapshot index', async () => {
  replaceValue(':snapshots:', TRUNCATED_VALUE);
  const documents = openDocuments(items);
  const { report } = (await loadHomeState(documents))!;
  await expect(saveSnapshot(documents, report, 'Second', SAMPLE_END)).rejects.toMatchObject({
    code: 'unreadable',
  });
});

describe('an unreadable snapshot', () => {
  beforeEach(() => replaceValue(':snapshot/', TRUNCATED_VALUE));

  it('is reported when it is opened', async () => {
    await expect(loadSnapshotReport(openDocuments(items), 'snapshot-1')).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it('does not stop scans', async () => {
    const runner = await runPastScans(openDocuments(items), SAMPLE_HOME, [
      { at: SAMPLE_END, faults: [] },
    ]);
    expect(runner.state?.report.scan.id).toBe('s5');
  });

  it('can be deleted', async () => {
    await deleteSnapshot(openDocuments(items), 'snapshot-1');
    expect(await listSnapshots(openDocuments(items))).toEqual([]);
  });
});
