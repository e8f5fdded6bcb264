import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { addDevice } from './add-device';
import { addNetwork } from './add-network';
import { BRIDGE_PRODUCT, BRIDGED_PRODUCT, WIFI_PRODUCTS } from './catalog';
import { createRandom, type Random } from './random';
import type { SimulatedFabric, SimulatedHome } from './types';

const WIFI_FRACTION = 0.1;
const MAX_DEVICES_PER_NETWORK = 230;
const BRIDGED_DEVICE_COUNT = 3;
const MIN_DEVICE_COUNT_FOR_BRIDGE = 30;

export interface HomeOptions {
  seed: number;
  /** Identifiable devices, border routers included. */
  deviceCount: number;
  hiddenBorderRouter?: boolean;
}

function createFabric(
  random: Random,
  vendorId: number,
  fabricId: number,
  label: string,
): SimulatedFabric {
  const keyHex = random.nextHex(64);
  const salt = hexToBytes(fabricId.toString(16).padStart(16, '0'));
  const compressedId = hkdf(sha256, hexToBytes(keyHex), salt, utf8ToBytes('CompressedFabric'), 8);
  return {
    rootKeyHex: `04${keyHex}`,
    vendorId,
    fabricId,
    compressedId: bytesToHex(compressedId),
    label,
  };
}

function addBridge(home: SimulatedHome): void {
  const bridge = addDevice(home, 'bridge', BRIDGE_PRODUCT, home.random.pickItem(home.devices));
  for (let index = 0; index < BRIDGED_DEVICE_COUNT; index++) {
    const device = addDevice(home, 'bridged', BRIDGED_PRODUCT, home.random.pickItem(home.devices));
    device.parent = bridge;
    device.nodeId = bridge.nodeId;
    device.appleNodeId = bridge.appleNodeId;
    device.endpoint = index + 2;
  }
}

/** Builds a healthy home. The same options always give the same home. */
export function createSimulatedHome(options: HomeOptions): SimulatedHome {
  const { deviceCount } = options;
  const random = createRandom(options.seed);
  const home: SimulatedHome = {
    random,
    devices: [],
    networks: [],
    homeAssistantFabric: createFabric(random, 4939, 2, 'Alder Cottage'),
    appleFabric: createFabric(random, 4937, random.nextInteger(1, 0x7fff_ffff), 'My Home'),
    hiddenBorderRouter: options.hiddenBorderRouter ?? false,
    roomByGridCell: new Map(),
    nameCounts: new Map(),
  };

  const hasBridge = deviceCount >= MIN_DEVICE_COUNT_FOR_BRIDGE;
  const wifiCount = Math.round(deviceCount * WIFI_FRACTION);
  const threadCount = deviceCount - wifiCount - (hasBridge ? BRIDGED_DEVICE_COUNT + 1 : 0);
  const networkCount = Math.ceil(threadCount / MAX_DEVICES_PER_NETWORK);
  for (let index = 0; index < networkCount; index++) {
    addNetwork(home, Math.floor((threadCount + index) / networkCount));
  }
  for (let index = 0; index < wifiCount; index++) {
    addDevice(home, 'wifi', random.pickItem(WIFI_PRODUCTS), random.pickItem(home.devices));
  }
  if (hasBridge) addBridge(home);

  // Sound homes have an isolated short drop now and then.
  for (const device of home.devices) {
    if (device.role === 'sleepy' && random.nextBoolean(0.08)) {
      device.outages.push({ hoursAgo: random.nextFloat(2, 160), durationHours: 0.3 });
    }
  }
  return home;
}
