import type { Grade } from './grade';
import type { Timestamp } from './time';

/** A saved scan, with enough of it to list without reading its report. */
export interface Snapshot {
  id: string;
  scanId: string;
  name: string;
  savedAt: Timestamp;
  scannedAt: Timestamp;
  homeScore: number | null;
  meshGrade: Grade | null;
  deviceCount: number;
}

export const MAX_SNAPSHOT_NAME_LENGTH = 60;
