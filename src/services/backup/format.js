// What a backup holds. docs/backup.md describes it.
import { createStatements } from '../../db/statements.js';
import { photoNamesIn } from '../photos.js';
import { preferencesIn } from '../preferences.js';

export const APP_ID = 'app.sahul.ledger';
export const PARTS = {
  manifest: 'manifest.json',
  settings: 'settings.json',
  database: 'sahul.db',
  photos: 'photos',
};

/** Photos that total this much are stored once for all backups, not inside each. */
export const MANY_PHOTO_BYTES = 20e6;

export const isPhotoName = (name) => /^[\w-]+\.jpg$/.test(name);

/** The lock and the drive connection belong to the phone, so they stay out. */
export const portableSettings = (settings) => ({
  ...preferencesIn(settings),
  activeSiteId: settings.activeSiteId ?? null,
});

export async function countRecords(tx) {
  const tables = await tx.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB '*[^A-Za-z]*' ORDER BY name",
  );
  return tx.get(
    `SELECT ${tables.map(({ name }) => `(SELECT count(*) FROM "${name}") AS "${name}"`)}`,
  );
}

/** When the first site, worker or supplier was entered. Null for empty books. */
export const booksBegan = (tx) =>
  tx.value(
    `SELECT min(createdAt) FROM (SELECT createdAt FROM sites
       UNION ALL SELECT createdAt FROM workers UNION ALL SELECT createdAt FROM suppliers)`,
  );

export const formatOf = (tx) => tx.value('PRAGMA user_version');

/** The id of the books' state. Null if they have changed since a backup gave them one. */
export const revisionOf = async (tx) =>
  (await formatOf(tx)) > 1 ? tx.value('SELECT id FROM revision') : null;

export async function giveRevision(tx, id) {
  if ((await formatOf(tx)) > 1)
    await tx.run('INSERT INTO revision SELECT :id WHERE NOT EXISTS (SELECT 1 FROM revision)', {
      id,
    });
}

export const isSound = async (tx) =>
  (await tx.value('PRAGMA integrity_check')) === 'ok' &&
  !(await tx.get('PRAGMA foreign_key_check')) &&
  (await photoNamesIn(tx)).every(isPhotoName);

/** Reads the database file at `uri`. */
export async function readCopy(device, uri, read) {
  const driver = await device.sqlite.openCopy(uri);
  try {
    return await read(createStatements(driver, device));
  } finally {
    await driver.close();
  }
}

export const writeManifest = (files, folder, facts) =>
  files.writeText(`${folder}/${PARTS.manifest}`, JSON.stringify({ app: APP_ID, ...facts }));

export const writeSettings = (files, folder, settings) =>
  files.writeText(`${folder}/${PARTS.settings}`, JSON.stringify(portableSettings(settings)));
