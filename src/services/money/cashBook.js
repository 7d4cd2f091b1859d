import { ENTRY_KINDS } from '../../constants/entries.js';
import { earlierOf } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { namesakesAt } from '../namesakes.js';
import { describeEntries } from '../postings/sources.js';
import { siteTotals } from '../postings/totals.js';
import { bounded } from '../records.js';
import { OLDER_ROWS, pageOf } from './search.js';

/** Money in and out of a site in a range, in one `mode` or in all. */
export async function cashTotals(tx, { siteId, from, to, mode }) {
  async function flowIn(range) {
    const byMode = await siteTotals(tx, { siteId, ...range }, 'mode');
    const rows = byMode.filter((row) => !mode || row.mode === mode);
    const [moneyIn, moneyOut] = [sumOf(rows, 'moneyIn'), sumOf(rows, 'moneyOut')];
    return { moneyIn, moneyOut, net: moneyIn - moneyOut };
  }
  const { net, ...flow } = await flowIn({ from, to });
  const broughtForward = from ? (await flowIn({})).net - (await flowIn({ from })).net : 0;
  return { broughtForward, ...flow, balance: broughtForward + net };
}

/** A page of the cash book, newest first, with the balance after each entry. */
export async function cashBookPage(tx, input) {
  const { siteId, mode = null, offset } = input;
  const range = bounded(input);
  // A refund alone does not make a balance mean anything. The site's own span spares other sites' rows.
  const span = tx.get(
    `SELECT (SELECT min(date) FROM dayTotals WHERE siteId = :siteId AND date >= :from) AS firstDay,
       (SELECT max(date) FROM dayTotals WHERE siteId = :siteId) AS lastDay,
       EXISTS (SELECT 1 FROM cashEntries WHERE siteId = :siteId AND kind <> 'takenOut'
                 AND mode = coalesce(:mode, mode)) AS isFunded,
       EXISTS (SELECT 1 FROM siteTotals WHERE siteId = :siteId AND moneyIn + moneyOut > 0) AS hasAny`,
    { siteId, mode, ...range },
  );
  const [{ firstDay, lastDay, isFunded, hasAny }, totals, namesakes] = await together([
    span,
    !offset && cashTotals(tx, input),
    namesakesAt(tx, input),
  ]);

  async function readRows(after) {
    const rows = await tx.all(
      `SELECT source, seq, date, cash, abs(cash) AS amount, mode, workerId
       FROM postings INDEXED BY cashInOrder CROSS JOIN accounts ON number = account
       WHERE cash <> 0 AND siteId = :siteId AND mode = coalesce(:mode, mode) AND ${OLDER_ROWS}`,
      { ...after, siteId, mode, from: firstDay },
    );
    let balance = offset ? offset.balance - offset.cash : totals.balance;
    for (const row of rows) {
      row.balance = balance;
      balance -= row.cash;
    }
    return (await describeEntries(tx, rows)).map((row) => ({
      ...row,
      name: namesakes.get(row.workerId) ?? row.name,
    }));
  }

  const page = await pageOf(
    { ...input, to: earlierOf(range.to, lastDay ?? range.to) },
    readRows,
    ({ kind, name, detail, note }) => [ENTRY_KINDS[kind].label, name, detail, note],
  );
  return { ...totals, ...page, isFunded: Boolean(isFunded), hasNone: !hasAny };
}

export const cashBook = { reads: { totals: cashTotals, page: cashBookPage }, saves: {} };
