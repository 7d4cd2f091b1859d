// The database is real SQLite, behind expo-sqlite's calls.
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/My App/SQLite',
  backupDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(async () => {
    const driver = require('../../../dev/node/sqlite.js').openNodeDriver();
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
