// Saved lines. One statement reads a challan with all of its lines, which come as JSON.
import { mustFind } from '../records.js';

export const LINES = `stockEntries stock CROSS JOIN challanLines line ON line.id = stock.id
  CROSS JOIN materials material ON material.id = stock.materialId`;

const pairs = (table, columns) =>
  columns.split(' ').map((column) => `'${column}', ${table}.${column}`);

// A line in its material's own named unit is spelt as the material is, since that can be corrected.
export const LINE = `json_object(
  ${pairs('stock', 'id challanId supplierId date materialId quantity')}, 'value', stock.amount,
  ${pairs('line', 'position typedQuantity unit perNumerator perDenominator')},
  ${pairs('line', 'unitRate typedAmount gst price')},
  'unitName', iif(perNumerator = 1 AND perDenominator = 1, material.unitName, line.unitName),
  'material', json_object(${pairs('material', 'name unit unitName')}))`;

/** The column `lines` of the challan called `entry`, for `withLines` to unpack. */
export const LINES_OF_ENTRY = `
  (SELECT json_group_array(${LINE}) FROM ${LINES} WHERE stock.challanId = entry.id) AS lines`;

export const withLines = (challan) => ({
  ...challan,
  lines: JSON.parse(challan.lines).sort((a, b) => a.position - b.position),
});

export async function findChallan(tx, id) {
  const challan = await mustFind(tx, 'challans', id);
  const lines = await tx.value(`SELECT ${LINES_OF_ENTRY} FROM challans entry WHERE id = :id`, {
    id,
  });
  return withLines({ ...challan, lines });
}

/** A challan's lines, each with what was received `less` of it. */
export async function receivedLessByLine(tx, { id }) {
  const { lines } = await findChallan(tx, id);
  const returns = await tx.all(
    `SELECT less.id, less.deliveryId, less.quantity, less.amount
     FROM stockEntries line CROSS JOIN stockEntries less ON less.deliveryId = line.id
     WHERE line.challanId = :id ORDER BY less.seq`,
    { id },
  );
  return lines.map((line) => ({
    ...line,
    less: returns.filter(({ deliveryId }) => deliveryId === line.id),
  }));
}

export const stockEntriesOf = (tx, { id }) =>
  tx.all('SELECT * FROM stockEntries WHERE challanId = :id', { id });
