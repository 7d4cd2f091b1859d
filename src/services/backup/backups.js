import { differenceInDays } from 'date-fns/differenceInDays';
import { refuse } from '../../utils/refusal.js';
import { createCloud } from './cloud.js';
import { booksBegan } from './format.js';
import { createLocalBackups } from './local.js';

const OVERDUE_DAYS = 7;

const lastFailure = (tx, kind) =>
  tx.value('SELECT error FROM backupLog WHERE kind = :kind ORDER BY rowid DESC LIMIT 1', { kind });

/** What the Backup screen and the opening of the app ask for. */
export function createBackups(context) {
  const { device, settings, database } = context;
  const local = createLocalBackups(context);
  const cloud = createCloud(context, local);

  const backUpNow = () =>
    local
      .backUp()
      .catch((error) =>
        refuse(`The backup failed. Earlier backups are untouched. ${error.message}`),
      );

  return {
    local,
    cloud,

    async onOpen() {
      // A failure is in the log, where More and the Backup screen find it.
      await local.backUpIfDue().catch(() => {});
      await cloud.uploadLatest();
    },

    backUpNow,

    async connectAndCopy() {
      if (!(await cloud.connect())) return;
      await backUpNow();
      await cloud.uploadLatest();
    },

    async sendCopy() {
      await backUpNow();
      const [latest] = await local.list();
      await device.sharing.shareFile(latest.uri, 'application/zip');
    },

    /** The share sheet does not say whether a file went, so the user does. */
    confirmSent: () => settings.set({ lastSentAt: device.now().toISOString() }),

    health: () =>
      database().read(async (tx) => {
        const { lastCloudBackupAt, lastSentAt } = settings.get();
        const since = [lastCloudBackupAt, lastSentAt, await booksBegan(tx)]
          .filter(Boolean)
          .sort()
          .at(-1);
        return {
          overdue:
            Boolean(since) && differenceInDays(device.now(), new Date(since)) >= OVERDUE_DAYS,
          localFailure: await lastFailure(tx, 'local'),
          cloudFailure: await lastFailure(tx, 'cloud'),
        };
      }),
  };
}
