// What a form can say before it saves: where its entry would lie, and the stock there.
import { STOCK_KINDS } from '../../constants/stock.js';
import { earlierOf, LAST_DAY } from '../../utils/dates.js';
import { findEdited } from '../records.js';
import { MATERIAL_ORDER } from './materials.js';
import { IS_COUNT, lastCountPlace, placeAmong, sameRegister } from './places.js';

const ITS_REGISTER = 'siteId = :siteId AND materialId = material.id';
const CHOSEN = 'material.id = coalesce(:materialId, material.id)';

/** The stock of every `material`, or of one, as a day starts at a site. */
export async function levelsBefore(tx, { siteId, materialId = null, date }) {
  const rows = await tx.all(
    `SELECT id, name, unit, unitName, coalesce((
       SELECT level FROM stockEntries WHERE ${ITS_REGISTER} AND date < :date
       ORDER BY date DESC, turn DESC LIMIT 1), 0) AS level,
       EXISTS (SELECT 1 FROM stockTotals WHERE ${ITS_REGISTER}) AS hasEntries
     FROM materials material WHERE ${CHOSEN} ORDER BY ${MATERIAL_ORDER}`,
    { siteId, materialId, date },
  );
  return rows.map(({ level, hasEntries, ...material }) => ({
    material,
    level,
    hasEntries: Boolean(hasEntries),
  }));
}

/**
 * Registers around a day, as they would be without the `edited` entry: each starts at a `level`, and
 * has its `entries` as far as the next day with a count.
 */
export async function registersAround(tx, { siteId, materialId = null, date }, edited) {
  const from = sameRegister(edited, { siteId, materialId }) ? earlierOf(edited.date, date) : date;
  const entries = await tx.all(
    `SELECT siteId, materialId, seq, date, place, kind, quantity, amount
     FROM materials material CROSS JOIN stockEntries entry INDEXED BY stockInOrder
     WHERE ${CHOSEN} AND ${ITS_REGISTER} AND entry.id IS NOT :id AND date BETWEEN :from AND coalesce(
       (SELECT min(date) FROM stockEntries INDEXED BY oneCountADay
        WHERE ${ITS_REGISTER} AND ${IS_COUNT} AND date > :date), '${LAST_DAY}')
     ORDER BY date, turn`,
    { siteId, materialId, date, from, id: edited?.id ?? null },
  );
  return (await levelsBefore(tx, { siteId, materialId, date: from })).map((register) => ({
    ...register,
    day: { siteId, materialId: register.material.id, date },
    entries: entries.filter((entry) => entry.materialId === register.material.id),
  }));
}

/** The stock `here`, at the end of a place in the register's day, and the `lowest` until the next count. */
export function levelsAt({ day, entries, level: start }, place) {
  let level = start;
  let [here, lowest] = [level, level];
  for (const entry of entries) {
    const { sign } = STOCK_KINDS[entry.kind];
    const isLater = entry.date > day.date || (entry.date === day.date && entry.place > place);
    if (isLater && sign === 0) break;
    level = sign === 0 ? entry.quantity : level + sign * entry.quantity;
    if (isLater) lowest = Math.min(lowest, level);
    else [here, lowest] = [level, level];
  }
  return { here, lowest };
}

/** For each material of a site, or one: the most that could go out on a day, and on which side of a count. */
export async function allAvailable(tx, { id, siteId, materialId, date, beforeCount }) {
  const before = await findEdited(tx, 'stockEntries', id);
  const registers = await registersAround(tx, { siteId, materialId, date }, before);
  const wanted = registers.filter(({ hasEntries }) => hasEntries || materialId);
  return wanted.map((register) => {
    const { material, entries, day } = register;
    const place = placeAmong(entries, { before, entry: day, beforeCount });
    const count = lastCountPlace(entries, day);
    const hasCount = count !== null;
    return {
      material,
      available: Math.max(0, levelsAt(register, place).lowest),
      hasCount,
      beforeCount: hasCount && place < count,
      // Before opening stock there is mostly nothing that could have gone out.
      couldGoBefore: hasCount && (place < count || levelsAt(register, count - 1).here > 0),
    };
  });
}

export const stockAvailable = async (tx, input) => (await allAvailable(tx, input))[0] ?? null;
