import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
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

/** On the web, a deserialised database that grows writes past its buffer, so it is copied first. */
async function inMemory(bytes) {
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    return destDatabase;
  } catch (error) {
    await destDatabase.closeAsync();
    throw error;
  } finally {
    await sourceDatabase.closeAsync();
  }
}

/** The real expo-sqlite. A browser has no paths, so copies of the database travel as bytes. */
export function createBrowserSqlite(files) {
  let live = null;

  async function open() {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    live = {
      ...withFaults(driverOver(connection)),
      snapshot: async (uri) => files.write(uri, new Blob([await connection.serializeAsync()])),
      close() {
        live = null;
        return connection.closeAsync();
      },
    };
    return live;
  }

  async function copyTo(folder) {
    // A browser has one connection to a file, so closing a second would close the first.
    const wasOpen = Boolean(live);
    const driver = live ?? (await open());
    await driver.snapshot(`${folder}/${DATABASE_NAME}`).finally(() => wasOpen || driver.close());
  }

  return {
    open,
    openCopy: async (uri) => driverOver(await inMemory(await bytesOf(await files.read(uri)))),
    copyTo,
    async moveTo(folder) {
      await copyTo(folder);
      await deleteDatabaseAsync(DATABASE_NAME);
      setBehaviour('database', 'working');
    },
  };
}
