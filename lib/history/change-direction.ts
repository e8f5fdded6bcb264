import type { Change, ChangeKind } from '@/lib/model/change';

/**
 * Sorts the net changes of a period into worse and improved, reachability first. A device that went
 * offline or came back is listed for that alone, since its grade only follows.
 */
export function splitByDirection(changes: readonly Change[]): {
  worse: Change[];
  improved: Change[];
} {
  const listKind = (kind: ChangeKind): Change[] => changes.filter((change) => change.kind === kind);
  const drops = listKind('became_unreachable');
  const recoveries = listKind('recovered');
  const listedIds = new Set([...drops, ...recoveries].map((change) => change.deviceId));
  const isUnlisted = (change: Change): boolean => !listedIds.has(change.deviceId);
  return {
    worse: [...drops, ...listKind('grade_down').filter(isUnlisted)],
    improved: [...recoveries, ...listKind('grade_up').filter(isUnlisted)],
  };
}
