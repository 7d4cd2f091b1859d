// The challans that a supplier's invoice may be for: those unpaid, and those that lack a rate.
import { sumOf } from '../../utils/numbers.js';
import { describeEntries } from '../postings/sources.js';
import { readPage } from '../records.js';
import { unpaidCredits } from './ageing.js';
import { KHATA, supplierAccount } from './balances.js';

/** SQL for the challans `entry` that lack a rate at a site: one supplier's, or with null everyone's. */
export const PENDING = `challans entry INDEXED BY pendingChallans
  WHERE pending = 1 AND siteId = :siteId AND supplierId = coalesce(:supplierId, supplierId)`;

export const pendingCount = (tx, { siteId, supplierId = null }) =>
  tx.value(`SELECT count(*) FROM ${PENDING}`, { siteId, supplierId });

const unpaidChallans = async (tx, account) =>
  (await unpaidCredits(tx, account)).filter(({ source }) => source === 'challans');

export const hasOpenChallans = async (tx, account) =>
  (await pendingCount(tx, account)) > 0 || (await unpaidChallans(tx, account)).length > 0;

/** A page of them, newest first, with what is `unpaid` of all and how many are `pending`. */
export async function openChallans(tx, { siteId, supplierId, ...page }) {
  const account = await supplierAccount(tx, { siteId, supplierId });
  const unpaid = await unpaidChallans(tx, account);
  const { rows, next } = await readPage(
    tx,
    `SELECT 'challans' AS source, seq, date, bill AS amount FROM challans
     WHERE seq IN (SELECT value FROM json_each(:seqs) UNION SELECT seq FROM challans WHERE ${KHATA} AND pending = 1)
     ORDER BY date DESC, seq DESC`,
    { siteId, supplierId, seqs: unpaid.map(({ seq }) => seq) },
    page,
  );
  return {
    rows: await describeEntries(tx, rows),
    next,
    unpaid: sumOf(unpaid, 'unpaid'),
    pending: await pendingCount(tx, account),
  };
}
