import { KHATA_TYPES } from '../../constants/kinds.js';
import { refuse } from '../../utils/refusal.js';
import { sqlCaseOf } from '../records.js';

const SIGN = sqlCaseOf('type', KHATA_TYPES, 'sign');
export const IS_CREDIT = `${SIGN} = 1`;
/** What a set of khata entries adds to the balance. */
export const NET_OWED = `coalesce(sum(amount * ${SIGN}), 0)`;
export const KHATA = 'siteId = :siteId AND supplierId = :supplierId';

/** The balance of each pair of site and supplier, narrowed by either or both. */
export async function supplierBalances(tx, { siteId, supplierId }) {
  const account = 'siteId = site.id AND supplierId = supplier.id';
  const rows = await tx.all(
    `SELECT site.id AS siteId, site.name AS siteName, site.startDate,
       supplier.id AS supplierId, supplier.name, phone, materialsSupplied,
       coalesce((SELECT amount FROM openingBalances WHERE ${account}), 0) AS opening,
       (SELECT ${NET_OWED} FROM ledgerEntries WHERE ${account}) AS net
     FROM sites site, suppliers supplier
     WHERE ${siteId ? 'site.id = :siteId' : 'TRUE'} AND ${supplierId ? 'supplier.id = :supplierId' : 'TRUE'}
     ORDER BY site.nameKey, supplier.nameKey`,
    { siteId, supplierId },
  );
  return rows.map(({ net, ...row }) => ({ ...row, balance: row.opening + net }));
}

export async function supplierAccount(tx, { siteId, supplierId }) {
  const [account] = await supplierBalances(tx, { siteId, supplierId });
  return account ?? refuse('This supplier is no longer in the books');
}
