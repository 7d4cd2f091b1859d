import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME, driverOver } from '../../src/device/sqliteDriver.js';
import { bytesOf } from '../standIns/files.js';
import { behaviourOf, setBehaviour } from './behaviour.js';

function withFaults(driver) {
  return {
    ...driver,
    async exec(sql) {
      if (behaviourOf('database') === 'failsToOpen') throw new Error('file is not a database');
      if (behaviourOf('database') === 'failsToSave' && sql === 'COMMIT')
        throw new Error('database or disk is full');
      return driver.exec(sql);
    },
    all: (sql, values) =>
      driver.all(
        sql === 'PRAGMA user_version' && behaviourOf('database') === 'newer' ? 'SELECT 99' : sql,
        values,
      ),
  };
}

/** The real expo-sqlite. A browser has no paths, so copies of the database travel as bytes. */
export function createBrowserSqlite(files) {
  async function open() {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    return {
      ...withFaults(driverOver(connection)),
      snapshot: async (uri) => files.write(uri, new Blob([await connection.serializeAsync()])),
    };
  }

  return {
    open,
    openCopy: async (uri) =>
      driverOver(await deserializeDatabaseAsync(await bytesOf(await files.read(uri)))),
    async setAside(shelf) {
      const damaged = await open();
      await damaged.snapshot(`${shelf}/${DATABASE_NAME}`).finally(damaged.close);
      await deleteDatabaseAsync(DATABASE_NAME);
      setBehaviour('database', 'working');
    },
  };
}
