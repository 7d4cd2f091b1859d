// Books that cannot be backed up are kept as the files that they are, unread and unchecked.
import { foldersOf } from '../folders.js';
import { isPhotoName, PARTS, portableSettings, writeManifest, writeSettings } from './format.js';
import { locatePhotos } from './photoFiles.js';
import { installIfRoom } from './room.js';

const livePhotos = async (files) => (await files.list(foldersOf(files).photos)).filter(isPhotoName);

/** Shelves the books with every photo on the phone. `bring(folder)` moves or copies the database. */
export async function setAside(context, why, bring) {
  const { device, settings, shelves, workspace } = context;
  const { files, now } = device;
  const photosApart = await livePhotos(files);
  const photos = await locatePhotos(files, photosApart);
  await workspace.within((work) =>
    installIfRoom(context, photos, foldersOf(files).backupPhotos, work),
  );
  const note = { ...why, photosApart, settings: portableSettings(settings.get()) };
  return shelves.add('setAside', String(now().getTime()), note, async (folder) => {
    await files.makeFolder(folder);
    await bring(folder);
  });
}

async function layOut(files, folder, { at, photosApart, settings }) {
  const manifest = { at, photos: [], photosApart };
  await writeManifest(files, folder, manifest);
  await writeSettings(files, folder, settings);
  return { folder, manifest };
}

/** Lays books that were set aside out in `work`, as an unpacked backup with its photos apart. */
export async function unpackSetAside({ device: { files }, settings }, copy, work) {
  const folder = `${work}/unpacked`;
  await files.makeFolder(folder);
  const names = await files.list(copy.uri);
  for (const name of names.filter((other) => other.startsWith(PARTS.database)))
    await files.copy(`${copy.uri}/${name}`, `${folder}/${name}`);
  // The first release kept no settings, and put the photos beside the database.
  return layOut(files, folder, {
    settings: settings.get(),
    ...copy,
    photosApart: [...copy.photosApart, ...names.filter(isPhotoName)],
  });
}

/** The same, for books that will not open and are still in their place. */
export async function unpackUnopened({ device, settings }, work) {
  const { files, sqlite, now } = device;
  const folder = `${work}/unpacked`;
  await files.makeFolder(folder);
  await sqlite.copyTo(folder);
  return layOut(files, folder, {
    at: now().toISOString(),
    photosApart: await livePhotos(files),
    settings: settings.get(),
  });
}
