import type { CertificationList } from '@/lib/model/certification';
import { EMPTY_DECISIONS } from '@/lib/model/decisions';
import { SOURCE_BY_CHANNEL, SOURCE_KINDS, type SourceKind } from '@/lib/model/record';
import type { SourceOutcome, SourceStatus } from '@/lib/model/source';
import type { Timestamp } from '@/lib/model/time';
import type { Checkpoint } from '@/lib/util/checkpoint';
import { findFirstValue, listUnique } from '@/lib/util/collections';

import { type AnalysisResult, analyzeRecords } from './analyze-records';
import { buildChangeEvents } from './compare/change-events';
import type { HomeState } from './home-state';
import { listListedScopes, reconcileRecords } from './reconcile-records';
import { updateDeviceHistory } from './scoring/device-history';

export interface ScanInput {
  previous: HomeState | null;
  outcomes: readonly SourceOutcome[];
  startedAt: Timestamp;
  finishedAt: Timestamp;
  certifications: CertificationList;
  /** True by default. See `AnalysisInput.incremental`. */
  incremental?: boolean;
}

function listSourcesOk(statuses: SourceStatus[]): SourceKind[] {
  return SOURCE_KINDS.filter((source) => {
    const states = statuses
      .filter(({ channel }) => SOURCE_BY_CHANNEL[channel] === source)
      .map(({ state }) => state);
    return states.includes('ok') && !states.includes('partial');
  });
}

/** Builds a scan and the next home state. It touches no storage and mutates none of its input. */
export async function buildScan(input: ScanInput, checkpoint: Checkpoint): Promise<AnalysisResult> {
  const { previous, outcomes, startedAt, finishedAt, certifications } = input;
  const { records, previousById } = reconcileRecords(
    previous?.report.sourceRecords ?? [],
    outcomes,
    finishedAt,
  );
  await checkpoint();

  const scanCount = (previous?.memory.scanCount ?? 0) + 1;
  const sourceStatuses = outcomes.map((outcome) => outcome.status);
  const availabilityHistory = findFirstValue(outcomes, (outcome) => outcome.result?.availability);
  const context = { now: finishedAt, previousById, availabilityHistory };
  const result = await analyzeRecords(
    {
      records,
      previousById,
      previous,
      decisions: previous?.decisions ?? EMPTY_DECISIONS,
      header: {
        id: `s${scanCount}`,
        startedAt,
        finishedAt,
        status: sourceStatuses.some((status) => status.state === 'partial')
          ? 'partial'
          : 'complete',
        sourcesOk: listSourcesOk(sourceStatuses),
        sourceStatuses,
      },
      certifications,
      incremental: input.incremental ?? true,
      getHistory: (profile, history) => updateDeviceHistory(profile, history, context),
    },
    checkpoint,
  );

  const { report, memory } = result.state;
  memory.scanCount = scanCount;
  memory.listedScopes = listUnique([...memory.listedScopes, ...listListedScopes(outcomes)]);
  memory.availabilityEnd = availabilityHistory?.end ?? memory.availabilityEnd;
  if (previous) report.changeEvents = buildChangeEvents(previous, report, memory);
  return result;
}
