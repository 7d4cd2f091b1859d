import { nameKeyOf } from '../../utils/text.js';
import { copy, flag, ID, NAME, STAMPS, UNIT } from './columns.js';

/** Format 1 compared names with their spaces, so each key is made again from its text. */
export async function renewKeys(tx, table, textColumn = 'name', keyColumn = 'nameKey') {
  const rows = await tx.all(
    `SELECT id, ${textColumn} AS text FROM ${table} WHERE ${textColumn} IS NOT NULL`,
  );
  await tx.run(
    `UPDATE ${table} SET ${keyColumn} = value ->> 1 FROM json_each(:keys)
     WHERE ${table}.id = value ->> 0`,
    { keys: rows.map(({ id, text }) => [id, nameKeyOf(text)]) },
  );
}

// A name's key is not unique: two names that format 1 told apart can now be the same.
export const names = {
  replaces: ['suppliers', 'materials'],
  tables: `
    CREATE TABLE suppliers (
      ${ID}, ${NAME}, phone TEXT, materialsSupplied TEXT, ${flag('gang')}, ${STAMPS}
    ) STRICT;
    CREATE TABLE materials (${ID}, ${NAME}, ${UNIT}, ${flag('isPreset')}, ${STAMPS}) STRICT;
    CREATE INDEX workersByName ON workers (nameKey);`,
  async fill(tx) {
    await tx.exec(`
      ${copy('old_suppliers', 'suppliers', 'id, name, nameKey, phone, materialsSupplied')}
      ${copy('old_materials', 'materials', 'id, name, nameKey, unit, unitName, isPreset')}`);
    for (const table of ['sites', 'workers', 'suppliers', 'materials']) await renewKeys(tx, table);
  },
  sameCounts: {
    sites: 'sites',
    workers: 'workers',
    siteWorkers: 'siteWorkers',
    suppliers: 'suppliers',
    materials: 'materials',
    backupLog: 'backupLog',
  },
};
