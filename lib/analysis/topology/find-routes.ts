import TinyQueue from 'tinyqueue';

import { type Device, isRouter, isRouteRoot } from '@/lib/model/device';
import type { Route } from '@/lib/model/topology';

import type { RouterVertex } from './router-graph';

/** Thread's link cost, by LQI. */
const LINK_COSTS = [Infinity, 4, 2, 1];

interface Path {
  vertex: RouterVertex;
  nextHop: Device | null;
  root: Device;
  cost: number;
  hopCount: number;
  /** Breaks ties between otherwise equal paths. Lower wins. */
  tieRank: number;
}

function comparePaths(first: Path, second: Path): number {
  return (
    first.cost - second.cost || first.hopCount - second.hopCount || first.tieRank - second.tieRank
  );
}

/** Dijkstra's algorithm from all border routers at once, over the routers that `isUsable` accepts. */
export function findCheapestPaths(
  graph: readonly RouterVertex[],
  isUsable: (device: Device) => boolean,
): Map<string, Path> {
  const paths = new Map<string, Path>();
  for (const vertex of graph) {
    const { device } = vertex;
    if (isRouteRoot(device) && isUsable(device)) {
      paths.set(device.id, {
        vertex,
        nextHop: null,
        root: device,
        cost: 0,
        hopCount: 0,
        tieRank: 0,
      });
    }
  }
  const queue = new TinyQueue([...paths.values()], comparePaths);
  while (queue.length > 0) {
    const path = queue.pop() as Path;
    const nextHop = path.vertex.device;
    if (paths.get(nextHop.id) !== path) continue;
    path.vertex.lqiByNeighbor.forEach((lqi, vertex) => {
      const linkCost = LINK_COSTS[lqi] ?? Infinity;
      const cost = path.cost + linkCost;
      const known = paths.get(vertex.device.id);
      if (cost === Infinity || (known && known.cost < cost) || !isUsable(vertex.device)) return;
      // Of two equal last known routes, the one through a dead router explains the outage.
      const tieRank = nextHop.reachable === false ? 0 : linkCost;
      const candidate = {
        vertex,
        nextHop,
        root: path.root,
        cost,
        hopCount: path.hopCount + 1,
        tieRank,
      };
      if (known && comparePaths(candidate, known) >= 0) return;
      paths.set(vertex.device.id, candidate);
      queue.push(candidate);
    });
  }
  return paths;
}

/**
 * The route in use of every Thread device, or the last known one of an unreachable device.
 * `removedDeviceId` routes as if that router were unplugged.
 */
export function findRoutes(
  devices: readonly Device[],
  graph: readonly RouterVertex[],
  getParentId: (deviceId: string) => string | null | undefined,
  removedDeviceId?: string,
): Route[] {
  const isOnline = (device: Device): boolean =>
    device.reachable !== false && device.id !== removedDeviceId;
  const paths = findCheapestPaths(graph, isOnline);
  if (graph.some(({ device }) => device.reachable === false)) {
    findCheapestPaths(graph, () => true).forEach((path, deviceId) => {
      if (path.vertex.device.reachable === false) paths.set(deviceId, path);
    });
  }
  return devices
    .filter((device) => device.networkId !== null)
    .map((device) => {
      const parentId = isRouter(device) ? null : (getParentId(device.id) ?? null);
      const path = paths.get(parentId ?? device.id);
      return {
        deviceId: device.id,
        nextHopDeviceId: parentId ?? path?.nextHop?.id ?? null,
        borderRouterDeviceId: path?.root.id ?? null,
        hopCount: path ? path.hopCount + (parentId === null ? 0 : 1) : null,
        estimated: path?.root.possibleBorderRouter ?? false,
        lastKnown: !isOnline(device),
      };
    });
}
