import type { SourceRecord } from '@/lib/model/match';
import type { TransmitSample } from '@/lib/model/score';
import type { Timestamp } from '@/lib/model/time';
import { groupBy } from '@/lib/util/collections';

import { THRESHOLDS } from '../thresholds';

/** How far one record's counters rose between two scans. */
export interface CounterRise {
  at: Timestamp;
  recordId: string;
  rebootCount: number;
  detachCount: number;
  parentChangeCount: number;
}

type OptionalCount = number | null | undefined;

/** A counter that fell was reset. `valueAtBoot` is its value after a reboot, or null if the cause is unknown. */
function measureRise(
  previous: OptionalCount,
  current: OptionalCount,
  valueAtBoot: number | null,
): number {
  if (typeof previous !== 'number' || typeof current !== 'number') return 0;
  if (current >= previous) return current - previous;
  return valueAtBoot === null ? 0 : Math.max(0, current - valueAtBoot);
}

export function findCounterRise(
  record: SourceRecord,
  previous: SourceRecord,
  at: Timestamp,
): CounterRise | null {
  const rebootCount = measureRise(previous.rebootCount, record.rebootCount, null);
  const counters = record.thread?.counters;
  const previousCounters = previous.thread?.counters;
  // A node is detached once at every boot, which is no loss of the mesh.
  const detachCount = measureRise(
    previousCounters?.detachCount,
    counters?.detachCount,
    rebootCount > 0 ? 1 : null,
  );
  const parentChangeCount = measureRise(
    previousCounters?.parentChangeCount,
    counters?.parentChangeCount,
    rebootCount > 0 ? 0 : null,
  );
  if (rebootCount + detachCount + parentChangeCount === 0) return null;
  return { at, recordId: record.id, rebootCount, detachCount, parentChangeCount };
}

/** Two sources see the same rise at different times, so the larger total counts, not their sum. */
export function sumCounterRises(
  rises: readonly CounterRise[],
  counter: 'rebootCount' | 'detachCount' | 'parentChangeCount',
): number {
  if (rises.length === 0) return 0;
  const totals = [...groupBy(rises, (rise) => rise.recordId).values()].map((recordRises) =>
    recordRises.reduce((total, rise) => total + rise[counter], 0),
  );
  return Math.max(...totals);
}

export interface TransmitTracking {
  recordId: string;
  /** The totals from which the next rise is measured. */
  baseline: TransmitSample;
  sample: TransmitSample;
}

export function trackTransmitCounters(
  records: readonly SourceRecord[],
  previous: TransmitTracking | null,
): TransmitTracking | null {
  const record = records.find(({ thread }) => thread?.counters);
  const counters = record?.thread?.counters;
  if (
    !record ||
    !counters ||
    counters.txTotalCount === null ||
    counters.txBusyChannelCount === null
  ) {
    return null;
  }
  const totals = {
    totalCount: counters.txTotalCount,
    busyChannelCount: counters.txBusyChannelCount,
    ccaCount: counters.txCcaCount,
    isRise: false,
  };
  const restarted = { recordId: record.id, baseline: totals, sample: totals };
  if (previous?.recordId !== record.id) return restarted;
  const { baseline } = previous;
  const totalCount = totals.totalCount - baseline.totalCount;
  const busyChannelCount = totals.busyChannelCount - baseline.busyChannelCount;
  if (totalCount < 0 || busyChannelCount < 0 || busyChannelCount > totalCount) return restarted;
  // Too few frames give no rate, so the baseline stays until more have been sent.
  if (totalCount < THRESHOLDS.minTransmitSampleCount) return previous;
  const ccaCount =
    totals.ccaCount === null ? null : measureRise(baseline.ccaCount, totals.ccaCount, 0);
  return { ...restarted, sample: { totalCount, busyChannelCount, ccaCount, isRise: true } };
}
