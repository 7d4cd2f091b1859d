import { MARKS } from '../../constants/kinds.js';
import { formatDay, LAST_DAY, shiftDay } from '../../utils/dates.js';
import { warn } from '../../utils/refusal.js';
import { counted } from '../../utils/text.js';
import * as field from '../fields.js';
import { beforeSiteBegan } from '../slips.js';
import { saveChanges } from './changes.js';
import { allCleared, allMarked, parseHalfHours, presentChanged, totalDay } from './marks.js';
import { sheet } from './sheet.js';

const RECENT_DAYS = 14;

async function warnOfPastDay(tx, input, status, changes) {
  const { date } = input;
  const strangers = await tx.all(
    `SELECT name FROM workers worker WHERE id IN (SELECT value FROM json_each(:ids))
       AND NOT EXISTS (SELECT 1 FROM attendance
         WHERE workerId = worker.id AND date >= :since AND date < :date)
     ORDER BY nameKey`,
    { ids: changes.map(({ after }) => after.workerId), since: shiftDay(date, -RECENT_DAYS), date },
  );
  const names = strangers.map(({ name }) => name).join(', ');
  const word = MARKS[status].label.toLowerCase();
  warn(input, {
    code: 'pastDay',
    title: 'Mark a past day?',
    message: [
      `${counted(changes.length, 'worker')} will be marked ${word} on ${formatDay(date)}.`,
      await beforeSiteBegan(tx, input),
      names && `No mark in the ${RECENT_DAYS} days before, so they may have been away: ${names}.`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    action: `Mark ${word}`,
  });
}

/** Fills the unmarked rows. */
export async function markAll(tx, input) {
  const { date, status } = field.read(input, {
    date: field.dayUpTo(tx.today),
    status: field.oneOf(MARKS, 'full'),
  });
  const changes = allMarked(await sheet(tx, input), status);
  if (changes.length && date < tx.today) await warnOfPastDay(tx, input, status, changes);
  return saveChanges(tx, input, changes);
}

/** Sets the overtime of everyone who is present here. */
export async function overtimeAll(tx, input) {
  const { hours } = field.read(input, { date: field.dayUpTo(tx.today), hours: parseHalfHours });
  return saveChanges(tx, input, presentChanged(await sheet(tx, input), { otHalfHours: hours }));
}

/** For work that stopped at noon: everyone who is present here gets a half day. */
export async function halveDay(tx, input) {
  field.read(input, { date: field.dayUpTo(tx.today) });
  return saveChanges(tx, input, presentChanged(await sheet(tx, input), { status: 'half' }));
}

/** For a day that was marked by mistake. */
export async function clearAll(tx, input) {
  const { date } = field.read(input, { date: field.dayUpTo(LAST_DAY) });
  const rows = await sheet(tx, input);
  const changes = allCleared(rows);
  if (changes.length) {
    warn(input, {
      code: 'clearAll',
      title: 'Clear all marks?',
      message: `${formatDay(date)} has ${counted(changes.length, 'mark')} here, with wages of ${tx.money(totalDay(rows).wages)}.`,
      action: 'Clear',
      danger: true,
    });
  }
  return saveChanges(tx, input, changes);
}
