import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { files, pathOf } from './files.js';
import { DATABASE_NAME, driverOver } from './sqliteDriver.js';

async function open(name, folder) {
  const connection = await openDatabaseAsync(name, { useNewConnection: true }, folder);
  return {
    ...driverOver(connection),
    snapshot: (uri) => connection.runAsync('VACUUM INTO ?', [pathOf(uri)]),
  };
}

/** Moves or copies the database's file as it is, and any journal beside it, into a folder. */
const bringWith = (bring) => async (folder) => {
  const home = `file://${encodeURI(defaultDatabaseDirectory)}`;
  for (const name of await files.list(home))
    if (name.startsWith(DATABASE_NAME)) await bring(`${home}/${name}`, `${folder}/${name}`);
};

export const sqlite = {
  open: () => open(DATABASE_NAME),
  openCopy(uri) {
    const [, folder, name] = /^(.*)\/(.*)$/.exec(pathOf(uri));
    return open(name, folder);
  },
  moveTo: bringWith(files.move),
  copyTo: bringWith(files.copy),
};
