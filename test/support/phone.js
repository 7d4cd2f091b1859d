// A phone for Node: real SQLite in a file, real zips, and stand-ins that a test can steer.
import { randomUUID } from 'node:crypto';
import { createFakeDrive } from '../../dev/cloudDrive.fake.js';
import { createNodeSqlite } from '../../dev/node/sqlite.js';
import { createMemoryStorage } from '../../dev/node/storage.js';
import { createFiles } from '../../dev/standIns/files.js';
import { createZip } from '../../dev/standIns/zip.js';
import { openServices } from '../../src/services/services.js';

export function createPhone({ at = new Date('2026-03-14T10:00'), driveStore = new Map() } = {}) {
  const phone = {
    at,
    drive: 'working',
    online: true,
    freeSpace: 2 ** 34,
    driveStore,
    disk: new Map(),
    shared: [],
  };
  const files = createFiles(phone.disk, { freeSpace: () => phone.freeSpace });
  const clock = { now: () => phone.at, newId: randomUUID };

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
    storage: createMemoryStorage(),
    network: { isOnline: async () => phone.online },
    sharing: { shareFile: async (uri) => void phone.shared.push(uri) },
    cloudDrive: createFakeDrive({
      ...clock,
      files,
      store: driveStore,
      behaviour: () => phone.drive,
      slowMs: 50,
    }),
    camera: {
      askPermission: async () => true,
      take: async () => ({ uri: `${files.cache}/shot.jpg` }),
      pending: async () => null,
      isWaiting: () => false,
      withDecoded: (_, work) => work({ width: 4000, height: 3000, save: savePicture }),
    },
  };

  /** Opens the app, as after a kill if it was running. */
  phone.start = async (device = phone.device) => {
    await phone.device.sqlite.dropConnections();
    return openServices(device);
  };
  phone.passDays = (days) => (phone.at = new Date(phone.at.getTime() + days * 86_400_000));
  return phone;
}
