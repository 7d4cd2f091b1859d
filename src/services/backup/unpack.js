// Checks a backup from end to end in the cache. Nothing here touches the books.
import { SCHEMA_VERSION } from '../../db/migrations.js';
import { sumOf } from '../../utils/numbers.js';
import { Refusal, refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { photoNamesIn } from '../photos.js';
import { PREFERENCE_RULES } from '../preferences.js';
import {
  APP_ID,
  countRecords,
  formatOf,
  isPhotoName,
  isSound,
  PARTS,
  portableSettings,
  readCopy,
} from './format.js';

export const FAULTS = {
  notZip: 'This file is not a zip, so it is not a Sahul backup.',
  cutOff: 'This zip is cut off. It may not have finished downloading.',
  corrupt: 'This zip is damaged and cannot be unpacked.',
  foreign: 'This zip was not made by Sahul.',
  several: 'This zip holds several backups. Unzip it, then choose one of them.',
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
const addressIn = (folder, steps) => [folder, ...steps.map(encodeURIComponent)].join('/');

async function readJson(files, uri, fault) {
  const text = await files.readText(uri);
  return Promise.resolve(text).then(JSON.parse).catch(refuseAs(fault));
}

/** The steps to the manifest, or to a backup's own zip: people zip a backup again, folder and all. */
function findBackup(entries) {
  const paths = entries.map(({ path }) => path.split('/'));
  const [found] = [/^manifest\.json$/, /^Sahul.*\.zip$/i]
    .map((name) => paths.filter((steps) => name.test(steps.at(-1))))
    .filter((matches) => matches.length);
  if (!found) refuse(FAULTS.foreign);
  return found.length > 1 ? refuse(FAULTS.several) : found[0];
}

async function extract(device, archive, folder, needRoom, isInner = false) {
  const { files, zip } = device;
  if (String.fromCharCode(...(await files.readStart(archive, 2))) !== 'PK') refuse(FAULTS.notZip);
  const entries = await zip.list(archive).catch(refuseAs(FAULTS.cutOff));
  if (entries.some(({ path }) => leavesFolder(path))) refuse(FAULTS.escapes);
  const steps = findBackup(entries);
  await needRoom?.(sumOf(entries, 'size'));
  await zip.unpack(archive, folder).catch(refuseAs(FAULTS.corrupt));
  if (steps.at(-1) === PARTS.manifest) return addressIn(folder, steps.slice(0, -1));
  if (isInner) refuse(FAULTS.foreign);
  return extract(device, addressIn(folder, steps), `${folder}-inner`, needRoom, true);
}

/** Unpacks one of Sahul's zips below `work`. `needRoom(bytes)` runs before anything is written. */
export async function unpack(device, source, work, needRoom) {
  const { files } = device;
  // The zip library cannot read a picker's content:// address.
  const archive = source.startsWith('file://') ? source : `${work}/picked.zip`;
  if (archive !== source) {
    await needRoom?.(await files.size(source));
    await files.copy(source, archive);
  }
  const folder = await extract(device, archive, `${work}/unpacked`, needRoom);
  if (archive !== source) await files.remove(archive);

  const manifest = await readJson(files, `${folder}/${PARTS.manifest}`, FAULTS.foreign);
  if (manifest?.app !== APP_ID) refuse(FAULTS.foreign);
  if (manifest.schemaVersion > SCHEMA_VERSION) refuse(FAULTS.newer);
  const { photos, photosApart = [], at } = manifest;
  if (![photos, photosApart].every(Array.isArray) || Number.isNaN(Date.parse(at)))
    refuse(FAULTS.foreign);
  if (![...photos, ...photosApart].every(isPhotoName)) refuse(FAULTS.incomplete);
  return { folder, manifest: { ...manifest, photosApart, at: new Date(at).toISOString() } };
}

/** Books that were set aside unread have no `counts`. */
async function checkDatabase(tx, { counts: declared }) {
  const version = await formatOf(tx);
  if (version > SCHEMA_VERSION) refuse(FAULTS.newer);
  if (version < 1) refuse(FAULTS.emptyDatabase);
  const counts = await countRecords(tx);
  const differs = (table) => counts[table] !== declared[table];
  if (!(await isSound(tx)) || (declared && Object.keys({ ...counts, ...declared }).some(differs)))
    refuse(FAULTS.damagedDatabase);
  return photoNamesIn(tx);
}

/** Checks an unpacked backup, and gives its `settings` and the `photos` that its books name. */
export async function checkBackup(device, { folder, manifest }) {
  const { files } = device;
  const parts = await files.list(folder);
  const database = `${folder}/${PARTS.database}`;
  if (!parts.includes(PARTS.database)) refuse(FAULTS.noDatabase);
  if ((await files.size(database)) === 0) refuse(FAULTS.emptyDatabase);
  const photos = await readCopy(device, database, (tx) => checkDatabase(tx, manifest)).catch(
    refuseAs(FAULTS.damagedDatabase),
  );

  const inside = new Set(await files.list(`${folder}/${PARTS.photos}`));
  if (!manifest.photos.every((name) => inside.has(name)) || !parts.includes(PARTS.settings))
    refuse(FAULTS.incomplete);
  const settings = portableSettings({
    ...(await readJson(files, `${folder}/${PARTS.settings}`, FAULTS.incomplete)),
  });
  const preferences = field.peek(settings, PREFERENCE_RULES);
  if (Object.values(preferences).includes(null)) refuse(FAULTS.incomplete);
  return { photos, settings: { ...settings, ...preferences } };
}
