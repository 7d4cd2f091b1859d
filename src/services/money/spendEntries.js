import { sumOf } from '../../utils/numbers.js';
import { counted } from '../../utils/text.js';
import { describeEntries } from '../postings/sources.js';
import { siteTotals } from '../postings/totals.js';
import { bounded, readPage } from '../records.js';

const OF_ITEM = 'head = :head AND item IN (SELECT value FROM json_each(:spellings))';
const DAYS_AT_ONCE = 14;

/** A day's marks are many and alike, so they are one row, which opens that day's sheet. */
const dayOfMarks =
  (siteId) =>
  ({ date, cost, heads }) => ({
    kind: 'mark',
    date,
    cost,
    detail: counted(heads, 'worker'),
    params: { siteId, date },
  });

async function entriesOn(tx, scope, days) {
  const rows = await tx.all(
    `SELECT source, seq, date, sum(cost) AS cost
     FROM json_each(:days) CROSS JOIN accounts CROSS JOIN postings
     WHERE siteId = :siteId AND account = number AND date = value AND ${OF_ITEM}
     GROUP BY date, seq HAVING sum(cost) <> 0 ORDER BY date DESC, seq DESC`,
    { ...scope, days: days.map(({ date }) => date) },
  );
  return describeEntries(tx, rows);
}

/** A page of the entries that make up an item of spend, newest first. */
export async function spendEntries(tx, { offset, ...scope }) {
  const { rows: days, next } = await readPage(
    tx,
    `SELECT date, sum(cost) AS cost, sum(heads) AS heads FROM dayTotals
     WHERE siteId = :siteId AND date BETWEEN :from AND :to AND cost <> 0 AND ${OF_ITEM}
     GROUP BY date ORDER BY date DESC`,
    { ...scope, ...bounded(scope) },
    { offset, limit: DAYS_AT_ONCE },
  );
  const totals = (await siteTotals(tx, scope, 'head, item')).filter(
    ({ head, item }) => head === scope.head && scope.spellings.includes(item),
  );
  const rows = scope.spellings.includes('marks')
    ? days.map(dayOfMarks(scope.siteId))
    : await entriesOn(tx, scope, days);
  return { rows, next, total: sumOf(totals, 'cost') };
}
