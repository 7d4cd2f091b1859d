import { totalBalances } from '../../utils/money.js';

/** Every account that stands open at any site, largest first, with dues and advances totalled apart. */
export async function allDues(tx) {
  const rows = await tx.all(
    `SELECT number AS id, siteId, site.name AS siteName, site.status AS siteStatus, owed,
       workerId, supplierId, coalesce(worker.name, supplier.name) AS name,
       category, trade, active, gang
     FROM accounts JOIN sites site ON site.id = siteId
     LEFT JOIN workers worker ON worker.id = workerId
     LEFT JOIN suppliers supplier ON supplier.id = supplierId
     WHERE owed <> 0 ORDER BY abs(owed) DESC, number`,
  );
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
