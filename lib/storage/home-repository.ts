import type { HomeState } from '@/lib/analysis/home-state';
import type { Timestamp } from '@/lib/model/time';

import type { DocumentStore } from './document-store';
import type { DayLog, HomeSchema } from './schema';
import { StorageError } from './storage-error';

const RETAINED_REPORT_COUNT = 3;

export type HomeDocuments = DocumentStore<HomeSchema>;

function getDayName(at: Timestamp): `day/${string}` {
  return `day/${new Date(at).toISOString().slice(0, 10)}`;
}

function buildStateDocuments({ report, decisions, memory }: HomeState): Partial<HomeSchema> {
  const documents: Partial<HomeSchema> = {
    home: { latestScanId: report.scan.id, decisions, memory },
  };
  documents[`report/${report.scan.id}`] = report;
  return documents;
}

export async function loadHomeState(documents: HomeDocuments): Promise<HomeState | null> {
  const home = await documents.readDocument('home');
  if (!home) return null;
  const report = await documents.readDocument(`report/${home.latestScanId}`);
  if (!report?.scan) throw new StorageError('unreadable', `report/${home.latestScanId}`);
  return { report, decisions: home.decisions, memory: home.memory };
}

/** Replaces the latest scan, as after a change of decisions. */
export function saveHomeState(documents: HomeDocuments, state: HomeState): Promise<void> {
  return documents.commitTransaction({ write: buildStateDocuments(state) });
}

/** Saves a new scan together with its history row and change events. */
export async function saveNewScan(documents: HomeDocuments, state: HomeState): Promise<void> {
  const { id, finishedAt, status, homeScore, meshGrade, subGrades } = state.report.scan;
  const dayName = getDayName(finishedAt);
  const storedDay = await documents.readDocument(dayName);
  const day: DayLog = {
    scans: [
      ...(storedDay?.scans ?? []),
      { id, finishedAt, status, homeScore, meshGrade, subGrades },
    ],
    changeEvents: [...(storedDay?.changeEvents ?? []), ...state.report.changeEvents],
  };
  const reportNames = await documents.listNames('report/');
  await documents.commitTransaction({
    write: { ...buildStateDocuments(state), [dayName]: day },
    remove: reportNames.slice(0, 1 - RETAINED_REPORT_COUNT),
  });
}
