import { listDeviceIdEntries } from '@/lib/export/evidence-device-ids';
import type { ScanReport } from '@/lib/model/scan';
import { SourceError } from '@/lib/model/source-issue';

type IdsByField = Partial<Record<keyof ScanReport, (string | null)[]>>;

function listIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** Links have no key: two rows of one table can resolve to the same device. */
function listPrimaryKeys(report: ScanReport): IdsByField {
  return {
    devices: listIds(report.devices),
    sourceRecords: listIds(report.sourceRecords),
    deviceScores: report.deviceScores.map((score) => score.deviceId),
    routes: report.routes.map((route) => route.deviceId),
    networks: listIds(report.networks),
    fabrics: listIds(report.fabrics),
    changeEvents: listIds(report.changeEvents),
    findings: listIds(report.findings),
  };
}

/** Change events are left out, since they also refer to removed devices. */
function listDeviceReferences(report: ScanReport): IdsByField {
  return {
    devices: report.devices.map((device) => device.bridgeDeviceId),
    sourceRecords: report.sourceRecords.map((record) => record.deviceId),
    deviceScores: report.deviceScores.map((score) => score.deviceId),
    links: report.links.flatMap((link) => [link.fromDeviceId, link.toDeviceId]),
    routes: report.routes.flatMap((route) => [
      route.deviceId,
      route.nextHopDeviceId,
      route.borderRouterDeviceId,
    ]),
    networks: report.networks.flatMap((network) => [
      ...network.partitions.flatMap((partition) => partition.deviceIds),
      ...network.stalePartitionDeviceIds,
    ]),
    fabrics: report.fabrics.flatMap((fabric) => fabric.deviceIds),
    findings: report.findings.flatMap((finding) => [
      ...finding.culpritDeviceIds,
      ...finding.affectedDeviceIds,
      ...finding.evidence.flatMap(listDeviceIdEntries).map(([, id]) => id),
    ]),
  };
}

function assertReferencesResolve(references: IdsByField, targets: readonly { id: string }[]): void {
  const targetIds = new Set(listIds(targets));
  for (const [fieldPath, ids] of Object.entries(references)) {
    if (ids.some((id) => id !== null && !targetIds.has(id))) {
      throw new SourceError({ code: 'export_dangling_id', fieldPath });
    }
  }
}

/** Throws a `SourceError` naming the first list with a duplicate id or a dangling reference. */
export function assertConsistentIds(report: ScanReport): void {
  const { devices, sourceRecords, networks } = report;
  for (const [fieldPath, ids] of Object.entries(listPrimaryKeys(report))) {
    if (new Set(ids).size < ids.length) {
      throw new SourceError({ code: 'export_duplicate_id', fieldPath });
    }
  }
  assertReferencesResolve(listDeviceReferences(report), devices);
  assertReferencesResolve({ devices: devices.map((device) => device.networkId) }, networks);
  assertReferencesResolve(
    { sourceRecords: sourceRecords.flatMap((record) => record.candidateRecordIds) },
    sourceRecords,
  );
}
