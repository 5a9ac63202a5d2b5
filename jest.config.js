const nativePreset = require('@react-native/jest-preset');

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: [
        '<rootDir>/src/**/*.test.ts?(x)',
        '<rootDir>/test/{app,glances}/**/*.test.ts?(x)',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
      transform: { ...nativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@notifee|@sayem314|nativewind|qr/))',
      ],
    },
    {
      displayName: 'node',
      roots: ['<rootDir>/protocol', '<rootDir>/test'],
      testMatch: [
        '<rootDir>/protocol/**/*.test.ts',
        '<rootDir>/test/{native,tooling}/**/*.test.ts',
      ],
    },
  ],
};
