import type { HomeDecisions } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import { indexRecords } from '@/lib/model/report-index';
import type { Timestamp } from '@/lib/model/time';
import type { Checkpoint } from '@/lib/util/checkpoint';
import { findFirstValue } from '@/lib/util/collections';

import { buildDeviceProfile } from './devices/build-device';
import type { DeviceProfile } from './devices/device-profile';
import { disambiguateNames } from './devices/display-names';
import type { HomeMemory } from './home-state';
import { applyMatches } from './matching/apply-matches';
import { assignDeviceIds } from './matching/assign-device-ids';
import { matchRecords } from './matching/match-records';
import type { ReconciledRecords } from './reconcile-records';

type IdentityMemory = Pick<
  HomeMemory,
  'matches' | 'concurrentKeys' | 'assignedDeviceCount' | 'formerDevices'
>;

interface IdentifyInput extends ReconciledRecords {
  storedRecords: readonly SourceRecord[];
  memory: IdentityMemory;
  decisions: HomeDecisions;
  now: Timestamp;
}

export interface IdentifiedDevices {
  profiles: DeviceProfile[];
  memory: IdentityMemory;
  rematchedRecordCount: number;
}

/** Matches records into devices with stable ids and distinct names. */
export async function identifyDevices(
  input: IdentifyInput,
  checkpoint: Checkpoint,
): Promise<IdentifiedDevices> {
  const { records, previousById, memory, decisions } = input;
  const concurrentKeys = new Set(memory.concurrentKeys);
  const { matchedRecords, rematchedRecordCount } = matchRecords(records, memory.matches, {
    decisions: decisions.matches,
    previousById,
    concurrentKeys,
  });
  await checkpoint();

  const { groupsByDeviceId, ...idMemory } = assignDeviceIds(
    matchedRecords,
    input.storedRecords,
    previousById,
    memory,
  );
  const hasSeveralSources = records.some((record) => record.source !== records[0]?.source);
  applyMatches(groupsByDeviceId, decisions.matches, hasSeveralSources);

  const mutedIds = new Set(decisions.mutedDeviceIds);
  const findBridgeDeviceId = ({ bridgeRecordId, deviceId }: SourceRecord): string | null => {
    const bridge = bridgeRecordId === null ? undefined : indexRecords(records).get(bridgeRecordId);
    return bridge && bridge.deviceId !== deviceId ? bridge.deviceId : null;
  };
  const profiles: DeviceProfile[] = [];
  groupsByDeviceId.forEach((group, deviceId) => {
    const profile = buildDeviceProfile(
      deviceId,
      group.map(({ record }) => record),
      input.now,
    );
    profile.device.muted = mutedIds.has(deviceId);
    profile.device.bridgeDeviceId = findFirstValue(profile.records, findBridgeDeviceId);
    profiles.push(profile);
  });
  disambiguateNames(profiles);

  return {
    profiles,
    memory: {
      ...idMemory,
      matches: matchedRecords.map(({ match }) => match),
      concurrentKeys: [...concurrentKeys].sort(),
    },
    rematchedRecordCount,
  };
}
