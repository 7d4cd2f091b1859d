import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A day is the phone's local calendar day as YYYY-MM-DD, so days compare as text.
export const FIRST_DAY = '0001-01-01';
export const LAST_DAY = '9999-12-31';

export const dayOf = (moment) => formatISO(moment, { representation: 'date' });
export const momentOf = (day) => parseISO(day);
export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const shiftDay = (day, days) => dayOf(addDays(parseISO(day), days));
export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));
export const earlierOf = (a, b) => (a < b ? a : b);

export const daysIn = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export function weekOf(day) {
  const from = dayOf(startOfISOWeek(parseISO(day)));
  return { from, to: shiftDay(from, 6) };
}

export const monthOf = (day) => ({
  from: `${day.slice(0, 8)}01`,
  to: dayOf(endOfMonth(parseISO(day))),
});

export const formatDay = (day, pattern = 'd MMM yyyy') => format(parseISO(day), pattern);

export const formatMoment = (isoTime) => format(parseISO(isoTime), 'd MMM yyyy, h:mm aaa');

export function formatPeriod({ from, to }) {
  if (from === to) return formatDay(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? 'd MMM' : undefined)} – ${formatDay(to)}`;
}
