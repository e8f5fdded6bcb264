import {
  isRouterRloc16,
  isRouterRole,
  type NeighborRow,
  type RoutingRole,
  type ThreadCounters,
  type ThreadDiagnostics,
} from '@/lib/model/thread';

import { NEIGHBOR_FIELD, NETWORK_FIELD, PATH, ROUTE_FIELD } from './attribute-ids';
import {
  type AttributeTree,
  formatOctetsAsHex,
  omitZeroAddress,
  readAddress,
  readOctets,
  readRssi,
  readStructs,
  readText,
  readUnsigned,
  type Struct,
} from './attribute-values';
import type { InterfaceInfo } from './decode-interfaces';

const ROLE_BY_ENUM_VALUE = new Map<unknown, RoutingRole>([
  [2, 'sleepy_end_device'],
  [3, 'end_device'],
  [4, 'reed'],
  [5, 'router'],
  [6, 'leader'],
]);

const MAX_ROUTER_ID = 62;
const NO_NEXT_HOP = 63;
/** 0xFFFE and 0xFFFF mean that the node has no RLOC16. */
const MAX_RLOC16 = 0xfbff;
/** Matter allows 0 to 255, but OpenThread reports 0 to 3 and other scales are undefined. */
const MAX_LQI = 3;

function readPercentAsRate(value: unknown): number | null {
  return typeof value === 'number' && value >= 0 && value <= 100 ? value / 100 : null;
}

function inferNeighborRole(row: Struct, rloc16: number | null): RoutingRole | null {
  if (row[NEIGHBOR_FIELD.isChild] !== true) {
    if (rloc16 === null) return null;
    if (isRouterRloc16(rloc16)) return 'router';
  }
  if (row[NEIGHBOR_FIELD.rxOnWhenIdle] === false) return 'sleepy_end_device';
  return row[NEIGHBOR_FIELD.fullThreadDevice] === true ? 'reed' : 'end_device';
}

function decodeNeighbors(table: unknown, routeRows: Struct[]): NeighborRow[] | null {
  if (!Array.isArray(table)) return null;
  // Route rows may hold a zero address, so they are joined by RLOC16.
  const lqiOutByRloc16 = new Map<unknown, unknown>();
  routeRows.forEach((row) => {
    if (row[ROUTE_FIELD.linkEstablished] === true) {
      lqiOutByRloc16.set(row[ROUTE_FIELD.rloc16], row[ROUTE_FIELD.LQIOut]);
    }
  });
  const neighbors: NeighborRow[] = [];
  readStructs(table, NEIGHBOR_FIELD).forEach((row) => {
    const extAddress = readAddress(row[NEIGHBOR_FIELD.extAddress]);
    const rloc16 = readUnsigned(row[NEIGHBOR_FIELD.rloc16], MAX_RLOC16);
    if (extAddress === null && rloc16 === null) return;
    neighbors.push({
      extAddress,
      rloc16,
      role: inferNeighborRole(row, rloc16),
      isChild: row[NEIGHBOR_FIELD.isChild] === true,
      ageSeconds: readUnsigned(row[NEIGHBOR_FIELD.age]),
      avgRssi: readRssi(row[NEIGHBOR_FIELD.averageRssi]),
      lastRssi: readRssi(row[NEIGHBOR_FIELD.lastRssi]),
      lqi: readUnsigned(row[NEIGHBOR_FIELD.lqi], MAX_LQI),
      lqiOut: readUnsigned(lqiOutByRloc16.get(rloc16), MAX_LQI),
      frameErrorRate: readPercentAsRate(row[NEIGHBOR_FIELD.frameErrorRate]),
      messageErrorRate: readPercentAsRate(row[NEIGHBOR_FIELD.messageErrorRate]),
    });
  });
  return neighbors;
}

