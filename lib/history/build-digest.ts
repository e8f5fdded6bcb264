import { compareGrades } from '@/lib/analysis/compare/compare-scans';
import { THRESHOLDS } from '@/lib/analysis/thresholds';
import type { Change } from '@/lib/model/change';
import type { Digest } from '@/lib/model/digest';
import { EVIDENCE_WINDOW_MS, type TimeRange } from '@/lib/model/time';
import { loadChangeRows } from '@/lib/storage/change-log';
import { loadLoggedScans, type LoggedScan } from '@/lib/storage/scan-log';
import type { HomeReader } from '@/lib/storage/schema';
import { groupBy } from '@/lib/util/collections';
import { isInRange } from '@/lib/util/time-range';

import { splitByDirection } from './change-direction';
import { getWeekRange } from './weeks';

/** The net effect of the `changes` of one device, or of the mesh. What was undone is left out. */
function findNetChanges(deviceId: string | null, changes: readonly Change[]): Change[] {
  if (changes.at(-1)?.kind === 'removed') return [];
  const netChanges: Change[] = [];

  const reachability = changes.filter(
    ({ kind }) => kind === 'became_unreachable' || kind === 'recovered',
  );
  if (reachability[0] && reachability[0].kind === reachability.at(-1)?.kind) {
    netChanges.push(reachability[0]);
  }

  const grades = changes.filter((change) => 'toGrade' in change);
  const gradeChange = compareGrades(deviceId, grades[0]?.fromGrade, grades.at(-1)?.toGrade);
  if (gradeChange) netChanges.push(gradeChange);
  return netChanges;
}

function listFlappingDevices(scans: readonly LoggedScan[], week: TimeRange): Digest['flapping'] {
  const drops = scans.flatMap((scan) => scan.drops).filter(([, at]) => isInRange(at, week));
  return [...groupBy(drops, ([deviceId]) => deviceId)]
    .map(([deviceId, deviceDrops]) => ({ deviceId, dropCount: deviceDrops.length }))
    .filter(({ dropCount }) => dropCount >= THRESHOLDS.flappingMinDropCount)
    .sort((first, second) => second.dropCount - first.dropCount);
}

/** Builds a week's digest from stored history. For the current week, that is the week so far. */
export async function buildDigest(reader: HomeReader, weekStart: string): Promise<Digest> {
  const week = getWeekRange(weekStart);
  // A later scan can bring drops of this week from Home Assistant's history.
  const scans = await loadLoggedScans(reader, { ...week, end: week.end + EVIDENCE_WINDOW_MS });
  const weekScans = scans.filter((scan) => isInRange(scan.finishedAt, week));
  const scores = weekScans.flatMap((scan) => scan.homeScore ?? []);

  const changes = (await loadChangeRows(reader, week)).flatMap((row) => row.changes);
  const meshChanges = changes.filter((change) => change.deviceId === null);
  const netChanges = [
    ...findNetChanges(null, meshChanges),
    ...[...groupBy(changes, (change) => change.deviceId)].flatMap(([deviceId, deviceChanges]) =>
      findNetChanges(deviceId, deviceChanges),
    ),
  ];
  return {
    weekStart,
    scanCount: weekScans.length,
    firstScore: scores[0] ?? null,
    lastScore: scores.at(-1) ?? null,
    ...splitByDirection(netChanges),
    flapping: listFlappingDevices(scans, week),
  };
}

/** Applied when a digest is shown, so that muting and unmuting also reach the archive. */
export function omitMutedDevices(digest: Digest, mutedDeviceIds: readonly string[]): Digest {
  const mutedIds = new Set<string | null>(mutedDeviceIds);
  const isUnmuted = (item: Pick<Change, 'deviceId'>): boolean => !mutedIds.has(item.deviceId);
  return {
    ...digest,
    worse: digest.worse.filter(isUnmuted),
    flapping: digest.flapping.filter(isUnmuted),
    improved: digest.improved.filter(isUnmuted),
  };
}
