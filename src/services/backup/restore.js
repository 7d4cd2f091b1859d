import { refuse } from '../../utils/refusal.js';
import { foldersOf } from '../folders.js';
import { giveRevision, revisionOf } from './format.js';
import { readLog, replaceLog } from './log.js';
import { locatePhotos } from './photoFiles.js';
import { installIfRoom } from './room.js';
import { secureForRestore } from './safety.js';
import { setAside } from './setAside.js';

/** Writes into the incoming books the settings that must hold once they are in place. */
async function leaveMarker(tx, { device, settings }, backup) {
  await giveRevision(tx, device.newId());
  const marker = {
    ...backup.settings,
    restoreId: device.newId(),
    missingPhotos: backup.missingPhotos,
    photosWentMissing: false,
    ...(settings.get().localFailure?.damaged && { localFailure: null }),
    // Books that came from outside the phone have a copy there.
    ...(backup.fromElsewhere && {
      broughtInAt: device.now().toISOString(),
      offPhoneRevision: await revisionOf(tx),
    }),
  };
  await tx.run('DELETE FROM restoreMarker');
  await tx.run('INSERT INTO restoreMarker VALUES (:marker)', { marker: JSON.stringify(marker) });
}

async function swapIn(sqlite, incoming) {
  const live = await sqlite.open();
  try {
    await incoming.withDriver((source) => live.replaceWith(source));
  } finally {
    // By now the swap has happened or not, and a failure to close must not say otherwise.
    await live.close().catch(() => {});
  }
}

/**
 * Replaces the books with an inspected backup, and returns the copy kept of the old ones, if any.
 * The swap of the database is the one commit point: the marker travels inside the new database, so
 * it is there exactly when the swap has happened. The caller holds the file queue.
 */
export async function replaceBooks(context, backup) {
  const { device, database, closeBooks } = context;
  const { files, sqlite } = device;
  const { copy, damaged } = await secureForRestore(context, backup.uri);

  const photos = await locatePhotos(files, backup.photos, backup.photoPlaces);
  await installIfRoom(context, photos, foldersOf(files).photos, backup.work);
  const log = (!damaged && (await database()?.read(readLog))) || [];
  await backup.incoming.writeQuietly(async (tx) => {
    await replaceLog(tx, log);
    await leaveMarker(tx, context, backup);
  });

  await closeBooks();
  if (!damaged) return swapIn(sqlite, backup.incoming).then(() => copy);
  const kept = await setAside(context, { reason: 'restore' }, sqlite.moveTo);
  await swapIn(sqlite, backup.incoming).catch((error) =>
    refuse(
      `The earlier books were set aside, and are listed under Restore, but the backup could not take their place. Restore it again. The phone reported: ${error.message}`,
    ),
  );
  return kept;
}

/**
 * Runs at every opening of the books, so a restore that was cut short ends like any other. The
 * books are in place by then, so they open even on a phone that can store nothing.
 */
export async function finishRestore(database, settings) {
  const marker = JSON.parse(
    await database.read((tx) => tx.value('SELECT settings FROM restoreMarker ORDER BY rowid DESC')),
  );
  if (!marker) return;
  const isApplied = marker.restoreId && marker.restoreId === settings.get().restoreId;
  if (await settings.note(isApplied ? {} : marker))
    await database.writeQuietly((tx) => tx.run('DELETE FROM restoreMarker')).catch(() => {});
}
