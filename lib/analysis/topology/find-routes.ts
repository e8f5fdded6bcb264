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

/** Dijkstra's algorithm from all of `roots` at once. Adds to `paths` the routers that they reach. */
function extendPaths(
  paths: Map<string, Path>,
  roots: readonly RouterVertex[],
  isUsable: (device: Device) => boolean,
): void {
  const queue = new TinyQueue<Path>([], comparePaths);
  for (const vertex of roots) {
    const path = { vertex, nextHop: null, root: vertex.device, cost: 0, hopCount: 0, tieRank: 0 };
    paths.set(vertex.device.id, path);
    queue.push(path);
  }
  while (queue.length > 0) {
    const path = queue.pop() as Path;
    const nextHop = path.vertex.device;
    if (paths.get(nextHop.id) !== path) continue;
    path.vertex.lqiByNeighbor.forEach((lqi, vertex) => {
      const linkCost = LINK_COSTS[lqi] ?? Infinity;
      const cost = path.cost + linkCost;
      const known = paths.get(vertex.device.id);
      if (cost === Infinity || (known && known.cost < cost) || !isUsable(vertex.device)) return;
      // Of two equal last known routes, the one through an unreachable router explains the outage.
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
}

/** Each usable router's cheapest path to a border router or, failing that, to a router that may lead on. */
export function findCheapestPaths(
  graph: readonly RouterVertex[],
  isUsable: (device: Device) => boolean,
): Map<string, Path> {
  const paths = new Map<string, Path>();
  const vertices = graph.filter(({ device }) => isUsable(device));
  extendPaths(
    paths,
    vertices.filter(({ device }) => isRouteRoot(device)),
    isUsable,
  );
  extendPaths(
    paths,
    vertices.filter(({ device, hasTable }) => !hasTable && !paths.has(device.id)),
    isUsable,
  );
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
      const completePath = path && isRouteRoot(path.root) ? path : null;
      return {
        deviceId: device.id,
        nextHopDeviceId: parentId ?? path?.nextHop?.id ?? null,
        borderRouterDeviceId: completePath?.root.id ?? null,
        hopCount: completePath ? completePath.hopCount + (parentId === null ? 0 : 1) : null,
        estimated: path !== undefined && !path.root.isBorderRouter,
        lastKnown: !isOnline(device),
      };
    });
}
