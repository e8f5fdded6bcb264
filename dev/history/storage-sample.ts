import type { PastScan } from './past-scans';
import type { HomeOptions } from '../simulator/create-home';

export const SAMPLE_HOME: HomeOptions = { seed: 3, deviceCount: 5 };

/** Tuesday to Friday, so that they are in one week in every time zone. */
export const SAMPLE_SCANS: PastScan[] = [
  { at: Date.UTC(2027, 0, 5, 12), faults: [], snapshotName: 'Before the move' },
  { at: Date.UTC(2027, 0, 6, 12), faults: ['device_offline'] },
  { at: Date.UTC(2027, 0, 6, 13), faults: [] },
  { at: Date.UTC(2027, 0, 8, 12), faults: ['device_offline'] },
];

export const SAMPLE_END = Date.UTC(2027, 0, 12, 12);

/** Relative to the repository's root. */
export function getSamplePath(formatVersion: number): string {
  return `tests/storage/samples/version-${formatVersion}.json`;
}
