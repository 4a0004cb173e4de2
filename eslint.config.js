const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** From top to bottom. A layer imports only from itself and from the layers below it. */
const LAYERS = [
  ['screens'],
  ['components', 'stores', 'hooks'],
  ['services'],
  ['db', 'api'],
  ['domain'],
].map((directories) => directories.map((directory) => `src/${directory}`));

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-notifications',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-image-viewing',
];

// tsc and Node accept these, so without the rule they would fail only on a phone.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const restrictImports = (group, message) => ['error', { patterns: [{ group, message }] }];

module.exports = defineConfig([
  globalIgnores(['**/build', 'server', 'android', 'ios', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '~/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'bench'] },
            { target: 'src/domain', from: 'src/platform' },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1).flat(),
            })),
          ],
        },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'WebAssembly'],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/expo/**'],
    rules: {
      'no-restricted-imports': restrictImports(
        DEVICE_MODULES,
        'Use an adapter from useAdapters().',
      ),
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictImports(
        ['react*', 'expo*', '@react-*', '@expo/*', 'zustand'],
        'Domain code is free of React and Expo.',
      ),
    },
  },
  {
    files: ['**/*.js', 'bench/**', 'e2e/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
