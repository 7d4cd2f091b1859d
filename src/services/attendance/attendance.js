// One worker's mark. Each save returns its changes, which `undo` takes back.
import { MARKS } from '../../constants/kinds.js';
import { LAST_DAY } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { warnIfBeforeSite } from '../slips.js';
import { saveChanges, undo } from './changes.js';
import { alreadyMarked, cleared, marked, parseHalfHours, takesOvertime } from './marks.js';
import { findRow, sheet, unmarkedDays } from './sheet.js';
import { clearAll, halveDay, markAll, overtimeAll } from './wholeCrew.js';

/** The worker's row on a day up to `lastDay`. A mark at another site blocks it, unless it is to move here. */
async function findOwnRow(tx, input, lastDay) {
  const { date } = field.read(input, { date: field.dayUpTo(lastDay) });
  const row = await findRow(tx, input);
  if (row.elsewhere && !input.moveHere) refuse(alreadyMarked(row, date));
  return row;
}

/** Sets a day's `status`, its overtime `hours` or both. */
async function mark(tx, input) {
  const typed = field.read(input, {
    status: field.optional(field.oneOf(MARKS)),
    hours: field.optional(parseHalfHours),
  });
  const row = await findOwnRow(tx, input, tx.today);
  const status = typed.status ?? row.status;
  if ((!typed.status || typed.hours > 0) && !takesOvertime(status)) {
    refuse(`Mark ${row.name} present or half day before adding overtime`, 'hours');
  }
  if (!row.onCrew && (!row.status || row.elsewhere)) {
    refuse(`${row.name} must be active and assigned to this site to be marked here`);
  }
  if (!row.status && input.date < tx.today) await warnIfBeforeSite(tx, input, input);
  return saveChanges(tx, input, [
    marked(row, { status, otHalfHours: typed.hours ?? row.otHalfHours }),
  ]);
}

/** Removes a mark, even one that a wrong clock left in the future. */
const clear = async (tx, input) =>
  saveChanges(tx, input, [cleared(await findOwnRow(tx, input, LAST_DAY))]);

/** Moves a mark to `toDate`, where it copies that day's rates. */
async function redate(tx, input) {
  const { toDate } = field.read(input, { toDate: field.dayUpTo(tx.today) });
  const row = await findOwnRow(tx, input, LAST_DAY);
  if (!row.status) refuse('This mark is no longer in the books');
  if (toDate === input.date) return;
  const there = { ...input, date: toDate };
  const target = await findRow(tx, there);
  if (target.status) refuse(alreadyMarked(target, toDate), 'toDate');
  await warnIfBeforeSite(tx, input, there);
  await saveChanges(tx, input, [cleared(row)]);
  await saveChanges(tx, there, [marked(target, row)]);
}

export const attendance = {
  reads: { sheet, unmarkedDays },
  saves: { mark, clear, redate, markAll, overtimeAll, halveDay, clearAll, undo },
};
