import { Semaphore } from 'async-mutex';
import { refuse } from '../utils/refusal.js';
import { migrate } from './migrations.js';
import { createStatements, notingWrites } from './statements.js';

const PRAGMAS = 'PRAGMA synchronous = FULL; PRAGMA cache_size = -32000';
const READS_AT_ONCE = 8;
const BEGIN = 'BEGIN IMMEDIATE';
// Without a WHERE, SQLite rewrites the table's page even when it is empty.
const BEGIN_CHANGE = `${BEGIN}; DELETE FROM revision WHERE true`;

/**
 * One connection behind one queue: work starts in the order it was asked for. Reads run side by side,
 * and all else alone, so a read never sees half a save. `prepare(database)` runs before anything else can.
 */
export async function connect(driver, { now, newId }, prepare) {
  const queue = new Semaphore(READS_AT_ONCE);
  const listeners = new Set();
  const statements = createStatements(driver, { now, newId });
  let isOpen = true;

  // Screens still read while a restore swaps the books under them. They take a refusal calmly.
  const whileOpen = (work) => () => (isOpen ? work() : refuse('These books have been closed.'));
  const alone = (work) => queue.runExclusive(work, READS_AT_ONCE);
  const inTurn = (work) => alone(whileOpen(work));

  async function transact(begin, work, tx = statements) {
    try {
      await driver.exec(begin);
      const result = await work(tx);
      await driver.exec('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and refuses to do it again.
      await driver.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  const database = {
    read: (work) => queue.runExclusive(whileOpen(() => work(statements))),
    async write(work) {
      const written = new Set();
      const tx = createStatements(notingWrites(driver, written), { now, newId });
      const result = await inTurn(() => transact(BEGIN_CHANGE, work, tx));
      listeners.forEach((listener) => listener(written));
      return result;
    },
    /** For what is no change to the books: no screen reads again, and no backup falls due. */
    writeQuietly: (work) => inTurn(() => transact(BEGIN, work)),
    /** The bare connection, in its turn: for work on the database as a whole. */
    withDriver: (work) => inTurn(() => work(driver)),
    close: () =>
      alone(async () => {
        if (!isOpen) return;
        isOpen = false;
        await driver.close();
      }),
    /** `listener(written)` gets the set of tables that a save wrote by name. */
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  try {
    await driver.exec(PRAGMAS);
    await prepare?.(database);
    await driver.exec('PRAGMA foreign_keys = ON');
  } catch (error) {
    await driver.close().catch(() => {});
    throw error;
  }
  return database;
}

/** Connects, and brings the database to today's format. */
export const openDatabase = (driver, clock, upgrade) =>
  connect(driver, clock, (database) => migrate(database, upgrade));
