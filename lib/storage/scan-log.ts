import { isInRange } from '@/lib/history/time-range';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { TimeRange } from '@/lib/model/time';

import { getDayName, listDayDocuments } from './day-documents';
import { createWrite, type HomeReader, type HomeSchema, type ScanRow } from './schema';

type ScoresById = ScanRow['scoreUpdates'];

export interface LoggedScan extends Omit<ScanRow, 'scoreUpdates'> {
  /** By device id. Null or absent for a device that the scan did not observe. */
  deviceScores: ScoresById;
}

function buildScoreUpdates(report: ScanReport, earlierRows: readonly ScanRow[]): ScoresById {
  const earlierScores: ScoresById = {};
  for (const row of earlierRows) Object.assign(earlierScores, row.scoreUpdates);

  const scores: ScoresById = {};
  for (const { deviceId, score } of report.deviceScores) {
    if (indexDevices(report.devices).get(deviceId)?.observed) scores[deviceId] = score;
  }

  const updates: ScoresById = {};
  for (const deviceId of Object.keys({ ...earlierScores, ...scores })) {
    const score = scores[deviceId] ?? null;
    if (score !== (earlierScores[deviceId] ?? null)) updates[deviceId] = score;
  }
  return updates;
}

/** Each report repeats the drops of 7 days, so only those after `storedDropTimes` are new. */
function findNewDrops(
  report: ScanReport,
  storedDropTimes: HomeSchema['lastDropTimes'],
): Pick<ScanRow, 'drops'> & Pick<HomeSchema, 'lastDropTimes'> {
  const drops = report.deviceScores.flatMap(({ deviceId, evidence }): ScanRow['drops'] =>
    evidence.dropTimes
      .filter((at) => at > (storedDropTimes[deviceId] ?? 0))
      .map((at) => [deviceId, at]),
  );
  return { drops, lastDropTimes: { ...storedDropTimes, ...Object.fromEntries(drops) } };
}

/** The row of `report`, and the documents that append it to the log. */
export async function buildScanLogUpdate(
  reader: HomeReader,
  report: ScanReport,
): Promise<{ row: ScanRow; write: Partial<HomeSchema> }> {
  const { id, finishedAt, status, homeScore, meshGrade, subGrades } = report.scan;
  const dayName = getDayName('scans/', finishedAt);
  const earlierRows = (await reader.readDocument(dayName)) ?? [];
  const { drops, lastDropTimes } = findNewDrops(
    report,
    (await reader.readDocument('lastDropTimes')) ?? {},
  );
  const scoreUpdates = buildScoreUpdates(report, earlierRows);
  const row = { id, finishedAt, status, homeScore, meshGrade, subGrades, scoreUpdates, drops };
  return { row, write: { lastDropTimes, ...createWrite(dayName, [...earlierRows, row]) } };
}

/** The scans that finished within `range`, oldest first. */
export async function loadLoggedScans(reader: HomeReader, range: TimeRange): Promise<LoggedScan[]> {
  const scans: LoggedScan[] = [];
  for (const day of await listDayDocuments(reader, 'scans/', range)) {
    let deviceScores: ScoresById = {};
    for (const { scoreUpdates, ...row } of (await reader.readDocument(day.name)) ?? []) {
      deviceScores = { ...deviceScores, ...scoreUpdates };
      scans.push({ ...row, deviceScores });
    }
  }
  return scans
    .filter(({ finishedAt }) => isInRange(finishedAt, range))
    .sort((first, second) => first.finishedAt - second.finishedAt);
}
