// A site's stock figures for any dates. They start from the kept totals, so they cost what is recent.
import { STOCK_KINDS } from '../../constants/stock.js';
import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { listMaterials } from './materials.js';

const SUMS = ['quantity', 'amount', 'gap', 'used', 'lost', 'loss'];

/** SQL for a site's entries, or one material's there, in a form that the indexes serve. */
export const AT_SITE = `siteId = :siteId
  AND materialId IN (SELECT id FROM materials WHERE id = coalesce(:materialId, id))`;

/** SQL for what some entries add to stockTotals, or with a `sign` take off. */
export const sumsOfEntries = (where, sign = '') => `
  SELECT siteId, materialId, entryKind, coalesce(supplierId, '') AS supplierId, ${sign}count(*) AS entries,
    ${SUMS.map((sum) => `${sign}coalesce(sum(${sum}), 0) AS ${sum}`)}
  FROM stockEntries WHERE ${where} GROUP BY 1, 2, 3, 4`;

function figuresOf(totals) {
  const sum = (column, kind) =>
    sumOf(
      totals.filter(({ entryKind }) => !kind || entryKind === kind),
      column,
    );
  const moved = totals.reduce(
    (net, row) => net + STOCK_KINDS[row.entryKind].sign * row.quantity,
    0,
  );
  const cameIn = (column) =>
    sum(column, 'delivery') - sum(column, 'receivedLess') + sum(column, 'transferIn');
  const short = sum('lost', 'count');
  return {
    hasEntries: totals.length > 0,
    opening: sum('quantity', 'opening'),
    // What the book held when opening stock was counted, and which that count took the place of.
    beforeOpening: sum('quantity', 'opening') + sum('gap', 'opening'),
    delivered: sum('quantity', 'delivery'),
    receivedLess: sum('quantity', 'receivedLess'),
    transferredIn: sum('quantity', 'transferIn'),
    cameIn: cameIn('quantity'),
    surplus: short + sum('used', 'count') - sum('gap', 'count'),
    used: sum('used'),
    wasted: sum('quantity', 'waste'),
    returned: sum('quantity', 'return'),
    transferredOut: sum('quantity', 'transferOut'),
    short,
    change: moved - sum('gap'),
    inValue: cameIn('amount'),
    outValue: sum('amount', 'return') + sum('amount', 'transferOut'),
    openingValue: sum('amount', 'opening'),
    wasteLoss: sum('loss', 'waste'),
    shortLoss: sum('loss', 'count'),
    loss: sum('loss'),
  };
}

/** Each `material` with its figures up to the day `to`, and from the day `from` if there is one. */
export async function stockFigures(tx, { siteId, materialId = null, from = null, to }) {
  const [materials, totals] = await together([
    listMaterials(tx),
    tx.all(
      from
        ? sumsOfEntries(`${AT_SITE} AND date BETWEEN :from AND :to`)
        : `SELECT * FROM stockTotals WHERE ${AT_SITE}
         UNION ALL ${sumsOfEntries(`${AT_SITE} AND date > :to`, '-')}`,
      { siteId, materialId, from, to },
    ),
  ]);
  return materials
    .filter(({ id }) => !materialId || id === materialId)
    .map((material) => ({
      material,
      ...figuresOf(totals.filter((row) => row.materialId === material.id)),
    }));
}
