import type { Device } from '@/lib/model/device';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import type { SourceRecord } from '@/lib/model/match';
import {
  findLinksBetween,
  groupRecordsByDevice,
  indexRecords,
  indexRoutes,
} from '@/lib/model/report-index';
import { memoizeByReference } from '@/lib/util/collections';

import {
  createFinding,
  explainOutages,
  type FindingContext,
  type FindingRule,
  listUnexplainedOutages,
} from '../finding-context';

function listEvidence(
  context: FindingContext,
  { id, lastSeenAt, battery }: Device,
): FindingEvidence[] {
  const evidence: FindingEvidence[] = [{ kind: 'unreachable', deviceId: id, lastSeenAt }];
  const parentDeviceId = indexRoutes(context.routes).get(id)?.nextHopDeviceId;
  if (parentDeviceId) {
    const avgRssi = findLinksBetween(context.links, id, parentDeviceId)[0]?.avgRssi ?? null;
    evidence.push({ kind: 'last_parent', parentDeviceId, avgRssi });
  }
  if (battery) evidence.push({ kind: 'battery', ...battery });
  return evidence;
}

/** The bridge's own finding covers a device behind an unreachable bridge or a leftover pairing of one. */
function hasUnreachableBridge({ sourceRecords }: FindingContext, device: Device): boolean {
  return (
    device.bridgeDeviceId !== null &&
    (groupRecordsByDevice(sourceRecords).get(device.id) ?? []).every(
      ({ bridgeRecordId }) =>
        indexRecords(sourceRecords).get(bridgeRecordId ?? '')?.reachable === false,
    )
  );
}

/** A device that was never reached gives no key to match on, so two sources can list it twice. */
function hasReportedDuplicateName(context: FindingContext, device: Device): boolean {
  const { sourceRecords, explainedOutageIds } = context;
  return (
    device.unmatched &&
    (groupRecordsByDevice(sourceRecords).get(device.id) ?? [])
      .filter((record) => record.unmatchedReason === 'name_and_model')
      .flatMap((record) => record.candidateRecordIds)
      .some((id) => explainedOutageIds.has(indexRecords(sourceRecords).get(id)?.deviceId ?? ''))
  );
}

/** A leftover pairing that one source identified also shows in a source that hides its serial number. */
function isKnownLeftover({ sourceRecords }: FindingContext, device: Device): boolean {
  if (device.lastSeenAt !== null || device.hardwareKeys.serialNumber !== null) return false;
  const recordsByDevice = groupRecordsByDevice(sourceRecords);
  return (recordsByDevice.get(device.id) ?? []).some(({ source, userName, room }) =>
    listLeftoverRecords(sourceRecords)
      .flatMap((leftover) => recordsByDevice.get(leftover.deviceId) ?? [])
      .some(
        (active) =>
          active.reachable === true &&
          active.source === source &&
          active.room === room &&
          userName !== null &&
          active.userName === userName,
      ),
  );
}

const listLeftoverRecords = memoizeByReference((records: readonly SourceRecord[]) =>
  records.filter((record) => record.leftover),
);

export const findDeviceOffline: FindingRule = (context) =>
  listUnexplainedOutages(context).flatMap((device) => {
    if (
      hasUnreachableBridge(context, device) ||
      hasReportedDuplicateName(context, device) ||
      isKnownLeftover(context, device)
    )
      return [];
    return createFinding('device_offline', 'problem', {
      culpritDeviceIds: [device.id],
      affectedDeviceIds: explainOutages(context, [device.id]).slice(1),
      evidence: listEvidence(context, device),
    });
  });
