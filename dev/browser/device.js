import { wrap } from 'comlink';
import { basics } from '../../src/device/basics.js';
import { createFakeDrive } from '../cloudDrive.fake.js';
import { createFiles } from '../standIns/files.js';
import { behaviourOf } from './behaviour.js';
import { createPrinter, createSharing } from './output.js';
import { createCamera, pickDate, pickFile } from './pickers.js';
import { createBrowserSqlite } from './sqlite.js';
import { driveStore, phoneStore } from './stores.js';

const files = createFiles(phoneStore, {
  freeSpace: () => (behaviourOf('disk') === 'full' ? 0 : 2 ** 34),
});
const zipWorker = wrap(new Worker(new URL('./zipWorker.js', window.location.href)));

export const device = {
  ...basics,
  sqlite: createBrowserSqlite(files),
  files: { ...files, pick: () => pickFile(files) },
  zip: Object.fromEntries(
    ['pack', 'list', 'unpack'].map((name) => [name, (...paths) => zipWorker[name](...paths)]),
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
  cloudDrive: createFakeDrive({
    ...basics,
    files,
    store: driveStore,
    behaviour: () => behaviourOf('drive'),
  }),
};
