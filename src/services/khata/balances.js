import { refuse } from '../../utils/refusal.js';
import { accountOf } from '../postings/totals.js';

/** The postings that are rows of the khata of :supplierId at :siteId, its opening balance too. */
export const KHATA_ROWS = `account = ${accountOf(':supplierId')} AND owed IS NOT NULL`;
export const KHATA = 'siteId = :siteId AND supplierId = :supplierId';

/** The balance of each pair of site and supplier, narrowed by either or both. */
export function supplierBalances(tx, { siteId, supplierId }) {
  const account = 'siteId = site.id AND supplierId = supplier.id';
  return tx.all(
    `SELECT site.id AS siteId, site.name AS siteName, site.startDate,
       supplier.id AS supplierId, supplier.name, phone, materialsSupplied,
       coalesce((SELECT amount FROM openingBalances WHERE ${account}), 0) AS opening,
       coalesce((SELECT owed FROM accounts WHERE siteId = site.id AND holderId = supplier.id), 0) AS balance
     FROM sites site, suppliers supplier
     WHERE ${siteId ? 'site.id = :siteId' : 'TRUE'} AND ${supplierId ? 'supplier.id = :supplierId' : 'TRUE'}
     ORDER BY site.nameKey, supplier.nameKey`,
    { siteId, supplierId },
  );
}

export async function supplierAccount(tx, { siteId, supplierId }) {
  const [account] = await supplierBalances(tx, { siteId, supplierId });
  return account ?? refuse('This supplier is no longer in the books');
}
