import pLimit from 'p-limit';
import { z } from 'zod';

import type { KeyValueStore } from '@/lib/model/services';
import { CancelledError } from '@/lib/util/cancellation';

import { StorageError } from './storage-error';
import { KEY_PREFIX, readVersionedValue, writeText, writeVersionedValue } from './versioned-value';

export const MANIFEST_KEY_SUFFIX = ':manifest';

/** At most 900 kB in UTF-8. Android cannot read a value of 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;

const manifestSchema = z.object({
  generation: z.number(),
  /** The generation that wrote each document, and its chunk count. */
  documents: z.record(z.string(), z.tuple([z.number(), z.number()])),
});
type Manifest = z.infer<typeof manifestSchema>;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half a surrogate pair would not survive conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export interface Transaction<Schema> {
  write?: Partial<Schema>;
  remove?: (keyof Schema & string)[];
}

export interface DocumentReader<Schema> {
  /** The names that start with `prefix`, in the order in which they were first written. */
  listNames: <Prefix extends string>(prefix: Prefix) => Promise<`${Prefix}${string}`[]>;
  /** Resolves to null when there is no such document. */
  readDocument: <Name extends keyof Schema & string>(name: Name) => Promise<Schema[Name] | null>;
}

/**
 * JSON documents of one home, typed by `Schema`. A commit writes new keys and then switches one
 * manifest to them, so it takes effect whole or not at all.
 */
export class DocumentStore<Schema extends object> implements DocumentReader<Schema> {
  private readonly enqueue = pLimit(1);
  private readonly commitListeners = new Set<() => void>();
  private readonly homePrefix: string;
  private readonly manifestKey: string;
  private cachedManifest: Manifest | null = null;
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    homeId: string,
  ) {
    this.homePrefix = `${KEY_PREFIX}${homeId}:`;
    this.manifestKey = `${KEY_PREFIX}${homeId}${MANIFEST_KEY_SUFFIX}`;
  }

  private async loadManifest(): Promise<Manifest> {
    this.cachedManifest ??= await readVersionedValue(this.store, this.manifestKey, manifestSchema);
    return this.cachedManifest ?? { generation: 0, documents: {} };
  }

  private listChunkKeys(manifest: Manifest, name: string): string[] {
    const [generation, chunkCount] = manifest.documents[name] ?? [0, 0];
    return Array.from(
      { length: chunkCount },
      (_, index) => `${this.homePrefix}${name}:${generation}:${index}`,
    );
  }

  /** Removes replaced chunks, and those of commits that failed or were interrupted. */
  private async removeOrphans(): Promise<void> {
    const manifest = await this.loadManifest();
    const liveKeys = new Set(
      Object.keys(manifest.documents).flatMap((name) => this.listChunkKeys(manifest, name)),
    );
    liveKeys.add(this.manifestKey);
    const keys = await this.store.getAllKeys();
    const orphans = keys.filter((key) => key.startsWith(this.homePrefix) && !liveKeys.has(key));
    if (orphans.length > 0) await this.store.removeItems(orphans);
  }

  /** Reads without queueing, for use by the task that holds the queue. */
  private readonly reader: DocumentReader<Schema> = {
    listNames: async <Prefix extends string>(prefix: Prefix) => {
      const { documents } = await this.loadManifest();
      return Object.keys(documents).filter((name): name is `${Prefix}${string}` =>
        name.startsWith(prefix),
      );
    },
    readDocument: async <Name extends keyof Schema & string>(name: Name) => {
      const keys = this.listChunkKeys(await this.loadManifest(), name);
      if (keys.length === 0) return null;
      try {
        const chunks = await Promise.all(keys.map((key) => this.store.getItem(key)));
        if (chunks.includes(null)) throw new Error(`A chunk of document=${name} is missing`);
        const value: unknown = JSON.parse(chunks.join(''));
        // Callers would take it for an absent document, and overwrite it.
        if (value === null) throw new Error(`The value of document=${name} is null`);
        return value as Schema[Name];
      } catch (error) {
        throw new StorageError('unreadable', name, error);
      }
    },
  };

  private async applyTransaction({ write = {}, remove = [] }: Transaction<Schema>): Promise<void> {
    const current = await this.loadManifest();
    const next: Manifest = {
      generation: current.generation + 1,
      documents: { ...current.documents },
    };
    for (const name of remove) delete next.documents[name];
    // If the manifest write fails, only the store knows whether it took effect.
    this.cachedManifest = null;
    try {
      for (const [name, value] of Object.entries(write)) {
        const chunks = splitIntoChunks(JSON.stringify(value));
        next.documents[name] = [next.generation, chunks.length];
        for (const [index, key] of this.listChunkKeys(next, name).entries()) {
          await writeText(this.store, key, chunks[index] ?? '');
        }
      }
      await writeVersionedValue(this.store, this.manifestKey, next);
      this.cachedManifest = next;
    } finally {
      // Orphans are harmless, and the next commit tries again.
      await this.removeOrphans().catch(() => undefined);
    }
  }

  listNames<Prefix extends string>(prefix: Prefix): Promise<`${Prefix}${string}`[]> {
    return this.enqueue(() => this.reader.listNames(prefix));
  }

  readDocument<Name extends keyof Schema & string>(name: Name): Promise<Schema[Name] | null> {
    return this.enqueue(() => this.reader.readDocument(name));
  }

  /** Waits for pending commits and refuses later ones, so that deleted data stays deleted. */
  close(): Promise<void> {
    return this.enqueue(() => {
      this.isClosed = true;
    });
  }

  /**
   * Commits what `buildTransaction` returns, or nothing for null. No other commit runs between its
   * reads and this one. It must read through `reader`, since the store's own methods would wait for it.
   */
  runTransaction(
    buildTransaction: (reader: DocumentReader<Schema>) => Promise<Transaction<Schema> | null>,
  ): Promise<void> {
    return this.enqueue(async () => {
      if (this.isClosed) throw new CancelledError();
      const transaction = await buildTransaction(this.reader);
      if (!transaction) return;
      await this.applyTransaction(transaction);
      this.commitListeners.forEach((listener) => listener());
    });
  }

  commitTransaction(transaction: Transaction<Schema>): Promise<void> {
    return this.runTransaction(() => Promise.resolve(transaction));
  }

  /** Returns the unsubscribe function. */
  subscribeToCommits(listener: () => void): () => void {
    this.commitListeners.add(listener);
    return () => {
      this.commitListeners.delete(listener);
    };
  }
}
