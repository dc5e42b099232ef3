// The device time zone differs from the county's, so a use of local time fails a test.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  'standard-navigation',
  'supercluster',
  'kdbush',
  '@neaps',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The package exports only an `import` condition, which Jest does not resolve.
    '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor',
    // Metro loads this entry on phones.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // With a cold cache, the first test of each worker also transforms the whole app.
  testTimeout: 300_000,
  // A worker's heap grows with each file, and a large one exits too slowly for Jest.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.{ts,tsx}', '!**/*.ios.test.{ts,tsx}'],
    },
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['**/*.ios.test.{ts,tsx}'] },
  ],
};
