import type { KeyValueStore, SecretStore } from '@/lib/model/services';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { homeControls } from '../controls/home-controls';

// IndexedDB, because localStorage is full at 5 MB.
const dataStore = createStore('hopsight-data', 'items');
const secretsStore = createStore('hopsight-secrets', 'items');

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, dataStore)) ?? null,
  setItem: (key, value) =>
    homeControls.getState().diskFull
      ? Promise.reject(new Error('The simulated disk is full'))
      : set(key, value, dataStore),
  removeItems: (removedKeys) => delMany([...removedKeys], dataStore),
  getAllKeys: () => keys<string>(dataStore),
};

/** Not encrypted: a browser has no keychain. */
export const browserSecretStore: SecretStore = {
  getSecret: async (key) => (await get<string>(key, secretsStore)) ?? null,
  setSecret: (key, value) => set(key, value, secretsStore),
  removeSecret: (key) => del(key, secretsStore),
};
