import { refuse } from '../../utils/refusal.js';
import { foldersOf } from '../folders.js';
import { createDriveApp } from './driveApp.js';
import { DriveError } from './driveError.js';

const FOLDER_KEY = 'sahul.driveFolder';
const PHOTO_FOLDERS_KEY = 'sahul.drivePhotoFolders';
const PHOTO_FOLDER = 'Sahul-photos';
// Where names are hidden, the folder of photos is known by this file. Its text must never change.
const SIGN = {
  name: 'Read-me.txt',
  text: 'Sahul keeps the photos of your backups in this folder. Without it, they restore with no photos.\n',
};

/** Android's own providers are the phone's storage. On iOS, drive apps live under two folders. */
const isInCloud = (uri) =>
  uri.startsWith('content://')
    ? !/^content:\/\/com\.android\./.test(uri)
    : /\/Library\/(Mobile(%20| )Documents|CloudStorage)\//.test(uri);

const mayBeZip = ({ type }) => !type || /zip|octet-stream|\*/.test(type);

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * A CloudDrive over a folder that the user picks in their own drive app. That app does the upload.
 * The shelf "backups" is the folder itself, and the shelf "photos" is a folder inside it.
 */
export function createFolderDrive({ folder, files, storage, pause = sleep }) {
  const app = createDriveApp({ folder, files, pause });
  let pickedThisRun = false;

  async function withFolder(work) {
    const uri = await storage.getItem(FOLDER_KEY);
    if (!uri) throw new DriveError('auth', 'No drive folder is chosen');
    if (!folder.keepsGrants && !pickedThisRun)
      throw new DriveError('expired', 'Choose the drive folder again');
    if (!(await app.exists(uri)))
      throw new DriveError('auth', 'Sahul may no longer use the drive folder');
    try {
      return await work(uri);
    } catch (error) {
      throw new DriveError('network', `The drive could not be reached: ${error.message}`);
    }
  }

  /** Looks no further than the first file that is not a zip, as the folder may be the user's own. */
  async function hasSign(uri) {
    for (const { id, isFolder } of await app.list(uri)) {
      if (isFolder) return false;
      const file = await folder.describe(id);
      if (file.size === SIGN.text.length)
        return (await app.readBack(id, files.readText)) === SIGN.text;
      if (!mayBeZip(file)) return false;
    }
    return false;
  }

  /** There can be several, as two phones may each have made one. */
  async function photoFolders(uri) {
    const found = [];
    for (const id of JSON.parse(await storage.getItem(PHOTO_FOLDERS_KEY)) ?? [])
      if (await app.exists(id)) found.push(id);
    if (found.length) return found;
    for (const { id, name, isFolder } of await app.list(uri))
      if (isFolder && (name === PHOTO_FOLDER || (await hasSign(id)))) found.push(id);
    await storage.setItem(PHOTO_FOLDERS_KEY, JSON.stringify(found));
    return found;
  }

  async function makePhotoFolder(uri) {
    const { driveWork } = foldersOf(files);
    const sign = { name: SIGN.name, uri: `${driveWork}/${SIGN.name}`, size: SIGN.text.length };
    await files.makeFolder(driveWork);
    await files.writeText(sign.uri, SIGN.text);
    const id = await folder.makeFolder(uri, PHOTO_FOLDER);
    await app.handOver(id, sign);
    await storage.setItem(PHOTO_FOLDERS_KEY, JSON.stringify([id]));
    return id;
  }

  const placeFor = async (uri, shelf) =>
    shelf === 'photos' ? ((await photoFolders(uri))[0] ?? makePhotoFolder(uri)) : uri;

  return {
    async connect() {
      const last = await storage.getItem(FOLDER_KEY);
      const uri = await folder.pick(last);
      if (!uri) return false;
      if (!isInCloud(uri)) {
        refuse(
          'That folder is on this phone, so it would be lost with the phone. Pick a folder of your drive app. If the app offers none, use “Send a copy”.',
        );
      }
      if (uri !== last) await storage.removeItem(PHOTO_FOLDERS_KEY);
      await storage.setItem(FOLDER_KEY, uri);
      pickedThisRun = true;
      return true;
    },

    upload: (file) =>
      withFolder(async (uri) => {
        const id = await app.handOver(await placeFor(uri, file.shelf), file);
        // The new copy is safe by now. An old one that will not go is tried again next time.
        for (const old of file.replaces) if (old !== id) await folder.remove(old).catch(() => {});
        return id;
      }),

    list: (shelf) =>
      withFolder(async (uri) => {
        const entries = [];
        for (const place of shelf === 'photos' ? await photoFolders(uri) : [uri])
          entries.push(...(await app.list(place)));
        return (await app.describeFiles(entries)).filter(mayBeZip);
      }),

    download: (id, target) => withFolder(() => folder.copyOut(id, target)),

    disconnect: () => storage.removeItem(FOLDER_KEY),
  };
}
