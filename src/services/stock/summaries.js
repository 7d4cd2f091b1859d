// How each material stands today. An entry that a wrong clock left in the future does not count yet.
import { LOW_UNDER_DAYS } from '../../constants/stock.js';
import { shiftDay } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import { together } from '../../utils/together.js';
import { AT_SITE, stockFigures } from './totals.js';

const PACE_DAYS = 14;

// One pour can take a week's cement, so the pace leaves out the heaviest day.
const USUAL_USE = `
  SELECT materialId, sum(consumed) - max(consumed) AS quantity FROM (
    SELECT materialId, sum(iif(kind = 'waste', quantity, used)) AS consumed FROM stockEntries
    WHERE ${AT_SITE} AND date BETWEEN :from AND :to GROUP BY materialId, date)
  GROUP BY materialId`;

/** The figures of every material at a site, or of one. */
export async function stockSummaries(tx, { siteId, materialId = null }) {
  const scope = { siteId, materialId, to: tx.today };
  const { usualUse, lowLevels, materials } = await together({
    usualUse: tx.all(USUAL_USE, { ...scope, from: shiftDay(tx.today, 1 - PACE_DAYS) }),
    lowLevels: tx.all('SELECT * FROM lowStockLevels WHERE siteId = :siteId', scope),
    materials: stockFigures(tx, scope),
  });
  return materials.map(({ change: onHand, ...figures }) => {
    const quantityIn = (rows) =>
      rows.find((row) => row.materialId === figures.material.id)?.quantity;
    const lowLevel = quantityIn(lowLevels) ?? null;
    return {
      ...figures,
      onHand,
      received: figures.opening - figures.beforeOpening + figures.cameIn,
      consumed: figures.used + figures.wasted,
      lowLevel,
      underLevel: lowLevel !== null && onHand < lowLevel,
      runningOut: onHand * (PACE_DAYS - 1) < (quantityIn(usualUse) ?? 0) * LOW_UNDER_DAYS,
    };
  });
}

export async function stockSummary(tx, { siteId, materialId }) {
  const [summary] = materialId ? await stockSummaries(tx, { siteId, materialId }) : [];
  return summary ?? refuse('This material is no longer in the books');
}

export async function stockOverview(tx, { siteId }) {
  const rows = (await stockSummaries(tx, { siteId })).filter(({ hasEntries }) => hasEntries);
  return { rows, loss: sumOf(rows, 'loss') };
}

/** The summaries of what is under its level, or will run out soon. */
export const lowStock = async (tx, { siteId }) =>
  (await stockOverview(tx, { siteId })).rows.filter((row) => row.underLevel || row.runningOut);
