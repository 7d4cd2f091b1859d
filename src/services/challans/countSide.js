// Which side of a day's counts a challan lies on. One tick serves all its lines.
import { findEdited } from '../records.js';
import { countsOnDaysOf } from '../stock/entries.js';
import { lastCountPlace, predatesCount, sameDay } from '../stock/places.js';
import { stockEntriesOf } from './lines.js';

/**
 * `{ hasCount, beforeCount }` for each of `days` while the tick is left alone. An edit keeps the
 * challan's place, so a forgotten line or a corrected material explains a gap that was counted later.
 */
export async function keptSides(tx, days, challan, formerLines) {
  const counts = await countsOnDaysOf(tx, days);
  return days.map((day) => {
    const place = lastCountPlace(counts, day);
    const line = formerLines.find((former) => sameDay(former, day));
    const beforeCount = line ? line.place < place : predatesCount(counts, challan, day);
    return { hasCount: place !== null, beforeCount };
  });
}

/** The form's tick, which goes by the first of its materials that was counted. Null with none. */
export async function countTick(tx, { id, siteId, date, materialIds }) {
  const challan = await findEdited(tx, 'challans', id);
  const days = materialIds.map((materialId) => ({ siteId, materialId, date }));
  const sides = await keptSides(tx, days, challan, id ? await stockEntriesOf(tx, challan) : []);
  return sides.find(({ hasCount }) => hasCount) ?? null;
}
