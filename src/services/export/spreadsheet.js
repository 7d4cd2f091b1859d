// Hands the export its rows a month at a time, so that large books never sit in memory whole.
import { FIRST_DAY, shiftDay } from '../../utils/dates.js';
import { balanceOn, eveOf, supplierBalances } from '../khata/balances.js';
import { cashTotals } from '../money/cashBook.js';
import { earlierAt } from '../money/earlier.js';
import { gangTotals, itemNamer } from '../money/spend.js';
import { bounded } from '../records.js';
import { workRows } from '../works/figures.js';
import { FEEDS, SHARED_FEEDS } from './feeds.js';

async function stretchesOf(tx, scope) {
  const range = bounded(scope);
  const months = await tx.all(
    `SELECT DISTINCT substr(date, 1, 8) || '01' AS start FROM dayTotals
     WHERE siteId = :siteId AND start > :from AND date <= :to ORDER BY start`,
    { ...scope, ...range },
  );
  return [{ start: range.from }, ...months].map(({ start }, index) => ({
    siteId: scope.siteId,
    from: start,
    to: months[index] ? shiftDay(months[index].start, -1) : range.to,
  }));
}

async function khataOpenings(tx, { siteId, from }) {
  const rows = [];
  for (const { supplierId, name, openingDate } of await supplierBalances(tx, { siteId })) {
    const owed = await balanceOn(tx, { siteId, supplierId, date: eveOf(from) });
    if (owed) rows.push({ name, owed, date: from ?? openingDate, opens: { from } });
  }
  return rows;
}

async function readSite(tx, site, range, take) {
  const scope = { siteId: site.id, ...range };
  // What lies before every entry is dated at the site's start, which a spreadsheet can read.
  const give = (feed, rows) =>
    take(
      feed,
      rows.map((row) => ({
        ...row,
        site,
        date: row.date === FIRST_DAY ? site.startDate : row.date,
      })),
    );
  const describeItem = await itemNamer(tx);
  let { broughtForward: balance } = await cashTotals(tx, scope);
  const finishing = {
    cash: (row) => ({ ...row, balance: (balance += row.cash) }),
    spend: (row) => ({ date: range.to ?? tx.today, ...row, ...describeItem(row.item) }),
  };

  await give('sites', [{ ...(await earlierAt(tx, site.id)) }]);
  await give('khata', await khataOpenings(tx, scope));
  for (const stretch of await stretchesOf(tx, scope)) {
    for (const [feed, readFeed] of Object.entries(FEEDS)) {
      const rows = await readFeed(tx, stretch);
      await give(feed, finishing[feed] ? rows.map(finishing[feed]) : rows);
    }
  }
  await give('spend', (await gangTotals(tx, scope)).map(finishing.spend));
  // A work is judged on all that it took, so dates do not cut it.
  await give('works', await workRows(tx, scope));
}

/** Calls `take(feed, rows)` with every entry of a site, or with no `siteId` of all, oldest first. */
async function read(tx, { siteId = null, from, to, take }) {
  const scope = { siteId, ...bounded({ from, to }) };
  const sites = await tx.all(
    'SELECT * FROM sites WHERE id = coalesce(:siteId, id) ORDER BY nameKey',
    scope,
  );
  for (const site of sites) await readSite(tx, site, { from, to }, take);
  for (const [feed, readFeed] of Object.entries(SHARED_FEEDS))
    await take(feed, await readFeed(tx, scope));
}

export const spreadsheet = { reads: { read }, saves: {} };
