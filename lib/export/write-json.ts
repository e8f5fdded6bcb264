import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';
import type { Availability, DeviceScore } from '@/lib/model/score';
import type { Outage } from '@/lib/model/source';
import { describeChange } from '@/lib/wording/changes';
import { describeScoreEvidence } from '@/lib/wording/devices';
import { describeEvidence } from '@/lib/wording/finding-evidence';
import { describeFinding } from '@/lib/wording/findings';

import { formatIsoTime } from './format-iso-time';
import { JSON_FORMAT_VERSION, JSON_GENERATOR } from './json-format';

export interface ExportMetadata {
  anonymized: boolean;
  /** The text of a support request that travels inside the JSON export. */
  supportMessage?: string;
}

function encodePeriod({ start, end }: Outage): object {
  return { start: formatIsoTime(start), end: formatIsoTime(end) };
}

function encodeAvailability(availability: Availability): object {
  return { ...encodePeriod(availability), outages: availability.outages.map(encodePeriod) };
}

function encodeScore(report: ScanReport, score: DeviceScore): object {
  const { evidence } = score;
  return {
    ...score,
    evidence: describeScoreEvidence(evidence, report.scan.certificationListDate),
    evidenceData: {
      ...evidence,
      dropTimes: evidence.dropTimes.map(formatIsoTime),
      availability: evidence.availability && encodeAvailability(evidence.availability),
    },
  };
}

function encodeFinding(report: ScanReport, finding: Finding): object {
  return {
    ...finding,
    ...describeFinding(report, finding),
    evidence: finding.evidence.map((evidence) => describeEvidence(report, evidence).text),
    evidenceData: finding.evidence.map((evidence) =>
      evidence.kind === 'unreachable'
        ? { ...evidence, lastSeenAt: formatIsoTime(evidence.lastSeenAt) }
        : evidence,
    ),
  };
}

/** Sentences are for other programs. `readSharedScan` restores the report from the data beside them. */
export function writeJson(report: ScanReport, metadata: ExportMetadata): string {
  const { scan } = report;
  const jsonExport: Record<keyof ScanReport, unknown> = {
    scan: {
      ...scan,
      startedAt: formatIsoTime(scan.startedAt),
      finishedAt: formatIsoTime(scan.finishedAt),
    },
    findings: report.findings.map((finding) => encodeFinding(report, finding)),
    devices: report.devices.map((device) => ({
      ...device,
      lastSeenAt: formatIsoTime(device.lastSeenAt),
      createdAt: formatIsoTime(device.createdAt),
    })),
    sourceRecords: report.sourceRecords.map((record) => ({
      ...record,
      listedAt: formatIsoTime(record.listedAt),
    })),
    deviceScores: report.deviceScores.map((score) => encodeScore(report, score)),
    links: report.links.map((link) => ({ scanId: scan.id, ...link })),
    routes: report.routes,
    networks: report.networks,
    fabrics: report.fabrics,
    changeEvents: report.changeEvents.map((event) => ({
      ...event,
      at: formatIsoTime(event.at),
      detail: describeChange(report, event),
    })),
    formerDeviceNames: report.formerDeviceNames,
  };
  const header = { formatVersion: JSON_FORMAT_VERSION, generator: JSON_GENERATOR, ...metadata };
  return `${JSON.stringify({ ...header, ...jsonExport }, null, 2)}\n`;
}
