import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createBackups } from './backup/backups.js';
import { discardInspection, inspectBackup } from './backup/inspection.js';
import { finishRestore, replaceBooks } from './backup/restore.js';
import { secureForUpgrade, takeSafetyBackup } from './backup/safety.js';
import { createShelves } from './backup/shelves.js';
import { createWorkspace } from './backup/workspace.js';
import { createBooks, openBooksDatabase } from './books.js';
import { createLock } from './lock.js';
import { createOutbox } from './outbox.js';
import { createPhotos } from './photos.js';
import { openSettings } from './settings.js';

const SHUT = { database: null, books: null, failure: null, justRestored: false };

/**
 * Everything the app can do, over one device. `store` holds the open `books`, or the `failure`
 * that kept them shut. A restore opens them anew, as the next `edition`. If older books have to be
 * upgraded, `onProgress(fraction)` follows that.
 */
export async function openServices(device, watchers) {
  const settings = await openSettings(device.storage);
  const store = createStore(() => ({ ...SHUT, edition: 0 }));
  let database = null;

  async function closeBooks() {
    const open = database;
    database = null;
    await open?.close();
  }

  // Backups, restores and the sweep of photos take turns, so that none loses a file to another.
  const fileQueue = new Mutex();
  const context = {
    device,
    settings,
    fileQueue,
    shelves: createShelves(device),
    workspace: createWorkspace(device),
    database: () => database,
    closeBooks,
  };
  const photos = createPhotos(context);
  const backups = createBackups(context);

  async function openBooks({ onProgress, justRestored = false } = {}) {
    const next = { ...SHUT, edition: store.getState().edition + 1, justRestored };
    try {
      database = await openBooksDatabase(await device.sqlite.open(), device, {
        beforeUpgrade: (older) => secureForUpgrade(context, older),
        onProgress,
      });
      await finishRestore(database, settings);
      store.setState({ ...next, database, books: createBooks(database, settings, device) });
    } catch (failure) {
      store.setState({ ...next, failure });
      await closeBooks().catch(() => {});
    }
  }

  /** Returns the copy that was kept of the books as they were, if they held anything. */
  async function restore(inspected) {
    let justRestored = false;
    try {
      const kept = await replaceBooks(context, inspected);
      justRestored = true;
      return kept;
    } finally {
      await discardInspection(context, inspected);
      if (!database) await openBooks({ justRestored });
    }
  }

  await openBooks(watchers);
  return {
    device,
    store,
    settings,
    photos,
    backups,
    lock: createLock(device, settings),
    outbox: createOutbox(device, settings),
    close: closeBooks,
    reopen: (onProgress) =>
      fileQueue.runExclusive(() =>
        openBooks({ onProgress, justRestored: store.getState().justRestored }),
      ),

    inspectBackup: (source, options) => inspectBackup(context, backups.cloud, source, options),
    discardInspection: (inspected) => discardInspection(context, inspected),
    restore: (inspected) => fileQueue.runExclusive(() => restore(inspected)),

    async deleteSite(id) {
      const { sites } = store.getState().books;
      const why = { reason: 'deleteSite', siteName: (await sites.draft({ id })).name };
      await fileQueue.runExclusive(() => takeSafetyBackup(context, database, why));
      await sites.remove({ id });
      await photos.sweep();
    },
  };
}
