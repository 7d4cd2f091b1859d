// Questions about likely slips that several forms ask.
import { formatDay } from '../utils/dates.js';
import { warn } from '../utils/refusal.js';
import { mustFind } from './records.js';

/** A sentence about a date before the site's start, and false for any other date. */
export async function beforeSiteBegan(tx, { siteId, date }) {
  const { name, startDate } = await mustFind(tx, 'sites', siteId);
  return (
    date < startDate && `${formatDay(date)} is before ${name} began, on ${formatDay(startDate)}.`
  );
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
