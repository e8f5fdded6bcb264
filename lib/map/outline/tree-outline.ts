import { hierarchy, type HierarchyNode } from 'd3-hierarchy';

import type { ScanReport } from '@/lib/model/scan';
import { groupBy, indexBy } from '@/lib/util/collections';
import { describeEdgeQuality, describeNodeCount, describeNodeRole } from '@/lib/wording/map';

import { buildMapGraph } from '../build-graph';
import { type MapEdge, type MapIsland, type MapNode, NODE_RADII } from '../graph';
import type { OutlineEntry } from './outline';

function createDeviceEntry(
  { data, depth, parent }: HierarchyNode<MapNode>,
  uplink: MapEdge | undefined,
): OutlineEntry {
  const { device, symbol } = data;
  const entry = {
    key: device.id,
    depth: depth + 1,
    title: device.displayName,
    detail: describeNodeRole(device),
    deviceId: device.id,
    symbol,
  };
  if (!parent || !uplink) return entry;
  const { level, usage } = uplink;
  const parentName = parent.data.device.displayName;
  return {
    ...entry,
    branch: { level, usage, description: describeEdgeQuality(uplink), parentName },
  };
}

function listDeviceEntries(
  island: MapIsland,
  uplinks: ReadonlyMap<number, MapEdge>,
): OutlineEntry[] {
  // Border routers first, then routers, then end devices.
  const nodes = [...island.nodes].sort(
    (first, second) => NODE_RADII[second.symbol.kind] - NODE_RADII[first.symbol.kind],
  );
  const getNextHopIndex = (node: MapNode): number | null =>
    uplinks.get(node.index)?.toIndex ?? null;
  const nodesByNextHop = groupBy(nodes, getNextHopIndex);
  const islandIndexes = new Set<number | null>(nodes.map((node) => node.index));
  const roots = nodes.filter((node) => !islandIndexes.has(getNextHopIndex(node)));

  const entries: OutlineEntry[] = [];
  const visited = new Set<MapNode>();
  // A shared file may hold a cycle of routes, which no root leads to. Its first node becomes one.
  for (const root of [...roots, ...nodes]) {
    if (visited.has(root)) continue;
    const tree = hierarchy(root, (node) => {
      visited.add(node);
      return nodesByNextHop.get(node.index)?.filter((child) => !visited.has(child));
    });
    tree.eachBefore((node) => entries.push(createDeviceEntry(node, uplinks.get(node.data.index))));
  }
  return entries;
}

/** Every island as a heading, with each device under its next hop. */
export function buildTreeOutline(report: ScanReport): OutlineEntry[] {
  const { islands, edges } = buildMapGraph(report);
  const uplinks = indexBy(
    edges.filter((edge) => edge.usage !== 'spare'),
    (edge) => edge.fromIndex,
  );
  return islands.flatMap((island) => [
    {
      key: island.key,
      depth: 0,
      title: island.title,
      detail: describeNodeCount(island.nodes),
      deviceId: null,
      symbol: null,
    },
    ...listDeviceEntries(island, uplinks),
  ]);
}
