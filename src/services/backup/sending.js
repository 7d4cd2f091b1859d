import { dayOf, formatMoment } from '../../utils/dates.js';
import { warn } from '../../utils/refusal.js';
import { foldersOf } from '../folders.js';
import { PARTS, writeManifest } from './format.js';
import { copyPhotos, locatePhotos, weigh } from './photoFiles.js';
import { stampOf } from './retention.js';
import { makeRoom, NoRoom } from './room.js';
import { unpackSetAside, unpackUnopened } from './setAside.js';
import { checkBackup, unpack } from './unpack.js';

const WITHOUT_PHOTOS = 'withoutPhotos';

const uncheckedName = (at) => `Sahul-unchecked-${stampOf(at)}.zip`;

const offerWithoutPhotos = (confirmed) => (error) => {
  if (!(error instanceof NoRoom)) throw error;
  warn(
    { confirmed },
    {
      code: WITHOUT_PHOTOS,
      title: 'Send it without the photos?',
      message: `There is no room to put the photos into the file. ${error.message}\n\nEvery entry and figure is in it either way.`,
      action: 'Send without photos',
    },
  );
};

/** Hands a copy of the books to the share sheet, as one zip with its photos in it. */
export function createSending(context, local) {
  const { device, settings, fileQueue, shelves, workspace } = context;
  const { files, zip, sharing, now } = device;
  const { sent } = foldersOf(files);
  const needRoom = (bytes) => makeRoom(context, bytes);
  let lastShared = null;

  async function addPhotos({ folder, manifest }, places, confirmed) {
    const photos = await locatePhotos(files, manifest.photosApart, places);
    if (!photos.size) return;
    const database = await files.size(`${folder}/${PARTS.database}`);
    await needRoom(2 * (await weigh(files, photos)) + database / 2).catch(
      offerWithoutPhotos(confirmed),
    );
    await copyPhotos(files, photos, `${folder}/${PARTS.photos}`);
    await writeManifest(files, folder, {
      ...manifest,
      photos: [...photos.keys()],
      photosApart: [],
    });
  }

  /** The zip stays until another day, as the app that it goes to may still be reading it. */
  const zipWhole = (name, layOut, { places, confirmed, isChecked }) =>
    fileQueue.runExclusive(() =>
      workspace.within(async (work) => {
        await files.removeFolder(sent);
        const unpacked = await layOut(work);
        if (!confirmed.includes(WITHOUT_PHOTOS)) await addPhotos(unpacked, places, confirmed);
        const whole = `${work}/whole.zip`;
        await zip.pack(unpacked.folder, whole);
        await files.removeFolder(unpacked.folder);
        if (isChecked) await checkBackup(device, await unpack(device, whole, work));
        await files.makeFolder(sent);
        await files.move(whole, `${sent}/${name}`);
        await settings.note({ sentOn: dayOf(now()) });
        return `${sent}/${name}`;
      }),
    );

  function fileOf(copy, confirmed) {
    if (copy.shelf === 'setAside') {
      const layOut = (work) => unpackSetAside(context, copy, work);
      return zipWhole(uncheckedName(copy.at), layOut, { places: [copy.uri], confirmed });
    }
    if (!copy.photosApart.length || confirmed.includes(WITHOUT_PHOTOS)) return copy.uri;
    const layOut = (work) =>
      unpack(device, copy.uri, work, needRoom).catch(offerWithoutPhotos(confirmed));
    return zipWhole(copy.name, layOut, { confirmed, isChecked: true });
  }

  const share = (uri) => sharing.shareFile(uri, 'application/zip');
  const send = async (copy, confirmed = []) => share(await fileOf(copy, confirmed));

  /** A backup that is already there takes no room to send. */
  async function offerEarlier(error) {
    const latest = await shelves.latest('backups');
    if (!latest) throw error;
    if (await local.isCurrent(latest).catch(() => false)) return latest;
    return warn(
      {},
      {
        code: 'earlierCopy',
        title: 'Send an earlier backup?',
        message: `A new backup failed. ${error.message}\n\nThe latest is from ${formatMoment(latest.at)}, and lacks what was entered since.`,
        action: 'Send that one',
      },
    );
  }

  return {
    send,
    async sendCopy(confirmed = []) {
      // After a question, the backup has been made or has failed already.
      const copy = confirmed.length
        ? await shelves.latest('backups')
        : await local.backUp().catch(offerEarlier);
      await send(copy, confirmed);
      lastShared = copy;
    },
    async sendUnopened(confirmed = []) {
      const layOut = (work) => unpackUnopened(context, work);
      await share(await zipWhole(uncheckedName(now()), layOut, { confirmed }));
    },
    /** The share sheet does not say whether a file went, so the user does. */
    confirmSent: () =>
      settings.note({ lastSentAt: lastShared.at, offPhoneRevision: lastShared.revision ?? null }),
  };
}
