import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { TimeRange, Timestamp } from '@/lib/model/time';
import { isInRange } from '@/lib/util/time-range';

import { getDayName, listDayDocuments } from './day-documents';
import { createWrite, type HomeReader, type HomeSchema, type ScanRow } from './schema';

type ScoresById = ScanRow['scoreUpdates'];
type DropTimesById = HomeSchema['dropTimes'];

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

function collectDropTimes({ deviceScores }: ScanReport): DropTimesById {
  return Object.fromEntries(
    deviceScores
      .filter(({ evidence }) => evidence.dropTimes.length > 0)
      .map(({ deviceId, evidence }) => [deviceId, evidence.dropTimes]),
  );
}

/**
 * Each report repeats the drops of 7 days, and Home Assistant's history can move a known drop to an
 * earlier time. A drop is therefore new only when it follows the last known one.
 */
function findNewDrops(
  dropTimes: DropTimesById,
  knownDropTimes: DropTimesById,
  now: Timestamp,
): ScanRow['drops'] {
  return Object.entries(dropTimes).flatMap(([deviceId, times]): ScanRow['drops'] => {
    const knownTimes = knownDropTimes[deviceId] ?? [];
    // A known drop lies in the future after the clock was set back.
    const lastKnownTime = Math.max(...knownTimes.filter((at) => at <= now));
    return times
      .filter((at) => at > lastKnownTime && !knownTimes.includes(at))
      .map((at) => [deviceId, at]);
  });
}

/** The row of `report`, and the documents that append it to the log. */
export async function buildScanLogUpdate(
  reader: HomeReader,
  report: ScanReport,
): Promise<{ row: ScanRow; write: Partial<HomeSchema> }> {
  const { id, finishedAt, status, homeScore, meshGrade, subGrades } = report.scan;
  const dayName = getDayName('scans/', finishedAt);
  const earlierRows = (await reader.readDocument(dayName)) ?? [];
  const dropTimes = collectDropTimes(report);
  const drops = findNewDrops(dropTimes, (await reader.readDocument('dropTimes')) ?? {}, finishedAt);
  const scoreUpdates = buildScoreUpdates(report, earlierRows);
  const row = { id, finishedAt, status, homeScore, meshGrade, subGrades, scoreUpdates, drops };
  return { row, write: { dropTimes, ...createWrite(dayName, [...earlierRows, row]) } };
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
