import { dayOf } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import { foldersOf } from '../folders.js';
import { booksBegan } from './format.js';
import { packBooks } from './pack.js';
import { expiredSafetyBackups, nextName, parseBackups, surplusBackups } from './retention.js';

/** Runs one try at a backup or an upload, and writes its BackupLog row. `work` returns a size. */
export async function logged({ database, device }, kind, fileName, work) {
  // A log that cannot be written must not hide how the try itself went.
  const log = (outcome) =>
    database()
      .write((tx) =>
        tx.insert('backupLog', { kind, fileName, at: device.now().toISOString(), ...outcome }),
      )
      .catch(() => {});
  try {
    await log({ sizeBytes: await work(), result: 'ok', error: null });
  } catch (error) {
    await log({ sizeBytes: 0, result: 'failed', error: error.message });
    throw error;
  }
}

/** The backups on the phone: the latest seven, and safety backups apart from them. */
export function createLocalBackups(context) {
  const { device, settings, database, fileQueue } = context;
  const { files, now } = device;
  const folders = foldersOf(files);

  async function make(folder, prefix) {
    const name = nextName(prefix, await files.list(folder), now());
    await logged(context, 'local', name, async () => {
      await files.makeFolder(folder);
      return packBooks(context, `${folder}/${name}`);
    });
  }

  async function prune(folder, choose) {
    for (const { name } of choose(await files.list(folder), now()))
      await files.remove(`${folder}/${name}`);
  }

  async function listIn(folder) {
    const found = parseBackups(await files.list(folder)).map((backup) => ({
      ...backup,
      uri: `${folder}/${backup.name}`,
    }));
    return Promise.all(
      found.map(async (backup) => ({ ...backup, size: await files.size(backup.uri) })),
    );
  }

  async function backUp() {
    await make(folders.backups, 'Sahul');
    await settings.set({ lastLocalBackupAt: now().toISOString() });
    await prune(folders.backups, surplusBackups);
    await prune(folders.safety, expiredSafetyBackups);
  }

  async function isDue() {
    const { lastLocalBackupAt: last } = settings.get();
    if (last && dayOf(new Date(last)) === dayOf(now())) return false;
    return (await database().read(booksBegan)) !== null;
  }

  return {
    list: () => listIn(folders.backups),
    listSafety: () => listIn(folders.safety),
    backUp: () => fileQueue.runExclusive(backUp),
    backUpIfDue: () => fileQueue.runExclusive(async () => (await isDue()) && backUp()),
    takeSafetyBackup: () =>
      fileQueue
        .runExclusive(() => make(folders.safety, 'Sahul-safety'))
        .catch((error) =>
          refuse(`The safety backup failed, so nothing was changed. ${error.message}`),
        ),
  };
}
