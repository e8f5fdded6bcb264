import { readFileSync } from 'node:fs';

import { jest } from '@jest/globals';
import notifee from '@notifee/react-native';
import { Skia } from '@shopify/react-native-skia';
import { AppState } from 'react-native';

jest.mock('@/modules/home', () => jest.requireActual('./native-modules'));
jest.mock('@/modules/discovery', () => jest.requireActual('./native-modules'));
jest.mock('@/modules/billing', () => jest.requireActual('./native-modules'));
jest.mock('@/modules/assistant', () => jest.requireActual('./native-modules'));

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

// Jest turns an asset into a number, so Skia's native file read is replaced by one from disk.
jest.spyOn(Skia.Data, 'fromURI').mockImplementation(async () => {
  const fontPath = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  return Skia.Data.fromBytes(new Uint8Array(readFileSync(fontPath)));
});

// notifee's mock reports a launch by notification, which would open the digest.
notifee.getInitialNotification.mockResolvedValue(null);

AppState.currentState = 'active';
