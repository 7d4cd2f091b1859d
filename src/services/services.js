import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createBackups } from './backup/backups.js';
import { finishRestore, replaceBooks } from './backup/restore.js';
import { unpackBackup } from './backup/unpack.js';
import { createBooks, openBooksDatabase } from './books.js';
import { foldersOf } from './folders.js';
import { createLock } from './lock.js';
import { createOutbox } from './outbox.js';
import { createPhotos } from './photos.js';
import { openSettings } from './settings.js';

/**
 * Everything the app can do, over one device. `store` holds the open `books`, or the `failure`
 * that kept them shut. A restore opens them anew, as the next `edition`.
 */
export async function openServices(device) {
  const settings = await openSettings(device.storage);
  const store = createStore(() => ({ edition: 0, database: null, books: null, failure: null }));
  let database = null;

  async function closeBooks() {
    const open = database;
    database = null;
    await open?.close();
  }

  async function openBooks() {
    const edition = store.getState().edition + 1;
    try {
      database = await openBooksDatabase(await device.sqlite.open(), device);
      await finishRestore(database, settings);
      store.setState({
        edition,
        database,
        books: createBooks(database, settings, device),
        failure: null,
      });
    } catch (failure) {
      store.setState({ edition, database: null, books: null, failure });
      await closeBooks();
    }
  }

  // Backups, restores and the sweep of photos take turns, so that none loses a file to another.
  const fileQueue = new Mutex();
  const context = { device, settings, fileQueue, database: () => database, closeBooks };
  const photos = createPhotos(context);
  const backups = createBackups(context);

  async function discardInspection() {
    const { unpacking, downloads } = foldersOf(device.files);
    await Promise.allSettled(
      [unpacking, downloads].map((folder) => device.files.removeFolder(folder)),
    );
  }

  await openBooks();
  return {
    device,
    store,
    settings,
    photos,
    backups,
    lock: createLock(device, settings),
    outbox: createOutbox(device, settings),
    close: closeBooks,
    reopen: openBooks,

    inspectBackup: (uri) => unpackBackup(device, uri),
    discardInspection,

    async restore(inspected) {
      try {
        await replaceBooks(context, backups.local, inspected);
      } finally {
        if (!database) await openBooks();
        await discardInspection();
      }
    },

    async deleteSite(id) {
      await backups.local.takeSafetyBackup();
      await store.getState().books.sites.remove({ id });
      await photos.sweep();
    },
  };
}
