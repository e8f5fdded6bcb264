import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { listIdentifiedDevices } from '@/lib/model/device';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { VoiceSummary } from '@/lib/model/voice-summary';
import { describeAnswer } from '@/lib/wording/answers';

/** A muted device is in no answer, but remains an automation object. */
export function buildVoiceSummary(report: ScanReport): VoiceSummary {
  const scoresById = indexScores(report.deviceScores);
  const needingAttention = new Set(listDevicesNeedingAttention(report));
  return {
    scannedAt: report.scan.finishedAt,
    homeScore: report.scan.homeScore,
    answers: {
      score: describeAnswer(report, 'score'),
      attention: describeAnswer(report, 'attention'),
      changes: describeAnswer(report, 'changes'),
    },
    devices: listIdentifiedDevices(report.devices).map((device) => ({
      id: device.id,
      name: device.displayName,
      room: device.room,
      score: scoresById.get(device.id)?.score ?? null,
      grade: scoresById.get(device.id)?.grade ?? null,
      reachable: device.reachable,
      transport: device.transport,
      needsAttention: needingAttention.has(device),
    })),
  };
}
