import { STOCK_KINDS } from '../../constants/kinds.js';
import { shiftDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { valueAt } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { NET_QUANTITY, PLACE } from './levels.js';
import { listMaterials } from './materials.js';

const PACE_DAYS = 14;
const LOW_UNDER_DAYS = 3;

/** A typed quantity's value as a field's text, or nothing without a quantity and a rate. */
export function suggestValue(rate, typed) {
  const quantity = field.peekOne(typed, field.quantity);
  return rate && quantity ? moneyText(valueAt(rate, quantity)) : '';
}

const MATERIALS = 'materialId IN (SELECT value FROM json_each(:materialIds))';

const TOTALS = `
  SELECT kind, materialId, sum(quantity) AS quantity, coalesce(sum(amount), 0) AS amount,
    coalesce(sum(quantity) FILTER (WHERE date >= :paceFrom), 0) AS recent
  FROM stockEntries INDEXED BY stockByKind
  WHERE siteId = :siteId AND kind IN (SELECT value FROM json_each(:kinds)) AND ${MATERIALS}
  GROUP BY kind, materialId`;

// A count's gap is the previous count, plus what moved between the two, less what was counted.
const GAPS = `
  WITH counts AS (
    SELECT materialId, date, quantity,
      lag(date, 1, '') OVER earlier AS lastDate, lag(quantity, 1, 0) OVER earlier AS lastQuantity
    FROM stockEntries WHERE siteId = :siteId AND kind = 'count' AND ${MATERIALS}
    WINDOW earlier AS (PARTITION BY materialId ORDER BY date)),
  gaps AS MATERIALIZED (
    SELECT materialId, lastQuantity - quantity + (
        SELECT ${NET_QUANTITY} FROM stockEntries
        WHERE siteId = :siteId AND materialId = counts.materialId
          AND date BETWEEN lastDate AND counts.date
          AND (date > lastDate OR place > ${PLACE.count})
          AND (date < counts.date OR place < ${PLACE.count})) AS gap,
      NOT EXISTS (
        SELECT 1 FROM stockEntries WHERE siteId = :siteId AND materialId = counts.materialId
          AND (date, place) < (counts.date, ${PLACE.count})) AS isOpening
    FROM counts)
  SELECT materialId, sum(iif(isOpening, -gap, 0)) AS opening, sum(max(gap, 0)) AS short,
    sum(iif(isOpening, 0, max(-gap, 0))) AS surplus
  FROM gaps GROUP BY materialId`;

function summarise(material, totals, gaps, lowLevel) {
  const total = (key, ...kinds) =>
    sumOf(
      totals.filter(({ kind }) => kinds.includes(kind)),
      key,
    );
  const { opening = 0, short = 0, surplus = 0 } = gaps ?? {};
  const moved = totals.reduce((net, row) => net + STOCK_KINDS[row.kind].sign * row.quantity, 0);
  const onHand = opening + moved - short + surplus;
  const wasted = total('quantity', 'waste');
  const bought = total('quantity', 'delivery', 'transferIn');
  const paid = total('amount', 'delivery', 'transferIn');
  const rate = paid > 0 ? { amount: paid, quantity: bought } : null;
  const recentUse = total('recent', 'use', 'waste');
  return {
    material,
    hasEntries: totals.length > 0,
    opening,
    delivered: total('quantity', 'delivery'),
    transferredIn: total('quantity', 'transferIn'),
    received: opening + bought,
    consumed: total('quantity', 'use', 'waste'),
    wasted,
    returned: total('quantity', 'return'),
    transferredOut: total('quantity', 'transferOut'),
    short,
    surplus,
    onHand,
    rate,
    loss: rate ? valueAt(rate, wasted + short) : 0,
    lowLevel,
    underLevel: lowLevel !== null && onHand < lowLevel,
    runningOut: onHand * PACE_DAYS < recentUse * LOW_UNDER_DAYS,
  };
}

/** The figures of every material at a site, or of one. */
export async function stockSummaries(tx, { siteId, materialId }) {
  const materials = (await listMaterials(tx)).filter(({ id }) => !materialId || id === materialId);
  const scope = {
    siteId,
    materialIds: materials.map(({ id }) => id),
    kinds: Object.keys(STOCK_KINDS),
    paceFrom: shiftDay(tx.today, 1 - PACE_DAYS),
  };
  const totals = await tx.all(TOTALS, scope);
  const gaps = await tx.all(GAPS, scope);
  const levels = await tx.all(
    'SELECT materialId, quantity FROM lowStockLevels WHERE siteId = :siteId',
    scope,
  );
  return materials.map((material) => {
    const own = (row) => row.materialId === material.id;
    return summarise(
      material,
      totals.filter(own),
      gaps.find(own),
      levels.find(own)?.quantity ?? null,
    );
  });
}

export async function stockSummary(tx, { siteId, materialId }) {
  const [summary] = materialId ? await stockSummaries(tx, { siteId, materialId }) : [];
  return summary ?? refuse('This material is no longer in the books');
}
