// Entries that a wrong clock has left after today, at any site.
import { describeEntries, SOURCES } from '../postings/sources.js';

// Uses, counts and tallies move no money, so the day's totals do not show them.
export const HAS_ENTRIES_AHEAD = `(
  EXISTS (SELECT 1 FROM sites CROSS JOIN dayTotals WHERE siteId = sites.id AND date > :today)
  OR EXISTS (SELECT 1 FROM sites CROSS JOIN materials CROSS JOIN stockEntries
             WHERE siteId = sites.id AND materialId = materials.id AND date > :today)
  OR EXISTS (SELECT 1 FROM tallies WHERE date > :today))`;

const UNDATED = ['earlierFigures', 'openingBalances'];

export async function entriesAhead(tx) {
  const ahead = Object.keys(SOURCES)
    .filter((table) => !UNDATED.includes(table))
    .map(
      (table) => `SELECT '${table}' AS source, seq, date, siteId FROM ${table} WHERE date > :today`,
    );
  const rows = await tx.all(
    `SELECT *, (SELECT name FROM sites WHERE id = siteId) AS siteName
     FROM (${ahead.join(' UNION ALL ')}) ORDER BY date, seq`,
    { today: tx.today },
  );
  // A challan's lines open as their challan, which is listed already.
  return (await describeEntries(tx, rows)).filter(
    ({ kind, source }) => kind !== 'challan' || source === 'challans',
  );
}
