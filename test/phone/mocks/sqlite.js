// The database is real SQLite, behind expo-sqlite's calls. Its copies are in the mock file system.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { openNodeDriver, scratchFile } from '../../../dev/node/sqlite.js';

/** With no `path`, each opening of the books finds new ones, in memory. */
export const liveBooks = { path: undefined };

const fileAt = (path) => new (require('expo-file-system').File)(`file://${encodeURI(path)}`);

/** iOS binds every number as REAL. */
function asBound(sql, values) {
  if (require('react-native').Platform.OS !== 'ios') return sql;
  let index = 0;
  return sql.replaceAll('?', () => (typeof values[index++] === 'number' ? '(? * 1.0)' : '?'));
}

function realCopyOf(file) {
  const path = scratchFile();
  // Opening a wrong path makes an empty database.
  writeFileSync(path, file.exists ? file.bytesSync() : '');
  return path;
}

async function mockOpen(name, _, folder) {
  const path = folder ? realCopyOf(fileAt(`${folder}/${name}`)) : liveBooks.path;
  const driver = openNodeDriver(path);
  async function vacuumed() {
    const copy = scratchFile();
    await driver.run('VACUUM INTO ?', [copy]);
    return copy;
  }
  return {
    path,
    vacuumed,
    execAsync: driver.exec,
    closeAsync: driver.close,
    runAsync: jest.fn(async (sql, [target]) =>
      fileAt(target).write(readFileSync(await vacuumed())),
    ),
    async prepareAsync(sql) {
      // A statement has one cursor, which its next run takes over.
      let rows;
      return {
        async executeAsync(values) {
          rows = await driver.all(asBound(sql, values), values);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {
          throw new Error('Error finalizing statement');
        },
      };
    },
  };
}

const mockBackup = async ({ sourceDatabase, destDatabase }) =>
  renameSync(await sourceDatabase.vacuumed(), destDatabase.path);

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/My App/SQLite',
  backupDatabaseAsync: jest.fn((databases) => mockBackup(databases)),
  openDatabaseAsync: jest.fn(mockOpen),
}));
