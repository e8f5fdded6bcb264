import pLimit from 'p-limit';

import { buildScan } from '@/lib/analysis/build-scan';
import type { HomeState } from '@/lib/analysis/home-state';
import { applyDecisions, removeRecords } from '@/lib/analysis/revise-scan';
import type { CertificationList } from '@/lib/model/certification';
import type { HomeDecisions } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import type { ScanReport } from '@/lib/model/scan';
import type { Services } from '@/lib/model/services';
import type { SourceOutcome, SourceStatus } from '@/lib/model/source';
import type { Timestamp } from '@/lib/model/time';
import type { FileContents } from '@/lib/sources/files/read-files';
import {
  type HomeDocuments,
  loadHomeState,
  saveHomeState,
  saveNewScan,
} from '@/lib/storage/home-repository';
import { assertNotAborted } from '@/lib/util/cancellation';
import { createCheckpoint } from '@/lib/util/checkpoint';

import { type FetchRequest, fetchSources } from './fetch-sources';
import { canEnterHistory, isLatestImport, listNewFiles } from './file-ownership';
import { hasSignificantChange } from './significant-change';
import { createFileOutcome } from './source-outcome';

const MAX_FILE_HASH_COUNT = 500;

export interface ScanRequest extends FetchRequest {
  /** Sources that are not run, with the reason. */
  omittedOutcomes?: readonly SourceOutcome[];
  /** Discard a scan that shows nothing new, as Watch does. */
  saveOnlyChanges?: boolean;
}

export type ScanResult =
  | { type: 'saved'; report: ScanReport }
  /** Nothing was added. `report` is the stored latest scan. */
  | { type: 'unchanged'; report: ScanReport }
  /** The scan is of another home, and is not stored. */
  | { type: 'guest'; report: ScanReport }
  | { type: 'no_answer'; statuses: SourceStatus[] };

export type RunnerServices = Pick<Services, 'clock' | 'loadCertifications'>;

/** Fetches, builds and saves the scans of one home, one operation at a time. */
export class ScanRunner {
  /** Also used for other writes that must not interleave with a scan. */
  readonly runExclusively = pLimit(1);

  private constructor(
    private readonly services: RunnerServices,
    readonly documents: HomeDocuments,
    private currentState: HomeState | null,
  ) {}

  /** Rejects with a `StorageError` when the stored home is unreadable or of a newer format. */
  static async openHome(services: RunnerServices, documents: HomeDocuments): Promise<ScanRunner> {
    return new ScanRunner(services, documents, await loadHomeState(documents));
  }

  get state(): HomeState | null {
    return this.currentState;
  }

  private async buildState(
    previous: HomeState | null,
    outcomes: readonly SourceOutcome[],
    startedAt: Timestamp,
    signal: AbortSignal,
  ): Promise<HomeState> {
    const certifications = await this.services.loadCertifications();
    const finishedAt = this.services.clock.now();
    const { state } = await buildScan(
      { previous, outcomes, startedAt, finishedAt, certifications },
      createCheckpoint(signal),
    );
    assertNotAborted(signal);
    return state;
  }

  private async saveScan(state: HomeState): Promise<ScanResult> {
    await saveNewScan(this.documents, state);
    this.currentState = state;
    return { type: 'saved', report: state.report };
  }

  /** Rejects with `CancelledError` or `StorageError`, and then changes nothing. */
  runScan(request: ScanRequest, signal: AbortSignal): Promise<ScanResult> {
    return this.runExclusively(async () => {
      assertNotAborted(signal);
      const previous = this.currentState;
      const startedAt = this.services.clock.now();
      const outcomes = [
        ...(await fetchSources(request, previous, startedAt, signal)),
        ...(request.omittedOutcomes ?? []),
      ];
      if (!outcomes.some(({ result }) => result)) {
        return { type: 'no_answer', statuses: outcomes.map(({ status }) => status) };
      }
      const state = await this.buildState(previous, outcomes, startedAt, signal);
      if (
        request.saveOnlyChanges &&
        previous &&
        !hasSignificantChange(previous.report, state.report)
      ) {
        return { type: 'unchanged', report: previous.report };
      }
      return this.saveScan(state);
    });
  }

  /** Files of another home, or from earlier in the history, are shown without being stored. */
  importFiles(
    contents: FileContents,
    { asGuest }: { asGuest: boolean },
    signal: AbortSignal,
  ): Promise<ScanResult> {
    return this.runExclusively(async () => {
      if (contents.sharedReport) return { type: 'guest', report: contents.sharedReport };
      const previous = this.currentState;
      const startedAt = this.services.clock.now();
      const outcome = createFileOutcome(contents);
      if (!outcome.result) return { type: 'no_answer', statuses: [outcome.status] };
      if (!asGuest && previous && isLatestImport(contents, previous))
        return { type: 'unchanged', report: previous.report };
      if (asGuest || !canEnterHistory(contents, previous)) {
        const { report } = await this.buildState(null, [outcome], startedAt, signal);
        return { type: 'guest', report };
      }

      const diagnosticsFiles = listNewFiles(contents, previous);

      const state = await this.buildState(
        previous,
        [createFileOutcome({ ...contents, diagnosticsFiles })],
        startedAt,
        signal,
      );
      state.memory.fileHashes = [
        ...state.memory.fileHashes,
        ...diagnosticsFiles.map((file) => file.hash),
      ].slice(-MAX_FILE_HASH_COUNT);
      return this.saveScan(state);
    });
  }

  /** Replaces and stores the latest scan. Does nothing before the first one. */
  private reviseState(
    revise: (previous: HomeState, certifications: CertificationList) => Promise<HomeState>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.currentState) return;
      const state = await revise(this.currentState, await this.services.loadCertifications());
      await saveHomeState(this.documents, state);
      this.currentState = state;
    });
  }

  updateDecisions(update: (decisions: HomeDecisions) => Partial<HomeDecisions>): Promise<void> {
    return this.reviseState((previous, certifications) => {
      const decisions = { ...previous.decisions, ...update(previous.decisions) };
      return applyDecisions(previous, decisions, certifications, createCheckpoint());
    });
  }

  forgetRecords(isForgotten: (record: SourceRecord) => boolean): Promise<void> {
    return this.reviseState((previous, certifications) =>
      removeRecords(previous, isForgotten, certifications, createCheckpoint()),
    );
  }
}
