// Debits clear the oldest credits first, so what is still owed is always the newest credits.
import { AGE_BUCKETS } from '../../constants/kinds.js';
import { daysBetween, FIRST_DAY, LAST_DAY, shiftDay } from '../../utils/dates.js';
import { accountOf } from '../postings/totals.js';
import { KHATA_ROWS, supplierAccount } from './balances.js';

const IS_CREDIT = `owed > 0 AND date > '${FIRST_DAY}'`;

/** An account, and what is owed in each of the age buckets, newest first. */
export async function ageing(tx, { siteId, supplierId }) {
  const account = await supplierAccount(tx, { siteId, supplierId });
  const { balance, startDate } = account;
  const edges = AGE_BUCKETS.map(({ upTo }) =>
    upTo === Infinity ? FIRST_DAY : shiftDay(tx.today, -upTo),
  );
  const credits = await tx.all(
    `SELECT (SELECT coalesce(sum(owed), 0) FROM postings
             WHERE ${KHATA_ROWS} AND ${IS_CREDIT} AND date >= value ->> 0 AND date < value ->> 1) AS billed
     FROM json_each(:spans) ORDER BY key`,
    { siteId, supplierId, spans: edges.map((from, index) => [from, edges[index - 1] ?? LAST_DAY]) },
  );
  let left = Math.max(0, balance);
  const buckets = credits.map(({ billed }) => {
    const unpaid = Math.min(left, billed);
    left -= unpaid;
    return unpaid;
  });
  // What no entry explains is the opening balance, which is as old as the site.
  const siteAge = daysBetween(startDate, tx.today);
  buckets[AGE_BUCKETS.findIndex(({ upTo }) => siteAge <= upTo)] += left;
  return { account, buckets };
}

/** Adds to each of a site's accounts the age in days of its oldest unpaid bill, or null. */
export async function withOldestUnpaid(tx, siteId, accounts) {
  const oldest = await tx.all(
    `SELECT (SELECT date FROM (
               SELECT date, sum(owed) OVER (ORDER BY date DESC, seq DESC) AS billedSince
               FROM postings WHERE account = ${accountOf('value ->> 0')} AND ${IS_CREDIT})
             WHERE billedSince >= value ->> 1 LIMIT 1) AS date
     FROM json_each(:owed) ORDER BY key`,
    { siteId, owed: accounts.map(({ supplierId, balance }) => [supplierId, balance]) },
  );
  return accounts.map((account, index) => ({
    ...account,
    oldestUnpaidDays:
      account.balance > 0 ? daysBetween(oldest[index].date ?? account.startDate, tx.today) : null,
  }));
}
