import { listIdentifiedDevices } from '@/lib/model/device';
import type { ScanReport } from '@/lib/model/scan';
import type { Snapshot } from '@/lib/model/snapshot';
import type { Timestamp } from '@/lib/model/time';

import type { HomeDocuments } from './home-repository';
import { createWrite, type HomeReader, type HomeSchema } from './schema';
import { StorageError } from './storage-error';

async function loadIndex(reader: HomeReader): Promise<HomeSchema['snapshots']> {
  return (await reader.readDocument('snapshots')) ?? { savedCount: 0, items: [] };
}

/** Newest first. */
export async function listSnapshots(documents: HomeDocuments): Promise<Snapshot[]> {
  return (await loadIndex(documents)).items;
}

/** Rejects with a `StorageError` when the snapshot is missing or unreadable. */
export async function loadSnapshotReport(
  documents: HomeDocuments,
  snapshotId: string,
): Promise<ScanReport> {
  const report = await documents.readDocument(`snapshot/${snapshotId}`);
  if (!report?.scan) throw new StorageError('unreadable', `snapshot/${snapshotId}`);
  return report;
}

/** Stores a copy of the whole report, which later scans and decisions leave alone. */
export function saveSnapshot(
  documents: HomeDocuments,
  report: ScanReport,
  name: string,
  savedAt: Timestamp,
): Promise<void> {
  return documents.runTransaction(async (reader) => {
    const { savedCount, items } = await loadIndex(reader);
    const snapshot: Snapshot = {
      id: `snapshot-${savedCount + 1}`,
      scanId: report.scan.id,
      name,
      savedAt,
      scannedAt: report.scan.finishedAt,
      homeScore: report.scan.homeScore,
      meshGrade: report.scan.meshGrade,
      deviceCount: listIdentifiedDevices(report.devices).length,
    };
    const snapshots = { savedCount: savedCount + 1, items: [snapshot, ...items] };
    return { write: { snapshots, ...createWrite(`snapshot/${snapshot.id}`, report) } };
  });
}

export function renameSnapshot(
  documents: HomeDocuments,
  snapshotId: string,
  name: string,
): Promise<void> {
  return documents.runTransaction(async (reader) => {
    const index = await loadIndex(reader);
    const items = index.items.map((item) => (item.id === snapshotId ? { ...item, name } : item));
    return { write: { snapshots: { ...index, items } } };
  });
}

export function deleteSnapshot(documents: HomeDocuments, snapshotId: string): Promise<void> {
  return documents.runTransaction(async (reader) => {
    const index = await loadIndex(reader);
    const items = index.items.filter((item) => item.id !== snapshotId);
    return { write: { snapshots: { ...index, items } }, remove: [`snapshot/${snapshotId}`] };
  });
}
