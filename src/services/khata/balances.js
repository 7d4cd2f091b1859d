import { FIRST_DAY, LAST_DAY, shiftDay } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import { owedOn } from '../postings/totals.js';

export const KHATA = 'siteId = :siteId AND supplierId = :supplierId';

/** The rows `account` of accounts that :supplierId has at :siteId, or at every site if that is null. */
export const ACCOUNTS = `accounts account
  WHERE account.holderId = :supplierId AND account.siteId = coalesce(:siteId, account.siteId)`;

/** SQL for the rows `moved`: the `:accounts` that a save has changed, each since a day. */
export const MOVED = `(
  SELECT value ->> 'siteId' AS siteId, value ->> 'supplierId' AS supplierId, value ->> 'from' AS since
  FROM json_each(:accounts)) moved`;

/** Runs a query on MOVED, unless the save has changed no khata. */
export function ofMovedKhatas(tx, moved, sql) {
  const accounts = moved.filter(({ supplierId }) => supplierId);
  return accounts.length ? tx.all(sql, { accounts }) : [];
}

/** The balance of each pair of site and supplier, narrowed by either or both. */
export function supplierBalances(tx, { siteId, supplierId }) {
  return tx.all(
    `SELECT site.id AS siteId, site.name AS siteName, site.startDate,
       supplier.id AS supplierId, supplier.name, supplier.phone, materialsSupplied, gang,
       account.number AS account, coalesce(account.owed, 0) AS balance,
       coalesce(opening.amount, 0) AS opening,
       min(coalesce(opening.date, site.startDate), coalesce(
         (SELECT date FROM postings
          WHERE account = account.number AND date > '${FIRST_DAY}' AND owed IS NOT NULL
          ORDER BY date LIMIT 1), '${LAST_DAY}')) AS openingDate
     FROM sites site CROSS JOIN suppliers supplier
     LEFT JOIN accounts account ON account.siteId = site.id AND holderId = supplier.id
     LEFT JOIN openingBalances opening ON opening.siteId = site.id AND opening.supplierId = supplier.id
     WHERE ${siteId ? 'site.id = :siteId' : 'TRUE'} AND ${supplierId ? 'supplier.id = :supplierId' : 'TRUE'}
     ORDER BY site.nameKey, supplier.nameKey`,
    { siteId, supplierId },
  );
}

/** A supplier's account at a site, or with no `siteId` at each of them. */
export async function supplierAccounts(tx, scope) {
  const accounts = await supplierBalances(tx, scope);
  return accounts.length ? accounts : refuse('This supplier is no longer in the books');
}

export const supplierAccount = async (tx, scope) => (await supplierAccounts(tx, scope))[0];

/** What a supplier was owed at the end of a day, at one site or with no `siteId` at all of them. */
export const balanceOn = (tx, { siteId = null, supplierId, date }) =>
  tx.value(`SELECT coalesce(sum(${owedOn(date, ':date')}), 0) FROM ${ACCOUNTS}`, {
    siteId,
    supplierId,
    date,
  });

/** The day whose closing balance a range brings forward. An opening balance lies before every range. */
export const eveOf = (from) => (from > FIRST_DAY ? shiftDay(from, -1) : FIRST_DAY);
