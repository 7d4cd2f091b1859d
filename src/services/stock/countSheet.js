// What a count would be, and what it would find, before it is saved.
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { levelsAt, registersAround } from './available.js';
import { daysOf, PLACE, sameDay } from './places.js';
import { lossWorth } from './worth.js';

/**
 * Whether a count on each day is `opening` stock or a `count`. It is opening stock with no entry up
 * to its day but that day's opening stock. An edit within its day changes nothing, and opening
 * stock that is moved takes no notice of what was entered after it.
 */
export async function countKinds(tx, days, before) {
  const rows = await tx.all(
    `SELECT NOT EXISTS (
       SELECT 1 FROM stockEntries
       WHERE siteId = day.value ->> 0 AND materialId = day.value ->> 1 AND date <= day.value ->> 2
         AND NOT (kind = 'opening' AND date = day.value ->> 2)
         AND iif(:wasOpening, seq < :seq, seq <> :seq)) AS isOpening
     FROM json_each(:days) day`,
    { ...daysOf(days), seq: before?.seq ?? 0, wasOpening: before?.kind === 'opening' },
  );
  return rows.map(({ isOpening }, index) => {
    if (sameDay(before, days[index])) return before.kind;
    return isOpening ? 'opening' : 'count';
  });
}

/** Every material, or one, with what the `book` says where a count of that day would lie. */
export async function countSheet(tx, { id, siteId, materialId, date }) {
  const before = await findEdited(tx, 'stockEntries', id);
  const registers = await registersAround(tx, { siteId, materialId, date }, before);
  const days = registers.map(({ day }) => day);
  const kinds = await countKinds(tx, days, before);
  return registers.map((register, index) => {
    // An edited count keeps its place. Any other goes after all of its day's entries.
    const place = sameDay(before, register.day) ? before.place : PLACE.afterCount;
    return {
      material: register.material,
      hasEntries: register.hasEntries,
      isOpening: kinds[index] === 'opening',
      book: levelsAt(withoutCountOfDay(register), place).here,
    };
  });
}

const withoutCountOfDay = ({ entries, ...register }) => ({
  ...register,
  entries: entries.filter(({ kind, date }) => kind !== 'count' || date !== register.day.date),
});

/** The book less what is typed as counted: a shortage above zero. Null while there is none to tell. */
export function gapAtCount({ book, isOpening }, typed) {
  const counted = field.peekOne(typed, field.quantity);
  return isOpening || counted === null ? null : book - counted;
}

/** One material's line of the sheet, with the `gap` of a typed quantity and its `worth`. */
export async function expectedAtCount(tx, input) {
  const [line] = await countSheet(tx, input);
  const gap = gapAtCount(line, input.quantity);
  return { ...line, gap, worth: await lossWorth(tx, { ...input, quantity: Math.abs(gap) }) };
}
