import {
  getSignalLevel,
  hasWeakLqi,
  isLosingMessages,
  type SignalLevel,
} from '@/lib/analysis/topology/link-quality';
import type { ScanReport } from '@/lib/model/scan';
import type { Link } from '@/lib/model/topology';

import type { MapEdge, MapGraph, MapNode } from './graph';

/** Of two directions the higher rank is shown, so any measurement wins over none. */
const LEVEL_RANKS: Record<SignalLevel, number> = {
  unknown: 0,
  strong: 1,
  good: 2,
  fair: 3,
  weak: 4,
};

function getLinkLevel(link: Link): SignalLevel {
  return isLosingMessages(link) || hasWeakLqi({ lqi: link.lqiOut }) ? 'weak' : getSignalLevel(link);
}

function addLinkToEdge(edge: MapEdge, link: Link): void {
  const level = getLinkLevel(link);
  const { worstLink } = edge;
  if (worstLink) {
    // A current row always outranks the last known row of an unreachable reporter.
    const isPreferred =
      worstLink.lastKnown === link.lastKnown
        ? LEVEL_RANKS[level] > LEVEL_RANKS[edge.level]
        : worstLink.lastKnown;
    if (!isPreferred) return;
  }
  edge.level = level;
  edge.worstLink = link;
}

/** One edge for each pair of devices that a route, a bridge or a neighbour table joins. */
export function buildEdges(
  { links, routes }: Pick<ScanReport, 'links' | 'routes'>,
  { nodes, nodesById }: Pick<MapGraph, 'nodes' | 'nodesById'>,
): MapEdge[] {
  const edgesByPair = new Map<number, MapEdge>();
  const ensureEdge = (
    from: MapNode | undefined,
    to: MapNode | undefined,
    usage: MapEdge['usage'],
  ): MapEdge | null => {
    if (!from || !to || from === to) return null;
    const pairKey = Math.min(from.index, to.index) * nodes.length + Math.max(from.index, to.index);
    let edge = edgesByPair.get(pairKey);
    if (!edge) {
      edge = { fromIndex: from.index, toIndex: to.index, usage, level: 'unknown', worstLink: null };
      edgesByPair.set(pairKey, edge);
    }
    return edge;
  };

  routes.forEach(({ deviceId, nextHopDeviceId, lastKnown }) => {
    if (nextHopDeviceId === null) return;
    const nextHop = nodesById.get(nextHopDeviceId);
    const isDown = lastKnown || nextHop?.device.reachable === false;
    ensureEdge(nodesById.get(deviceId), nextHop, isDown ? 'last_known' : 'in_use');
  });
  nodes.forEach((node) => {
    const { bridgeDeviceId } = node.device;
    if (bridgeDeviceId !== null) ensureEdge(node, nodesById.get(bridgeDeviceId), 'bridge');
  });
  links.forEach((link) => {
    const from = nodesById.get(link.fromDeviceId);
    const to = nodesById.get(link.toDeviceId);
    const edge = ensureEdge(from, to, 'spare');
    const hasOfflineEnd = from?.device.reachable === false || to?.device.reachable === false;
    // A spare link to an unreachable device has no quality now, whatever its rows last said.
    if (edge && !(edge.usage === 'spare' && hasOfflineEnd)) addLinkToEdge(edge, link);
  });
  return [...edgesByPair.values()];
}
