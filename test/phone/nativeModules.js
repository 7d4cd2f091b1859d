// What Jest has in place of native code. The database is still real SQLite.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open() {}, dismiss: jest.fn() } },
);
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/My App/SQLite',
  backupDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(async () => {
    const driver = require('../../dev/node/sqlite.js').openNodeDriver();
    // iOS binds every number as REAL.
    const bindsReals = require('react-native').Platform.OS === 'ios';
    const asBound = (sql, values) =>
      sql
        .split('?')
        .reduce(
          (text, rest, index) =>
            text + (bindsReals && typeof values[index - 1] === 'number' ? '(? * 1.0)' : '?') + rest,
        );
    return {
      execAsync: driver.exec,
      closeAsync: driver.close,
      runAsync: jest.fn(),
      prepareAsync: async (sql) => ({
        async executeAsync(values) {
          const rows = await driver.all(asBound(sql, values), values);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {
          throw new Error('Error finalizing statement');
        },
      }),
    };
  }),
}));
