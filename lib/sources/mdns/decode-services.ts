import type { ObservedRecord } from '@/lib/model/record';
import { createBorderRouterRecord } from '@/lib/sources/border-router-record';
import { indexBy } from '@/lib/util/collections';

import { createAnnouncementRecord } from './announcement-record';
import {
  createBorderRouterLookup,
  decodeMeshcop,
  type MeshcopAnnouncement,
} from './decode-meshcop';
import { type RawService, SERVICE_TYPE } from './discovery-bridge';
import { groupByHost } from './group-by-host';
import { findMediaIdentity } from './media-identity';

function buildRouterRecord(
  announcement: MeshcopAnnouncement,
  hostServices: RawService[],
  knownRouters: ObservedRecord[],
): ObservedRecord {
  const mediaIdentity = findMediaIdentity(hostServices, announcement.vendorName);
  const record = createBorderRouterRecord('discovery', { ...announcement, ...mediaIdentity });

  // Some border routers at times answer with an empty TXT record, which leaves only the name.
  if (announcement.borderAgentId === null && announcement.extAddress === null) {
    const sameNameRouter = knownRouters.find((router) => router.nodeLabel === record.nodeLabel);
    return { ...record, id: sameNameRouter?.id ?? record.id, incomplete: true };
  }
  // One lost AirPlay or Cast packet must not rename the device.
  const knownRouter = knownRouters.find((router) => router.id === record.id);
  return mediaIdentity === null && knownRouter?.userName
    ? { ...record, userName: knownRouter.userName, productName: knownRouter.productName }
    : record;
}

/** Decodes resolved services into border routers and Matter nodes. */
export function decodeServices(
  services: RawService[],
  knownRecords: readonly ObservedRecord[],
): ObservedRecord[] {
  const hosts = groupByHost(services);
  const knownRouters = knownRecords.filter((record) => record.kind === 'border_router');

  const announcements: MeshcopAnnouncement[] = [];
  const records: ObservedRecord[] = [];
  for (const hostServices of hosts) {
    for (const service of hostServices) {
      if (service.type !== SERVICE_TYPE.borderRouter) continue;
      const announcement = decodeMeshcop(service);
      announcements.push(announcement);
      records.push(buildRouterRecord(announcement, hostServices, knownRouters));
    }
  }
  const findBorderRouter = createBorderRouterLookup(announcements);
  for (const hostServices of hosts) {
    // A hub or speaker announces Matter instances as a controller, and is not one more device.
    if (hostServices.some((service) => service.type !== SERVICE_TYPE.matter)) continue;
    const record = createAnnouncementRecord(hostServices, findBorderRouter);
    if (record) records.push(record);
  }
  // A renamed border router is cached under both instance names for a while.
  return [...indexBy(records, (record) => record.id).values()];
}
