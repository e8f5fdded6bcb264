import type { Services } from '@/lib/model/services';
import type { Timestamp } from '@/lib/model/time';
import type { DeviceSentence } from '@/lib/wording/comparison';
import { describeError } from '@/lib/wording/errors';
import { describeSourceIssue, describeSourceIssues } from '@/lib/wording/sources';
import { describeWatchRound } from '@/lib/wording/watch';
import { getHomeStore } from '@/src/store/home-store';
import { getScanStore } from '@/src/store/scan-store';

export interface WatchRound {
  at: Timestamp;
  /** False when nothing could be read or saved, so that the round says nothing about the home. */
  succeeded: boolean;
  sentences: DeviceSentence[];
  warnings: string[];
}

/** Scans once as Watch. Null when the scan was cancelled. */
export async function runWatchRound(
  services: Services,
  signal: AbortSignal,
): Promise<WatchRound | null> {
  const scanStore = getScanStore(services);
  const before = getHomeStore(services).getState().latestReport;
  const outcome = await scanStore.getState().startScan('watch', signal);

  const statuses = Object.values(scanStore.getState().channels).flatMap(
    ({ status }) => status ?? [],
  );
  const warnings = describeSourceIssues(statuses);
  const round: WatchRound = { at: services.clock.now(), succeeded: false, sentences: [], warnings };
  switch (outcome.type) {
    case 'saved':
      return {
        ...round,
        succeeded: true,
        sentences: before ? describeWatchRound(before, outcome.report) : [],
      };
    case 'unchanged':
      return { ...round, succeeded: true };
    case 'no_answer':
      return { ...round, warnings: ['No source answered the last check.', ...warnings] };
    case 'permission_denied':
      return { ...round, warnings: [describeSourceIssue({ code: 'home_permission_denied' })] };
    case 'failed':
      return { ...round, warnings: [describeError(outcome.error)] };
    case 'cancelled':
    case 'guest':
      return null;
  }
}
