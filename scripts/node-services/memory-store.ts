import type { KeyValueStore } from '@/lib/model/services';

export function createMemoryStore(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItems: (keys) => Promise.resolve(keys.forEach((key) => items.delete(key))),
    getAllKeys: () => Promise.resolve([...items.keys()]),
  };
}
