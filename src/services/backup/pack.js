import { foldersOf } from '../folders.js';
import { photoNamesIn } from '../photos.js';
import {
  countRecords,
  formatOf,
  giveRevision,
  MANY_PHOTO_BYTES,
  PARTS,
  readCopy,
  revisionOf,
  writeManifest,
  writeSettings,
} from './format.js';
import { absentFrom, copyPhotos, installPhotos, locatePhotos, weigh } from './photoFiles.js';
import { checkBackup, unpack } from './unpack.js';

// The snapshot, and its zip, which is well under half its size.
const ROOM_PER_DATABASE_BYTE = 1.5;

export const databaseBytes = (tx) =>
  tx.value('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size');

/** Sorts the photos that some books name into those that go `inside` the zip and those kept `apart`. */
async function placePhotos(files, names) {
  const found = await locatePhotos(files, names);
  const areMany = (await weigh(files, found, MANY_PHOTO_BYTES)) >= MANY_PHOTO_BYTES;
  const [inside, apart] = areMany ? [new Map(), found] : [found, new Map()];
  return { inside, apart, missingPhotos: names.length - found.size };
}

/** The free space that a backup of `database` needs at its peak. */
export async function roomToPack({ files }, database) {
  const { inside, apart } = await placePhotos(files, await database.read(photoNamesIn));
  const unstored = await absentFrom(files, foldersOf(files).backupPhotos, apart);
  return (
    ROOM_PER_DATABASE_BYTE * (await database.read(databaseBytes)) +
    2 * (await weigh(files, inside)) +
    (await weigh(files, unstored))
  );
}

async function takeSnapshot(device, database, uri) {
  // Both join the queue at once, so no save comes between. Books with no revision count as changed.
  const [, at] = await Promise.all([
    database.writeQuietly((tx) => giveRevision(tx, device.newId())).catch(() => {}),
    database.withDriver(async (driver) => {
      const moment = device.now();
      await driver.snapshot(uri);
      return moment;
    }),
  ]);
  return readCopy(device, uri, async (tx) => ({
    at,
    schemaVersion: await formatOf(tx),
    counts: await countRecords(tx),
    revision: await revisionOf(tx),
    named: await photoNamesIn(tx),
  }));
}

/** Zips `database` inside the folder `work`, and checks the zip as a restore would. */
export async function packBooks({ device, settings }, database, work) {
  const { files, zip } = device;
  const staging = `${work}/books`;
  const uri = `${work}/books.zip`;
  await files.makeFolder(staging);
  const { named, revision, ...facts } = await takeSnapshot(
    device,
    database,
    `${staging}/${PARTS.database}`,
  );

  const { inside, apart, missingPhotos } = await placePhotos(files, named);
  await copyPhotos(files, inside, `${staging}/${PARTS.photos}`);
  await installPhotos(files, apart, foldersOf(files).backupPhotos, work);
  const photosApart = [...apart.keys()];
  await writeManifest(files, staging, {
    ...facts,
    photos: [...inside.keys()],
    photosApart,
    hadLock: settings.get().appLock,
  });
  await writeSettings(files, staging, settings.get());
  await zip.pack(staging, uri);
  await files.removeFolder(staging);

  await checkBackup(device, await unpack(device, uri, work));
  const note = { revision, photosApart, missingPhotos };
  return { uri, at: facts.at, size: await files.size(uri), note };
}
