// What the tests of backups, restores and upgrades share.
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { bytesOf } from '../../dev/standIns/files.js';
import { alertsOf, copiesOffPhone, isOverdue } from '../../src/services/backup/health.js';
import { foldersOf } from '../../src/services/folders.js';
import { createPhone } from './phone.js';

export const FORMAT_1 = readFileSync(new URL('../fixtures/format-1.zip', import.meta.url));
export const FORMAT_1_PARTS = unzipSync(FORMAT_1);
export const FORMAT_1_MANIFEST = JSON.parse(strFromU8(FORMAT_1_PARTS['manifest.json']));

export const overwritten = (bytes, value, from, to) => Uint8Array.from(bytes).fill(value, from, to);

export const copiesOn = async ({ backups }, shelf = 'backups') =>
  (await backups.local.listAll())[shelf];

export const numbersOn = async (...where) => (await copiesOn(...where)).map(({ number }) => number);

export const logOf = async ({ store }) =>
  (
    await store.getState().database.read((tx) => tx.all('SELECT * FROM backupLog ORDER BY rowid'))
  ).map(({ kind, result }) => `${kind} ${result}`);

/** A save that no date can refuse. */
export const changeBooks = ({ store }) =>
  store.getState().books.suppliers.save({ name: `Shop ${randomUUID().slice(0, 8)}` });

/** Each day, the books change and the app is opened. */
export async function workFor(days, { phone, services }) {
  for (let day = 0; day < days; day += 1) {
    phone.passDays(1);
    await changeBooks(services);
    await services.backups.onOpen();
  }
}

/** The kinds of alert that the screens would show. */
export async function alertsIn({ store, settings }) {
  const overdue = await store.getState().books.read(isOverdue, copiesOffPhone(settings.get()));
  return alertsOf(settings.get(), overdue).map(({ kind }) => kind);
}

/** Puts a file where the system's picker would, and gives its address. */
export async function picked({ device: { files } }, bytes) {
  const uri = `${files.cache}/${randomUUID()}`;
  await files.write(uri, new Blob([bytes]));
  return uri;
}

export const restoreFrom = async (services, source, watchers) =>
  services.restore(await services.inspectBackup(source, watchers));

export const lastSharedBy = async ({ shared, device }) =>
  bytesOf(await device.files.read(shared.at(-1)));

/** Gives a challan `count` more photos of `size` bytes, past what its form allows. */
export async function addPhotos({ device: { files }, store }, count, size) {
  const folder = foldersOf(files).photos;
  const grain = new Blob([randomBytes(size - 40)]);
  const names = Array.from({ length: count }, () => `${randomUUID()}.jpg`);
  await files.makeFolder(folder);
  for (const name of names) await files.write(`${folder}/${name}`, new Blob([name, grain]));
  await store.getState().database.write(async (tx) => {
    const challanId = await tx.value('SELECT id FROM challans');
    await tx.insertMany(
      'photos',
      names.map((name) => ({ challanId, name })),
    );
  });
  return names;
}

/** Flips one bit of an index, which leaves books that still open, read and save. */
export async function flipBit({ device: { sqlite } }, table) {
  await sqlite.dropConnections();
  const driver = await sqlite.open();
  const [{ end }] = await driver.all(
    `SELECT rootpage * page_size AS end FROM sqlite_schema, pragma_page_size
     WHERE name = 'sqlite_autoindex_${table}_1'`,
  );
  await driver.close();
  const bytes = readFileSync(sqlite.path);
  bytes[end - 10] ^= 1;
  writeFileSync(sqlite.path, bytes);
}

/** A phone as the first release left it: format-1 books, their photo and their settings. */
export async function format1Phone(options) {
  const phone = createPhone(options);
  const { sqlite, files, storage } = phone.device;
  const [name] = FORMAT_1_MANIFEST.photos;
  const { photos } = foldersOf(files);
  writeFileSync(sqlite.path, FORMAT_1_PARTS['sahul.db']);
  await files.makeFolder(photos);
  await files.write(`${photos}/${name}`, new Blob([FORMAT_1_PARTS[`photos/${name}`]]));
  await storage.setItem('sahul.settings', strFromU8(FORMAT_1_PARTS['settings.json']));
  return phone;
}

/** The bytes on the drive, leaving out the files whose ids are in `except`. */
export const bytesOnDrive = ({ driveStore }, except = new Set()) =>
  [...driveStore].reduce(
    (sum, [id, { blob }]) => sum + (blob && !except.has(id) ? blob.size : 0),
    0,
  );

/** The services of a new install that is connected to the same drive. */
export async function reinstall({ driveStore, at }, options = { folderDrive: true }) {
  const services = await createPhone({ ...options, driveStore, at }).start();
  await services.backups.cloud.connect();
  return services;
}
