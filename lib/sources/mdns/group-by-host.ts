import { listUnique } from '@/lib/util/collections';

import type { RawService } from './discovery-bridge';

/** The host name in lower case, without the domain. iOS includes the domain and Android does not. */
export function getHostLabel(service: RawService): string | null {
  return service.hostName?.toLowerCase().replace(/\.local\.?$/, '') || null;
}

function listHostKeys(service: RawService): string[] {
  const hostLabel = getHostLabel(service);
  return hostLabel === null ? service.addresses : [`name:${hostLabel}`, ...service.addresses];
}

/** Groups services that share a host name or an address. One device can use several host names. */
export function groupByHost(services: RawService[]): RawService[][] {
  const groupsByHostKey = new Map<string, RawService[]>();
  const servicesWithoutHost: RawService[][] = [];
  for (const service of services) {
    const hostKeys = listHostKeys(service);
    if (hostKeys.length === 0) servicesWithoutHost.push([service]);
    const sameHostServices = listUnique(hostKeys.flatMap((key) => groupsByHostKey.get(key) ?? []));
    const group = [...sameHostServices, service];
    for (const key of group.flatMap(listHostKeys)) groupsByHostKey.set(key, group);
  }
  return [...new Set(groupsByHostKey.values()), ...servicesWithoutHost];
}
