// Format 2. Saved books depend on every word in this folder: change the schema with a new step.
import { attendance } from './attendance.js';
import { challans } from './challans.js';
import { khata } from './khata.js';
import { money } from './money.js';
import { names } from './names.js';
import { photos } from './photos.js';
import { postings } from './postings.js';
import { revision } from './revision.js';
import { stock } from './stock.js';
import { wages } from './wages.js';
import { works } from './works.js';

/**
 * Each part `replaces` some of format 1's tables, which wait as `old_…` while it creates its
 * `tables` and `fill`s them. `sameCounts` pairs rows of format 1 with what they must become.
 */
const PARTS = [
  revision,
  postings,
  names,
  attendance,
  wages,
  challans,
  stock,
  works,
  khata,
  money,
  photos,
];

const REPLACED = PARTS.flatMap(({ replaces }) => replaces);

async function setOldTablesAside(tx) {
  const indexes = await tx.all(
    `SELECT name FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL
       AND tbl_name IN (SELECT value FROM json_each(:tables))`,
    { tables: REPLACED },
  );
  // The legacy rename leaves other tables' foreign keys naming the table that is about to be made.
  await tx.exec(`
    ${indexes.map(({ name }) => `DROP INDEX "${name.replaceAll('"', '""')}";`).join('')}
    PRAGMA legacy_alter_table = ON;
    ${REPLACED.map((table) => `ALTER TABLE ${table} RENAME TO old_${table};`).join('')}
    PRAGMA legacy_alter_table = OFF;`);
}

export const format2 = {
  sameCounts: Object.assign({}, ...PARTS.map(({ sameCounts }) => sameCounts)),
  async run(tx, onProgress) {
    await setOldTablesAside(tx);
    await tx.exec(PARTS.map(({ tables }) => tables).join('\n'));
    for (const [index, { fill }] of PARTS.entries()) {
      await fill?.(tx);
      onProgress((index + 1) / PARTS.length);
    }
    await tx.exec(REPLACED.map((table) => `DROP TABLE old_${table};`).join(''));
  },
};
