import type { KeyValueStore } from '@/lib/model/services';
import { PRIMARY_HOME_ID } from '@/lib/model/settings';
import { DocumentStore } from '@/lib/storage/document-store';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

export type StoredItems = Map<string, string>;

/** Opens the primary home as a launch does, with nothing cached. */
export function openDocuments(items: StoredItems = new Map()): HomeDocuments {
  return new DocumentStore(createMemoryStore(items), PRIMARY_HOME_ID);
}

/**
 * How a store fails at one mutation. `crash` also fails every later mutation, `disk_full` every
 * later write, and `lost_acknowledgement` applies that one mutation but reports a failure.
 */
export const FAILURE_MODES = ['crash', 'disk_full', 'lost_acknowledgement'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export function openFailingDocuments(items: StoredItems, mode: FailureMode, failingIndex: number) {
  const memoryStore = createMemoryStore(items);
  let mutationCount = 0;

  async function runMutation(isWrite: boolean, applyMutation: () => Promise<void>) {
    const index = mutationCount++;
    const error = new Error(`Injected failure with mode=${mode} at index=${index}`);
    if (index >= failingIndex && (mode === 'crash' || (mode === 'disk_full' && isWrite)))
      throw error;
    await applyMutation();
    if (index === failingIndex && mode === 'lost_acknowledgement') throw error;
  }
  const store: KeyValueStore = {
    ...memoryStore,
    setItem: (key, value) => runMutation(true, () => memoryStore.setItem(key, value)),
    removeItems: (keys) => runMutation(false, () => memoryStore.removeItems(keys)),
  };
  const documents: HomeDocuments = new DocumentStore(store, PRIMARY_HOME_ID);
  return { store, documents, getMutationCount: () => mutationCount };
}

export async function readAllDocuments(items: StoredItems) {
  const documents = new DocumentStore<Record<string, unknown>>(
    createMemoryStore(items),
    PRIMARY_HOME_ID,
  );
  const contents: Record<string, unknown> = {};
  for (const name of await documents.listNames(''))
    contents[name] = await documents.readDocument(name);
  return contents;
}

export function findKey(items: StoredItems, fragment: string) {
  const key = [...items.keys()].find((candidate) => candidate.includes(fragment));
  if (!key) throw new Error(`No stored key contains fragment=${fragment}`);
  return key;
}
