import type { HomeState } from '@/lib/analysis/home-state';
import { getWeekStart } from '@/lib/history/weeks';

import { buildChangeLogUpdate } from './change-log';
import type { DocumentStore } from './document-store';
import { buildScanLogUpdate } from './scan-log';
import { createWrite, type HomeSchema, type ScanRow } from './schema';
import { StorageError } from './storage-error';

const RETAINED_REPORT_COUNT = 3;

export type HomeDocuments = DocumentStore<HomeSchema>;

function buildStateDocuments({ report, decisions, memory }: HomeState): Partial<HomeSchema> {
  return {
    home: { latestScanId: report.scan.id, decisions, memory },
    ...createWrite(`report/${report.scan.id}`, report),
  };
}

/** A row adds to an archived week when it brings that week's last drops, or after a clock correction. */
function listOutdatedDigests({ finishedAt, drops }: ScanRow): `digest/${string}`[] {
  const earliestTime = drops.reduce((earliest, [, at]) => Math.min(earliest, at), finishedAt);
  return [`digest/${getWeekStart(earliestTime)}`, `digest/${getWeekStart(finishedAt)}`];
}

/** Null before the first scan. Rejects with a `StorageError` for unreadable or newer data. */
export async function loadHomeState(documents: HomeDocuments): Promise<HomeState | null> {
  const home = await documents.readDocument('home');
  if (home === null) return null;
  if (!home.decisions || !home.memory) throw new StorageError('unreadable', 'home');
  const report = await documents.readDocument(`report/${home.latestScanId}`);
  if (!report?.scan) throw new StorageError('unreadable', `report/${home.latestScanId}`);
  return { report, decisions: home.decisions, memory: home.memory };
}

/** Replaces the latest scan, as after a change of decisions. */
export function saveHomeState(documents: HomeDocuments, state: HomeState): Promise<void> {
  return documents.commitTransaction({ write: buildStateDocuments(state) });
}

/** Saves a new scan together with its history row and change events. */
export function saveNewScan(documents: HomeDocuments, state: HomeState): Promise<void> {
  return documents.runTransaction(async (reader) => {
    const scanLog = await buildScanLogUpdate(reader, state.report);
    const changeLog = await buildChangeLogUpdate(reader, state.report);
    const reportNames = await reader.listNames('report/');
    return {
      write: { ...buildStateDocuments(state), ...scanLog.write, ...changeLog },
      remove: [
        ...reportNames.slice(0, 1 - RETAINED_REPORT_COUNT),
        ...listOutdatedDigests(scanLog.row),
      ],
    };
  });
}
