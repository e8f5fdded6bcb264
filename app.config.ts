import type { ExpoConfig } from 'expo/config';

import serviceTypes from './lib/sources/mdns/service-types.json';
import { version } from './package.json';

const APPLICATION_ID = process.env.HOPSIGHT_APPLICATION_ID || 'app.hopsight';
const BUILD_NUMBER = Number(process.env.HOPSIGHT_BUILD_NUMBER || 1);
const BACKGROUND_COLOR = '#050816';

/** Private hosts of Home Assistant that `NSAllowsLocalNetworking` does not cover. */
const PLAIN_HTTP_HOSTS = ['lan', 'home', 'home.arpa', 'internal', 'localdomain', '100.64.0.0/10'];

/** The project template and libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Hopsight',
  slug: 'hopsight',
  scheme: 'hopsight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.homekit': true },
    infoPlist: {
      NSHomeKitUsageDescription:
        'Hopsight reads your accessories and their diagnostics to show what is wrong. It never changes your home, and the data stays on this device.',
      NSLocalNetworkUsageDescription:
        'Hopsight looks for Thread border routers and Matter devices on your network, and connects to Home Assistant if you add it.',
      NSBonjourServices: Object.values(serviceTypes),
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(
          PLAIN_HTTP_HOSTS.map((host) => [
            host,
            { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true },
          ]),
        ),
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: BACKGROUND_COLOR,
      foregroundImage: './assets/images/android-icon-foreground.png',
      monochromeImage: './assets/images/android-icon-monochrome.png',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        android: {
          // Android cannot allow plain HTTP by address range, so the client restricts the hosts.
          usesCleartextTraffic: true,
          // notifee ships its core library inside its npm package.
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    ['./plugins/with-storage-limit.ts', { megabytes: 512 }],
    ['./plugins/with-notification-icon.ts', { image: './assets/images/notification-icon.png' }],
    ['./plugins/with-app-intents.ts', { sourceDirectory: './modules/assistant/app-intents' }],
    './plugins/with-android-shortcuts.ts',
  ],
};

export default config;
