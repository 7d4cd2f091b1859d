import { SPEND_HEADS } from '../../constants/entries.js';
import { daysIn, shiftDay } from '../../utils/dates.js';
import { multiplyDivide, sumOf } from '../../utils/numbers.js';
import { siteTotals } from '../postings/totals.js';
import { hasEntries, mustFind } from '../records.js';

async function spendIn(tx, siteId, range) {
  const totals = await siteTotals(tx, { siteId, ...range }, 'head');
  const heads = Object.keys(SPEND_HEADS).map((name) => [
    name,
    totals.find(({ head }) => head === name)?.cost ?? 0,
  ]);
  return { ...Object.fromEntries(heads), total: sumOf(totals, 'cost') };
}

function judgeBudget(budget, spent) {
  if (budget === 0) return { budget, spent, remaining: null, percent: null, level: 'none' };
  const nearest = multiplyDivide(Math.max(0, spent), 100, budget);
  const use = { budget, spent, remaining: budget - spent };
  // The percentage is never rounded across a threshold, where it would contradict the colour.
  if (spent > budget) return { ...use, level: 'red', percent: Math.max(101, nearest) };
  if (spent * 5 >= budget * 4) return { ...use, level: 'amber', percent: nearest };
  return { ...use, level: 'ok', percent: Math.min(79, nearest) };
}

/** A site's spend in a range, and its budget against all-time spend. */
export async function siteSpend(tx, site, range = {}) {
  const allTime = await spendIn(tx, site.id, {});
  const spend = range.from || range.to ? await spendIn(tx, site.id, range) : allTime;
  return { ...spend, ...judgeBudget(site.budget, allTime.total) };
}

async function headcount(tx, siteId) {
  const range = { from: shiftDay(tx.today, -13), to: tx.today };
  const days = await siteTotals(tx, { siteId, ...range }, 'date');
  return daysIn(range).map((date) => ({
    date,
    present: days.find((day) => day.date === date)?.heads ?? 0,
  }));
}

const ENTRY_TABLES = ['siteTotals', 'stockEntries'];

export async function dashboard(tx, { siteId, from, to }) {
  return {
    ...(await siteSpend(tx, await mustFind(tx, 'sites', siteId), { from, to })),
    headcount: await headcount(tx, siteId),
    hasRecords: await hasEntries(tx, 'siteId', siteId, ENTRY_TABLES),
  };
}

export const spend = { reads: { dashboard }, saves: {} };
