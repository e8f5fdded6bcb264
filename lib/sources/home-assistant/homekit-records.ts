import { createRecord } from '@/lib/model/record';
import { EMPTY_THREAD_DIAGNOSTICS, type RoutingRole } from '@/lib/model/thread';

import type { JoinedRecord } from './matter-records';
import {
  buildRegistryFields,
  type EntityStates,
  listIdentifiers,
  type RegistryRow,
} from './registry';

/** Some firmware sets every status bit, which reads as `border_router`, so that state gives no role. */
function convertRole(
  status: string | undefined,
  capabilities: string | undefined,
): RoutingRole | null {
  if (status === 'leader' || status === 'router') return status;
  if (status !== 'child') return null;
  if (capabilities === 'sleepy') return 'sleepy_end_device';
  return capabilities === 'router_eligible' ? 'reed' : 'end_device';
}

/** Records for HomeKit accessories on Thread. They have a role, but no address and no links. */
export function buildHomeKitRecords(
  rows: readonly RegistryRow[],
  states: EntityStates,
): JoinedRecord[] {
  return rows.flatMap((row) => {
    const [accessoryId] = listIdentifiers(row, 'homekit_controller:accessory-id');
    const statusEntity = row.entities.find((entity) => entity.tk === 'thread_status');
    const capabilitiesEntity = row.entities.find(
      (entity) => entity.tk === 'thread_node_capabilities',
    );
    if (!accessoryId || !(statusEntity ?? capabilitiesEntity)) return [];
    const role = convertRole(
      states.get(statusEntity?.ei ?? ''),
      states.get(capabilitiesEntity?.ei ?? ''),
    );
    const fields = buildRegistryFields(row, states);
    const record = createRecord('home_assistant', 'accessory', accessoryId, {
      ...fields,
      incomplete: fields.reachable !== true,
      transport: 'thread',
      rawKeys: { serialNumber: row.device.serial_number },
      thread: { ...EMPTY_THREAD_DIAGNOSTICS, role },
    });
    return { record, row };
  });
}
