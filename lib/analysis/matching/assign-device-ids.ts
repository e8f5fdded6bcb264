import type { SourceRecord } from '@/lib/model/match';
import { findFirstValue, groupBy } from '@/lib/util/collections';

import { listMatchKeys } from './match-keys';
import type { MatchedRecord } from './name-candidates';

/** A device that left the home. It regains its id when a record with one of its keys appears. */
export interface FormerDevice {
  deviceId: string;
  /** Its match keys and record ids. */
  keys: string[];
}

export interface DeviceIdMemory {
  assignedDeviceCount: number;
  formerDevices: FormerDevice[];
}

export interface DeviceIdAssignment extends DeviceIdMemory {
  /** In the order of each group's first record. */
  groupsByDeviceId: Map<string, MatchedRecord[]>;
}

/** Ids are `d1`, `d2` and so on, so the shorter or lower one is older. */
function isOlderId(first: string, second: string): boolean {
  return first.length === second.length ? first < second : first.length < second.length;
}

/** After a split the larger part keeps the id; after a merge the older id survives. */
function findInheritedIds(
  groups: MatchedRecord[][],
  previousById: ReadonlyMap<string, SourceRecord>,
): Map<MatchedRecord[], string> {
  const groupsByPreviousId = new Map<string, MatchedRecord[]>();
  groups.forEach((group) => {
    group.forEach(({ record }) => {
      const deviceId = previousById.get(record.id)?.deviceId;
      if (deviceId && group.length > (groupsByPreviousId.get(deviceId)?.length ?? 0))
        groupsByPreviousId.set(deviceId, group);
    });
  });
  const inheritedIds = new Map<MatchedRecord[], string>();
  groupsByPreviousId.forEach((group, deviceId) => {
    const otherId = inheritedIds.get(group);
    if (otherId === undefined || isOlderId(deviceId, otherId)) inheritedIds.set(group, deviceId);
  });
  return inheritedIds;
}

export function assignDeviceIds(
  matchedRecords: MatchedRecord[],
  storedRecords: readonly SourceRecord[],
  previousById: ReadonlyMap<string, SourceRecord>,
  memory: DeviceIdMemory,
): DeviceIdAssignment {
  const groups = [...groupBy(matchedRecords, ({ match }) => match.groupId).values()];
  const inheritedIds = findInheritedIds(groups, previousById);

  const continuedIds = new Set<string>();
  previousById.forEach((record) => continuedIds.add(record.deviceId));
  const formerDevices = [...memory.formerDevices];
  groupBy(storedRecords, ({ deviceId }) => (continuedIds.has(deviceId) ? null : deviceId)).forEach(
    (records, deviceId) => {
      formerDevices.push({
        deviceId,
        keys: records.flatMap((record) => [record.id, ...listMatchKeys(record)]),
      });
    },
  );
  const formerIdByKey = new Map(
    formerDevices.flatMap(({ deviceId, keys }) => keys.map((key) => [key, deviceId])),
  );

  let { assignedDeviceCount } = memory;
  const groupsByDeviceId = new Map<string, MatchedRecord[]>();
  const findFormerId = ({ record, match }: MatchedRecord): string | null =>
    findFirstValue(match.sharedKeyRecordId ? [record.id] : [record.id, ...match.keys], (key) => {
      const deviceId = formerIdByKey.get(key);
      return deviceId && !groupsByDeviceId.has(deviceId) ? deviceId : null;
    });
  groups.forEach((group) => {
    const knownId =
      inheritedIds.get(group) ??
      (formerIdByKey.size > 0 ? findFirstValue(group, findFormerId) : null);
    groupsByDeviceId.set(knownId ?? `d${++assignedDeviceCount}`, group);
  });
  return {
    groupsByDeviceId,
    assignedDeviceCount,
    formerDevices: formerDevices.filter(({ deviceId }) => !groupsByDeviceId.has(deviceId)),
  };
}
