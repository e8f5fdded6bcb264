import type { ScanReport } from '@/lib/model/scan';
import { describeChange } from '@/lib/wording/changes';
import { describeScoreEvidence } from '@/lib/wording/devices';
import { describeEvidence } from '@/lib/wording/finding-evidence';
import { describeFinding } from '@/lib/wording/findings';

export function writeJsonExport(report: ScanReport): string {
  return JSON.stringify({
    formatVersion: 1,
    ...report,
    deviceScores: report.deviceScores.map((score) => ({
      ...score,
      evidence: describeScoreEvidence(score.evidence, report.scan.certificationListDate),
    })),
    changeEvents: report.changeEvents.map((event) => ({
      ...event,
      detail: describeChange(report, event),
    })),
    findings: report.findings.map((finding) => ({
      ...finding,
      ...describeFinding(report, finding),
      evidence: finding.evidence.map((evidence) => describeEvidence(report, evidence).text),
    })),
  });
}
