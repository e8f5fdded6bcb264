import { type Device, isRouteRoot } from '@/lib/model/device';
import { findLinksBetween, getRoutePath, indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { LinkMetrics } from '@/lib/model/thread';
import { listUnique } from '@/lib/util/collections';

export type HopMedium = 'thread' | 'bridge' | 'wifi' | 'ethernet' | 'backbone' | 'unknown';

/** A device on a path, and its connection to the next one or, for the last, to the home network. */
export interface PathHop {
  device: Device;
  medium: HopMedium;
  signal: Pick<LinkMetrics, 'avgRssi' | 'lastRssi' | 'lqi'> | null;
}

function findLastMedium(device: Device): HopMedium {
  if (device.transport === 'wifi' || device.transport === 'ethernet') return device.transport;
  return isRouteRoot(device) ? 'backbone' : 'unknown';
}

/** From a device through its bridge, parent and routers to a border router. */
export function buildProtocolPath(report: ScanReport, { id, bridgeDeviceId }: Device): PathHop[] {
  const deviceIds = listUnique([id, ...getRoutePath(report.routes, bridgeDeviceId ?? id)]);
  const devices = deviceIds.flatMap((deviceId) => indexDevices(report.devices).get(deviceId) ?? []);
  return devices.map((device, index): PathHop => {
    const next = devices[index + 1];
    if (!next) {
      const signal =
        device.wifiRssi === null ? null : { avgRssi: device.wifiRssi, lastRssi: null, lqi: null };
      return { device, medium: findLastMedium(device), signal };
    }
    if (next.id === device.bridgeDeviceId) return { device, medium: 'bridge', signal: null };
    return {
      device,
      medium: 'thread',
      signal: findLinksBetween(report.links, device.id, next.id)[0] ?? null,
    };
  });
}
