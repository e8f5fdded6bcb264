import { decodeCategory } from '@/lib/sources/matter/decode-endpoints';
import type { RawAccessory, RawHomeService } from '@/lib/sources/phone/home-bridge';
import {
  formatHomeKitType,
  SERVICE_ID,
  SERVICE_IDS_BY_CATEGORY,
} from '@/lib/sources/phone/homekit-types';

import { listPairedDevices, type PairedDevice } from '@/dev/simulator/node-attributes';
import type { SimulatedHome } from '@/dev/simulator/types';

function getAccessoryId(device: PairedDevice): string {
  return `accessory-${device.appleNodeId}-${device.endpoint ?? 0}`;
}

/** Apple Home presents each Matter device type as the equivalent HomeKit service. */
function listServices(device: PairedDevice): RawHomeService[] {
  const category = decodeCategory({ '1/29/0': [{ 0: device.product.deviceType }] }, [1]);
  const serviceIds = (category && SERVICE_IDS_BY_CATEGORY.get(category)?.slice(0, 1)) ?? [];
  if (device.batteryPercent !== null) serviceIds.push(SERVICE_ID.battery);
  return serviceIds.map((serviceId) => ({
    type: formatHomeKitType(serviceId),
    matterEndpointId: device.endpoint ?? 1,
  }));
}

export function listSimulatedAccessories(home: SimulatedHome, atHome: boolean): RawAccessory[] {
  const devices = listPairedDevices(home);
  const bridgedDevices = devices.filter((device) => device.role === 'bridged');
  return devices.map((device) => ({
    id: getAccessoryId(device),
    name: device.name,
    room: device.room,
    manufacturer: device.product.vendorName,
    model: device.product.productName,
    firmwareVersion: '3.0.5',
    isReachable: atHome && device.online,
    isBridged: device.role === 'bridged',
    bridgedAccessoryIds: bridgedDevices
      .filter((bridged) => bridged.parent === device)
      .map(getAccessoryId),
    matterNodeId: BigInt(`0x${device.appleNodeId}`).toString(),
    services: listServices(device),
  }));
}
