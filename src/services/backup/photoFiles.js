// Finding and copying the files of photos. A photo never changes, so its name stands for it.
import { foldersOf } from '../folders.js';

/** A map from each of `names` that the phone has to its address. `firstPlaces` are searched first. */
export async function locatePhotos(files, names, firstPlaces = []) {
  const { photos, backupPhotos } = foldersOf(files);
  const wanted = new Set(names);
  const found = new Map();
  for (const folder of [...firstPlaces, photos, backupPhotos]) {
    if (!wanted.size) break;
    for (const name of await files.list(folder))
      if (wanted.delete(name)) found.set(name, `${folder}/${name}`);
  }
  return found;
}

/** Those of some located photos that `folder` lacks. */
export async function absentFrom(files, folder, photos) {
  const present = new Set(await files.list(folder));
  return new Map([...photos].filter(([name]) => !present.has(name)));
}

/** The bytes in some located photos, counted no further than `enough`. */
export async function weigh(files, photos, enough = Infinity) {
  let bytes = 0;
  for (const uri of photos.values()) {
    if (bytes >= enough) break;
    bytes += await files.size(uri);
  }
  return bytes;
}

export async function copyPhotos(files, photos, folder) {
  await files.makeFolder(folder);
  for (const [name, uri] of photos) await files.copy(uri, `${folder}/${name}`);
}

/** Adds photos to a folder that lasts. Each is moved in from `work`, so none is ever there in part. */
export async function installPhotos(files, photos, folder, work) {
  await files.makeFolder(folder);
  for (const [name, uri] of await absentFrom(files, folder, photos)) {
    const ready = uri.startsWith(`${work}/`) ? uri : `${work}/${name}`;
    if (ready !== uri) await files.copy(uri, ready);
    await files.move(ready, `${folder}/${name}`);
  }
}
