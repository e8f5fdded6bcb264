import type { HomeState } from '@/lib/analysis/home-state';
import type { SourceChannel } from '@/lib/model/record';
import type {
  FetchOptions,
  FetchProgress,
  HomeSource,
  SourceOutcome,
  SourceResult,
  SourceStatus,
} from '@/lib/model/source';
import { getSourceIssue } from '@/lib/model/source-issue';
import { EVIDENCE_WINDOW_MS, type TimeRange, type Timestamp } from '@/lib/model/time';
import { assertNotAborted, raceWithAbort } from '@/lib/util/cancellation';

import { dependsOnLocation, recognizesHome } from './at-home';
import { createAnsweredOutcome, createUnansweredOutcome } from './source-outcome';

export interface FetchRequest extends Pick<
  FetchOptions,
  'selectedHomeId' | 'skipSleepyDevices' | 'refreshLinkTables'
> {
  sources: readonly HomeSource[];
  /** Asks whether the user is at home. Without it the answer is no, as for an automatic scan. */
  confirmAtHome?: () => Promise<boolean>;
  /** Whether the app has been in the background since the scan began. */
  wasInterrupted?: () => boolean;
  onProgress?: (channel: SourceChannel, progress: FetchProgress) => void;
  onStatus?: (status: SourceStatus) => void;
}

/** Only what is new since the last read. A clock that was set back gives no range. */
function getHistoryRange(previous: HomeState | null, now: Timestamp): TimeRange | undefined {
  const start = Math.max(now - EVIDENCE_WINDOW_MS, previous?.memory.availabilityEnd ?? 0);
  return start < now ? { start, end: now } : undefined;
}

/** The system suspends reads in the background, so their failures say nothing about devices. */
function discardFailures(result: SourceResult): SourceResult {
  return {
    records: result.records.map((record) =>
      record.reachable === false ? { ...record, reachable: null } : record,
    ),
    listedKinds: [],
    issues: [...result.issues, { code: 'interrupted' }],
  };
}

/** Runs all sources at once. One that fails does not stop the others. Rejects only on abort. */
export async function fetchSources(
  request: FetchRequest,
  previous: HomeState | null,
  now: Timestamp,
  signal: AbortSignal,
): Promise<SourceOutcome[]> {
  const fetchOutcome = async ({ channel, fetchRecords }: HomeSource): Promise<SourceOutcome> => {
    try {
      const result = await fetchRecords(signal, {
        knownRecords: previous?.report.sourceRecords,
        selectedHomeId: request.selectedHomeId,
        skipSleepyDevices: request.skipSleepyDevices,
        refreshLinkTables: request.refreshLinkTables,
        historyRange: getHistoryRange(previous, now),
        onProgress: (progress) => request.onProgress?.(channel, progress),
      });
      const isInterrupted = channel !== 'home_assistant' && request.wasInterrupted?.();
      return createAnsweredOutcome(channel, isInterrupted ? discardFailures(result) : result);
    } catch (error) {
      return createUnansweredOutcome(channel, getSourceIssue(error));
    }
  };

  const discoverySource = request.sources.find((source) => source.channel === 'discovery');
  const discovery = discoverySource && fetchOutcome(discoverySource);
  const decideAtHome = async (): Promise<boolean> => {
    if (!previous || !discovery || recognizesHome(await discovery, previous)) return true;
    assertNotAborted(signal);
    return (await request.confirmAtHome?.()) ?? false;
  };
  // Decided at most once, and only if some source's handling depends on it.
  let atHomeDecision: Promise<boolean> | undefined;
  const isAtHome = (): Promise<boolean> => (atHomeDecision ??= decideAtHome());

  const runSource = async (source: HomeSource): Promise<SourceOutcome> => {
    const awayOutcome = createUnansweredOutcome(source.channel, { code: 'away_from_home' });
    if (source.requiresHomeNetwork && !(await isAtHome())) return awayOutcome;
    const outcome = await (source === discoverySource && discovery
      ? discovery
      : fetchOutcome(source));
    const isLocationDependent =
      source.channel !== 'home_assistant' && previous && dependsOnLocation(outcome, previous);
    return isLocationDependent && !(await isAtHome()) ? awayOutcome : outcome;
  };

  const outcomes = request.sources.map(async (source) => {
    const outcome = await runSource(source);
    assertNotAborted(signal);
    request.onStatus?.(outcome.status);
    return outcome;
  });
  return raceWithAbort(Promise.all(outcomes), signal);
}
