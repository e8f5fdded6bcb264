const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_IMPORTS = {
  regex: '^(@/|\\./|(\\.\\./)+)(dev|tests|scripts)/',
  message: 'Production code must not import dev/, tests/ or scripts/.',
};
const NODE_IMPORTS = { regex: '^(node:|ws$)', message: 'React Native has no Node modules.' };
const APP_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)app/',
  message: 'Imports point down: app -> src -> lib.',
};
const UI_IMPORTS = {
  regex: '^((@/|(\\.\\./)+)(src|modules)/|react|@react|expo|@expo|@shopify|zustand)',
  message: 'lib/ is plain TypeScript: no src/, React, React Native or Expo.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(@notifee/|expo-(secure-store|file-system|sharing|document-picker)|@react-native-async-storage/|@/modules/|@/src/platform/)',
  message: 'Native services are imported by src/platform only. Use the Services object.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NODE_IMPORTS, ...patterns] }],
    },
  };
}

const MISSING_ON_PHONE = 'Not available in Hermes or React Native.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'window',
  'localStorage',
  'indexedDB',
  'WebAssembly',
  'Worker',
];
const MISSING_PROPERTIES = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'JSON', property: 'rawJSON' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', '**/expo-env.d.ts']),
  expoConfig,
  {
    // The compiler and the test runners already resolve every import.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
      ),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['tests/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['index.ts', 'modules/**'], []),
  restrictImports(['app/**'], [NATIVE_IMPORTS]),
  restrictImports(['src/**'], [APP_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(['src/platform/**'], [APP_IMPORTS]),
  restrictImports(['lib/**'], [APP_IMPORTS, UI_IMPORTS]),
  {
    files: ['index.ts', '{app,src,lib,modules}/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The entry point selects services; no flag does.' },
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_PHONE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_ON_PHONE })),
      ],
    },
  },
  {
    files: ['{app,src}/**'],
    ignores: ['src/design-system/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colours are defined in src/design-system.',
        },
      ],
    },
  },
]);
