import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { isRouter } from '@/lib/model/device';
import { type Finding, type FindingKind, SEVERITIES } from '@/lib/model/finding';
import { SUB_GRADE_KEYS } from '@/lib/model/grade';
import type { ScanReport } from '@/lib/model/scan';
import { groupBy } from '@/lib/util/collections';

import { describeChangeCount, describeHomeScore, sortChangesByImportance } from '../answers';
import { describeChange } from '../changes';
import { getDeviceName } from '../device-names';
import { describeEvidence } from '../finding-evidence';
import { describeFinding } from '../findings';
import { formatCount, formatDateTime, formatList } from '../format';
import { SEVERITY_LABELS, SOURCE_LABELS, SUB_GRADE_LABELS, TRANSPORT_LABELS } from '../labels';
import {
  describeMeshWeakness,
  describeSubGrade,
  getCertaintyLabel,
  listScanCaveats,
} from '../mesh';
import { listCoverageCaveats } from '../scan-coverage';
import { describeSourceIssues, SOURCE_STATE_LABELS } from '../sources';
import { createScopeFilter, createSection, type FactScope, type FactSection } from './fact-section';
import { findWeakConnections } from './mesh-lists';

const MAX_EVIDENCE_COUNT = 3;

function findScopeFindings(scope: FactScope, kinds?: readonly FindingKind[]): Finding[] {
  const isInScope = createScopeFilter(scope);
  return scope.report.findings.filter(
    ({ kind, dismissed, culpritDeviceIds, affectedDeviceIds }) =>
      !dismissed &&
      (kinds?.includes(kind) ?? true) &&
      isInScope([...culpritDeviceIds, ...affectedDeviceIds]),
  );
}

function describeFindingFact(report: ScanReport, finding: Finding): string {
  const { title, action } = describeFinding(report, finding);
  return `${SEVERITY_LABELS[finding.severity]}: ${title}${title.endsWith('?') ? '' : '.'} ${action}`;
}

/** Dismissed findings are left out. Without `kinds`, every kind is listed. */
export function listFindings(scope: FactScope, kinds?: readonly FindingKind[]): FactSection {
  const findings = findScopeFindings(scope, kinds);
  const counts = SEVERITIES.flatMap((severity) => {
    const count = findings.filter((finding) => finding.severity === severity).length;
    return count > 0 ? formatCount(count, severity) : [];
  });
  const relation = scope.isWholeHome && !kinds ? '' : ' related to this';
  const summary = `The scan shows ${formatList(counts) || 'no open problem'}${relation}.`;
  return createSection(summary, findings, (finding) => describeFindingFact(scope.report, finding));
}

export function listFindingEvidence(scope: FactScope, kinds?: readonly FindingKind[]): FactSection {
  const { report } = scope;
  return createSection('The evidence in the scan:', findScopeFindings(scope, kinds), (finding) => {
    const evidence = finding.evidence
      .slice(0, MAX_EVIDENCE_COUNT)
      .map((fact) => describeEvidence(report, fact).text)
      .join(' ');
    // Some evidence calls its device "it".
    const namesCulprit = finding.culpritDeviceIds.some((id) =>
      evidence.includes(getDeviceName(report, id)),
    );
    return namesCulprit ? evidence : `${describeFinding(report, finding).title}: ${evidence}`;
  });
}

export function listChanges(scope: FactScope): FactSection {
  const { report } = scope;
  const isInScope = createScopeFilter(scope);
  const events = report.changeEvents.filter((event) => isInScope([event.deviceId]));
  return createSection(
    `${scope.isWholeHome ? '' : 'For these devices: '}${describeChangeCount(report, events.length)}`,
    sortChangesByImportance(events),
    (event) => `${describeChange(report, event)}.`,
  );
}

export function listGrades({ report: { scan } }: FactScope): FactSection {
  const summary = `${describeHomeScore(scan)} ${describeMeshWeakness(scan)}`;
  return createSection(summary, SUB_GRADE_KEYS, (key) => {
    const grade = scan.subGrades[key];
    const certainty = getCertaintyLabel(scan, key);
    const rating = grade ? `has grade ${grade}` : 'was not measured';
    return `${SUB_GRADE_LABELS[key]} ${rating}${certainty ? ` (${certainty.toLowerCase()})` : ''}. ${describeSubGrade(scan, key)}.`;
  });
}

export function describeInventory({ devices, isWholeHome }: FactScope): FactSection {
  const transports = [...groupBy(devices, (device) => device.transport)].map(
    ([transport, { length }]) =>
      `${length} on ${transport === 'other' ? 'another or unknown transport' : TRANSPORT_LABELS[transport]}`,
  );
  const routerCount = devices.filter(isRouter).length;
  const borderRouterCount = devices.filter((device) => device.isBorderRouter).length;
  return createSection(
    `${isWholeHome ? 'You have' : 'That is'} ${formatCount(devices.length, 'device')}${transports.length > 0 ? `: ${formatList(transports, Infinity)}` : ''}. They include ${formatCount(routerCount, 'router')}, counting ${formatCount(borderRouterCount, 'border router')}.`,
  );
}

export function listRooms(scope: FactScope): FactSection {
  const needingAttention = new Set(listDevicesNeedingAttention(scope.report));
  const weakIds = new Set(findWeakConnections(scope).map((weakLink) => weakLink.fartherDeviceId));
  const rooms = [...groupBy(scope.devices, scope.getRoom)]
    .map(([name, devices]) => ({
      name,
      deviceCount: devices.length,
      attentionCount: devices.filter((device) => needingAttention.has(device)).length,
      weakCount: devices.filter((device) => weakIds.has(device.id)).length,
    }))
    .sort(
      (first, second) =>
        second.attentionCount - first.attentionCount || second.weakCount - first.weakCount,
    );
  return createSection(
    `The scan shows ${formatCount(rooms.length, 'room')}${rooms.length > 1 ? ', most trouble first:' : '.'}`,
    rooms,
    ({ name, deviceCount, attentionCount, weakCount }) =>
      `${name}: ${formatCount(deviceCount, 'device')}, ${attentionCount} needing attention, ${weakCount} on a weak link.`,
  );
}

export function listSources({ report }: FactScope): FactSection {
  const { finishedAt, status, sourceStatuses } = report.scan;
  return createSection(`The latest scan is ${status}, from ${formatDateTime(finishedAt)}.`, [
    ...sourceStatuses.map(
      ({ channel, state, recordCount }) =>
        `${SOURCE_LABELS[channel]}: ${SOURCE_STATE_LABELS[state].toLowerCase()}, ${formatCount(recordCount, 'record')}.`,
    ),
    ...describeSourceIssues(sourceStatuses),
    ...listCoverageCaveats(report),
    ...listScanCaveats(report),
  ]);
}
