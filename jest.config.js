module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    // Loaded before the fake timers, so that TZDate extends the real Date.
    '@date-fns/tz',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  // Metro also resolves this package to its source.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|standard-navigation|@gorhom|@notifee|@rnmapbox|@dr.pogodin|@formatjs|@hookform|supercluster|kdbush|uuid))',
  ],
  fakeTimers: { enableGlobally: true },
  testTimeout: 60_000,
};
