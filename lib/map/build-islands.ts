import { isWifiOrEthernet } from '@/lib/model/record';
import type { ThreadNetwork } from '@/lib/model/topology';
import { appendToGroup, groupBy, indexBy } from '@/lib/util/collections';
import { getPartitionTitle, GROUP_TITLES } from '@/lib/wording/map';

import { getItem } from './get-item';
import type { MapGraph, MapIsland, MapNode } from './graph';

const GROUP_KEYS = ['wifi', 'ethernet', 'bridged', 'unlinked'] as const;
export type GroupKey = (typeof GROUP_KEYS)[number];

type LinkedNodes = Omit<MapGraph, 'islands'>;
type NeighborIndex = ReadonlyMap<MapNode, MapNode[]>;

function indexRadioNeighbors({ nodes, edges }: LinkedNodes): NeighborIndex {
  const neighborsByNode = new Map<MapNode, MapNode[]>();
  edges.forEach(({ fromIndex, toIndex, usage }) => {
    if (usage === 'bridge') return;
    const from = getItem(nodes, fromIndex);
    const to = getItem(nodes, toIndex);
    appendToGroup(neighborsByNode, from, to);
    appendToGroup(neighborsByNode, to, from);
  });
  return neighborsByNode;
}

/** A node in no partition, such as an offline one, joins its parent's or else a neighbour's. */
function indexPartitions(
  { partitions }: ThreadNetwork,
  { nodesById }: LinkedNodes,
  neighborsByNode: NeighborIndex,
): Map<MapNode, number> {
  const partitionIndexes = new Map<MapNode, number>();
  if (partitions.length < 2) return partitionIndexes;
  partitions.forEach(({ deviceIds }, partitionIndex) => {
    for (const node of deviceIds.flatMap((id) => nodesById.get(id) ?? [])) {
      partitionIndexes.set(node, partitionIndex);
    }
  });
  // A Map iterates over entries added during the loop, which makes this a breadth-first search.
  for (const [node, partitionIndex] of partitionIndexes) {
    for (const neighbor of neighborsByNode.get(node) ?? []) {
      const canFollow = neighbor.parentIndex === null || neighbor.parentIndex === node.index;
      if (canFollow && !partitionIndexes.has(neighbor))
        partitionIndexes.set(neighbor, partitionIndex);
    }
  }
  return partitionIndexes;
}

function buildNetworkIslands(networks: readonly ThreadNetwork[], graph: LinkedNodes): MapIsland[] {
  const neighborsByNode = indexRadioNeighbors(graph);
  const nodesByNetwork = groupBy(graph.nodes, (node) => node.device.networkId);
  const distinctNetworks = [...indexBy(networks, (network) => network.id).values()];
  return distinctNetworks.flatMap((network) => {
    const partitionIndexes = indexPartitions(network, graph, neighborsByNode);
    const members = (nodesByNetwork.get(network.id) ?? []).filter(
      (node) =>
        neighborsByNode.has(node) || partitionIndexes.has(node) || node.device.isBorderRouter,
    );
    return [...groupBy(members, (node) => partitionIndexes.get(node) ?? 0)]
      .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
      .map(([partitionIndex, nodes]): MapIsland => ({
        key: `${network.id}/${partitionIndex}`,
        title: getPartitionTitle(network, partitionIndex),
        kind: partitionIndex === 0 ? 'network' : 'detached_partition',
        nodes,
      }));
  });
}

/** Puts every node in exactly one island: a Thread partition, or a group of devices off the mesh. */
export function buildIslands(networks: readonly ThreadNetwork[], graph: LinkedNodes): MapIsland[] {
  const networkIslands = buildNetworkIslands(networks, graph);
  const meshNodes = new Set(networkIslands.flatMap((island) => island.nodes));
  const bridgeIds = new Set(graph.nodes.map((node) => node.device.bridgeDeviceId));
  const nodesByGroup = groupBy(graph.nodes, (node): GroupKey | null => {
    const { id, bridgeDeviceId, transport } = node.device;
    if (meshNodes.has(node)) return null;
    if (bridgeDeviceId !== null || bridgeIds.has(id)) return 'bridged';
    if (!isWifiOrEthernet(transport)) return 'unlinked';
    return transport === 'wifi' ? 'wifi' : 'ethernet';
  });
  const groupIslands = GROUP_KEYS.flatMap((key): MapIsland[] => {
    const nodes = nodesByGroup.get(key);
    return nodes ? [{ key, title: GROUP_TITLES[key], kind: 'group', nodes }] : [];
  });
  return [...networkIslands, ...groupIslands];
}
