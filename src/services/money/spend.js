import { daysIn, shiftDay } from '../../utils/dates.js';
import { multiplyDivide } from '../../utils/numbers.js';
import { bounded, hasEntries, mustFind } from '../records.js';

const IN_RANGE = 'siteId = :siteId AND date BETWEEN :from AND :to';
const sum = (table, which = 'TRUE') =>
  `(SELECT coalesce(sum(amount), 0) FROM ${table} WHERE ${IN_RANGE} AND ${which})`;

export const OTHER_SPEND = `${sum('expenses')} + ${sum('ledgerEntries', 'inSpend = 1')}`;

async function spendIn(tx, siteId, range) {
  const spend = await tx.get(
    `SELECT ${sum('attendance')} AS workforce,
       ${sum('stockEntries', "kind IN ('delivery', 'transferIn')")}
         - ${sum('stockEntries', "kind IN ('return', 'transferOut')")}
         - ${sum('ledgerEntries', "type = 'discount'")} AS material,
       ${OTHER_SPEND} AS other`,
    { siteId, ...bounded(range) },
  );
  return { ...spend, total: spend.workforce + spend.material + spend.other };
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
  const counts = await tx.all(
    `SELECT date, count(*) AS present FROM attendance
     WHERE ${IN_RANGE} AND status <> 'absent' GROUP BY date`,
    { siteId, ...range },
  );
  return daysIn(range).map(
    (date) => counts.find((day) => day.date === date) ?? { date, present: 0 },
  );
}

const ENTRY_TABLES = ['attendance', 'wagePayments', 'stockEntries', 'ledgerEntries', 'expenses'];

export async function dashboard(tx, { siteId, from, to }) {
  return {
    ...(await siteSpend(tx, await mustFind(tx, 'sites', siteId), { from, to })),
    headcount: await headcount(tx, siteId),
    hasRecords: await hasEntries(tx, 'siteId', siteId, ENTRY_TABLES),
  };
}

export const spend = { reads: { dashboard }, saves: {} };
