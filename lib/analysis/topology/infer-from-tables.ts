import type { RouterLabel } from '@/lib/model/decisions';
import { type Device, isRouter } from '@/lib/model/device';
import { getRouterRloc16, type NeighborRow } from '@/lib/model/thread';
import type { Timestamp } from '@/lib/model/time';
import { UNKNOWN_NETWORK_ID } from '@/lib/model/topology';

import type { LinkedTable } from './build-links';
import { createBlankDevice } from '../devices/build-device';

function createUnidentifiedNode(
  id: string,
  row: NeighborRow,
  labels: readonly RouterLabel[],
  now: Timestamp,
): Device {
  // The start of the address survives rounding, unlike its end.
  const shortAddress =
    row.extAddress?.slice(0, 4) ?? row.rloc16?.toString(16).padStart(4, '0') ?? '';
  const defaultName = `Unknown ${row.role === 'router' ? 'router' : 'device'} ${shortAddress.toUpperCase()}`;
  const label = labels.find(({ extAddress }) => extAddress === row.extAddress);
  const device = createBlankDevice(id, label?.name ?? defaultName, now);
  device.hardwareKeys.extAddress = row.extAddress;
  device.unidentified = true;
  return device;
}

function fillFromRow(target: Device, row: NeighborRow, reporter: Device): void {
  target.rloc16 ??= row.rloc16;
  if (target.transport === 'other') target.transport = 'thread';
  if (target.networkId === null || target.networkId === UNKNOWN_NETWORK_ID) {
    target.networkId = reporter.networkId;
  }
  if (
    row.role !== null &&
    (target.threadRole === 'none' || target.threadRole === 'border_router')
  ) {
    target.threadRole = row.role;
    target.roleInferred = true;
  }
}

/** Routers report the leader's router id, which identifies a leader that is no Matter node. */
function inferLeaders(
  tables: readonly LinkedTable[],
  devicesById: ReadonlyMap<string, Device>,
): void {
  const ledPartitions = new Set<string>();
  const inferredRouters = new Map<string, Device>();
  devicesById.forEach((device) => {
    if (device.reachable === false) return;
    if (device.threadRole === 'leader')
      ledPartitions.add(`${device.networkId}/${device.partitionId}`);
    if (device.roleInferred && device.threadRole === 'router') {
      inferredRouters.set(`${device.networkId}/${device.rloc16}`, device);
    }
  });
  tables.forEach(({ profile: { device }, record }) => {
    const leaderRouterId = record.thread?.leaderRouterId ?? null;
    if (leaderRouterId === null || device.reachable === false || !isRouter(device)) return;
    const partitionKey = `${device.networkId}/${device.partitionId}`;
    if (ledPartitions.has(partitionKey)) return;
    ledPartitions.add(partitionKey);
    const leader = inferredRouters.get(`${device.networkId}/${getRouterRloc16(leaderRouterId)}`);
    if (leader) leader.threadRole = 'leader';
  });
}

/**
 * Adds unidentified nodes to `devicesById`, and gives devices the role, RLOC16 and network that
 * only their neighbours report. Returns the ids of the devices that have a table or are in one.
 */
export function inferFromTables(
  tables: readonly LinkedTable[],
  devicesById: Map<string, Device>,
  routerLabels: readonly RouterLabel[],
  now: Timestamp,
): Set<string> {
  const linkedIds = new Set<string>();
  const readTable = ({ profile: { device: reporter }, rows, links }: LinkedTable): void => {
    linkedIds.add(reporter.id);
    links.forEach((link, index) => {
      const row = rows[index] as NeighborRow;
      let target = devicesById.get(link.toDeviceId);
      if (!target) {
        target = createUnidentifiedNode(link.toDeviceId, row, routerLabels, now);
        target.reachable = link.lastKnown ? false : null;
        target.cached = reporter.cached;
        devicesById.set(target.id, target);
      }
      linkedIds.add(target.id);
      fillFromRow(target, row, reporter);
    });
  };
  // Current tables go first, since the first value found is kept.
  tables.filter((table) => table.profile.device.reachable !== false).forEach(readTable);
  tables.filter((table) => table.profile.device.reachable === false).forEach(readTable);
  inferLeaders(tables, devicesById);
  return linkedIds;
}
