import { Mutex } from 'async-mutex';
import { refuse } from '../../utils/refusal.js';
import { createDriveCalls } from './driveCalls.js';
import { describeListing, ownCopies, planUpload } from './driveCopies.js';
import { DriveError } from './driveError.js';
import { createDrivePhotos } from './drivePhotos.js';
import { booksBegan } from './format.js';
import { logged } from './log.js';

function suggestFile(error) {
  if (!(error instanceof DriveError)) throw error;
  refuse(`${error.message}\n\nYou can also pick this backup with “Restore from a file”.`);
}

/** The copies on the user's drive. */
export function createCloud(context, local) {
  const { device, settings, database, shelves } = context;
  const { cloudDrive: drive, network } = device;
  const { store, transfer } = createDriveCalls(context);
  const photos = createDrivePhotos(context);
  const uploads = new Mutex();
  let failures = 0;

  /** Uploads are numbered, since a clock can be wrong. */
  const nextTurn = () => (settings.get().driveCopies?.[0]?.turn ?? 0) + 1;

  async function upload(step) {
    const listed = await drive.list();
    step();
    // Only now that the drive answers is a fresh backup worth making. Failing that, the last one goes.
    await local.backUpIfChanged().catch(() => {});
    const backup = await shelves.latest('backups');
    const { name, uri, size, at, revision = null } = backup;

    const next = { at, turn: nextTurn() };
    const own = ownCopies(settings.get().driveCopies, listed);
    const { cut, kept, remembered } = planUpload(next, own, listed);
    const oldestTurn = Math.min(...kept.map(({ turn }) => turn).filter(Boolean));
    // The photos go first, so that every backup on the drive is whole.
    const spent = await photos.supply(backup.photosApart, { turn: next.turn, oldestTurn, step });
    step();
    const replaces = [...cut, ...spent].map((file) => file.id);
    const id = await drive.upload({ name, uri, size, replaces });
    // An upload that was cancelled can end after a later one, whose facts must stand.
    const { driveCopies } = settings.get();
    await settings.note(
      nextTurn() > next.turn
        ? { driveCopies: [...driveCopies, { ...next, id }].sort((a, b) => b.turn - a.turn) }
        : {
            driveCopies: [{ ...next, id }, ...remembered.filter((copy) => copy.id !== id)],
            lastUploaded: name,
            lastCloudBackupAt: at,
            offPhoneRevision: revision,
            cloudFailure: null,
          },
    );
    return backup;
  }

  /** Hands over the latest backup if it has not gone yet, which is also the retry. */
  function uploadLatest() {
    const knownFailures = failures;
    return uploads.runExclusive(async () => {
      // What failed or was cancelled while this call waited is not started again at once.
      if (!settings.get().cloudConnected || failures !== knownFailures) return;
      const [latest] = await shelves.index('backups');
      if (!latest || latest.name === settings.get().lastUploaded) return;
      if (!(await database()?.read(booksBegan)) || !(await network.isOnline())) return;
      await logged(context, 'cloud', latest.name, () =>
        transfer('Handing a copy to the drive app', upload),
      ).catch((error) => {
        failures += 1;
        return settings.note({ cloudFailure: error.message });
      });
    });
  }

  async function setConnected(cloudConnected) {
    await settings.set({ cloudConnected, driveRefused: false, cloudFailure: null });
    store.setState({ needs: null });
  }

  return {
    store,
    uploadLatest,
    async list() {
      const listed = await transfer('Reading the drive', () => drive.list());
      return describeListing(listed, ownCopies(settings.get().driveCopies, listed));
    },
    download: (id, target, signal) =>
      transfer('Fetching the backup', () => drive.download(id, target), signal).catch(suggestFile),
    async fetchPhotos(names, folder, { signal, needRoom }) {
      if (!names.length) return;
      const fetch = (step) => photos.fetch(names, folder, { turn: nextTurn(), step, needRoom });
      await transfer('Fetching photos', fetch, signal).catch(suggestFile);
    },
    /** False if the user backs out of the picker. */
    async connect() {
      if (!(await transfer('Connecting', () => drive.connect()))) return false;
      await setConnected(true);
      return true;
    },
    async disconnect() {
      await drive.disconnect();
      await setConnected(false);
    },
  };
}
