import { addDevice } from './add-device';
import { computeTrueCosts, findSimulatedLink, isSimulatedRouter, removeLink } from './radio';
import type { SimulatedDevice, SimulatedHome, SimulatedNetwork } from './types';

/** Each is named after the finding that it should cause. */
export const FAULT_KINDS = [
  'controller_down',
  'border_router_down',
  'thread_unreachable',
  'split_network',
  'router_down',
  'dropping_together',
  'rebooting',
  'interference',
  'weak_link_in_use',
  'device_offline',
  'flapping',
  'fabric_table_full',
  'leftover_pairing',
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface InjectedFault {
  kind: FaultKind;
  /** The right culprit is one of these. Empty when the cause is no device. */
  culprits: SimulatedDevice[];
}

interface FaultDefinition {
  /** Whether the fault can be injected on this device. */
  isCandidate: (device: SimulatedDevice) => boolean;
  /** Mutates the home, and returns the culprits when they are not just `device`. */
  apply: (home: SimulatedHome, device: SimulatedDevice) => SimulatedDevice[] | void;
}

function listChildren(router: SimulatedDevice): SimulatedDevice[] {
  return router.links.map((link) => link.peer).filter((peer) => peer.parent === router);
}

function isPairedParent(device: SimulatedDevice): boolean {
  return device.role === 'router' && device.product !== null && listChildren(device).length > 0;
}

function isSleepy(device: SimulatedDevice): boolean {
  return device.role === 'sleepy';
}

function setOffline(devices: SimulatedDevice[]): void {
  for (const device of devices) device.online = false;
}

/** Sets a router offline, with its children and every router that it alone connected. */
function unplugRouter(home: SimulatedHome, router: SimulatedDevice): void {
  const network = router.network as SimulatedNetwork;
  const connectedBefore = computeTrueCosts(network);
  router.online = false;
  const connectedAfter = computeTrueCosts(network);
  for (const other of connectedBefore.keys()) {
    if (!connectedAfter.has(other)) setOffline([other, ...listChildren(other)]);
    // A neighbour's cached table may or may not have been re-read since.
    else if (home.random.nextBoolean(0.5)) removeLink(other, router);
  }
}

function splitOffRouter(home: SimulatedHome, router: SimulatedDevice): SimulatedDevice[] {
  const network = router.network as SimulatedNetwork;
  const connectedBefore = computeTrueCosts(network);
  router.online = false;
  const mainSide = computeTrueCosts(network);
  router.online = true;
  const splitRouters = [...connectedBefore.keys()].filter((other) => !mainSide.has(other));
  for (const splitRouter of splitRouters) {
    for (const other of mainSide.keys()) {
      removeLink(splitRouter, other);
      removeLink(other, splitRouter);
    }
  }
  const partitionId = home.random.nextInteger(1, 0x7fff_ffff);
  const side = splitRouters.flatMap((splitRouter) => [splitRouter, ...listChildren(splitRouter)]);
  for (const device of side) Object.assign(device, { partitionId, leader: router });
  const otherSide = home.devices.filter(
    (device) => device.network === network && !side.includes(device),
  );
  if (side.length === otherSide.length) return [...side, ...otherSide];
  return side.length < otherSide.length ? side : otherSide;
}

function addOutages(home: SimulatedHome, devices: SimulatedDevice[], outageCount: number): void {
  for (let index = 0; index < outageCount; index++) {
    const hoursAgo = 6 + index * 30 + home.random.nextFloat(0, 4);
    const durationHours = home.random.nextFloat(0.3, 2);
    for (const device of devices) {
      device.outages.push({ hoursAgo: hoursAgo - home.random.nextFloat(0, 0.05), durationHours });
    }
  }
}

const FAULTS: Record<FaultKind, FaultDefinition> = {
  controller_down: {
    isCandidate: (device) => device.role === 'wifi',
    apply: (home) => {
      setOffline(home.devices.filter((device) => device.product));
      return [];
    },
  },
  border_router_down: {
    isCandidate: (device) => device.borderRouter !== null,
    apply: unplugRouter,
  },
  thread_unreachable: {
    isCandidate: (device) => device.network !== null,
    apply: (home, { network }) => {
      setOffline(home.devices.filter((device) => device.product && device.network === network));
      return [];
    },
  },
  split_network: {
    isCandidate: (device) => isPairedParent(device) && device.publishesDiagnostics,
    apply: splitOffRouter,
  },
  router_down: { isCandidate: isPairedParent, apply: unplugRouter },
  dropping_together: {
    isCandidate: isPairedParent,
    apply: (home, router) =>
      addOutages(home, [router, ...listChildren(router)], home.random.nextInteger(3, 5)),
  },
  rebooting: {
    isCandidate: (device) => device.product !== null && ['router', 'wifi'].includes(device.role),
    apply: (home, device) => {
      device.rebootCount += home.random.nextInteger(3, 12);
      device.bootReason = home.random.pickItem([2, 3, 4]);
    },
  },
  interference: {
    isCandidate: (device) =>
      device.role === 'router' && device.product !== null && device.publishesDiagnostics,
    apply: ({ random }, router) => {
      const strongLinks = router.links.filter((link) => link.lqi === 3);
      if (strongLinks.length < 2 || random.nextBoolean(0.3)) {
        router.txTotalCount += 500_000;
        router.txBusyChannelCount += random.nextInteger(110_000, 200_000);
        return;
      }
      for (const link of strongLinks) {
        link.frameErrorPercent = random.nextInteger(40, 80);
        link.messageErrorPercent = random.nextInteger(12, 30);
      }
    },
  },
  weak_link_in_use: {
    isCandidate: (device) => isSleepy(device) && device.publishesDiagnostics,
    apply: ({ random }, device) => {
      const reverseLinks = device.links.map((link) => findSimulatedLink(link.peer, device));
      for (const link of [...device.links, ...reverseLinks]) {
        if (!link) continue;
        link.rssi = random.nextInteger(-95, -90);
        link.lqi = 1;
        link.frameErrorPercent = random.nextInteger(25, 60);
        link.messageErrorPercent = random.nextInteger(4, 25);
      }
    },
  },
  device_offline: {
    isCandidate: (device) => device.role !== 'bridge' && !isSimulatedRouter(device),
    apply: (home, device) => {
      device.online = false;
      if (isSleepy(device) && home.random.nextBoolean(0.6)) device.batteryPercent = 3;
    },
  },
  flapping: { isCandidate: isSleepy, apply: (home, device) => addOutages(home, [device], 4) },
  fabric_table_full: {
    isCandidate: isSleepy,
    apply: (_home, device) => {
      device.usedFabricSlotCount = 5;
    },
  },
  leftover_pairing: {
    isCandidate: (device) => device.role === 'wifi' && device.serialNumber !== null,
    apply: (home, device) => {
      const duplicate = addDevice(home, 'wifi', device.product, device);
      Object.assign(duplicate, {
        name: device.name,
        serialNumber: device.serialNumber,
        online: false,
      });
    },
  },
};

/**
 * Injects a fault on a random online device that shares no parent link with `earlierFaults`.
 * Returns null when the home has no such device. `border_router_down` and `rebooting` show only
 * against an earlier scan of the healthy home.
 */
export function injectFault(
  home: SimulatedHome,
  kind: FaultKind,
  earlierFaults: InjectedFault[] = [],
): InjectedFault | null {
  const earlierCulprits = earlierFaults.flatMap((fault) => fault.culprits);
  const isSeparate = (device: SimulatedDevice): boolean =>
    earlierCulprits.every(
      (culprit) => culprit !== device && culprit !== device.parent && culprit.parent !== device,
    );
  const candidates = home.devices.filter(
    (device) => device.online && FAULTS[kind].isCandidate(device) && isSeparate(device),
  );
  if (candidates.length === 0) return null;
  // Drawing from all devices keeps the choice the same when other faults change the candidates.
  let device = home.random.pickItem(home.devices);
  while (!candidates.includes(device)) device = home.random.pickItem(home.devices);
  return { kind, culprits: FAULTS[kind].apply(home, device) ?? [device] };
}
