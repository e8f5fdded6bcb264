import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import type { ScanReport } from '@/lib/model/scan';
import { formatDeviceQuestion, SUGGESTED_QUESTIONS } from '@/lib/wording/assistant';

/** Questions to which this scan has an answer worth reading, most useful first. */
export function suggestQuestions(report: ScanReport): string[] {
  const { findings, links, changeEvents, devices } = report;
  const [device] = listDevicesNeedingAttention(report);
  return [
    findings.some((finding) => !finding.dismissed) && SUGGESTED_QUESTIONS.problems,
    device && formatDeviceQuestion(device.displayName, device.reachable === false),
    changeEvents.length > 0 && SUGGESTED_QUESTIONS.changes,
    links.some((link) => link.weak) && SUGGESTED_QUESTIONS.weak,
    SUGGESTED_QUESTIONS.health,
    devices.some(({ battery }) => battery !== null) && SUGGESTED_QUESTIONS.battery,
    SUGGESTED_QUESTIONS.inventory,
  ].filter((question) => typeof question === 'string');
}
