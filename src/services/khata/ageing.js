// A credit first loses the debits set against it. All other debits clear the oldest credits, so what
// is unpaid is found by walking back from the newest until the balance is explained.
import { AGE_BUCKETS, OLDEST_AGE } from '../../constants/khata.js';
import { daysBetween, FIRST_DAY, shiftDay } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';

/** SQL for the sum, zero or less, of the postings `debit` that go against the posting `credit`. */
export const setAgainst = (where = 'TRUE') => `(
  SELECT coalesce(sum(debit.owed), 0) FROM postings debit INDEXED BY postingsByBill
  WHERE debit.against = credit.seq AND debit.account = credit.account AND ${where})`;

/** SQL for what those debits leave of the credit. */
export const netCredit = (where) => `max(0, credit.owed + ${setAgainst(where)})`;

export const creditsAfter = (account, day) =>
  `postings credit WHERE credit.account = ${account} AND credit.date > ${day} AND credit.owed > 0`;

/** SQL for the day of the oldest unpaid credit, or null if it is not after a day. */
const oldestUnpaidAfter = (account, balance, day) => `(
  SELECT date FROM (
    SELECT date, sum(${netCredit()}) OVER (ORDER BY date DESC, seq DESC ROWS UNBOUNDED PRECEDING) AS since
    FROM ${creditsAfter(account, day)})
  WHERE since >= ${balance} LIMIT 1)`;

/** Shares a balance out over credits, newest first. What they leave is as old as the opening balance. */
function shareOut({ balance, openingDate }, credits) {
  let left = Math.max(0, balance);
  return [...credits, { date: openingDate, net: Infinity }].flatMap(({ net, ...credit }) => {
    const unpaid = Math.min(left, net);
    left -= unpaid;
    return unpaid ? { ...credit, unpaid } : [];
  });
}

/** An account's unpaid credits, newest first. The opening balance has only `date` and `unpaid`. */
export async function unpaidCredits(tx, account) {
  if (account.balance <= 0) return [];
  const oldest = oldestUnpaidAfter(':account', ':balance', `'${FIRST_DAY}'`);
  const credits = await tx.all(
    `SELECT source, seq, date, ${netCredit()} AS net
     FROM ${creditsAfter(':account', `coalesce(date(${oldest}, '-1 day'), '${FIRST_DAY}')`)}
     ORDER BY date DESC, seq DESC`,
    account,
  );
  return shareOut(account, credits);
}

/** What an account owes in each of the age buckets, newest first. */
export async function bucketsOf(tx, account) {
  const eves = AGE_BUCKETS.slice(0, -1).map(({ upTo }) => shiftDay(tx.today, -upTo - 1));
  const days = await tx.all(
    `SELECT date, sum(${netCredit()}) AS net FROM ${creditsAfter(':account', ':eve')}
     GROUP BY date ORDER BY date DESC`,
    { ...account, eve: eves.at(-1) },
  );
  const unpaid = shareOut(account, days);
  const isIn = (bucket) => (day) => eves.filter((eve) => day.date <= eve).length === bucket;
  return AGE_BUCKETS.map((_, bucket) => sumOf(unpaid.filter(isIn(bucket)), 'unpaid'));
}

/** Adds to each account the age in days of its oldest unpaid bill: null with none, Infinity past OLDEST_AGE. */
export async function withOldestUnpaid(tx, accounts) {
  const oldest = await tx.all(
    `SELECT ${oldestUnpaidAfter('value ->> 0', 'value ->> 1', ':eve')} AS date
     FROM json_each(:owed) ORDER BY key`,
    {
      eve: shiftDay(tx.today, -OLDEST_AGE - 1),
      owed: accounts.map(({ account, balance }) => [account, balance]),
    },
  );
  return accounts.map((account, index) => {
    if (account.balance <= 0) return { ...account, oldestUnpaidDays: null };
    const days = Math.max(0, daysBetween(oldest[index].date ?? account.openingDate, tx.today));
    return { ...account, oldestUnpaidDays: days > OLDEST_AGE ? Infinity : days };
  });
}
