const defaultPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages that publish only ES modules, or untranspiled React Native code. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@react-three',
  '@shopify',
  '@notifee',
  '@noble',
  '@scure',
  'standard-navigation',
  'gifted-charts-core',
  'd3-hierarchy',
  'home-assistant-js-websocket',
  'p-limit',
  'yocto-queue',
  'stemmer',
  'tinyqueue',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // The platform preset names the platform, and the default one Expo's Babel preset.
  const babelOptions = {
    ...defaultPreset.transform[SOURCE_PATTERN][1],
    ...preset.transform[SOURCE_PATTERN][1],
  };
  // Metro turns `import()` into a lazy `require`; Jest needs a plugin for the same.
  const transformer = [
    'babel-jest',
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/production-root/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    testEnvironment: '<rootDir>/tests/production-root/support/environment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/production-root/support/mock-native-boundary.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
