import type { CertificationList } from '@/lib/model/certification';
import type { HomeDecisions } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import { indexRecords } from '@/lib/model/report-index';
import type { Checkpoint } from '@/lib/util/checkpoint';

import { analyzeRecords } from './analyze-records';
import type { HomeState } from './home-state';
import { formatListingScope } from './reconcile-records';
import { updateDeviceHistory } from './scoring/device-history';

interface Revision {
  decisions: HomeDecisions;
  removedRecords: ReadonlySet<SourceRecord>;
  certifications: CertificationList;
}

/** Analyses the latest scan again. It adds no observation and no event. */
async function reviseScan(
  previous: HomeState,
  { decisions, removedRecords, certifications }: Revision,
  checkpoint: Checkpoint,
): Promise<HomeState> {
  const { scan, sourceRecords, changeEvents } = previous.report;
  const records = sourceRecords.filter((record) => !removedRecords.has(record));
  const previousById = indexRecords(records);
  const affectedIds = new Set([...removedRecords].map((record) => record.deviceId));
  const context = { now: scan.finishedAt, previousById, availabilityHistory: null };
  const { state } = await analyzeRecords(
    {
      records: records.map((record) => ({ ...record })),
      previousById,
      previous,
      decisions,
      header: scan,
      certifications,
      incremental: true,
      getHistory: (profile, history) => {
        const hasLostObservations =
          affectedIds.has(profile.device.id) &&
          profile.records.every((record) => record.reachable === null);
        // A device that a split has just created also starts its history from the latest scan.
        return history && !hasLostObservations
          ? history
          : updateDeviceHistory(profile, undefined, context);
      },
    },
    checkpoint,
  );
  state.report.changeEvents = changeEvents;
  return state;
}

export function applyDecisions(
  previous: HomeState,
  decisions: HomeDecisions,
  certifications: CertificationList,
  checkpoint: Checkpoint,
): Promise<HomeState> {
  return reviseScan(previous, { decisions, removedRecords: new Set(), certifications }, checkpoint);
}

export async function removeRecords(
  previous: HomeState,
  isRemoved: (record: SourceRecord) => boolean,
  certifications: CertificationList,
  checkpoint: Checkpoint,
): Promise<HomeState> {
  const removedRecords = previous.report.sourceRecords.filter(isRemoved);
  const state = await reviseScan(
    previous,
    { decisions: previous.decisions, removedRecords: new Set(removedRecords), certifications },
    checkpoint,
  );
  // If their source returns, its devices are a new baseline and not additions.
  const removedScopes = removedRecords.map(({ source, kind }) => formatListingScope(source, kind));
  state.memory.listedScopes = state.memory.listedScopes.filter(
    (scope) => !removedScopes.includes(scope),
  );
  return state;
}
