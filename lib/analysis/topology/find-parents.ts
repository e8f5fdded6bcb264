import { type Device, isRouter } from '@/lib/model/device';
import { getParentRloc16, isRouterRloc16 } from '@/lib/model/thread';
import type { Route } from '@/lib/model/topology';
import { appendToGroup } from '@/lib/util/collections';

import type { LinkedTable } from './build-links';

interface ParentCandidate {
  router: Device;
  /** Lower is more trusted. */
  rank: number;
  ageSeconds: number;
}

const RANK = { ownTable: 0, ownRloc16OfReed: 0, parentTable: 1, ownRloc16: 2 };

/** The parent of each end device whose own table, RLOC16 or parent's table shows one. */
export function findParents(
  tables: readonly LinkedTable[],
  devicesById: ReadonlyMap<string, Device>,
  previousRoutes: readonly Route[],
): Map<string, string> {
  const candidatesByChild = new Map<Device, ParentCandidate[]>();
  tables.forEach(({ profile: { device: reporter }, rows, links }) => {
    const isReporterRouter = isRouter(reporter);
    // A REED lists the routers that it hears, which need not include its parent.
    if (!isReporterRouter && reporter.threadRole === 'reed') return;
    rows.forEach((row, index) => {
      if (row.isChild !== isReporterRouter) return;
      const target = devicesById.get(links[index]?.toDeviceId ?? '');
      if (!target || isRouter(target) === isReporterRouter) return;
      appendToGroup(candidatesByChild, isReporterRouter ? target : reporter, {
        router: isReporterRouter ? reporter : target,
        rank: isReporterRouter ? RANK.parentTable : RANK.ownTable,
        ageSeconds: row.ageSeconds ?? 0,
      });
    });
  });

  const routersByLocator = new Map<string, Device>();
  devicesById.forEach((device) => {
    if (device.rloc16 === null || !isRouter(device)) return;
    const locator = `${device.networkId}/${device.rloc16}`;
    if (device.reachable !== false || !routersByLocator.has(locator))
      routersByLocator.set(locator, device);
  });
  devicesById.forEach((device) => {
    const { rloc16, threadRole } = device;
    if (
      rloc16 === null ||
      (threadRole !== 'reed' && candidatesByChild.has(device)) ||
      isRouterRloc16(rloc16)
    )
      return;
    const router = routersByLocator.get(`${device.networkId}/${getParentRloc16(rloc16)}`);
    const rank = threadRole === 'reed' ? RANK.ownRloc16OfReed : RANK.ownRloc16;
    if (router) appendToGroup(candidatesByChild, device, { router, rank, ageSeconds: 0 });
  });

  const parentIds = new Map<string, string>();
  // A parent drops an unreachable child from its table, so the previous scan may be all that knows of it.
  previousRoutes.forEach(({ deviceId, nextHopDeviceId }) => {
    if (
      nextHopDeviceId &&
      devicesById.get(deviceId)?.reachable === false &&
      devicesById.has(nextHopDeviceId)
    ) {
      parentIds.set(deviceId, nextHopDeviceId);
    }
  });
  candidatesByChild.forEach((candidates, child) => {
    let best: ParentCandidate | undefined;
    for (const candidate of candidates) {
      // A device that answers has left a parent that does not.
      if (child.reachable !== false && candidate.router.reachable === false) continue;
      if (!best || (candidate.rank - best.rank || candidate.ageSeconds - best.ageSeconds) < 0)
        best = candidate;
    }
    if (best) parentIds.set(child.id, best.router.id);
  });
  return parentIds;
}
