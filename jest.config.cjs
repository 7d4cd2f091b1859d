// Jest runs only the phone's entry. Everything else is tested with `node --test`.
module.exports = {
  testTimeout: 180_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/nativeModules.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|gifted-charts-core|react-error-boundary)',
    ],
  })),
};
