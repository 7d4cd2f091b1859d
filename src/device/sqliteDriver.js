import { Mutex } from 'async-mutex';
import { backupDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'sahul.db';

export function driverOver(connection) {
  // Each call crosses to another thread, so a statement is prepared once. Closing frees them all.
  const prepared = new Map();

  /** A statement has one cursor, so reads that share it take turns. */
  function execute(sql, values, finish) {
    if (!prepared.has(sql)) prepared.set(sql, { turns: new Mutex(), statement: null });
    const kept = prepared.get(sql);
    return kept.turns.runExclusive(async () => {
      const statement = (kept.statement ??= await connection.prepareAsync(sql));
      try {
        return await finish(await statement.executeAsync(values));
      } catch (error) {
        // A statement that has failed repeats its error when it is reset or freed.
        kept.statement = null;
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    });
  }

  return {
    connection,
    exec: (sql) => connection.execAsync(sql),
    run: (sql, values) => execute(sql, values, () => {}),
    all: (sql, values) => execute(sql, values, (result) => result.getAllAsync()),
    replaceWith: (source) =>
      backupDatabaseAsync({ sourceDatabase: source.connection, destDatabase: connection }),
    close: () => connection.closeAsync(),
  };
}
