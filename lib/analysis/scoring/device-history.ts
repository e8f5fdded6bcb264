import type { SourceRecord } from '@/lib/model/match';
import type { Availability } from '@/lib/model/score';
import type { AvailabilityHistory } from '@/lib/model/source';
import type { RoutingRole } from '@/lib/model/thread';
import { EVIDENCE_WINDOW_MS, type TimeRange, type Timestamp } from '@/lib/model/time';
import { findFirstValue } from '@/lib/util/collections';

import type { DeviceProfile } from '../devices/device-profile';
import { THRESHOLDS } from '../thresholds';
import { mergeAvailability } from './availability';
import {
  type CounterRise,
  findCounterRise,
  trackTransmitCounters,
  type TransmitTracking,
} from './counters';

/** What is remembered of a device between scans. Lists cover the evidence window. */
export interface DeviceHistory {
  deviceId: string;
  createdAt: Timestamp;
  lastSeenAt: Timestamp | null;
  observations: boolean[];
  /** Whether the latest scan added an observation. */
  observed: boolean;
  /** From the last scan that reached the device to the first that did not. */
  scanDrops: TimeRange[];
  reportedRole: RoutingRole | null;
  roleChangeTimes: Timestamp[];
  counterRises: CounterRise[];
  transmit: TransmitTracking | null;
  /** With Home Assistant's restarts still in it. */
  availability: Availability | null;
}

export interface ObservationContext {
  now: Timestamp;
  previousById: ReadonlyMap<string, SourceRecord>;
  availabilityHistory: AvailabilityHistory | null;
}

/** Null when this scan says nothing about whether the device is reachable. */
function observeReachability(
  records: readonly SourceRecord[],
  wasReachable: boolean,
  { previousById }: ObservationContext,
): boolean | null {
  const observing = records.filter((record) => !record.stale && record.reachable !== null);
  if (observing.length === 0) return null;
  if (observing.some((record) => record.reachable)) return true;
  // The only source that reached the device did not answer, and the others saw no change.
  const isOnlySourceSilent =
    wasReachable &&
    records.some((record) => record.stale && record.reachable) &&
    observing.every(
      (record) => !previousById.has(record.id) || previousById.get(record.id)?.reachable === false,
    );
  return isOnlySourceSilent ? null : false;
}

function listNewCounterRises(
  records: readonly SourceRecord[],
  { now, previousById }: ObservationContext,
): CounterRise[] {
  const rises: CounterRise[] = [];
  records.forEach((record) => {
    const previous = previousById.get(record.id);
    // A rise since an older reading cannot be placed within the evidence window.
    if (!previous || now - previous.listedAt > EVIDENCE_WINDOW_MS) return;
    const rise = findCounterRise(record, previous, now);
    if (rise) rises.push(rise);
  });
  return rises;
}

/** Adds this scan to a device's history, or starts one. */
export function updateDeviceHistory(
  { device, records }: DeviceProfile,
  previous: DeviceHistory | undefined,
  context: ObservationContext,
): DeviceHistory {
  const { now, previousById, availabilityHistory } = context;
  const windowStart = now - EVIDENCE_WINDOW_MS;
  const earlierObservations = previous?.observations ?? [];
  const wasReachable = earlierObservations.at(-1) === true;
  const reachable = observeReachability(records, wasReachable, context);

  const scanDrops = previous?.scanDrops.filter((drop) => drop.end > windowStart) ?? [];
  if (wasReachable && reachable === false)
    scanDrops.push({ start: previous?.lastSeenAt ?? now, end: now });

  // Sources can disagree, so a change counts only when one record itself changed its answer.
  const roleRecord = records.find(({ thread }) => thread?.role);
  const role = roleRecord?.thread?.role ?? null;
  const previousRecordRole = roleRecord && previousById.get(roleRecord.id)?.thread?.role;
  const roleChangeTimes = previous?.roleChangeTimes.filter((at) => at > windowStart) ?? [];
  if (
    previousRecordRole &&
    previous?.reportedRole &&
    role !== previousRecordRole &&
    role !== previous.reportedRole
  ) {
    roleChangeTimes.push(now);
  }

  const outages =
    availabilityHistory &&
    findFirstValue(records, ({ id }) => availabilityHistory.outagesByRecordId.get(id));
  const newAvailability = outages && {
    start: availabilityHistory.start,
    end: availabilityHistory.end,
    outages,
  };
  return {
    deviceId: device.id,
    createdAt: previous?.createdAt ?? now,
    lastSeenAt: reachable ? now : (previous?.lastSeenAt ?? null),
    observations:
      reachable === null
        ? earlierObservations
        : earlierObservations.concat(reachable).slice(-THRESHOLDS.observationCount),
    observed: reachable !== null,
    scanDrops,
    reportedRole: role ?? previous?.reportedRole ?? null,
    roleChangeTimes,
    counterRises:
      previous?.counterRises
        .filter((rise) => rise.at > windowStart)
        .concat(listNewCounterRises(records, context)) ?? [],
    transmit: trackTransmitCounters(records, previous?.transmit ?? null),
    availability: mergeAvailability(previous?.availability ?? null, newAvailability, windowStart),
  };
}
