// A khata as it is read: at one site, or with no `siteId` at all sites together, as the supplier keeps it.
import { LAST_DAY } from '../../utils/dates.js';
import { together } from '../../utils/together.js';
import { describeEntries } from '../postings/sources.js';
import { readPage } from '../records.js';
import { balanceOn, eveOf, supplierAccounts } from './balances.js';
import { talliesIn } from './tallies.js';

// Each account is already in order, so SQLite merges them without reading further than it must.
const rowsOf = (accounts) =>
  `${accounts
    .map(
      ({ account }) => `SELECT date, seq, account, source, owed, mode FROM postings
        WHERE account = ${account} AND date > :eve AND date <= :to AND owed IS NOT NULL`,
    )
    .join(' UNION ALL ')} ORDER BY date DESC, seq DESC`;

/** A page of a khata, newest first, with the balance after each entry, and the range's `tallies`. */
export async function khataPage(tx, { siteId = null, supplierId, from, to, ...page }) {
  const scope = { siteId, supplierId };
  const range = { eve: eveOf(from), to: to || LAST_DAY };
  const accounts = await supplierAccounts(tx, scope);
  const sql = rowsOf(accounts);
  const {
    found: { rows, next },
    passed,
    ...figures
  } = await together({
    found: readPage(tx, sql, range, page),
    passed: page.offset
      ? tx.value(`SELECT sum(owed) FROM (${sql} LIMIT :offset)`, { ...range, ...page })
      : 0,
    broughtForward: balanceOn(tx, { ...scope, date: range.eve }),
    closing: balanceOn(tx, { ...scope, date: range.to }),
    tallies: talliesIn(tx, { ...scope, from, to }),
  });
  const siteNames = new Map(accounts.map(({ account, siteName }) => [account, siteName]));
  let balanceBefore = figures.closing - passed;
  const entries = rows.map(({ account, ...row }, index) => {
    const balance = balanceBefore;
    balanceBefore -= row.owed;
    return {
      ...row,
      balance,
      amount: Math.abs(row.owed),
      // A row of nothing is a bill that waits for its rate, or a return of such goods.
      isCredit: row.owed > 0 || row.source === 'challans',
      isOldest: next === null && index === rows.length - 1,
      siteName: siteId ? null : siteNames.get(account),
    };
  });
  return { rows: await describeEntries(tx, entries), next, ...figures };
}

/** The rows read so far, with each tally drawn across them after the last entry of its day. */
export function withTallies({ rows, tallies }) {
  const oldest = rows.at(-1);
  const reached = tallies.filter(({ date }) => !oldest || oldest.isOldest || date >= oldest.date);
  return [...reached.map((tally) => ({ ...tally, kind: 'tally' })), ...rows].sort(
    (a, b) => (a.date < b.date) - (a.date > b.date),
  );
}
