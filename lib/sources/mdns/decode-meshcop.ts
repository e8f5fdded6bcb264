import { hex } from '@scure/base';

import type { RoutingRole } from '@/lib/model/thread';
import type { BorderRouterAnnouncement } from '@/lib/sources/border-router-record';
import { omitZeroAddress } from '@/lib/sources/matter/attribute-values';
import { findFirstValue, groupBy, listUnique } from '@/lib/util/collections';

import type { RawService } from './discovery-bridge';
import { parseTxtRecord, readTxtHex, readTxtText, readTxtUint32 } from './txt-record';

/** Offsets of two-bit fields in the state bitmap, `sb`. */
const STATE_BIT_OFFSET = { interfaceStatus: 3, role: 9 };
const INTERFACE_STATUS = { uninitialized: 0, active: 2 };
/** Some firmware never sets the role bits, so 0 means "not reported" and not "detached". */
const ROLES_BY_STATE: (RoutingRole | null)[] = [null, 'reed', 'router', 'leader'];

const IPV6_BYTE_LENGTH = 16;

interface AddressPrefix {
  addressHex: string;
  bitLength: number;
}

export interface MeshcopAnnouncement extends BorderRouterAnnouncement {
  /** The off-mesh-routable prefix, under which the network's Thread devices have addresses. */
  meshPrefix: AddressPrefix | null;
}

function readStateField(stateBitmap: number | null, bitOffset: number): number | null {
  return stateBitmap === null ? null : (stateBitmap >>> bitOffset) & 0b11;
}

/** The value is the prefix length in bits, followed by the prefix bytes. */
function decodePrefix(value: Uint8Array | undefined): AddressPrefix | null {
  const [bitLength = 0, ...prefixBytes] = value ?? [];
  const isValid = prefixBytes.length <= IPV6_BYTE_LENGTH && bitLength <= prefixBytes.length * 8;
  if (bitLength === 0 || !isValid) return null;
  const addressHex = hex.encode(Uint8Array.from(prefixBytes)).padEnd(IPV6_BYTE_LENGTH * 2, '0');
  return { addressHex, bitLength };
}

function formatPrefixKey({ addressHex, bitLength }: AddressPrefix): string {
  return `${BigInt(`0x${addressHex}`) >> BigInt(IPV6_BYTE_LENGTH * 8 - bitLength)}/${bitLength}`;
}

/** Finds a border router whose mesh prefix contains an address. */
export type BorderRouterLookup = (addressHex: string) => MeshcopAnnouncement | null;

export function createBorderRouterLookup(borderRouters: MeshcopAnnouncement[]): BorderRouterLookup {
  const routersByPrefix = groupBy(
    borderRouters,
    ({ meshPrefix }) => meshPrefix && formatPrefixKey(meshPrefix),
  );
  const bitLengths = listUnique(
    borderRouters.flatMap(({ meshPrefix }) => meshPrefix?.bitLength ?? []),
  );
  return (addressHex) =>
    addressHex.length === IPV6_BYTE_LENGTH * 2
      ? findFirstValue(
          bitLengths,
          (bitLength) => routersByPrefix.get(formatPrefixKey({ addressHex, bitLength }))?.[0],
        )
      : null;
}

/** Every key is optional, and a value of the wrong length counts as absent. */
export function decodeMeshcop(service: RawService): MeshcopAnnouncement {
  const txt = parseTxtRecord(service.txtHex);
  const stateBitmap = readTxtUint32(txt, 'sb');
  const interfaceStatus =
    readStateField(stateBitmap, STATE_BIT_OFFSET.interfaceStatus) ?? INTERFACE_STATUS.active;
  const role = ROLES_BY_STATE[readStateField(stateBitmap, STATE_BIT_OFFSET.role) ?? 0] ?? null;
  const isActive = interfaceStatus === INTERFACE_STATUS.active;
  // A border router that was never set up can announce its firmware's default network.
  const hasNetwork = interfaceStatus !== INTERFACE_STATUS.uninitialized;
  return {
    instanceName: service.name,
    vendorName: readTxtText(txt, 'vn'),
    modelName: readTxtText(txt, 'mn'),
    borderAgentId: readTxtHex(txt, 'id', 16),
    // OpenThread called this key `dd` until November 2021.
    extAddress: omitZeroAddress(readTxtHex(txt, 'xa', 8) ?? readTxtHex(txt, 'dd', 8)),
    meshPrefix: decodePrefix(txt.get('omr')),
    thread: {
      role: isActive ? role : null,
      partitionId: isActive ? readTxtUint32(txt, 'pt') : null,
      extPanId: hasNetwork ? omitZeroAddress(readTxtHex(txt, 'xp', 8)) : null,
      networkName: hasNetwork ? readTxtText(txt, 'nn') : null,
      threadVersion: readTxtText(txt, 'tv'),
    },
  };
}
