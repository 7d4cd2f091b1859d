// All that comes before "Replace": fetching, checking and upgrading a backup in a folder of its own.
import { SCHEMA_VERSION } from '../../db/migrations.js';
import { refuse } from '../../utils/refusal.js';
import { openBooksDatabase } from '../books.js';
import { foldersOf } from '../folders.js';
import { photoNamesIn } from '../photos.js';
import { PARTS } from './format.js';
import { absentFrom, installPhotos, locatePhotos } from './photoFiles.js';
import { makeRoom } from './room.js';
import { UPGRADE_ROOM_PER_BYTE } from './safety.js';
import { unpackSetAside } from './setAside.js';
import { summarise } from './summary.js';
import { checkBackup, unpack } from './unpack.js';

/** One of the drive's files of photos, picked by hand, gives the books those that they lack. */
async function takeInPhotos({ device: { files }, database, fileQueue }, { folder }, work) {
  const home = foldersOf(files).photos;
  const inFile = new Set(await files.list(folder));
  const named = ((await database()?.read(photoNamesIn)) ?? []).filter((name) => inFile.has(name));
  if (!named.length) refuse('This file holds only photos. Restore their backup first.');
  const lacking = await absentFrom(files, home, await locatePhotos(files, named, [folder]));
  await fileQueue.runExclusive(() => installPhotos(files, lacking, home, work));
  return lacking.size;
}

/** Finds an unpacked backup's photos: in it, on the phone, and failing those with `fetch`. */
async function gatherPhotos(files, { manifest, photos, photoPlaces }, fetch) {
  async function lacking(names) {
    const found = await locatePhotos(files, names, photoPlaces);
    return names.filter((name) => !found.has(name));
  }
  await fetch?.(await lacking(manifest.photosApart), photoPlaces[0]);
  return {
    missingPhotos: (await lacking(photos)).length,
    photosMayBeOnDrive: !fetch && manifest.photosApart.length > 0,
  };
}

/** What the `incoming` books hold beside the present ones, which are null if they cannot be read. */
async function compare({ database, settings }, incoming, { at, hadLock }, fromElsewhere) {
  const summaryOf = (books) => books?.read((tx) => summarise(tx, at));
  const holds = await summaryOf(incoming);
  const present = (await summaryOf(database())?.catch(() => null)) ?? null;
  const isKept = (site) => holds.siteList.some(({ id }) => id === site.id);
  return {
    at,
    holds,
    present,
    sitesLost: present?.siteList.filter((site) => !isKept(site)).map(({ name }) => name) ?? [],
    // A backup from the first release does not say whether its phone had the lock on.
    offersLock: fromElsewhere && !settings.get().appLock && Boolean(hadLock ?? present?.isEmpty),
  };
}

/** Adds its connection to `opened`, so that it can be discarded after a failure. */
async function inspect(opened, context, cloud, source, { signal, agreeToRoom, onProgress }) {
  const { device, fileQueue, shelves } = context;
  const { files } = device;
  const { work } = opened;
  const { driveId } = source;
  const uri = driveId ? `${work}/fetched.zip` : source;
  const stopIfLeft = () => signal?.aborted && refuse('The restore was left.');
  async function needRoom(bytes) {
    stopIfLeft();
    await fileQueue.runExclusive(() =>
      makeRoom(context, bytes, { agree: agreeToRoom, spare: uri }),
    );
  }

  if (driveId) {
    await needRoom(source.size ?? 0);
    await cloud.download(driveId, uri, signal);
  }
  const aside = (await shelves.index('setAside')).find((copy) => copy.uri === uri);
  const unpacked = await (aside
    ? unpackSetAside(context, await shelves.describe(aside), work)
    : unpack(device, uri, work, needRoom));
  const { folder, manifest } = unpacked;
  if (manifest.onlyPhotos) return { photosAdded: await takeInPhotos(context, unpacked, work) };

  const { photos, settings } = await checkBackup(device, unpacked);
  const photoPlaces = [`${folder}/${PARTS.photos}`, ...(aside ? [uri] : [])];
  const gathered = await gatherPhotos(
    files,
    { manifest, photos, photoPlaces },
    driveId && ((names, into) => cloud.fetchPhotos(names, into, { signal, needRoom })),
  );

  const file = `${folder}/${PARTS.database}`;
  const copies = manifest.schemaVersion < SCHEMA_VERSION ? UPGRADE_ROOM_PER_BYTE : 1;
  await needRoom(copies * (await files.size(file)));
  const driver = await device.sqlite.openCopy(file);
  opened.incoming = await openBooksDatabase(driver, device, { onProgress });
  const fromElsewhere = !uri.startsWith(`${files.documents}/`);
  const compared = await compare(context, opened.incoming, manifest, fromElsewhere);
  stopIfLeft();
  return { ...opened, ...gathered, ...compared, uri, fromElsewhere, settings, photos, photoPlaces };
}

export async function discardInspection({ workspace }, { incoming, work }) {
  await incoming?.close().catch(() => {});
  await workspace.close(work);
}

/**
 * Checks the backup at `source`, an address or a `{ driveId, size }`, and says what it `holds`.
 * That is then restored or discarded. `signal` abandons it, `agreeToRoom(backups)` lets older
 * backups make room, and `onProgress(fraction)` follows the upgrade of an older format.
 */
export async function inspectBackup(context, cloud, source, watchers = {}) {
  const opened = { work: await context.workspace.open() };
  let inspected;
  try {
    inspected = await inspect(opened, context, cloud, source, watchers);
    return inspected;
  } finally {
    if (!inspected?.holds) await discardInspection(context, opened);
  }
}
