import { isWifiOrEthernet } from '@/lib/model/record';
import type { TimeRange, Timestamp } from '@/lib/model/time';
import { splitIntoBursts } from '@/lib/util/bursts';
import { memoizeByReference } from '@/lib/util/collections';
import { isInAnyRange } from '@/lib/util/time-range';

import { THRESHOLDS } from '../thresholds';
import type { FindingContext } from './finding-context';

/** Periods in which nearly every device dropped, Wi-Fi or Ethernet ones too. No router causes that. */
export const findHomeWideDrops = memoizeByReference((context: FindingContext): TimeRange[] => {
  const drops: { at: Timestamp; deviceId: string }[] = [];
  let nodeCount = 0;
  context.deviceScores.forEach(({ deviceId, evidence }) => {
    if (!context.devicesById.get(deviceId)?.isMatterNode) return;
    nodeCount++;
    evidence.dropTimes.forEach((at) => drops.push({ at, deviceId }));
  });
  const minDeviceCount = Math.max(
    THRESHOLDS.outageMinNodeCount,
    THRESHOLDS.restartFraction * nodeCount,
  );
  return splitIntoBursts(drops, THRESHOLDS.sharedDropSpreadMs)
    .filter(
      ({ events }) =>
        events.length >= minDeviceCount &&
        new Set(events.map((drop) => drop.deviceId)).size >= minDeviceCount &&
        events.some((drop) =>
          isWifiOrEthernet(context.devicesById.get(drop.deviceId)?.transport ?? null),
        ),
    )
    .map(({ range }) => range);
});

/** `dropTimes` without those that the whole home shared. */
export function omitHomeWideDrops(
  context: FindingContext,
  dropTimes: readonly Timestamp[],
): Timestamp[] {
  const ranges = findHomeWideDrops(context);
  return dropTimes.filter((at) => !isInAnyRange(at, ranges));
}
