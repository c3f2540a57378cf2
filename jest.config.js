const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@kayahr',
  '@reduxjs',
  '@shopify/flash-list',
  'brotli',
  'clipper2-ts',
  'dfa',
  'flatbush',
  'flatqueue',
  'fontkit',
  'immer',
  'polylabel',
  'react-redux',
  'tinyqueue',
  'unicode-properties',
  'unicode-trie',
  'uuid',
];

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The precompiled build has no worklet metadata; Metro also uses the source.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    testMatch,
  };
}

const DEVICE_TESTS = '<rootDir>/test/**/*.device.test.ts?(x)';

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      // Resolves the same builds of packages as the phone does.
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
      testMatch: ['<rootDir>/test/**/*.test.ts', '!**/*.device.test.ts'],
    },
    createPlatformProject('ios', ['<rootDir>/test/**/*.test.tsx', DEVICE_TESTS]),
    createPlatformProject('android', ['<rootDir>/test/acceptance/*.test.tsx', DEVICE_TESTS]),
  ],
};
