import { differenceInHours } from 'date-fns/differenceInHours';
import { dayOf } from '../../utils/dates.js';
import { foldersOf } from '../folders.js';
import { booksBegan, revisionOf } from './format.js';
import { dayMade, expiredSafetyBackups, surplusBackups } from './retention.js';
import { daysUsedBy } from './safety.js';
import { DamagedBooks, takeBackup } from './take.js';

// The app is returned to dozens of times a day, and what made a backup fail seldom passes sooner.
const RETRY_HOURS = 4;

/** The daily backups on the phone, and the pruning of all that it keeps. */
export function createLocalBackups(context) {
  const { device, settings, database, fileQueue, shelves, workspace } = context;
  const { files, now } = device;

  async function prune() {
    const age = { today: dayOf(now()), daysUsed: daysUsedBy(context) };
    await shelves.remove([
      ...surplusBackups(await shelves.index('backups')),
      ...expiredSafetyBackups(await shelves.list('safety'), age),
    ]);
  }

  async function noteFailure(error) {
    // The app was closed under the backup, which is no failure to report or to wait out.
    if (!database()) throw error;
    const damaged = error instanceof DamagedBooks;
    await settings.note({
      localFailure: { message: error.message, at: now().toISOString(), damaged },
    });
    throw error;
  }

  async function backUp() {
    const copy = await takeBackup(context, database(), 'backups').catch(noteFailure);
    const { at, missingPhotos, removedForRoom } = copy;
    await settings.note({
      lastLocalBackupAt: at,
      localFailure: null,
      removedForRoom,
      missingPhotos,
      photosWentMissing: missingPhotos > (settings.get().missingPhotos ?? 0),
    });
    // The backup is made. What cannot be pruned now goes with the next.
    await prune().catch(() => {});
    return copy;
  }

  const isCurrent = async (copy) =>
    Boolean(copy?.revision) && copy.revision === (await database().read(revisionOf));

  async function isWanted() {
    const { localFailure } = settings.get();
    if (localFailure && Math.abs(differenceInHours(now(), localFailure.at)) < RETRY_HOURS)
      return false;
    if (!(await database().read(booksBegan))) return false;
    return Boolean(localFailure) || !(await isCurrent(await shelves.latest('backups')));
  }

  async function backUpIfDue() {
    const [latest] = await shelves.index('backups');
    const isDone = latest && dayMade(latest) === dayOf(now()) && !settings.get().localFailure;
    if (!isDone && (await isWanted())) await backUp();
  }

  async function tidyOnceADay() {
    const today = dayOf(now());
    if (settings.get().lastDayUsed === today) return;
    await settings.note({ lastDayUsed: today, daysUsed: daysUsedBy(context) });
    await workspace.clearLeftovers();
    if (settings.get().sentOn !== today) await files.removeFolder(foldersOf(files).sent);
    if (!settings.get().localFailure) await prune();
  }

  const inTurn = (work) => (input) => fileQueue.runExclusive(() => work(input));

  return {
    listAll: shelves.listAll,
    backUp: inTurn(backUp),
    backUpIfDue: inTurn(backUpIfDue),
    backUpIfChanged: inTurn(async () => (await isWanted()) && backUp()),
    isCurrent,
    tidyOnceADay: inTurn(tidyOnceADay),
    remove: inTurn(async (copy) => {
      await shelves.remove([copy]);
      const [latest] = await shelves.index('backups');
      await settings.note({ lastLocalBackupAt: latest?.at ?? null });
    }),
  };
}
