import { beforeAll, describe, expect, it } from 'vitest';

import { runPastScans } from '@/dev/history/run-past-scans';
import { SAMPLE_END, SAMPLE_HOME, SAMPLE_SCANS } from '@/dev/history/storage-sample';
import { DAY_MS } from '@/lib/model/time';
import { removeChangesBefore } from '@/lib/storage/change-log';
import { deleteStoredData } from '@/lib/storage/delete-stored-data';
import { type HomeDocuments, loadHomeState } from '@/lib/storage/home-repository';
import { deleteSnapshot, saveSnapshot } from '@/lib/storage/snapshot-repository';
import { describeError } from '@/lib/wording/errors';

import {
  FAILURE_MODES,
  openDocuments,
  openFailingDocuments,
  readAllDocuments,
  type StoredItems,
} from './storage-fixtures';

/** Large enough for a report to span several chunks. */
const HOME = { ...SAMPLE_HOME, deviceCount: 100 };

const initialItems: StoredItems = new Map();
beforeAll(() => runPastScans(openDocuments(initialItems), HOME, SAMPLE_SCANS));

function saveNextScan(documents: HomeDocuments) {
  return runPastScans(documents, HOME, [{ at: SAMPLE_END, faults: ['router_down'] }]);
}

const OPERATIONS: Record<string, (documents: HomeDocuments) => Promise<unknown>> = {
  'saving a scan': saveNextScan,
  'saving a decision': async (documents) => {
    const runner = await runPastScans(documents, HOME, []);
    await runner.updateDecisions(() => ({ mutedDeviceIds: ['d1'] }));
  },
  'saving a snapshot': async (documents) =>
    saveSnapshot(documents, (await loadHomeState(documents))!.report, 'Second', SAMPLE_END),
  'deleting a snapshot': (documents) => deleteSnapshot(documents, 'snapshot-1'),
  'pruning changes': (documents) => removeChangesBefore(documents, SAMPLE_END + DAY_MS),
};

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  it.each(FAILURE_MODES)(
    'reopens as the old home or the new one after %s at each write',
    async (mode) => {
      const completedItems = new Map(initialItems);
      const reference = openFailingDocuments(completedItems, mode, Infinity);
      await runOperation(reference.documents);
      const oldContents = JSON.stringify(await readAllDocuments(initialItems));
      const newContents = JSON.stringify(await readAllDocuments(completedItems));
      const stateNames = new Map([
        [oldContents, 'old'],
        [newContents, 'new'],
      ]);

      const reopenedStates = [];
      for (let index = 0; index < reference.getMutationCount(); index++) {
        const items = new Map(initialItems);
        const [result] = await Promise.allSettled([
          runOperation(openFailingDocuments(items, mode, index).documents),
        ]);
        const stateName = stateNames.get(JSON.stringify(await readAllDocuments(items))) ?? 'mixed';
        reopenedStates.push(`${result.status}/${stateName}`);
      }

      expect(stateNames.size).toBe(2);
      expect(reopenedStates[0]).toMatch(/^rejected/);
      for (const state of reopenedStates) {
        expect(state).toBeOneOf(['rejected/old', 'rejected/new', 'fulfilled/new']);
      }
    },
  );
});

describe('a full disk', () => {
  it('is reported in plain words', async () => {
    const { documents } = openFailingDocuments(new Map(initialItems), 'disk_full', 1);
    const message = await saveNextScan(documents).catch(describeError);
    expect(message).toMatch(/storage is full.*Nothing already saved was lost/);
  });

  it('gets back the space of the failed save', async () => {
    const items = new Map(initialItems);
    await expect(
      saveNextScan(openFailingDocuments(items, 'disk_full', 2).documents),
    ).rejects.toThrow();
    expect([...items.keys()]).toEqual([...initialItems.keys()]);
  });
});

it('removes what a crashed save left behind at the next save', async () => {
  const crashedItems = new Map(initialItems);
  await expect(
    saveNextScan(openFailingDocuments(crashedItems, 'crash', 3).documents),
  ).rejects.toThrow();
  const expectedItems = new Map(initialItems);

  await deleteSnapshot(openDocuments(crashedItems), 'snapshot-1');
  await deleteSnapshot(openDocuments(expectedItems), 'snapshot-1');

  expect([...crashedItems.keys()]).toEqual([...expectedItems.keys()]);
});

it('opens as an empty home after a crash halfway through deleting all data', async () => {
  const items = new Map(initialItems);
  await expect(deleteStoredData(openFailingDocuments(items, 'crash', 1).store)).rejects.toThrow();
  expect(await loadHomeState(openDocuments(items))).toBeNull();
});
