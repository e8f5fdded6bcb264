import { getDependentIds, indexRoutes, indexScores } from '@/lib/model/report-index';
import type { Timestamp } from '@/lib/model/time';
import { listUnique } from '@/lib/util/collections';

import { THRESHOLDS } from '../../thresholds';
import {
  createFinding,
  type FindingContext,
  type FindingRule,
  UNKNOWN_HOP_COUNT,
} from '../finding-context';
import { omitHomeWideDrops } from '../home-wide-drops';

/** The times in `routerTimes` that have one of `dependentTimes` nearby. Both are sorted. */
function listSharedTimes(routerTimes: Timestamp[], dependentTimes: Timestamp[]): Timestamp[] {
  let index = 0;
  return routerTimes.filter((at) => {
    while ((dependentTimes[index] ?? Infinity) < at - THRESHOLDS.sharedDropSpreadMs) index++;
    return (dependentTimes[index] ?? Infinity) <= at + THRESHOLDS.sharedDropSpreadMs;
  });
}

function getDropTimes(context: FindingContext, deviceId: string): Timestamp[] {
  return indexScores(context.deviceScores).get(deviceId)?.evidence.dropTimes ?? [];
}

export const findDroppingTogether: FindingRule = (context) => {
  const { sharedDropMinCount } = THRESHOLDS;
  const getHopCount = (id: string): number =>
    indexRoutes(context.routes).get(id)?.hopCount ?? UNKNOWN_HOP_COUNT;
  // Nearest to the border router first, so that a chain of routers is blamed on its head.
  const candidateIds = context.deviceScores
    .filter((score) => score.evidence.dropTimes.length >= sharedDropMinCount)
    .map((score) => score.deviceId)
    .sort((first, second) => getHopCount(first) - getHopCount(second));
  const routelessIds = candidateIds.filter(
    (id) => indexRoutes(context.routes).get(id)?.hopCount === null,
  );

  return candidateIds.flatMap((deviceId) => {
    if (context.explainedDropIds.has(deviceId) || context.explainedOutageIds.has(deviceId))
      return [];
    const routerTimes = omitHomeWideDrops(context, getDropTimes(context, deviceId));
    const getSharedTimes = (id: string): Timestamp[] =>
      listSharedTimes(routerTimes, getDropTimes(context, id));
    const dependentIds = getDependentIds(context.routes, deviceId).filter(
      (id) => getSharedTimes(id).length > 0,
    );
    const dropCount = new Set(dependentIds.flatMap(getSharedTimes)).size;
    if (dropCount < sharedDropMinCount) return [];

    // Where a device's route is not visible, dropping at the same times shows the dependency.
    const inferredIds = routelessIds.filter(
      (id) => id !== deviceId && getSharedTimes(id).length >= sharedDropMinCount,
    );
    const affectedDeviceIds = listUnique([...dependentIds, ...inferredIds]);
    [deviceId, ...affectedDeviceIds].forEach((id) => context.explainedDropIds.add(id));
    return createFinding('dropping_together', 'problem', {
      culpritDeviceIds: [deviceId],
      affectedDeviceIds,
      evidence: [
        { kind: 'shared_drops', deviceId, dropCount, dependentCount: affectedDeviceIds.length },
      ],
    });
  });
};
