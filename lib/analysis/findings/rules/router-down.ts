import { type Device, isRouter } from '@/lib/model/device';
import { groupLinksByReporter, indexRoutes } from '@/lib/model/report-index';

import {
  createFinding,
  explainOutages,
  type FindingRule,
  listUnexplainedOutages,
  UNKNOWN_HOP_COUNT,
} from '../finding-context';
import { listOfflineDependents } from '../offline-dependents';

export const findRouterDown: FindingRule = (context) => {
  // Among routers with no known route, one without a neighbour table is the last traceable hop.
  const getDistance = ({ id }: Device): number =>
    indexRoutes(context.routes).get(id)?.hopCount ??
    UNKNOWN_HOP_COUNT + Number(groupLinksByReporter(context.links).has(id));

  // Nearest to the border router first, so that a chain of unreachable routers is blamed on its head.
  return listUnexplainedOutages(context)
    .filter(isRouter)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .flatMap((router) => {
      const { id: deviceId, lastSeenAt } = router;
      if (context.explainedOutageIds.has(deviceId)) return [];
      const dependentIds = listOfflineDependents(context, router).map((device) => device.id);
      if (dependentIds.length === 0) return [];
      const affectedDeviceIds = explainOutages(context, [deviceId, ...dependentIds]).slice(1);
      return createFinding('router_down', 'problem', {
        culpritDeviceIds: [deviceId],
        affectedDeviceIds,
        evidence: [
          { kind: 'unreachable', deviceId, lastSeenAt },
          { kind: 'dependents_unreachable', deviceId, dependentCount: affectedDeviceIds.length },
        ],
      });
    });
};
