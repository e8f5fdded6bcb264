import type { Device } from '@/lib/model/device';
import { UNKNOWN_NETWORK_ID } from '@/lib/model/topology';
import { groupBy } from '@/lib/util/collections';

import { createFinding, type FindingRule } from '../finding-context';

export const findSeparateNetworks: FindingRule = ({ devices, networks }) => {
  if (networks.length < 2) return [];
  const isCounted = (device: Device): boolean =>
    !device.unidentified &&
    device.networkId !== UNKNOWN_NETWORK_ID &&
    !(device.isBorderRouter && device.reachable === false);
  const memberLists = [
    ...groupBy(devices.filter(isCounted), (device) => device.networkId).values(),
  ].sort((first, second) => second.length - first.length);
  if (memberLists.length < 2) return [];
  return [
    createFinding('separate_networks', 'warning', {
      affectedDeviceIds: memberLists
        .slice(1)
        .flatMap((members) => members.map((device) => device.id)),
      evidence: memberLists.map((members) => ({
        kind: 'network',
        memberDeviceId: (members.find((device) => device.isBorderRouter) ?? (members[0] as Device))
          .id,
        deviceCount: members.length,
      })),
    }),
  ];
};
