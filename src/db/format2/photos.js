import { copy, ID, STAMPS } from './columns.js';

const OWNERS = { challanId: 'challans', khataEntryId: 'khataEntries', expenseId: 'expenses' };
const forOwners = (sql) => Object.entries(OWNERS).map(([column, table]) => sql(column, table));

export const photos = {
  replaces: [],
  tables: `
    CREATE TABLE photos (
      ${ID}, name TEXT NOT NULL UNIQUE,
      ${forOwners((column, table) => `${column} TEXT REFERENCES ${table} (id) ON DELETE CASCADE`)},
      ${STAMPS},
      CHECK (${forOwners((column) => `(${column} IS NOT NULL)`).join(' + ')} = 1)
    ) STRICT;
    ${forOwners(
      (column, table) =>
        `CREATE INDEX ${table}Photos ON photos (${column}) WHERE ${column} IS NOT NULL;`,
    ).join('\n')}`,
  fill: (tx) =>
    tx.exec(
      copy('old_deliveries WHERE challanPhoto IS NOT NULL', 'photos', 'id', {
        name: 'challanPhoto',
        challanId: 'id',
      }),
    ),
  sameCounts: { 'deliveries WHERE challanPhoto IS NOT NULL': 'photos' },
};
