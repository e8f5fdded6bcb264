import type { Device } from '@/lib/model/device';
import type { Finding, FindingKind, Severity } from '@/lib/model/finding';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import type { SourceRecord } from '@/lib/model/match';
import type { SourceKind } from '@/lib/model/record';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { groupBy, memoizeByReference } from '@/lib/util/collections';

import type { RouterVertex } from '../topology/router-graph';

/** Sorts a device with no known route after all others. */
export const UNKNOWN_HOP_COUNT = 1_000_000;

export interface FindingInput extends Pick<
  ScanReport,
  'devices' | 'sourceRecords' | 'deviceScores' | 'links' | 'routes' | 'networks'
> {
  routerGraph: readonly RouterVertex[];
}

/** The input of every rule. A rule adds to the `explained…` sets what later rules must not repeat. */
export interface FindingContext extends FindingInput {
  devicesById: ReadonlyMap<string, Device>;
  /** Identified devices that are unreachable. */
  offlineDevices: Device[];
  /** Records of Matter nodes whose reachability is known, without unreachable duplicates. */
  nodeRecordsBySource: Map<SourceKind, SourceRecord[]>;
  explainedOutageIds: Set<string>;
  explainedDropIds: Set<string>;
  explainedMessageLossIds: Set<string>;
}

export type FindingRule = (context: FindingContext) => Finding[];

export function createFindingContext(input: FindingInput): FindingContext {
  return {
    ...input,
    devicesById: indexDevices(input.devices),
    offlineDevices: input.devices.filter(
      (device) => device.reachable === false && !device.unidentified,
    ),
    nodeRecordsBySource: groupBy(input.sourceRecords, (record) =>
      record.kind === 'node' && record.reachable !== null && !record.leftover
        ? record.source
        : null,
    ),
    explainedOutageIds: new Set(),
    explainedDropIds: new Set(),
    explainedMessageLossIds: new Set(),
  };
}

export function listUnexplainedOutages(context: FindingContext): Device[] {
  return context.offlineDevices.filter((device) => !context.explainedOutageIds.has(device.id));
}

/** Marks outages as explained, and returns their ids with those of offline devices bridged by them. */
export function explainOutages(context: FindingContext, deviceIds: readonly string[]): string[] {
  const explainedIds = new Set(deviceIds);
  const bridgedByBridge = groupOfflineByBridge(context.offlineDevices);
  for (const deviceId of explainedIds) {
    context.explainedOutageIds.add(deviceId);
    bridgedByBridge.get(deviceId)?.forEach((device) => explainedIds.add(device.id));
  }
  return [...explainedIds];
}

const groupOfflineByBridge = memoizeByReference((devices: readonly Device[]) =>
  groupBy(devices, (device) => device.bridgeDeviceId),
);

/** Whether a source fails to reach a node. A stale failure is overruled by any later success. */
export function isUnreached(context: FindingContext, record: SourceRecord): boolean {
  return (
    record.reachable === false &&
    (!record.stale || context.devicesById.get(record.deviceId)?.reachable === false)
  );
}

interface FindingFields {
  /** Tells findings of one kind apart. The first culprit by default. */
  subject?: string;
  culpritDeviceIds?: string[];
  affectedDeviceIds?: string[];
  evidence: FindingEvidence[];
}

export function createFinding(
  kind: FindingKind,
  severity: Severity,
  fields: FindingFields,
): Finding {
  const { culpritDeviceIds = [], affectedDeviceIds = [], evidence } = fields;
  const id = `${kind}:${fields.subject ?? culpritDeviceIds[0] ?? 'home'}`;
  return { id, kind, severity, culpritDeviceIds, affectedDeviceIds, evidence, dismissed: false };
}
