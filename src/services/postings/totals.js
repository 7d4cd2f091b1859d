// Sums of postings. They start from the kept totals, so they cost what is recent, not what is old.
import { MOST_PAISE } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import { bounded } from '../records.js';

/** SQL for the number of the account that a worker or a supplier has at a site. */
export const accountOf = (holderId, siteId = ':siteId') =>
  `(SELECT number FROM accounts WHERE siteId = ${siteId} AND holderId = ${holderId})`;

/** SQL for a sum over the postings of the account with that number. */
export const sumPosted = (part, number, where) =>
  `(SELECT coalesce(sum(${part}), 0) FROM postings WHERE account = ${number} AND ${where})`;

/** SQL for `owed`, `earned` or `paid` of the row `account` of accounts, up to the end of a day. */
export const totalUpTo = (part, day) =>
  `(coalesce(account.${part}, 0) - ${sumPosted(part, 'account.number', `date > ${day}`)})`;

/** A site's kept totals in a range, one row for each value of the columns in `by`. */
export function siteTotals(tx, { siteId, from, to }, by) {
  const rows = from || to ? 'dayTotals WHERE date BETWEEN :from AND :to' : 'siteTotals WHERE TRUE';
  return tx.all(
    `SELECT ${by}, sum(cost) AS cost, sum(moneyIn) AS moneyIn, sum(moneyOut) AS moneyOut,
       sum(received) AS received, sum(heads) AS heads
     FROM ${rows} AND siteId = :siteId GROUP BY ${by}`,
    { siteId, ...bounded({ from, to }) },
  );
}

/** Keeps every sum well below 2^53, past which a number no longer holds each paisa. */
export async function guardTotals(tx, input, accounts) {
  if (!accounts.length) return;
  const turnover = await tx.value('SELECT total(abs(cost) + moneyIn + moneyOut) FROM siteTotals');
  if (turnover > 1000 * MOST_PAISE)
    refuse('The books would add up to more than 10 lakh crore. Check the amounts and rates');
}
