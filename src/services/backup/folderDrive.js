import { refuse } from '../../utils/refusal.js';
import { emptyFolder, foldersOf } from '../folders.js';
import { DriveError } from './driveError.js';

const FOLDER_KEY = 'sahul.driveFolder';

/** Android's own providers are the phone's storage. On iOS, drive apps live under two folders. */
const isInCloud = (uri) =>
  uri.startsWith('content://')
    ? !/^content:\/\/com\.android\./.test(uri)
    : /\/Library\/(Mobile(%20| )Documents|CloudStorage)\//.test(uri);

/** A CloudDrive over a folder that the user picks in their own drive app. That app does the upload. */
export function createFolderDrive({ folder, files, storage }) {
  let pickedThisRun = false;

  async function withFolder(work) {
    const uri = await storage.getItem(FOLDER_KEY);
    if (!uri) throw new DriveError('auth', 'No drive folder is chosen');
    if (!folder.keepsGrants && !pickedThisRun)
      throw new DriveError('expired', 'Choose the drive folder again');
    if (!(await folder.isGranted(uri)))
      throw new DriveError('auth', 'Sahul may no longer use the drive folder');
    try {
      return await work(uri);
    } catch (error) {
      throw new DriveError('network', `The drive app did not answer: ${error.message}`);
    }
  }

  async function handOver(uri, file) {
    const before = (await folder.list(uri)).map(({ id }) => id);
    const arrived = async () => (await folder.list(uri)).filter(({ id }) => !before.includes(id));
    try {
      await folder.copyInto(uri, file.uri);
      // A provider may hide a file's name behind an id, so the copy is known by its size.
      const copy = (await arrived()).find(({ size }) => size === file.size);
      if (!copy) throw new Error('the copy is not the size of the backup');
      return { id: copy.id, before };
    } catch (error) {
      for (const { id, name } of await arrived()) if (name === file.name) await folder.remove(id);
      throw error;
    }
  }

  return {
    async connect() {
      const uri = await folder.pick(await storage.getItem(FOLDER_KEY));
      if (!uri) return false;
      if (!isInCloud(uri)) {
        refuse(
          'That folder is on this phone, so it would be lost with the phone. Pick a folder of your drive app. If the app offers none, use “Send a copy”.',
        );
      }
      await storage.setItem(FOLDER_KEY, uri);
      pickedThisRun = true;
      return true;
    },

    upload: (file) =>
      withFolder(async (uri) => {
        const { id, before } = await handOver(uri, file);
        // The new copy is safe by now. An old one that will not go is tried again next time.
        for (const old of file.replaces)
          if (before.includes(old)) await folder.remove(old).catch(() => {});
        return id;
      }),

    // A name with some other extension is surely not a backup. An opaque id may be one.
    list: () =>
      withFolder(async (uri) =>
        (await folder.list(uri)).filter(({ name }) => !/\.(?!zip$)\w{2,4}$/i.test(name)),
      ),

    download: (id) =>
      withFolder(async () => {
        const { downloads } = foldersOf(files);
        await emptyFolder(files, downloads);
        await folder.copyOut(id, `${downloads}/backup.zip`);
        return `${downloads}/backup.zip`;
      }),

    disconnect: () => storage.removeItem(FOLDER_KEY),
  };
}
