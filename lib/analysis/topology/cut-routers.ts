import { type Device, isRouteRoot } from '@/lib/model/device';

import type { RouterVertex } from './router-graph';

interface SearchFrame {
  vertex: RouterVertex;
  pendingNeighbors: RouterVertex[];
  /** Position in the order of discovery. */
  index: number;
  /** The lowest index that the subtree reaches without its parent. -1 stands for the outside network. */
  lowLink: number;
}

/**
 * For each router whose removal would cut others off from every border router, those others.
 * These are the articulation points (Hopcroft and Tarjan), found without recursion.
 */
export function findCutRouters(graph: readonly RouterVertex[]): Map<Device, Device[]> {
  const cutOffByRouter = new Map<Device, Device[]>();
  const discovered: Device[] = [];
  const indexByVertex = new Map<RouterVertex, number>();
  const openFrame = (vertex: RouterVertex): SearchFrame => {
    const index = discovered.push(vertex.device) - 1;
    indexByVertex.set(vertex, index);
    const pendingNeighbors: RouterVertex[] = [];
    vertex.lqiByNeighbor.forEach((lqi, neighbor) => {
      if (lqi > 0 && neighbor.device.reachable !== false) pendingNeighbors.push(neighbor);
    });
    return { vertex, pendingNeighbors, index, lowLink: isRouteRoot(vertex.device) ? -1 : index };
  };

  for (const root of graph) {
    if (!isRouteRoot(root.device) || root.device.reachable === false || indexByVertex.has(root))
      continue;
    const stack = [openFrame(root)];
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const neighbor = frame.pendingNeighbors.pop();
      if (neighbor) {
        const neighborIndex = indexByVertex.get(neighbor);
        if (neighborIndex === undefined) stack.push(openFrame(neighbor));
        else frame.lowLink = Math.min(frame.lowLink, neighborIndex);
        continue;
      }
      stack.pop();
      const parent = stack.at(-1);
      if (!parent) continue;
      parent.lowLink = Math.min(parent.lowLink, frame.lowLink);
      if (frame.lowLink >= parent.index) {
        const router = parent.vertex.device;
        cutOffByRouter.set(
          router,
          (cutOffByRouter.get(router) ?? []).concat(discovered.slice(frame.index)),
        );
      }
    }
  }
  return cutOffByRouter;
}
