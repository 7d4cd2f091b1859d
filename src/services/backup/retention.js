// What backups are called and which are kept. No I/O. Every list here is newest first.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, daysBetween } from '../../utils/dates.js';

const KEPT = { latest: 7, days: 7, months: 6, safetyDays: 30, safetyForGood: 3 };
// A longer gap between two backups is taken for a jump of the clock.
const LONGEST_GAP_DAYS = 14;
const NAME = /^Sahul(?:-safety)?-(\d{4}-\d\d-\d\d)-(\d{6})-(\d+)\.zip$/;

/** The backups among some file names. Their numbers order them, as a clock can be wrong. */
export const parseBackups = (names) =>
  names
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(([name, day, time, number]) => ({
      name,
      at: parseISO(`${day}T${time}`).toJSON(),
      number: Number(number),
    }))
    .filter(({ at }) => at)
    .sort((a, b) => b.number - a.number);

export const stampOf = (at) => format(at, 'yyyy-MM-dd-HHmmss');

export const nextName = (prefix, names, at) =>
  `${prefix}-${stampOf(at)}-${(parseBackups(names)[0]?.number ?? 0) + 1}.zip`;

export const dayMade = ({ at }) => dayOf(parseISO(at));
const monthMade = (backup) => dayMade(backup).slice(0, 7);

/** The first backup of each of the last `count` periods that have one. */
const firstsOf = (backups, periodOf, count) =>
  [...new Map(backups.map((backup) => [periodOf(backup), backup])).values()].slice(0, count);

const milestonesOf = (backups) => [
  ...firstsOf(backups, dayMade, KEPT.days),
  ...firstsOf(backups, monthMade, KEPT.months),
];

/** A day or month made up by a wrong clock must not take the place of a real one. */
function olderCopies(backups) {
  const isAhead = (backup) => dayMade(backup) > dayMade(backups[0]);
  const beforeJumps = backups.slice(0, KEPT.latest).flatMap((backup, index) => {
    const earlier = backups.slice(index + 1);
    const gap = earlier.length ? daysBetween(dayMade(earlier[0]), dayMade(backup)) : 0;
    return gap < 0 || gap > LONGEST_GAP_DAYS ? milestonesOf(earlier) : [];
  });
  return new Set([
    ...milestonesOf(backups.filter((backup) => !isAhead(backup))),
    ...milestonesOf(backups.filter(isAhead)),
    ...beforeJumps,
  ]);
}

export function surplusBackups(backups) {
  const kept = olderCopies(backups);
  return backups.slice(KEPT.latest).filter((backup) => !kept.has(backup));
}

/** The order in which backups make room: a day's repeats first, and the oldest first. */
export function leastNeededFirst(backups) {
  const kept = olderCopies(backups);
  return [...backups].sort((a, b) => kept.has(a) - kept.has(b) || a.number - b.number);
}

/** `daysUsed` counts the days on which the app was opened, so a jump of any size is one day. */
export const expiredSafetyBackups = (backups, { today, daysUsed }) =>
  backups
    .slice(KEPT.safetyForGood)
    .filter(
      (backup) =>
        Math.min(daysBetween(dayMade(backup), today), daysUsed - (backup.daysUsed ?? 0)) >=
        KEPT.safetyDays,
    );
