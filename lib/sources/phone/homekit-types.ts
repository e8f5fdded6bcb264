import type { DeviceCategory } from '@/lib/model/record';

import type { RawAccessory } from './home-bridge';

/** Expands a short type id of the HomeKit Accessory Protocol to its UUID. */
export function formatHomeKitType(shortId: number): string {
  return `${shortId.toString(16).padStart(8, '0').toUpperCase()}-0000-1000-8000-0026BB765291`;
}

export const SERVICE_ID = { battery: 0x96, threadTransport: 0x701 } as const;
export const CHARACTERISTIC_ID = { threadCapabilities: 0x702, threadStatus: 0x703 } as const;

/** The first match wins, so a thermostat with a humidity sensor is a thermostat. */
export const SERVICE_IDS_BY_CATEGORY = new Map<DeviceCategory, number[]>([
  ['lock', [0x45]],
  ['thermostat', [0x4a, 0xbc]],
  ['cover', [0x8c, 0x41, 0x81, 0x8b]],
  ['fan', [0xb7, 0x40, 0xbb]],
  ['light', [0x43]],
  ['plug', [0x47]],
  ['contact_sensor', [0x80]],
  ['motion_sensor', [0x85, 0x86]],
  ['switch', [0x49, 0x89]],
  ['sensor', [0x8a, 0x7f, 0x82, 0x83, 0x84, 0x87, 0x8d, 0x97]],
]);

export function hasService(accessory: RawAccessory, serviceId: number): boolean {
  const serviceType = formatHomeKitType(serviceId);
  return accessory.services.some((service) => service.type === serviceType);
}

export function getAccessoryCategory(accessory: RawAccessory): DeviceCategory | null {
  if (accessory.bridgedAccessoryIds.length > 0) return 'bridge';
  for (const [category, serviceIds] of SERVICE_IDS_BY_CATEGORY) {
    if (serviceIds.some((serviceId) => hasService(accessory, serviceId))) return category;
  }
  return null;
}
