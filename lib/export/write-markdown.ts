import { listWeakLinks } from '@/lib/analysis/topology/weak-links';
import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import type { Finding } from '@/lib/model/finding';
import { SUB_GRADE_KEYS } from '@/lib/model/grade';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { getDeviceName, getDeviceNameWithRoom } from '@/lib/wording/device-names';
import { describeReachability, describeRole } from '@/lib/wording/devices';
import { describeEvidence } from '@/lib/wording/finding-evidence';
import { describeFinding } from '@/lib/wording/findings';
import { joinDetails, NOT_MEASURED } from '@/lib/wording/format';
import {
  describeFindingDevices,
  describeScanFigures,
  describeUplink,
  describeVerdict,
  formatProductName,
  listReportNotes,
} from '@/lib/wording/forum-report';
import { SEVERITY_LABELS, SUB_GRADE_LABELS } from '@/lib/wording/labels';
import {
  describeLinkMetrics,
  describeRssi,
  describeWeakLinkSuggestion,
  WEAK_LINK_GROUP_LABELS,
} from '@/lib/wording/links';
import {
  describeMeshHeadline,
  describeMeshWeakness,
  describeSubGrade,
  getCertaintyLabel,
} from '@/lib/wording/mesh';

import { escapeMarkdown } from './escape-markdown';
import { formatMarkdownHeading, formatMarkdownList, formatMarkdownTable } from './markdown-blocks';
import type { ExportMetadata } from './write-json';

function buildVerdictBlocks(report: ScanReport): string[] {
  return [
    formatMarkdownHeading(1, `Hopsight report: ${describeVerdict(report)}`),
    `**${escapeMarkdown(describeScanFigures(report))}**`,
  ];
}

function buildFindingBlocks(report: ScanReport, finding: Finding): string[] {
  const { title, action } = describeFinding(report, finding);
  const label = SEVERITY_LABELS[finding.severity] + (finding.dismissed ? ', dismissed' : '');
  const evidenceLines = finding.evidence.map((evidence) => {
    const { text, basis } = describeEvidence(report, evidence);
    return basis === 'inferred' ? `Inferred: ${text}` : text;
  });
  return [
    formatMarkdownHeading(3, `${label}: ${title}`),
    formatMarkdownList([...evidenceLines, ...describeFindingDevices(report, finding)]),
    `**Next step:** ${escapeMarkdown(action)}`,
  ];
}

function buildGradeTable({ scan }: ScanReport): string {
  return formatMarkdownTable(
    ['Area', 'Grade', 'Measurement'],
    SUB_GRADE_KEYS.map((key) => [
      SUB_GRADE_LABELS[key],
      scan.subGrades[key] ?? NOT_MEASURED,
      joinDetails([describeSubGrade(scan, key), getCertaintyLabel(scan, key)]),
    ]),
  );
}

function buildWeakLinkTable(report: ScanReport): string {
  if (report.links.length === 0) return `${NOT_MEASURED}: no device shared its links.`;
  const weakLinks = listWeakLinks(report);
  if (weakLinks.length === 0) return 'No weak links.';
  return formatMarkdownTable(
    ['From', 'To', 'Use', 'Signal', 'Quality', 'Suggestion'],
    weakLinks.map((weakLink) => [
      getDeviceName(report, weakLink.link.fromDeviceId),
      getDeviceName(report, weakLink.link.toDeviceId),
      WEAK_LINK_GROUP_LABELS[weakLink.group],
      describeRssi(weakLink.link),
      describeLinkMetrics(weakLink.link) || NOT_MEASURED,
      describeWeakLinkSuggestion(report, weakLink),
    ]),
  );
}

function buildDeviceRow(report: ScanReport, device: Device): string[] {
  const score = indexScores(report.deviceScores).get(device.id);
  return [
    getDeviceNameWithRoom(report, device.id),
    formatProductName(device),
    device.firmwareVersion ?? '',
    describeRole(device),
    describeReachability(device),
    score?.grade ? `${score.score} (${score.grade})` : NOT_MEASURED,
    describeUplink(report, device),
  ];
}

function buildDeviceTable(report: ScanReport): string {
  const devices = listIdentifiedDevices(report.devices);
  if (devices.length === 0) return 'No devices.';
  return formatMarkdownTable(
    ['Device', 'Product', 'Firmware', 'Role', 'Status', 'Score', 'Connects through'],
    devices.map((device) => buildDeviceRow(report, device)),
  );
}

function buildUnidentifiedNodeBlocks(report: ScanReport): string[] {
  const nodes = report.devices.filter((device) => device.unidentified);
  if (nodes.length === 0) return [];
  return [
    formatMarkdownHeading(3, 'Known only from their neighbours'),
    formatMarkdownTable(
      ['Node', 'Role', 'Connects through'],
      nodes.map((node) => [node.displayName, describeRole(node), describeUplink(report, node)]),
    ),
  ];
}

/** A forum post: the verdict and findings first, then the tables behind them. */
export function writeMarkdown(report: ScanReport, { anonymized }: ExportMetadata): string {
  const findingBlocks = report.findings.flatMap((finding) => buildFindingBlocks(report, finding));
  const blocks = [
    ...buildVerdictBlocks(report),
    formatMarkdownHeading(2, 'Findings'),
    ...(findingBlocks.length > 0 ? findingBlocks : ['No findings.']),
    formatMarkdownHeading(2, 'Grades'),
    escapeMarkdown(`${describeMeshHeadline(report.scan)}. ${describeMeshWeakness(report.scan)}`),
    buildGradeTable(report),
    formatMarkdownHeading(2, 'Weak links'),
    buildWeakLinkTable(report),
    formatMarkdownHeading(2, 'Devices'),
    buildDeviceTable(report),
    ...buildUnidentifiedNodeBlocks(report),
    formatMarkdownHeading(2, 'About this scan'),
    formatMarkdownList(listReportNotes(report, anonymized)),
  ];
  return `${blocks.join('\n\n')}\n`;
}
