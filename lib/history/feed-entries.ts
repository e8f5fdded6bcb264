import type { Change, ChangeKind } from '@/lib/model/change';
import type { Timestamp } from '@/lib/model/time';
import type { ChangeRow } from '@/lib/storage/schema';

/** The order of the entries of one scan. */
const KIND_ORDER: ChangeKind[] = [
  'became_unreachable',
  'recovered',
  'grade_down',
  'grade_up',
  'removed',
  'added',
  'role_changed',
];

export type TimedChange = Change & { at: Timestamp };

/**
 * The changes of one kind that one scan found. An entry of kind `became_unreachable` is an outage,
 * and also holds what followed from it: recoveries, and the fall and rise of its devices' grades.
 */
export interface FeedEntry {
  id: string;
  kind: ChangeKind;
  startedAt: Timestamp;
  /** An outage's latest recovery, and otherwise `startedAt`. */
  updatedAt: Timestamp;
  /** Empty for the mesh grade. */
  deviceIds: string[];
  /** The devices of an outage that came back. */
  recoveredIds: string[];
  /** Oldest first. */
  changes: [TimedChange, ...TimedChange[]];
}

/** `rows` are oldest first, and the result is newest first. Every change is in exactly one entry. */
export function buildFeedEntries(rows: readonly ChangeRow[]): FeedEntry[] {
  const entriesById = new Map<string, FeedEntry>();
  // Both by device id: the outage that it is in, and the outage that last lowered its grade.
  const openOutages = new Map<string | null, FeedEntry>();
  const downgradingOutages = new Map<string | null, FeedEntry | undefined>();

  const findCausingOutage = ({ kind, deviceId }: Change): FeedEntry | undefined => {
    if (kind === 'recovered' || kind === 'grade_down') return openOutages.get(deviceId);
    return kind === 'grade_up' ? downgradingOutages.get(deviceId) : undefined;
  };

  const addToScanEntry = (scanId: string, change: TimedChange): FeedEntry => {
    const { kind, deviceId, at } = change;
    const id = `${scanId}/${at}/${deviceId === null ? 'mesh' : kind}`;
    let entry = entriesById.get(id);
    if (entry) {
      entry.changes.push(change);
    } else {
      const times = { startedAt: at, updatedAt: at };
      entry = { id, kind, ...times, deviceIds: [], recoveredIds: [], changes: [change] };
      entriesById.set(id, entry);
    }
    if (deviceId !== null) entry.deviceIds.push(deviceId);
    return entry;
  };

  for (const { scanId, at, changes } of rows) {
    // `compareScans` lists a device's reachability before its grade.
    for (const change of changes) {
      const outage = findCausingOutage(change);
      outage?.changes.push({ ...change, at });
      const entry = outage ?? addToScanEntry(scanId, { ...change, at });

      if (change.kind === 'became_unreachable') openOutages.set(change.deviceId, entry);
      if (change.kind === 'grade_down') downgradingOutages.set(change.deviceId, outage);
      if (change.kind === 'removed') openOutages.delete(change.deviceId);
      if (change.kind === 'recovered' && outage) {
        outage.recoveredIds.push(change.deviceId);
        outage.updatedAt = at;
        openOutages.delete(change.deviceId);
      }
    }
  }
  return [...entriesById.values()].sort(
    (first, second) =>
      second.updatedAt - first.updatedAt ||
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      second.startedAt - first.startedAt,
  );
}
