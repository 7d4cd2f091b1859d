// Where an entry lies in its register: one material at one site.

/** An entry's place in its day. On a day with no count of either kind, it is `beforeCount`. */
export const PLACE = { beforeOpening: -2, opening: -1, beforeCount: 0, count: 1, afterCount: 2 };

export const REGISTER = 'siteId = :siteId AND materialId = :materialId';
export const IS_COUNT = "kind IN ('opening', 'count')";

export const sameRegister = (a, b) => a?.siteId === b.siteId && a.materialId === b.materialId;
export const sameDay = (a, b) => sameRegister(a, b) && a.date === b.date;

/** SQL that joins each of `:days` to the entries of its register, on or from its day. */
export const entriesOfDays = (comparison) => `
  json_each(:days) day CROSS JOIN stockEntries entry ON entry.siteId = day.value ->> 0
    AND entry.materialId = day.value ->> 1 AND entry.date ${comparison} day.value ->> 2`;
export const daysOf = (entries) => ({
  days: entries.map(({ siteId, materialId, date }) => [siteId, materialId, date]),
});

/** Of some entries, the place of the count that "before that day's count" means. Null with none. */
export function lastCountPlace(entries, day) {
  const has = (kind) => entries.some((entry) => entry.kind === kind && sameDay(entry, day));
  return PLACE[['count', 'opening'].find(has)] ?? null;
}

/** Whether a saved record stood on that date already when the day's count was saved. */
export const predatesCount = (entries, record, day) =>
  record?.date === day.date &&
  entries.some((entry) => entry.kind === 'count' && sameDay(entry, day) && entry.seq > record.seq);

/** An entry keeps its place in its day unless its tick changes, also under a corrected material. */
export function placeAmong(entries, { before, entry, beforeCount }) {
  const count = lastCountPlace(entries, entry);
  if (count === null) return PLACE.beforeCount;
  const wasBefore = before?.place < count;
  if (sameDay(before, entry) && (beforeCount ?? wasBefore) === wasBefore) return before.place;
  return (beforeCount ?? predatesCount(entries, before, entry)) ? count - 1 : count + 1;
}

const SET_APART_BY = { opening: PLACE.beforeOpening, count: PLACE.afterCount };

/** Puts back with the rest of their day the entries that any counts among these had set apart. */
export async function gatherDays(tx, entries) {
  for (const [kind, place] of Object.entries(SET_APART_BY)) {
    const counts = entries.filter((entry) => entry.kind === kind);
    if (!counts.length) continue;
    await tx.run(
      `UPDATE stockEntries SET place = ${PLACE.beforeCount}
       WHERE seq IN (SELECT seq FROM ${entriesOfDays('=')} WHERE place = ${place})`,
      daysOf(counts),
    );
  }
}
