import type { Device } from '@/lib/model/device';
import type { Finding } from '@/lib/model/finding';
import { groupBy } from '@/lib/util/collections';

import { findCutRouters } from '../../topology/cut-routers';
import { createFinding, type FindingRule } from '../finding-context';

function createNote(router: Device, cutOff: Device[], isOnlyBorderRouter: boolean): Finding[] {
  const affectedDeviceIds = cutOff
    .filter((device) => !device.unidentified)
    .map((device) => device.id);
  if (affectedDeviceIds.length === 0) return [];
  return [
    createFinding('single_point_of_failure', 'note', {
      culpritDeviceIds: [router.id],
      affectedDeviceIds,
      evidence: [{ kind: 'sole_path', routerCount: affectedDeviceIds.length, isOnlyBorderRouter }],
    }),
  ];
}

export const findSinglePointsOfFailure: FindingRule = ({ routerGraph }) => {
  const onlineRouters = routerGraph
    .map((vertex) => vertex.device)
    .filter((device) => device.reachable !== false);
  const onlyBorderRouterNotes = [
    ...groupBy(onlineRouters, (device) => device.networkId).values(),
  ].flatMap((routers) => {
    const [borderRouter, secondBorderRouter] = routers.filter((device) => device.isBorderRouter);
    if (!borderRouter || secondBorderRouter) return [];
    return createNote(
      borderRouter,
      routers.filter((device) => device !== borderRouter),
      true,
    );
  });
  const cutRouterNotes = [...findCutRouters(routerGraph)].flatMap(([router, cutOff]) =>
    router.unidentified || router.isBorderRouter ? [] : createNote(router, cutOff, false),
  );
  return [...onlyBorderRouterNotes, ...cutRouterNotes];
};
