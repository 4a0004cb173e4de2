// Zurich has daylight saving time, which the date tests rely on.
process.env.TZ = 'Europe/Zurich';

const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  '@shopify/flash-list',
  'nativewind',
  'saxen',
];

// As in the bundles, the app's own source goes through the React Compiler.
const APP_SOURCE_PATTERN = '^(?!.*/node_modules/).*/src/.+\\.tsx?$';
const APP_BABEL_CALLER = {
  name: 'metro',
  bundler: 'jest',
  platform: 'ios',
  supportsReactCompiler: true,
};

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^~/.*\\.css$': '<rootDir>/test/fakes/stylesheet.ts',
    '^~/(.*)$': '<rootDir>/src/$1',
  },
  transform: { [APP_SOURCE_PATTERN]: ['babel-jest', { caller: APP_BABEL_CALLER }] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 120_000,
};
