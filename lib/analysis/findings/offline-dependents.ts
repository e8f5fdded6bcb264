import { type Device, isRouter } from '@/lib/model/device';
import {
  groupLinksByReporter,
  groupLinksByTarget,
  groupRoutesByNextHop,
  indexRoutes,
} from '@/lib/model/report-index';

import type { FindingContext } from './finding-context';

/** Neighbouring routers with no known route, for which `routerId` was the only way on. */
function listRoutelessNeighborIds(context: FindingContext, routerId: string): string[] {
  const neighborIds = [
    ...(groupLinksByTarget(context.links).get(routerId) ?? []).map((link) => link.fromDeviceId),
    ...(groupLinksByReporter(context.links).get(routerId) ?? []).map((link) => link.toDeviceId),
  ];
  return neighborIds.filter((id) => {
    const neighbor = context.devicesById.get(id);
    return (
      neighbor !== undefined &&
      isRouter(neighbor) &&
      indexRoutes(context.routes).get(id)?.hopCount === null
    );
  });
}

/** Unexplained, identified devices joined to `router` by an unbroken chain of unreachable devices. */
export function listOfflineDependents(context: FindingContext, router: Device): Device[] {
  const chain = new Set([router]);
  for (const member of chain) {
    const childIds = (groupRoutesByNextHop(context.routes).get(member.id) ?? []).map(
      (route) => route.deviceId,
    );
    const nextIds = isRouter(member)
      ? childIds.concat(listRoutelessNeighborIds(context, member.id))
      : childIds;
    for (const id of nextIds) {
      const device = context.devicesById.get(id);
      if (device?.reachable === false && !context.explainedOutageIds.has(id)) chain.add(device);
    }
  }
  return [...chain].slice(1).filter((device) => !device.unidentified);
}
