import { openBooksDatabase } from '../books.js';
import { foldersOf } from '../folders.js';
import { booksBegan, PARTS } from './format.js';

async function addPhotos(files, { folder, photos }) {
  const home = foldersOf(files).photos;
  await files.makeFolder(home);
  const present = new Set(await files.list(home));
  // A move is whole or not at all, where a copy could be cut off under its final name.
  for (const name of photos) {
    if (!present.has(name))
      await files.move(`${folder}/${PARTS.photos}/${name}`, `${home}/${name}`);
  }
}

/** Keeps damaged books for a rescue: the database file, and the photos that the backup lacks. */
async function setDamagedAside({ files, sqlite, now }, backup) {
  const folders = foldersOf(files);
  const shelf = `${folders.damaged}/${now().getTime()}`;
  await files.makeFolder(shelf);
  for (const name of await files.list(folders.photos)) {
    if (!backup.photos.includes(name))
      await files.copy(`${folders.photos}/${name}`, `${shelf}/${name}`);
  }
  await sqlite.setAside(shelf);
}

const isSound = (database) =>
  database
    .read((tx) => tx.value('PRAGMA quick_check'))
    .then(
      (verdict) => verdict === 'ok',
      () => false,
    );

/** Takes the safety backup. False means that the books are too damaged to be backed up. */
async function secure(database, local) {
  try {
    if (await database.read(booksBegan)) await local.takeSafetyBackup();
    return true;
  } catch (error) {
    if (await isSound(database)) throw error;
    return false;
  }
}

/**
 * Replaces the books with an unpacked backup. The swap of the database is the one commit point:
 * the marker travels inside the new database, so it is there exactly when the swap has happened.
 */
export async function replaceBooks({ device, database, fileQueue, closeBooks }, local, backup) {
  const sound = database() && (await secure(database(), local));

  await fileQueue.runExclusive(async () => {
    await addPhotos(device.files, backup);
    const source = await device.sqlite.openCopy(`${backup.folder}/${PARTS.database}`);
    const incoming = await openBooksDatabase(source, device);
    try {
      await incoming.write((tx) =>
        tx.run('INSERT INTO restoreMarker VALUES (:settings)', {
          settings: JSON.stringify(backup.settings),
        }),
      );
      await closeBooks();
      if (!sound) await setDamagedAside(device, backup);
      const live = await device.sqlite.open();
      await live.replaceWith(source).finally(() => live.close());
    } finally {
      await incoming.close();
    }
  });
}

/** Runs at every opening of the books, so a restore that was cut short ends like any other. */
export async function finishRestore(database, settings) {
  const restored = await database.read((tx) =>
    tx.value('SELECT settings FROM restoreMarker ORDER BY rowid DESC'),
  );
  if (!restored) return;
  await settings.set(JSON.parse(restored));
  await database.write((tx) => tx.run('DELETE FROM restoreMarker'));
}
