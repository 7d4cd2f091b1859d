// Questions about likely slips that several forms ask.
import { formatDay, shiftDay } from '../utils/dates.js';
import { warn } from '../utils/refusal.js';

const NEAR_DAYS = 7;

/**
 * A sentence about a date before the site's start, and false for any other date. A site is often added
 * some days after work began, so it is also false once a day near that one has been marked.
 */
export async function beforeSiteBegan(tx, { siteId, date }) {
  const site = await tx.get(
    'SELECT name, startDate FROM sites WHERE id = :siteId AND startDate > :date',
    { siteId, date },
  );
  if (!site) return false;
  const { name, startDate } = site;
  const wasWorked = await tx.get(
    `SELECT 1 FROM dayTotals
     WHERE siteId = :siteId AND item = 'marks' AND date BETWEEN :from AND :to AND date < :startDate`,
    { siteId, startDate, from: shiftDay(date, -NEAR_DAYS), to: shiftDay(date, NEAR_DAYS) },
  );
  return !wasWorked && `${formatDay(date)} is before ${name} began, on ${formatDay(startDate)}.`;
}

export async function warnIfBeforeSite(tx, input, entry) {
  const message = await beforeSiteBegan(tx, entry);
  if (!message) return;
  warn(input, {
    code: 'beforeSite',
    title: 'Before the site began?',
    message,
    action: 'Save anyway',
  });
}
