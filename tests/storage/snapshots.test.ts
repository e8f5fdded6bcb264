import { beforeEach, expect, it } from 'vitest';

import { runPastScans } from '@/dev/history/run-past-scans';
import { SAMPLE_END, SAMPLE_HOME } from '@/dev/history/storage-sample';
import type { ScanReport } from '@/lib/model/scan';
import { DAY_MS } from '@/lib/model/time';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import {
  deleteSnapshot,
  listSnapshots,
  loadSnapshotReport,
  renameSnapshot,
  saveSnapshot,
} from '@/lib/storage/snapshot-repository';

import { openDocuments } from './storage-fixtures';

let documents: HomeDocuments;
let report: ScanReport;
beforeEach(async () => {
  documents = openDocuments();
  const runner = await runPastScans(documents, SAMPLE_HOME, [{ at: SAMPLE_END, faults: [] }]);
  report = runner.state!.report;
  await saveSnapshot(documents, report, 'First', SAMPLE_END + 1);
  await saveSnapshot(documents, report, 'Second', SAMPLE_END + 2);
});

it('lists snapshots newest first', async () => {
  expect(await listSnapshots(documents)).toMatchObject([
    { name: 'Second', scanId: 's1', savedAt: SAMPLE_END + 2, scannedAt: SAMPLE_END },
    { name: 'First' },
  ]);
});

it('keeps the full report after its scan has left the recent ones', async () => {
  const laterScans = [1, 2, 3, 4].map((day) => ({ at: SAMPLE_END + day * DAY_MS, faults: [] }));
  await runPastScans(documents, SAMPLE_HOME, laterScans);
  expect(await documents.listNames('report/')).toEqual(['report/s3', 'report/s4', 'report/s5']);
  expect(await loadSnapshotReport(documents, 'snapshot-1')).toEqual(report);
});

it('renames only the given snapshot, to any text', async () => {
  const name = '"居間": a/b 💡';
  await renameSnapshot(documents, 'snapshot-1', name);
  expect(await listSnapshots(documents)).toMatchObject([{ name: 'Second' }, { name }]);
});

it('removes the report of a deleted snapshot', async () => {
  await deleteSnapshot(documents, 'snapshot-1');
  expect(await documents.listNames('snapshot/')).toEqual(['snapshot/snapshot-2']);
});

it('does not reuse the id of a deleted snapshot', async () => {
  await deleteSnapshot(documents, 'snapshot-2');
  await saveSnapshot(documents, report, 'Third', SAMPLE_END + 3);
  expect(await listSnapshots(documents)).toMatchObject([
    { id: 'snapshot-3' },
    { id: 'snapshot-1' },
  ]);
});
