import { buildScan } from '@/lib/analysis/build-scan';
import type { HomeState } from '@/lib/analysis/home-state';
import { applyDecisions } from '@/lib/analysis/revise-scan';
import { EMPTY_CERTIFICATION_LIST } from '@/lib/model/certification';
import type { HomeDecisions } from '@/lib/model/decisions';
import {
  createRecord,
  type ObservedRecord,
  RECORD_KINDS,
  type RecordFields,
  type SourceChannel,
} from '@/lib/model/record';
import type { SourceOutcome, SourceResult } from '@/lib/model/source';
import { HOUR_MS } from '@/lib/model/time';
import { createAnsweredOutcome, createUnansweredOutcome } from '@/lib/scan/source-outcome';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { getDeviceName } from '@/lib/wording/device-names';

export const FIRST_SCAN_TIME = Date.UTC(2027, 0, 6, 12);

export function createNode(channel: SourceChannel, name: string, fields: RecordFields = {}) {
  return createRecord(channel, 'node', name, { userName: name, reachable: true, ...fields });
}

/** A source that lists `records` in full. */
export function createAnswer(records: ObservedRecord[], result: Partial<SourceResult> = {}) {
  return createAnsweredOutcome(records[0]?.channel ?? 'home_assistant', {
    records,
    listedKinds: [...RECORD_KINDS],
    issues: [],
    ...result,
  });
}

export function createFailure(channel: SourceChannel) {
  return createUnansweredOutcome(channel, { code: 'timeout' });
}

/** Runs scans of one home an hour apart, and looks their results up by device name. */
export class ScanSequence {
  state: HomeState | null = null;
  nextScanTime = FIRST_SCAN_TIME;
  certifications = EMPTY_CERTIFICATION_LIST;

  get report() {
    return this.state.report;
  }

  async runScan(...outcomes: SourceOutcome[]) {
    const { state: previous, nextScanTime: now, certifications } = this;
    this.state = (
      await buildScan(
        { previous, outcomes, startedAt: now, finishedAt: now, certifications },
        createCheckpoint(),
      )
    ).state;
    this.nextScanTime += HOUR_MS;
    return this;
  }

  async updateDecisions(change: Partial<HomeDecisions>) {
    this.state = await applyDecisions(
      this.state,
      { ...this.state.decisions, ...change },
      this.certifications,
      createCheckpoint(),
    );
  }

  getDevice(name: string) {
    return this.report.devices.find((device) => device.displayName === name);
  }

  getScore(name: string) {
    return this.report.deviceScores.find((score) => score.deviceId === this.getDevice(name).id);
  }

  getRoute(name: string) {
    return this.report.routes.find((route) => route.deviceId === this.getDevice(name).id);
  }

  getNames(deviceIds: string[]) {
    return deviceIds.map((id) => getDeviceName(this.report, id));
  }

  listEventKinds() {
    return this.report.changeEvents.map((event) => event.kind);
  }

  /** Findings as `{ kind, severity, culprits, affected }` with names, by kind or by severity. */
  listFindings(kindOrSeverity: string) {
    return this.report.findings
      .filter(({ kind, severity }) => [kind, severity].includes(kindOrSeverity))
      .map(({ kind, severity, culpritDeviceIds, affectedDeviceIds }) => ({
        kind,
        severity,
        culprits: this.getNames(culpritDeviceIds),
        affected: this.getNames(affectedDeviceIds).sort(),
      }));
  }
}

/** A first scan, with one answer per list of records. */
export function scanRecords(...recordLists: ObservedRecord[][]) {
  return new ScanSequence().runScan(...recordLists.map((records) => createAnswer(records)));
}
