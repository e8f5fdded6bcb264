import { findSimulatedLink, isSimulatedRouter } from './radio';
import type { SimulatedDevice, SimulatedLink, SimulatedNetwork } from './types';

const ROUTING_ROLE = { sleepy: 2, reed: 4, router: 5, leader: 6 };

function buildNeighborRow(device: SimulatedDevice, link: SimulatedLink): object {
  const { peer } = link;
  const isAwake = peer.role !== 'sleepy';
  return {
    0: BigInt(`0x${peer.extAddress}`),
    1: (peer.nodeId * 7) % 90,
    2: peer.rloc16,
    3: peer.nodeId * 1733,
    4: peer.nodeId * 91,
    5: link.lqi,
    6: link.rssi,
    7: link.rssi - (peer.nodeId % 3),
    8: link.frameErrorPercent,
    9: link.messageErrorPercent,
    10: isAwake,
    11: isAwake,
    12: isAwake,
    13: peer.parent === device,
  };
}

/** Like OpenThread, gives a zero address for routers that are not neighbours. */
function buildRouteRow(device: SimulatedDevice, router: SimulatedDevice): object {
  const link = findSimulatedLink(device, router);
  const isOwnRow = router === device;
  return {
    0: link || isOwnRow ? BigInt(`0x${router.extAddress}`) : 0,
    1: router.rloc16,
    2: router.rloc16 >> 10,
    3: isOwnRow ? 63 : (device.links[0]?.peer.rloc16 ?? 0) >> 10,
    4: isOwnRow ? 0 : 1,
    5: link?.lqi ?? 0,
    6: link ? (findSimulatedLink(router, device) ?? link).lqi : 0,
    7: isOwnRow ? 0 : 1 + (router.nodeId % 60),
    8: true,
    9: link !== undefined,
  };
}

function getRoutingRole(device: SimulatedDevice): number {
  if (device.leader === device) return ROUTING_ROLE.leader;
  if (isSimulatedRouter(device)) return ROUTING_ROLE.router;
  return device.role === 'reed' ? ROUTING_ROLE.reed : ROUTING_ROLE.sleepy;
}

/** Thread Network Diagnostics (cluster 53), by attribute id. */
export function buildThreadCluster(
  device: SimulatedDevice,
  network: SimulatedNetwork,
  isCached: boolean,
): Record<number, unknown> {
  const routers = device.parent ? [device.parent] : network.routers;
  // Controllers never re-read the partition id, so some cached ones are from an earlier partition.
  const hasStalePartitionId = isCached && device.role === 'sleepy' && device.nodeId % 13 === 0;
  const cluster: Record<number, unknown> = {};
  for (let counterId = 10; counterId <= 55; counterId++) {
    cluster[counterId] = (device.nodeId * counterId * 37) % 9973;
  }
  return {
    ...cluster,
    0: network.channel,
    1: getRoutingRole(device),
    2: network.name,
    3: parseInt(network.extPanId.slice(0, 4), 16),
    4: BigInt(`0x${network.extPanId}`),
    6: 0,
    7: device.links.map((link) => buildNeighborRow(device, link)),
    8: routers
      .filter((router) => router.partitionId === device.partitionId)
      .map((router) => buildRouteRow(device, router)),
    9: hasStalePartitionId ? device.nodeId * 104_729 : device.partitionId,
    13: (device.leader?.rloc16 ?? 0) >> 10,
    14: device.detachCount,
    21: device.detachCount - 1,
    22: device.txTotalCount,
    // Clear-channel failures pass 10 % on healthy real routers.
    36: Math.round(device.txTotalCount * 0.01 * (device.nodeId % 16)),
    38: device.txBusyChannelCount,
    62: [],
    63: null,
    64: null,
  };
}
