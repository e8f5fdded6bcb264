import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';

import { lock } from 'proper-lockfile';

import type { KeyValueStore } from '@/lib/model/services';

const LOCK_RETRIES = { retries: 600, minTimeout: 100, maxTimeout: 100 };

/** Waits up to a minute for other runs, which would remove this one's chunks as orphans. Released at exit. */
export async function lockDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await lock(directory, { lockfilePath: path.join(directory, 'lock'), retries: LOCK_RETRIES });
}

/** One file per key. Call `lockDirectory` first. */
export function createDirectoryStore(directory: string): KeyValueStore {
  const getPath = (key: string): string => path.join(directory, encodeURIComponent(key));
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFile(getPath(key), 'utf8') : null),
    setItem: async (key, value) => {
      // A rename is atomic, so a crash never leaves half a value.
      await writeFile(getPath(`${key}.tmp`), value);
      await rename(getPath(`${key}.tmp`), getPath(key));
    },
    removeItems: async (keys) => {
      await Promise.all(keys.map((key) => rm(getPath(key), { force: true })));
    },
    getAllKeys: async () => (await readdir(directory)).map((fileName) => unescape(fileName)),
  };
}
