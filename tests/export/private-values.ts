import { buildNodeAttributes, listMatterNodes } from '@/dev/simulator/node-attributes';
import type { SimulatedHome } from '@/dev/simulator/types';

/** Shorter spellings of a key occur in hashes and counters by chance. */
const MIN_SPELLING_LENGTH = 8;

function encodeBase64(bytes: Buffer) {
  return bytes.toString('base64').replace(/=+$/, '');
}

function listTextSpellings(text: string) {
  const bytes = Buffer.from(text);
  return [text, bytes.toString('hex'), encodeBase64(bytes)];
}

function listKeySpellings(hex: string) {
  const bytes = Buffer.from(hex, 'hex');
  const integer = BigInt(`0x${hex}`);
  return [
    hex,
    hex.match(/../g).join(':'),
    Buffer.from(bytes).reverse().toString('hex'),
    integer.toString(),
    Number(integer).toString(),
    encodeBase64(bytes),
  ].filter((spelling) => spelling.length >= MIN_SPELLING_LENGTH);
}

/** Every name and key of a simulated home, as text, hex, decimal and base64. */
export function listPrivateValues(home: SimulatedHome) {
  const fabrics = [home.homeAssistantFabric, home.appleFabric];
  const texts = [
    ...home.devices.flatMap((device) => [device.name, device.room, device.serialNumber]),
    ...listMatterNodes(home).map((node) => buildNodeAttributes(home, node, 'phone')['0/40/18']),
    ...home.networks.map((network) => network.name),
    ...fabrics.map((fabric) => fabric.label),
  ];
  const keys = [
    ...home.devices.flatMap((device) => [
      device.extAddress,
      device.extAddress.slice(4),
      device.appleNodeId,
      device.product && device.nodeId.toString(16).padStart(16, '0'),
      device.network && device.partitionId.toString(16).padStart(8, '0'),
      device.borderRouter?.agentId,
      device.borderRouter?.announcedAddress,
    ]),
    ...home.networks.map((network) => network.extPanId),
    ...fabrics.flatMap((fabric) => [fabric.compressedId, fabric.rootKeyHex]),
    home.appleFabric.fabricId.toString(16).padStart(16, '0'),
  ];
  return [
    ...new Set([
      ...texts.filter(Boolean).flatMap(listTextSpellings),
      ...keys.filter(Boolean).flatMap(listKeySpellings),
    ]),
  ];
}

export function findLeaks(content: string, privateValues: string[]) {
  const lowerCaseContent = content.toLowerCase();
  return privateValues.filter((value) => lowerCaseContent.includes(value.toLowerCase()));
}
