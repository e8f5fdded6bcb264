import type { Transport } from '@/lib/model/record';

import { INTERFACE_FIELD, PATH } from './attribute-ids';
import {
  type AttributeTree,
  formatOctetsAsHex,
  omitZeroAddress,
  readList,
  readOctets,
  readStructs,
  readUnsigned,
  type Struct,
} from './attribute-values';

const THREAD_INTERFACE_TYPE = 4;
const TRANSPORT_BY_INTERFACE_TYPE = new Map<unknown, Transport>([
  [1, 'wifi'],
  [2, 'ethernet'],
  [THREAD_INTERFACE_TYPE, 'thread'],
]);
const TRANSPORT_BY_FEATURE_BITS = new Map<number, Transport>([
  [0b001, 'wifi'],
  [0b010, 'thread'],
  [0b100, 'ethernet'],
]);

const LINK_LOCAL_PREFIX = '\xfe\x80';
const LOCATOR_INTERFACE_ID = '\x00\x00\x00\xff\xfe\x00';
/** Locators from here up are anycast addresses, such as the leader's, and not RLOC16s. */
const FIRST_ANYCAST_LOCATOR = 0xfc00;

export interface InterfaceInfo {
  transport: Transport | null;
  extAddress: string | null;
  rloc16: number | null;
}

/** Which diagnostics clusters exist proves nothing: Thread products ship the Wi-Fi one too. */
function decodeTransport(attributes: AttributeTree, interfaces: Struct[]): Transport | null {
  for (const row of interfaces) {
    const transport = TRANSPORT_BY_INTERFACE_TYPE.get(row[INTERFACE_FIELD.type]);
    if (transport && row[INTERFACE_FIELD.isOperational] === true) return transport;
  }
  const featureMap = readUnsigned(attributes[PATH.commissioningFeatureMap]) ?? 0;
  const commissionedTransport = TRANSPORT_BY_FEATURE_BITS.get(featureMap & 0b111);
  if (commissionedTransport) return commissionedTransport;
  const isAttached = (readUnsigned(attributes[PATH.routingRole], 6) ?? 0) >= 2;
  return isAttached && readList(attributes[PATH.neighborTable]).length > 0 ? 'thread' : null;
}

export function decodeInterfaces(attributes: AttributeTree): InterfaceInfo {
  const interfaces = readStructs(attributes[PATH.networkInterfaces], INTERFACE_FIELD);
  const transport = decodeTransport(attributes, interfaces);
  const threadInterface = interfaces.find(
    (row) => row[INTERFACE_FIELD.type] === THREAD_INTERFACE_TYPE,
  );
  if (!threadInterface) return { transport, extAddress: null, rloc16: null };

  let addressOctets = '';
  let rloc16: number | null = null;
  for (const value of readList(threadInterface[INTERFACE_FIELD.IPv6Addresses])) {
    const address = readOctets(value);
    if (address.length !== 16) continue;
    if (address.startsWith(LOCATOR_INTERFACE_ID, 8)) {
      const locator = (address.charCodeAt(14) << 8) | address.charCodeAt(15);
      if (locator < FIRST_ANYCAST_LOCATOR) rloc16 = locator;
    } else if (address.startsWith(LINK_LOCAL_PREFIX)) {
      // The interface id is the extended address with the universal/local bit flipped.
      addressOctets = String.fromCharCode(address.charCodeAt(8) ^ 0x02) + address.slice(9);
    }
  }
  addressOctets ||= readOctets(threadInterface[INTERFACE_FIELD.hardwareAddress]).slice(-8);
  const extAddress = addressOctets.length === 8 ? formatOctetsAsHex(addressOctets) : null;
  return { transport, extAddress: omitZeroAddress(extAddress), rloc16 };
}
