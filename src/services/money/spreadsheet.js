import { supplierBalances } from '../khata/balances.js';
import { describeEntries } from '../postings/sources.js';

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
    wageEntries: await all(
      `*, ${worker}, ${otherSite}`,
      "(SELECT * FROM wageEntries WHERE kind IN ('settlement', 'balance', 'advance', 'repayment'))",
    ),
    stock: await all(
      `entry.*, material.name, material.unit, material.unitName, ${supplier}, ${otherSite},
       (SELECT challanNo FROM challans WHERE id = challanId) AS challanNo`,
      `stockEntries entry JOIN materials material ON material.id = materialId`,
      'date, place, seq',
    ),
    openings: (await supplierBalances(tx, { siteId })).filter(({ opening }) => opening !== 0),
    khata: await describeEntries(
      tx,
      await tx.all(
        `SELECT postings.* FROM accounts JOIN postings ON account = number
       WHERE accounts.siteId = :siteId AND supplierId IS NOT NULL AND postings.owed IS NOT NULL
         AND source <> 'openingBalances' ORDER BY date, seq`,
        { siteId },
      ),
    ),
    expenses: await all('*', 'expenses'),
  };
}

export const spreadsheet = { reads: { entries }, saves: {} };
