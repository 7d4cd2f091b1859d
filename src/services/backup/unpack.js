// Checks a backup from end to end in the cache. Nothing here touches the books.
import { SCHEMA_VERSION } from '../../db/migrations.js';
import { createStatements } from '../../db/statements.js';
import { formatBytes, sumOf } from '../../utils/numbers.js';
import { Refusal, refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { emptyFolder, foldersOf } from '../folders.js';
import { photoNamesIn } from '../photos.js';
import { PREFERENCE_RULES } from '../preferences.js';
import { APP_ID, countRecords, PARTS, portableSettings } from './format.js';

export const FAULTS = {
  notZip: 'This file is not a zip, so it is not a Sahul backup.',
  cutOff: 'This zip is cut off. It may not have finished downloading.',
  corrupt: 'This zip is damaged and cannot be unpacked.',
  foreign: 'This zip was not made by Sahul.',
  escapes: 'This zip names a file outside its own folder, so it is not safe to open.',
  newer: 'This backup was made by a newer Sahul. Update the app, then restore it.',
  noDatabase: 'This backup has no database in it.',
  emptyDatabase: 'The database in this backup is empty.',
  damagedDatabase: 'The database in this backup is damaged.',
  incomplete: 'This backup is missing its settings or some of its photos.',
};

const refuseAs = (fault) => (error) => {
  throw error instanceof Refusal ? error : new Refusal(fault);
};

const leavesFolder = (path) => /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..');
const isPhotoName = (name) => /^[\w-]+\.jpg$/.test(name);

async function needRoom(files, bytes) {
  const free = await files.freeSpace();
  if (bytes > free) {
    refuse(
      `This backup needs ${formatBytes(bytes)} of free space, and the phone has ${formatBytes(free)}.`,
    );
  }
}

async function extract({ files, zip }, source, archive, folder) {
  await needRoom(files, await files.size(source));
  // The zip library cannot read a picker's content:// address.
  await files.copy(source, archive);
  if (String.fromCharCode(...(await files.readStart(archive, 2))) !== 'PK') refuse(FAULTS.notZip);
  const entries = await zip.list(archive).catch(refuseAs(FAULTS.cutOff));
  if (entries.some(({ path }) => leavesFolder(path))) refuse(FAULTS.escapes);
  const sizes = new Map(entries.map(({ path, size }) => [path, size]));
  if (!sizes.has(PARTS.manifest)) refuse(FAULTS.foreign);
  // Once unpacked, and once more in its place.
  await needRoom(files, 2 * sumOf(entries, 'size'));
  await zip.unpack(archive, folder).catch(refuseAs(FAULTS.corrupt));
  await files.remove(archive);
  return sizes;
}

async function checkDatabase(device, uri, manifest) {
  const driver = await device.sqlite.openCopy(uri);
  try {
    const tx = createStatements(driver, device);
    const version = await tx.value('PRAGMA user_version');
    if (version > SCHEMA_VERSION) refuse(FAULTS.newer);
    if (version < 1) refuse(FAULTS.emptyDatabase);
    const counts = await countRecords(tx);
    const sound =
      (await tx.value('PRAGMA integrity_check')) === 'ok' &&
      !(await tx.get('PRAGMA foreign_key_check')) &&
      Object.keys({ ...counts, ...manifest.counts }).every(
        (table) => counts[table] === manifest.counts[table],
      ) &&
      (await photoNamesIn(tx)).every(isPhotoName);
    if (!sound) refuse(FAULTS.damagedDatabase);
    return (await tx.all('SELECT name FROM sites ORDER BY nameKey')).map(({ name }) => name);
  } finally {
    await driver.close();
  }
}

/** Unpacks and checks the backup at `source`, and says what it holds. */
export async function unpackBackup(device, source) {
  const { files } = device;
  const { unpacking } = foldersOf(files);
  const folder = `${unpacking}/books`;
  const readJson = async (name, fault) => {
    const text = await files.readText(`${folder}/${name}`);
    return Promise.resolve(text).then(JSON.parse).catch(refuseAs(fault));
  };
  await emptyFolder(files, unpacking);
  const sizes = await extract(device, source, `${unpacking}/books.zip`, folder);

  const manifest = await readJson(PARTS.manifest, FAULTS.foreign);
  if (manifest?.app !== APP_ID) refuse(FAULTS.foreign);
  if (manifest.schemaVersion > SCHEMA_VERSION) refuse(FAULTS.newer);
  if (!Array.isArray(manifest.photos) || Number.isNaN(Date.parse(manifest.at)))
    refuse(FAULTS.foreign);
  if (!sizes.has(PARTS.database)) refuse(FAULTS.noDatabase);
  if (sizes.get(PARTS.database) === 0) refuse(FAULTS.emptyDatabase);
  const siteNames = await checkDatabase(device, `${folder}/${PARTS.database}`, manifest).catch(
    refuseAs(FAULTS.damagedDatabase),
  );

  const { at, counts, photos } = manifest;
  const hasPhotos = photos.every(
    (name) => isPhotoName(name) && sizes.has(`${PARTS.photos}/${name}`),
  );
  if (!hasPhotos || !sizes.has(PARTS.settings)) refuse(FAULTS.incomplete);
  const settings = portableSettings({ ...(await readJson(PARTS.settings, FAULTS.incomplete)) });
  const preferences = field.peek(settings, PREFERENCE_RULES);
  if (Object.values(preferences).includes(null)) refuse(FAULTS.incomplete);
  return { folder, at, counts, photos, siteNames, settings: { ...settings, ...preferences } };
}
