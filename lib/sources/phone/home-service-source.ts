import type { ObservedRecord, RecordFields } from '@/lib/model/record';
import type { HomeSource } from '@/lib/model/source';
import { indexBy } from '@/lib/util/collections';

import { createAccessoryRecord, getAccessoryRecordId } from './accessory-record';
import type { HomeBridge, RawAccessory } from './home-bridge';
import { readThreadFields } from './homekit-thread';
import { formatHomeKitType, hasService, SERVICE_ID } from './homekit-types';
import { isSleepyDevice } from './is-sleepy-device';
import { loadHome } from './load-home';
import { readDevices } from './read-devices';
import { DEFAULT_READ_TIMINGS, type ReadTimings, readWithTimeout } from './read-limits';

function indexBridgesByAccessoryId(accessories: RawAccessory[]): Map<string, RawAccessory> {
  return new Map(
    accessories.flatMap((accessory) =>
      accessory.bridgedAccessoryIds.map((bridgedId) => [bridgedId, accessory] as const),
    ),
  );
}

/** Names, rooms and reachability from Apple Home, and the Thread role of HomeKit accessories. */
export function createHomeServiceSource(
  bridge: HomeBridge,
  timings: ReadTimings = DEFAULT_READ_TIMINGS,
): HomeSource {
  return {
    channel: 'home',
    async fetchRecords(signal, options = {}) {
      const { knownRecords = [], selectedHomeId = null, skipSleepyDevices, onProgress } = options;
      const { homeId, accessories } = await loadHome(
        bridge,
        selectedHomeId,
        timings.reachabilityDelayMs,
        signal,
      );
      const knownRecordsById = indexBy(knownRecords, (record) => record.id);
      const bridgesByAccessoryId = indexBridgesByAccessoryId(accessories);

      async function fetchThreadFields(accessory: RawAccessory): Promise<RecordFields> {
        if (!hasService(accessory, SERVICE_ID.threadTransport)) return {};
        const knownRecord = knownRecordsById.get(getAccessoryRecordId(accessory));
        const isSleepy = isSleepyDevice(accessory, knownRecord);
        if (!accessory.isReachable || (isSleepy && skipSleepyDevices)) return { incomplete: true };
        return readThreadFields((id) =>
          readWithTimeout(
            () => bridge.readCharacteristic(homeId, accessory.id, formatHomeKitType(id)),
            isSleepy ? timings.sleepyReadTimeoutMs : timings.readTimeoutMs,
            signal,
          ),
        );
      }

      async function readAccessory(accessory: RawAccessory): Promise<ObservedRecord> {
        const threadFields = await fetchThreadFields(accessory);
        const bridgeAccessory = bridgesByAccessoryId.get(accessory.id);
        return createAccessoryRecord(homeId, accessory, bridgeAccessory, threadFields);
      }

      const records = await readDevices(accessories, readAccessory, signal, onProgress);
      return { records, listedKinds: ['node', 'bridged', 'accessory'], issues: [] };
    },
  };
}
