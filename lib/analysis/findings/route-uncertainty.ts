import { isRouteRoot } from '@/lib/model/device';
import { indexRoutes } from '@/lib/model/report-index';
import { indexBy, memoizeByReference } from '@/lib/util/collections';

import { THRESHOLDS } from '../thresholds';
import type { FindingContext } from './finding-context';
import { findCheapestPaths } from '../topology/find-routes';
import type { RouterVertex } from '../topology/router-graph';

const indexVertices = memoizeByReference((graph: readonly RouterVertex[]) =>
  indexBy(graph, (vertex) => vertex.device.id),
);

const findPathsWithoutOutages = memoizeByReference((graph: readonly RouterVertex[]) =>
  findCheapestPaths(graph, () => true),
);

/**
 * Whether a router's computed route may not be its real one. Neither end reports the link between
 * a border router and a router that publishes no table, so healthy links to such a router may lead on.
 */
export function isRouteUncertain(context: FindingContext, deviceId: string): boolean {
  const start = indexVertices(context.routerGraph).get(deviceId);
  if (!start) return false;
  if (indexRoutes(context.routes).get(deviceId)?.estimated) return true;
  const reached = new Set([start]);
  for (const { hasTable, lqiByNeighbor } of reached) {
    if (!hasTable) return true;
    lqiByNeighbor.forEach((lqi, neighbor) => {
      const isRelay = neighbor.device.reachable !== false && !isRouteRoot(neighbor.device);
      if (lqi > THRESHOLDS.weakLqi && isRelay) reached.add(neighbor);
    });
  }
  return false;
}

/** Whether a router has its next hop only because another router is down. */
export function isFallbackRoute(context: FindingContext, deviceId: string): boolean {
  const usualNextHop = findPathsWithoutOutages(context.routerGraph).get(deviceId)?.nextHop;
  return (
    Boolean(usualNextHop) &&
    usualNextHop?.id !== indexRoutes(context.routes).get(deviceId)?.nextHopDeviceId
  );
}
