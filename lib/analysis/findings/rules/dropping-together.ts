import { getDependentIds, indexRoutes, indexScores } from '@/lib/model/report-index';
import type { DeviceScore } from '@/lib/model/score';
import type { Timestamp } from '@/lib/model/time';

import { THRESHOLDS } from '../../thresholds';
import { createFinding, type FindingRule } from '../finding-context';
import { omitHomeWideDrops } from '../home-wide-drops';

/** The times in `routerTimes` that have one of `dependentTimes` nearby. Both are sorted. */
function listSharedTimes(routerTimes: Timestamp[], dependentTimes: Timestamp[]): Timestamp[] {
  let index = 0;
  return routerTimes.filter((at) => {
    while ((dependentTimes[index] ?? Infinity) < at - THRESHOLDS.sharedDropSpreadMs) index++;
    return (dependentTimes[index] ?? Infinity) <= at + THRESHOLDS.sharedDropSpreadMs;
  });
}

export const findDroppingTogether: FindingRule = (context) => {
  const getHopCount = ({ deviceId }: DeviceScore): number =>
    indexRoutes(context.routes).get(deviceId)?.hopCount ?? 0;
  return context.deviceScores
    .filter((score) => score.evidence.dropTimes.length >= THRESHOLDS.sharedDropMinCount)
    .sort((first, second) => getHopCount(first) - getHopCount(second))
    .flatMap(({ deviceId, evidence }) => {
      if (context.explainedDropIds.has(deviceId) || context.explainedOutageIds.has(deviceId))
        return [];
      const routerTimes = omitHomeWideDrops(context, evidence.dropTimes);
      const sharedTimes = new Set<Timestamp>();
      const affectedDeviceIds: string[] = [];
      for (const dependentId of getDependentIds(context.routes, deviceId)) {
        const dependentTimes =
          indexScores(context.deviceScores).get(dependentId)?.evidence.dropTimes ?? [];
        const times = listSharedTimes(routerTimes, dependentTimes);
        times.forEach((at) => sharedTimes.add(at));
        if (times.length > 0) affectedDeviceIds.push(dependentId);
      }
      if (sharedTimes.size < THRESHOLDS.sharedDropMinCount) return [];
      [deviceId, ...affectedDeviceIds].forEach((id) => context.explainedDropIds.add(id));
      return createFinding('dropping_together', 'problem', {
        culpritDeviceIds: [deviceId],
        affectedDeviceIds,
        evidence: [
          {
            kind: 'shared_drops',
            deviceId,
            dropCount: sharedTimes.size,
            dependentCount: affectedDeviceIds.length,
          },
        ],
      });
    });
};
