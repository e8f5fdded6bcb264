import { groupBy, indexBy, memoizeByReference } from '@/lib/util/collections';

import type { Device } from './device';
import type { SourceRecord } from './match';
import type { DeviceScore } from './score';
import type { Link, Route } from './topology';

// Each index is built on first use and cached for the lifetime of the array that it covers.

export const indexDevices = memoizeByReference((devices: readonly Device[]) =>
  indexBy(devices, (device) => device.id),
);

export const indexScores = memoizeByReference((scores: readonly DeviceScore[]) =>
  indexBy(scores, (score) => score.deviceId),
);

export const indexRoutes = memoizeByReference((routes: readonly Route[]) =>
  indexBy(routes, (route) => route.deviceId),
);

export const indexRecords = memoizeByReference((records: readonly SourceRecord[]) =>
  indexBy(records, (record) => record.id),
);

export const groupRecordsByDevice = memoizeByReference((records: readonly SourceRecord[]) =>
  groupBy(records, (record) => record.deviceId),
);

export const groupRoutesByNextHop = memoizeByReference((routes: readonly Route[]) =>
  groupBy(routes, (route) => route.nextHopDeviceId),
);

export const groupLinksByReporter = memoizeByReference((links: readonly Link[]) =>
  groupBy(links, (link) => link.fromDeviceId),
);

export const groupLinksByTarget = memoizeByReference((links: readonly Link[]) =>
  groupBy(links, (link) => link.toDeviceId),
);

/** The row in which `fromDeviceId` lists `toDeviceId`. */
export function findLink(
  links: readonly Link[],
  fromDeviceId: string,
  toDeviceId: string,
): Link | undefined {
  return groupLinksByReporter(links)
    .get(fromDeviceId)
    ?.find((link) => link.toDeviceId === toDeviceId);
}

/** The rows of both directions, `firstDeviceId`'s own first. */
export function findLinksBetween(
  links: readonly Link[],
  firstDeviceId: string,
  secondDeviceId: string,
): Link[] {
  return [
    findLink(links, firstDeviceId, secondDeviceId),
    findLink(links, secondDeviceId, firstDeviceId),
  ].filter((link) => link !== undefined);
}

/** Device ids from `deviceId` along its route. It ends on a cycle, which a shared file may hold. */
export function getRoutePath(routes: readonly Route[], deviceId: string): string[] {
  const routesById = indexRoutes(routes);
  const path = new Set([deviceId]);
  for (const id of path) {
    const nextHopDeviceId = routesById.get(id)?.nextHopDeviceId;
    if (nextHopDeviceId) path.add(nextHopDeviceId);
  }
  return [...path];
}

/** Ids of the devices whose route passes through `deviceId`, nearest first. */
export function getDependentIds(routes: readonly Route[], deviceId: string): string[] {
  const routesByNextHop = groupRoutesByNextHop(routes);
  const visited = new Set([deviceId]);
  for (const id of visited) {
    routesByNextHop.get(id)?.forEach((route) => visited.add(route.deviceId));
  }
  return [...visited].slice(1);
}
