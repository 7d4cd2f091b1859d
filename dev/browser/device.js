import { wrap } from 'comlink';
import { basics } from '../../src/device/basics.js';
import { createFolderDrive } from '../../src/services/backup/folderDrive.js';
import { createDriveFolder } from '../standIns/driveFolder.js';
import { createFiles } from '../standIns/files.js';
import { behaviourOf } from './behaviour.js';
import { createPrinter, createSharing } from './output.js';
import { createCamera, pickDate, pickFile } from './pickers.js';
import { createBrowserSqlite } from './sqlite.js';
import { driveStore, phoneStore } from './stores.js';

const NEARLY_FULL_BYTES = 100_000;
let capacity = null;

/** A disk that is nearly full gains whatever is deleted from it. */
async function freeSpace() {
  if (behaviourOf('disk') !== 'nearlyFull') {
    capacity = null;
    return behaviourOf('disk') === 'full' ? 0 : 2 ** 34;
  }
  const used = await files.bytesUsed();
  capacity ??= used + NEARLY_FULL_BYTES;
  return Math.max(capacity - used, 0);
}

const files = createFiles(phoneStore, { freeSpace });
const zipWorker = wrap(new Worker(new URL('./zipWorker.js', window.location.href)));

export const device = {
  ...basics,
  sqlite: createBrowserSqlite(files),
  files: { ...files, pick: () => pickFile(files) },
  zip: Object.fromEntries(
    ['pack', 'packFiles', 'list', 'unpack'].map((name) => [
      name,
      (...paths) => zipWorker[name](...paths),
    ]),
  ),
  camera: createCamera(files),
  printer: createPrinter(files),
  sharing: createSharing(files),
  lock: {
    hideFromSwitcher: async () => {},
    hasPasscode: async () => behaviourOf('passcode') === 'set',
    authenticate: async () => behaviourOf('unlock'),
  },
  pickDate,
  closeDatePicker: () => {},
  cloudDrive: createFolderDrive({
    files,
    storage: basics.storage,
    folder: createDriveFolder({
      ...basics,
      files,
      store: driveStore,
      behaviour: () => behaviourOf('drive'),
      picker: () => behaviourOf('folderPicker'),
    }),
  }),
};
