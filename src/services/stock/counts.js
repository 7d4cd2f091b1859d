import { formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/quantity.js';
import { warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import {
  countOn,
  entryDraft,
  entryRules,
  gatherDay,
  guardStock,
  levelsAhead,
  sameDay,
} from './entries.js';
import { NET_QUANTITY, PLACE, REGISTER } from './levels.js';
import { stockSummary } from './summaries.js';

/** What the book says at the point where a form's count would lie. */
export async function expectedAtCount(tx, { id = null, siteId, materialId, date }) {
  const day = { siteId, materialId, date };
  const edited = await findEdited(tx, 'stockEntries', id);
  // An edited count keeps its place. Any other goes after all of its day's entries.
  const lastPlace = sameDay(edited, day) ? PLACE.beforeCount : PLACE.afterCount;
  const [dayStart] = await levelsAhead(tx, { ...day, place: -1 }, edited);
  const { moved, hasEarlier } = await tx.get(
    `SELECT ${NET_QUANTITY} AS moved, count(*) > 0 OR EXISTS (
       SELECT 1 FROM stockEntries WHERE ${REGISTER} AND date < :date AND id IS NOT :id) AS hasEarlier
     FROM stockEntries WHERE ${REGISTER} AND date = :date AND kind <> 'count' AND place <= :lastPlace`,
    { ...day, id, lastPlace },
  );
  const { rate } = await stockSummary(tx, day);
  return { book: dayStart.level + moved, isOpening: !hasEarlier, rate };
}

async function replaceCountOn(tx, input, day) {
  const earlier = await countOn(tx, day);
  if (!earlier) return;
  const material = await mustFind(tx, 'materials', day.materialId);
  warn(input, {
    code: 'recount',
    title: 'Replace that day’s count?',
    message: `${material.name} was counted as ${formatQuantity(earlier.quantity, material)} on ${formatDay(day.date)}. A day keeps one count.`,
    action: 'Replace',
  });
  await tx.remove('stockEntries', earlier.id);
}

async function save(tx, input) {
  const typed = field.read(input, { ...entryRules(tx), quantity: field.quantity });
  const before = await findEdited(tx, 'stockEntries', input.id);
  const count = { ...typed, siteId: input.siteId, kind: 'count', place: PLACE.count };
  if (!sameDay(before, count)) {
    await replaceCountOn(tx, input, count);
    await gatherDay(tx, count);
    if (before) await gatherDay(tx, before);
  }
  const id = await tx.putEntry('stockEntries', input.id, count);
  await guardStock(tx, input, { saved: [count], gone: [before] });
  return id;
}

export const counts = { reads: { draft: entryDraft, expected: expectedAtCount }, saves: { save } };
