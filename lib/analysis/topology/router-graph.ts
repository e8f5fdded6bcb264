import { type Device, isRouter } from '@/lib/model/device';
import type { Link } from '@/lib/model/topology';

/** Assumed for a row that reports no LQI. */
const UNKNOWN_LQI = 2;

export interface RouterVertex {
  device: Device;
  /** Without a table of its own, its links to border routers and to others like it are invisible. */
  hasTable: boolean;
  /** The LQI of the worse direction to each neighbouring router. 0 is no link. */
  lqiByNeighbor: Map<RouterVertex, number>;
}

/** The links between routers, last known ones included. */
export function buildRouterGraph(
  devices: readonly Device[],
  links: readonly Link[],
): RouterVertex[] {
  const verticesById = new Map<string, RouterVertex>();
  devices.forEach((device) => {
    if (isRouter(device))
      verticesById.set(device.id, { device, hasTable: false, lqiByNeighbor: new Map() });
  });
  links.forEach((link) => {
    const from = verticesById.get(link.fromDeviceId);
    const to = from && verticesById.get(link.toDeviceId);
    if (from) from.hasTable = true;
    if (!from || !to) return;
    // An unreachable router's last route rows may already have given up on the links that it had.
    const lqiOut = link.lastKnown && link.lqiOut === 0 ? null : link.lqiOut;
    const rowLqi = Math.min(link.lqi ?? UNKNOWN_LQI, lqiOut ?? 3);
    // A row decays to 0 once its neighbour is dead, which says nothing of the link that they had.
    if (rowLqi === 0 && !link.lastKnown && to.device.reachable === false) return;
    const lqi = Math.min(rowLqi, from.lqiByNeighbor.get(to) ?? 3);
    from.lqiByNeighbor.set(to, lqi);
    to.lqiByNeighbor.set(from, lqi);
  });
  return [...verticesById.values()];
}
