// Reading, writing and deleting stock entries of any kind.
import { quantityText } from '../../utils/quantity.js';
import * as field from '../fields.js';
import { mustFind } from '../records.js';
import { followLines, receivedLessOn } from './followLines.js';
import { refuseAboveLine, refuseOverReturn, refuseShortfall, refuseWorth } from './guards.js';
import { daysOf, entriesOfDays, gatherDays, IS_COUNT, placeAmong } from './places.js';
import { reworkStock } from './rework.js';
import { warnOfValue } from './typedValues.js';

export const entryRules = (tx) => ({
  materialId: field.chosen('a material'),
  date: field.dayUpTo(tx.today),
  quantity: field.positiveQuantity,
  note: field.note,
});

/** A saved entry as its form holds it, or the start of a new one. */
export async function entryDraft(tx, { id, siteId, materialId }) {
  if (!id) return { siteId, materialId, date: tx.today };
  const saved = await mustFind(tx, 'stockEntries', id);
  return { ...saved, quantity: quantityText(saved.quantity) };
}

export const countsOnDaysOf = (tx, entries) =>
  tx.all(`SELECT entry.* FROM ${entriesOfDays('=')} WHERE ${IS_COUNT}`, daysOf(entries));

/**
 * Writes each `{ before, entry, beforeCount, field }`, in a few statements however many there are.
 * `before` is the row that the `entry` replaces, and `field` is where a refusal of it belongs.
 */
export async function putStockEntries(tx, changes) {
  const counts = await countsOnDaysOf(
    tx,
    changes.map(({ entry }) => entry),
  );
  const rows = changes.map((change) => ({
    ...change.entry,
    id: change.before?.id ?? change.entry.id ?? tx.newId(),
    place: change.entry.place ?? placeAmong(counts, change),
  }));
  const edited = rows.filter((_, index) => changes[index].before);
  const added = rows.filter((_, index) => !changes[index].before);
  if (edited.length) {
    const set = Object.keys(edited[0]).filter((column) => column !== 'id');
    await tx.updateMany('stockEntries', edited, { by: ['id'], set });
  }
  if (added.length) await tx.insertEntries('stockEntries', added);
  return rows.map((row, index) => ({ ...row, field: changes[index].field }));
}

/** Deletes entries, and returns them with the "received less" that went along. */
export async function removeStockEntries(tx, entries) {
  if (!entries.length) return [];
  const gone = [...entries, ...(await receivedLessOn(tx, entries))];
  await tx.run('DELETE FROM stockEntries WHERE id IN (SELECT value FROM json_each(:ids))', {
    ids: entries.map(({ id }) => id),
  });
  await gatherDays(tx, entries);
  return gone;
}

/**
 * Ends every add, edit and delete: `saved` are the entries as they stand, and `gone` as they stood.
 * Whatever hangs on them follows, and a refusal rolls the whole save back.
 */
export async function guardStock(tx, input, { saved = [], gone = [] }) {
  const own = { saved, gone: gone.filter(Boolean) };
  const followed = await followLines(tx, own);
  const tooDear = await reworkStock(tx);
  await refuseAboveLine(tx, [...saved, ...followed.saved]);
  await refuseShortfall(tx, own);
  await refuseOverReturn(tx, {
    saved: [...saved, ...followed.saved],
    gone: [...own.gone, ...followed.gone],
  });
  if (tooDear) refuseWorth(tooDear);
  const typed = saved.find(({ valueTyped }) => valueTyped);
  if (typed) await warnOfValue(tx, input, typed);
}

/** An entry, or what is left of a transfer's two halves, the sender's first. */
export const halvesOf = (tx, entry) =>
  entry.transferId
    ? tx.all('SELECT * FROM stockEntries WHERE transferId = :transferId ORDER BY seq', entry)
    : [entry];

/** Deletes any entry but a challan's line. */
export async function removeStockEntry(tx, input) {
  const entry = await mustFind(tx, 'stockEntries', input.id);
  const gone = await removeStockEntries(tx, await halvesOf(tx, entry));
  await guardStock(tx, input, { gone });
}
