import { type Device, isRouter } from '@/lib/model/device';
import { findLink } from '@/lib/model/report-index';
import type { Partition } from '@/lib/model/topology';
import { DisjointSets } from '@/lib/util/disjoint-sets';

import { createFinding, type FindingContext, type FindingRule } from '../finding-context';

/** Routers of different partitions hold no link, so two that list each other have an outdated id. */
function mayHaveOldIds(context: FindingContext, partitions: Partition[]): boolean {
  const sideByDevice = new Map(
    partitions.flatMap(({ partitionId, deviceIds }) =>
      deviceIds.map((id) => [id, String(partitionId)]),
    ),
  );
  const sides = new DisjointSets();
  for (const { fromDeviceId, toDeviceId } of context.links) {
    const fromSide = sideByDevice.get(fromDeviceId);
    const toSide = sideByDevice.get(toDeviceId);
    if (!fromSide || !toSide || fromSide === toSide) continue;
    const ends = [fromDeviceId, toDeviceId].map((id) => context.devicesById.get(id) as Device);
    if (
      ends.every(isRouter) &&
      ends.some((end) => end.cached) &&
      findLink(context.links, toDeviceId, fromDeviceId)
    ) {
      sides.joinMembers([fromSide, toSide]);
    }
  }
  return (
    new Set(partitions.map(({ partitionId }) => sides.findRepresentative(String(partitionId))))
      .size === 1
  );
}

function getCulpritRank(device: Device): number {
  if (device.isBorderRouter) return 0;
  return isRouter(device) ? 1 : 2;
}

export const findSplitNetwork: FindingRule = (context) =>
  context.networks
    .filter((network) => network.partitions.length > 1)
    .map(({ id, partitions }) => {
      const sides = partitions
        .map(({ deviceIds }) =>
          deviceIds
            .flatMap((deviceId) => context.devicesById.get(deviceId) ?? [])
            .filter((device) => !device.unidentified),
        )
        .sort((first, second) => second.length - first.length);
      const splitOffIds = sides
        .slice(1)
        .flat()
        .sort((first, second) => getCulpritRank(first) - getCulpritRank(second))
        .map((device) => device.id);
      const mayBeStale = mayHaveOldIds(context, partitions);
      return createFinding('split_network', mayBeStale ? 'warning' : 'problem', {
        subject: id,
        culpritDeviceIds: splitOffIds,
        affectedDeviceIds: splitOffIds,
        evidence: [
          { kind: 'partitions', sideSizes: sides.map((side) => side.length) },
          ...(mayBeStale ? [{ kind: 'partition_ids_may_be_old' } as const] : []),
        ],
      });
    });
