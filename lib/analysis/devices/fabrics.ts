import type { Fabric } from '@/lib/model/device';

import type { DeviceProfile } from './device-profile';

/** The home's fabrics, largest first. */
export function buildFabrics(profiles: readonly DeviceProfile[]): Fabric[] {
  const fabricsById = new Map<string, Fabric>();
  profiles.forEach(({ device, records }) => {
    records.forEach((record) => {
      record.fabricTable?.entries.forEach((entry) => {
        const fabric: Fabric = fabricsById.get(entry.id) ?? { ...entry, deviceIds: [] };
        fabricsById.set(entry.id, fabric);
        fabric.fabricIndex ??= entry.fabricIndex;
        fabric.vendorId ??= entry.vendorId;
        fabric.label ??= entry.label;
        if (fabric.deviceIds.at(-1) !== device.id) fabric.deviceIds.push(device.id);
      });
    });
  });
  return [...fabricsById.values()].sort(
    (first, second) => second.deviceIds.length - first.deviceIds.length,
  );
}
