module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|p-limit|yocto-queue))',
  ],
  testTimeout: 60_000,
  // A worker's heap grows with each test file, and freeing 1 GB takes longer than the 500 ms that Jest allows for an exit.
  workerIdleMemoryLimit: '300MB',
};
