import { roundToDouble } from '@/lib/model/thread';
import { UNKNOWN_NETWORK_ID } from '@/lib/model/topology';
import { findFirstValue } from '@/lib/util/collections';

import type { DeviceProfile } from '../devices/device-profile';

/** Maps each extended PAN id to one that rounds to the same double, preferring an exact one. */
function unifyRoundedIds(profiles: readonly DeviceProfile[]): (extPanId: string) => string {
  const idByDouble = new Map<number, string>();
  for (const { thread } of profiles.flatMap((profile) => profile.records)) {
    if (!thread?.extPanId) continue;
    const double = roundToDouble(thread.extPanId);
    if (!thread.rounded || !idByDouble.has(double)) idByDouble.set(double, thread.extPanId);
  }
  return (extPanId) => idByDouble.get(roundToDouble(extPanId)) ?? extPanId;
}

/** Sets `networkId`. A Thread device without one joins the only known network, or the unknown group. */
export function assignNetworks(
  profiles: readonly DeviceProfile[],
  hasRoundedValues: boolean,
): void {
  const unifyId = hasRoundedValues ? unifyRoundedIds(profiles) : null;
  const networkIds = new Set<string>();
  profiles.forEach(({ device, records }) => {
    const extPanId = findFirstValue(records, (record) => record.thread?.extPanId);
    if (extPanId === null) return;
    device.networkId = unifyId ? unifyId(extPanId) : extPanId;
    networkIds.add(device.networkId);
  });
  const [onlyNetworkId = UNKNOWN_NETWORK_ID] = networkIds.size === 1 ? networkIds : [];
  profiles.forEach(({ device }) => {
    if (device.transport === 'thread') device.networkId ??= onlyNetworkId;
  });
}
