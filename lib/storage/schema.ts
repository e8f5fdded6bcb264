import type { HomeState } from '@/lib/analysis/home-state';
import type { ChangeEvent } from '@/lib/model/change';
import type { Scan, ScanReport } from '@/lib/model/scan';
import type { Snapshot } from '@/lib/model/snapshot';

/** What is kept of a scan once its full report is gone. */
export type ScanRow = Pick<
  Scan,
  'id' | 'finishedAt' | 'status' | 'homeScore' | 'meshGrade' | 'subGrades'
>;

export interface DayLog {
  scans: ScanRow[];
  changeEvents: ChangeEvent[];
}

/** The documents of one home, by name. */
export interface HomeSchema {
  home: Omit<HomeState, 'report'> & { latestScanId: string };
  /** By scan id, for the most recent scans. */
  [name: `report/${string}`]: ScanReport;
  /** By UTC date. */
  [name: `day/${string}`]: DayLog;
  /** Newest first. `savedCount` includes deleted snapshots, so that no id is used twice. */
  snapshots: { savedCount: number; items: Snapshot[] };
  /** By snapshot id. */
  [name: `snapshot/${string}`]: ScanReport;
}
