import { type Device, isRouter } from '@/lib/model/device';
import { groupLinksByTarget } from '@/lib/model/report-index';
import type { Link, Partition, ThreadNetwork } from '@/lib/model/topology';
import { findFirstValue, groupBy } from '@/lib/util/collections';

import type { DeviceProfile } from '../devices/device-profile';

interface PartitionClaim {
  device: Device;
  partitionId: number;
  stale: boolean;
  /** Read live, or reported by a router. An end device's cached id may be long out of date. */
  trusted: boolean;
}

function reverseBytes(value: number): number {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, value, true);
  return view.getUint32(0);
}

function listClaims(profiles: DeviceProfile[]): PartitionClaim[] {
  const claims: PartitionClaim[] = [];
  profiles.forEach(({ device, records }) => {
    const { partitionId } = device;
    if (partitionId === null || device.reachable === false) return;
    const record = records.find(({ thread }) => thread?.partitionId === partitionId);
    if (!record) return;
    const stale = record.stale || record.reachable === false;
    claims.push({ device, partitionId, stale, trusted: !record.cached || isRouter(device) });
  });
  // Ids from an earlier scan cannot be compared with current ones.
  const comparable = claims.some((claim) => !claim.stale)
    ? claims.filter((claim) => !claim.stale)
    : claims;

  // Some border routers announce the id with its bytes reversed.
  const knownIds = new Set(
    comparable.filter((claim) => !claim.device.isBorderRouter).map((claim) => claim.partitionId),
  );
  for (const claim of comparable.filter(({ device }) => device.isBorderRouter)) {
    const reversedId = reverseBytes(claim.partitionId);
    if (knownIds.has(reversedId)) claim.partitionId = reversedId;
    knownIds.add(claim.partitionId);
  }
  return comparable;
}

interface Attachments {
  links: readonly Link[];
  parentIds: ReadonlyMap<string, string>;
}

/** A router without an id is on the side whose tables list it, and an end device on its parent's. */
function buildPartitions(
  members: Device[],
  claims: PartitionClaim[],
  { links, parentIds }: Attachments,
): Partition[] {
  const idByDevice = new Map<string | undefined, number | null>();
  claims.forEach((claim) => idByDevice.set(claim.device.id, claim.partitionId));
  const unclaimed = members.filter(
    (device) => device.reachable !== false && !idByDevice.has(device.id),
  );
  for (const router of unclaimed.filter(isRouter)) {
    const votes = groupBy(
      groupLinksByTarget(links).get(router.id) ?? [],
      (link) => idByDevice.get(link.fromDeviceId) ?? null,
    );
    const [winner] = [...votes].sort((first, second) => second[1].length - first[1].length);
    idByDevice.set(router.id, winner?.[0] ?? null);
  }
  for (const child of unclaimed.filter((device) => !isRouter(device))) {
    idByDevice.set(child.id, idByDevice.get(parentIds.get(child.id)) ?? null);
  }
  return [...groupBy(members, (device) => idByDevice.get(device.id) ?? null)]
    .map(([partitionId, devices]) => ({
      partitionId,
      deviceIds: devices.map((device) => device.id),
    }))
    .sort((first, second) => second.deviceIds.length - first.deviceIds.length);
}

/** The home's Thread networks with their partitions, largest network first. */
export function buildNetworks(
  profiles: readonly DeviceProfile[],
  devices: readonly Device[],
  attachments: Attachments,
): ThreadNetwork[] {
  const profilesByNetwork = groupBy(profiles, ({ device }) => device.networkId);
  return [...groupBy(devices, (device) => device.networkId)]
    .sort((first, second) => second[1].length - first[1].length)
    .map(([id, members]) => {
      const networkProfiles = profilesByNetwork.get(id) ?? [];
      const claims = listClaims(networkProfiles);
      const trustedIds = new Set(
        claims.filter((claim) => claim.trusted).map((claim) => claim.partitionId),
      );
      const isUnanimous = claims.every((claim) => claim.partitionId === claims[0]?.partitionId);
      const isCounted = (claim: PartitionClaim): boolean =>
        isUnanimous || trustedIds.has(claim.partitionId);
      return {
        id,
        name: findFirstValue(networkProfiles, ({ records }) =>
          findFirstValue(records, ({ thread }) => thread?.networkName),
        ),
        channel: findFirstValue(networkProfiles, ({ records }) =>
          findFirstValue(records, ({ thread }) => thread?.channel),
        ),
        partitions: buildPartitions(members, claims.filter(isCounted), attachments),
        stalePartitionDeviceIds: claims
          .filter((claim) => !isCounted(claim))
          .map((claim) => claim.device.id),
      };
    });
}
