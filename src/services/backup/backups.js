import { Refusal, refuse } from '../../utils/refusal.js';
import { createCloud } from './cloud.js';
import { createLocalBackups } from './local.js';
import { createSending } from './sending.js';

/** What the Backup screen and the opening of the app ask for. */
export function createBackups(context) {
  const local = createLocalBackups(context);
  const cloud = createCloud(context, local);

  const backUpNow = () =>
    local.backUp().catch((error) => {
      if (error instanceof Refusal) throw error;
      refuse(`The backup failed. The phone reported: ${error.message}`);
    });

  return {
    local,
    cloud,
    backUpNow,
    ...createSending(context, local),

    async onOpen() {
      // A failed backup is in the settings, where the screens find it.
      await Promise.allSettled([local.backUpIfDue(), local.tidyOnceADay()]);
      await cloud.uploadLatest();
    },

    /** False if the user backs out of the picker. */
    async connectAndCopy() {
      if (!(await cloud.connect())) return false;
      await context.settings.note({ lastUploaded: null });
      await backUpNow().finally(cloud.uploadLatest);
      return true;
    },
  };
}
