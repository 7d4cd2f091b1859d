// Sums of postings. They start from the kept totals, so they cost what is recent, not what is old.
import { FIRST_DAY } from '../../utils/dates.js';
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

/** SQL for the balance of the row `account` on a `day`. Its opening balance is read without a walk back. */
export const owedOn = (day, parameter) =>
  day === FIRST_DAY
    ? sumPosted('owed', 'account.number', `date = '${FIRST_DAY}'`)
    : totalUpTo('owed', parameter);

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
  const isTooLarge = await tx.get(
    'SELECT 1 WHERE (SELECT total(abs(cost) + moneyIn + moneyOut) FROM siteTotals) > :most',
    { most: 1000 * MOST_PAISE },
  );
  if (isTooLarge)
    refuse('The books would add up to more than 10 lakh crore. Check the amounts and rates');
}
