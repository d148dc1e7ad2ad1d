const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Expo's `fetch` needs its native module. This setting keeps the one that Node provides.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The stand-in device reports the same zone.
process.env.TZ = 'Asia/Seoul';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/target/', '<rootDir>/(dev/)?dist/'],
  moduleNameMapper: {
    // The React Native build of axios needs XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
    '^@/(.*)$': '<rootDir>/$1',
  },
  clearMocks: true,
};

function createPhoneProject(displayName, platform, options) {
  return {
    ...sharedOptions,
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/native-mocks.ts',
      '<rootDir>/tests/support/testing-library.ts',
      '<rootDir>/tests/support/web-socket.ts',
    ],
    // The FormatJS packages are published only as ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@formatjs|'),
    ),
    ...options,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios', 'ios', {
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/'],
    }),
    // The other unit tests cover code that does not depend on the platform.
    createPhoneProject('android', 'android', {
      testMatch: ['<rootDir>/{app,components,gateways,hooks}/**/*.test.ts?(x)'],
    }),
    createPhoneProject('acceptance', 'ios', {
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.ts?(x)'],
    }),
    {
      ...sharedOptions,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
      transform: {
        '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
    },
  ],
};
