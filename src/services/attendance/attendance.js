import { MARKS } from '../../constants/kinds.js';
import { daysIn, earlierOf, formatDay } from '../../utils/dates.js';
import { refuse, warn } from '../../utils/refusal.js';
import { counted } from '../../utils/text.js';
import * as field from '../fields.js';
import { warnIfSettled } from '../wages/periods.js';
import { RATE_ON_DATE } from '../workers/rates.js';
import {
  allPresent,
  markedElsewhere,
  parseHalfHours,
  priced,
  takesOvertime,
  withStatus,
} from './marks.js';
import { addMarks, updateMarks } from './savedMarks.js';

// A worker's row for a day. An unmarked row carries the rates that a mark would copy.
const ROWS = `
  SELECT worker.id AS workerId, worker.name, category, mark.status,
    coalesce(otHalfHours, 0) AS otHalfHours, coalesce(amount, 0) AS amount,
    coalesce(rateSnapshot, dailyRate) AS rateSnapshot,
    coalesce(otRateSnapshot, otHourlyRate) AS otRateSnapshot,
    (SELECT name FROM sites WHERE id = mark.siteId AND id <> :siteId) AS elsewhere,
    active AND worker.id IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId) AS onCrew
  FROM workers worker
  LEFT JOIN attendance mark ON mark.workerId = worker.id AND mark.date = :date
  ${RATE_ON_DATE}`;

/** The site's crew, and anyone else who has a mark here that day. */
export const sheet = (tx, { siteId, date }) =>
  tx.all(`${ROWS} WHERE onCrew OR mark.siteId = :siteId ORDER BY nameKey, worker.id`, {
    siteId,
    date,
  });

/** The days of a range, since the site began, on which nobody was marked. */
export async function unmarkedDays(tx, { siteId, from, to }) {
  const days = await tx.all(
    `SELECT value FROM json_each(:days)
     WHERE value >= (SELECT startDate FROM sites WHERE id = :siteId)
       AND NOT EXISTS (SELECT 1 FROM dayTotals WHERE siteId = :siteId AND date = value AND item = 'marks')`,
    { siteId, days: daysIn({ from, to: earlierOf(to, tx.today) }) },
  );
  return days.map(({ value }) => value);
}

async function findRow(tx, input) {
  const { date } = field.read(input, { date: field.dayUpTo(tx.today) });
  const day = { siteId: input.siteId, workerId: input.workerId, date };
  const row = await tx.get(`${ROWS} WHERE worker.id = :workerId`, day);
  if (!row) refuse('This worker is no longer in the books');
  if (row.elsewhere && !input.moveHere) refuse(markedElsewhere(row, date));
  const saved = await tx.get(
    'SELECT siteId, workerId, date FROM attendance WHERE workerId = :workerId AND date = :date',
    day,
  );
  return { day, row, saved };
}

/** Sets a day's `status`, its overtime `hours` or both, and returns the row as it then stands. */
async function mark(tx, input) {
  const typed = field.read(input, {
    status: field.optional(field.oneOf(MARKS)),
    hours: field.optional(parseHalfHours),
  });
  const { day, row, saved } = await findRow(tx, input);
  const status = typed.status ?? row.status;
  if ((!typed.status || typed.hours > 0) && !takesOvertime(status)) {
    refuse(`Mark ${row.name} present or half day before adding overtime`, 'hours');
  }
  if (!row.onCrew && (!row.status || row.elsewhere)) {
    refuse(`${row.name} must be active and assigned to this site to be marked here`);
  }
  const next = withStatus({ ...row, otHalfHours: typed.hours ?? row.otHalfHours }, status);
  if (row.elsewhere || next.status !== row.status || next.otHalfHours !== row.otHalfHours) {
    await warnIfSettled(tx, input, [day, saved ?? day]);
    await (saved ? updateMarks : addMarks)(tx, [{ ...day, ...next }]);
  }
  return { ...row, ...next, elsewhere: null };
}

/** Removes a mark and returns it, for Undo. */
async function clear(tx, input) {
  const { row, saved } = await findRow(tx, input);
  if (!saved) return null;
  await warnIfSettled(tx, input, [saved]);
  await tx.run('DELETE FROM attendance WHERE workerId = :workerId AND date = :date', saved);
  return row;
}

/** Puts a cleared mark back with the rates that it had, unless the day has been marked again. */
async function undoClear(tx, input) {
  const { day, saved } = await findRow(tx, input);
  if (!saved) await addMarks(tx, [{ ...day, ...priced(input.cleared) }]);
}

async function warnOfPastDay(tx, input, rows) {
  const newcomers = await tx.all(
    `SELECT name FROM workers worker WHERE id IN (SELECT value FROM json_each(:ids))
       AND NOT EXISTS (SELECT 1 FROM attendance WHERE workerId = worker.id AND date < :date)
     ORDER BY nameKey`,
    { ids: rows.map(({ workerId }) => workerId), date: input.date },
  );
  const names = newcomers.map(({ name }) => name).join(', ');
  warn(input, {
    code: 'pastDay',
    title: 'Mark a past day?',
    message:
      `${counted(rows.length, 'worker')} will be marked present on ${formatDay(input.date)}.` +
      (names && `\n\nNo earlier mark, so they may have joined later: ${names}.`),
    action: 'Mark present',
  });
}

async function markAll(tx, input) {
  const { siteId } = input;
  const { date } = field.read(input, { date: field.dayUpTo(tx.today) });
  const rows = await sheet(tx, { siteId, date });
  const marked = allPresent(rows);
  const marks = marked.map((row) => ({ siteId, date, workerId: row.workerId, ...priced(row) }));
  if (marks.length && date < tx.today) await warnOfPastDay(tx, input, marked);
  await warnIfSettled(tx, input, marks);
  await addMarks(tx, marks);
  return {
    workerIds: marks.map(({ workerId }) => workerId),
    marked,
    skipped: rows.filter(({ elsewhere }) => elsewhere),
  };
}

/** Takes back "Mark all present", but leaves any mark that has been changed since. */
async function undoMarkAll(tx, input) {
  const removed = await tx.all(
    `DELETE FROM attendance WHERE workerId IN (SELECT value FROM json_each(:workerIds))
       AND date = :date AND siteId = :siteId AND status = 'full' AND otHalfHours = 0
     RETURNING siteId, workerId, date`,
    input,
  );
  await warnIfSettled(tx, input, removed);
}

export const attendance = {
  reads: { sheet, unmarkedDays },
  saves: { mark, clear, undoClear, markAll, undoMarkAll },
};