/** A router's own route row is the only one with no next hop, no link and age 0. */
function findOwnRouteRow(routeRows: Struct[]): Struct | undefined {
  const candidates = routeRows.filter(
    (row) =>
      row[ROUTE_FIELD.nextHop] === NO_NEXT_HOP &&
      row[ROUTE_FIELD.age] === 0 &&
      row[ROUTE_FIELD.linkEstablished] === false,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Network Commissioning gives the extended PAN id of devices that have no Thread cluster. */
function decodeCommissionedPanId(attributes: AttributeTree): string | null {
  const network = readStructs(attributes[PATH.commissionedNetworks], NETWORK_FIELD).find(
    (row) => row[NETWORK_FIELD.connected] === true,
  );
  const octets = readOctets(network?.[NETWORK_FIELD.networkID]);
  return octets.length === 8 ? omitZeroAddress(formatOctetsAsHex(octets)) : null;
}

function decodeCounters(attributes: AttributeTree): ThreadCounters | null {
  const detachCount = readUnsigned(attributes[PATH.detachedRoleCount]);
  const parentChangeCount = readUnsigned(attributes[PATH.parentChangeCount]);
  const txTotalCount = readUnsigned(attributes[PATH.txTotalCount]);
  if (detachCount === null && parentChangeCount === null && txTotalCount === null) return null;
  return {
    detachCount,
    parentChangeCount,
    txTotalCount,
    txBusyChannelCount: readUnsigned(attributes[PATH.txErrBusyChannelCount]),
    txCcaCount: readUnsigned(attributes[PATH.txErrCcaCount]),
  };
}

export interface DecodedThread {
  extAddress: string | null;
  diagnostics: ThreadDiagnostics;
}

/** Null for a node that is not on a Thread network. */
export function decodeThread(
  attributes: AttributeTree,
  interfaceInfo: InterfaceInfo,
  rounded: boolean,
): DecodedThread | null {
  const role = ROLE_BY_ENUM_VALUE.get(attributes[PATH.routingRole]) ?? null;
  const isThreadDevice = interfaceInfo.transport === 'thread';
  // A hub on Wi-Fi or Ethernet can have an attached Thread interface as well.
  if (!isThreadDevice && (role === null || interfaceInfo.extAddress === null)) return null;

  const routeRows = readStructs(attributes[PATH.routeTable], ROUTE_FIELD);
  let extAddress = rounded
    ? interfaceInfo.extAddress
    : (readAddress(attributes[PATH.extAddress]) ?? interfaceInfo.extAddress);
  let rloc16 = readUnsigned(attributes[PATH.rloc16], MAX_RLOC16) ?? interfaceInfo.rloc16;
  if (extAddress === null || rloc16 === null) {
    const ownRow = isRouterRole(role) ? findOwnRouteRow(routeRows) : undefined;
    extAddress ??= readAddress(attributes[PATH.extAddress] ?? ownRow?.[ROUTE_FIELD.extAddress]);
    rloc16 ??= readUnsigned(ownRow?.[ROUTE_FIELD.rloc16], MAX_RLOC16);
  }

  // The commissioned id is an octet string, so it stays exact in a rounded file.
  const reportedPanId = readAddress(attributes[PATH.extPanId]);
  const needsCommissionedPanId = isThreadDevice && (rounded || reportedPanId === null);
  return {
    extAddress,
    diagnostics: {
      role,
      extPanId:
        (needsCommissionedPanId ? decodeCommissionedPanId(attributes) : null) ?? reportedPanId,
      networkName: readText(attributes[PATH.networkName]),
      channel: readUnsigned(attributes[PATH.channel]),
      // A detached node goes on reporting the partition that it left.
      partitionId: role === null ? null : readUnsigned(attributes[PATH.partitionId]),
      leaderRouterId: readUnsigned(attributes[PATH.leaderRouterId], MAX_ROUTER_ID),
      rloc16,
      threadVersion: null,
      neighbors: decodeNeighbors(attributes[PATH.neighborTable], routeRows),
      counters: decodeCounters(attributes),
      rounded,
    },
  };
}
