// What a backup holds. docs/backup.md describes it.
import { preferencesIn } from '../preferences.js';

export const APP_ID = 'app.sahul.ledger';
export const PARTS = {
  manifest: 'manifest.json',
  settings: 'settings.json',
  database: 'sahul.db',
  photos: 'photos',
};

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
