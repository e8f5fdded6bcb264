import type { Device } from '@/lib/model/device';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import {
  findLinksBetween,
  groupRecordsByDevice,
  indexRecords,
  indexRoutes,
} from '@/lib/model/report-index';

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

/** The bridge's own finding covers a device behind a dead bridge or a leftover pairing of one. */
function isBehindDeadBridge({ sourceRecords }: FindingContext, device: Device): boolean {
  return (
    device.bridgeDeviceId !== null &&
    (groupRecordsByDevice(sourceRecords).get(device.id) ?? []).every(
      ({ bridgeRecordId }) =>
        indexRecords(sourceRecords).get(bridgeRecordId ?? '')?.reachable === false,
    )
  );
}

/** A device that was never reached gives no key to match on, so two sources can list it twice. */
function hasReportedNamesake(context: FindingContext, device: Device): boolean {
  const { sourceRecords, explainedOutageIds } = context;
  return (
    device.unmatched &&
    (groupRecordsByDevice(sourceRecords).get(device.id) ?? [])
      .filter((record) => record.unmatchedReason === 'name_and_model')
      .flatMap((record) => record.candidateRecordIds)
      .some((id) => explainedOutageIds.has(indexRecords(sourceRecords).get(id)?.deviceId ?? ''))
  );
}

export const findDeviceOffline: FindingRule = (context) =>
  listUnexplainedOutages(context).flatMap((device) => {
    if (isBehindDeadBridge(context, device) || hasReportedNamesake(context, device)) return [];
    return createFinding('device_offline', 'problem', {
      culpritDeviceIds: [device.id],
      affectedDeviceIds: explainOutages(context, [device.id]).slice(1),
      evidence: listEvidence(context, device),
    });
  });
