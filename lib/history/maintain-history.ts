import type { Settings } from '@/lib/model/settings';
import { FREE_RETENTION_DAY_COUNT } from '@/lib/model/tier';
import { DAY_MS, type Timestamp } from '@/lib/model/time';
import { removeChangesBefore } from '@/lib/storage/change-log';
import type { HomeDocuments } from '@/lib/storage/home-repository';

import { archiveEndedWeeks } from './digest-archive';

/** Archives digests before it prunes, since they are built from the change events. */
export async function maintainHistory(
  documents: HomeDocuments,
  { hasEverSubscribed }: Pick<Settings, 'hasEverSubscribed'>,
  now: Timestamp,
): Promise<void> {
  await archiveEndedWeeks(documents, now);
  if (!hasEverSubscribed) {
    await removeChangesBefore(documents, now - FREE_RETENTION_DAY_COUNT * DAY_MS);
  }
}
