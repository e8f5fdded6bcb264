import { loadChangeFeed } from '@/lib/history/change-feed';
import { maintainHistory } from '@/lib/history/maintain-history';
import { PRIMARY_HOME_ID } from '@/lib/model/settings';
import type { Timestamp } from '@/lib/model/time';
import { DocumentStore } from '@/lib/storage/document-store';
import { type HomeDocuments, loadHomeState } from '@/lib/storage/home-repository';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

export function countStoredBytes(items: ReadonlyMap<string, string>): number {
  return [...items].reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);
}

/** The bytes that a subscriber's launch reads to open the home, fill Home's feed and maintain history. */
export async function countLaunchBytes(
  items: Map<string, string>,
  now: Timestamp,
): Promise<number> {
  const memoryStore = createMemoryStore(items);
  let byteCount = 0;
  const getItem = (key: string): Promise<string | null> => {
    byteCount += Buffer.byteLength(items.get(key) ?? '');
    return memoryStore.getItem(key);
  };
  const documents: HomeDocuments = new DocumentStore({ ...memoryStore, getItem }, PRIMARY_HOME_ID);
  await loadHomeState(documents);
  await loadChangeFeed(documents, 'premium', now);
  await maintainHistory(documents, { hasEverSubscribed: true }, now);
  return byteCount;
}
