import type { RecordFields } from '@/lib/model/record';
import { EMPTY_THREAD_DIAGNOSTICS, type RoutingRole } from '@/lib/model/thread';

import { CHARACTERISTIC_ID } from './homekit-types';

export const THREAD_STATUS_BIT = { child: 0x08, router: 0x10, leader: 0x20 } as const;
export const THREAD_CAPABILITY_BIT = { sleepy: 0x02, routerEligible: 0x08 } as const;

function buildRoleFields(role: RoutingRole): RecordFields {
  return { transport: 'thread', thread: { ...EMPTY_THREAD_DIAGNOSTICS, role } };
}

/** HomeKit's Thread Transport service gives a role, but no address and no neighbours. */
export async function readThreadFields(
  readCharacteristic: (characteristicId: number) => Promise<number | null>,
): Promise<RecordFields> {
  const status = await readCharacteristic(CHARACTERISTIC_ID.threadStatus);
  if (status === null) return { incomplete: true };
  if (status & THREAD_STATUS_BIT.leader) return buildRoleFields('leader');
  if (status & THREAD_STATUS_BIT.router) return buildRoleFields('router');
  // An accessory that answers while detached from Thread is connected over Bluetooth.
  if (!(status & THREAD_STATUS_BIT.child)) return { transport: 'other' };

  const capabilities = await readCharacteristic(CHARACTERISTIC_ID.threadCapabilities);
  if (capabilities === null) return { transport: 'thread', incomplete: true };
  if (capabilities & THREAD_CAPABILITY_BIT.routerEligible) return buildRoleFields('reed');
  return buildRoleFields(
    capabilities & THREAD_CAPABILITY_BIT.sleepy ? 'sleepy_end_device' : 'end_device',
  );
}
