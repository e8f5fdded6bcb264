import type { Random } from './random';
import type { Position, SimulatedDevice, SimulatedLink, SimulatedNetwork } from './types';

export const RADIO_RANGE_METERS = 13.5;

export function getDistance(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** OpenThread steps at link margins of 2, 10 and 20 dB over a noise floor near -100 dBm. */
function convertRssiToLqi(rssi: number): number {
  if (rssi > -80) return 3;
  return rssi > -90 ? 2 : 1;
}

function createLink(random: Random, peer: SimulatedDevice, meters: number): SimulatedLink {
  const pathLoss = 25 * Math.log10(Math.max(meters, 1)) + 1.3 * meters;
  const rssi = Math.round(-45 - pathLoss + random.nextFloat(-2.5, 2.5));
  return {
    peer,
    rssi,
    lqi: convertRssiToLqi(rssi),
    // Real links with a strong signal often retry more than 10 % of their frames.
    frameErrorPercent: random.nextBoolean(0.42)
      ? random.nextInteger(11, 45)
      : random.nextInteger(0, 6),
    messageErrorPercent: random.nextBoolean(0.15) ? random.nextInteger(1, 6) : 0,
  };
}

export function connectRadios(
  random: Random,
  first: SimulatedDevice,
  second: SimulatedDevice,
): void {
  const meters = getDistance(first, second);
  first.links.push(createLink(random, second, meters));
  second.links.push(createLink(random, first, meters));
}

export function removeLink(device: SimulatedDevice, peer: SimulatedDevice): void {
  device.links = device.links.filter((link) => link.peer !== peer);
}

export function findSimulatedLink(
  device: SimulatedDevice,
  peer: SimulatedDevice,
): SimulatedLink | undefined {
  return device.links.find((link) => link.peer === peer);
}

export function isSimulatedRouter(device: SimulatedDevice): boolean {
  return device.role === 'router' || device.role === 'border_router';
}

/** Thread's cost of a link: 1, 2 or 4 by the LQI of its worse direction. */
export function getLinkCost(device: SimulatedDevice, link: SimulatedLink): number {
  const worseLqi = Math.min(link.lqi, findSimulatedLink(link.peer, device)?.lqi ?? 0);
  return worseLqi === 0 ? Infinity : 2 ** (3 - worseLqi);
}

/**
 * True cost from each connected router to a border router, over links of at most `maxLinkCost`.
 * Independent of the app's routing, so that the simulator can serve as its ground truth.
 */
export function computeTrueCosts(
  network: SimulatedNetwork,
  maxLinkCost = 4,
): Map<SimulatedDevice, number> {
  const queue = network.routers.filter((router) => router.borderRouter && router.online);
  const costs = new Map(queue.map((router) => [router, 0]));
  for (const router of queue) {
    for (const link of router.links) {
      const linkCost = getLinkCost(router, link);
      if (!isSimulatedRouter(link.peer) || !link.peer.online || linkCost > maxLinkCost) continue;
      const cost = (costs.get(router) ?? 0) + linkCost;
      if (cost < (costs.get(link.peer) ?? Infinity)) {
        costs.set(link.peer, cost);
        queue.push(link.peer);
      }
    }
  }
  return costs;
}
