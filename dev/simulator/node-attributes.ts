import type { AttributeTree } from '@/lib/sources/matter/attribute-values';
import { base64, hex } from '@scure/base';

import type { Product } from './catalog';
import { buildThreadCluster } from './thread-attributes';
import type { SimulatedDevice, SimulatedFabric, SimulatedHome } from './types';

type Cluster = Record<number, unknown>;

export type PairedDevice = SimulatedDevice & { product: Product };

/** Home Assistant serves its cache and sees its own fabric; the phone reads live and sees all. */
export type Reader = 'home_assistant' | 'phone';

/** Clusters that the app ignores. They bring a node to about 250 attributes, like a real one. */
const UNUSED_CLUSTERS = ['0/31', '0/42', '0/48', '0/60', '0/63', '1/3', '1/6'];
const CERTIFICATE_HEX = '5a'.repeat(240);

function encodeOctets(hexText: string): string {
  return base64.encode(hex.decode(hexText));
}

function addCluster(tree: AttributeTree, prefix: string, cluster: Cluster): void {
  const globals = { 65528: [], 65529: [], 65532: 0, 65533: 1 };
  const attributes = { ...globals, ...cluster };
  const attributeList = [...Object.keys(attributes).map(Number), 65531];
  for (const [id, value] of Object.entries({ ...attributes, 65531: attributeList })) {
    tree[`${prefix}/${id}`] = value;
  }
}

function buildDescriptor(deviceTypes: number[], parts: number[]): Cluster {
  return { 0: deviceTypes.map((type) => ({ 0: type, 1: 1 })), 1: [3, 6, 29], 2: [], 3: parts };
}

function buildBasicInformation({
  product,
  serialNumber,
  extAddress,
  appleNodeId,
}: PairedDevice): Cluster {
  return {
    0: 17,
    1: product.vendorName,
    2: product.vendorId,
    3: product.productName,
    4: product.productId,
    5: '',
    6: '**REDACTED**',
    7: 1,
    8: '1.0',
    9: 3005,
    10: '3.0.5',
    ...(serialNumber === null ? {} : { 15: serialNumber }),
    18: [...(extAddress + appleNodeId)].reverse().join('').toUpperCase(),
  };
}

function buildInterface(device: SimulatedDevice): object {
  const { extAddress, network } = device;
  if (!network) {
    const type = device.role === 'wifi' ? 1 : 2;
    return {
      0: 'net0',
      1: true,
      2: null,
      3: null,
      4: encodeOctets(extAddress.slice(4)),
      5: [],
      6: [],
      7: type,
    };
  }
  const firstByte = (parseInt(extAddress.slice(0, 2), 16) ^ 0x02).toString(16).padStart(2, '0');
  const addresses = [`fe80000000000000${firstByte}${extAddress.slice(2)}`];
  if (device.publishesRloc) {
    const rloc16 = device.rloc16.toString(16).padStart(4, '0');
    addresses.push(`fd${network.extPanId.slice(2)}000000fffe00${rloc16}`);
  }
  const hardwareAddress = encodeOctets(extAddress);
  return {
    0: 'ieee802154',
    1: true,
    2: null,
    3: null,
    4: hardwareAddress,
    5: [],
    6: addresses.map(encodeOctets),
    7: 4,
  };
}

function buildFabricRow(fabric: SimulatedFabric, nodeId: number | bigint, index: number): object {
  const rootKey = encodeOctets(fabric.rootKeyHex);
  return {
    1: rootKey,
    2: fabric.vendorId,
    3: fabric.fabricId,
    4: nodeId,
    5: fabric.label,
    254: index,
  };
}

function buildCredentials(home: SimulatedHome, device: SimulatedDevice, reader: Reader): Cluster {
  const appleRow = buildFabricRow(home.appleFabric, BigInt(`0x${device.appleNodeId}`), 1);
  const homeAssistantRow = buildFabricRow(home.homeAssistantFabric, device.nodeId, 2);
  const certificate = encodeOctets(CERTIFICATE_HEX);
  const currentIndex = reader === 'phone' ? 1 : 2;
  return {
    0: [{ 1: certificate, 2: certificate, 254: currentIndex }],
    1: reader === 'phone' ? [appleRow, homeAssistantRow] : [homeAssistantRow],
    2: 5,
    3: device.usedFabricSlotCount,
    4: Array.from({ length: device.usedFabricSlotCount }, () => certificate),
    5: currentIndex,
  };
}

function buildCommissioning({ network, role }: SimulatedDevice): Cluster {
  const ipFeatureMap = role === 'wifi' ? 1 : 4;
  const networkId = encodeOctets(network?.extPanId ?? '686f6d65');
  return { 0: 1, 1: [{ 0: networkId, 1: true }], 4: true, 65532: network ? 2 : ipFeatureMap };
}

/** Devices that controllers know: Matter nodes and the devices bridged by them. */
export function listPairedDevices(home: SimulatedHome): PairedDevice[] {
  return home.devices.filter((device): device is PairedDevice => device.product !== null);
}

export function listMatterNodes(home: SimulatedHome): PairedDevice[] {
  return listPairedDevices(home).filter((device) => device.role !== 'bridged');
}

/** Every attribute of a Matter node, with 64-bit integers as bigint. */
export function buildNodeAttributes(
  home: SimulatedHome,
  device: PairedDevice,
  reader: Reader,
): AttributeTree {
  const tree: AttributeTree = {};
  const bridgedDevices =
    device.role === 'bridge'
      ? listPairedDevices(home).filter((other) => other.parent === device)
      : [];
  const bridgedEndpoints = bridgedDevices.map((bridged) => bridged.endpoint ?? 0);

  addCluster(tree, '0/29', buildDescriptor([0x16], [1, ...bridgedEndpoints]));
  addCluster(tree, '0/40', buildBasicInformation(device));
  addCluster(tree, '0/49', buildCommissioning(device));
  addCluster(tree, '0/51', {
    0: [buildInterface(device)],
    1: device.rebootCount,
    2: 86_400,
    4: device.bootReason,
    8: false,
  });
  if (device.network && device.publishesDiagnostics) {
    addCluster(tree, '0/53', buildThreadCluster(device, device.network, reader !== 'phone'));
  }
  if (device.role === 'wifi') addCluster(tree, '0/54', { 3: 6, 4: -45 - (device.nodeId % 30) });
  addCluster(tree, '0/62', buildCredentials(home, device, reader));
  addCluster(tree, '1/29', buildDescriptor([device.product.deviceType], bridgedEndpoints));
  if (device.batteryPercent !== null) {
    addCluster(tree, '1/47', {
      0: 1,
      12: device.batteryPercent * 2,
      14: device.batteryPercent < 10 ? 2 : 0,
    });
  }
  for (const prefix of UNUSED_CLUSTERS) {
    addCluster(tree, prefix, {
      0: false,
      1: { 0: 60, 1: 900 },
      2: 4,
      3: null,
      4: [{ 1: 5, 2: 2, 3: [112233] }],
      5: 0,
      6: 254,
      7: true,
    });
  }
  for (const bridged of bridgedDevices) {
    addCluster(
      tree,
      `${bridged.endpoint}/29`,
      buildDescriptor([0x13, bridged.product.deviceType], []),
    );
    addCluster(tree, `${bridged.endpoint}/57`, {
      1: bridged.product.vendorName,
      3: bridged.product.productName,
      5: bridged.name,
      15: device.serialNumber,
      17: bridged.online,
    });
  }
  return tree;
}
