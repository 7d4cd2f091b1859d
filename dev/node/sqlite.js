import sqlite from 'node-sqlite3-wasm';

/** The database driver on Node: real SQLite, in memory or in the file at `path`. */
export function openNodeDriver(path) {
  const connection = new sqlite.Database(path);
  // A phone starts with foreign keys off, so the app must be seen to turn them on.
  connection.exec('PRAGMA foreign_keys = OFF');
  return {
    exec: async (sql) => connection.exec(sql),
    run: async (sql, values) => void connection.run(sql, values),
    all: async (sql, values) => connection.all(sql, values),
    close: async () => connection.close(),
  };
}
