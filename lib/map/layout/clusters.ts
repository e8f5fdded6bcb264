import { indexBy } from '@/lib/util/collections';

import type { MapEdge, MapNode } from '../graph';

/** Three times Thread's limit of routers. Only a damaged file exceeds it, and stress is cubic. */
const MAX_COMPONENT_SIZE = 96;

/** A router, bridge or lone device, with the children that are drawn around it. */
export interface Cluster {
  parent: MapNode;
  children: MapNode[];
  neighbors: { cluster: Cluster; edge: MapEdge }[];
}

function buildClusters(nodes: readonly MapNode[], edges: readonly MapEdge[]): Cluster[] {
  const nodesByIndex = indexBy<number | null, MapNode>(nodes, (node) => node.index);
  const clustersByIndex = new Map<number | null, Cluster>();
  nodes.forEach((node) => {
    // A node whose parent is on another island stands alone on its own.
    if (nodesByIndex.has(node.parentIndex)) return;
    clustersByIndex.set(node.index, { parent: node, children: [], neighbors: [] });
  });
  nodes.forEach((node) => clustersByIndex.get(node.parentIndex)?.children.push(node));
  edges.forEach((edge) => {
    const from = clustersByIndex.get(edge.fromIndex);
    const to = clustersByIndex.get(edge.toIndex);
    if (!from || !to) return;
    from.neighbors.push({ cluster: to, edge });
    to.neighbors.push({ cluster: from, edge });
  });
  return [...clustersByIndex.values()];
}

/** The clusters of one island's `nodes`, by connected component, largest first. */
export function listClusterComponents(
  nodes: readonly MapNode[],
  edges: readonly MapEdge[],
): Cluster[][] {
  const unvisited = new Set(buildClusters(nodes, edges));
  const components: Cluster[][] = [];
  for (const start of unvisited) {
    const component = [start];
    unvisited.delete(start);
    for (const { neighbors } of component) {
      for (const { cluster } of neighbors) {
        if (component.length === MAX_COMPONENT_SIZE || !unvisited.has(cluster)) continue;
        unvisited.delete(cluster);
        component.push(cluster);
      }
    }
    for (const member of component) {
      member.neighbors = member.neighbors.filter(({ cluster }) => component.includes(cluster));
    }
    components.push(component);
  }
  return components.sort((first, second) => second.length - first.length);
}
