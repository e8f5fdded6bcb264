import type { ChangeEvent } from '@/lib/model/change';
import type { Finding } from '@/lib/model/finding';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import type { Scan, ScanReport } from '@/lib/model/scan';
import type { DeviceScore } from '@/lib/model/score';
import type { CryptoAccess } from '@/lib/model/services';
import type { Link, Route, ThreadNetwork } from '@/lib/model/topology';

import {
  anonymizeDevice,
  anonymizeFabricEntry,
  anonymizeRecord,
} from './anonymization/anonymize-devices';
import { createProductTextFilter } from './anonymization/private-product-texts';
import { createPseudonyms, type Pseudonyms } from './anonymization/pseudonyms';
import { listDeviceIdEntries } from './evidence-device-ids';

function anonymizeScan(scan: Scan): Scan {
  return {
    id: scan.id,
    startedAt: scan.startedAt,
    finishedAt: scan.finishedAt,
    status: scan.status,
    sourcesOk: scan.sourcesOk,
    sourceStatuses: scan.sourceStatuses.map(
      ({ channel, state, answered, recordCount, issues }) => ({
        channel,
        state,
        answered,
        recordCount,
        issues: issues.map(({ code, statusCode, count }) => ({ code, statusCode, count })),
      }),
    ),
    meshGrade: scan.meshGrade,
    subGrades: scan.subGrades,
    measurements: scan.measurements,
    homeScore: scan.homeScore,
    certificationListDate: scan.certificationListDate,
  };
}

function anonymizeScore(score: DeviceScore, { getDeviceId }: Pseudonyms): DeviceScore {
  return {
    scanId: score.scanId,
    deviceId: getDeviceId(score.deviceId),
    stability: score.stability,
    reachability: score.reachability,
    certification: score.certification,
    score: score.score,
    grade: score.grade,
    reachable: score.reachable,
    evidence: score.evidence,
  };
}

function anonymizeLink(link: Link, { getDeviceId }: Pseudonyms): Link {
  return {
    fromDeviceId: getDeviceId(link.fromDeviceId),
    toDeviceId: getDeviceId(link.toDeviceId),
    avgRssi: link.avgRssi,
    lastRssi: link.lastRssi,
    lqi: link.lqi,
    lqiOut: link.lqiOut,
    frameErrorRate: link.frameErrorRate,
    messageErrorRate: link.messageErrorRate,
    weak: link.weak,
    lastKnown: link.lastKnown,
  };
}

function anonymizeRoute(route: Route, { getDeviceId }: Pseudonyms): Route {
  return {
    deviceId: getDeviceId(route.deviceId),
    nextHopDeviceId: getDeviceId(route.nextHopDeviceId),
    borderRouterDeviceId: getDeviceId(route.borderRouterDeviceId),
    hopCount: route.hopCount,
    estimated: route.estimated,
    lastKnown: route.lastKnown,
  };
}

function replaceDeviceIds(deviceIds: readonly string[], { getDeviceId }: Pseudonyms): string[] {
  return deviceIds.map((id) => getDeviceId(id));
}

function anonymizeNetwork(network: ThreadNetwork, pseudonyms: Pseudonyms): ThreadNetwork {
  return {
    id: pseudonyms.getNetworkId(network.id),
    name: pseudonyms.getNetworkName(network.name),
    channel: network.channel,
    partitions: network.partitions.map(({ partitionId, deviceIds }) => ({
      partitionId: pseudonyms.hashPartitionId(partitionId),
      deviceIds: replaceDeviceIds(deviceIds, pseudonyms),
    })),
    stalePartitionDeviceIds: replaceDeviceIds(network.stalePartitionDeviceIds, pseudonyms),
  };
}

function anonymizeChangeEvent(event: ChangeEvent, { getDeviceId }: Pseudonyms): ChangeEvent {
  const header = { id: event.id, scanId: event.scanId, at: event.at };
  switch (event.kind) {
    case 'role_changed': {
      const { kind, deviceId, fromRole, toRole } = event;
      return { ...header, kind, deviceId: getDeviceId(deviceId), fromRole, toRole };
    }
    case 'grade_up':
    case 'grade_down': {
      const { kind, deviceId, fromGrade, toGrade } = event;
      return { ...header, kind, deviceId: getDeviceId(deviceId), fromGrade, toGrade };
    }
    default:
      return { ...header, kind: event.kind, deviceId: getDeviceId(event.deviceId) };
  }
}

function anonymizeEvidence(
  evidence: FindingEvidence,
  { getDeviceId }: Pseudonyms,
): FindingEvidence {
  const replacedEntries = listDeviceIdEntries(evidence).map(
    ([field, deviceId]) => [field, getDeviceId(deviceId)] as const,
  );
  return { ...evidence, ...Object.fromEntries(replacedEntries) };
}

function anonymizeFinding(finding: Finding, index: number, pseudonyms: Pseudonyms): Finding {
  return {
    id: `${finding.kind}:${index + 1}`,
    kind: finding.kind,
    severity: finding.severity,
    culpritDeviceIds: replaceDeviceIds(finding.culpritDeviceIds, pseudonyms),
    affectedDeviceIds: replaceDeviceIds(finding.affectedDeviceIds, pseudonyms),
    evidence: finding.evidence.map((evidence) => anonymizeEvidence(evidence, pseudonyms)),
    dismissed: finding.dismissed,
  };
}

/**
 * Returns a report with the same measurements and array orders, and no name or key of the home.
 * Every call hashes with a new random key. Fields are copied by name, as an allow-list, so a field
 * added to the model fails to compile here. Only objects without text are passed on whole.
 */
export function anonymizeReport(
  report: ScanReport,
  getRandomBytes: CryptoAccess['getRandomBytes'],
): ScanReport {
  const pseudonyms = createPseudonyms(report, getRandomBytes);
  const filterProductText = createProductTextFilter(report);
  // Networks come first, so that their names are numbered in this order.
  const networks = report.networks.map((network) => anonymizeNetwork(network, pseudonyms));
  return {
    scan: anonymizeScan(report.scan),
    devices: report.devices.map((device) => anonymizeDevice(device, pseudonyms, filterProductText)),
    sourceRecords: report.sourceRecords.map((record) =>
      anonymizeRecord(record, pseudonyms, filterProductText),
    ),
    deviceScores: report.deviceScores.map((score) => anonymizeScore(score, pseudonyms)),
    links: report.links.map((link) => anonymizeLink(link, pseudonyms)),
    routes: report.routes.map((route) => anonymizeRoute(route, pseudonyms)),
    networks,
    fabrics: report.fabrics.map((fabric) => ({
      ...anonymizeFabricEntry(fabric, pseudonyms),
      deviceIds: replaceDeviceIds(fabric.deviceIds, pseudonyms),
    })),
    changeEvents: report.changeEvents.map((event) => anonymizeChangeEvent(event, pseudonyms)),
    findings: report.findings.map((finding, index) => anonymizeFinding(finding, index, pseudonyms)),
    formerDeviceNames: Object.fromEntries(
      Object.keys(report.formerDeviceNames).map((id) => [
        pseudonyms.getDeviceId(id),
        pseudonyms.getDeviceName(id),
      ]),
    ),
  };
}
