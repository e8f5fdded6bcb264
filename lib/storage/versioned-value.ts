import { z } from 'zod';

import type { KeyValueStore } from '@/lib/model/services';

import { StorageError } from './storage-error';

/** Raise it, and add a migration and a stored sample, with any change to what is stored. */
export const STORAGE_FORMAT_VERSION = 1;

export const KEY_PREFIX = 'hopsight:';

const envelopeSchema = z.object({
  formatVersion: z.number().int().positive(),
  value: z.unknown().optional(),
});

/** Resolves to null when the key is absent. Rejects with a `StorageError` for unreadable or newer data. */
export async function readVersionedValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await store.getItem(key);
    if (text === null) return null;
    const { formatVersion, value } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion > STORAGE_FORMAT_VERSION) throw new StorageError('newer_version', key);
    return schema.parse(value);
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError('unreadable', key, error);
  }
}

export async function writeText(store: KeyValueStore, key: string, text: string): Promise<void> {
  try {
    await store.setItem(key, text);
  } catch (error) {
    throw new StorageError('write_failed', key, error);
  }
}

export function writeVersionedValue(
  store: KeyValueStore,
  key: string,
  value: unknown,
): Promise<void> {
  return writeText(store, key, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value }));
}
