import type { z } from 'zod';

import type { RecordFields } from '@/lib/model/record';
import { groupBy } from '@/lib/util/collections';

import type { AllowedCommand } from './allow-list';
import {
  areasSchema,
  devicesSchema,
  entitiesSchema,
  type RegistryDevice,
  type RegistryEntity,
} from './reply-schemas';
import type { SocketClient } from './socket-client';
import type { StepRunner } from './step-runner';

export const UNAVAILABLE_STATE = 'unavailable';

/** Helper entities can be attached to a device too, but stay available when it is not. */
const DEVICE_PLATFORMS = ['matter', 'homekit_controller'];

export type EntityStates = ReadonlyMap<string, string>;

export interface RegistryRow {
  device: RegistryDevice;
  room: string | null;
  entities: RegistryEntity[];
}

export interface Registry {
  rows: RegistryRow[];
  /** False when a list could not be read, so that names, rooms or devices may be missing. */
  isComplete: boolean;
}

/** One command at a time, so that each large reply gets the full timeout. */
export async function fetchRegistry(socket: SocketClient, steps: StepRunner): Promise<Registry> {
  const fetchList = <Result>(
    type: AllowedCommand,
    schema: z.ZodType<Result>,
  ): Promise<Result | null> => steps.runOptional('registry', socket.sendCommand({ type }, schema));
  const areas = await fetchList('config/area_registry/list', areasSchema);
  const devices = await fetchList('config/device_registry/list', devicesSchema);
  const entityList = await fetchList('config/entity_registry/list_for_display', entitiesSchema);
  return {
    rows: joinRegistryLists(areas ?? [], devices ?? [], entityList?.entities ?? []),
    isComplete: Boolean(areas && devices && entityList),
  };
}

function joinRegistryLists(
  areas: z.infer<typeof areasSchema>,
  devices: RegistryDevice[],
  entities: RegistryEntity[],
): RegistryRow[] {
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
