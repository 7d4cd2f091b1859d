import { refuse } from '../../utils/refusal.js';
import { accountOf, sumPosted } from '../postings/totals.js';

export const ACCOUNT = 'siteId = :siteId AND workerId = :workerId';

/** What a wage payment adds to "paid". */
export const PAID = "CASE kind WHEN 'repayment' THEN -amount ELSE amount END";

/** Earned, paid and due for each pair of site and worker, narrowed by either or both. */
export function workerBalances(tx, { siteId, workerId }) {
  return tx.all(
    `SELECT site.id AS siteId, site.name AS siteName, worker.id AS workerId, worker.name AS workerName,
       coalesce(earned, 0) AS earned, coalesce(paid, 0) AS paid, coalesce(owed, 0) AS due
     FROM sites site, workers worker
     LEFT JOIN accounts ON accounts.siteId = site.id AND holderId = worker.id
     WHERE ${siteId ? 'site.id = :siteId' : 'TRUE'} AND ${workerId ? 'worker.id = :workerId' : 'TRUE'}
     ORDER BY site.nameKey`,
    { siteId, workerId },
  );
}

/** A worker's account at one site, with the balances that stand at other sites. */
export async function workerAccount(tx, { siteId, workerId }) {
  const balances = await workerBalances(tx, { workerId });
  const here = balances.find((row) => row.siteId === siteId);
  if (!here) refuse('This worker is no longer in the books');
  return { ...here, elsewhere: balances.filter((row) => row !== here && row.due !== 0) };
}

/** SQL for what an account earned on the dates that `when` picks. */
export const earnedOn = (when) => sumPosted('earned', accountOf(':workerId'), `date ${when}`);

export const earnedIn = (tx, { siteId, workerId, from, to }) =>
  tx.value(`SELECT ${earnedOn('BETWEEN :from AND :to')}`, { siteId, workerId, from, to });

/** Runs after every change to payments, on the accounts that it touched. */
export async function guardPaid(tx, accounts, field) {
  await tx.post();
  for (const account of accounts.filter(Boolean)) {
    const [{ paid, siteName }] = await workerBalances(tx, account);
    if (paid < 0) {
      refuse(
        `Repayments at ${siteName} would be ${tx.money(-paid)} more than was paid there`,
        field,
      );
    }
  }
}
