// What a mark is worth. The day sheet paints a tap with these before the service has saved it.
import { MARKS } from '../../constants/kinds.js';
import { formatDay } from '../../utils/dates.js';
import { formatHalves, multiplyDivide, parseScaled, sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import { counted } from '../../utils/text.js';

export const MOST_HALF_HOURS = 24;

export function priced({ status, otHalfHours, rateSnapshot, otRateSnapshot }) {
  const doubled = MARKS[status].halfDays * rateSnapshot + otHalfHours * otRateSnapshot;
  return {
    status,
    otHalfHours,
    rateSnapshot,
    otRateSnapshot,
    amount: multiplyDivide(doubled, 1, 2),
  };
}

const HERE = { elsewhere: null, elsewhereId: null };

/** The change that marks a row of the sheet here. What is not given stays, but absence drops overtime. */
export function marked(row, { status = row.status, otHalfHours = row.otHalfHours }) {
  const mark = priced({ ...row, status, otHalfHours: status === 'absent' ? 0 : otHalfHours });
  return { before: row, after: { ...row, ...mark, ...HERE } };
}

export const cleared = (row) => ({
  before: row,
  after: { ...row, status: null, otHalfHours: 0, amount: 0, ...HERE },
});

export const allMarked = (rows, status) =>
  rows.filter((row) => !row.status).map((row) => marked(row, { status }));

export const allCleared = (rows) => rows.filter((row) => row.status && !row.elsewhere).map(cleared);

export const presentHere = (rows) => rows.filter((row) => row.status === 'full' && !row.elsewhere);

export const presentChanged = (rows, mark) => presentHere(rows).map((row) => marked(row, mark));

export const isSameMark = (a, b) =>
  a.status === b.status && a.otHalfHours === b.otHalfHours && a.elsewhereId === b.elsewhereId;

export const takesOvertime = (status) => status === 'full' || status === 'half';

export const alreadyMarked = ({ name, status, otHalfHours, elsewhere }, date) =>
  `${name} is already marked ${MARKS[status].label.toLowerCase()}${elsewhere ? ` at ${elsewhere}` : ''} on ${formatDay(date)}` +
  (otHalfHours ? `, with ${counted(formatHalves(otHalfHours), 'hour')} of overtime.` : '.');

export function parseHalfHours(typed) {
  const inHalves = 'Overtime goes in half hours, such as 1.5 or 2';
  const hundredths = parseScaled(typed, 2, inHalves);
  if (hundredths > MOST_HALF_HOURS * 50) refuse('Overtime can be at most 12 hours');
  return hundredths % 50 === 0 ? hundredths / 50 : refuse(inHalves);
}

/** Overtime that is one tap away, in half hours. A hajri is a day's work, so 1½ is half a day more. */
export const usualOvertime = (hoursPerDay) => [
  { value: 2, label: '1 h' },
  { value: 4, label: '2 h' },
  ...[
    { value: Math.round(hoursPerDay), label: '1½ hajri' },
    { value: Math.round(2 * hoursPerDay), label: '2 hajri' },
  ].filter(({ value }) => value > 4 && value <= MOST_HALF_HOURS),
];

/** A sheet's figures. `hired` is that day's day labour. */
export function totalDay(rows, hired = { heads: 0, amount: 0 }) {
  const here = rows.filter((row) => !row.elsewhere);
  const count = (status) => here.filter((row) => row.status === status).length;
  return {
    present: count('full'),
    half: count('half'),
    absent: count('absent'),
    unmarked: count(null),
    elsewhere: rows.length - here.length,
    heads: count('full') + count('half') + hired.heads,
    wages: sumOf(here, 'amount'),
    dayLabour: hired.amount,
  };
}
