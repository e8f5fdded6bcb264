import type { RouterLabel } from '@/lib/model/decisions';
import type { Device } from '@/lib/model/device';
import type { SourceRecord } from '@/lib/model/match';
import { indexRecords } from '@/lib/model/report-index';
import type { RouteCertainty, ScanReport } from '@/lib/model/scan';
import type { Timestamp } from '@/lib/model/time';
import type { Link, Route, ThreadNetwork } from '@/lib/model/topology';

import { type AddressEntry, buildAddressEntries } from './address-index';
import { assignNetworks } from './assign-networks';
import { buildLinks, type PreviousLinks } from './build-links';
import { buildNetworks } from './build-networks';
import { findParents } from './find-parents';
import { findRoutes } from './find-routes';
import { inferFromTables } from './infer-from-tables';
import { markPossibleBorderRouters } from './possible-border-routers';
import { buildRouterGraph, type RouterVertex } from './router-graph';
import type { DeviceProfile } from '../devices/device-profile';

/** The inputs of a scan's links, from which the next scan tells which links still hold. */
export interface LinkMemory {
  addressEntries: AddressEntry[];
  tableRecordIds: string[];
}

interface PreviousTopology {
  report: ScanReport;
  /** Null links every table anew. */
  linkMemory: LinkMemory | null;
}

export interface Topology {
  /** The profiles' devices, followed by the unidentified nodes. */
  devices: Device[];
  links: Link[];
  routes: Route[];
  networks: ThreadNetwork[];
  routerGraph: RouterVertex[];
  routeCertainty: RouteCertainty;
  linkMemory: LinkMemory;
  relinkedDeviceCount: number;
}

function isRounded(record: SourceRecord): boolean {
  return record.thread?.rounded === true;
}

function restorePreviousLinks(report: ScanReport, memory: LinkMemory): PreviousLinks | null {
  if (report.sourceRecords.some(isRounded)) return null;
  const recordsById = indexRecords(report.sourceRecords);
  const tableRecords = new Map<string, SourceRecord>();
  memory.tableRecordIds.forEach((id) => {
    const record = recordsById.get(id);
    if (record) tableRecords.set(record.deviceId, record);
  });
  return { links: report.links, addressEntries: memory.addressEntries, tableRecords };
}

/** Builds links, routes and networks, and completes the Thread fields of the profiles' devices. */
export function buildTopology(
  profiles: readonly DeviceProfile[],
  routerLabels: readonly RouterLabel[],
  now: Timestamp,
  previous: PreviousTopology | null,
): Topology {
  const hasRoundedValues = profiles.some((profile) => profile.records.some(isRounded));
  assignNetworks(profiles, hasRoundedValues);
  const addressEntries = buildAddressEntries(profiles, routerLabels);
  // Change detection compares exact addresses, so rounded input is always linked anew.
  const previousLinks =
    previous?.linkMemory && !hasRoundedValues
      ? restorePreviousLinks(previous.report, previous.linkMemory)
      : null;
  const { tables, relinkedDeviceCount } = buildLinks(
    profiles,
    addressEntries,
    hasRoundedValues,
    previousLinks,
  );
  const links = tables.flatMap((table) => table.links);

  const devicesById = new Map<string, Device>();
  profiles.forEach(({ device }) => devicesById.set(device.id, device));
  const linkedIds = inferFromTables(tables, devicesById, routerLabels, now);
  const devices = [...devicesById.values()];
  const routeCertainty = markPossibleBorderRouters(devices, linkedIds);
  const parentIds = findParents(tables, devicesById, previous?.report.routes ?? []);
  const routerGraph = buildRouterGraph(devices, links);
  return {
    devices,
    links,
    routes: findRoutes(devices, routerGraph, (deviceId) => parentIds.get(deviceId)),
    networks: buildNetworks(profiles, devices, { links, parentIds }),
    routerGraph,
    routeCertainty,
    linkMemory: { addressEntries, tableRecordIds: tables.map((table) => table.record.id) },
    relinkedDeviceCount,
  };
}
