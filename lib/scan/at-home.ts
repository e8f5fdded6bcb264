import type { HomeState } from '@/lib/analysis/home-state';
import { listMatchKeys } from '@/lib/analysis/matching/match-keys';
import type { SourceOutcome } from '@/lib/model/source';

/** Whether a source reported a border router or Matter node that the stored home knows. */
export function recognizesHome({ result }: SourceOutcome, previous: HomeState): boolean {
  const knownKeys = new Set(
    previous.memory.matches.flatMap((match) => [match.recordId, ...match.keys]),
  );
  return (result?.records ?? []).some((record) =>
    [record.id, ...listMatchKeys(record)].some((key) => knownKeys.has(key)),
  );
}

/** Whether a phone source's answer would falsify the stored home if the phone were elsewhere. */
export function dependsOnLocation({ status, result }: SourceOutcome, previous: HomeState): boolean {
  if (!result) return false;
  if (status.channel === 'discovery') {
    return (
      result.records.length > 0 ||
      previous.report.sourceRecords.some((record) => record.channel === 'discovery')
    );
  }
  // Away from home and without a hub, the home service reaches nothing.
  return (
    result.records.some((record) => record.reachable === false) &&
    !result.records.some((record) => record.reachable)
  );
}
