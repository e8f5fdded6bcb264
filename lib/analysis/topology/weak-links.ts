import { getDependentIds, indexDevices, indexRoutes } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Link, Route } from '@/lib/model/topology';
import { memoizeByReference } from '@/lib/util/collections';

import { hasWeakSignal, isHarmfulLink, isLosingMessages } from './link-quality';

export const WEAK_LINK_GROUPS = ['harmful_in_use', 'in_use', 'spare', 'last_known'] as const;
export type WeakLinkGroup = (typeof WEAK_LINK_GROUPS)[number];

export type WeakLinkCause = 'weak_signal' | 'interference' | 'retries_only';

export interface WeakLink {
  link: Link;
  group: WeakLinkGroup;
  cause: WeakLinkCause;
  /** The end farther from the border router. Null for a link that is not in use. */
  fartherDeviceId: string | null;
}

/** The end whose route in use starts with this link, or null when the link is spare. */
export function findFartherEnd(routes: readonly Route[], link: Link): string | null {
  const routesById = indexRoutes(routes);
  const isNextHop = (deviceId: string, peerId: string): boolean => {
    const route = routesById.get(deviceId);
    return route?.nextHopDeviceId === peerId && !route.lastKnown;
  };
  if (isNextHop(link.fromDeviceId, link.toDeviceId)) return link.fromDeviceId;
  return isNextHop(link.toDeviceId, link.fromDeviceId) ? link.toDeviceId : null;
}

function findCause(link: Link): WeakLinkCause {
  if (hasWeakSignal(link)) return 'weak_signal';
  return isLosingMessages(link) ? 'interference' : 'retries_only';
}

function findGroup(link: Link, isInUse: boolean): WeakLinkGroup {
  if (link.lastKnown) return 'last_known';
  if (!isInUse) return 'spare';
  return isHarmfulLink(link) ? 'harmful_in_use' : 'in_use';
}

/** Higher is worse. Harm outweighs a weak signal, which outweighs any error rate. */
function rateSeverity(link: Link): number {
  const errorWeight =
    2 * (link.messageErrorRate ?? 0) + (link.frameErrorRate ?? 0) - (link.avgRssi ?? 0) / 200;
  return (isHarmfulLink(link) ? 8 : 0) + (hasWeakSignal(link) ? 4 : 0) + errorWeight;
}

/** Every weak link, by group and then worst first. */
export const listWeakLinks = memoizeByReference((report: ScanReport): WeakLink[] => {
  const weakLinks = report.links
    .filter((link) => link.weak)
    .map((link) => ({ link, severity: rateSeverity(link) }))
    .sort((first, second) => second.severity - first.severity)
    .map(({ link }) => {
      const fartherDeviceId = findFartherEnd(report.routes, link);
      return {
        link,
        group: findGroup(link, fartherDeviceId !== null),
        cause: findCause(link),
        fartherDeviceId,
      };
    });
  return WEAK_LINK_GROUPS.flatMap((group) =>
    weakLinks.filter((weakLink) => weakLink.group === group),
  );
});

/** The identified, reachable devices whose route passes through `deviceId`, nearest first. */
export function listCurrentDependentIds(
  report: Pick<ScanReport, 'devices' | 'routes'>,
  deviceId: string,
): string[] {
  const devicesById = indexDevices(report.devices);
  return getDependentIds(report.routes, deviceId).filter((id) => {
    const device = devicesById.get(id);
    return device !== undefined && !device.unidentified && device.reachable !== false;
  });
}
