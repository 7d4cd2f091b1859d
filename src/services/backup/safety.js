// The copies taken before something that cannot otherwise be undone. Callers hold the file queue.
import { connect } from '../../db/database.js';
import { dayOf } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import { booksBegan, countRecords, isSound } from './format.js';
import { databaseBytes } from './pack.js';
import { makeRoom } from './room.js';
import { setAside } from './setAside.js';
import { DamagedBooks, takeBackup } from './take.js';

// An upgrade holds the old tables, the new ones and a journal at once.
export const UPGRADE_ROOM_PER_BYTE = 2;

/** On how many days the app has been opened, today included. */
export function daysUsedBy({ settings, device }) {
  const { daysUsed = 0, lastDayUsed } = settings.get();
  return daysUsed + Number(lastDayUsed !== dayOf(device.now()));
}

/** `why` has a `reason` ("restore", "deleteSite" or "upgrade"), and whatever else explains it. */
export const takeSafetyBackup = (context, database, why, spare) =>
  takeBackup(context, database, 'safety', {
    note: { ...why, daysUsed: daysUsedBy(context) },
    spare,
  }).catch((error) => {
    if (error instanceof DamagedBooks) throw error;
    refuse(`The safety backup failed, so nothing was changed. ${error.message}`);
  });

/** Keeps older books as they are, once, however often their upgrade is tried. */
export async function secureForUpgrade(context, database) {
  const { device, shelves } = context;
  if (!(await database.read(booksBegan))) return;
  const why = { reason: 'upgrade', records: JSON.stringify(await database.read(countRecords)) };
  const latest = [await shelves.latest('safety'), await shelves.latest('setAside')];
  if (!latest.some((copy) => copy?.records === why.records)) {
    await takeSafetyBackup(context, database, why).catch((error) => {
      if (!(error instanceof DamagedBooks)) throw error;
      // Books with a damaged index opened before, and the upgrade makes most indexes anew.
      return setAside(context, why, device.sqlite.copyTo);
    });
  }
  // The room is an estimate, so the upgrade is tried even without it.
  const room = UPGRADE_ROOM_PER_BYTE * (await database.read(databaseBytes));
  await makeRoom(context, room, { agree: () => database.read(isSound) }).catch(() => {});
}

/**
 * Takes the safety backup of books that a restore is about to replace, open or not. Gives the
 * `copy`, none for empty books, or `damaged` if they can only be set aside.
 */
export async function secureForRestore(context, spare) {
  const { device } = context;
  const open = context.database();
  const database =
    open ??
    (await device.sqlite
      .open()
      .then((driver) => connect(driver, device))
      .catch(() => null));
  if (!database) return { damaged: true };
  try {
    if (!(await database.read(booksBegan).catch(() => true))) return {};
    return { copy: await takeSafetyBackup(context, database, { reason: 'restore' }, spare) };
  } catch (error) {
    if (error instanceof DamagedBooks) return { damaged: true };
    throw error;
  } finally {
    if (!open) await database.close();
  }
}
