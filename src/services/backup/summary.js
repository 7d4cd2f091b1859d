import { SOURCES } from '../postings/sources.js';
import { booksBegan } from './format.js';

const rowsIn = (tables, where = '') =>
  tables.map((table) => `(SELECT count(*) FROM ${table} ${where})`).join(' + ');

/** What some books hold, in terms that a user can compare. `later` entries were saved after `at`. */
export async function summarise(tx, at) {
  const entries = Object.keys(SOURCES);
  const counts = await tx.get(
    `SELECT ${rowsIn(['sites'])} AS sites, ${rowsIn(['workers'])} AS workers,
       ${rowsIn(['suppliers'])} AS suppliers,
       ${rowsIn(['attendance'])} AS marks, ${rowsIn(['photos'])} AS photos,
       ${rowsIn(entries.filter((table) => table !== 'attendance'))} AS otherEntries,
       ${rowsIn(entries, 'WHERE updatedAt > :at')} AS later`,
    { at },
  );
  return {
    ...counts,
    siteList: await tx.all('SELECT id, name FROM sites ORDER BY nameKey'),
    isEmpty: !(await booksBegan(tx)),
  };
}
