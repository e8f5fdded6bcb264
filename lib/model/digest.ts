import type { Change } from './change';

export const MIN_DIGEST_SCAN_COUNT = 2;

/** One week of history. Its sentences and text come from `lib/wording/digest.ts` when it is shown. */
export interface Digest {
  /** The local date of the week's Monday, as `yyyy-MM-dd`. */
  weekStart: string;
  scanCount: number;
  /** The first and last home score measured in the week. */
  firstScore: number | null;
  lastScore: number | null;
  worse: Change[];
  /** Most drops first. */
  flapping: { deviceId: string; dropCount: number }[];
  improved: Change[];
}

export function hasEnoughScans(digest: Digest): boolean {
  return digest.scanCount >= MIN_DIGEST_SCAN_COUNT;
}
