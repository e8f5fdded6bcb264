import type { ObservedRecord, RecordKind, SourceChannel } from './record';
import type { SourceIssue, SourceIssueCode } from './source-issue';
import type { TimeRange, Timestamp } from './time';

export interface Outage {
  start: Timestamp;
  /** Null while the outage lasts. */
  end: Timestamp | null;
}

export interface AvailabilityHistory extends TimeRange {
  /** Holds an entry, possibly empty, for every record whose history was read. */
  outagesByRecordId: Map<string, Outage[]>;
}

export interface SourceResult {
  records: ObservedRecord[];
  /** Kinds that `records` lists in full, so that an absent record of such a kind is gone. */
  listedKinds: RecordKind[];
  /** What the source could not read. */
  issues: SourceIssue[];
  availability?: AvailabilityHistory;
}

export interface FetchProgress {
  completedCount: number;
  totalCount: number | null;
}

export interface FetchOptions {
  /** The records of the previous scan, from every source. */
  knownRecords?: readonly ObservedRecord[];
  /** The home service's home to read. Null selects the first. */
  selectedHomeId?: string | null;
  /** Send no read to a battery device. */
  skipSleepyDevices?: boolean;
  /** Have a source that serves a cache read its devices' link tables again first, if it can. */
  refreshLinkTables?: boolean;
  /** The period of availability history to read. */
  historyRange?: TimeRange;
  onProgress?: (progress: FetchProgress) => void;
}

export interface HomeSource {
  channel: SourceChannel;
  /** The source sends a secret unencrypted, so it runs only on the home's own network. */
  requiresHomeNetwork?: boolean;
  /** Rejects with a `SourceError` when the source can give nothing. */
  fetchRecords: (signal: AbortSignal, options?: FetchOptions) => Promise<SourceResult>;
}

/**
 * `partial` covers a source that failed in whole or in part. `not_available`, `not_allowed` and
 * `skipped` (Local-only mode, or away from home) do not make a scan partial.
 */
export const SOURCE_STATES = ['ok', 'partial', 'not_available', 'not_allowed', 'skipped'] as const;
export type SourceState = (typeof SOURCE_STATES)[number];

export interface SourceStatus {
  channel: SourceChannel;
  state: SourceState;
  /** The source returned a result, possibly a partial one. */
  answered: boolean;
  recordCount: number;
  issues: SourceIssue[];
}

export function hasIssue(statuses: readonly SourceStatus[], code: SourceIssueCode): boolean {
  return statuses.some(({ issues }) => issues.some((issue) => issue.code === code));
}

export function hasCredentialIssue(statuses: readonly SourceStatus[]): boolean {
  return hasIssue(statuses, 'token_rejected') || hasIssue(statuses, 'token_missing');
}

export interface SourceOutcome {
  status: SourceStatus;
  result: SourceResult | null;
}
