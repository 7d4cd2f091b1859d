// How much is on hand at a point in a register. Entries lie in order of (date, place, seq).
import { STOCK_KINDS } from '../../constants/kinds.js';
import { sqlCaseOf } from '../records.js';

/** An entry's place in its day. On a day with no count, every entry is `beforeCount`. */
export const PLACE = { beforeCount: 0, count: 1, afterCount: 2 };

export const REGISTER = 'siteId = :siteId AND materialId = :materialId';
export const STOCK_SIGN = sqlCaseOf('kind', STOCK_KINDS, 'sign');
export const NET_QUANTITY = `coalesce(sum(quantity * ${STOCK_SIGN}), 0)`;

/** On hand just before a point: the last count before it, and what has moved since. */
export async function levelBefore(tx, { siteId, materialId, date, place = 0, seq = 0 }) {
  const point = { siteId, materialId, date, place, seq };
  const earlier = 'date <= :date AND (date, place, seq) < (:date, :place, :seq)';
  const count = await tx.get(
    `SELECT date, quantity FROM stockEntries INDEXED BY oneCountADay
     WHERE ${REGISTER} AND kind = 'count' AND ${earlier} ORDER BY date DESC LIMIT 1`,
    point,
  );
  const moved = await tx.value(
    `SELECT ${NET_QUANTITY} FROM stockEntries
     WHERE ${REGISTER} AND (date, place) > (:countDate, ${PLACE.count}) AND ${earlier}`,
    { ...point, countDate: count?.date ?? '' },
  );
  return (count?.quantity ?? 0) + moved;
}

/** The stock at the start of a day, then at the end of each day and around each count after it. */
export async function checkpointsFrom(tx, { siteId, materialId, date }, withoutId = null) {
  let level = await levelBefore(tx, { siteId, materialId, date });
  const steps = await tx.all(
    `SELECT date, place, ${NET_QUANTITY} AS moved, max(quantity) AS counted FROM stockEntries
     WHERE ${REGISTER} AND date >= :date ${withoutId ? 'AND id <> :withoutId' : ''}
     GROUP BY date, place ORDER BY date, place`,
    { siteId, materialId, date, withoutId },
  );
  return [{ date, place: -1, moved: 0 }, ...steps].map((step) => {
    level = step.place === PLACE.count ? step.counted : level + step.moved;
    return { date: step.date, place: step.place, level };
  });
}

export const lowestLevel = (checkpoints) =>
  checkpoints.reduce((least, { level }) => Math.min(least, level), Infinity);
