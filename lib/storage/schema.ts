import type { HomeState } from '@/lib/analysis/home-state';
import type { ChangeEvent } from '@/lib/model/change';
import type { Scan, ScanReport } from '@/lib/model/scan';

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
}
