import { supplierBalances } from '../khata/balances.js';

const nameOf = (table, column) => `(SELECT name FROM ${table} WHERE id = ${column})`;

/** Every entry of a site, oldest first, for the export. */
async function entries(tx, { siteId }) {
  const all = (columns, table, order = 'date, seq') =>
    tx.all(`SELECT ${columns} FROM ${table} WHERE siteId = :siteId ORDER BY ${order}`, { siteId });
  const worker = `${nameOf('workers', 'workerId')} AS name`;
  const supplier = `${nameOf('suppliers', 'supplierId')} AS supplierName`;
  const otherSite = `${nameOf('sites', 'otherSiteId')} AS otherSiteName`;
  return {
    attendance: await all(
      `date, ${worker}, status, otHalfHours, rateSnapshot, otRateSnapshot, amount`,
      'attendance',
      'date, name',
    ),
    wagePayments: await all(`*, ${worker}, ${otherSite}`, 'wagePayments'),
    stock: await all(
      `entry.*, material.name, material.unit, material.unitName, challanNo, ${supplier}, ${otherSite}`,
      `stockEntries entry JOIN materials material ON material.id = materialId
       LEFT JOIN deliveries delivery ON delivery.id = entry.id`,
      'date, place, seq',
    ),
    openings: (await supplierBalances(tx, { siteId })).filter(({ opening }) => opening !== 0),
    khata: await all(
      `*, ${supplier}, (SELECT challanNo FROM deliveries WHERE id = stockEntryId) AS challanNo`,
      'ledgerEntries',
    ),
    expenses: await all('*', 'expenses'),
  };
}

export const spreadsheet = { reads: { entries }, saves: {} };
