import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';

import type { KeyValueStore } from '@/lib/model/services';

/** One file per key. The directory is created by the first write. */
export function createDirectoryStore(directory: string): KeyValueStore {
  const getPath = (key: string): string => path.join(directory, encodeURIComponent(key));
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFile(getPath(key), 'utf8') : null),
    setItem: async (key, value) => {
      await mkdir(directory, { recursive: true });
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
