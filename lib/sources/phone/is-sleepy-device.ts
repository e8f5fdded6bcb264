import type { ObservedRecord } from '@/lib/model/record';

import type { RawAccessory } from './home-bridge';
import { hasService, SERVICE_ID } from './homekit-types';

/** Decided before any read, from HomeKit's service list and the previous scan. */
export function isSleepyDevice(
  accessory: RawAccessory,
  knownRecord: ObservedRecord | undefined,
): boolean {
  return (
    hasService(accessory, SERVICE_ID.battery) ||
    knownRecord?.thread?.role === 'sleepy_end_device' ||
    Boolean(knownRecord?.battery)
  );
}
