// What backups are called and which are kept. No I/O.
import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const COPIES_KEPT = 7;
const SAFETY_DAYS = 30;
const NAME = /^Sahul(?:-safety)?-(\d{4}-\d\d-\d\d)-(\d{6})-(\d+)\.zip$/;

/** The backups among some file names, newest first. Their numbers order them, as a clock can be wrong. */
export const parseBackups = (names) =>
  names
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(([name, day, time, number]) => ({
      name,
      at: parseISO(`${day}T${time}`).toISOString(),
      number: Number(number),
    }))
    .sort((a, b) => b.number - a.number);

export function nextName(prefix, names, now) {
  const number = (parseBackups(names)[0]?.number ?? 0) + 1;
  return `${prefix}-${format(now, 'yyyy-MM-dd-HHmmss')}-${number}.zip`;
}

export const surplusBackups = (names) => parseBackups(names).slice(COPIES_KEPT);

export const expiredSafetyBackups = (names, now) =>
  parseBackups(names).filter(({ at }) => differenceInDays(now, parseISO(at)) >= SAFETY_DAYS);
