import { type Device, isRouter } from '@/lib/model/device';
import type { Link } from '@/lib/model/topology';

/** Assumed for a row that reports no LQI. */
const UNKNOWN_LQI = 2;

export interface RouterVertex {
  device: Device;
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
    if (isRouter(device)) verticesById.set(device.id, { device, lqiByNeighbor: new Map() });
  });
  links.forEach((link) => {
    const from = verticesById.get(link.fromDeviceId);
    const to = from && verticesById.get(link.toDeviceId);
    if (!from || !to) return;
    const rowLqi = Math.min(link.lqi ?? UNKNOWN_LQI, link.lqiOut ?? 3);
    // A row decays to 0 once its neighbour is dead, which says nothing of the link that they had.
    if (rowLqi === 0 && !link.lastKnown && to.device.reachable === false) return;
    const lqi = Math.min(rowLqi, from.lqiByNeighbor.get(to) ?? 3);
    from.lqiByNeighbor.set(to, lqi);
    to.lqiByNeighbor.set(from, lqi);
  });
  return [...verticesById.values()];
}
