import type { RecordFields } from '@/lib/model/record';
import { groupBy } from '@/lib/util/collections';

import {
  areasSchema,
  devicesSchema,
  entitiesSchema,
  type RegistryDevice,
  type RegistryEntity,
} from './reply-schemas';
import type { SocketClient } from './socket-client';

export const UNAVAILABLE_STATE = 'unavailable';

/** Helper entities can be attached to a device too, but stay available when it is not. */
const DEVICE_PLATFORMS = ['matter', 'homekit_controller'];

export type EntityStates = ReadonlyMap<string, string>;

export interface RegistryRow {
  device: RegistryDevice;
  room: string | null;
  entities: RegistryEntity[];
}

/** One command at a time, so that each large reply gets the full timeout. */
export async function fetchRegistryRows(socket: SocketClient): Promise<RegistryRow[]> {
  const areas = await socket.sendCommand({ type: 'config/area_registry/list' }, areasSchema);
  const devices = await socket.sendCommand({ type: 'config/device_registry/list' }, devicesSchema);
  const { entities } = await socket.sendCommand(
    { type: 'config/entity_registry/list_for_display' },
    entitiesSchema,
  );
  const roomsByAreaId = new Map<string | null, string | null>(
    areas.map((area) => [area.area_id, area.name]),
  );
  const entitiesByDeviceId = groupBy(entities, (entity) =>
    DEVICE_PLATFORMS.includes(entity.pl ?? '') ? entity.di : null,
  );
  return devices.map((device) => ({
    device,
    room: roomsByAreaId.get(device.area_id) ?? null,
    entities: entitiesByDeviceId.get(device.id) ?? [],
  }));
}

export function listIdentifiers({ device }: RegistryRow, domain: string): string[] {
  return device.identifiers.flatMap(([identifierDomain, value]) =>
    identifierDomain === domain && typeof value === 'string' ? value : [],
  );
}

/** What the registry and entity states alone say of a device. */
export function buildRegistryFields(
  { device, room, entities }: RegistryRow,
  states: EntityStates,
): RecordFields {
  const entityStates = entities.flatMap((entity) => states.get(entity.ei) ?? []);
  return {
    cached: true,
    reachable:
      entityStates.length === 0 ? null : entityStates.some((state) => state !== UNAVAILABLE_STATE),
    userName: device.name_by_user,
    nodeLabel: device.name,
    productName: device.model,
    vendorName: device.manufacturer,
    firmwareVersion: device.sw_version,
    room,
  };
}
