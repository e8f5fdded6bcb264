import { beforeEach, expect, it, vi } from 'vitest';

import { deleteStoredData } from '@/lib/storage/delete-stored-data';
import { DocumentStore } from '@/lib/storage/document-store';
import { CancelledError } from '@/lib/util/cancellation';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

const items = new Map<string, string>();
beforeEach(() => items.clear());

function openStore(homeId = 'first') {
  return new DocumentStore<{ text: string; count: number }>(createMemoryStore(items), homeId);
}

it('keeps every value under 1 MB for text of three bytes a character', async () => {
  await openStore().commitTransaction({ write: { text: '居'.repeat(1_000_000) } });
  const byteLengths = [...items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteLengths)).toBeLessThan(1_000_000);
});

it.each(['', 'x'])('splits no surrogate pair between chunks with prefix=%j', async (prefix) => {
  const text = prefix + '💡'.repeat(400_000);
  await openStore().commitTransaction({ write: { text } });
  items.forEach((value, key) => items.set(key, Buffer.from(value).toString()));
  expect((await openStore().readDocument('text')) === text).toBe(true);
});

it('loses no update when transactions overlap', async () => {
  const documents = openStore();
  const incrementCount = () =>
    documents.runTransaction(async (reader) => ({
      write: { count: ((await reader.readDocument('count')) ?? 0) + 1 },
    }));
  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);
  expect(await openStore().readDocument('count')).toBe(3);
});

it('keeps the documents of two homes apart', async () => {
  await openStore('first').commitTransaction({ write: { count: 1 } });
  await openStore('first-floor').commitTransaction({ write: { count: 2 } });
  await openStore('first').commitTransaction({ remove: ['count'] });
  expect(await openStore('first-floor').readDocument('count')).toBe(2);
});

it('notifies a listener of commits only', async () => {
  const documents = openStore();
  const listener = vi.fn();
  documents.subscribeToCommits(listener);
  await documents.runTransaction(() => Promise.resolve(null));
  await documents.commitTransaction({ write: { count: 1 } });
  expect(listener).toHaveBeenCalledOnce();
});

it('refuses commits once closed', async () => {
  const documents = openStore();
  await documents.close();
  await expect(documents.commitTransaction({ write: { count: 1 } })).rejects.toThrow(
    CancelledError,
  );
  expect(items.size).toBe(0);
});

it('deletes every home and no key of another library', async () => {
  items.set('other:key', 'value');
  await openStore('first').commitTransaction({ write: { count: 1 } });
  await openStore('second').commitTransaction({ write: { count: 2 } });
  await deleteStoredData(createMemoryStore(items));
  expect([...items.keys()]).toEqual(['other:key']);
});
