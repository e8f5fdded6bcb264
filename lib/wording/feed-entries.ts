import type { ChangeFeed } from '@/lib/history/change-feed';
import type { FeedEntry } from '@/lib/history/feed-entries';
import type { Change, ChangeKind } from '@/lib/model/change';
import { isRouter } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import { FREE_FEED_DAY_COUNT } from '@/lib/model/tier';
import { listUnique } from '@/lib/util/collections';

import { describeChange } from './changes';
import { formatDeviceNames, type NameSource } from './device-names';
import { formatDuration } from './format';

const PLURAL_PREDICATES: Record<ChangeKind, string> = {
  added: 'were added',
  removed: 'were removed',
  became_unreachable: 'went offline',
  recovered: 'are back online',
  grade_up: 'rose to a better grade',
  grade_down: 'fell to a lower grade',
  role_changed: 'changed roles',
};

/** Names a router first, since it is the likeliest cause of what its group did. */
function formatGroup(names: NameSource, deviceIds: readonly string[]): string {
  const routerIds = deviceIds.filter((id) => {
    const device = indexDevices(names.devices).get(id);
    return device && isRouter(device);
  });
  return formatDeviceNames(names, listUnique([...routerIds, ...deviceIds]), 1);
}

/** `change` stands for what each of `deviceIds` did. */
function describeGroup(names: NameSource, change: Change, deviceIds: readonly string[]): string {
  return deviceIds.length > 1
    ? `${formatGroup(names, deviceIds)} ${PLURAL_PREDICATES[change.kind]}`
    : describeChange(names, change);
}

export function describeFeedEntry(
  names: NameSource,
  { changes, deviceIds, recoveredIds, startedAt, updatedAt }: FeedEntry,
): { title: string; detail: string | null } {
  const recovery = changes.find((change) => change.kind === 'recovered');
  if (!recovery || recoveredIds.length === 0) {
    return { title: describeGroup(names, changes[0], deviceIds), detail: null };
  }

  const recoveredIdSet = new Set(recoveredIds);
  const offlineIds = deviceIds.filter((id) => !recoveredIdSet.has(id));
  return {
    title: describeGroup(names, recovery, recoveredIds),
    // Only the times of the two scans are known, not those of the outage itself.
    detail:
      offlineIds.length > 0
        ? `${formatGroup(names, offlineIds)} did not come back`
        : `After about ${formatDuration(updatedAt - startedAt)}`,
  };
}

export function describeEmptyFeed({ hasHiddenChanges }: ChangeFeed): string {
  return hasHiddenChanges
    ? `No scan found a change in the last ${FREE_FEED_DAY_COUNT} days.`
    : 'No device has joined, left, gone offline or changed its grade or role between two scans yet.';
}
