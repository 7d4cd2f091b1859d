// What a mark is worth. The day sheet paints a tap with these before the service has saved it.
import { MARKS } from '../../constants/kinds.js';
import { formatDay } from '../../utils/dates.js';
import { multiplyDivide, parseScaled, sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';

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

/** The mark that a row of the sheet holds after a tap on one of its letters. */
export const withStatus = (row, status) =>
  priced({ ...row, status, otHalfHours: status === 'absent' ? 0 : row.otHalfHours });

/** The rows that "Mark all present" fills, as they will be. */
export const allPresent = (rows) =>
  rows.filter(({ status }) => !status).map((row) => ({ ...row, ...withStatus(row, 'full') }));

export const takesOvertime = (status) => status === 'full' || status === 'half';

export const markedElsewhere = ({ name, status, elsewhere }, date) =>
  `${name} is already marked ${MARKS[status].label.toLowerCase()} at ${elsewhere} on ${formatDay(date)}.`;

export function parseHalfHours(typed) {
  const inHalves = 'Overtime goes in half hours, such as 1.5 or 2';
  const hundredths = parseScaled(typed, 2, inHalves);
  if (hundredths > MOST_HALF_HOURS * 50) refuse('Overtime can be at most 12 hours');
  return hundredths % 50 === 0 ? hundredths / 50 : refuse(inHalves);
}

export function totalDay(rows) {
  const here = rows.filter((row) => !row.elsewhere);
  const count = (status) => here.filter((row) => row.status === status).length;
  return {
    present: count('full'),
    half: count('half'),
    absent: count('absent'),
    unmarked: count(null),
    wages: sumOf(here, 'amount'),
  };
}
