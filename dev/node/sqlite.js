import { existsSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { bytesOf } from '../standIns/files.js';

/** The database driver on Node: real SQLite, in memory or in the file at `path`. */
export function openNodeDriver(path) {
  const connection = new sqlite.Database(path);
  // A phone starts with foreign keys off, so the app must be seen to turn them on.
  connection.exec('PRAGMA foreign_keys = OFF');
  return {
    exec: async (sql) => connection.exec(sql),
    run: async (sql, values) => void connection.run(sql, values),
    all: async (sql, values) => connection.all(sql, values),
    close: async () => connection.isOpen && connection.close(),
  };
}

let scratch = null;
let made = 0;

export function scratchFile() {
  if (!scratch) {
    scratch = mkdtempSync(join(tmpdir(), 'sahul-'));
    process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
  }
  made += 1;
  return join(scratch, `${made}.db`);
}

/** The device's `sqlite` on Node. The books are a real file, and copies pass through `files`. */
export function createNodeSqlite(files) {
  const path = scratchFile();
  const opened = [];

  async function vacuumed(driver) {
    const copy = scratchFile();
    await driver.run('VACUUM INTO ?', [copy]);
    return copy;
  }

  const copyToFiles = (source, uri) => files.write(uri, new Blob([readFileSync(source)]));

  async function moveToFiles(source, uri) {
    await copyToFiles(source, uri);
    rmSync(source);
  }

  async function open(file) {
    const driver = openNodeDriver(file);
    // This build locks by making a folder, which is slow to do for every statement.
    await driver.exec('PRAGMA locking_mode = EXCLUSIVE');
    opened.push(driver);
    return {
      ...driver,
      snapshot: async (uri) => moveToFiles(await vacuumed(driver), uri),
      // This build of SQLite has no backup API. A rename is as all-or-nothing.
      async replaceWith(source) {
        const copy = await vacuumed(source);
        await driver.close();
        renameSync(copy, file);
      },
    };
  }

  return {
    path,
    open: async () => open(path),
    async openCopy(uri) {
      const copy = scratchFile();
      writeFileSync(copy, await bytesOf(await files.read(uri)));
      const driver = await open(copy);
      return { ...driver, close: () => driver.close().then(() => rmSync(copy, { force: true })) };
    },
    moveTo: async (folder) => existsSync(path) && moveToFiles(path, `${folder}/sahul.db`),
    copyTo: async (folder) => copyToFiles(path, `${folder}/sahul.db`),
    /** What the system does to a killed app's connections. */
    dropConnections: () => Promise.all(opened.splice(0).map((driver) => driver.close())),
  };
}
