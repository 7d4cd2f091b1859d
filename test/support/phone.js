// A phone for Node: real SQLite in a file, real zips, and stand-ins that a test can steer.
import { randomUUID } from 'node:crypto';
import { createFakeDrive } from '../../dev/cloudDrive.fake.js';
import { createNodeSqlite } from '../../dev/node/sqlite.js';
import { createMemoryStorage } from '../../dev/node/storage.js';
import { createDriveFolder } from '../../dev/standIns/driveFolder.js';
import { createFiles } from '../../dev/standIns/files.js';
import { createZip } from '../../dev/standIns/zip.js';
import { createFolderDrive } from '../../src/services/backup/folderDrive.js';
import { openServices } from '../../src/services/services.js';

/** Its drive is the fake one, or with `folderDrive` the app's own over a stand-in folder. */
export function createPhone({
  at = new Date('2026-03-14T10:00'),
  driveStore = new Map(),
  folderDrive,
} = {}) {
  const phone = {
    at,
    drive: 'working',
    online: true,
    picker: 'drive',
    capacity: null,
    driveStore,
    disk: new Map(),
    shared: [],
  };
  const files = createFiles(phone.disk, {
    freeSpace: async () =>
      phone.capacity === null ? 2 ** 34 : phone.capacity - (await files.bytesUsed()),
  });
  const clock = { now: () => phone.at, newId: randomUUID };
  const storage = createMemoryStorage();
  const drive = { ...clock, files, store: driveStore, behaviour: () => phone.drive, slowMs: 50 };
  phone.driveFolder = createDriveFolder({ ...drive, picker: () => phone.picker });

  async function savePicture() {
    const uri = `${files.cache}/${randomUUID()}.jpg`;
    await files.writeText(uri, `picture ${uri}`);
    return uri;
  }

  phone.device = {
    ...clock,
    files,
    zip: createZip(files),
    sqlite: createNodeSqlite(files),
    storage,
    network: { isOnline: async () => phone.online },
    sharing: { shareFile: async (uri) => void phone.shared.push(uri) },
    cloudDrive: folderDrive
      ? createFolderDrive({ folder: phone.driveFolder, files, storage, pause: async () => {} })
      : createFakeDrive(drive),
    camera: {
      askPermission: async () => true,
      take: async () => ({ uri: `${files.cache}/shot.jpg` }),
      pending: async () => null,
      isWaiting: () => false,
      withDecoded: (_, work) => work({ width: 4000, height: 3000, save: savePicture }),
    },
  };

  /** Opens the app, as after a kill if it was running. */
  phone.start = async (device = phone.device, watchers) => {
    await phone.device.sqlite.dropConnections();
    return openServices(device, watchers);
  };
  /** Fills the phone until only `bytes` are free. */
  phone.leaveFree = async (bytes) => (phone.capacity = (await files.bytesUsed()) + bytes);
  phone.passDays = (days) => (phone.at = new Date(phone.at.getTime() + days * 86_400_000));
  return phone;
}
