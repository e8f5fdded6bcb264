import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import type { Finding } from '@/lib/model/finding';
import { indexDevices, indexRoutes } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { ThreadNetwork } from '@/lib/model/topology';

import { formatDeviceNames, getDeviceName } from './device-names';
import { describeRole } from './devices';
import { describeFinding } from './findings';
import { formatCount, formatDateTime, formatList, joinDetails, NOT_MEASURED } from './format';
import { SOURCE_LABELS } from './labels';
import { getNetworkName, listScanCaveats } from './mesh';
import { listCoverageCaveats } from './scan-coverage';
import { describeSourceIssues } from './sources';

const MAX_AFFECTED_NAME_COUNT = 10;

/** Problems lead, since a mesh with an unreachable device can still earn an A. */
export function describeVerdict(report: ScanReport): string {
  const [firstProblem, ...otherProblems] = report.findings.filter(
    ({ severity }) => severity === 'problem',
  );
  if (!firstProblem) return 'No problem found';
  const { title } = describeFinding(report, firstProblem);
  return otherProblems.length === 0
    ? title
    : `${title}, and ${formatCount(otherProblems.length, 'more problem')}`;
}

export function describeScanFigures(report: ScanReport): string {
  const { meshGrade, homeScore } = report.scan;
  return joinDetails([
    `Mesh grade: ${meshGrade ?? NOT_MEASURED}`,
    `Home score: ${homeScore === null ? NOT_MEASURED : `${homeScore} of 100`}`,
    formatCount(listIdentifiedDevices(report.devices).length, 'device'),
    `${listDevicesNeedingAttention(report).length} needing attention`,
  ]);
}

/** Vendor and model, without repeating a vendor that the model already names. */
export function formatProductName({ vendorName, modelName }: Device): string {
  if (vendorName === null || modelName === null) return vendorName ?? modelName ?? '';
  const [brand = ''] = vendorName.split(' ');
  return modelName.startsWith(brand) ? modelName : `${vendorName} ${modelName}`;
}

/** The bridge or next hop, with the hop count to the border router. */
export function describeUplink(report: ScanReport, device: Device): string {
  if (device.bridgeDeviceId) return getDeviceName(report, device.bridgeDeviceId);
  const route = indexRoutes(report.routes).get(device.id);
  if (!route || route.hopCount === 0) return '';
  if (route.nextHopDeviceId === null) return NOT_MEASURED;
  return joinDetails([
    getDeviceName(report, route.nextHopDeviceId),
    route.hopCount !== null && formatCount(route.hopCount, 'hop'),
    route.estimated && 'estimated',
    route.lastKnown && 'last known',
  ]);
}

/** What a reader who does not know the home needs: what the culprit is, and who is affected. */
export function describeFindingDevices(report: ScanReport, finding: Finding): string[] {
  const { culpritDeviceIds, affectedDeviceIds } = finding;
  const lines: string[] = [];
  const culprit = indexDevices(report.devices).get(culpritDeviceIds[0] ?? '');
  if (culprit) {
    const firmware = culprit.firmwareVersion && `firmware ${culprit.firmwareVersion}`;
    const details = joinDetails([formatProductName(culprit), firmware, describeRole(culprit)]);
    lines.push(`${culprit.displayName}: ${details}.`);
  }
  if (affectedDeviceIds.length > 0) {
    const names = formatDeviceNames(report, affectedDeviceIds, MAX_AFFECTED_NAME_COUNT);
    lines.push(`Affected: ${names}.`);
  }
  return lines;
}

function describeNetworkChannel(network: ThreadNetwork): string {
  const channel = network.channel === null ? 'channel not reported' : `channel ${network.channel}`;
  return `Thread network: ${getNetworkName(network)}, ${channel}.`;
}

export function listReportNotes(report: ScanReport, anonymized: boolean): string[] {
  const { finishedAt, status, sourceStatuses } = report.scan;
  const sourceLabels = sourceStatuses
    .filter(({ answered }) => answered)
    .map(({ channel }) => SOURCE_LABELS[channel]);
  return [
    `${status === 'partial' ? 'Partial scan' : 'Scan'} of ${formatDateTime(finishedAt)}.`,
    `Read from: ${formatList(sourceLabels, Infinity)}.`,
    ...report.networks.map(describeNetworkChannel),
    ...listCoverageCaveats(report),
    ...listScanCaveats(report),
    ...describeSourceIssues(sourceStatuses),
    ...(anonymized ? ['Anonymized: names are replaced, and rooms are left out.'] : []),
  ];
}
