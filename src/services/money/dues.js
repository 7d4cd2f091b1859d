import { totalBalances } from '../../utils/money.js';
import { ORDINAL, tellApart } from '../namesakes.js';

/**
 * Every account that stands open at any site, with dues and advances apart. On each side a person's
 * accounts are together, with their `siteCount` and what is `owedInAll`, and the largest come first.
 */
export async function allDues(tx) {
  const rows = tellApart(
    await tx.all(
      `SELECT number AS id, siteId, site.name AS siteName, site.status AS siteStatus, owed,
         holderId, workerId, supplierId, coalesce(worker.name, supplier.name) AS name,
         worker.nameKey, worker.phone, category, trade, active, gang, ${ORDINAL},
         sum(owed) OVER person AS owedInAll, count(*) OVER person AS siteCount
       FROM accounts JOIN sites site ON site.id = siteId
       LEFT JOIN workers worker ON worker.id = workerId
       LEFT JOIN suppliers supplier ON supplier.id = supplierId
       WHERE owed <> 0 WINDOW person AS (PARTITION BY holderId, owed > 0)
       ORDER BY worker.rowid, supplier.rowid, abs(owed) DESC`,
    ),
  ).sort((a, b) => Math.abs(b.owedInAll) - Math.abs(a.owedInAll));
  const totalOf = (accounts) => totalBalances(accounts.map(({ owed }) => owed));
  return {
    toPay: rows.filter(({ owed }) => owed > 0),
    advances: rows.filter(({ owed }) => owed < 0),
    total: totalOf(rows),
    workers: totalOf(rows.filter(({ workerId }) => workerId)),
    suppliers: totalOf(rows.filter(({ supplierId }) => supplierId)),
  };
}

export const dues = { reads: { all: allDues }, saves: {} };
