// Questions about likely slips that several forms ask.
import { formatDay } from '../utils/dates.js';
import { warn } from '../utils/refusal.js';
import { mustFind } from './records.js';

export async function warnIfBeforeSite(tx, input, { siteId, date }) {
  const { name, startDate } = await mustFind(tx, 'sites', siteId);
  if (date >= startDate) return;
  warn(input, {
    code: 'beforeSite',
    title: 'Before the site began?',
    message: `${formatDay(date)} is before ${name} began, on ${formatDay(startDate)}.`,
    action: 'Save anyway',
  });
}
