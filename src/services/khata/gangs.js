// A gang is mostly paid long before it bills, often towards an amount agreed for the whole job.
import { LAST_DAY } from '../../utils/dates.js';
import { owedOn, totalUpTo } from '../postings/totals.js';
import { ACCOUNTS, eveOf, KHATA } from './balances.js';

/**
 * The Workforce cost of each gang's advance: what it holds at the end of a range, less what it held
 * at the start. Gangs for which that is zero are left out.
 */
export function gangAdvanceCosts(tx, { siteId, from, to }) {
  const eve = eveOf(from);
  return tx.all(
    `SELECT * FROM (
       SELECT supplierId, name,
         max(0, -${totalUpTo('owed', ':to')}) - max(0, -${owedOn(eve, ':eve')}) AS cost
       FROM suppliers gang CROSS JOIN accounts account ON siteId = :siteId AND holderId = gang.id
       WHERE gang ORDER BY nameKey)
     WHERE cost <> 0`,
    { siteId, eve, to: to || LAST_DAY },
  );
}

/** A gang's agreed amount at a site against what it has had, an opening advance included. Or null. */
export async function agreementOf(tx, { gang, opening, ...account }) {
  const found =
    gang &&
    (await tx.get(
      `SELECT amount, coalesce((SELECT paid FROM ${ACCOUNTS}), 0) AS paid FROM agreedAmounts WHERE ${KHATA}`,
      account,
    ));
  if (!found) return null;
  const paid = found.paid + Math.max(0, -opening);
  return { agreed: found.amount, paid, left: found.amount - paid };
}
