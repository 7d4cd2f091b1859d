// What is wrong with the backups. The facts are in the settings, which a restore leaves alone.
import { dayOf, daysBetween } from '../../utils/dates.js';
import { counted } from '../../utils/text.js';
import { booksBegan, revisionOf } from './format.js';

const OVERDUE_DAYS = 7;

/** The input of `isOverdue`, from the settings. */
export const copiesOffPhone = ({
  lastCloudBackupAt,
  lastSentAt,
  broughtInAt,
  offPhoneRevision,
}) => ({
  times: [lastCloudBackupAt, lastSentAt, broughtInAt].filter(Boolean),
  revision: offPhoneRevision ?? null,
});

/** Whether the books hold something that is nowhere else, and no copy has left for a week. */
export async function isOverdue(tx, { times, revision, today = tx.today }) {
  // A time after today was written by a wrong clock, and proves nothing.
  function isRecent(at) {
    const age = daysBetween(dayOf(new Date(at)), today);
    return age >= 0 && age < OVERDUE_DAYS;
  }
  if (times.some(isRecent)) return false;
  const began = await booksBegan(tx);
  if (!began || isRecent(began)) return false;
  return !revision || revision !== (await revisionOf(tx));
}

/** Each `{ kind, title, message }`, worst first. A title fits one row. */
export function alertsOf(settings, overdue) {
  const { localFailure, cloudFailure, cloudConnected, driveRefused } = settings;
  const { photosWentMissing, missingPhotos, removedForRoom } = settings;
  return [
    localFailure && {
      kind: localFailure.damaged ? 'damaged' : 'failed',
      title: localFailure.damaged ? 'Backups have stopped' : 'The last backup failed',
      message: localFailure.message,
    },
    driveRefused && {
      kind: 'driveRefused',
      title: 'The drive refused access',
      message: 'No copy goes to it until you connect it again.',
    },
    overdue && {
      kind: 'overdue',
      title: 'A backup is overdue',
      message:
        'No copy of your books has left this phone for a week. If the phone is lost, so are they.',
    },
    cloudConnected &&
      cloudFailure && {
        kind: 'driveFailed',
        title: 'A copy did not reach the drive',
        message: `It will be tried again. ${cloudFailure}`,
      },
    photosWentMissing && {
      kind: 'photosMissing',
      title: `${counted(missingPhotos, 'photo is', 'photos are')} missing`,
      message: 'The last backup has every entry, but only the photos that are still on this phone.',
    },
    removedForRoom > 0 && {
      kind: 'nearlyFull',
      title: 'The phone is nearly full',
      message: `${counted(removedForRoom, 'older backup was', 'older backups were')} deleted to make room for the latest.`,
    },
  ].filter(Boolean);
}
