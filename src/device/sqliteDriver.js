import { backupDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'sahul.db';

export const driverOver = (connection) => ({
  connection,
  exec: (sql) => connection.execAsync(sql),
  run: (sql, values) => connection.runAsync(sql, values),
  all: (sql, values) => connection.getAllAsync(sql, values),
  replaceWith: (source) =>
    backupDatabaseAsync({ sourceDatabase: source.connection, destDatabase: connection }),
  close: () => connection.closeAsync(),
});
