// A zone with daylight saving, so date rules are tested across a clock change.
process.env.TZ = 'Europe/London';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'd3-',
  'internmap',
  'uuid',
];
const NODE_TESTS = '<rootDir>/src/(api|domain|storage|sync)/';

function defineNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [NODE_TESTS],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup-native.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: [`${NODE_TESTS}**/*.test.ts`],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual|d3-|internmap)'],
    },
    defineNativeProject('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    defineNativeProject('android', ['**/*.android.test.{ts,tsx}', '**/routes.test.tsx']),
  ],
};
