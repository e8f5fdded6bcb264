import type { HomeState } from '@/lib/analysis/home-state';
import type { Change } from '@/lib/model/change';
import type { Digest } from '@/lib/model/digest';
import type { Scan, ScanReport } from '@/lib/model/scan';
import type { Snapshot } from '@/lib/model/snapshot';
import type { Timestamp } from '@/lib/model/time';

import type { DocumentReader } from './document-store';

/** What is kept of a scan once its full report is gone. */
export interface ScanRow extends Pick<
  Scan,
  'id' | 'finishedAt' | 'status' | 'homeScore' | 'meshGrade' | 'subGrades'
> {
  /**
   * By device id, the scores that differ from those of the document's earlier rows. Null marks a
   * device that this scan did not observe.
   */
  scoreUpdates: Record<string, number | null>;
  /** The drops that no earlier scan reported. Those from Home Assistant can be up to 7 days old. */
  drops: [deviceId: string, at: Timestamp][];
}

/** The change events of one scan. */
export interface ChangeRow {
  scanId: string;
  at: Timestamp;
  changes: Change[];
}

/** The documents of one home, by name. */
export interface HomeSchema {
  home: Omit<HomeState, 'report'> & { latestScanId: string };
  /** By scan id, for the most recent scans. */
  [name: `report/${string}`]: ScanReport;
  /** By UTC date, in the order of saving. */
  [name: `scans/${string}`]: ScanRow[];
  /** By UTC date. A day without changes has no document. */
  [name: `changes/${string}`]: ChangeRow[];
  /** By device id, the drops that the latest scan reported, so that the next does not log them again. */
  dropTimes: Record<string, Timestamp[]>;
  /** By `Digest.weekStart`. */
  [name: `digest/${string}`]: Digest;
  /** Newest first. `savedCount` includes deleted snapshots, so that no id is used twice. */
  snapshots: { savedCount: number; items: Snapshot[] };
  /** By snapshot id. */
  [name: `snapshot/${string}`]: ScanReport;
}

export type HomeReader = DocumentReader<HomeSchema>;

/** One document for `Transaction.write`. A computed key in a literal would lose the name's type. */
export function createWrite<Name extends keyof HomeSchema>(
  name: Name,
  value: HomeSchema[Name],
): Partial<HomeSchema> {
  const write: Partial<HomeSchema> = {};
  write[name] = value;
  return write;
}
