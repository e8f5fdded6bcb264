import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore, SecretStore } from '@/lib/model/services';

export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};

/** A backup cannot restore such a keychain item to another phone. */
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItemAsync(key, SECRET_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, SECRET_OPTIONS),
  removeSecret: (key) => SecureStore.deleteItemAsync(key, SECRET_OPTIONS),
};
