import { formatMatterNodeKey, type ObservedRecord } from '@/lib/model/record';
import type { HomeSource } from '@/lib/model/source';
import { assertNotAborted } from '@/lib/util/cancellation';

import { getMatterNodeId } from './accessory-record';
import type { HomeBridge } from './home-bridge';
import { type LoadedHome, loadHome } from './load-home';

/** Apple Home assigns random node ids. Other controllers count from 1, so small ids coincide. */
const SEQUENTIAL_NODE_ID = /^0{12}/;
const NODE_ID_LENGTH = 16;

function addHomeNodeKeys(
  records: ObservedRecord[],
  { homeId, accessories }: LoadedHome,
): ObservedRecord[] {
  const homeNodeIds = new Set(accessories.map(getMatterNodeId));
  return records.map((record) => {
    const homeKeys = record.rawKeys.matterNodeKeys
      .map((key) => key.slice(-NODE_ID_LENGTH))
      .filter((nodeId) => homeNodeIds.has(nodeId) && !SEQUENTIAL_NODE_ID.test(nodeId))
      .map((nodeId) => formatMatterNodeKey(homeId, nodeId));
    const matterNodeKeys = [...record.rawKeys.matterNodeKeys, ...new Set(homeKeys)];
    return { ...record, rawKeys: { ...record.rawKeys, matterNodeKeys } };
  });
}

/**
 * Lets announcements match Apple Home's accessories by node id. HomeKit does not give its
 * compressed fabric id, so a node whose fabric table cannot be read would otherwise appear twice.
 */
export function joinDiscoveryToHome(discoverySource: HomeSource, bridge: HomeBridge): HomeSource {
  return {
    ...discoverySource,
    async fetchRecords(signal, options) {
      const result = await discoverySource.fetchRecords(signal, options);
      const selectedHomeId = options?.selectedHomeId ?? null;
      // The home service's own source reports why a home cannot be loaded.
      const home = await loadHome(bridge, selectedHomeId, 0, signal).catch(() => null);
      assertNotAborted(signal);
      return home ? { ...result, records: addHomeNodeKeys(result.records, home) } : result;
    },
  };
}
