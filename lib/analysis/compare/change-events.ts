import type { Change, ChangeEvent } from '@/lib/model/change';
import { groupRecordsByDevice, indexDevices } from '@/lib/model/report-index';
import type { Scan, ScanReport } from '@/lib/model/scan';

import type { HomeMemory, HomeState } from '../home-state';
import { formatListingScope } from '../reconcile-records';
import { type ComparableScan, compareScans } from './compare-scans';

function listCompleteChannels({ sourceStatuses }: Scan): string {
  return sourceStatuses
    .filter((status) => status.state === 'ok')
    .map((status) => status.channel)
    .sort()
    .join();
}

/** The differences from the previous scan that happened in the home, not in what the app could see. */
export function buildChangeEvents(
  previous: HomeState,
  current: ComparableScan & Pick<ScanReport, 'sourceRecords'>,
  memory: HomeMemory,
): ChangeEvent[] {
  const { id: scanId, finishedAt: at } = current.scan;
  const baselineScopes = memory.listedScopes.filter(
    (scope) => !previous.memory.listedScopes.includes(scope),
  );
  const removedDeviceIds = new Set(memory.formerDevices.map((device) => device.deviceId));
  const roleChangedIds = new Set(
    memory.histories
      .filter((history) => history.roleChangeTimes.at(-1) === at)
      .map((history) => history.deviceId),
  );

  const isRealChange = (change: Change): boolean => {
    if (change.deviceId === null) {
      return listCompleteChannels(previous.report.scan) === listCompleteChannels(current.scan);
    }
    switch (change.kind) {
      case 'added':
        return (groupRecordsByDevice(current.sourceRecords).get(change.deviceId) ?? []).some(
          ({ source, kind }) => !baselineScopes.includes(formatListingScope(source, kind)),
        );
      case 'removed':
        // A device that was merged into another also leaves the list.
        return removedDeviceIds.has(change.deviceId);
      case 'role_changed':
        return roleChangedIds.has(change.deviceId);
      default:
        return indexDevices(current.devices).get(change.deviceId)?.observed === true;
    }
  };
  return compareScans(previous.report, current)
    .filter(isRealChange)
    .map((change, index) => ({ ...change, id: `${scanId}-${index + 1}`, scanId, at }));
}
