import type { Availability } from '@/lib/model/score';
import type { Outage } from '@/lib/model/source';
import type { TimeRange, Timestamp } from '@/lib/model/time';
import { splitIntoBursts } from '@/lib/util/bursts';

import { THRESHOLDS } from '../thresholds';

/** Appends newly read history, and discards what ended before `windowStart`. */
export function mergeAvailability(
  stored: Availability | null,
  update: Availability | null,
  windowStart: Timestamp,
): Availability | null {
  const latest = update ?? stored;
  if (!latest || latest.end <= windowStart) return null;
  let { start, outages } = latest;
  if (stored && update && stored.end >= update.start) {
    start = Math.min(stored.start, update.start);
    outages = stored.outages.filter((outage) => outage.start < update.start);
    const newOutages = [...update.outages];
    const lastOutage = outages.at(-1);
    // An outage that spans both reads is one outage.
    if (lastOutage && (lastOutage.end ?? Infinity) > update.start) {
      const continuation = newOutages[0]?.start === update.start ? newOutages.shift() : undefined;
      outages[outages.length - 1] = {
        start: lastOutage.start,
        end: continuation ? continuation.end : update.start,
      };
    }
    outages = outages.concat(newOutages);
  }
  return {
    start: Math.max(start, windowStart),
    end: latest.end,
    outages: outages.filter((outage) => (outage.end ?? Infinity) > windowStart),
  };
}

export function isShortOutage(outage: Outage, availability: Availability): boolean {
  return (outage.end ?? availability.end) - outage.start < THRESHOLDS.restartMaxDurationMs;
}

export interface WatchedDevice {
  availability: Availability;
  isWifiOrEthernet: boolean;
}

interface OutageStart {
  at: Timestamp;
  device: WatchedDevice;
}

function findDensestMinute(burst: OutageStart[]): OutageStart[] {
  let densest = { firstIndex: 0, length: 0 };
  let firstIndex = 0;
  burst.forEach((start, index) => {
    while (start.at - (burst[firstIndex]?.at ?? start.at) > THRESHOLDS.restartSpreadMs)
      firstIndex++;
    if (index - firstIndex >= densest.length)
      densest = { firstIndex, length: index - firstIndex + 1 };
  });
  return burst.slice(densest.firstIndex, densest.firstIndex + densest.length);
}

function wasAvailableBefore({ availability }: WatchedDevice, at: Timestamp): boolean {
  return (
    availability.start <= at &&
    at <= availability.end &&
    !availability.outages.some((outage) => outage.start < at && at < (outage.end ?? Infinity))
  );
}

/** The periods in which Home Assistant itself restarted, as ranges of outage start times. */
export function findRestarts(watchedDevices: readonly WatchedDevice[]): TimeRange[] {
  const starts: OutageStart[] = [];
  watchedDevices.forEach((device) => {
    device.availability.outages.forEach((outage) => {
      if (isShortOutage(outage, device.availability)) starts.push({ at: outage.start, device });
    });
  });

  return splitIntoBursts(starts, THRESHOLDS.restartSpreadMs).flatMap(({ events: burst, range }) => {
    if (burst.length < THRESHOLDS.restartMinDeviceCount) return [];
    const dropped = [...new Set(findDensestMinute(burst).map((start) => start.device))];
    // A device that was already unavailable cannot go unavailable, so it is not counted.
    const available = watchedDevices.filter((device) => wasAvailableBefore(device, range.start));
    const hasIpDevice = (devices: WatchedDevice[]): boolean =>
      devices.some((device) => device.isWifiOrEthernet);
    const isRestart =
      dropped.length >= THRESHOLDS.restartMinDeviceCount &&
      dropped.length / available.length >= THRESHOLDS.restartFraction &&
      (hasIpDevice(dropped) || !hasIpDevice(available));
    return isRestart ? [range] : [];
  });
}
