import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { Refusal, refuse } from '../../utils/refusal.js';
import { booksBegan } from './format.js';
import { logged } from './local.js';
import { COPIES_KEPT } from './retention.js';

/** The connection to the user's drive. `needs` is "auth" or "expired" when only the user can help. */
export function createCloud(context, local) {
  const { device, settings, database } = context;
  const { cloudDrive: drive, network, now } = device;
  const store = createStore(() => ({ transfers: [], needs: null }));
  const uploads = new Mutex();
  let lastFailure = null;

  /** Shows a call to the drive as in progress, and lets the user stop waiting for it. */
  async function transfer(label, call) {
    const shown = { label, since: now().getTime() };
    const cancelled = new Promise((_, reject) => {
      shown.cancel = () => reject(new Refusal('Cancelled before the drive answered.'));
    });
    store.setState(({ transfers }) => ({ transfers: [...transfers, shown] }));
    try {
      return await Promise.race([call(), cancelled]);
    } catch (error) {
      if (error.kind === 'auth' && settings.get().cloudConnected) {
        await settings.set({ cloudConnected: false });
        store.setState({ needs: 'auth' });
      }
      if (error.kind === 'expired') store.setState({ needs: 'expired' });
      throw error;
    } finally {
      store.setState(({ transfers }) => ({
        transfers: transfers.filter((other) => other !== shown),
      }));
    }
  }

  async function upload({ name, uri, size }) {
    const { driveCopies = [] } = settings.get();
    const copies = await transfer('Handing a copy to the drive app', async () => {
      // Only this install's own copies are ever cut, and only once the new one is there.
      const onDrive = (await drive.list()).map(({ id }) => id);
      const own = driveCopies.filter((id) => onDrive.includes(id));
      return [
        await drive.upload({ name, uri, size, replaces: own.slice(COPIES_KEPT - 1) }),
        ...own,
      ];
    });
    await settings.set({
      driveCopies: copies,
      lastUploaded: name,
      lastCloudBackupAt: now().toISOString(),
    });
    return size;
  }

  /** Hands over the latest backup if it has not gone yet, which is also the retry. */
  function uploadLatest() {
    const knownFailure = lastFailure;
    return uploads.runExclusive(async () => {
      if (!settings.get().cloudConnected) return;
      const [latest] = await local.list();
      if (!latest || latest.name === settings.get().lastUploaded) return;
      // What failed or was cancelled while this call waited is not started again at once.
      if (lastFailure !== knownFailure && lastFailure.name === latest.name) return;
      if (!(await database().read(booksBegan)) || !(await network.isOnline())) return;
      // The Backup screen shows a failure from its log row, and the next open tries again.
      await logged(context, 'cloud', latest.name, () => upload(latest)).catch(() => {
        lastFailure = latest;
      });
    });
  }

  return {
    store,
    uploadLatest,
    list: async () =>
      (await transfer('Reading the drive', () => drive.list())).sort((a, b) =>
        (a.at ?? '') < (b.at ?? '') ? 1 : -1,
      ),
    download: (id) =>
      transfer('Fetching the backup', () => drive.download(id)).catch((error) =>
        refuse(`${error.message}\n\nYou can also pick this backup with “Restore from a file”.`),
      ),
    async connect() {
      if (!(await transfer('Connecting', () => drive.connect()))) return false;
      await settings.set({ cloudConnected: true });
      store.setState({ needs: null });
      return true;
    },
    async disconnect() {
      await drive.disconnect();
      await settings.set({ cloudConnected: false });
      store.setState({ needs: null });
    },
  };
}
