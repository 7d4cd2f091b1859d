const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// What Jest has in place of native code: a file for each module.
const mocksFolder = join(__dirname, 'test/phone/mocks');
const mocks = readdirSync(mocksFolder).map((name) => join(mocksFolder, name));

// Jest runs only the phone's entry. Everything else is tested with `node --test`.
module.exports = {
  testTimeout: 180_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.js'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      ...mocks,
    ],
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|gifted-charts-core|react-error-boundary)',
    ],
  })),
};
