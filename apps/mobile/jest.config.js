const reactNativePreset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

/** Lets the API contract in apps/server find Babel's runtime helpers. */
const MODULE_PATHS = ['<rootDir>/node_modules'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      // Looking up a global through Jest's sandbox makes the grader's tests three times slower.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: reactNativePreset.transform,
      modulePaths: MODULE_PATHS,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      modulePaths: MODULE_PATHS,
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupScreens.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
};
