import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { bounded, findEdited, mustFind } from '../records.js';
import { balanceOn, supplierAccounts } from './balances.js';
import { khataPage } from './pages.js';

/** How much of each material a supplier delivered in a range, what went back, and what that leaves. */
export const quantityTotals = (tx, { siteId = null, supplierId, from, to }) =>
  tx.all(
    `SELECT *, delivered - returned AS net FROM (
       SELECT material.id, material.name, material.unit, material.unitName,
         sum(iif(kind = 'delivery', quantity, 0)) AS delivered,
         sum(iif(kind = 'return', quantity, 0)) AS returned
       FROM materials material CROSS JOIN sites site CROSS JOIN stockEntries entry
       WHERE site.id = coalesce(:siteId, site.id) AND entry.siteId = site.id AND materialId = material.id
         AND supplierId = :supplierId AND kind IN ('delivery', 'return') AND date BETWEEN :from AND :to
       GROUP BY material.id ORDER BY material.nameKey)`,
    { siteId, supplierId, ...bounded({ from, to }) },
  );

/** A page for the screen. The first of a range also has its `quantities`. */
export async function pageWithQuantities(tx, input) {
  const [page, quantities] = await together([
    khataPage(tx, input),
    input.from && !input.offset ? quantityTotals(tx, input) : [],
  ]);
  return { ...page, quantities };
}

/** Every entry of a range, for paper. With no `siteId` it is for all sites, and gives each one's closing balance. */
export async function statement(tx, { siteId, supplierId, from, to }) {
  const scope = { siteId, supplierId, from, to };
  const khata = await khataPage(tx, { ...scope, limit: Infinity });
  const side = (isCredit) =>
    sumOf(
      khata.rows.filter((row) => row.isCredit === isCredit),
      'amount',
    );
  const sites = [];
  for (const site of siteId ? [] : await supplierAccounts(tx, scope)) {
    const closing = await balanceOn(tx, { ...site, date: bounded(scope).to });
    if (site.account) sites.push({ name: site.siteName, closing });
  }
  return {
    site: await findEdited(tx, 'sites', siteId),
    supplier: await mustFind(tx, 'suppliers', supplierId),
    period: { from, to: to ?? tx.today },
    khata: { ...khata, credits: side(true), debits: side(false) },
    materials: await quantityTotals(tx, scope),
    sites,
  };
}
