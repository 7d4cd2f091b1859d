import { Mutex } from 'async-mutex';
import { migrate } from './migrations.js';
import { createStatements } from './statements.js';

const PRAGMAS = 'PRAGMA synchronous = FULL; PRAGMA cache_size = -32000';

/**
 * One connection behind one queue: work runs in the order it was asked for, and a read never
 * sees half a save.
 */
export async function openDatabase(driver, { now, newId }, upgrade) {
  const queue = new Mutex();
  const listeners = new Set();
  const statements = createStatements(driver, { now, newId });

  async function transact(work) {
    try {
      await driver.exec('BEGIN IMMEDIATE');
      const result = await work(statements);
      await driver.exec('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and refuses to do it again.
      await driver.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  const database = {
    read: (work) => queue.runExclusive(() => work(statements)),
    async write(work) {
      const result = await queue.runExclusive(() => transact(work));
      listeners.forEach((listener) => listener());
      return result;
    },
    /** The bare connection, in its turn: for work on the database as a whole. */
    withDriver: (work) => queue.runExclusive(() => work(driver)),
    whenIdle: () => queue.waitForUnlock(),
    close: () => queue.runExclusive(() => driver.close()),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  try {
    await driver.exec(PRAGMAS);
    await migrate(database, upgrade);
    await driver.exec('PRAGMA foreign_keys = ON');
  } catch (error) {
    await driver.close();
    throw error;
  }
  return database;
}
