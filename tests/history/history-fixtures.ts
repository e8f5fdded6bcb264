import { createSimulatedHome } from '@/dev/simulator/create-home';
import { scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { compareGrades } from '@/lib/analysis/compare/compare-scans';
import type { Change } from '@/lib/model/change';
import type { Grade } from '@/lib/model/grade';
import { type HomeDocuments, saveNewScan } from '@/lib/storage/home-repository';
import type { NameSource } from '@/lib/wording/device-names';

const baseState = await scanSimulatedHome(createSimulatedHome({ seed: 1, deviceCount: 5 }));

export const NAMES: NameSource = {
  devices: [],
  formerDeviceNames: { d1: 'Plug', d2: 'Lamp', d3: 'Lock', d4: 'Blind' },
};

export function createDrop(deviceId: string): Change {
  return { kind: 'became_unreachable', deviceId };
}

export function createRecovery(deviceId: string): Change {
  return { kind: 'recovered', deviceId };
}

export function createGradeChange(deviceId: string | null, fromGrade: Grade, toGrade: Grade) {
  return compareGrades(deviceId, fromGrade, toGrade)!;
}

interface ScanContents {
  homeScore?: number | null;
  /** The observed devices, by id. */
  scores?: Record<string, number>;
  dropTimes?: Record<string, string[]>;
  changes?: Change[];
}

/** Saves a scan with the given contents. Times are ISO 8601, and local when they have no offset. */
export function saveScanAt(documents: HomeDocuments, time: string, contents: ScanContents = {}) {
  const { homeScore = 90, scores = {}, dropTimes = {}, changes = [] } = contents;
  const { report } = baseState;
  const at = Date.parse(time);
  const scanId = `s${at}`;
  return saveNewScan(documents, {
    ...baseState,
    report: {
      ...report,
      scan: { ...report.scan, id: scanId, finishedAt: at, homeScore },
      devices: report.devices.map((device) => ({ ...device, observed: device.id in scores })),
      deviceScores: report.deviceScores.map((score) => ({
        ...score,
        score: scores[score.deviceId] ?? score.score,
        evidence: {
          ...score.evidence,
          dropTimes: (dropTimes[score.deviceId] ?? []).map(Date.parse),
        },
      })),
      changeEvents: changes.map((change, index) => ({
        ...change,
        id: `${scanId}-${index}`,
        scanId,
        at,
      })),
    },
  });
}
